import { getField, pressButton } from '../support/controls';
import { captureState, captureStateAtAllWidths } from '../support/screenshots';
import { test } from '../support/test';

const LONG_EMAIL = 'maximiliane.featherstonehaugh-cholmondeley@students.university.example.com';

test('settings and its sheets', async ({ page, createAccount }) => {
  const account = await createAccount({
    email: 'kim@example.com',
    questionsUsed: 9,
    imagesUsed: 1,
  });
  await account.openApp(page);
  await pressButton(page, 'Settings');
  await page.getByText('9/15').waitFor();
  await captureStateAtAllWidths(page, 'settings');

  await pressButton(page, /^Answer language/);
  await captureState(page, 'settings-language');
  await getField(page, 'Search languages').fill('Klingon');
  await captureState(page, 'settings-language-no-results');
  await pressButton(page, 'Close');

  await pressButton(page, /^Explanations/);
  await captureState(page, 'settings-explanations');
  await pressButton(page, 'Close');

  await pressButton(page, /^Theme/);
  await captureState(page, 'settings-theme');
  await pressButton(page, 'Close');

  await pressButton(page, /^About you/);
  await captureState(page, 'settings-about');
  await getField(page, 'What should Lemma know?').fill('I teach physics. '.repeat(20));
  await captureState(page, 'settings-about-too-long');
  await pressButton(page, 'Close');
  await captureState(page, 'settings-about-discard');
});

test('settings of a subscriber', async ({ page, context, createAccount }) => {
  const account = await createAccount({ email: LONG_EMAIL, plan: 'premium', questionsUsed: 42 });
  await account.openApp(page);
  await pressButton(page, 'Settings');
  await page.getByRole('switch', { name: 'Tutor mode' }).click();
  await captureStateAtAllWidths(page, 'settings-premium');

  await pressButton(page, 'Sign out');
  await captureState(page, 'settings-sign-out');
  await pressButton(page, 'Cancel');

  await context.setOffline(true);
  await pressButton(page, 'Delete account');
  await captureState(page, 'settings-delete');
  await pressButton(page, 'Delete');
  await page.getByRole('dialog').getByRole('alert').waitFor();
  await captureState(page, 'settings-delete-offline');
});

test('settings of a guest at the limit', async ({ page, createAccount }) => {
  await (await createAccount({ questionsUsed: 15, imagesUsed: 2 })).openApp(page);
  await pressButton(page, 'Settings');
  await page.getByText('15/15').waitFor();
  await captureState(page, 'settings-guest');

  await pressButton(page, 'Sign out');
  await captureState(page, 'settings-guest-sign-out');
});

test('usage that is loading or has failed', async ({ page, account }) => {
  await page.route('**/usage', route => route.abort());
  await account.openApp(page);
  await pressButton(page, 'Settings');
  await page.getByText('Retry').waitFor();
  await captureState(page, 'settings-usage-error');

  await page.route('**/usage', () => {});
  await pressButton(page, 'Retry');
  await page.getByLabel('Loading usage').waitFor();
  await captureState(page, 'settings-usage-loading');
});
