import Sparkles from 'lucide-react-native/icons/sparkles';
import UserIcon from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';

import { Badge, IconTile, Panel, spacing, Text } from '../design';
import { INTERVAL_NAMES } from './prices';
import { describeSubscription, type Subscription } from './subscriptionStatus';

const FREE_PLAN_MESSAGE = 'Premium gives you more questions and images, faster answers and no ads.';

export function SubscriptionSummary({ subscription }: { subscription: Subscription | null }) {
  const description = subscription && describeSubscription(subscription);
  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <IconTile
          icon={subscription ? Sparkles : UserIcon}
          tone={subscription?.premiumUntil === null ? 'neutral' : 'accent'}
        />
        <View style={styles.title}>
          <Text variant="rowStrong">{subscription ? 'Lemma Premium' : 'Free plan'}</Text>
          <Text variant="secondary" color="textSubtle">
            {subscription ? INTERVAL_NAMES[subscription.interval] : 'No subscription'}
          </Text>
        </View>
        {description && <Badge label={description.label} tone={description.tone} />}
      </View>
      <Text variant="row" color="textMuted">
        {description?.message ?? FREE_PLAN_MESSAGE}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  title: { flexGrow: 1 },
});
