import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { hasErrorCode, queryKeys, type Session, type User } from '../api';
import { createApiClient } from '../api/client';
import { createQueryClient } from '../api/queryClient';
import { persistQueries } from '../api/queryPersistence';
import { createScopedStore, type ScopedStore } from '../api/scopedStore';
import type { AppServices } from '../services';

/** The user at sign-in, which lets the app start offline. */
const USER_STORAGE_KEY = 'device/user';

export type SignOutReason = 'expired';

/** The device data of one account, or of the signed-out screens. */
interface Cache {
  store: ScopedStore;
  queryClient: QueryClient;
}

export interface ReadyState {
  status: 'ready';
  session: Session | null;
  signOutReason: SignOutReason | null;
  cache: Cache;
}

type SessionState = { status: 'restoring' } | { status: 'failed'; error: unknown } | ReadyState;

export type SessionStore = ReturnType<typeof createSessionStore>;

/** Owns the session token, the API client that sends it, and each account's data on the device. */
export function createSessionStore(services: AppServices) {
  const { transport, tokenStore, keyValueStore, fileStore } = services;
  const state = createStore<SessionState>(() => ({ status: 'restoring' }));
  let currentToken: string | null = null;

  const api = createApiClient({
    transport,
    getToken: () => currentToken,
    // A late response to an earlier session's request must not end the current session.
    onSessionExpired: token => token === currentToken && void endSession('expired'),
  });

  /** Makes `session` current, and erases the previous account's data if the account differs. */
  async function activateSession(session: Session | null, signOutReason: SignOutReason | null) {
    const previous = state.getState();
    const isSameAccount =
      previous.status === 'ready' && previous.session?.user.id === session?.user.id;
    const cache = isSameAccount ? previous.cache : await openCache(session?.user.id);
    currentToken = session?.token ?? null;
    state.setState({ status: 'ready', session, signOutReason, cache }, true);

    if (previous.status === 'ready' && previous.session && !isSameAccount) {
      await previous.cache.store.destroy();
      await fileStore.clearAccount(previous.session.user.id);
    }
    return cache;
  }

  async function openCache(accountId: string | undefined): Promise<Cache> {
    const store = createScopedStore(keyValueStore, accountId ? `account/${accountId}/` : 'public/');
    const queryClient = createQueryClient();
    await persistQueries(queryClient, store);
    return { store, queryClient };
  }

  async function restoreSession() {
    try {
      const token = await tokenStore.getToken();
      if (!token) {
        await activateSession(null, null);
        return;
      }
      currentToken = token;
      const storedUser = await keyValueStore.getItem(USER_STORAGE_KEY);
      if (storedUser) {
        await activateSession({ token, user: JSON.parse(storedUser) as User }, null);
      } else {
        await startSession({ token, user: await api.get('/account') });
      }
    } catch (error) {
      // Sign-in is not offered here: a new guest session would overwrite the unread token.
      if (!hasErrorCode(error, 'session_expired')) {
        state.setState({ status: 'failed', error }, true);
      }
    }
  }

  /** Signs in. A session of the current account, as after a guest upgrade, keeps its data. */
  async function startSession(session: Session) {
    await tokenStore.setToken(session.token);
    await keyValueStore.setItem(USER_STORAGE_KEY, JSON.stringify(session.user));
    const { queryClient } = await activateSession(session, null);
    queryClient.setQueryData(queryKeys.user, session.user);
  }

  /** Signs out on this device and erases the account's cache, drafts and files. */
  async function endSession(reason: SignOutReason | null = null) {
    currentToken = null;
    await tokenStore.clearToken();
    await keyValueStore.removeItem(USER_STORAGE_KEY);
    await activateSession(null, reason);
  }

  return { state, api, restoreSession, startSession, endSession };
}
