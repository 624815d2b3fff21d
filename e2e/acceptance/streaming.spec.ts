import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { ChatPage } from '../support/chat';
import { PAUSE, scriptModel } from '../support/model';
import { expect, test as base } from '../support/test';

const WORDS = Array.from({ length: 100 }, (_value, index) => `word${index + 1} `);
const LINES = Array.from({ length: 80 }, (_value, index) => `Line ${index + 1}.\n\n`);

const test = base.extend<{ question: string }>({
  // Unique, so that no other test takes this test's scripted reply.
  question: ({ account }, provide) => provide(`Count ${account.session.user.id.slice(0, 8)}`),
});

test('Stop keeps the partial answer', async ({ chat, request, question }) => {
  await scriptModel(request, { match: question, chunks: ['The start', PAUSE, ' and the rest'] });
  await chat.send(question);
  await expect(chat.lastAnswer).toContainText('The start');

  await chat.getButton('Stop').click();

  await expect(chat.lastAnswer).toHaveText('The startYou stopped this answer');
});

test('Retry answers a failed question, which counts once', async ({
  chat,
  request,
  question,
  account,
}) => {
  await scriptModel(request, { match: question, chunks: ['Half'], finishReason: null });
  await chat.ask(question);
  await scriptModel(request, { match: question, chunks: ['The whole answer'] });

  await chat.getButton('Retry').click();

  await expect(chat.lastAnswer).toHaveText('The whole answer');
  expect(await account.getUsage()).toMatchObject({ questionsUsed: 1 });
});

test.describe('an interrupted stream shows each word once', () => {
  const chunks = [...WORDS.slice(0, 20), PAUSE, ...WORDS.slice(20)];

  test('after the network is lost', async ({ context, chat, request, question, account }) => {
    const script = await scriptModel(request, { match: question, chunks });
    await chat.send(question);
    await expect(chat.lastAnswer).toContainText('word20');

    await context.setOffline(true);
    await expect(chat.lastAnswer).toContainText("Continues when you're back online");
    await script.resume();
    await context.setOffline(false);

    await chat.waitForAnswer();
    await expect(chat.lastAnswer).toHaveText(WORDS.join('').trim());
    expect(await account.getUsage()).toMatchObject({ questionsUsed: 1 });
  });

  test('after the app restarts', async ({ page, chat, request, question, account }) => {
    const script = await scriptModel(request, { match: question, chunks });
    await chat.send(question);
    await expect(chat.lastAnswer).toContainText('word20');

    await page.reload();
    await chat.open(question);
    await expect(chat.lastAnswer).toContainText('word20');
    await script.resume();

    await chat.waitForAnswer();
    await expect(chat.lastAnswer).toHaveText(WORDS.join('').trim());
    expect(await account.getUsage()).toMatchObject({ questionsUsed: 1 });
  });
});

test('Continue extends an answer that reached the output limit', async ({
  chat,
  request,
  question,
}) => {
  await scriptModel(request, { match: question, chunks: ['Divide both'], finishReason: 'length' });
  await chat.ask(question);

  await chat.getButton('Continue').click();

  await expect(chat.getButton('Continue')).toBeHidden();
  await chat.waitForAnswer();
  await expect(chat.answers).toHaveText([/^Divide both.+/]);
});

test('requests no image that an answer links to', async ({ chat, request, question }) => {
  const requestedUrls: unknown[] = [];
  const imageServer = createServer((imageRequest, response) => {
    requestedUrls.push(imageRequest.url);
    response.end();
  }).listen(0, '127.0.0.1');
  await once(imageServer, 'listening');
  const url = `http://127.0.0.1:${(imageServer.address() as AddressInfo).port}/a.png?text=salary`;
  await scriptModel(request, {
    match: question,
    chunks: [`![Sales chart](${url})\n\n`, `<img src="${url}">`],
  });

  await chat.ask(question).finally(() => imageServer.close());

  await expect(chat.lastAnswer).toContainText('Sales chart');
  await expect(chat.lastAnswer.locator('img')).toHaveCount(0);
  expect(requestedUrls).toEqual([]);
});

test('leaves the reader at the start of a long math answer', async ({
  chat,
  request,
  question,
}) => {
  await chat.ask('An earlier question');
  await scriptModel(request, { match: question, chunks: LINES });
  await chat.selectMode('Math');

  await chat.ask(question);

  await expect(chat.getButton('Jump to latest')).toBeVisible();
  await expect(chat.questions.getByText(question)).toBeInViewport();
  await expect(chat.answers.getByText('Line 1.')).toBeInViewport();
});

test('follows a stream only while the reader is at the bottom', async ({
  chat,
  request,
  question,
}) => {
  const chunks = [...LINES.slice(0, 30), PAUSE, ...LINES.slice(30)];
  const script = await scriptModel(request, { match: question, chunks, delayMs: 10 });
  await chat.send(question);
  await expect(chat.lastAnswer.getByText('Line 30.')).toBeInViewport();
  const thirdLine = chat.lastAnswer.getByText('Line 3.');
  await thirdLine.scrollIntoViewIfNeeded();
  await chat.getButton('Jump to latest').waitFor();
  const position = await thirdLine.boundingBox();

  await script.resume();
  await chat.waitForAnswer();

  expect(await thirdLine.boundingBox()).toEqual(position);
  await chat.getButton('Jump to latest').click();
  await expect(chat.lastAnswer.getByText('Line 80.')).toBeInViewport();
});

test('opens a long chat at its end and pages back to its start', async ({
  page,
  createAccount,
}) => {
  const account = await createAccount({ plan: 'premium' });
  const chatId = randomUUID();
  for (let number = 1; number <= 20; number++) {
    await account.askQuestion(`${number} + 1`, 'math', chatId);
  }
  await account.openApp(page);
  const chat = new ChatPage(page);

  await chat.open('1 + 1');

  await expect(page.getByRole('heading', { name: 'Answer: 21' })).toBeInViewport();
  await expect(async () => {
    await page.getByTestId('thread').evaluate(list => list.scrollBy(0, -2000));
    await expect(chat.questions.getByText('1 + 1', { exact: true })).toBeInViewport({
      timeout: 200,
    });
  }).toPass({ intervals: [0] });
});
