import { StyleSheet, View } from 'react-native';

import { useUsage } from '../auth';
import { Banner, ProgressBar, Skeleton, SkeletonGroup, spacing, Text } from '../design';
import { formatTime } from '../text';

export function UsageMeters() {
  const { data: usage, error, refetch } = useUsage();

  if (usage) {
    return (
      <View style={styles.meters}>
        <Meter
          label="Questions today"
          usedCount={usage.questionsUsed}
          limit={usage.questionLimit}
        />
        <Meter label="Images today" usedCount={usage.imagesUsed} limit={usage.imageLimit} />
        <Text variant="caption" color="textSubtle">
          Resets at {formatTime(new Date(usage.resetAt))}
        </Text>
      </View>
    );
  }
  if (error) {
    return (
      <Banner
        message="Couldn't load today's usage."
        action={{ label: 'Retry', onPress: refetch }}
      />
    );
  }
  return (
    <SkeletonGroup label="Loading usage" style={styles.meters}>
      <Skeleton height={32} />
      <Skeleton height={32} />
      <Skeleton height={16} width="35%" />
    </SkeletonGroup>
  );
}

interface MeterProps {
  label: string;
  usedCount: number;
  limit: number;
}

function Meter({ label, usedCount, limit }: MeterProps) {
  const isAtLimit = usedCount >= limit;
  return (
    <View style={styles.meter}>
      <View style={styles.caption}>
        <Text variant="secondary" color="textMuted" style={styles.label}>
          {label}
        </Text>
        <Text variant="secondaryStrong" color={isAtLimit ? 'warning' : 'text'}>
          {`${usedCount}/${limit}`}
        </Text>
      </View>
      <ProgressBar
        label={`${label}: ${usedCount} of ${limit}`}
        progress={usedCount / limit}
        color={isAtLimit ? 'warning' : 'accent'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meters: { gap: spacing.md },
  meter: { gap: 6 },
  caption: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
});
