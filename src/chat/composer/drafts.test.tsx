import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createInMemoryApi, pressButton } from '../../../dev/testing';
import {
  addTurn,
  getComposerField,
  renderChat,
  selectMode,
  SEND_ROUTE,
  sendText,
} from '../../../dev/testing/chat';

async function renderExistingChat() {
  const api = createInMemoryApi();
  const { chatId } = addTurn(api, 'Hello', { text: 'Hi' });
  return renderChat({ api, chatId });
}

async function attachPhoto() {
  await pressButton('Add photo');
  await pressButton(/library/i);
  await screen.findByText('Photo attached');
}

test("keeps a chat's text and mode across a restart", async () => {
  const { restart, openChat } = await renderExistingChat();
  selectMode('Write');
  fireEvent.changeText(getComposerField(), 'A poem');

  await restart();
  await openChat();

  expect(getComposerField()).toHaveDisplayValue('A poem');
  expect(screen.getByRole('radio', { name: 'Write' })).toBeChecked();
});

test("does not show a chat's draft in another chat", async () => {
  const { openNewChat } = await renderExistingChat();
  fireEvent.changeText(getComposerField(), 'A poem');

  await openNewChat();

  expect(getComposerField()).toHaveDisplayValue('');
});

test('keeps the draft of a chat that was never created', async () => {
  const { restart, openNewChat } = await renderChat();
  fireEvent.changeText(getComposerField(), 'Half a thought');

  await restart();
  await openNewChat();

  expect(getComposerField()).toHaveDisplayValue('Half a thought');
});

test('starts the next new chat empty once the first was created', async () => {
  const { openNewChat } = await renderChat();
  await sendText('First');
  fireEvent.changeText(getComposerField(), 'Follow-up');

  await openNewChat();

  expect(getComposerField()).toHaveDisplayValue('');
});

test('keeps the text and photo of a failed send, and resends them under the same id', async () => {
  const { api, restart, openChat } = await renderExistingChat();
  const text = 'x'.repeat(600);
  await attachPhoto();
  api.failNext('post', SEND_ROUTE, 'service_unavailable');
  await sendText(text);
  await screen.findByText(/^Not sent\. Lemma is unavailable/);

  await restart();
  await openChat();
  expect(getComposerField()).toHaveDisplayValue(text);
  expect(screen.getByLabelText('Attached photo')).toBeOnTheScreen();
  await pressButton('Send');

  await screen.findByText('Sample answer');
  const [first, second] = api.getRequests('post', SEND_ROUTE).map(({ body }) => body);
  expect(second).toEqual({ ...(first as object), attachmentId: expect.any(String) });
  expect(api.usage.questionsUsed).toBe(1);
});

test('sends changed text under a new id', async () => {
  const { api } = await renderExistingChat();
  api.failNext('post', SEND_ROUTE, 'network');
  await sendText('First wording');
  await screen.findByText(/^Not sent/);

  await sendText('Second wording');

  const ids = api.getRequests('post', SEND_ROUTE).map(({ body }) => (body as { id: string }).id);
  expect(new Set(ids).size).toBe(2);
});

test('keeps what was typed during a send that then fails', async () => {
  const { api } = await renderExistingChat();
  api.delayNext('post', SEND_ROUTE);
  await sendText('First');
  fireEvent.changeText(getComposerField(), 'Second');

  await act(async () => api.dropConnections());

  expect(getComposerField()).toHaveDisplayValue('First\nSecond');
});

test('keeps the text when the app is killed during a send', async () => {
  const { api, restart, openChat } = await renderExistingChat();
  api.delayNext('post', SEND_ROUTE);
  await sendText('In flight');

  await restart();
  await openChat();

  expect(getComposerField()).toHaveDisplayValue('In flight');
});

test('clears the draft when only the response to its send was lost', async () => {
  const { api, chatId } = await renderExistingChat();
  const release = api.delayNext('post', SEND_ROUTE);
  await sendText('Delivered');
  await act(async () => api.dropConnections());
  await screen.findByText(/^Not sent/);

  await act(async () => release());
  await act(async () => api.notifyChange({ resource: 'messages', chatId }));

  await waitFor(() => expect(getComposerField()).toHaveDisplayValue(''));
  expect(screen.queryByText(/^Not sent/)).toBeNull();
});

