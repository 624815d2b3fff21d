import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, Sheet, spacing, Text, type IconComponent } from '../design';

interface NoticeSheetProps {
  isVisible: boolean;
  onDismiss(): void;
  icon: IconComponent;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children: ReactNode;
}

/** Explains why a feature cannot be used. */
export function NoticeSheet({ icon, message, children, ...sheetProps }: NoticeSheetProps) {
  return (
    <Sheet {...sheetProps} isTitleHidden>
      <View style={styles.explanation}>
        <IconTile icon={icon} size={64} />
        <Text role="heading" variant="heading" align="center" style={styles.title}>
          {sheetProps.title}
        </Text>
        <Text variant="row" color="textMuted" align="center">
          {message}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: 340,
    paddingVertical: spacing.md,
  },
  title: { marginTop: spacing.sm },
  actions: { gap: spacing.sm },
});
