import { Button, useToast, type ButtonProps } from '../design';
import { useStoreMutation } from './queries';

/** Applies a purchase of the phone's store account to the signed-in user. */
export function RestoreButton(props: Omit<ButtonProps, 'onPress'>) {
  const { showToast, showErrorToast } = useToast();
  const { mutate, isPending } = useStoreMutation((billing, session) => billing.restore(session));

  function restorePurchase() {
    mutate(undefined, {
      onSuccess: ({ status }) =>
        status === 'restored'
          ? showToast('Purchase restored')
          : showErrorToast('No purchase found to restore'),
      onError: () => showErrorToast("Couldn't reach the store. Try again."),
    });
  }

  return <Button {...props} isLoading={isPending} onPress={restorePurchase} />;
}
