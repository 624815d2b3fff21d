import { test as base, expect } from '@playwright/test';

import { Account, type AccountOptions } from './account';

interface Fixtures {
  createAccount: (options?: AccountOptions) => Promise<Account>;
  failOnPageError: void;
}

export const test = base.extend<Fixtures>({
  createAccount: ({ request }, provide) => provide(options => Account.create(request, options)),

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
