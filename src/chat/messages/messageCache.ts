import { replaceEqualDeep, type InfiniteData, type QueryClient } from '@tanstack/react-query';

import { flattenPages, mapPageItems, queryKeys, type Message, type MessagePage } from '../../api';

export type MessagePages = InfiniteData<MessagePage>;

const EMPTY_PAGES: MessagePages = {
  pages: [{ items: [], nextCursor: null }],
  pageParams: [undefined],
};

/** Replaces the cached message that has the same id, or adds `message` as the newest one. */
export function storeMessage(queryClient: QueryClient, message: Message): void {
  queryClient.setQueryData<MessagePages>(
    queryKeys.messages(message.chatId),
    (data = EMPTY_PAGES) => {
      const isCached = flattenPages(data).some(({ id }) => id === message.id);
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
  const previousById = new Map(flattenPages(previous).map(item => [item.id, item]));
  return mapPageItems(next, items =>
    items.map(item => replaceEqualDeep(previousById.get(item.id), item))
  );
}
