import { infiniteQueryOptions } from '@tanstack/react-query';

import { queryKeys, type ApiClient, type MessagePage } from '../../api';
import { shareUnchangedMessages, type MessagePages } from './messageCache';

export function fetchMessagePage(
  api: ApiClient,
  chatId: string,
  cursor: string | undefined,
  signal?: AbortSignal
): Promise<MessagePage> {
  const params = { path: { chat_id: chatId }, query: { cursor } };
  return api.get('/chats/{chat_id}/messages', { params, signal });
}

export function createMessagesQuery(api: ApiClient, chatId: string) {
  return infiniteQueryOptions({
    queryKey: queryKeys.messages(chatId),
    queryFn: ({ pageParam, signal }) => fetchMessagePage(api, chatId, pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    structuralSharing: (previous, next) =>
      shareUnchangedMessages(previous as MessagePages | undefined, next as MessagePages),
  });
}
