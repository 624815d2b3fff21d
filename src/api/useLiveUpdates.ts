import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from './ApiContext';
import { useIsOnline } from './connectivity';
import { queryKeys } from './queryKeys';
import type { ApiTransport } from './transport';
import { createUserQuery } from './userQuery';

/** Refetches whatever the server reports as changed, for example by another device. */
export function useLiveUpdates(transport: ApiTransport, token: string | null): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!token || !isOnline) {
      return;
    }
    return transport.subscribeToChanges(token, {
      onChange: ({ resource, chatId }) =>
        queryClient.invalidateQueries({
          queryKey: resource === 'messages' && chatId ? queryKeys.messages(chatId) : [resource],
        }),
      onConnect: () => queryClient.invalidateQueries(undefined, { cancelRefetch: false }),
      // If the session has ended, a new request gets the 401 that signs the user out. An open one
      // may have been authenticated before that.
      onRejected: async () => {
        await queryClient.cancelQueries({ queryKey: queryKeys.user });
        await queryClient.prefetchQuery({ ...createUserQuery(api), staleTime: 0 });
      },
    });
  }, [api, transport, token, isOnline, queryClient]);
}
