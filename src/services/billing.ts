export interface BillingSession {
  userId: string;
  token: string;
}

export interface BillingPlan {
  id: string;
  interval: 'month' | 'year';
  /** Price per interval in major units, such as 7.99. */
  price: number;
  /** ISO 4217 code. */
  currencyCode: string;
}

export type PurchaseResult =
  | { status: 'purchased' }
  | { status: 'cancelled' }
  | { status: 'declined' }
  | { status: 'unavailable' };

export type RestoreResult = { status: 'restored' } | { status: 'notFound' };

export type AutoRenewResult = { status: 'updated' } | { status: 'unavailable' };

/** The store's view of the subscription. The server alone decides the user's plan. */
export type Entitlement = { status: 'active' } | { status: 'none' };

export interface BillingService {
  /** An empty list means that purchases are not available. */
  getPlans(): Promise<BillingPlan[]>;
  /** Opens checkout and resolves when it closes. */
  purchase(plan: BillingPlan, session: BillingSession): Promise<PurchaseResult>;
  restore(session: BillingSession): Promise<RestoreResult>;
  getEntitlement(session: BillingSession): Promise<Entitlement>;
  /** Cancels or resumes renewal at the store, which then informs the server. */
  setAutoRenew(isEnabled: boolean, session: BillingSession): Promise<AutoRenewResult>;
  /** Opens checkout to settle a failed renewal. */
  updatePayment(session: BillingSession): Promise<PurchaseResult>;
}
