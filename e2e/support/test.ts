import { test as base, expect } from '@playwright/test';

import { Account, type AccountOptions } from './account';
import { openNewChat, type ChatPage } from './chat';

interface Fixtures {
  createAccount: (options?: AccountOptions) => Promise<Account>;
  /** A guest on the free plan. */
  account: Account;
  /** An empty chat of `account`, open in `page`. */
  chat: ChatPage;
  failOnPageError: void;
}

export const test = base.extend<Fixtures>({
  createAccount: ({ request }, provide) => provide(options => Account.create(request, options)),
  account: async ({ createAccount }, provide) => provide(await createAccount()),
  chat: async ({ page, account }, provide) => provide(await openNewChat(page, account)),

  failOnPageError: [
    async ({ page }, runTest) => {
      const errors: Error[] = [];
      page.on('pageerror', error => errors.push(error));
      await runTest();
      expect(errors, 'uncaught errors in the app').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
