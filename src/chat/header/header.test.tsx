import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createInMemoryApi, pressButton } from '../../../dev/testing';
import { addTurn, renderChat } from '../../../dev/testing/chat';

function renderExistingChat() {
  const api = createInMemoryApi();
  return renderChat({ api, chatId: addTurn(api, 'Question', { text: 'Answer' }).chatId });
}

test('exports every page of the chat as Markdown', async () => {
  const api = createInMemoryApi();
  const { id: chatId } = api.addChat({ title: 'Products' });
  for (let turnNumber = 1; turnNumber <= 40; turnNumber++) {
    addTurn(api, `7*8*${turnNumber}`, { chatId, turnNumber, text: `**${56 * turnNumber}**` });
  }
  const { services } = await renderChat({ api, chatId });

  await pressButton('Chat options');
  await pressButton('Export as Markdown');

  await waitFor(() => expect(services.share.documents).toHaveLength(1));
  const { name, content } = services.share.documents[0]!;
  expect(name).toBe('Products.md');
  expect(content).toMatch(/^# Products\n\n## You\n\n7\\\*8\\\*1\n\n## Lemma\n\n\*\*56\*\*\n/);
  expect(content.match(/## Lemma/g)).toHaveLength(40);
});

test('renames the chat from its header', async () => {
  await renderExistingChat();
  await pressButton('Chat options');
  await pressButton('Rename');

  fireEvent.changeText(screen.getByLabelText('Title'), 'Physics lab');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Physics lab' })).toBeOnTheScreen();
});

test('returns to the list after the chat is deleted from its menu', async () => {
  const { api, getCurrentRoute } = await renderExistingChat();
  await pressButton('Chat options');
  await pressButton('Delete');

  await pressButton('Delete');

  expect(getCurrentRoute()?.name).toBe('ChatList');
  expect(api.chats.size).toBe(0);
});
