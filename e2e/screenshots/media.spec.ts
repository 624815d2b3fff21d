import type { Page, Route } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { openNewChat } from '../support/chat';
import {
  attachPhoto,
  holdRecordButton,
  openRecorder,
  renderPrintedPhoto,
  simulateDevice,
  takePhoto,
} from '../support/media';
import { captureState, captureStateAtAllWidths } from '../support/screenshots';
import { test } from '../support/test';

const PROMPT = 'a fox reading in a library';

/** Holds the next request to `path`; the result is that request, to continue or abort. */
function holdRequest(page: Page, path: string): Promise<Route> {
  return new Promise(resolve => void page.route(API_URL + path, resolve, { times: 1 }));
}

test('photo', async ({ chat, page }) => {
  await chat.selectMode('Math');
  await simulateDevice(page, 'camera', 'denied');
  await chat.getButton('Add photo').click();
  await captureState(page, 'photo-source');
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await chat.getButton('Open settings').waitFor();
  await captureStateAtAllWidths(page, 'photo-denied');
  await chat.getButton('Open settings').click();

  const upload = holdRequest(page, '/attachments');
  await takePhoto(page, await renderPrintedPhoto('2x + 6 = 14'));
  await chat.getButton('Use photo').waitFor();
  await captureState(page, 'photo-crop');
  await chat.getButton('Use photo').click();
  await page.getByText('Uploading photo…').waitFor();
  await captureState(page, 'photo-uploading');
  await (await upload).abort();
  await chat.getButton('Retry upload').waitFor();
  await captureStateAtAllWidths(page, 'photo-upload-failed');
  await chat.getButton('Retry upload').click();
  await page.getByText('Photo attached').waitFor();
  await captureState(page, 'photo-attached');

  await chat.ask('');
  await chat.lastAnswer.getByLabel('Answer: x = 4').waitFor();
  await captureStateAtAllWidths(page, 'photo-answer');
  await chat.lastQuestion.scrollIntoViewIfNeeded();
  await captureState(page, 'photo-question');
  await chat.getButton('Open your photo').click();
  await captureState(page, 'photo-viewer');
});

test('photo offline', async ({ chat, context, page }) => {
  await context.setOffline(true);
  await attachPhoto(page, await renderPrintedPhoto('2x + 6 = 14'));
  await chat.getButton('Remove photo').waitFor();
  await captureState(page, 'photo-offline');
});

test('voice', async ({ chat, page }) => {
  await simulateDevice(page, 'microphone', 'denied');
  await openRecorder(page);
  await chat.getButton('Open settings').waitFor();
  await captureState(page, 'voice-denied');
  await chat.getButton('Open settings').click();
  await openRecorder(page);
  await captureState(page, 'voice-ready');

  await holdRecordButton(page, 3);
  await captureState(page, 'voice-recording');
  await page.mouse.move(20, 700);
  await captureState(page, 'voice-cancelling');
  await page.mouse.up();
  await chat.getButton('Start recording').click();
  await captureStateAtAllWidths(page, 'voice-hands-free');

  const transcription = holdRequest(page, '/transcribe');
  await chat.getButton('Finish recording').click();
  await captureState(page, 'voice-transcribing');
  await (await transcription).abort();
  await chat.getButton('Record again').waitFor();
  await captureStateAtAllWidths(page, 'voice-failed');
  await chat.getButton('Retry').click();
  await chat.getButton('Send').click();
  await chat.waitForAnswer();
  await chat.lastQuestion.scrollIntoViewIfNeeded();
  await captureState(page, 'voice-note');

  await simulateDevice(page, 'recording', 'silence');
  await openRecorder(page);
  await holdRecordButton(page, 1);
  await page.mouse.up();
  await page.getByText("Didn't catch that").waitFor();
  await captureState(page, 'voice-no-speech');
});

test('image', async ({ chat, page }) => {
  await chat.selectMode('Image');
  const download = holdRequest(page, '/attachments/*');
  await chat.ask(PROMPT);
  await captureState(page, 'image-loading');
  await (await download).abort();
  await page.getByText('Tap to retry').waitFor();
  await captureState(page, 'image-load-failed');
  await page.getByText('Tap to retry').click();
  await chat.getButton(`Open image: ${PROMPT}`).waitFor();
  await captureStateAtAllWidths(page, 'image-answer');

  await chat.getButton(`Open image: ${PROMPT}`).click();
  await captureStateAtAllWidths(page, 'image-viewer');
  await simulateDevice(page, 'photoLibraryAdd', 'denied');
  await chat.getButton('Save').click();
  await chat.getButton('Open settings').waitFor();
  await captureState(page, 'image-save-denied');
});

test('image in progress', async ({ chat, page }) => {
  // The stream ends after `accepted`, and the app's attempts to resume it get no reply.
  await page.route(`${API_URL}/messages/*/events`, () => {});
  await page.route(`${API_URL}/chats/*/messages*`, async route => {
    if (route.request().method() === 'POST') {
      const response = await route.fetch();
      const body = /^.*?"accepted".*?\n\n/s.exec(await response.text())![0];
      await route.fulfill({ response, body });
    }
  });
  await chat.selectMode('Image');
  await chat.send(PROMPT);
  await page.getByText('Creating your image…').waitFor();
  await captureState(page, 'image-creating');
});

test('image refused', async ({ chat, page }) => {
  await chat.selectMode('Image');
  await chat.ask('a forbidden picture');
  await captureState(page, 'image-refused');
});

test('image with a long prompt', async ({ chat, page }) => {
  await chat.selectMode('Image');
  await chat.ask('A lighthouse on a cliff at dawn, with gulls and fishing boats. '.repeat(8));
  await page.getByRole('button', { name: 'Open image' }).click();
  await captureStateAtAllWidths(page, 'image-viewer-long-prompt');
});

test('models not configured', async ({ account, page }) => {
  await page.route(`${API_URL}/media/availability`, async route => {
    const response = await route.fetch();
    const json = { ...(await response.json()), isSpeechAvailable: false, isImageAvailable: false };
    await route.fulfill({ response, json });
  });
  const chat = await openNewChat(page, account);
  await chat.selectMode('Image');
  await page.getByText("Image creation isn't available").waitFor();
  await captureState(page, 'image-not-available');
  await openRecorder(page);
  await page.getByText("Voice input isn't available").waitFor();
  await captureState(page, 'voice-not-available');
});
