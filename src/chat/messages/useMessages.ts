import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { dropOldestPages, queryKeys, useApi, type ApiClient, type MessagePage } from '../../api';
import { flattenMessagePages, shareUnchangedMessages, type MessagePages } from './messageCache';

export type MessageHistory = ReturnType<typeof useMessages>;

export function fetchMessagePage(
  api: ApiClient,
  chatId: string,
  cursor: string | undefined,
  signal?: AbortSignal
): Promise<MessagePage> {
  const params = { path: { chat_id: chatId }, query: { cursor } };
  return api.get('/chats/{chat_id}/messages', { params, signal });
}

/** The loaded messages of a chat, oldest first. Nothing is requested until `isCreated`. */
export function useMessages(chatId: string, isCreated: boolean) {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey: queryKeys.messages(chatId),
    queryFn: ({ pageParam, signal }) => fetchMessagePage(api, chatId, pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    structuralSharing: (previous, next) =>
      shareUnchangedMessages(previous as MessagePages | undefined, next as MessagePages),
    enabled: isCreated,
  });
  const data = query.data as MessagePages | undefined;
  const messages = useMemo(() => flattenMessagePages(data), [data]);

  useEffect(
    () => () => dropOldestPages(queryClient, queryKeys.messages(chatId)),
    [queryClient, chatId]
  );

  async function loadEarlierPage() {
    // A query runs one fetch at a time, and cancelling a refetch would lose the newest messages.
    if (query.isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    messages,
    isLoaded: !isCreated || data !== undefined,
    error: query.error,
    reload: () => void query.refetch(),
    hasEarlierPage: query.hasNextPage,
    hasEarlierPageFailed: query.isFetchNextPageError && !query.isFetching,
    loadEarlierPage: () => void loadEarlierPage(),
  };
}
