export type IdentityProvider = 'apple' | 'google';

export type IdentityCredential =
  | {
      provider: 'apple';
      identityToken: string;
      authorizationCode: string;
      /** The raw nonce. The token's `nonce` claim is its SHA-256 digest in hex. */
      nonce: string;
    }
  | { provider: 'google'; identityToken: string };

/** `unavailable` means, for example, that Google Play services are missing. */
export type IdentityResult =
  | { status: 'authorized'; credential: IdentityCredential }
  | { status: 'cancelled' }
  | { status: 'unavailable' };

export interface IdentityService {
  /** The providers that this platform and build configuration support. */
  availableProviders: readonly IdentityProvider[];
  signIn(provider: IdentityProvider): Promise<IdentityResult>;
}
