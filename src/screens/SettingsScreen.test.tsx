import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import {
  createInMemoryApi,
  createUser,
  fillField,
  pressButton,
  renderApp,
} from '../../dev/testing';

const EMAIL = 'sam@example.com';

const pressOption = async name => userEvent.press(await screen.findByRole('radio', { name }));
const findSignIn = () => screen.findByRole('button', { name: 'Continue as guest' });

async function renderSettings(fields = {}, api = createInMemoryApi()) {
  const user = createUser({ email: EMAIL, ...fields });
  const app = await renderApp({ api, user, route: { name: 'Settings' } });
  return { ...app, getSavedUser: () => api.users.get(user.id) };
}

/** A dialog's button can have the same name as the row that opens it. */
function pressLastButton(name) {
  return userEvent.press(screen.getAllByRole('button', { name }).at(-1));
}

test("shows the email, plan and today's usage", async () => {
  const api = createInMemoryApi();
  Object.assign(api.usage, { questionsUsed: 9, imagesUsed: 1 });

  await renderSettings({}, api);

  for (const text of [EMAIL, 'Free plan', '9/15', '1/3']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

describe('preferences', () => {
  test('a language is found by its native name without accents, and saved', async () => {
    const { getSavedUser } = await renderSettings();
    await pressButton(/^Answer language/);

    await fillField('Search languages', 'cestina');
    await pressOption(/^Czech/);

    await waitFor(() => expect(getSavedUser().answerLanguage).toBe('cs'));
  });

  test('the explanation level is saved', async () => {
    const { getSavedUser } = await renderSettings();
    await pressButton(/^Explanations/);

    await pressOption(/^Expert/);

    await waitFor(() => expect(getSavedUser().explanationLevel).toBe('expert'));
  });

  test('a change that is still being saved stays shown after a second change', async () => {
    const { api } = await renderSettings();
    api.delayNext('patch', '/account');
    await pressButton(/^Explanations/);
    await pressOption(/^Expert/);

    await pressButton(/^Answer language/);
    await pressOption(/^Spanish/);

    await screen.findByText('Spanish');
    expect(screen.getByRole('button', { name: /^Explanations/ })).toHaveTextContent(/Expert/);
  });

  test('a failed change is reported and reverted', async () => {
    const { api } = await renderSettings();
    api.failNext('patch', '/account', 'network');
    await pressButton(/^Explanations/);

    await pressOption(/^Expert/);

    await screen.findByText(/reach Lemma/);
    const row = screen.getByRole('button', { name: /^Explanations/ });
    expect(await within(row).findByText('Standard')).toBeOnTheScreen();
  });

  test('the theme is kept after a restart', async () => {
    const { restart, navigate } = await renderSettings();
    await pressButton(/^Theme/);
    await pressOption('Dark');

    await restart();
    await navigate({ name: 'Settings' });

    expect(screen.getByText('Dark')).toBeOnTheScreen();
  });
});

describe('About you', () => {
  async function writeAboutText(text) {
    await pressButton(/^About you/);
    await fillField('What should Lemma know?', text);
  }

  test('the text is saved', async () => {
    const { getSavedUser } = await renderSettings();
    await writeAboutText(' I study law. ');

    await pressButton('Save');

    await waitFor(() => expect(getSavedUser().aboutText).toBe('I study law.'));
  });

  test('the text stays after a failed save', async () => {
    const { api } = await renderSettings();
    api.failNext('patch', '/account', 'network');
    await writeAboutText('I study law.');

    await pressButton('Save');

    await screen.findByText(/reach Lemma/);
    expect(screen.getByDisplayValue('I study law.')).toBeOnTheScreen();
  });

  test('a text over the limit cannot be saved', async () => {
    await renderSettings();

    await writeAboutText('x'.repeat(301));

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('closing with unsaved text asks first', async () => {
    await renderSettings();
    await writeAboutText('I study law.');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('preview features', () => {
  test('are hidden from a free user', async () => {
    await renderSettings();

    expect(screen.queryByText('Preview features')).toBeNull();
  });

  test("a subscriber's switch is saved", async () => {
    const previewFeatures = [{ key: 'tutor_mode', isActive: false }];
    const { getSavedUser } = await renderSettings({ plan: 'premium', previewFeatures });

    fireEvent(screen.getByRole('switch', { name: 'Tutor mode' }), 'valueChange', true);

    await waitFor(() => expect(getSavedUser().previewFeatures[0].isActive).toBe(true));
  });
});

describe('leaving the account', () => {
  test('signing out ends the session on the server', async () => {
    const { api } = await renderSettings();
    await pressButton('Sign out');

    await pressLastButton('Sign out');

    await findSignIn();
    expect(api.userIdsByToken.size).toBe(0);
  });

  test('signing out works offline', async () => {
    const { services, setOnline } = await renderSettings();
    await setOnline(false);
    await pressButton('Sign out');

    await pressLastButton('Sign out');

    await findSignIn();
    expect(await services.tokenStore.getToken()).toBeNull();
  });

  test('a guest is warned before signing out', async () => {
    await renderSettings({ email: null });

    await pressButton('Sign out');

    expect(await screen.findByText('Sign out and lose your chats?')).toBeOnTheScreen();
  });

  test("deletion removes the account's data from the device", async () => {
    const { services, getSavedUser } = await renderSettings();
    const { id } = getSavedUser();
    await services.keyValueStore.setItem(`account/${id}/draft`, 'text');
    await pressButton('Delete account');

    await pressButton('Delete');

    await screen.findByText('Your account was deleted');
    expect((await services.keyValueStore.getAllKeys()).join()).not.toContain(id);
  });

  test('a failed deletion is reported and keeps the session', async () => {
    const { api, getCurrentRoute } = await renderSettings();
    api.failNext('delete', '/account', 'network');
    await pressButton('Delete account');

    await pressButton('Delete');

    await screen.findByText(/reach Lemma/);
    expect(getCurrentRoute().name).toBe('Settings');
  });
});

describe('guest upgrade', () => {
  async function openUpgrade() {
    const app = await renderSettings({ email: null });
    await pressButton(/^Create account/);
    return app;
  }

  test('Apple upgrades the same account and returns to Settings', async () => {
    const { getSavedUser } = await openUpgrade();

    await pressButton('Continue with Apple');

    expect(await screen.findByText('apple.user@example.com')).toBeOnTheScreen();
    expect(getSavedUser().isAnonymous).toBe(false);
  });

  test('switching to an existing account warns about the guest chats', async () => {
    const { api } = await openUpgrade();
    api.accounts.addEmailUser({ email: EMAIL, password: 'correct horse' });
    await fillField('Email', EMAIL);
    await fillField('Password', 'correct horse');
    await pressButton('Create account');

    await pressButton('Sign in');

    expect(await screen.findByText('Sign out and lose your chats?')).toBeOnTheScreen();
  });
});
