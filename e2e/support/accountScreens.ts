import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { API_URL } from './addresses';

export const PASSWORD = 'correct horse';

export function createEmail() {
  return `${randomUUID().slice(0, 6)}@example.com`;
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function submitCredentials(
  page: Page,
  buttonName: 'Sign in' | 'Create account',
  email: string,
  password = PASSWORD
) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await pressButton(page, buttonName);
}

/** Waits for the mail that the worker sends to the development inbox. */
export async function readResetCode(page: Page, email: string): Promise<string> {
  async function findCode() {
    const response = await page.request.get(`${API_URL}/dev/mail`, { params: { to: email } });
    const mails: { body: string }[] = await response.json();
    return mails[0]?.body.match(/\d{6}/)?.[0];
  }
  await expect.poll(findCode).toBeDefined();
  return (await findCode())!;
}
