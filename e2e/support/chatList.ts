import type { Page } from '@playwright/test';

const LONG_PRESS_MS = 700;

export function getChatRow(page: Page, title: string) {
  return page.getByRole('button', { name: `${title},` });
}

export async function openChatMenu(page: Page, title: string) {
  await getChatRow(page, title).click({ delay: LONG_PRESS_MS });
  await page.getByRole('dialog', { name: title }).waitFor();
}
