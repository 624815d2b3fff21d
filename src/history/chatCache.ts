import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { queryKeys, type Chat, type ChatPage } from '../api';

export function flattenChatPages(data: InfiniteData<ChatPage> | undefined): Chat[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}

export function findListedChat(queryClient: QueryClient, chatId: string): Chat | undefined {
  const chats = flattenChatPages(queryClient.getQueryData(queryKeys.chatList));
  return chats.find(chat => chat.id === chatId);
}

/** Replaces the chats of each cached page of the list. */
export function updateChatPages(
  queryClient: QueryClient,
  update: (chats: Chat[], pageIndex: number) => Chat[]
): void {
  queryClient.setQueryData<InfiniteData<ChatPage>>(
    queryKeys.chatList,
    data =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({ ...page, items: update(page.items, index) })),
      }
  );
}
