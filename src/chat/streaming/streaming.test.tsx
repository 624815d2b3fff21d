import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createInMemoryApi, pressButton } from '../../../dev/testing';
import { addTurn, renderChat, sendText } from '../../../dev/testing/chat';

const EVENTS_ROUTE = '/messages/{message_id}/events';
const WORDS = Array.from({ length: 100 }, (_value, index) => `word${index + 1} `);

afterEach(() => jest.useRealTimers());

async function startAnswer() {
  const app = await renderChat();
  const answer = app.api.answers.holdNext();
  await sendText('Count to 100');
  await screen.findByRole('button', { name: 'Stop' });
  const appendWords = (start: number, end: number) =>
    act(async () => WORDS.slice(start, end).forEach(word => answer.append(word)));
  return { ...app, answer, appendWords };
}

function findWords(count: number) {
  const text = WORDS.slice(0, count).join('').trim();
  return screen.findByText(new RegExp(`^${text}\\W*$`));
}

test('shows the typing indicator until the first text arrives', async () => {
  const { appendWords } = await startAnswer();
  expect(screen.getByRole('progressbar', { name: 'Lemma is answering' })).toBeOnTheScreen();

  await appendWords(0, 2);

  expect(await findWords(2)).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar', { name: 'Lemma is answering' })).toBeNull();
});

test('does not offer Stop to the second tap of a double tap on Send', async () => {
  const { api } = await renderChat();
  jest.useFakeTimers();
  api.answers.holdNext();

  await sendText('Count to 100');

  await act(() => jest.advanceTimersByTimeAsync(200));
  expect(screen.getByRole('button', { name: 'Sending' })).toBeDisabled();
  await act(() => jest.advanceTimersByTimeAsync(200));
  expect(screen.getByRole('button', { name: 'Stop' })).toBeEnabled();
});

test('shows every word once, and counts once, after the network returns', async () => {
  const { api, answer, appendWords, setOnline } = await startAnswer();
  await appendWords(0, 20);
  await setOnline(false);
  await appendWords(20, 60);
  expect(screen.getByText("Continues when you're back online")).toBeOnTheScreen();

  await setOnline(true);
  await appendWords(60, 100);

  expect(await findWords(100)).toBeOnTheScreen();
  await act(async () => answer.finish());
  expect(await screen.findByRole('button', { name: 'Copy' })).toBeOnTheScreen();
  expect(api.usage.questionsUsed).toBe(1);
});

test('shows every word once after a restart', async () => {
  const { appendWords, restart, openChat } = await startAnswer();
  await appendWords(0, 20);

  await restart();
  await appendWords(20, 60);
  await openChat();
  await findWords(60);
  await appendWords(60, 100);

  expect(await findWords(100)).toBeOnTheScreen();
});

test('reconnects by itself when the connection drops', async () => {
  const { api, appendWords } = await startAnswer();
  await appendWords(0, 20);

  await act(async () => api.dropConnections());
  await appendWords(20, 40);

  expect(await findWords(40)).toBeOnTheScreen();
});

test('replaces the connection when the app returns to the foreground', async () => {
  const { api, appendWords } = await startAnswer();
  await appendWords(0, 20);

  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
  await appendWords(20, 40);

  expect(api.getRequests('get', EVENTS_ROUTE)).toHaveLength(1);
  expect(await findWords(40)).toBeOnTheScreen();
});

test('streams an answer that another device started', async () => {
  const api = createInMemoryApi();
  const { chatId } = addTurn(api, 'Hello', { text: 'Hi' });
  await renderChat({ api, chatId });
  const answer = api.answers.holdNext();

  api.answers.submitQuestion(chatId, { id: 'other', mode: 'ask', text: 'From the tablet' });
  // Not in act(): the refetch, and then the stream, render later, while findByText is waiting.
  api.notifyChange({ resource: 'messages', chatId });
  await screen.findByText('From the tablet');
  await act(async () => answer.append(WORDS[0]!));

  expect(await findWords(1)).toBeOnTheScreen();
});

test('keeps the partial text of a stopped answer', async () => {
  const { appendWords } = await startAnswer();
  await appendWords(0, 10);

  await pressButton('Stop');

  expect(await screen.findByText('You stopped this answer')).toBeOnTheScreen();
  expect(await findWords(10)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Send' })).toBeOnTheScreen();
});

test('names the cause of a failed answer and retries it', async () => {
  const { answer } = await startAnswer();
  await act(async () => answer.finish({ status: 'failed', errorCode: 'queue_timeout' }));
  await screen.findByText('Lemma is busy, try again.');
  await screen.findByRole('button', { name: 'Send' });

  await pressButton('Retry');

  expect(await screen.findByText('Sample answer')).toBeOnTheScreen();
  expect(screen.queryByText('Lemma is busy, try again.')).toBeNull();
});

test('offers Edit instead of Retry for a refused prompt', async () => {
  const { answer } = await startAnswer();

  await act(async () => answer.finish({ status: 'failed', errorCode: 'prompt_not_allowed' }));

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('announces a finished answer once, and no chunk', async () => {
  const { api, answer, appendWords, chatId } = await startAnswer();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await appendWords(0, 10);
  await act(async () => answer.finish());
  await act(async () => api.notifyChange({ resource: 'messages', chatId }));

  await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeOnTheScreen());
  expect(announce.mock.calls).toEqual([['Answer ready']]);
});
