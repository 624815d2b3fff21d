import { createEmail, submitCredentials } from '../support/accountScreens';
import { getField, pressButton } from '../support/controls';
import { captureState, captureStateAtAllWidths } from '../support/screenshots';
import { test } from '../support/test';

test('sign-in and its errors', async ({ page, context }) => {
  await page.goto('/');
  await page.getByText('Continue as guest').waitFor();
  await captureStateAtAllWidths(page, 'sign-in');

  await pressButton(page, 'Sign in');
  await page.getByText('Enter your email.').waitFor();
  await captureState(page, 'sign-in-invalid');

  await submitCredentials(page, 'Sign in', 'sam@example.com');
  await page.getByText('Wrong email or password').waitFor();
  await captureState(page, 'sign-in-wrong-password');

  await context.setOffline(true);
  await pressButton(page, 'Sign in');
  await page.getByText('Retry').waitFor();
  await captureState(page, 'sign-in-offline');

  await context.setOffline(false);
  await page.route('**/auth/login', () => {});
  await pressButton(page, 'Retry');
  await captureState(page, 'sign-in-loading');
});

test('sign-in after the session has ended', async ({ page, createAccount }) => {
  const account = await createAccount({ email: createEmail() });
  await account.openApp(page);
  await page.getByText('No chats yet').waitFor();
  await account.callApi('POST', '/auth/logout');
  await page.getByText('Your session has ended').waitFor();
  await captureState(page, 'sign-in-session-ended');
});

test('sign-up', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Create account');
  await captureStateAtAllWidths(page, 'sign-up');

  await submitCredentials(page, 'Create account', 'free@example.com');
  await page.getByText('already in use').waitFor();
  await captureState(page, 'sign-up-email-in-use');
});

test('password reset', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Forgot password?');
  await captureState(page, 'password-reset-email');

  await getField(page, 'Email').fill('sam@example.com');
  await pressButton(page, 'Send code');
  await page.getByText('Check your email').waitFor();
  await captureStateAtAllWidths(page, 'password-reset-code');

  await getField(page, '6-digit code').fill('123456');
  await getField(page, 'New password').fill('battery staple');
  await pressButton(page, 'Change password');
  await page.getByText('wrong or has expired').waitFor();
  await captureState(page, 'password-reset-wrong-code');
});

test('guest upgrade', async ({ page, account }) => {
  await account.openApp(page);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Create account/);
  await captureState(page, 'upgrade-account');

  await pressButton(page, 'I already have an account');
  await captureState(page, 'upgrade-account-sign-in-warning');
});
