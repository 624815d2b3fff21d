import { useMutation } from '@tanstack/react-query';

import type { Session } from '../api';
import type { IdentityProvider } from '../services';
import { useSession } from './SessionProvider';

type AuthenticationMethod = 'email' | 'guest' | IdentityProvider;

interface Attempt {
  method: AuthenticationMethod;
  /** Resolves with null if the user cancels. */
  requestSession(): Promise<Session | null>;
}

export type Authentication = ReturnType<typeof useAuthentication>;

/** Runs a screen's sign-in attempts, one at a time, and starts the session that results. */
export function useAuthentication() {
  const { startSession } = useSession();
  const { mutate, variables, isPending, error } = useMutation({
    async mutationFn({ requestSession }: Attempt) {
      const session = await requestSession();
      if (session) {
        await startSession(session);
      }
    },
  });

  return {
    error,
    authenticate(method: AuthenticationMethod, requestSession: Attempt['requestSession']) {
      if (!isPending) {
        mutate({ method, requestSession });
      }
    },
    /** An email attempt goes through `submitForm`, because the fields may have changed since. */
    retry: (submitForm: () => void) =>
      variables && variables.method !== 'email' ? mutate(variables) : submitForm(),
    /** The button of the running attempt shows progress, and the others are disabled. */
    getButtonState: (method: AuthenticationMethod) => ({
      isLoading: isPending && variables.method === method,
      isDisabled: isPending && variables.method !== method,
    }),
  };
}
