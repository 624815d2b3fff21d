import { act, fireEvent, screen } from '@testing-library/react-native';

import { createInMemoryApi, createSolution, pressButton } from '../../../dev/testing';
import {
  addTurn,
  getComposerField,
  renderChat,
  SEND_ROUTE,
  sendText,
} from '../../../dev/testing/chat';
import type { Message } from '../../api';

async function renderTurn(fields: Partial<Message>, questionText = 'Question') {
  const api = createInMemoryApi();
  const answer = addTurn(api, questionText, fields);
  const app = await renderChat({ api, chatId: answer.chatId });
  const getSentBody = () => api.getRequests('post', SEND_ROUTE).at(-1)?.body;
  return { ...app, answer, getSentBody };
}

test('keeps the asterisks of a product in both bubbles', async () => {
  await renderTurn({ text: '7*8*9 = 504' }, '7*8*9');

  expect(screen.getByText('7*8*9')).toBeOnTheScreen();
  expect(screen.getByText('7*8*9 = 504')).toBeOnTheScreen();
});

test('copies and shares text without Markdown markers', async () => {
  const { services } = await renderTurn({ text: 'Dear Sam,\n\nSee you **Friday**.\n\nKim' });

  await pressButton('Copy');
  await pressButton('Share');

  expect(services.clipboard.text).toBe('Dear Sam,\n\nSee you Friday.\n\nKim');
  expect(services.share.texts).toEqual([services.clipboard.text]);
});

test('copies a corrected text with the punctuation that the user typed', async () => {
  const text = '# of guests: 4\n1) Bring C:\\_new\nThanks';
  const { services } = await renderTurn({
    mode: 'correct',
    text: text.replace('Bring', '**Bring**'),
  });

  await pressButton('Copy');

  expect(services.clipboard.text).toBe(text);
});

test('opens the whole answer in one selectable field', async () => {
  await renderTurn({ text: 'Dear Sam,\n\nSee you **Friday**.' });

  await pressButton('Select text');

  expect(screen.getByDisplayValue('Dear Sam,\n\nSee you Friday.')).toBeOnTheScreen();
});

test('hides the earlier answer while its replacement is written', async () => {
  const { api, answer, getSentBody } = await renderTurn({ text: 'Earlier answer' });
  api.answers.holdNext();

  await pressButton('Regenerate');

  await screen.findByRole('button', { name: 'Stop' });
  expect(getSentBody()).toMatchObject({ text: 'Question', replacesQuestionId: answer.questionId });
  expect(screen.queryByText('Earlier answer')).toBeNull();
  expect(screen.getAllByTestId('question')).toHaveLength(1);
});

test('shows the earlier answer again when its replacement fails', async () => {
  const { api } = await renderTurn({ text: 'Earlier answer' });
  const replacement = api.answers.holdNext();
  await pressButton('Regenerate');

  await act(async () => replacement.finish({ status: 'failed', errorCode: 'model_unavailable' }));

  expect(await screen.findByText('Earlier answer')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getAllByTestId('question')).toHaveLength(1);
});

test('shows only the earlier answer when its replacement is stopped before any text', async () => {
  const { api } = await renderTurn({ text: 'Earlier answer' });
  api.answers.holdNext();
  await pressButton('Regenerate');

  await pressButton('Stop');

  await screen.findByText('Earlier answer');
  expect(screen.getAllByTestId('answer')).toHaveLength(1);
});

test('replaces the last question with its edit, and then restores the draft', async () => {
  await renderTurn({ text: 'Earlier answer' }, 'Frist question');
  fireEvent.changeText(getComposerField(), 'My draft');
  await pressButton('Edit question');
  expect(getComposerField()).toHaveDisplayValue('Frist question');

  await sendText('First question');

  await screen.findByText('Sample answer');
  expect(screen.getByTestId('question')).toHaveTextContent('First question');
  expect(getComposerField()).toHaveDisplayValue('My draft');
});

test('restores the draft when an edit is cancelled', async () => {
  await renderTurn({ text: 'Answer' });
  fireEvent.changeText(getComposerField(), 'My draft');
  await pressButton('Edit question');

  await pressButton('Cancel');

  expect(getComposerField()).toHaveDisplayValue('My draft');
});

test('asks again with the corrected text that was read from a photo', async () => {
  const { answer, getSentBody } = await renderTurn(
    { mode: 'math', text: 'Answer: $x = 4$', photoTranscription: '2x = 8' },
    ''
  );
  await pressButton('Edit the text read from your photo');
  expect(getComposerField()).toHaveDisplayValue('2x = 8');

  await sendText('2x = 6');

  expect(getSentBody()).toMatchObject({ text: '2x = 6', replacesQuestionId: answer.questionId });
});

test('offers Continue, and no final answer, when the output limit was reached', async () => {
  const { answer, getSentBody } = await renderTurn({
    mode: 'math',
    text: '1. Add 4\n2. Simplify\n3. Divide both',
    isTruncated: true,
  });
  expect(screen.getByText('This answer was cut off.')).toBeOnTheScreen();
  expect(screen.queryByText(/Answer:/)).toBeNull();

  await pressButton('Continue');

  expect(getSentBody()).toMatchObject({
    isContinuation: true,
    replacesQuestionId: answer.questionId,
  });
});

test('keeps a truncated answer on screen until its continuation has text', async () => {
  const { api } = await renderTurn({ text: 'The first half', isTruncated: true });
  api.answers.holdNext();

  await pressButton('Continue');

  await screen.findByRole('button', { name: 'Stop' });
  expect(screen.getByTestId('answer')).toHaveTextContent(/^The first half/);
});

test('asks for an explanation of a step', async () => {
  const text = '1. Add 4 to both sides.\n2. Divide by 3.\n\nAnswer: $x = 5$';
  const { getSentBody } = await renderTurn({ mode: 'math', text, solution: createSolution() });

  await pressButton('Explain step 2');

  expect(getSentBody()).toMatchObject({ mode: 'ask', text: 'Explain step 2: Divide by 3.' });
});

test('says so when another device deletes the chat', async () => {
  const { api } = await renderTurn({ text: 'Answer' });

  api.chats.clear();
  await act(async () => api.notifyChange({ resource: 'chats' }));

  expect(await screen.findByText('This chat was deleted')).toBeOnTheScreen();
});
