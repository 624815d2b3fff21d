import sharp from 'sharp';

import { API_URL } from '../support/addresses';
import {
  attachPhoto,
  holdRecordButton,
  openRecorder,
  renderPrintedPhoto,
  simulateDevice,
} from '../support/media';
import { expect, test } from '../support/test';

const PROMPT = 'a fox reading in a library';

test('the answer refers to the equation in a photo', async ({ account, chat, page }) => {
  const upload = page.waitForResponse(
    response => response.url().endsWith('/attachments') && response.request().method() === 'POST'
  );
  await attachPhoto(page, await renderPrintedPhoto('2x + 6 = 14'));

  await chat.ask('');

  await expect(chat.lastAnswer).toContainText(/2x ?\+ ?6 ?= ?14/);
  const { id } = await (await upload).json();
  const storedPhoto = await (await account.callApi('GET', `/attachments/${id}`)).body();
  expect(await sharp(storedPhoto).metadata()).toMatchObject({ width: 2048, height: 1536 });
});

test('a problem read from a photo is solved, and can be corrected', async ({ chat, page }) => {
  await chat.selectMode('Math');
  await attachPhoto(page, await renderPrintedPhoto('2x + 6 = 14'));
  await chat.ask('');
  await expect(chat.lastAnswer.getByLabel('Answer: x = 4')).toBeVisible();

  await chat.getButton('Edit the text read from your photo').click();
  await expect(chat.field).toHaveValue(/2x ?\+ ?6 ?= ?14/);
  await chat.send('2x + 6 = 16');

  await expect(chat.lastAnswer.getByLabel('Answer: x = 5')).toBeVisible();
});

test('an unreadable photo gets an answer that says so', async ({ chat, page }) => {
  await attachPhoto(page, await renderPrintedPhoto('.'));

  await chat.ask('');

  await expect(chat.lastAnswer).toContainText("couldn't read this photo");
});

test('a recording becomes text that can be edited and sent', async ({ chat, page }) => {
  await chat.field.fill('Physics:');
  await openRecorder(page);

  await holdRecordButton(page, 10);
  await page.mouse.up();

  await expect(chat.field).toHaveValue(/^Physics: Sample transcript/);
  await chat.ask(`${await chat.field.inputValue()} Keep it short.`);
  await expect(chat.lastQuestion).toContainText(/Voice note.*Sample transcript.*Keep it short\./);
});

test(`silence shows "Didn't catch that" and leaves the draft unchanged`, async ({ chat, page }) => {
  await simulateDevice(page, 'recording', 'silence');
  await chat.field.fill('My draft');
  await openRecorder(page);

  await holdRecordButton(page, 1);
  await page.mouse.up();

  await expect(page.getByText("Didn't catch that")).toBeVisible();
  await expect(page.getByLabel('Message', { exact: true })).toHaveValue('My draft');
});

test('an image appears, can be saved and is counted', async ({ chat, page }) => {
  await chat.selectMode('Image');
  await chat.ask(PROMPT);
  await chat.getButton(`Open image: ${PROMPT}`).click();

  const download = page.waitForEvent('download');
  await chat.getButton('Save').click();

  const savedImage = await sharp(await (await download).path()).metadata();
  expect(savedImage).toMatchObject({ width: 1024, height: 1024 });
  await chat.getButton('Close').click();
  await chat.getButton('Back').click();
  await chat.getButton('Settings').click();
  await expect(page.getByText('1/3', { exact: true })).toBeVisible();
});

test('a refused prompt is explained and not counted', async ({ account, chat }) => {
  await chat.selectMode('Image');

  await chat.ask('a forbidden picture');

  await expect(chat.lastAnswer).toContainText(/prompt not allowed/i);
  expect(await account.getUsage()).toMatchObject({ imagesUsed: 0 });
});

test('an image is shown after a restart without the server', async ({ chat, page }) => {
  await chat.selectMode('Image');
  await chat.ask(PROMPT);
  await chat.getButton(`Open image: ${PROMPT}`).waitFor();
  await page.route(`${API_URL}/**`, route => route.abort());

  await page.reload();
  await chat.open(PROMPT);

  await expect(chat.getButton(`Open image: ${PROMPT}`)).toBeVisible();
});

test('a double tap zooms into an image', async ({ chat, page }) => {
  await chat.selectMode('Image');
  await chat.ask(PROMPT);
  await chat.getButton(`Open image: ${PROMPT}`).click();
  const image = page.getByRole('img', { name: PROMPT, exact: true });
  const { x, y, width, height } = (await image.boundingBox())!;

  await page.mouse.dblclick(x + width / 2, y + height / 2);

  await expect.poll(async () => (await image.boundingBox())!.width).toBeCloseTo(width * 2.5);
});
