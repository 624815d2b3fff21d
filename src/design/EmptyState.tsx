import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { spacing } from './tokens';
import type { Tone } from './tones';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  tone?: Tone;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills its parent and centres its content, which scrolls when it does not fit. */
export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps) {
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      <IconTile icon={icon} tone={tone} size={88} />
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="row" color="textMuted" align="center">
            {message}
          </Text>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: spacing.xl,
    paddingBottom: spacing.xxxl,
  },
  text: { maxWidth: 280, gap: spacing.sm },
  actions: { alignItems: 'center', gap: spacing.xs },
});
