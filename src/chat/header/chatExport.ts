import { hasContent, type ApiClient, type Chat, type Message } from '../../api';
import type { TextDocument } from '../../services';
import { fetchMessagePage } from '../messages/messagesQuery';
import { createThreadRows, type ThreadRow } from '../thread/threadRows';

/** Returns every message of a chat, oldest first. */
export async function fetchAllMessages(api: ApiClient, chatId: string): Promise<Message[]> {
  const messages: Message[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchMessagePage(api, chatId, cursor);
    messages.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return messages.reverse();
}

export function createChatDocument({ title }: Chat, messages: Message[]): TextDocument {
  const sections = createThreadRows(messages, null, false).flatMap(formatRow);
  const content = `${[`# ${escapeMarkdown(title)}`, ...sections].join('\n\n')}\n`;
  return { name: `${title}.md`, mimeType: 'text/markdown', content };
}

function formatRow(row: ThreadRow): string[] {
  if (row.type === 'question') {
    const { text, attachment } = row.question;
    return ['## You', attachment ? '*(Photo)*' : '', escapeMarkdown(text)].filter(Boolean);
  }
  if (row.type === 'answer' && row.answer && hasContent(row.answer)) {
    const { text, attachment } = row.answer;
    return ['## Lemma', attachment ? '*(Image)*' : text];
  }
  return [];
}

/** The user's text is plain, so `7*8*9` and line breaks have to survive a Markdown viewer. */
function escapeMarkdown(text: string): string {
  return text.replace(/[\\`*_[\]<>#$~|]/g, '\\$&').replace(/\n/g, '  \n');
}
