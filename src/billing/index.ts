export { CheckoutFooter } from './CheckoutFooter';
export { PlanComparison } from './PlanComparison';
export { PlanPicker } from './PlanPicker';
export { RestoreButton } from './RestoreButton';
export { SubscriptionActions } from './SubscriptionActions';
export { SubscriptionSummary } from './SubscriptionSummary';
export { usePlans, useSubscription } from './queries';
