import { expect, type Page } from '@playwright/test';

import { findSeriousViolations } from './accessibility';

const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 834, height: 1112 };

/** Saves the current state in both themes, and fails the test on a serious axe finding. */
export async function captureState(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}-${colorScheme}`);
  }
  expect.soft(await findSeriousViolations(page), `axe findings in ${name}`).toEqual([]);
}

/** Like `captureState`, and also saves the state at small phone and tablet widths. */
export async function captureStateAtAllWidths(page: Page, name: string) {
  await captureState(page, name);
  const originalViewport = page.viewportSize()!;
  for (const viewport of [SMALL_PHONE, TABLET]) {
    await page.setViewportSize(viewport);
    await saveScreenshot(page, `${name}-${viewport.width}`);
  }
  await page.setViewportSize(originalViewport);
}

/** Saves the first screenshot that equals the one before it, so that layout has settled. */
async function saveScreenshot(page: Page, name: string) {
  await page.evaluate(() => document.fonts.ready);
  let previous: Buffer = await page.screenshot({ animations: 'disabled' });
  for (let attempt = 0; attempt < 3; attempt++) {
    const path = `build/screenshots/${name}.png`;
    const current = await page.screenshot({ path, animations: 'disabled' });
    if (current.equals(previous)) {
      return;
    }
    previous = current;
  }
}
