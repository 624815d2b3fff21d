import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createInMemoryApi, pressButton } from '../../../dev/testing';
import { addTurn, renderChat } from '../../../dev/testing/chat';
import type { Attachment, Message } from '../../api';

const FEEDBACK_ROUTE = '/messages/{message_id}/feedback';
const IMAGE = { id: 'image', mimeType: 'image/png', width: 64, height: 64 } as Attachment;

async function renderAnswer(fields: Partial<Message> = { text: 'Answer' }) {
  const api = createInMemoryApi();
  const answer = addTurn(api, 'Question', fields);
  const app = await renderChat({ api, chatId: answer.chatId });
  return { ...app, getFeedback: () => api.feedback.get(answer.id) };
}

test('records the thumbs down although the sheet is dismissed', async () => {
  const { getFeedback } = await renderAnswer();

  await pressButton('Thumbs down');
  await pressButton('Close');

  expect(getFeedback()).toBeDefined();
  expect(await screen.findByRole('button', { name: 'Thumbs down, sent' })).toBeOnTheScreen();
});

test.each([
  ['a text answer', { text: 'Answer' }],
  ['a generated image', { mode: 'image', attachment: IMAGE }],
] as const)('reports %s as offensive', async (_name, fields) => {
  const { getFeedback } = await renderAnswer(fields);

  await pressButton('Thumbs down');
  await pressButton('Offensive or harmful');

  await waitFor(() => expect(getFeedback()).toMatchObject({ reason: 'offensive' }));
});

test('keeps a comment that could not be sent, and sends it on the next try', async () => {
  const { api, getFeedback } = await renderAnswer();
  await pressButton('Thumbs down');
  await pressButton('Other');
  fireEvent.changeText(screen.getByLabelText('Other'), 'Too vague');
  api.failNext('post', FEEDBACK_ROUTE, 'network');
  await pressButton('Send feedback');
  await screen.findByText(/^Can't reach Lemma/);

  await pressButton('Send feedback');

  await waitFor(() =>
    expect(getFeedback()).toMatchObject({ reason: 'other', comment: 'Too vague' })
  );
});

test('refuses a comment of more than 500 characters', async () => {
  await renderAnswer();
  await pressButton('Thumbs down');
  await pressButton('Other');

  fireEvent.changeText(screen.getByLabelText('Other'), 'a'.repeat(501));

  expect(screen.getByRole('button', { name: 'Send feedback' })).toBeDisabled();
});

test('empties the icon again when the thumbs down was not recorded', async () => {
  const { api } = await renderAnswer();
  api.failNext('post', FEEDBACK_ROUTE, 'network');

  await pressButton('Thumbs down');
  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Thumbs down' })).toBeOnTheScreen();
});
