import type { Schemas } from '../../../src/api';
import type { BillingPlan, BillingSession } from '../../../src/services';
import type { CheckoutOutcome, FakeStore } from '../../fakes/billing/FakeBillingService';
import { getOrFail, type InMemoryApi } from '../InMemoryApi';

type Subscription = Schemas['Subscription'];

export function createSubscription(fields: Partial<Subscription> = {}): Subscription {
  const periodEnd = '2099-03-15T12:00:00Z';
  return {
    status: 'active',
    interval: 'month',
    currentPeriodEnd: periodEnd,
    premiumUntil: periodEnd,
    willRenew: true,
    ...fields,
  };
}

/** Holds the subscription. Pass it to a FakeBillingService so that purchases reach the API. */
class InMemoryStore implements FakeStore {
  subscription: Subscription | null = null;
  checkoutOutcome: CheckoutOutcome = 'purchased';

  constructor(private readonly api: InMemoryApi) {}

  async openCheckout() {
    return this.checkoutOutcome;
  }

  async reportPayment(interval: BillingPlan['interval'], { userId }: BillingSession) {
    this.subscription = createSubscription({ interval });
    this.api.users.set(userId, { ...getOrFail(this.api.users, userId), plan: 'premium' });
  }

  async reportRenewal(willRenew: boolean) {
    this.subscription = createSubscription({ ...this.subscription, willRenew });
  }
}

export function registerBillingRoutes(api: InMemoryApi) {
  const store = new InMemoryStore(api);
  api.route('get', '/subscription', () => ({ subscription: store.subscription }));
  return store;
}
