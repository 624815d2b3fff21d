import { useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { queryKeys, useApi, type Chat, type Schemas } from '../api';
import { foldText } from '../text';
import { applyChanges, usePendingChanges } from './chatChanges';
import { useChatList } from './useChatList';

/** The server rejects a longer query. */
export const MAX_QUERY_LENGTH = 200;
const DEBOUNCE_MS = 250;

export type Excerpt = Pick<Schemas['MessageMatch'], 'before' | 'match' | 'after'>;

/** Searches titles and messages. Until the server answers, titles come from `cachedChats`. */
export function useChatSearch(searchText: string, cachedChats: Chat[]) {
  const api = useApi();
  const changes = usePendingChanges();
  const [sentText] = useDebounce(searchText, DEBOUNCE_MS);
  const { query: titleQuery, chats: foundChats } = useChatList(sentText);
  const messageQuery = useQuery({
    queryKey: queryKeys.messageSearch(sentText),
    queryFn: ({ signal }) =>
      api.get('/messages', { params: { query: { query: sentText } }, signal }),
  });

  const isTyping = sentText !== searchText;
  const foldedText = foldText(searchText);
  const titleMatches =
    titleQuery.data && !isTyping
      ? foundChats
      : cachedChats.filter(chat => foldText(chat.title).includes(foldedText));
  const titleMatchIds = new Set(titleMatches.map(chat => chat.id));
  const messageMatches = (messageQuery.data?.items ?? [])
    .filter(({ chat }) => !titleMatchIds.has(chat.id))
    .map(({ chat, before, match, after }) => ({ ...chat, excerpt: { before, match, after } }));

  return {
    titleQuery,
    titleMatches,
    messageMatches: applyChanges(messageMatches, changes),
    isSearching: isTyping || titleQuery.isPending || messageQuery.isPending,
    error: messageQuery.error ?? titleQuery.error,
    refetch: () => Promise.all([titleQuery.refetch(), messageQuery.refetch()]),
  };
}
