import type { BillingPlan } from '../services';

const MONTHS_PER_YEAR = 12;

export const INTERVAL_NAMES = { month: 'Monthly', year: 'Yearly' } as const;

export function formatPrice({ price, currencyCode }: BillingPlan): string {
  return new Intl.NumberFormat(undefined, { style: 'currency', currency: currencyCode }).format(
    price
  );
}

/** How much cheaper `plan` is than paying monthly, rounded down so that it never overstates. */
export function getSavingPercentage(plan: BillingPlan, plans: BillingPlan[]): number {
  const monthlyPlan = plans.find(({ interval }) => interval === 'month');
  if (plan.interval === 'month' || !monthlyPlan) {
    return 0;
  }
  return Math.floor(100 * (1 - plan.price / (monthlyPlan.price * MONTHS_PER_YEAR)));
}