test('starts the next new chat empty when only the first response was lost', async () => {
  const { api, openNewChat } = await renderChat();
  const release = api.delayNext('post', SEND_ROUTE);
  await sendText('Delivered');
  await act(async () => api.dropConnections());
  await screen.findByText(/^Not sent/);
  await act(async () => release());

  await openNewChat();

  await waitFor(() => expect(getComposerField()).toHaveDisplayValue(''));
});

test('offers a first question that never arrived in the next new chat', async () => {
  const { api, openNewChat } = await renderChat();
  api.failNext('post', SEND_ROUTE, 'network');
  await sendText('Undelivered');
  await screen.findByText(/^Not sent/);

  await openNewChat();

  await waitFor(() => expect(api.getRequests('get', '/chats/{chat_id}')).toHaveLength(1));
  expect(getComposerField()).toHaveDisplayValue('Undelivered');
});

describe('the draft of a deleted chat', () => {
  async function renderDraft() {
    const app = await renderExistingChat();
    const { fileStore, keyValueStore } = app.services;
    fireEvent.changeText(getComposerField(), 'Private note');
    await attachPhoto();
    const getStoredDraft = () => ({
      hasText: [...keyValueStore.items.values()].join().includes('Private note'),
      hasPhoto: fileStore.uris.size > 0,
    });
    return { ...app, getStoredDraft };
  }

  async function deleteFromMenu() {
    await pressButton('Chat options');
    await pressButton('Delete');
    await pressButton('Delete');
  }

  const ERASED = { hasText: false, hasPhoto: false };

  test('is erased when this device deletes the chat', async () => {
    const { getStoredDraft } = await renderDraft();

    await deleteFromMenu();

    await waitFor(() => expect(getStoredDraft()).toEqual(ERASED));
  });

  test('is erased although an edit has replaced it in the composer', async () => {
    const { getStoredDraft } = await renderDraft();
    await pressButton('Edit question');

    await deleteFromMenu();

    await waitFor(() => expect(getStoredDraft()).toEqual(ERASED));
  });

  test('is erased when another device deletes the open chat', async () => {
    const { api, getStoredDraft } = await renderDraft();

    api.chats.clear();
    await act(async () => api.notifyChange({ resource: 'chats' }));

    await waitFor(() => expect(getStoredDraft()).toEqual(ERASED));
  });

  test('is erased when another device deleted the chat while the app was closed', async () => {
    const { api, restart, getStoredDraft } = await renderDraft();

    api.chats.clear();
    await restart();

    await waitFor(() => expect(getStoredDraft()).toEqual(ERASED));
  });
});

test('keeps the draft of a chat that is only missing from the list', async () => {
  const { api, restart, openChat } = await renderExistingChat();
  fireEvent.changeText(getComposerField(), 'A poem');
  api.route('get', '/chats', () => ({ items: [], nextCursor: null }));
  await restart();
  await screen.findByText(/^No chats yet/);
  await waitFor(() => expect(api.getRequests('get', '/chats/{chat_id}')).not.toEqual([]));

  await openChat();

  expect(getComposerField()).toHaveDisplayValue('A poem');
});

test('drops a photo whose file is gone from the draft that an edit had replaced', async () => {
  const { services, restart, openChat } = await renderExistingChat();
  await attachPhoto();
  await pressButton('Edit question');
  services.fileStore.uris.clear();
  await restart();
  await openChat();

  await pressButton('Cancel');

  expect(screen.queryByLabelText('Attached photo')).toBeNull();
});

test('uploads the photo again when the server has purged it', async () => {
  const { api } = await renderExistingChat();
  await attachPhoto();
  api.attachments.clear();

  await pressButton('Send');

  expect(await screen.findByText('Sample answer')).toBeOnTheScreen();
  expect(api.getRequests('post', '/attachments')).toHaveLength(2);
});

test('does not send a photo in Image mode', async () => {
  await renderExistingChat();
  await attachPhoto();

  selectMode('Image');

  expect(screen.getByText(/^Image mode can't use a photo/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
