import { placeholderAdSlot } from '../../../src/ads/placeholderAdSlot';
import { unavailableBilling } from '../../../src/billing/unavailableBilling';
import type { AppServices } from '../../../src/services';
import { FakePhotoLibrary, FakePhotoPicker, FakeRecorder } from './media';
import { InMemoryFileStore, InMemoryKeyValueStore, InMemoryTokenStore } from './storage';
import { FakeClipboard, FakeIdentity, FakeNetwork, FakePermissions, FakeShare } from './system';

type SuppliedServices = Pick<AppServices, 'transport'> &
  Partial<Pick<AppServices, 'billing' | 'ads'>>;

/** Services for Jest. A test scripts and inspects each fake through its public fields. */
export function createInMemoryServices(supplied: SuppliedServices) {
  return {
    tokenStore: new InMemoryTokenStore(),
    keyValueStore: new InMemoryKeyValueStore(),
    network: new FakeNetwork(),
    clipboard: new FakeClipboard(),
    share: new FakeShare(),
    permissions: new FakePermissions(),
    photoPicker: new FakePhotoPicker(),
    recorder: new FakeRecorder(),
    photoLibrary: new FakePhotoLibrary(),
    fileStore: new InMemoryFileStore(),
    identity: new FakeIdentity(),
    billing: unavailableBilling,
    ads: placeholderAdSlot,
    ...supplied,
  } satisfies AppServices;
}

export type InMemoryServices = ReturnType<typeof createInMemoryServices>;
