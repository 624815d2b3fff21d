import { useMutation } from '@tanstack/react-query';

import { useApi } from '../api';
import { ConfirmDialog, useToast } from '../design';
import { useSession } from './SessionProvider';
import { useUser } from './useUser';

const CONSEQUENCES =
  "All your chats, photos and images are deleted for good. This can't be undone.";
const SUBSCRIPTION_WARNING =
  "If your subscription still renews, cancel it first. Deleting your account doesn't stop the charges.";

interface DeleteAccountDialogProps {
  isVisible: boolean;
  onDismiss(): void;
}

export function DeleteAccountDialog({ isVisible, onDismiss }: DeleteAccountDialogProps) {
  const api = useApi();
  const { endSession } = useSession();
  const { showToast } = useToast();
  const { plan } = useUser();
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: () => api.delete('/account'),
    async onSuccess() {
      await endSession();
      showToast('Your account was deleted');
    },
  });

  return (
    <ConfirmDialog
      isVisible={isVisible}
      onDismiss={onDismiss}
      onClosed={reset}
      title="Delete your account?"
      message={plan === 'premium' ? `${CONSEQUENCES}\n\n${SUBSCRIPTION_WARNING}` : CONSEQUENCES}
      confirmLabel="Delete"
      isLoading={isPending}
      error={error}
      onConfirm={mutate}
    />
  );
}
