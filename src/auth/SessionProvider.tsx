import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Session } from '../api';
import { ApiContext } from '../api/ApiContext';
import { useConnectivityTracking } from '../api/connectivity';
import { ErrorState, Screen } from '../design';
import { useServices, type KeyValueStore } from '../services';
import { createSessionStore, type ReadyState, type SessionStore } from './sessionStore';

type SessionContextValue = ReadyState & Pick<SessionStore, 'startSession' | 'endSession'>;

const SessionContext = createContext<SessionContextValue | null>(null);

/** Restores the session, then renders its children; they remount when the account changes. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [store] = useState(() => createSessionStore(services));
  const { api, restoreSession, startSession, endSession } = store;
  const state = useStore(store.state);
  const contextValue = useMemo(
    () => (state.status === 'ready' ? { ...state, startSession, endSession } : null),
    [state, startSession, endSession]
  );

  useConnectivityTracking(services.network);
  useEffect(() => void restoreSession(), [restoreSession]);

  if (!contextValue) {
    return (
      <Screen>
        {state.status === 'failed' && (
          <ErrorState
            title="Couldn't open your account"
            error={state.error}
            onRetry={restoreSession}
          />
        )}
      </Screen>
    );
  }
  return (
    <SessionContext value={contextValue}>
      <ApiContext value={api}>
        <QueryClientProvider
          key={contextValue.session?.user.id}
          client={contextValue.cache.queryClient}
        >
          {children}
        </QueryClientProvider>
      </ApiContext>
    </SessionContext>
  );
}

/** `session` is null while signed out. For the user's current fields, call `useUser`. */
export function useSession(): SessionContextValue {
  const value = useContext(SessionContext);
  if (!value) {
    throw new Error('useSession must be called inside a SessionProvider');
  }
  return value;
}

/** The session, for components that render only while signed in. */
export function useActiveSession(): Session {
  const { session } = useSession();
  if (!session) {
    throw new Error('useActiveSession must be called while a user is signed in');
  }
  return session;
}

/** Storage that belongs to the current account and is erased when it signs out. */
export function useAccountStore(): KeyValueStore {
  return useSession().cache.store;
}
