import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { flattenPages, mapPageItems, queryKeys, type Chat, type ChatPage } from '../api';

export function findListedChat(queryClient: QueryClient, chatId: string): Chat | undefined {
  const chats = flattenPages<Chat>(queryClient.getQueryData(queryKeys.chatList));
  return chats.find(chat => chat.id === chatId);
}

/** Every chat that the list has loaded on this device, newest first. */
export function getOfflineChats(queryClient: QueryClient): Chat[] {
  return queryClient.getQueryData(queryKeys.offlineChats) ?? [];
}

export function updateOfflineChats(
  queryClient: QueryClient,
  update: (chats: Chat[]) => Chat[]
): void {
  queryClient.setQueryData(queryKeys.offlineChats, update(getOfflineChats(queryClient)));
}

/** Replaces the chats of each cached page of the list. */
export function updateChatPages(
  queryClient: QueryClient,
  update: (chats: Chat[], pageIndex: number) => Chat[]
): void {
  queryClient.setQueryData<InfiniteData<ChatPage>>(
    queryKeys.chatList,
    data => data && mapPageItems(data, update)
  );
}
