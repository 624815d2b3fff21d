// Hermes has no `crypto.getRandomValues`, which uuid needs.
import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';

import { createHttpTransport } from '../api/transport';
import type { AppServices } from '../services';
import type { BuildConfig } from './buildConfig';
import { createFileStore } from './fileStore';
import { createIdentity } from './identity';
import { createNetwork } from './network';
import { permissions } from './permissions';
import { photoLibrary } from './photoLibrary';
import { photoPicker } from './photoPicker';
import { recorder } from './recorder';
import { share } from './share';
import { tokenStore } from './tokenStore';

export { getBuildConfig } from './buildConfig';

/** The phone's services, except billing and ads, which each entry point chooses. */
export function createNativeServices(config: BuildConfig): Omit<AppServices, 'billing' | 'ads'> {
  return {
    transport: createHttpTransport(config.apiUrl),
    tokenStore,
    // The default instance, unlike `createAsyncStorage`, excludes itself from iCloud backups.
    keyValueStore: AsyncStorage,
    network: createNetwork(),
    clipboard: { copyText: async text => Clipboard.setString(text) },
    share,
    permissions,
    photoPicker,
    recorder,
    photoLibrary,
    fileStore: createFileStore(config.apiUrl),
    identity: createIdentity(config),
  };
}
