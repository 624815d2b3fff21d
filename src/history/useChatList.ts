import { useInfiniteQuery } from '@tanstack/react-query';

import { flattenPages, queryKeys, useApi } from '../api';
import { applyChanges, usePendingChanges } from './chatChanges';

export type ChatListState = ReturnType<typeof useChatList>;

/** The user's chats, newest first; with `searchText`, those whose title contains it. */
export function useChatList(searchText = '') {
  const api = useApi();
  const changes = usePendingChanges();
  const query = useInfiniteQuery({
    queryKey: searchText ? queryKeys.chatSearch(searchText) : queryKeys.chatList,
    queryFn: ({ pageParam, signal }) =>
      api.get('/chats', { params: { query: { query: searchText, cursor: pageParam } }, signal }),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
  });

  return { query, chats: applyChanges(flattenPages(query.data), changes) };
}
