import type { ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardSafeView } from './KeyboardSafeView';
import { useIsLargeText } from './largeText';
import { OfflineBanner } from './OfflineBanner';
import { createThemedStyles } from './theme';
import { sizes, spacing } from './tokens';

interface ScreenProps {
  header?: ReactNode;
  /** Stays below the content and above the keyboard. With large text, it scrolls with the content. */
  footer?: ReactNode;
  /** Puts the children in a padded scroll view. Otherwise they fill the screen with no padding. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The frame of every screen: safe areas, keyboard, offline banner and the maximum width. */
export function Screen({ header, footer, isScrollable, contentStyle, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFooterScrolling = useIsLargeText() && isScrollable;
  return (
    <View style={styles.screen}>
      <KeyboardSafeView style={{ marginBottom: insets.bottom }}>
        <OfflineBanner />
        <View style={styles.column}>
          {header}
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.scrollContent, contentStyle]}
            >
              {children}
              {isFooterScrolling && footer}
            </ScrollView>
          ) : (
            <View style={[styles.content, contentStyle]}>{children}</View>
          )}
          {footer && !isFooterScrolling && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardSafeView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.contentMaxWidth },
  content: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
