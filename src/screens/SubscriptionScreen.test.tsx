import { screen } from '@testing-library/react-native';

import { createSubscription } from '../../dev/api/routes/billing';
import { FakeBillingService } from '../../dev/fakes/billing/FakeBillingService';
import { createInMemoryApi, pressButton, renderWithProviders } from '../../dev/testing';
import { SubscriptionScreen } from './SubscriptionScreen';

function renderSubscription(fields, api = createInMemoryApi()) {
  api.billing.subscription = fields && createSubscription(fields);
  const services = { billing: new FakeBillingService(api.billing) };
  return renderWithProviders(<SubscriptionScreen />, { api, services });
}

test.each([
  [{ status: 'active' }, 'Active', /^Renews on .*2099/],
  [{ status: 'trialing' }, 'Free trial', /^Your first payment is on .*2099/],
  [{ status: 'past_due' }, 'Payment problem', /Update it by .*2099/],
  [{ status: 'canceled', premiumUntil: null }, 'Canceled', /^Premium has ended/],
  [{ status: 'expired', premiumUntil: null }, 'Expired', /^Premium has ended/],
])('describes %j', async (fields, expectedLabel, expectedMessage) => {
  await renderSubscription(fields);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a user without a subscription is offered the plans', async () => {
  const { getCurrentRoute } = await renderSubscription(null);

  await pressButton('See plans');

  expect(getCurrentRoute().name).toBe('Paywall');
});

test('cancelling keeps Premium until the period ends', async () => {
  await renderSubscription({});
  await pressButton('Cancel subscription');

  await pressButton('Cancel Premium');

  expect(await screen.findByText(/then move to the free plan/)).toBeOnTheScreen();
});

test('a failed cancellation is reported', async () => {
  const { api } = await renderSubscription({});
  jest.spyOn(api.billing, 'reportRenewal').mockRejectedValue(new Error('store is unreachable'));
  await pressButton('Cancel subscription');

  await pressButton('Cancel Premium');

  expect(await screen.findByText(/Couldn't finish with the store/)).toBeOnTheScreen();
});

test('renewal can be turned on again', async () => {
  await renderSubscription({ willRenew: false });

  await pressButton('Turn renewal on');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('a new payment resolves a payment problem', async () => {
  await renderSubscription({ status: 'past_due' });

  await pressButton('Update payment');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('Retry loads the subscription after a failure', async () => {
  const api = createInMemoryApi();
  api.failNext('get', '/subscription');
  await renderSubscription({}, api);

  await pressButton('Retry');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});
