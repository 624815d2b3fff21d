import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi, useIsOnline, type ChatPage } from '../api';
import { createMessagesQuery } from '../chat/messages/messagesQuery';

const PREFETCHED_CHAT_COUNT = 10;

/**
 * Stores the messages of the newest chats, so that they open at once and offline even if they were
 * written on another device. It pauses while a chat is open, since that screen owns its messages.
 */
export function useRecentChatPrefetch(firstPage: ChatPage | undefined): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!firstPage || !isFocused || !isOnline) {
      return;
    }
    for (const chat of firstPage.items.slice(0, PREFETCHED_CHAT_COUNT)) {
      const query = createMessagesQuery(api, chat.id);
      const cachedAt = queryClient.getQueryState(query.queryKey)?.dataUpdatedAt ?? 0;
      if (cachedAt < Date.parse(chat.updatedAt)) {
        void queryClient.prefetchInfiniteQuery({ ...query, staleTime: 0 });
      }
    }
  }, [api, queryClient, firstPage, isFocused, isOnline]);
}
