import { replaceEqualDeep, type InfiniteData, type QueryClient } from '@tanstack/react-query';

import { queryKeys, type Message, type MessagePage } from '../../api';

export type MessagePages = InfiniteData<MessagePage, string | undefined>;

const EMPTY_PAGES: MessagePages = {
  pages: [{ items: [], nextCursor: null }],
  pageParams: [undefined],
};

/** Returns the messages oldest first. The server's pages are newest first. */
export function flattenMessagePages(data: MessagePages | undefined): Message[] {
  return data?.pages.flatMap(page => page.items).reverse() ?? [];
}

/** Replaces the cached message that has the same id, or adds `message` as the newest one. */
export function storeMessage(queryClient: QueryClient, message: Message): void {
  queryClient.setQueryData<MessagePages>(
    queryKeys.messages(message.chatId),
    (data = EMPTY_PAGES) => {
      const isCached = flattenMessagePages(data).some(({ id }) => id === message.id);
      return mapPageItems(data, (items, pageIndex) =>
        !isCached && pageIndex === 0
          ? [message, ...items]
          : items.map(item => (item.id === message.id ? message : item))
      );
    }
  );
}

/**
 * Keeps the identity of each unchanged message, so that its row does not render again. The
 * default structural sharing compares by index, and every new message shifts all indexes.
 */
export function shareUnchangedMessages(
  previous: MessagePages | undefined,
  next: MessagePages
): MessagePages {
  const previousById = new Map(flattenMessagePages(previous).map(item => [item.id, item]));
  return mapPageItems(next, items =>
    items.map(item => replaceEqualDeep(previousById.get(item.id), item))
  );
}

function mapPageItems(
  data: MessagePages,
  update: (items: Message[], pageIndex: number) => Message[]
): MessagePages {
  const pages = data.pages.map((page, index) => ({ ...page, items: update(page.items, index) }));
  return { ...data, pages };
}
