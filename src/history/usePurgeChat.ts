import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { queryKeys } from '../api';
import { useDraftStorage } from '../chat/composer/DraftStorage';
import { updateOfflineChats } from './chatCache';

/** Returns a function that erases a deleted chat's messages and draft from the device. */
export function usePurgeChat(): (chatId: string) => void {
  const queryClient = useQueryClient();
  const draftStorage = useDraftStorage();
  return useCallback(
    chatId => {
      updateOfflineChats(queryClient, chats => chats.filter(({ id }) => id !== chatId));
      queryClient.removeQueries({ queryKey: queryKeys.chat(chatId) });
      queryClient.removeQueries({ queryKey: queryKeys.messages(chatId) });
      void draftStorage.purgeDraft(chatId);
    },
    [queryClient, draftStorage]
  );
}
