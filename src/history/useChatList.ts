import { useInfiniteQuery } from '@tanstack/react-query';

import { queryKeys, useApi } from '../api';
import { flattenChatPages } from './chatCache';
import { applyChanges, usePendingChanges } from './chatChanges';

export type ChatListState = ReturnType<typeof useChatList>;

/** The user's chats, newest first; with `titleQuery`, those whose title contains it. */
export function useChatList(titleQuery = '') {
  const api = useApi();
  const changes = usePendingChanges();
  const query = useInfiniteQuery({
    queryKey: titleQuery ? queryKeys.chatSearch(titleQuery) : queryKeys.chatList,
    queryFn: ({ pageParam, signal }) =>
      api.get('/chats', { params: { query: { query: titleQuery, cursor: pageParam } }, signal }),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
  });

  async function loadNextPage() {
    if (!query.hasNextPage) {
      return;
    }
    // Waits for a refetch in progress, which `fetchNextPage` would otherwise cancel or join.
    if (query.isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return { query, loadNextPage, chats: applyChanges(flattenChatPages(query.data), changes) };
}
