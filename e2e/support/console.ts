import { expect, type Browser, type Page } from '@playwright/test';

import { API_URL } from './addresses';

/** Signs `page` in to the console with the test login of server/dev/editors.py. */
export async function signInToConsole(page: Page) {
  await page.goto(`${API_URL}/console/login`);
  await page.getByLabel('Email').fill('editor@example.com');
  await page.getByLabel('Password').fill('lemma-test');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Feedback', exact: true })).toBeVisible();
}

/** Opens the console in a browser context of its own, which stays online when the app's is not. */
export async function openConsole(browser: Browser): Promise<Page> {
  const page = await (await browser.newContext()).newPage();
  await signInToConsole(page);
  return page;
}

export async function publishArticle(page: Page, title: string, body: string) {
  await page.goto(`${API_URL}/console/help/new`);
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Body').fill(body);
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByRole('status')).toContainText('Published');
}
