import { createContext, useContext, type ReactNode } from 'react';

import type { ApiTransport } from '../api/transport';
import type { AdSlot } from './ads';
import type { BillingService } from './billing';
import type { ClipboardService } from './clipboard';
import type { FileStore } from './fileStore';
import type { IdentityService } from './identity';
import type { NetworkService } from './network';
import type { PermissionService } from './permissions';
import type { PhotoLibrary } from './photoLibrary';
import type { PhotoPicker } from './photoPicker';
import type { Recorder } from './recorder';
import type { ShareService } from './share';
import type { KeyValueStore, TokenStore } from './storage';

/**
 * Everything outside the JavaScript runtime that the app uses; each entry point passes one in.
 * Expected outcomes (cancel, denial, missing hardware) are results. Any other failure rejects.
 */
export interface AppServices {
  transport: ApiTransport;
  tokenStore: TokenStore;
  keyValueStore: KeyValueStore;
  network: NetworkService;
  clipboard: ClipboardService;
  share: ShareService;
  permissions: PermissionService;
  photoPicker: PhotoPicker;
  recorder: Recorder;
  photoLibrary: PhotoLibrary;
  fileStore: FileStore;
  identity: IdentityService;
  billing: BillingService;
  ads: AdSlot;
}

interface ServicesProviderProps {
  services: AppServices;
  children: ReactNode;
}

const ServicesContext = createContext<AppServices | null>(null);

export function ServicesProvider({ services, children }: ServicesProviderProps) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices must be called inside a ServicesProvider');
  }
  return services;
}
