import { useMutation } from '@tanstack/react-query';

import { useApi } from '../api';
import { Dialog, type ButtonProps } from '../design';
import { useSession } from './SessionProvider';
import { useUser } from './useUser';

interface SignOutDialogProps {
  isVisible: boolean;
  onDismiss(): void;
  /** Offered to a guest as the way to keep their chats. */
  onCreateAccount?(): void;
}

export function SignOutDialog({ isVisible, onDismiss, onCreateAccount }: SignOutDialogProps) {
  const api = useApi();
  const { endSession } = useSession();
  const { isAnonymous, plan } = useUser();
  const { mutate: signOut, isPending: isLoading } = useMutation({
    mutationFn: () => api.post('/auth/logout'),
    // The device forgets the token even if the server cannot be reached.
    onSettled: () => endSession(),
  });
  const cancel: ButtonProps = { label: 'Cancel', variant: 'secondary', onPress: onDismiss };

  if (!isAnonymous) {
    return (
      <Dialog
        isVisible={isVisible}
        onDismiss={onDismiss}
        title="Sign out?"
        message="Your chats stay in your account. Unsent drafts on this device are removed."
        actions={[cancel, { label: 'Sign out', isLoading, onPress: signOut }]}
      />
    );
  }
  const losses = plan === 'premium' ? 'Your chats and your Premium plan' : 'Your chats';
  return (
    <Dialog
      isVisible={isVisible}
      onDismiss={onDismiss}
      title="Sign out and lose your chats?"
      message={`${losses} belong to this guest account. Signing out deletes it, and you can't get it back.`}
      actions={[
        cancel,
        { label: 'Sign out', variant: 'danger', isLoading, onPress: signOut },
        ...(onCreateAccount ? [{ label: 'Create account instead', onPress: onCreateAccount }] : []),
      ]}
    />
  );
}
