import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { FakeBillingService } from '../../dev/fakes/billing/FakeBillingService';
import { createInMemoryApi, createUser, pressButton, renderApp } from '../../dev/testing';

async function renderPaywall(prepareBilling = async (_billing, _api) => {}) {
  const api = createInMemoryApi();
  const billing = new FakeBillingService(api.billing);
  await prepareBilling(billing, api);
  return renderApp({ api, services: { billing }, route: { name: 'Paywall' } });
}

test('the yearly plan is preselected and shows its saving', async () => {
  await renderPaywall();

  expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(
    'Yearly$59.99Save 37%'
  );
});

test('buying the chosen plan closes the paywall', async () => {
  const { api, getCurrentRoute } = await renderPaywall();
  await userEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));

  await pressButton('Continue with monthly');

  await waitFor(() => expect(getCurrentRoute().name).toBe('ChatList'));
  expect(api.billing.subscription.interval).toBe('month');
});

test('a cancelled checkout shows no error', async () => {
  const { api } = await renderPaywall();
  api.billing.checkoutOutcome = 'cancelled';

  await pressButton('Continue with yearly');

  await screen.findByRole('button', { name: 'Continue with yearly', busy: false });
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a declined payment is explained', async () => {
  const { api } = await renderPaywall();
  api.billing.checkoutOutcome = 'declined';

  await pressButton('Continue with yearly');

  expect(await screen.findByText(/payment was declined/)).toBeOnTheScreen();
});

test('a purchase that the server has not confirmed cannot be repeated', async () => {
  const { api } = await renderPaywall();
  jest.spyOn(api.billing, 'reportPayment').mockResolvedValue();

  await pressButton('Continue with yearly');

  await screen.findByText(/confirming your purchase/);
  expect(screen.queryByRole('button', { name: 'Continue with yearly' })).toBeNull();
});

test("Restore applies the store account's earlier purchase", async () => {
  const { getCurrentRoute } = await renderPaywall(async (billing, api) => {
    const { token, user } = api.createSession(createUser());
    const [plan] = await billing.getPlans();
    await billing.purchase(plan, { token, userId: user.id });
  });

  await pressButton('Restore');

  await waitFor(() => expect(getCurrentRoute().name).toBe('ChatList'));
});

test('Restore says when there is no purchase', async () => {
  await renderPaywall();

  await pressButton('Restore');

  expect(await screen.findByText('No purchase found to restore')).toBeOnTheScreen();
});

test('Retry loads the prices after a failure', async () => {
  await renderPaywall(async billing => {
    jest.spyOn(billing, 'getPlans').mockRejectedValueOnce(new Error('store is unreachable'));
  });

  await pressButton('Retry');

  expect(await screen.findByText('$7.99')).toBeOnTheScreen();
});

test('buying is disabled offline', async () => {
  const { setOnline } = await renderPaywall();

  await setOnline(false);

  expect(await screen.findByRole('button', { name: 'Continue with yearly' })).toBeDisabled();
});

test('the release build shows the comparison and says that purchases are not available', async () => {
  await renderApp({ route: { name: 'Paywall' } });

  expect(await screen.findByText(/Purchases aren't available yet/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Questions a day: 15 on Free, 300 on Premium')).toBeOnTheScreen();
});
