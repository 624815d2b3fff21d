import type { Page } from '@playwright/test';

import type { AccountOptions } from '../support/account';
import { createEmail } from '../support/accountScreens';
import { pressButton } from '../support/controls';
import { captureState, captureStateAtAllWidths } from '../support/screenshots';
import { test } from '../support/test';

const SUBSCRIPTIONS: Record<string, AccountOptions> = {
  none: {},
  trialing: { plan: 'premium', subscriptionStatus: 'trialing', remainingDays: 7 },
  'past-due': { plan: 'premium', subscriptionStatus: 'past_due', remainingDays: -1 },
  expired: { plan: 'premium', remainingDays: -1 },
};

/** The text that identifies each simulated state of the store. */
const STORE_STATES = {
  unavailable: 'available yet',
  loading: 'Loading prices',
  failed: 'load the prices',
};

async function openSubscription(page: Page) {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Manage subscription');
}

test('paywall', async ({ page, context, createAccount }) => {
  await (await createAccount({ email: createEmail() })).openApp(page);
  await pressButton(page, /^Ad:/);
  await page.getByText('Continue with yearly').waitFor();
  await captureStateAtAllWidths(page, 'paywall');

  await pressButton(page, 'Continue with yearly');
  await captureState(page, 'paywall-test-checkout');
  await pressButton(page, 'Decline payment');
  await page.getByText('payment was declined').waitFor();
  await captureState(page, 'paywall-declined');

  await pressButton(page, 'Continue with yearly');
  await pressButton(page, 'Cancel');
  await context.setOffline(true);
  await page.getByText('Go online').waitFor();
  await captureState(page, 'paywall-offline');
});

test('paywall of a guest whose purchase is not confirmed yet', async ({ page, account }) => {
  await page.route('**/dev/checkout/payments', route => route.fulfill({ status: 204 }));
  await account.openApp(page);
  await pressButton(page, /^Ad:/);
  await pressButton(page, 'Continue with yearly');
  await pressButton(page, /^Pay/);
  await page.getByText('confirming your purchase').waitFor();
  await captureState(page, 'paywall-confirming');
});

for (const [state, text] of Object.entries(STORE_STATES)) {
  test(`paywall: store ${state}`, async ({ page, account }) => {
    await page.addInitScript(value => localStorage.setItem('simulate.billing', value), state);
    await account.openApp(page);
    await pressButton(page, /^Ad:/);
    await page.getByText(text).or(page.getByLabel(text)).waitFor();
    await captureState(page, `paywall-${state}`);
  });
}

test('active subscription and its cancellation', async ({ page, createAccount }) => {
  await (await createAccount({ plan: 'premium' })).openApp(page);
  await openSubscription(page);
  await page.getByText('Renews on').waitFor();
  await captureStateAtAllWidths(page, 'subscription-active');

  await pressButton(page, 'Cancel subscription');
  await captureState(page, 'subscription-cancel');
  await pressButton(page, 'Cancel Premium');
  await page.getByText('Turn renewal on').waitFor();
  await captureState(page, 'subscription-not-renewing');
});

for (const [name, options] of Object.entries(SUBSCRIPTIONS)) {
  test(`subscription: ${name}`, async ({ page, createAccount }) => {
    await (await createAccount(options)).openApp(page);
    await openSubscription(page);
    await page.getByText("What's included").waitFor();
    await captureState(page, `subscription-${name}`);
  });
}

test('subscription that is loading or has failed', async ({ page, account }) => {
  await page.route('**/subscription', route => route.abort());
  await account.openApp(page);
  await openSubscription(page);
  await page.getByText('Retry').waitFor();
  await captureState(page, 'subscription-error');

  await page.route('**/subscription', () => {});
  await pressButton(page, 'Retry');
  await page.getByLabel('Loading subscription').waitFor();
  await captureState(page, 'subscription-loading');
});
