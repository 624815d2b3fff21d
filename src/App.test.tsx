import { act, screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../dev/testing';

test('a restart without a network keeps the user signed in and shows the banner', async () => {
  const { setOnline, restart } = await renderApp();

  await setOnline(false);
  await restart();

  expect(screen.getByRole('heading', { name: 'Chats' })).toBeVisible();
  expect(screen.getByText("You're offline")).toBeVisible();
});

test('the Back button returns to the previous screen', async () => {
  await renderApp({ route: { name: 'Settings' } });

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByRole('heading', { name: 'Chats' })).toBeVisible();
});

test('a session that the server has ended returns to sign-in with an explanation', async () => {
  const { api } = await renderApp();

  api.userIdsByToken.clear();
  await act(async () => api.changeListeners.forEach(listener => listener.onRejected()));

  expect(await screen.findByText(/Your session has ended/)).toBeVisible();
});
