import { useIsOnline } from '../api';
import { Banner, Button, Text } from '../design';
import type { BillingPlan } from '../services';
import { formatPrice, INTERVAL_NAMES } from './prices';
import { PurchaseProblemBanner } from './PurchaseProblemBanner';
import { useEntitlement, useStoreMutation } from './queries';
import { RestoreButton } from './RestoreButton';

/** The buy button for a user on the free plan. */
export function CheckoutFooter({ plan }: { plan: BillingPlan }) {
  const isOnline = useIsOnline();
  const { data: entitlement } = useEntitlement();
  const purchase = useStoreMutation((billing, session) => billing.purchase(plan, session));

  // The store has been paid but has not informed the server yet. Buying again would charge twice.
  if (entitlement?.status === 'active' && !purchase.isPending) {
    return (
      <>
        <Banner tone="accent" message="We're confirming your purchase. This can take a minute." />
        <RestoreButton label="Check again" variant="secondary" />
      </>
    );
  }
  return (
    <>
      <PurchaseProblemBanner mutation={purchase} />
      <Button
        label={`Continue with ${INTERVAL_NAMES[plan.interval].toLowerCase()}`}
        isLoading={purchase.isPending}
        isDisabled={!isOnline}
        onPress={purchase.mutate}
      />
      <Text variant="caption" color="textSubtle" align="center">
        {isOnline
          ? `Renews at ${formatPrice(plan)} every ${plan.interval} until you cancel.`
          : 'Go online to subscribe.'}
      </Text>
    </>
  );
}
