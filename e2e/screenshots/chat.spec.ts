import type { Page } from '@playwright/test';

import type { Account } from '../support/account';
import { ChatPage, openNewChat } from '../support/chat';
import { PAUSE, scriptModel } from '../support/model';
import { captureState, captureStateAtAllWidths } from '../support/screenshots';
import { expect, test } from '../support/test';

/** What the keyboard leaves of a small phone's screen. */
const ABOVE_KEYBOARD = { width: 320, height: 300 };

const PENDULUM_ANSWER = [
  'For small swings the period depends only on the **length** and on gravity:\n\n',
  '$$T = 2\\pi\\sqrt{L/g}$$\n\nA longer pendulum travels further, ',
  'while gravity pulls it no harder.\n\n| Length | Period |\n| --- | --- |\n| 0.25 m | 1.0 s |\n',
  '| 1 m | 2.0 s |\n\n```python\nperiod = 2 * pi * sqrt(length / 9.81)\n```',
];

/** Moves the pointer away, so that no control shows its hover state. */
async function openChatWithoutHover(page: Page, account: Account) {
  const chat = await openNewChat(page, account);
  await page.mouse.move(0, 0);
  return chat;
}

test('composer', async ({ page, account }) => {
  const chat = await openChatWithoutHover(page, account);
  await captureStateAtAllWidths(page, 'chat-empty');

  await chat.selectMode('Translate');
  await chat.field.fill('Good morning. The parts arrived on Monday, and two of them were damaged.');
  await captureStateAtAllWidths(page, 'chat-translate');
  await chat.getButton('Translate to English').click();
  await captureState(page, 'chat-language-picker');
  await chat.getButton('Close').click();

  await chat.selectMode('Summarize');
  await chat.field.fill('The tenant gives three months of notice. '.repeat(100));
  await captureStateAtAllWidths(page, 'chat-too-long');

  await chat.selectMode('Ask');
  await page.route('**/messages', route => route.abort());
  await chat.send('Why is the sky blue?');
  await chat.getButton('Retry').waitFor();
  await captureState(page, 'chat-send-failed');
});

test('answer lifecycle and actions', async ({ page, context, request, account }) => {
  const question = 'Why does a longer pendulum swing more slowly?';
  const chat = await openChatWithoutHover(page, account);
  const script = await scriptModel(request, {
    match: question,
    chunks: [PAUSE, ...PENDULUM_ANSWER],
  });
  await chat.send(question);
  await chat.getButton('Stop').waitFor();
  await captureState(page, 'chat-typing');
  await script.resume();
  await chat.waitForAnswer();
  await captureStateAtAllWidths(page, 'chat-answer');

  await chat.getButton('Thumbs down').click();
  await captureState(page, 'chat-feedback');
  await chat.getButton('Other').click();
  await captureState(page, 'chat-feedback-other');
  await chat.getButton('Close').click();
  await chat.getButton('Select text').click();
  await captureState(page, 'chat-select-text');
  await chat.getButton('Close').click();
  await chat.getButton('Chat options').click();
  await captureState(page, 'chat-menu');
  await chat.getButton('Close').click();
  await chat.getButton('Edit question').click();
  await captureState(page, 'chat-editing');
  await chat.getButton('Cancel').click();

  await scriptModel(request, { match: question, chunks: [...PENDULUM_ANSWER.slice(0, 2), PAUSE] });
  await chat.getButton('Regenerate').click();
  await expect(chat.lastAnswer).toHaveText(/travels further,\W*$/);
  await captureState(page, 'chat-streaming');
  await context.setOffline(true);
  await captureState(page, 'chat-offline');
  await context.setOffline(false);
  await chat.getButton('Stop').click();
  await chat.waitForAnswer();
  await captureState(page, 'chat-stopped');
});

test('incomplete answers', async ({ page, request, account }) => {
  const chat = await openChatWithoutHover(page, account);
  const chunks = ['The Rhine rises in the Swiss Alps and flows north through'];
  await scriptModel(request, { match: 'Rhine', chunks, finishReason: 'length' });
  await chat.ask('Describe the course of the Rhine');
  await captureState(page, 'chat-truncated');

  await scriptModel(request, { match: 'Danube', status: 500 });
  await chat.ask('And the Danube?');
  await captureStateAtAllWidths(page, 'chat-failed');

  await chat.ask('And the Elbe?');
  await scriptModel(request, { match: 'Elbe', status: 500 });
  await chat.getButton('Regenerate').click();
  await chat.getButton('Retry').waitFor();
  await captureState(page, 'chat-regenerate-failed');
});

