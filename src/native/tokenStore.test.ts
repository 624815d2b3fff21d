import AsyncStorage from '@react-native-async-storage/async-storage';

import { tokenStore } from './tokenStore';

jest.mock('@react-native-async-storage/async-storage', () => {
  const { InMemoryKeyValueStore } = require('../../dev/fakes/inMemory/storage');
  return new InMemoryKeyValueStore();
});
jest.mock('react-native-keychain', () => {
  let credentials = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => credentials,
    setGenericPassword: async (username, password) => (credentials = { username, password }),
    resetGenericPassword: async () => (credentials = false),
  };
});

beforeEach(() => tokenStore.setToken('secret'));

it('returns the stored token', async () => {
  expect(await tokenStore.getToken()).toBe('secret');
});

it('returns null after clearToken', async () => {
  await tokenStore.clearToken();
  expect(await tokenStore.getToken()).toBeNull();
});

it('discards a token that outlived an uninstall', async () => {
  AsyncStorage.items.clear();
  expect(await tokenStore.getToken()).toBeNull();
});
