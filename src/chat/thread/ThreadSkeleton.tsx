import { StyleSheet, View } from 'react-native';

import { radii, Skeleton, SkeletonGroup, spacing } from '../../design';

const LINE_WIDTHS = ['100%', '92%', '96%', '55%'] as const;

export function ThreadSkeleton() {
  return (
    <SkeletonGroup label="Loading messages">
      {(['60%', '44%'] as const).map(bubbleWidth => (
        <View key={bubbleWidth} style={styles.turn}>
          <View style={styles.question}>
            <Skeleton width={bubbleWidth} height={44} radius={radii.bubble} />
          </View>
          {LINE_WIDTHS.map(width => (
            <Skeleton key={width} width={width} height={14} />
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  turn: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  question: { alignItems: 'flex-end', marginBottom: spacing.sm },
});
