import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonGroup, spacing } from '../design';

const LINE_WIDTHS = ['92%', '78%', '86%', '64%', '90%', '72%'] as const;

export function HelpSkeleton() {
  return (
    <SkeletonGroup label="Loading help" style={styles.container}>
      <Skeleton width="45%" height={22} />
      {LINE_WIDTHS.map(width => (
        <Skeleton key={width} width={width} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xl, padding: spacing.lg },
});
