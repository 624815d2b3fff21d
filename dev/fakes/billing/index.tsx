import type { BillingService, BillingSession } from '../../../src/services';
import { showOverlay } from '../overlay';
import { CheckoutDialog } from './CheckoutDialog';
import { FakeBillingService, type CheckoutOutcome } from './FakeBillingService';

const STORE_DELAY_MS = 500;

/** Billing for debug builds and the preview. It pays through routes that only server/dev has. */
export function createDevelopmentBilling(apiUrl: string): BillingService {
  async function notifyServer(path: string, body: object, { token }: BillingSession) {
    await new Promise<void>(resolve => setTimeout(resolve, STORE_DELAY_MS));
    const response = await fetch(`${apiUrl}/dev/checkout/${path}`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`POST /dev/checkout/${path} returned ${response.status}`);
    }
  }

  return new FakeBillingService({
    openCheckout: plan =>
      showOverlay<CheckoutOutcome>(close => <CheckoutDialog plan={plan} onClose={close} />),
    reportPayment: (interval, session) => notifyServer('payments', { interval }, session),
    reportRenewal: (willRenew, session) => notifyServer('renewal', { willRenew }, session),
  });
}
