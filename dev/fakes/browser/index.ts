import { createHttpTransport } from '../../../src/api/transport';
import { unavailableBilling } from '../../../src/billing/unavailableBilling';
import type { AppServices } from '../../../src/services';
import { createFakeAdSlot } from '../ads';
import { createDevelopmentBilling } from '../billing';
import { createFileStore } from './fileStore';
import { createIdentity } from './identity';
import { photoPicker } from './photoPicker';
import { recorder } from './recorder';
import { getSimulation } from './simulation';
import { keyValueStore, tokenStore } from './storage';
import { clipboard, network, permissions, photoLibrary, share } from './system';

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
    billing:
      getSimulation('billing') === 'unavailable'
        ? unavailableBilling
        : createDevelopmentBilling(apiUrl),
    ads: createFakeAdSlot(() => getSimulation('ads') === 'failed'),
  };
}
