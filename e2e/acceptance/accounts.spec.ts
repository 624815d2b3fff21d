import type { Browser, Page } from '@playwright/test';

import { createEmail, PASSWORD, readResetCode, submitCredentials } from '../support/accountScreens';
import { getChatRow, openChatMenu } from '../support/chatList';
import { getField, pressButton } from '../support/controls';
import { expect, test } from '../support/test';

const QUESTION = '3x-4=11';
const EMPTY_HISTORY = 'No chats yet';

const getAd = (page: Page) => page.getByRole('button', { name: /^Ad:/ });

async function openSecondDevice(browser: Browser) {
  const page = await browser.newPage();
  await page.goto('/');
  return page;
}

async function buyMonthlyPlan(page: Page) {
  await pressButton(page, 'Get more');
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await pressButton(page, 'Continue with monthly');
  await pressButton(page, 'Pay $7.99');
}

test('buying the monthly plan gives Premium, 300 questions and no ads', async ({
  page,
  account,
}) => {
  await account.openApp(page);
  await expect(getAd(page)).toBeVisible();
  await pressButton(page, 'Settings');

  await buyMonthlyPlan(page);

  await expect(page.getByText('0/300')).toBeVisible({ timeout: 10_000 });
  await expect(page.getByText('Premium', { exact: true })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByText(EMPTY_HISTORY)).toBeVisible();
  await expect(getAd(page)).toBeHidden();
});

test('a purchase replaces the limit card with the composer', async ({ page, createAccount }) => {
  await (await createAccount({ questionsUsed: 15 })).openApp(page);
  await pressButton(page, 'New chat');

  await buyMonthlyPlan(page);

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
});

test('a deleted account is signed out, and its email starts with no chats', async ({
  page,
  createAccount,
}) => {
  const email = createEmail();
  const account = await createAccount({ email, password: PASSWORD });
  await account.askQuestion(QUESTION, 'math');
  await account.openApp(page);
  await expect(getChatRow(page, QUESTION)).toBeVisible();

  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete');

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(page.getByText('Your session has ended')).toBeHidden();
  await submitCredentials(page, 'Sign in', email);
  await expect(page.getByText('Wrong email or password')).toBeVisible();
  await pressButton(page, 'Create account');
  await submitCredentials(page, 'Create account', email);
  await expect(page.getByText(EMPTY_HISTORY)).toBeVisible();
});

test('a guest who creates an account finds their chats on another device', async ({
  page,
  browser,
  account,
}) => {
  const email = createEmail();
  await account.askQuestion(QUESTION, 'math');
  await account.openApp(page);

  await pressButton(page, 'Settings');
  await pressButton(page, /^Create account/);
  await submitCredentials(page, 'Create account', email);
  await expect(page.getByText(email)).toBeVisible();

  const secondDevice = await openSecondDevice(browser);
  await submitCredentials(secondDevice, 'Sign in', email);
  await expect(getChatRow(secondDevice, QUESTION)).toBeVisible();
  await secondDevice.close();
});

for (const provider of ['Apple', 'Google']) {
  test(`the server verifies a sign-in with ${provider}`, async ({ page }) => {
    await page.goto('/');

    await pressButton(page, `Continue with ${provider}`);
    await pressButton(page, 'Settings');

    await expect(page.getByText(`${provider}.user@example.com`)).toBeVisible();
  });
}

test('a password reset signs this device in and the other device out', async ({
  page,
  browser,
  createAccount,
}) => {
  const email = createEmail();
  await (await createAccount({ email })).openApp(page);
  await page.getByText(EMPTY_HISTORY).waitFor();
  const secondDevice = await openSecondDevice(browser);

  await pressButton(secondDevice, 'Forgot password?');
  await getField(secondDevice, 'Email').fill(email);
  await pressButton(secondDevice, 'Send code');
  await getField(secondDevice, '6-digit code').fill(await readResetCode(secondDevice, email));
  await getField(secondDevice, 'New password').fill('battery staple');
  await pressButton(secondDevice, 'Change password');

  await expect(secondDevice.getByText(EMPTY_HISTORY)).toBeVisible();
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await secondDevice.close();
});

test('a rename appears on a second device', async ({ page, browser, createAccount }) => {
  const email = createEmail();
  const account = await createAccount({ email, password: PASSWORD });
  await account.askQuestion(QUESTION, 'math');
  const secondDevice = await openSecondDevice(browser);
  await submitCredentials(secondDevice, 'Sign in', email);
  await expect(getChatRow(secondDevice, QUESTION)).toBeVisible();
  await account.openApp(page);

  await openChatMenu(page, QUESTION);
  await pressButton(page, 'Rename');
  await page.getByLabel('Title').fill('Physics lab');
  await pressButton(page, 'Save');

  await expect(getChatRow(secondDevice, 'Physics lab')).toBeVisible();
  await secondDevice.close();
});

test("a worker's answer appears in the list of a device that did not ask", async ({
  page,
  account,
}) => {
  await account.openApp(page);
  await page.getByText(EMPTY_HISTORY).waitFor();

  await account.askQuestion(QUESTION, 'math');

  await expect(getChatRow(page, QUESTION)).toContainText('x = 5');
});
