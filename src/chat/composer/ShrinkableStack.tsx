import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../design';

/** Takes its children's height, and scrolls them when the keyboard or large text leaves less. */
export function ShrinkableStack({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="always"
      style={styles.stack}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 0 },
  content: { gap: spacing.xs },
});
