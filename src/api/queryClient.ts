import { QueryClient } from '@tanstack/react-query';

import { PERSISTED_KEY_PREFIXES } from './queryKeys';

const STALE_TIME_MS = 30_000;

/**
 * Requests are sent once, even offline, so that a screen gets an error to show at once. Queries
 * refetch on Retry, on reconnection, on a return to the foreground and on a change notification.
 */
export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
  PERSISTED_KEY_PREFIXES.forEach(prefix =>
    queryClient.setQueryDefaults(prefix, { gcTime: Infinity })
  );
  return queryClient;
}
