import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { dropOldestPages, flattenPages, loadNextPage, queryKeys, useApi } from '../../api';
import { createMessagesQuery } from './messagesQuery';

export type MessageHistory = ReturnType<typeof useMessages>;

/** The loaded messages of a chat, oldest first. Nothing is requested until `isCreated`. */
export function useMessages(chatId: string, isCreated: boolean) {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({ ...createMessagesQuery(api, chatId), enabled: isCreated });
  const { data } = query;
  const messages = useMemo(() => flattenPages(data).reverse(), [data]);

  useEffect(
    () => () => dropOldestPages(queryClient, queryKeys.messages(chatId)),
    [queryClient, chatId]
  );

  return {
    messages,
    isLoaded: !isCreated || data !== undefined,
    error: query.error,
    reload: () => void query.refetch(),
    hasEarlierPage: query.hasNextPage,
    hasEarlierPageFailed: query.isFetchNextPageError && !query.isFetching,
    loadEarlierPage: () => void loadNextPage(query),
  };
}
