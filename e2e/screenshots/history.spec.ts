import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { openChatMenu } from '../support/chatList';
import { pressButton } from '../support/controls';
import { captureState, captureStateAtAllWidths } from '../support/screenshots';
import { expect, test } from '../support/test';

const HOUR_MS = 60 * 60 * 1000;
const LONG_TITLE = 'Thermodynamics revision: entropy, enthalpy and free energy 🔥';

/** Mode, title, preview and age in hours. The server cannot create chats in the past. */
const CHATS = [
  ['math', 'Solve x² − 5x + 4 = 0', 'Answer: x = 1 or x = 4', 0],
  ['correct', 'Email to the supplier', 'We received the parts on Monday, but two were damaged.', 0],
  ['ask', 'Physics lab', 'The period depends only on the length and on gravity.', 24],
  ['image', 'A fox reading in a library', 'Image', 72],
  [
    'translate',
    'عقد الإيجار',
    'يقدم المستأجر إشعارًا قبل ثلاثة أشهر من نهاية العقد المتفق عليها',
    96,
  ],
  ['summarize', LONG_TITLE, 'Heat flows from hot to cold, and entropy never decreases.', 900],
  ['write', 'Wedding toast', 'When I first met Priya, she was fixing my bicycle.', 920],
  ['paraphrase', 'Cover letter', 'I am writing to apply for the trainee position.', 930],
] as const;

const isChatListUrl = (url: URL) => url.pathname === '/chats' && !url.searchParams.get('query');

function serveSampleChats(page: Page) {
  const items = CHATS.map(([lastMode, title, preview, ageHours]) => {
    const updatedAt = new Date(Date.now() - ageHours * HOUR_MS).toISOString();
    return { id: randomUUID(), title, preview, lastMode, updatedAt, createdAt: updatedAt };
  });
  return page.route(isChatListUrl, route => route.fulfill({ json: { items, nextCursor: null } }));
}

test('chat list, menu and dialogs', async ({ page, account }) => {
  await serveSampleChats(page);
  await account.openApp(page);
  await page.getByText('Physics lab').waitFor();
  await captureStateAtAllWidths(page, 'history-list');

  await openChatMenu(page, LONG_TITLE);
  await captureState(page, 'history-menu');
  await pressButton(page, 'Rename');
  await page.getByLabel('Title').waitFor();
  await captureStateAtAllWidths(page, 'history-rename');
  await page.getByLabel('Title').fill(`${LONG_TITLE} again`);
  await captureState(page, 'history-rename-too-long');
  await pressButton(page, 'Cancel');

  await openChatMenu(page, 'Physics lab');
  await pressButton(page, 'Delete');
  await page.getByText('Delete this chat?').waitFor();
  await captureState(page, 'history-delete');
  await page.context().setOffline(true);
  await pressButton(page, 'Delete');
  await page.getByText("Couldn't delete the chat").waitFor();
  await captureState(page, 'history-offline-rollback');
  await page.getByLabel('Search chats').fill('lab');
  await captureState(page, 'history-search-offline');
});

test('chat search', async ({ page, createAccount }) => {
  const account = await createAccount({ plan: 'premium' });
  await account.askQuestion('Torque and levers');
  const { chatId } = await account.askQuestion('Homework');
  await account.askQuestion('What is the torque on a 30 cm wrench at 40 N?', 'ask', chatId);
  await account.openApp(page);

  await page.getByLabel('Search chats').fill('torque');
  await page.getByText('In messages').waitFor();
  await captureState(page, 'history-search');
  await page.getByLabel('Search chats').fill('zebra');
  await page.getByText('No chats found').waitFor();
  await captureState(page, 'history-search-empty');
});

test('chat list loading, error and empty', async ({ page, account }) => {
  const { promise: failure, resolve: failRequests } = Promise.withResolvers<void>();
  await page.route(isChatListUrl, route => failure.then(() => route.fulfill({ status: 503 })));
  await account.openApp(page);
  await page.getByLabel('Loading chats').waitFor();
  await captureState(page, 'history-loading');

  failRequests();
  await page.getByText("Couldn't load your chats").waitFor();
  await captureState(page, 'history-error');

  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await expect(page.getByText('No chats yet')).toBeVisible();
  await captureStateAtAllWidths(page, 'history-empty');
});
