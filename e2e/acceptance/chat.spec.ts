import { PREVIEW_URL } from '../support/addresses';
import { ChatPage, openNewChat } from '../support/chat';
import { scriptModel } from '../support/model';
import { expect, test } from '../support/test';

test('the first question becomes the title', async ({ page, chat }) => {
  await chat.ask('Solve 2x+6=14');

  await expect(page.getByRole('heading', { name: 'Solve 2x+6=14' })).toBeVisible();
  await chat.getButton('Back').click();
  await expect(page.getByRole('button', { name: /^Solve 2x\+6=14/ })).toBeVisible();
});

test('a question over the limit shows the card and is not counted', async ({
  page,
  createAccount,
}) => {
  const account = await createAccount({ questionsUsed: 14 });
  // Without live updates, the app does not learn that another device used the last question.
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  const usageResponse = page.waitForResponse(/\/usage$/);
  const chat = await openNewChat(page, account);
  await usageResponse;
  await account.askQuestion('The fifteenth question');

  await chat.send('The sixteenth question');

  await expect(page.getByText("You've used today's 15 questions")).toBeVisible();
  await expect(page.getByText(/^They reset at \d+:\d\d/)).toBeVisible();
  await expect(page.getByText('Draft saved: The sixteenth question')).toBeVisible();
  expect(await account.getUsage()).toMatchObject({ questionsUsed: 15 });
});

test('a thumbs down is recorded and its icon stays filled', async ({ page, account }) => {
  await account.askQuestion('Why is the sky blue?');
  await account.openApp(page);
  const chat = new ChatPage(page);
  await chat.open('Why is the sky blue?');

  await chat.getButton('Thumbs down').click();
  const response = page.waitForResponse(
    item => item.url().endsWith('/feedback') && !!item.request().postData()?.includes('incorrect')
  );
  await chat.getButton('Incorrect').click();

  expect(await (await response).json()).toMatchObject({ reason: 'incorrect', status: 'new' });
  await page.reload();
  await chat.open('Why is the sky blue?');
  await expect(chat.getButton('Thumbs down, sent').locator('svg')).not.toHaveAttribute(
    'fill',
    'none'
  );
});

test('offline, messages are readable and Send is disabled', async ({
  page,
  context,
  request,
  account,
}) => {
  await account.askQuestion('3x - 4 = 11', 'math');
  await account.openApp(page);
  const chat = new ChatPage(page);
  await chat.open('3x - 4 = 11');
  await chat.getButton('Back').click();

  async function expectOfflineChat() {
    await chat.open('3x - 4 = 11');
    await chat.field.fill('Another question');
    await expect(page.getByRole('heading', { name: 'Answer: x = 5' })).toBeVisible();
    await expect(page.getByText("You're offline").filter({ visible: true })).toBeVisible();
    await expect(chat.getButton('Send')).toBeDisabled();
  }

  await context.setOffline(true);
  await expectOfflineChat();

  await test.step('also after a restart', async () => {
    // A phone has the app installed, so the preview's own files still load.
    await page.route(`${PREVIEW_URL}/**`, async route =>
      route.fulfill({ response: await request.get(route.request().url()) })
    );
    await page.reload();
    await expectOfflineChat();
  });
});

test('Correct marks the changed words and copies the clean text', async ({
  page,
  context,
  request,
  chat,
}) => {
  const corrected = 'She sent 3 invoices on 04.05.';
  await scriptModel(request, { match: 'She send 3 invoice', chunks: [corrected] });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await chat.selectMode('Correct');

  await chat.ask('She send 3 invoice on 04.05.');
  await chat.getButton('Copy').click();

  await expect(chat.lastAnswer.getByText('2 changes')).toBeVisible();
  await expect(chat.lastAnswer.getByText('send', { exact: true })).toHaveCSS(
    'text-decoration-line',
    'line-through'
  );
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(corrected);
});

test('a new chat keeps Send above the keyboard', async ({ page, chat }) => {
  await chat.selectMode('Math');

  await page.setViewportSize({ width: 360, height: 400 });
  await chat.field.fill('2x = 4\n'.repeat(6));

  await expect(chat.getButton('Send')).toBeInViewport({ ratio: 1 });
  await expect(chat.getButton('Power')).toBeInViewport({ ratio: 1 });
});
