import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';

import { flattenPages, hasErrorCode, useApi, type Chat, type ChatPage } from '../api';
import { getOfflineChats } from './chatCache';
import { usePurgeChat } from './usePurgeChat';

/** Purges the chats that another device has deleted. Does nothing while `listData` is undefined. */
export function useDeletedChatCleanup(listData: InfiniteData<ChatPage> | undefined): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const purgeChat = usePurgeChat();

  useEffect(() => {
    if (!listData) {
      return;
    }
    // A chat is also missing if it moved up while the pages were loading, so the server must confirm.
    for (const { id } of findMissingChats(getOfflineChats(queryClient), listData)) {
      api.get('/chats/{chat_id}', { params: { path: { chat_id: id } } }).catch(error => {
        if (hasErrorCode(error, 'not_found')) {
          purgeChat(id);
        }
      });
    }
  }, [api, queryClient, purgeChat, listData]);
}

/** The `knownChats` that are not in `listData`, although they are within its range of dates. */
function findMissingChats(knownChats: Chat[], listData: InfiniteData<ChatPage>): Chat[] {
  const listedChats = flattenPages(listData);
  const listedIds = new Set(listedChats.map(({ id }) => id));
  const oldestChat = listedChats.at(-1);
  const hasOlderPage = Boolean(listData.pages.at(-1)?.nextCursor);
  const startTime = oldestChat && hasOlderPage ? Date.parse(oldestChat.updatedAt) : -Infinity;
  return knownChats.filter(
    ({ id, updatedAt }) => !listedIds.has(id) && Date.parse(updatedAt) > startTime
  );
}
