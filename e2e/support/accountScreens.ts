import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { API_URL } from './addresses';
import { getField, pressButton } from './controls';

export const PASSWORD = 'correct horse';

export function createEmail() {
  return `${randomUUID().slice(0, 6)}@example.com`;
}

export async function submitCredentials(
  page: Page,
  buttonName: 'Sign in' | 'Create account',
  email: string
) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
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
