import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, ScreenHeader, spacing, Text } from '../design';

const FORM_MAX_WIDTH = 480;

interface AuthLayoutProps {
  /** Shown above the title. */
  emblem: ReactNode;
  title: string;
  subtitle: string;
  /** The first screen of the stack has no Back button. */
  isRoot?: boolean;
  children: ReactNode;
}

export function AuthLayout({ emblem, title, subtitle, isRoot = false, children }: AuthLayoutProps) {
  return (
    <Screen
      isScrollable
      header={!isRoot && <ScreenHeader />}
      contentStyle={[styles.content, isRoot && styles.headerless]}
    >
      <View style={styles.column}>
        {emblem}
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <Text color="textMuted" style={styles.subtitle}>
          {subtitle}
        </Text>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  headerless: { justifyContent: 'center', paddingTop: spacing.xxl },
  column: { width: '100%', maxWidth: FORM_MAX_WIDTH, gap: spacing.md },
  title: { marginTop: spacing.sm },
  subtitle: { marginTop: -spacing.xs, marginBottom: spacing.sm },
});
