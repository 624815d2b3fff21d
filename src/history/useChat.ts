import { useQuery, useQueryClient } from '@tanstack/react-query';

import { queryKeys, useApi, type Chat } from '../api';
import { findListedChat, getOfflineChats } from './chatCache';
import { applyChanges, usePendingChanges } from './chatChanges';

/** With `isNew`, the result is undefined and no request is sent until a question is recorded. */
export function useChat(chatId: string, { isNew = false } = {}): Chat | undefined {
  const api = useApi();
  const queryClient = useQueryClient();
  const changes = usePendingChanges();
  const { data: chat } = useQuery({
    queryKey: queryKeys.chat(chatId),
    queryFn: ({ signal }) =>
      api.get('/chats/{chat_id}', { params: { path: { chat_id: chatId } }, signal }),
    enabled: query => !isNew || query.state.data !== undefined,
    initialData: () =>
      findListedChat(queryClient, chatId) ??
      getOfflineChats(queryClient).find(({ id }) => id === chatId),
    // An offline copy can be of any age, so it is stale.
    initialDataUpdatedAt: () =>
      findListedChat(queryClient, chatId)
        ? queryClient.getQueryState(queryKeys.chatList)?.dataUpdatedAt
        : 0,
  });
  // A chat that is being deleted keeps its title while its screen closes.
  return chat && (applyChanges([chat], changes)[0] ?? chat);
}
