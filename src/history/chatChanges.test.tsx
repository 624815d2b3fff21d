import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createInMemoryApi, pressButton, renderApp } from '../../dev/testing';

const findRow = (title: string) => screen.findByRole('button', { name: new RegExp(`^${title},`) });

async function renderHistory() {
  const api = createInMemoryApi();
  const chat = api.addChat({ title: 'Homework' });
  return { chat, ...(await renderApp({ api })) };
}

async function chooseFromMenu(action: 'Rename' | 'Delete') {
  fireEvent(await findRow('Homework'), 'longPress');
  await pressButton(action);
}

async function enterTitle(title: string) {
  await chooseFromMenu('Rename');
  await userEvent.paste(screen.getByLabelText('Title'), title);
}

describe('renaming', () => {
  test('shows the title before the server answers, then stores it', async () => {
    const { api, chat } = await renderHistory();
    const releaseResponse = api.delayNext('patch', '/chats/{chat_id}');
    await enterTitle('  Physics   lab ');

    await pressButton('Save');

    expect(await findRow('Physics lab')).toBeVisible();
    await act(async () => releaseResponse());
    expect(api.chats.get(chat.id)?.title).toBe('Physics lab');
  });

  test('rolls back on failure and keeps the typed title for another try', async () => {
    const { api } = await renderHistory();
    api.failNext('patch', '/chats/{chat_id}');
    await enterTitle('Physics lab');

    await pressButton('Save');

    await screen.findByText(/Couldn't rename the chat/);
    await chooseFromMenu('Rename');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Physics lab');
  });

  test.each([
    ['blank', '   ', 'Enter a title.'],
    ['61-character', 'x'.repeat(61), 'Use up to 60 characters. This title has 61.'],
  ])('refuses a %s title', async (_name, title, expectedMessage) => {
    await renderHistory();

    await enterTitle(title);

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('counts an emoji as one character', async () => {
    await renderHistory();

    await enterTitle('👩‍🔬'.repeat(60));

    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });
});

describe('deleting', () => {
  test('removes the row before the server answers, then the chat', async () => {
    const { api } = await renderHistory();
    const releaseResponse = api.delayNext('delete', '/chats/{chat_id}');
    await chooseFromMenu('Delete');

    await pressButton('Delete');

    expect(await screen.findByText(/No chats yet/)).toBeVisible();
    await act(async () => releaseResponse());
    expect(api.chats.size).toBe(0);
  });

  test('sends nothing when cancelled', async () => {
    const { api } = await renderHistory();
    await chooseFromMenu('Delete');

    await pressButton('Cancel');

    expect(api.getRequests('delete', '/chats/{chat_id}')).toEqual([]);
  });

  test('restores the row on failure', async () => {
    const { setOnline } = await renderHistory();
    await chooseFromMenu('Delete');
    await setOnline(false);

    await pressButton('Delete');

    await screen.findByText(/Couldn't delete the chat/);
    expect(await findRow('Homework')).toBeVisible();
  });

  test('succeeds for a chat that another device has deleted', async () => {
    const { api } = await renderHistory();
    await chooseFromMenu('Delete');
    api.chats.clear();

    await pressButton('Delete');

    await waitFor(() => expect(api.getRequests('get', '/chats')).toHaveLength(2));
    expect(screen.queryByText(/Couldn't delete/)).toBeNull();
  });
});

test.each([
  ['rename', 'Rename chat'],
  ['delete', 'Delete this chat?'],
])('a screen reader reaches %s without a long press', async (actionName, expectedHeading) => {
  await renderHistory();

  fireEvent(await findRow('Homework'), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
});
