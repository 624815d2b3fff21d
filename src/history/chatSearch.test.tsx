import { screen, userEvent } from '@testing-library/react-native';

import { createInMemoryApi, renderApp } from '../../dev/testing';

async function renderHistory() {
  const api = createInMemoryApi();
  api.addChat({ title: 'Café menu' });
  api.addChat({ title: 'Physics lab' });
  const { id: chatId } = api.addChat({ title: 'Homework' });
  api.addMessage({ chatId, text: 'In the lab, the torque is 12 N·m.' });
  const app = await renderApp({ api });
  await screen.findByText('Homework');
  return app;
}

const searchFor = (text: string) => userEvent.paste(screen.getByLabelText('Search chats'), text);

test('lists the chats whose title matches, ignoring surrounding spaces', async () => {
  await renderHistory();

  await searchFor('  physics ');

  expect(screen.getByText('Physics lab')).toBeVisible();
  expect(screen.queryByText('Homework')).toBeNull();
});

test('lists a chat whose answer matches, with an excerpt', async () => {
  await renderHistory();

  await searchFor('torque');

  expect(await screen.findByRole('heading', { name: 'In messages' })).toBeVisible();
  expect(screen.getByRole('button', { name: /^Homework.*the torque is 12/ })).toBeVisible();
});

test('lists a chat once when its title and a message match', async () => {
  const { api } = await renderHistory();
  api.addMessage({ chatId: api.addChat({ title: 'Lab notes' }).id, text: 'The lab is closed.' });

  await searchFor('lab');

  await screen.findByText('Homework');
  expect(await screen.findAllByText('Lab notes')).toHaveLength(1);
});

test('offline, searches the stored titles without case and accents', async () => {
  const { setOnline } = await renderHistory();
  await setOnline(false);

  await searchFor('CAFE');

  expect(screen.getByText('Café menu')).toBeVisible();
  expect(screen.getByText(/search covers the titles saved on this phone/)).toBeVisible();
});

test('says when nothing matches', async () => {
  await renderHistory();

  await searchFor('100%');

  expect(await screen.findByText('No chats found')).toBeVisible();
});

test('a failed search is not reported as having no matches', async () => {
  const { api } = await renderHistory();
  api.failNext('get', '/messages');

  await searchFor('torque');

  expect(await screen.findByText("Couldn't search your chats")).toBeVisible();
});
