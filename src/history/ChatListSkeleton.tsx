import { StyleSheet, View } from 'react-native';

import { ListPanel, radii, Skeleton, SkeletonGroup, sizes, spacing } from '../design';

const TITLE_WIDTHS = ['55%', '40%', '62%', '48%', '36%'] as const;

export function ChatListSkeleton({ label }: { label: string }) {
  return (
    <SkeletonGroup label={label} style={styles.container}>
      <Skeleton width={56} height={10} style={styles.label} />
      <ListPanel>
        {TITLE_WIDTHS.map(width => (
          <View key={width} style={styles.row}>
            <Skeleton width={40} height={40} radius={radii.tile} />
            <View style={styles.text}>
              <Skeleton width={width} />
              <Skeleton width="85%" height={12} />
            </View>
          </View>
        ))}
      </ListPanel>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.lg },
  label: { marginTop: 19, marginBottom: 11 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.rowPadding,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.sm },
});
