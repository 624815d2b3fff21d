import type { Page } from '@playwright/test';
import sharp from 'sharp';

const PHOTO_WIDTH = 4000;
const PHOTO_HEIGHT = 3000;

/** Renders `text` as a 12-megapixel photo of a printed page. */
export async function renderPrintedPhoto(text: string): Promise<Buffer> {
  const fontfile = 'assets/fonts/Inter-Regular.ttf';
  const input = { text: { text, font: 'Inter', fontfile, dpi: 1800, rgba: true } };
  const page = { width: PHOTO_WIDTH, height: PHOTO_HEIGHT, channels: 3 as const };
  return sharp({ create: { ...page, background: '#F1EEE6' } })
    .composite([{ input }])
    .jpeg()
    .toBuffer();
}

/** Takes `photo` with the preview's camera, and stops at the crop step. */
export async function takePhoto(page: Page, photo: Buffer) {
  await page.getByRole('button', { name: 'Add photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await (await fileChooser).setFiles({ name: 'page.jpg', mimeType: 'image/jpeg', buffer: photo });
}

export async function attachPhoto(page: Page, photo: Buffer) {
  await takePhoto(page, photo);
  await page.getByRole('button', { name: 'Use photo' }).click();
}

export async function openRecorder(page: Page) {
  await page.getByRole('button', { name: 'Record a question' }).click();
}

/** Presses the record button and keeps it held until the timer shows `seconds`. */
export async function holdRecordButton(page: Page, seconds: number) {
  await page.getByRole('button', { name: 'Start recording' }).hover();
  await page.mouse.down();
  await page.waitForFunction(minSeconds => {
    const timer = document.querySelector('[role=timer]')?.textContent ?? '';
    return Number(/0:(\d\d)/.exec(timer)?.[1]) >= minSeconds;
  }, seconds);
}

/** Chooses an outcome of the preview's device fakes; dev/fakes/README.md lists them. */
export async function simulateDevice(page: Page, name: string, outcome: string) {
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key!, value!),
    [`simulate.${name}`, outcome]
  );
}
