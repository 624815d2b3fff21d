import { randomUUID } from 'node:crypto';

import { getChatRow, openChatMenu } from '../support/chatList';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/test';

test('a new guest sees the empty history and New chat', async ({ page }) => {
  await page.goto('/');

  await pressButton(page, 'Continue as guest');

  await expect(page.getByText('No chats yet — ask your first question')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New chat' })).toBeVisible();
});

test('a renamed chat is listed and found by its title', async ({ page, account }) => {
  await account.askQuestion('3x-4=11', 'math');
  await account.askQuestion('2x+6=14', 'math');
  await account.openApp(page);

  await openChatMenu(page, '3x-4=11');
  await pressButton(page, 'Rename');
  await page.getByLabel('Title').fill('Physics lab');
  const saved = page.waitForResponse(response => response.request().method() === 'PATCH');
  await pressButton(page, 'Save');
  await expect(getChatRow(page, 'Physics lab')).toBeVisible();
  await saved;
  await page.reload();
  await page.getByLabel('Search chats').fill('lab');

  await expect(getChatRow(page, 'Physics lab')).toBeVisible();
  await expect(getChatRow(page, '2x+6=14')).toBeHidden();
});

test('a word inside a message finds its chat, with an excerpt', async ({ page, account }) => {
  const { chatId } = await account.askQuestion('Homework');
  await account.askQuestion('What is the torque on the wheel?', 'ask', chatId);
  await account.openApp(page);

  await page.getByLabel('Search chats').fill('TORQUE');

  await expect(page.getByRole('heading', { name: 'In messages' })).toBeVisible();
  await expect(getChatRow(page, 'Homework')).toContainText('torque');
});

test('a deleted chat stays deleted after a restart', async ({ page, account }) => {
  await account.askQuestion('Homework');
  await account.openApp(page);

  await openChatMenu(page, 'Homework');
  await pressButton(page, 'Delete');
  const deleted = page.waitForResponse(response => response.request().method() === 'DELETE');
  const dialog = page.getByRole('dialog', { name: 'Delete this chat?' });
  await dialog.getByRole('button', { name: 'Delete' }).click();
  await deleted;
  await page.reload();

  await expect(page.getByText('No chats yet')).toBeVisible();
});

test('scrolling reaches the oldest of 70 chats', async ({ page, account }) => {
  await account.askQuestion('The oldest');
  for (let index = 1; index < 70; index++) {
    await account.callApi('POST', '/chats', { id: randomUUID() });
  }
  await account.openApp(page);
  await getChatRow(page, 'New chat').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getChatRow(page, 'The oldest')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 15_000 });

  expect(await getChatRow(page, 'New chat').count(), 'mounted rows').toBeLessThan(40);
});
