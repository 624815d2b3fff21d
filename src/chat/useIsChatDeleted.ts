import { useQueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { hasErrorCode, queryKeys } from '../api';

/** Whether the latest request for the chat, or for its messages, was answered with `not_found`. */
export function useIsChatDeleted(chatId: string): boolean {
  const queryClient = useQueryClient();
  return useSyncExternalStore(queryClient.getQueryCache().subscribe, () =>
    [queryKeys.chat(chatId), queryKeys.messages(chatId)].some(queryKey =>
      hasErrorCode(queryClient.getQueryState(queryKey)?.error, 'not_found')
    )
  );
}
