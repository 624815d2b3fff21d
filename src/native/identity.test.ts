import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import { createIdentity } from './identity';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    isSupported: true,
    Error: { UNKNOWN: '1000', CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0 },
    performRequest: jest.fn(),
  },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  statusCodes: { PLAY_SERVICES_NOT_AVAILABLE: 'PLAY_SERVICES_NOT_AVAILABLE' },
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const identity = createIdentity({ googleWebClientId: 'web', googleIosClientId: 'ios' });

afterEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
});

it.each([
  ['ios', 'web', 'ios', ['apple', 'google']],
  ['ios', 'web', '', ['apple']],
  ['android', 'web', '', ['google']],
  ['android', '', '', []],
])('on %s with client ids "%s" and "%s" offers %j', (os, webId, iosId, expectedProviders) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.replaceProperty(appleAuth, 'isSupported', os === 'ios');
  const config = { googleWebClientId: webId, googleIosClientId: iosId };
  expect(createIdentity(config).availableProviders).toEqual(expectedProviders);
});

describe('Apple', () => {
  it('returns the token, the code and the raw nonce', async () => {
    const response = { identityToken: 'token', authorizationCode: 'code', nonce: 'raw' };
    appleAuth.performRequest.mockResolvedValue(response);
    expect(await identity.signIn('apple')).toEqual({
      status: 'authorized',
      credential: { provider: 'apple', ...response },
    });
  });

  it.each([
    ['1001', 'cancelled'],
    ['1000', 'unavailable'],
  ])('maps error %s to %s', async (code, status) => {
    appleAuth.performRequest.mockRejectedValue({ code });
    expect(await identity.signIn('apple')).toEqual({ status });
  });

  it('rejects a response without a token', async () => {
    appleAuth.performRequest.mockResolvedValue({ identityToken: null });
    await expect(identity.signIn('apple')).rejects.toThrow('no identityToken');
  });
});

describe('Google', () => {
  beforeEach(() => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });
  });

  it('returns the ID token', async () => {
    expect(await identity.signIn('google')).toEqual({
      status: 'authorized',
      credential: { provider: 'google', identityToken: 'token' },
    });
  });

  it("ends Google's session, so that the next sign-in can choose an account", async () => {
    await identity.signIn('google');
    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });

  it('reports a cancelled sign-in', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
    expect(await identity.signIn('google')).toEqual({ status: 'cancelled' });
  });

  it('reports missing Play services as unavailable', async () => {
    GoogleSignin.hasPlayServices.mockRejectedValue({ code: 'PLAY_SERVICES_NOT_AVAILABLE' });
    expect(await identity.signIn('google')).toEqual({ status: 'unavailable' });
  });

  it('rejects a response without a token', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: null } });
    await expect(identity.signIn('google')).rejects.toThrow('no idToken');
  });
});
