import type { Page } from '@playwright/test';

import { findSeriousViolations } from '../support/accessibility';
import { API_URL } from '../support/addresses';
import { openConsole, publishArticle, signInToConsole } from '../support/console';
import { expect, test } from '../support/test';

const VIEWPORTS = { laptop: { width: 1280, height: 800 }, phone: { width: 360, height: 740 } };

test.use({ deviceScaleFactor: 1 });

/** Saves the whole page at both widths in both themes, and checks it with axe and for overflow. */
async function capturePage(page: Page, name: string) {
  await page.waitForLoadState();
  for (const [device, viewport] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      const path = `build/screenshots/console-${name}-${device}-${colorScheme}.png`;
      await page.screenshot({ path, fullPage: true });
      expect.soft(await findSeriousViolations(page), path).toEqual([]);
    }
    const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
    expect.soft(pageWidth, `width of ${name}`).toBe(viewport.width);
  }
}

test('console public pages', async ({ page }) => {
  await page.goto(`${API_URL}/account-deletion`);
  await capturePage(page, 'account-deletion');
  await page.goto(`${API_URL}/console/missing`);
  await capturePage(page, 'not-found');
  await page.goto(`${API_URL}/console`);
  await page.getByLabel('Email').fill('editor@example.com');
  await page.getByLabel('Password').fill('wrong');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('alert').waitFor();
  await capturePage(page, 'login');
});

test('console feedback', async ({ page, account }) => {
  const reports = [
    ['ask', 'A chat that gets deleted', 'not_helpful', null],
    ['write', 'Write a toast for my sister’s wedding. '.repeat(5), null, null],
    ['image', 'A fox reading in a library', 'offensive', null],
    ['correct', 'We recieved the parts on monday', 'other', '<b>It changed my meaning</b>'],
    ['math', 'Solve x^2 - 5x + 4 = 0', 'incorrect', 'My teacher wants the quadratic formula.'],
  ] as const;
  const chatIds = [];
  for (const [mode, text, reason, comment] of reports) {
    const answer = await account.askQuestion(text, mode);
    await account.callApi('POST', `/messages/${answer.id}/feedback`, { reason, comment });
    chatIds.push(answer.chatId);
  }
  await account.callApi('DELETE', `/chats/${chatIds[0]}`);
  await signInToConsole(page);
  await capturePage(page, 'feedback');

  const linkNames = { math: 'Solve x^2', image: 'A fox reading', deleted: 'deleted this chat' };
  for (const [name, linkName] of Object.entries(linkNames)) {
    await page.getByRole('link', { name: linkName }).first().click();
    await page.getByRole('heading', { name: 'Thumbs down' }).waitFor();
    await capturePage(page, `feedback-${name}`);
    await page.goBack();
  }
  await page.goto(`${API_URL}/console/feedback?status=reviewed`);
  await capturePage(page, 'feedback-empty');
});

test('console help admin', async ({ page, browser }) => {
  await signInToConsole(page);
  await publishArticle(page, 'Exam tips', '## The night before\n\n- Sleep\n- Recall $a^2+b^2=c^2$');
  await capturePage(page, 'help');
  await page.getByRole('link', { name: 'Exam tips' }).click();
  await page.getByLabel('Title').fill(' ');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('Enter a title.').waitFor();
  await capturePage(page, 'help-invalid');

  const otherPage = await openConsole(browser);
  await otherPage.goto(page.url());
  await otherPage.getByLabel('Body').fill('Bring a protractor.');
  await otherPage.getByRole('button', { name: 'Save' }).click();
  await otherPage.getByRole('status').waitFor();
  await page.getByLabel('Title').fill('Exam tips');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('Another editor saved').waitFor();
  await capturePage(page, 'help-conflict');

  await otherPage.getByRole('link', { name: 'Exam tips' }).click();
  await otherPage.getByRole('link', { name: 'Delete' }).click();
  await otherPage.getByText('Delete this article?').waitFor();
  await capturePage(otherPage, 'help-delete');
  await otherPage.getByRole('button', { name: 'Delete article' }).click();
  await otherPage.getByRole('link', { name: 'Daily limits' }).click();
  await otherPage.getByLabel('Body').waitFor();
  await capturePage(otherPage, 'help-edit');

  await page.context().clearCookies();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('This form has expired').waitFor();
  await capturePage(page, 'expired-form');
});
