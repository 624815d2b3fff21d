import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createInMemoryApi, fillField, renderApp, type TestApi } from '../../dev/testing';
import { ChatSectionList } from './ChatSectionList';

function addChats(api: TestApi, chatCount: number) {
  for (let index = 0; index < chatCount; index++) {
    const updatedAt = new Date(Date.now() - index).toISOString();
    api.addChat({ title: `Chat ${index}`, preview: `Preview ${index}`, updatedAt });
  }
}

function createApiWithChats(chatCount: number) {
  const api = createInMemoryApi();
  addChats(api, chatCount);
  return api;
}

const scrollToStart = () =>
  act(() => screen.UNSAFE_getByType(ChatSectionList).props.onStartReached());
const scrollToEnd = () => act(() => screen.UNSAFE_getByType(ChatSectionList).props.onEndReached());
const pullToRefresh = () => act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

test('an empty history offers a new chat, which is not created yet', async () => {
  const { api, getCurrentRoute } = await renderApp();
  await screen.findByText('No chats yet — ask your first question');

  await userEvent.press(screen.getByRole('button', { name: 'New chat' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'Chat', params: { isNew: true } });
  expect(api.chats.size).toBe(0);
});

test('a row shows the preview under its date and opens its chat', async () => {
  const api = createApiWithChats(1);
  const { getCurrentRoute } = await renderApp({ api });
  await screen.findByRole('heading', { name: 'Today' });

  await userEvent.press(screen.getByRole('button', { name: /^Chat 0, .*Preview 0$/ }));

  expect(getCurrentRoute()?.params).toEqual({ chatId: [...api.chats.keys()][0] });
});

test('a skeleton shows until the chats arrive', async () => {
  const api = createApiWithChats(1);
  const releaseResponse = api.delayNext('get', '/chats');
  await renderApp({ api });
  expect(screen.getByRole('progressbar', { name: 'Loading chats' })).toBeOnTheScreen();

  releaseResponse();

  expect(await screen.findByText('Chat 0')).toBeVisible();
});

test('Retry loads the chats after a failure', async () => {
  const api = createApiWithChats(1);
  api.failNext('get', '/chats');
  await renderApp({ api });

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Chat 0')).toBeVisible();
});

test('pulling the list shows a chat made elsewhere', async () => {
  const { api } = await renderApp({ api: createApiWithChats(1) });
  await screen.findByText('Chat 0');
  api.addChat({ title: 'From the tablet' });

  await pullToRefresh();

  expect(await screen.findByText('From the tablet')).toBeVisible();
});

test('a refresh after returning to the top requests at most five pages', async () => {
  const { api } = await renderApp({ api: createApiWithChats(200) });
  await screen.findByText('Chat 0');
  for (let pageIndex = 1; pageIndex < 7; pageIndex++) {
    await scrollToEnd();
  }
  await scrollToStart();
  const earlierRequestCount = api.getRequests('get', '/chats').length;

  await pullToRefresh();

  expect(api.getRequests('get', '/chats')).toHaveLength(earlierRequestCount + 5);
});

test('a failed refresh keeps the chats and says so', async () => {
  const { api } = await renderApp({ api: createApiWithChats(1) });
  await screen.findByText('Chat 0');
  api.failNext('get', '/chats');

  await pullToRefresh();

  expect(await screen.findByText("Couldn't refresh your chats.")).toBeVisible();
  expect(screen.getByText('Chat 0')).toBeVisible();
});

test('a page of older chats that failed can be retried', async () => {
  const { api } = await renderApp({ api: createApiWithChats(31) });
  await screen.findByText('Chat 0');
  api.failNext('get', '/chats');
  await scrollToEnd();

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(screen.queryByText("Couldn't load older chats.")).toBeNull());
  expect(api.getRequests('get', '/chats').filter(({ query }) => query.cursor)).toHaveLength(2);
});

test('chats are listed after a restart without a network', async () => {
  const { setOnline, restart } = await renderApp({ api: createApiWithChats(1) });
  await screen.findByText('Chat 0');

  await setOnline(false);
  await restart();

  expect(screen.getByText('Chat 0')).toBeVisible();
});

describe('a chat that newer ones have pushed off the first page', () => {
  async function renderOlderChat() {
    const api = createInMemoryApi();
    const chat = api.addChat({ title: 'Older chat', updatedAt: '2020-01-01T00:00:00Z' });
    const app = await renderApp({ api });
    await screen.findByText('Older chat');
    addChats(api, 30);
    await pullToRefresh();
    await screen.findByText('Chat 0');
    return { ...app, chat };
  }

  test('is found after a restart without a network', async () => {
    const { setOnline, restart } = await renderOlderChat();
    await setOnline(false);
    await restart();

    await fillField('Search chats', 'older');

    expect(screen.getByText('Older chat')).toBeVisible();
  });

  test('opens with its title without a network', async () => {
    const { setOnline, navigate, chat } = await renderOlderChat();
    await setOnline(false);

    await navigate({ name: 'Chat', params: { chatId: chat.id } });

    expect(await screen.findByRole('heading', { name: 'Older chat' })).toBeVisible();
  });

  test('adds no request to a start with a network', async () => {
    const { api, restart } = await renderOlderChat();

    await restart();

    expect(api.getRequests('get', '/chats').filter(({ query }) => query.cursor)).toEqual([]);
    expect(api.getRequests('get', '/chats/{chat_id}')).toEqual([]);
  });
});

test('a chat that another device has deleted is not listed without a network', async () => {
  const { api, setOnline } = await renderApp({ api: createApiWithChats(1) });
  await screen.findByText('Chat 0');
  api.chats.clear();
  await pullToRefresh();
  await waitFor(() => expect(api.getRequests('get', '/chats/{chat_id}')).toHaveLength(1));

  await setOnline(false);

  expect(await screen.findByText(/^No chats yet/)).toBeVisible();
});

test('a recent chat that was never opened on this device is readable offline', async () => {
  const api = createApiWithChats(1);
  api.addMessage({ chatId: [...api.chats.keys()][0], role: 'user', text: 'Asked on the tablet' });
  const { setOnline } = await renderApp({ api });
  await waitFor(() => expect(api.getRequests('get', '/chats/{chat_id}/messages')).toHaveLength(1));
  await setOnline(false);

  await userEvent.press(screen.getByRole('button', { name: /^Chat 0/ }));

  expect(await screen.findByText('Asked on the tablet')).toBeOnTheScreen();
});
