import { act, screen, userEvent } from '@testing-library/react-native';

import { createUser, renderWithProviders } from '../../dev/testing';
import { useApi } from '../api';
import { useLiveUpdates } from '../api/useLiveUpdates';
import { Text } from '../design';
import { useServices } from '../services';
import { useSession } from './SessionProvider';
import { useUsage } from './useUsage';
import { useUser } from './useUser';

let current;

function SessionProbe() {
  current = { ...useSession(), client: useApi() };
  useLiveUpdates(useServices().transport, current.session?.token ?? null);
  return current.session ? <UsageProbe /> : <Text>Signed out</Text>;
}

function UsageProbe() {
  useUser();
  return <Text>Used {useUsage().data?.questionsUsed}</Text>;
}

async function renderSession(options = {}) {
  const app = await renderWithProviders(<SessionProbe />, options);
  await screen.findByText('Used 0');
  return app;
}

test('cached data is readable after a restart without a network', async () => {
  const { setOnline, restart } = await renderSession();

  await setOnline(false);
  await restart();

  expect(screen.getByText('Used 0')).toBeVisible();
});

test('a change notification refetches its resource', async () => {
  const { api } = await renderSession();

  api.usage.questionsUsed = 4;
  await act(async () => api.notifyChange({ resource: 'usage' }));

  expect(await screen.findByText('Used 4')).toBeVisible();
});

test('the return of the network refetches', async () => {
  const { api, setOnline } = await renderSession();
  await setOnline(false);

  api.usage.questionsUsed = 4;
  await setOnline(true);

  expect(await screen.findByText('Used 4')).toBeVisible();
});

test("ending the session erases the account's token, keys and files", async () => {
  const user = createUser();
  const { services } = await renderSession({ user });
  await current.cache.store.setItem('draft', 'text');
  await services.fileStore.saveDraftFile(user.id, { name: 'a.jpg' });

  await act(() => current.endSession());

  expect(services.tokenStore.token).toBeNull();
  expect([...services.keyValueStore.items].flat().join()).not.toContain(user.id);
  expect(services.fileStore.uris.size).toBe(0);
});

test('a restart finishes a sign-out that was interrupted', async () => {
  const user = createUser();
  const { services, restart } = await renderSession({ user });
  await services.tokenStore.clearToken();

  await restart();

  expect([...services.keyValueStore.items].flat().join()).not.toContain(user.id);
});

test('a draft saved after the session has ended is not stored', async () => {
  const { services } = await renderSession();
  const { store } = current.cache;
  await act(() => current.endSession());

  await store.setItem('draft', 'private text');

  expect([...services.keyValueStore.items.values()]).not.toContain('private text');
});

test('a new session of the same account keeps its data', async () => {
  const user = createUser();
  const { api } = await renderSession({ user });
  await current.cache.store.setItem('draft', 'text');

  await act(() => current.startSession(api.createSession({ ...user, email: 'sam@example.com' })));

  expect(await current.cache.store.getItem('draft')).toBe('text');
});

test("a session of another account sees none of the previous account's data", async () => {
  const { api } = await renderSession();
  api.delayNext('get', '/usage');

  await act(() => current.startSession(api.createSession(createUser())));

  expect(screen.getByText('Used')).toBeVisible();
});

test("a late 401 for an earlier session's token does not end the current session", async () => {
  const user = createUser();
  const { api } = await renderSession({ user });
  const releaseRequest = api.delayNext('get', '/account');
  const outcome = current.client.get('/account').catch(error => error);
  await new Promise(setImmediate);
  api.userIdsByToken.clear();
  await act(() => current.startSession(api.createSession(user)));

  await act(async () => releaseRequest());

  expect(await outcome).toMatchObject({ code: 'session_expired' });
  expect(screen.queryByText('Signed out')).toBeNull();
});

test('an unreadable token store offers Retry instead of sign-in', async () => {
  const { services, restart } = await renderSession();
  jest.spyOn(services.tokenStore, 'getToken').mockRejectedValueOnce(new Error('keychain locked'));

  await restart();
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Used 0')).toBeVisible();
});

test('a closed socket signs out although an earlier account request is still open', async () => {
  const { api } = await renderSession();
  api.delayNext('get', '/account');
  await act(async () => api.notifyChange({ resource: 'account' }));

  api.userIdsByToken.clear();
  await act(async () => api.changeListeners.forEach(listener => listener.onRejected()));

  expect(await screen.findByText('Signed out')).toBeVisible();
});
