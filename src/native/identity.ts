import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin, statusCodes } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import type { IdentityProvider, IdentityResult, IdentityService } from '../services';
import type { BuildConfig } from './buildConfig';
import { getErrorCode } from './errors';

type GoogleConfig = Pick<BuildConfig, 'googleWebClientId' | 'googleIosClientId'>;

async function signInWithApple(): Promise<IdentityResult> {
  try {
    // The library generates the nonce, sends Apple its SHA-256 digest and returns the raw value.
    const { identityToken, authorizationCode, nonce } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('Apple returned no identityToken or authorizationCode');
    }
    const credential = { provider: 'apple', identityToken, authorizationCode, nonce } as const;
    return { status: 'authorized', credential };
  } catch (error) {
    switch (getErrorCode(error)) {
      case appleAuth.Error.CANCELED:
        return { status: 'cancelled' };
      // iOS reports UNKNOWN when the device is not signed in to an Apple Account.
      case appleAuth.Error.UNKNOWN:
        return { status: 'unavailable' };
      default:
        throw error;
    }
  }
}

async function signInWithGoogle(config: GoogleConfig): Promise<IdentityResult> {
  GoogleSignin.configure({
    webClientId: config.googleWebClientId,
    iosClientId: config.googleIosClientId,
  });
  try {
    await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') {
      return { status: 'cancelled' };
    }
    // Lemma keeps its own session. Without this, Android skips the account chooser next time.
    await GoogleSignin.signOut();
    const { idToken } = response.data;
    if (!idToken) {
      throw new Error(`Google returned no idToken for webClientId ${config.googleWebClientId}`);
    }
    return { status: 'authorized', credential: { provider: 'google', identityToken: idToken } };
  } catch (error) {
    if (getErrorCode(error) === statusCodes.PLAY_SERVICES_NOT_AVAILABLE) {
      return { status: 'unavailable' };
    }
    throw error;
  }
}

/** Offers Apple on iOS only, and Google when the build has this platform's client ids. */
export function createIdentity(config: GoogleConfig): IdentityService {
  const availableProviders: IdentityProvider[] = [];
  if (appleAuth.isSupported) {
    availableProviders.push('apple');
  }
  if (config.googleWebClientId && (Platform.OS === 'android' || config.googleIosClientId)) {
    availableProviders.push('google');
  }
  return {
    availableProviders,
    signIn: provider => (provider === 'apple' ? signInWithApple() : signInWithGoogle(config)),
  };
}
