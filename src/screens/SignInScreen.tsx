import { useMutation } from '@tanstack/react-query';

import { getErrorCodeMessage, getErrorMessage, useApi } from '../api';
import { useSession } from '../auth';
import { Banner, Button, Logo, Screen } from '../design';

export function SignInScreen() {
  const api = useApi();
  const { startSession, signOutReason } = useSession();
  const guestSignIn = useMutation({
    mutationFn: async () => startSession(await api.post('/auth/guest')),
  });
  return (
    <Screen isScrollable>
      <Logo />
      {signOutReason && <Banner tone="accent" message={getErrorCodeMessage('session_expired')} />}
      {guestSignIn.error && <Banner message={getErrorMessage(guestSignIn.error)} />}
      <Button
        label="Continue as guest"
        variant="muted"
        isLoading={guestSignIn.isPending}
        onPress={guestSignIn.mutate}
      />
    </Screen>
  );
}
