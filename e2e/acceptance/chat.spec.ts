import { ChatPage } from '../support/chat';
import { expect, test } from '../support/test';

test('check 2: the first question becomes the title', async ({ page, createAccount }) => {
  await (await createAccount()).openApp(page);
  const chat = new ChatPage(page);
  await chat.openNew();

  await chat.ask('Solve 2x+6=14');

  await expect(page.getByRole('heading', { name: 'Solve 2x+6=14' })).toBeVisible();
  await chat.getButton('Back').click();
  await expect(page.getByRole('button', { name: /^Solve 2x\+6=14/ })).toBeVisible();
});
