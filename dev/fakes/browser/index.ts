import { createHttpTransport } from '../../../src/api/transport';
import { unavailableBilling } from '../../../src/billing/unavailableBilling';
import type { AppServices, BillingService } from '../../../src/services';
import { createFakeAdSlot } from '../ads';
import { createDevelopmentBilling } from '../billing';
import { createFileStore } from './fileStore';
import { createIdentity } from './identity';
import { photoPicker } from './photoPicker';
import { recorder } from './recorder';
import { getSimulation } from './simulation';
import { keyValueStore, tokenStore } from './storage';
import { clipboard, network, permissions, photoLibrary, share } from './system';

function createBilling(apiUrl: string): BillingService {
  switch (getSimulation('billing')) {
    case 'unavailable':
      return unavailableBilling;
    case 'loading':
      return { ...unavailableBilling, getPlans: () => new Promise(() => {}) };
    case 'failed':
      return { ...unavailableBilling, getPlans: () => Promise.reject(new Error('store is down')) };
    default:
      return createDevelopmentBilling(apiUrl);
  }
}

/** Services for the browser preview: the real server, with browser stand-ins for the device. */
export function createBrowserServices(apiUrl: string): AppServices {
  return {
    transport: createHttpTransport(apiUrl),
    tokenStore,
    keyValueStore,
    network,
    clipboard,
    share,
    permissions,
    photoPicker,
    recorder,
    photoLibrary,
    fileStore: createFileStore(apiUrl),
    identity: createIdentity(apiUrl),
    billing: createBilling(apiUrl),
    ads: createFakeAdSlot(() => getSimulation('ads') === 'failed'),
  };
}
