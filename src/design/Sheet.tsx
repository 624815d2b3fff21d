import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Animated, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { SheetDragArea } from './SheetDragArea';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, sizes, spacing } from './tokens';

interface SheetProps extends OverlayProps {
  /** The heading and accessible name. */
  title: string;
  /** Leaves out the heading and its Close button. */
  isTitleHidden?: boolean;
  /** Takes the full height and adds no scroll view, for children that hold their own list. */
  isFullHeight?: boolean;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  title,
  isTitleHidden = false,
  isFullHeight = false,
  footer,
  children,
  ...overlayProps
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { onDismiss } = overlayProps;

  function renderContent(progress: Animated.Value) {
    const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [height, 0] });
    return (
      <Animated.View
        onAccessibilityEscape={onDismiss}
        style={[
          styles.sheet,
          isFullHeight && styles.fill,
          { paddingBottom: insets.bottom + spacing.lg, transform: [{ translateY }] },
        ]}
      >
        <SheetDragArea progress={progress} onDismiss={onDismiss}>
          <View style={styles.handle} />
          {!isTitleHidden && (
            <View style={styles.header}>
              <Text role="heading" variant="heading" numberOfLines={2} style={styles.fill}>
                {title}
              </Text>
              <IconButton icon={X} label="Close" onPress={() => onDismiss()} />
            </View>
          )}
        </SheetDragArea>
        {isFullHeight ? (
          <View style={[styles.content, styles.fill]}>{children}</View>
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
      </Animated.View>
    );
  }

  return <Overlay {...overlayProps} label={title} renderContent={renderContent} />;
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    maxHeight: '96%',
    marginTop: 'auto',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: 6,
    paddingBottom: spacing.sm,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { paddingTop: spacing.md },
}));
