import { Screen, ScreenHeader } from '../design';

export function SubscriptionScreen() {
  return <Screen header={<ScreenHeader title="Subscription" />} />;
}
