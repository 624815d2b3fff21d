import { expect, request } from '@playwright/test';

import { Account } from './account';

/** The API answers `/health` before the workers have started their solvers. */
export default async function waitForWorkers() {
  const context = await request.newContext({ timeout: 60_000 });
  for (const plan of ['free', 'premium'] as const) {
    const account = await Account.create(context, { plan });
    await expect
      .poll(async () => (await account.askQuestion('1+1', 'math')).status, { timeout: 120_000 })
      .toBe('done');
  }
  await context.dispose();
}
