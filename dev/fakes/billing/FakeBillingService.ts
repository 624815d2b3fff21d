import type {
  AutoRenewResult,
  BillingPlan,
  BillingService,
  BillingSession,
  Entitlement,
  PurchaseResult,
  RestoreResult,
} from '../../../src/services';

export type CheckoutOutcome = 'purchased' | 'cancelled' | 'declined';

/** The store's checkout screen, and its notifications to Lemma's server. */
export interface FakeStore {
  openCheckout(plan: BillingPlan): Promise<CheckoutOutcome>;
  reportPayment(interval: BillingPlan['interval'], session: BillingSession): Promise<void>;
  reportRenewal(willRenew: boolean, session: BillingSession): Promise<void>;
}

const MONTHLY_PLAN: BillingPlan = {
  id: 'monthly',
  interval: 'month',
  price: 7.99,
  currencyCode: 'USD',
};
const YEARLY_PLAN: BillingPlan = {
  id: 'yearly',
  interval: 'year',
  price: 59.99,
  currencyCode: 'USD',
};

export class FakeBillingService implements BillingService {
  /** The store account's purchase. It lasts until the app restarts. */
  private lastPurchase: { plan: BillingPlan; userId: string } | null = null;

  constructor(private readonly store: FakeStore) {}

  async getPlans(): Promise<BillingPlan[]> {
    return [MONTHLY_PLAN, YEARLY_PLAN];
  }

  async purchase(plan: BillingPlan, session: BillingSession): Promise<PurchaseResult> {
    const status = await this.store.openCheckout(plan);
    if (status === 'purchased') {
      await this.grantPlan(plan, session);
    }
    return { status };
  }

  async restore(session: BillingSession): Promise<RestoreResult> {
    if (!this.lastPurchase) {
      return { status: 'notFound' };
    }
    await this.grantPlan(this.lastPurchase.plan, session);
    return { status: 'restored' };
  }

  async getEntitlement({ userId }: BillingSession): Promise<Entitlement> {
    return { status: this.lastPurchase?.userId === userId ? 'active' : 'none' };
  }

  async setAutoRenew(isEnabled: boolean, session: BillingSession): Promise<AutoRenewResult> {
    await this.store.reportRenewal(isEnabled, session);
    return { status: 'updated' };
  }

  updatePayment(session: BillingSession): Promise<PurchaseResult> {
    return this.purchase(this.lastPurchase?.plan ?? MONTHLY_PLAN, session);
  }

  private async grantPlan(plan: BillingPlan, session: BillingSession): Promise<void> {
    await this.store.reportPayment(plan.interval, session);
    this.lastPurchase = { plan, userId: session.userId };
  }
}
