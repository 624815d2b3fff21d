import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { sizes, spacing } from './tokens';

interface ScreenHeaderProps {
  title?: string;
  /** `back` and `close` centre the title after that button; `large` is for the root screen. */
  variant?: 'back' | 'close' | 'large';
  /** Buttons at the end of the row. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, variant = 'back', actions }: ScreenHeaderProps) {
  const navigation = useNavigation();

  if (variant === 'large') {
    return (
      <View style={styles.header}>
        <Text role="heading" variant="title" numberOfLines={1} style={styles.largeTitle}>
          {title}
        </Text>
        {actions}
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={variant === 'back' ? ChevronLeft : X}
          label={variant === 'back' ? 'Back' : 'Close'}
          color="text"
          iconSize={sizes.iconLarge}
          onPress={() => navigation.goBack()}
        />
      </View>
      {title !== undefined && (
        <Text role="heading" variant="bodyStrong" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: 6,
  },
  largeTitle: { flex: 1, paddingStart: 10 },
  title: { flexShrink: 1, paddingHorizontal: spacing.xs },
  // Both sides start at one button's width and grow equally, which centres the title.
  side: { flexDirection: 'row', flexGrow: 1, minWidth: sizes.touchTarget },
  actions: { justifyContent: 'flex-end' },
});
