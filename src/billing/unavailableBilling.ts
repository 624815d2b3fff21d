import type { BillingService } from '../services';

/** The release build's billing until a store is connected: it offers no plans. */
export const unavailableBilling: BillingService = {
  getPlans: async () => [],
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'notFound' }),
  getEntitlement: async () => ({ status: 'none' }),
  setAutoRenew: async () => ({ status: 'unavailable' }),
  updatePayment: async () => ({ status: 'unavailable' }),
};
