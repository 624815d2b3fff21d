import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { hasErrorCode, queryKeys, type Session, type User } from '../api';
import { createApiClient } from '../api/client';
import { createQueryClient } from '../api/queryClient';
import { persistQueries } from '../api/queryPersistence';
import { createScopedStore, type ScopedStore } from '../api/scopedStore';
import type { AppServices } from '../services';

/** The user at sign-in, which lets the app start offline. It stays until their data is erased. */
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
      await eraseAccount(previous.session.user.id, previous.cache.store);
    }
    return cache;
  }

  function openStore(accountId: string | undefined): ScopedStore {
    return createScopedStore(keyValueStore, accountId ? `account/${accountId}/` : 'public/');
  }

  async function eraseAccount(accountId: string, store = openStore(accountId)) {
    await store.destroy();
    await fileStore.clearAccount(accountId);
  }

  async function openCache(accountId: string | undefined): Promise<Cache> {
    const store = openStore(accountId);
    const queryClient = createQueryClient();
    await persistQueries(queryClient, store);
    return { store, queryClient };
  }

  async function restoreSession() {
    try {
      const token = await tokenStore.getToken();
      const storedText = await keyValueStore.getItem(USER_STORAGE_KEY);
      const storedUser = storedText ? (JSON.parse(storedText) as User) : null;
      currentToken = token;
      if (!token) {
        // A user without a token means that the app was closed in the middle of `endSession`.
        if (storedUser) {
          await eraseAccount(storedUser.id);
          await keyValueStore.removeItem(USER_STORAGE_KEY);
        }
        await activateSession(null, null);
      } else if (storedUser) {
        await activateSession({ token, user: storedUser }, null);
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
    // The user is stored first, so that a token is never restored with another account's user.
    await keyValueStore.setItem(USER_STORAGE_KEY, JSON.stringify(session.user));
    await tokenStore.setToken(session.token);
    const { queryClient } = await activateSession(session, null);
    queryClient.setQueryData(queryKeys.user, session.user);
  }

  /** Signs out on this device and erases the account's cache, drafts and files. */
  async function endSession(reason: SignOutReason | null = null) {
    currentToken = null;
    await tokenStore.clearToken();
    await activateSession(null, reason);
    await keyValueStore.removeItem(USER_STORAGE_KEY);
  }

  return { state, api, restoreSession, startSession, endSession };
}