test('writing tools', async ({ page, request, account }) => {
  const chat = await openChatWithoutHover(page, account);
  async function revise(mode: string, original: string, revised: string) {
    await scriptModel(request, { match: original, chunks: [revised] });
    await chat.selectMode(mode);
    await chat.ask(original);
  }

  await revise(
    'Correct',
    'We recieved the parts on monday but two of them was damaged.',
    'We received the parts on Monday, but two of them were damaged.'
  );
  await captureStateAtAllWidths(page, 'chat-correct');
  await chat.getButton('Hide changes').click();
  await revise(
    'Paraphrase',
    'Please send 3 invoices by 04.05.',
    'Kindly send the invoices by 04.05.'
  );
  await captureState(page, 'chat-paraphrase-warning');
  await revise('Correct', 'ذهب الولد الى المدرسة صباحا.', 'ذهب الولد إلى المدرسة صباحا.');
  await revise('Correct', '我门明天去学校。', '我们明天去学校。');
  await captureState(page, 'chat-correct-scripts');

  await chat.selectMode('Summarize');
  await chat.ask('The tenant gives three months of notice. '.repeat(40));
  await page.getByRole('button', { name: /^Ad:/ }).waitFor();
  await captureState(page, 'chat-long-question-and-ad');
  await page.getByTestId('thread').evaluate(list => list.scrollBy(0, -500));
  await chat.getButton('Jump to latest').waitFor();
  await captureState(page, 'chat-jump-to-latest');
});

test('math', async ({ page, createAccount }) => {
  const chat = await openChatWithoutHover(page, await createAccount({ questionsUsed: 11 }));
  await chat.selectMode('Math');
  await chat.ask('Solve x² − 5x + 4 = 0');
  await captureStateAtAllWidths(page, 'chat-math');
  await chat.getButton('Edit question').click();
  await chat.field.fill('2x = 4\n'.repeat(6));
  await page.setViewportSize(ABOVE_KEYBOARD);
  await expect(chat.getButton('Send')).toBeInViewport({ ratio: 1 });
  await captureState(page, 'chat-above-keyboard');
  await page.setViewportSize({ width: 390, height: 844 });
  await chat.getButton('Cancel').click();
  await chat.getButton('Checked').click();
  await captureState(page, 'chat-math-checked');
  await chat.getButton('Close').click();

  await chat.ask('x + y = 5, x - y = 1');
  await captureState(page, 'chat-math-system');
  await chat.ask('(x - 1)/(x + 2) > 0');
  await captureState(page, 'chat-math-inequality');
  await chat.ask('2(x − 3) = 10\n2x − 3 = 10\nx = 6.5');
  await chat.getButton('Get more').waitFor();
  await captureStateAtAllWidths(page, 'chat-check-work-and-limit');
});

test('preview features', async ({ page, createAccount }) => {
  const account = await createAccount({
    plan: 'premium',
    previewFeatures: ['tutor_mode', 'practice'],
  });
  const chat = await openChatWithoutHover(page, account);
  await chat.selectMode('Math');
  await chat.ask('3x − 4 = 11');
  await chat.getButton('Show first step').click();
  await captureState(page, 'chat-tutor');

  await chat.getButton('Show all').click();
  await chat.getButton('Practice a similar problem').click();
  await chat.getButton('Check answer').waitFor();
  await captureState(page, 'chat-practice');
});

test('loading, error and deleted', async ({ page, account }) => {
  const { chatId } = await account.askQuestion('Physics lab');
  const failure = Promise.withResolvers<void>();
  await page.route('**/messages', route => failure.promise.then(() => route.abort()));
  await account.openApp(page);
  const chat = new ChatPage(page);

  await page.getByRole('button', { name: 'Physics lab' }).click();
  await page.getByLabel('Loading messages').waitFor();
  await captureState(page, 'chat-loading');

  failure.resolve();
  await chat.getButton('Retry').waitFor();
  await captureState(page, 'chat-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await chat.getButton('Retry').click();
  await chat.lastAnswer.waitFor();
  await account.callApi('DELETE', `/chats/${chatId}`);
  await page.getByText('This chat was deleted').waitFor();
  await captureState(page, 'chat-deleted');
});
