import { StyleSheet } from 'react-native';

import {
  PlanComparison,
  SubscriptionActions,
  SubscriptionSummary,
  useSubscription,
} from '../billing';
import {
  ErrorState,
  radii,
  Screen,
  ScreenHeader,
  SectionLabel,
  sizes,
  Skeleton,
  SkeletonGroup,
  spacing,
} from '../design';
import { HelpLink } from '../help';

export function SubscriptionScreen() {
  const { data: subscription, error, refetch } = useSubscription();
  const header = <ScreenHeader title="Subscription" />;

  if (subscription === undefined) {
    return (
      <Screen header={header} isScrollable={!error}>
        {error ? (
          <ErrorState title="Couldn't load your subscription" error={error} onRetry={refetch} />
        ) : (
          <SkeletonGroup label="Loading subscription" style={styles.content}>
            <Skeleton height={108} radius={radii.panel} />
            <Skeleton height={sizes.control} radius={radii.control} />
            <Skeleton height={252} radius={radii.panel} style={styles.comparisonSkeleton} />
          </SkeletonGroup>
        )}
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable contentStyle={styles.content}>
      <SubscriptionSummary subscription={subscription} />
      <SubscriptionActions subscription={subscription} />
      <SectionLabel style={styles.sectionLabel}>What's included</SectionLabel>
      <PlanComparison />
      <HelpLink articleId="purchase-problems" label="Help with a purchase" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  sectionLabel: { marginTop: spacing.xs, marginBottom: -spacing.xs },
  comparisonSkeleton: { marginTop: spacing.xl },
});
