import { act, screen } from '@testing-library/react-native';

import { RESET_CODE } from '../../dev/api/routes/accounts';
import { fillField, pressButton, renderApp } from '../../dev/testing';
import { ApiError } from '../api';

const CREDENTIALS = { email: 'sam@example.com', password: 'correct horse' };

const findChatList = () => screen.findByRole('heading', { name: 'Chats' });

async function renderSignIn(options = {}) {
  const app = await renderApp({ user: null, ...options });
  app.api.accounts.addEmailUser(CREDENTIALS);
  return app;
}

async function submitCredentials(buttonName, overrides = {}) {
  const { email, password } = { ...CREDENTIALS, ...overrides };
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton(buttonName);
}

describe('sign-in', () => {
  test.each([' Sam@example.com ', '\u200esam＠example.com'])(
    'the email %j signs in and stores the token',
    async email => {
      const { api, services } = await renderSignIn();

      await submitCredentials('Sign in', { email });

      await findChatList();
      expect(api.userIdsByToken.has(await services.tokenStore.getToken())).toBe(true);
    }
  );

  test('a wrong password is explained and the email is kept', async () => {
    await renderSignIn();

    await submitCredentials('Sign in', { password: 'wrong' });

    expect(await screen.findByText('Wrong email or password.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(CREDENTIALS.email);
  });

  test('a malformed email is reported without a request', async () => {
    const { api } = await renderSignIn();

    await submitCredentials('Sign in', { email: 'sam@example' });

    expect(await screen.findByText(/like name@example.com/)).toBeOnTheScreen();
    expect(api.getRequests('post', '/auth/login')).toEqual([]);
  });

  test.each(['network', 'timeout'])('Retry signs in after a %s failure', async code => {
    const { api } = await renderSignIn();
    api.failNext('post', '/auth/login', code);
    await submitCredentials('Sign in');

    await pressButton('Retry');

    expect(await findChatList()).toBeOnTheScreen();
  });

  test('Retry sends what the fields hold now', async () => {
    const { api } = await renderSignIn();
    api.failNext('post', '/auth/login', 'network');
    await submitCredentials('Sign in', { email: 'typo@example.com' });
    await fillField('Email', CREDENTIALS.email);

    await pressButton('Retry');

    expect(await findChatList()).toBeOnTheScreen();
  });

  test('the other methods are disabled during an attempt', async () => {
    const { api } = await renderSignIn();
    api.delayNext('post', '/auth/login');

    await submitCredentials('Sign in');

    expect(
      await screen.findByRole('button', { name: 'Continue as guest', disabled: true })
    ).toBeOnTheScreen();
  });

  test.each(['Continue as guest', 'Continue with Apple', 'Continue with Google'])(
    '"%s" opens the chat list',
    async name => {
      await renderSignIn();

      await pressButton(name);

      expect(await findChatList()).toBeOnTheScreen();
    }
  );

  test('cancelling at the provider shows no error', async () => {
    const { services } = await renderSignIn();
    services.identity.status = 'cancelled';

    await pressButton('Continue with Apple');

    await screen.findByRole('button', { name: 'Sign in', disabled: false });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('an unavailable provider is explained', async () => {
    const { services } = await renderSignIn();
    services.identity.status = 'unavailable';

    await pressButton('Continue with Google');

    expect(await screen.findByText(/sign-in is unavailable/)).toBeOnTheScreen();
  });

  test('a provider that the device lacks is not offered', async () => {
    await renderSignIn({ prepare: ({ identity }) => (identity.availableProviders = ['google']) });

    expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
  });

  test('the AI disclosure links to the privacy article', async () => {
    const { getCurrentRoute } = await renderSignIn();
    expect(screen.getByText(/sent to an AI model/)).toBeOnTheScreen();

    await pressButton('Privacy');

    expect(getCurrentRoute()).toMatchObject({ params: { articleId: 'privacy' } });
  });

  test('an ended session returns to sign-in with an explanation', async () => {
    const { api } = await renderApp();
    await findChatList();

    api.userIdsByToken.clear();
    await act(async () => api.notifyChange({ resource: 'account' }));

    expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  });
});

describe('sign-up', () => {
  const renderSignUp = () => renderSignIn({ route: { name: 'SignUp' } });

  test('a new email opens the chat list', async () => {
    await renderSignUp();

    await submitCredentials('Create account', { email: 'kim@example.com' });

    expect(await findChatList()).toBeOnTheScreen();
  });

  test('a used email offers sign-in with that email', async () => {
    const { getCurrentRoute } = await renderSignUp();
    await submitCredentials('Create account');
    await screen.findByText('That email is already in use.');

    await pressButton('Sign in');

    expect(getCurrentRoute().name).toBe('SignIn');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(CREDENTIALS.email);
  });

  test('a short password is reported', async () => {
    await renderSignUp();

    await submitCredentials('Create account', { password: '🔑🔑🔑🔑' });

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  test('an email that only the server rejects is named as the cause', async () => {
    const { api } = await renderSignUp();
    const error = new ApiError('invalid_request', { fields: { email: ['two periods in a row'] } });
    api.failNext('post', '/auth/signup', error);

    await submitCredentials('Create account', { email: 'sam..lee@example.com' });

    expect(await screen.findByText(/like name@example.com/)).toBeOnTheScreen();
  });
});

describe('password reset', () => {
  async function requestCode() {
    const app = await renderSignIn();
    await fillField('Email', CREDENTIALS.email);
    await pressButton('Forgot password?');
    await pressButton('Send code');
    await screen.findByText('Check your email');
    return app;
  }

  async function submitCode(code) {
    await fillField('6-digit code', code);
    await fillField('New password', 'battery staple');
    await pressButton('Change password');
  }

  test('a code that is pasted with spaces signs in', async () => {
    await requestCode();

    await submitCode(` ${RESET_CODE.slice(0, 3)} ${RESET_CODE.slice(3)}\n`);

    expect(await findChatList()).toBeOnTheScreen();
  });

  test('a wrong code is explained', async () => {
    await requestCode();

    await submitCode('000000');

    expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
  });

  test('a new code goes to the same address', async () => {
    const { api } = await requestCode();

    await pressButton('Send a new code');

    await screen.findByText('New code sent');
    expect(api.getRequests('post', '/auth/password-reset')[1].body.email).toBe(CREDENTIALS.email);
  });
});
