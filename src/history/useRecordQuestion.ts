import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { queryKeys, type Chat, type Message } from '../api';
import { findListedChat, updateChatPages } from './chatCache';

/** Returns a function that moves an accepted question's chat to the top of the cached list. */
export function useRecordQuestion(): (question: Message) => void {
  const queryClient = useQueryClient();
  return useCallback(
    ({ chatId, text, mode, createdAt }) => {
      const preview = text || 'Photo';
      const cachedChat =
        findListedChat(queryClient, chatId) ??
        queryClient.getQueryData<Chat>(queryKeys.chat(chatId));
      // The refetch below replaces a new chat's title with the server's automatic one.
      const newChat = { id: chatId, title: preview, titleEdited: false, createdAt };
      const chat = { ...(cachedChat ?? newChat), preview, lastMode: mode, updatedAt: createdAt };
      queryClient.setQueryData(queryKeys.chat(chatId), chat);
      updateChatPages(queryClient, (chats, pageIndex) => {
        const otherChats = chats.filter(other => other.id !== chatId);
        return pageIndex === 0 ? [chat, ...otherChats] : otherChats;
      });
      void queryClient.invalidateQueries({ queryKey: queryKeys.allChats });
    },
    [queryClient]
  );
}
