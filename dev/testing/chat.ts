import { fireEvent, screen } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';

import type { Message } from '../../src/api';
import type { RootStackParamList } from '../../src/navigation';
import type { TestApi } from '../api';
import { pressButton } from './actions';
import { renderApp } from './index';

export const SEND_ROUTE = '/chats/{chat_id}/messages';

type RenderOptions = Omit<NonNullable<Parameters<typeof renderApp>[0]>, 'route'>;

/** Renders the app on the chat `chatId`, or on a new chat. */
export async function renderChat({ chatId, ...options }: RenderOptions & { chatId?: string } = {}) {
  const params = chatId ? { chatId } : { chatId: createUuid(), isNew: true };
  const app = await renderApp(options);

  async function openChat(chatParams: RootStackParamList['Chat']) {
    await app.navigate({ name: 'Chat', params: chatParams });
    // The composer, the limit card or the error state.
    await screen.findByText(/^(Ask|You've used.*|Retry)$/);
  }

  await openChat(params);
  return {
    ...app,
    chatId: params.chatId,
    openChat: () => openChat({ chatId: params.chatId }),
    openNewChat: () => openChat({ chatId: createUuid(), isNew: true }),
  };
}

/** Stores a question and its finished answer, in a new chat unless `answer.chatId` is given. */
export function addTurn(api: TestApi, questionText: string, answer: Partial<Message>): Message {
  const { chatId = api.addChat().id, mode = 'ask', turnNumber = 1 } = answer;
  const question = api.addMessage({ chatId, mode, turnNumber, role: 'user', text: questionText });
  return api.addMessage({ ...answer, chatId, questionId: question.id });
}

export function getComposerField() {
  return screen.getByLabelText('Message');
}

export function selectMode(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

export async function sendText(text: string) {
  fireEvent.changeText(getComposerField(), text);
  await pressButton('Send');
}
