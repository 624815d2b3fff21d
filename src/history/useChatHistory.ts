import { useIsFocused } from '@react-navigation/native';

import { useIsOnline } from '../api';
import { useChatList, type ChatListState } from './useChatList';
import { useDeletedChatCleanup } from './useDeletedChatCleanup';
import { useOfflineChats } from './useOfflineChats';
import { useRecentChatPrefetch } from './useRecentChatPrefetch';

/** The chats of the list screen. It also keeps the device's offline copy of them up to date. */
export function useChatHistory(): ChatListState {
  const { query, chats } = useChatList();
  const offlineChats = useOfflineChats(query.data);
  const isOnline = useIsOnline();
  // These two pause while a chat is open, since that screen owns its messages and its draft.
  const canSync = useIsFocused() && isOnline;
  useRecentChatPrefetch(canSync ? query.data?.pages[0] : undefined);
  useDeletedChatCleanup(canSync ? query.data : undefined);
  return { query, chats: isOnline ? chats : offlineChats };
}
