import type { Page } from '@playwright/test';

import type { Account } from '../support/account';
import { openNewChat } from '../support/chat';
import { expect, test } from '../support/test';

async function askInMathMode(page: Page, account: Account, problem: string) {
  const chat = await openNewChat(page, account);
  await chat.selectMode('Math');
  await chat.ask(problem);
  return chat;
}

test('Math mode shows numbered steps and the answer', async ({ page, account }) => {
  const chat = await askInMathMode(page, account, '3x−4=11');

  await expect(chat.lastAnswer.getByRole('listitem')).toContainText([/^1/, /^2/]);
  await expect(page.getByRole('heading', { name: 'Answer: x = 5' })).toBeVisible();
  await expect(chat.getButton('Checked')).toBeVisible();
});

test("finds the first wrong line of the user's working", async ({ page, account }) => {
  const working = '2(x - 3) = 10\n2x - 3 = 10\nx = 6.5';

  const chat = await askInMathMode(page, account, working);

  await expect(chat.lastAnswer.getByText(/first line that doesn.t follow/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Answer: x = 8' })).toBeVisible();
});

test('Tutor mode reveals the steps before the answer', async ({ page, createAccount }) => {
  const account = await createAccount({ plan: 'premium', previewFeatures: ['tutor_mode'] });
  const chat = await askInMathMode(page, account, '3x - 4 = 11');
  const answer = page.getByRole('heading', { name: 'Answer: x = 5' });

  await chat.getButton('Show first step').click();
  await expect(chat.lastAnswer.getByRole('listitem')).toHaveCount(1);
  await chat.getButton('Show next step').click();
  await expect(answer).toBeHidden();
  await chat.getButton('Show answer').click();

  await expect(answer).toBeVisible();
});

test("Practice checks the user's answer to a similar problem", async ({ page, createAccount }) => {
  const account = await createAccount({ plan: 'premium', previewFeatures: ['practice'] });
  const chat = await askInMathMode(page, account, '3x - 4 = 11');
  const response = page.waitForResponse(
    item => item.url().endsWith('/practice') && item.request().method() === 'POST'
  );
  await chat.getButton('Practice a similar problem').click();
  const { text: problem } = await (await response).json();
  const check = await account.callApi('POST', '/practice/check', { problem, answer: '0' });
  const sheet = page.getByRole('dialog');

  await sheet.getByRole('textbox').fill((await check.json()).solution.answerText);
  await sheet.getByRole('button', { name: 'Check answer' }).click();

  await expect(sheet.getByText(/^Correct/)).toBeVisible();
});
