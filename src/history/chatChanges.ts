/**
 * Renames and deletions are optimistic: readers apply the pending ones on top of the cache, and the
 * cache changes only once the server agrees. A failed change therefore rolls back by itself.
 */
import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';

import {
  getErrorMessage,
  hasErrorCode,
  queryKeys,
  useApi,
  type ApiClient,
  type Chat,
} from '../api';
import { useToast } from '../design';
import { updateChatPages, updateOfflineChats } from './chatCache';
import { usePurgeChat } from './usePurgeChat';

type ChatChange =
  { type: 'rename'; chatId: string; title: string } | { type: 'delete'; chatId: string };

const MUTATION_KEY = ['changeChat'];

export function applyChanges<Item extends Chat>(chats: Item[], changes: ChatChange[]): Item[] {
  return changes.reduce(
    (result, change) =>
      change.type === 'delete'
        ? result.filter(chat => chat.id !== change.chatId)
        : result.map(chat =>
            chat.id === change.chatId ? { ...chat, title: change.title, titleEdited: true } : chat
          ),
    chats
  );
}

export function usePendingChanges(): ChatChange[] {
  return useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: mutation => mutation.state.variables as ChatChange,
  });
}

export function useChangeChat() {
  const api = useApi();
  const queryClient = useQueryClient();
  const purgeChat = usePurgeChat();
  const { showErrorToast } = useToast();

  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (change: ChatChange) => sendChange(api, change),
    onSuccess(_result, change) {
      const applyChange = (chats: Chat[]) => applyChanges(chats, [change]);
      updateChatPages(queryClient, applyChange);
      if (change.type === 'delete') {
        purgeChat(change.chatId);
      } else {
        updateOfflineChats(queryClient, applyChange);
        queryClient.setQueryData<Chat>(
          queryKeys.chat(change.chatId),
          chat => chat && applyChange([chat])[0]
        );
      }
      // Returned so that the change stays pending until open search results have caught up.
      return queryClient.invalidateQueries({ queryKey: queryKeys.allChats });
    },
    onError: (error, { type }) =>
      showErrorToast(`Couldn't ${type} the chat. ${getErrorMessage(error)}`),
  });
}

async function sendChange(api: ApiClient, change: ChatChange): Promise<void> {
  const params = { path: { chat_id: change.chatId } };
  if (change.type === 'rename') {
    await api.patch('/chats/{chat_id}', { params, body: { title: change.title } });
    return;
  }
  try {
    await api.delete('/chats/{chat_id}', { params });
  } catch (error) {
    // `not_found` means that another device has already deleted the chat.
    if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
  }
}
