import { useState } from 'react';

import { useIsOnline } from '../api';
import { Button, ConfirmDialog } from '../design';
import { useAppNavigation } from '../navigation';
import { PurchaseProblemBanner } from './PurchaseProblemBanner';
import { usePlans, useStoreMutation } from './queries';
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
    return isStoreAvailable && <ResumeButton />;
  }
  return (
    <>
      {subscription.status === 'past_due' && <UpdatePaymentButton />}
      <CancelButton premiumUntil={subscription.premiumUntil} />
    </>
  );
}

function ResumeButton() {
  const isOnline = useIsOnline();
  const resumption = useStoreMutation((billing, session) => billing.setAutoRenew(true, session));
  return (
    <>
      <PurchaseProblemBanner mutation={resumption} />
      <Button
        label="Turn renewal on"
        isLoading={resumption.isPending}
        isDisabled={!isOnline}
        onPress={resumption.mutate}
      />
    </>
  );
}

function UpdatePaymentButton() {
  const isOnline = useIsOnline();
  const payment = useStoreMutation((billing, session) => billing.updatePayment(session));
  return (
    <>
      <PurchaseProblemBanner mutation={payment} />
      <Button
        label="Update payment"
        isLoading={payment.isPending}
        isDisabled={!isOnline}
        onPress={payment.mutate}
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
        isDestructive
        onConfirm={cancelSubscription}
      />
    </>
  );
}
