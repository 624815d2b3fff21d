import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi, type ChatPage } from '../api';
import { createMessagesQuery } from '../chat/messages/messagesQuery';

const PREFETCHED_CHAT_COUNT = 10;

/**
 * Stores the messages of the newest chats, so that they open at once and offline even if they were
 * written on another device. Does nothing while `firstPage` is undefined.
 */
export function useRecentChatPrefetch(firstPage: ChatPage | undefined): void {
  const api = useApi();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!firstPage) {
      return;
    }
    for (const chat of firstPage.items.slice(0, PREFETCHED_CHAT_COUNT)) {
      const query = createMessagesQuery(api, chat.id);
      const cachedAt = queryClient.getQueryState(query.queryKey)?.dataUpdatedAt ?? 0;
      if (cachedAt < Date.parse(chat.updatedAt)) {
        void queryClient.prefetchInfiniteQuery({ ...query, staleTime: 0 });
      }
    }
  }, [api, queryClient, firstPage]);
}
