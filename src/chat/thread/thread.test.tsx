import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createInMemoryApi, createUser, pressButton, renderApp } from '../../../dev/testing';
import { addTurn, getComposerField, renderChat, sendText } from '../../../dev/testing/chat';
import type { User } from '../../api';
import { AnswerBody } from './AnswerBody';

// Each render of an answer's row renders its body, so this spy counts the row's renders.
jest.mock('./AnswerBody', () => ({
  AnswerBody: jest.fn(jest.requireActual('./AnswerBody').AnswerBody),
}));

const MESSAGES_ROUTE = '/chats/{chat_id}/messages';

function createLongChat(turnCount: number) {
  const api = createInMemoryApi();
  const { id: chatId } = api.addChat();
  for (let turnNumber = 1; turnNumber <= turnCount; turnNumber++) {
    addTurn(api, `Question ${turnNumber}`, { chatId, turnNumber, text: `$x = ${turnNumber}$` });
  }
  return { api, chatId };
}

function scrollThread(y: number, contentHeight = 3000) {
  const nativeEvent = {
    contentOffset: { x: 0, y },
    contentSize: { width: 400, height: contentHeight },
    layoutMeasurement: { width: 400, height: 900 },
  };
  return act(async () => fireEvent.scroll(screen.getByTestId('thread'), { nativeEvent }));
}

const queryJumpButton = () => screen.queryByRole('button', { name: 'Jump to latest' });

test('opens a chat of 1,000 messages at its end, with one page loaded', async () => {
  const { api } = await renderChat(createLongChat(500));

  expect(screen.getByText('Question 500')).toBeOnTheScreen();
  expect(screen.getAllByTestId('question').length).toBeLessThan(15);
  expect(api.getRequests('get', MESSAGES_ROUTE)).toHaveLength(1);
});

test('renders no finished row for a chunk or a keystroke in a chat of 1,000 messages', async () => {
  const { api } = await renderChat(createLongChat(500));
  const answer = api.answers.holdNext();
  await sendText('One more');
  await screen.findByRole('button', { name: 'Stop' });
  await act(async () => answer.append('start '));
  const renderSpy = jest.mocked(AnswerBody).mockClear();

  for (let index = 1; index <= 50; index++) {
    await act(async () => answer.append('chunk '));
    fireEvent.changeText(getComposerField(), 'a'.repeat(index));
  }

  const renderedIds = renderSpy.mock.calls.map(([props]) => props.answer.id);
  expect(renderedIds).toEqual(Array(50).fill(answer.message.id));
});

test('offers to load an earlier page again after it failed', async () => {
  const { api } = await renderChat(createLongChat(40));
  api.failNext('get', MESSAGES_ROUTE, 'network');
  await scrollThread(2100);
  await scrollThread(0);

  await pressButton('Load earlier messages');

  await waitFor(() => expect(screen.queryByText('Load earlier messages')).toBeNull());
  expect(api.getRequests('get', MESSAGES_ROUTE).at(-1)?.query).toHaveProperty('cursor');
});

test('offers a jump to the latest message after the reader scrolls up', async () => {
  await renderChat(createLongChat(15));
  await scrollThread(2100);
  expect(queryJumpButton()).toBeNull();

  await scrollThread(1500);
  await pressButton('Jump to latest');

  expect(queryJumpButton()).toBeNull();
});

test('keeps following when the content grows below the reader', async () => {
  await renderChat(createLongChat(15));
  await scrollThread(2100);

  await scrollThread(2100, 3400);

  expect(queryJumpButton()).toBeNull();
});

test.each<[User['plan'], number, number]>([
  ['free', 4, 0],
  ['free', 5, 1],
  ['premium', 5, 0],
])('on the %s plan, %i answers are followed by %i ads', async (plan, turnCount, adCount) => {
  await renderChat({ ...createLongChat(turnCount), user: createUser({ plan }) });

  await waitFor(() =>
    expect(screen.queryAllByRole('button', { name: /^Ad:/ })).toHaveLength(adCount)
  );
});

test('loads the chat on Retry after it failed to load', async () => {
  const { api, navigate } = await renderApp();
  await screen.findByText('No chats yet — ask your first question');
  // Added after the list has loaded, so that the list does not prefetch its messages.
  const { chatId } = addTurn(api, 'Question 1', {});
  api.failNext('get', MESSAGES_ROUTE);
  await navigate({ name: 'Chat', params: { chatId } });

  await pressButton('Retry');

  expect(await screen.findByText('Question 1')).toBeOnTheScreen();
});
