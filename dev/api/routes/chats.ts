import { getOrFail, type InMemoryApi } from '../InMemoryApi';

const PAGE_SIZE = 30;

export function registerChatRoutes(api: InMemoryApi) {
  api.route('get', '/chats', ({ query: { query = '', cursor }, requireUser }) => {
    requireUser();
    const chats = [...api.chats.values()]
      .filter(chat => containsText(chat.title, query))
      .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt));
    return paginate(chats, cursor);
  });
  api.route('get', '/chats/{chat_id}', ({ params }) => getOrFail(api.chats, params.chat_id));
  api.route('patch', '/chats/{chat_id}', ({ params, body }) =>
    api.addChat({ ...getOrFail(api.chats, params.chat_id), ...body, titleEdited: true })
  );
  api.route('delete', '/chats/{chat_id}', ({ params }) => {
    api.chats.delete(getOrFail(api.chats, params.chat_id).id);
  });
  api.route('get', '/chats/{chat_id}/messages', ({ params, query }) => {
    const chat = getOrFail(api.chats, params.chat_id);
    const messages = [...api.messages.values()].filter(message => message.chatId === chat.id);
    return paginate(messages.reverse(), query.cursor);
  });
  api.route('get', '/messages', ({ query: { query = '' } }) => ({
    items: [...api.messages.values()].flatMap(({ id, chatId, text }) => {
      const chat = api.chats.get(chatId);
      const start = text.toLowerCase().indexOf(query.toLowerCase());
      const end = start + query.length;
      const excerpt = {
        before: text.slice(0, start),
        match: text.slice(start, end),
        after: text.slice(end),
      };
      return chat && start >= 0 ? [{ chat, messageId: id, ...excerpt }] : [];
    }),
  }));
}

function containsText(text: string, query: string): boolean {
  return text.toLowerCase().includes(query.toLowerCase());
}

/** `cursor` is the id of the previous page's last item. */
function paginate<Item extends { id: string }>(allItems: Item[], cursor: string | undefined) {
  const start = allItems.findIndex(item => item.id === cursor) + 1;
  const items = allItems.slice(start, start + PAGE_SIZE);
  const hasNextPage = start + PAGE_SIZE < allItems.length;
  return { items, nextCursor: hasNextPage ? items.at(-1)!.id : null };
}
