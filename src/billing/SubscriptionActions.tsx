import { useState } from 'react';

import { useIsOnline } from '../api';
import { Button, ConfirmDialog } from '../design';
import { useAppNavigation } from '../navigation';
import { PurchaseProblemBanner } from './PurchaseProblemBanner';
import { usePlans, useStoreMutation, type StoreCall } from './queries';
import { RestoreButton } from './RestoreButton';
import { formatDate, type Subscription } from './subscriptionStatus';

export function SubscriptionActions({ subscription }: { subscription: Subscription | null }) {
  const navigation = useAppNavigation();
  const isStoreAvailable = !!usePlans().data?.length;

  if (!subscription?.premiumUntil) {
    return (
      <>
        <Button label="See plans" onPress={() => navigation.navigate('Paywall')} />
        {isStoreAvailable && <RestoreButton label="Restore purchase" variant="secondary" />}
      </>
    );
  }
  if (!subscription.willRenew) {
    return (
      isStoreAvailable && (
        <StoreButton
          label="Turn renewal on"
          callStore={(billing, session) => billing.setAutoRenew(true, session)}
        />
      )
    );
  }
  return (
    <>
      {subscription.status === 'past_due' && (
        <StoreButton
          label="Update payment"
          callStore={(billing, session) => billing.updatePayment(session)}
        />
      )}
      <CancelButton premiumUntil={subscription.premiumUntil} />
    </>
  );
}

interface StoreButtonProps {
  label: string;
  callStore: StoreCall<{ status: string }>;
}

function StoreButton({ label, callStore }: StoreButtonProps) {
  const isOnline = useIsOnline();
  const mutation = useStoreMutation(callStore);
  return (
    <>
      <PurchaseProblemBanner mutation={mutation} />
      <Button
        label={label}
        isLoading={mutation.isPending}
        isDisabled={!isOnline}
        onPress={mutation.mutate}
      />
    </>
  );
}

function CancelButton({ premiumUntil }: { premiumUntil: string }) {
  const isOnline = useIsOnline();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const cancellation = useStoreMutation((billing, session) => billing.setAutoRenew(false, session));

  function cancelSubscription() {
    setIsDialogVisible(false);
    cancellation.mutate();
  }

  return (
    <>
      <PurchaseProblemBanner mutation={cancellation} />
      <Button
        label="Cancel subscription"
        variant="secondary"
        isLoading={cancellation.isPending}
        isDisabled={!isOnline}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        onDismiss={() => setIsDialogVisible(false)}
        title="Cancel Premium?"
        message={`You keep Premium until ${formatDate(premiumUntil)}, and won't be charged again.`}
        cancelLabel="Keep Premium"
        confirmLabel="Cancel Premium"
        onConfirm={cancelSubscription}
      />
    </>
  );
}
