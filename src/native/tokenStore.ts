import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { TokenStore } from '../services';

const SERVICE = 'app.lemma.mobile.session';

/** The iOS keychain outlives an uninstall and AsyncStorage does not, so this key detects one. */
const INSTALLATION_KEY = 'device/isKeychainInitialized';

export const tokenStore: TokenStore = {
  async getToken() {
    if (!(await AsyncStorage.getItem(INSTALLATION_KEY))) {
      await tokenStore.clearToken();
      return null;
    }
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword('session', token, { service: SERVICE, accessible });
    await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
  },

  async clearToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
