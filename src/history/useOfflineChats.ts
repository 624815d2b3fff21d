import { skipToken, useQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';

import { flattenPages, queryKeys, type Chat, type ChatPage } from '../api';
import { updateOfflineChats } from './chatCache';

/** A chat is up to about 400 characters of JSON, and a stored query at most 500,000. */
const MAX_OFFLINE_CHAT_COUNT = 1000;

/**
 * The chats of `listData`, then the older ones that the list has held before. The list itself keeps
 * only a few pages, because each is requested again at every refetch.
 */
export function useOfflineChats(listData: InfiniteData<ChatPage> | undefined): Chat[] {
  const queryClient = useQueryClient();
  const { data: storedChats = [] } = useQuery<Chat[]>({
    queryKey: queryKeys.offlineChats,
    queryFn: skipToken,
  });

  useEffect(() => {
    updateOfflineChats(queryClient, chats =>
      mergeChats(flattenPages(listData), chats).slice(0, MAX_OFFLINE_CHAT_COUNT)
    );
  }, [queryClient, listData]);

  return mergeChats(flattenPages(listData), storedChats);
}

function mergeChats(listedChats: Chat[], storedChats: Chat[]): Chat[] {
  const listedIds = new Set(listedChats.map(({ id }) => id));
  return [...listedChats, ...storedChats.filter(({ id }) => !listedIds.has(id))];
}
