import type { IdentityService } from '../../../src/services';
import { getSimulation } from './simulation';

interface IssuedTokens {
  identityToken: string;
  authorizationCode: string;
}

/** Gets signed tokens from the development server's stand-in for Apple and Google. */
export function createIdentity(apiUrl: string): IdentityService {
  return {
    availableProviders: ['apple', 'google'],

    async signIn(provider) {
      const simulatedStatus = getSimulation('identity');
      if (simulatedStatus) {
        return { status: simulatedStatus };
      }
      const email = getSimulation('identityEmail') ?? `${provider}.user@example.com`;
      const nonce = crypto.randomUUID();
      const response = await fetch(`${apiUrl}/dev/identity-tokens`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ provider, email, nonce: provider === 'apple' ? nonce : undefined }),
      });
      if (!response.ok) {
        throw new Error(`POST /dev/identity-tokens returned ${response.status}`);
      }
      const { identityToken, authorizationCode } = (await response.json()) as IssuedTokens;
      return {
        status: 'authorized',
        credential:
          provider === 'apple'
            ? { provider, identityToken, authorizationCode, nonce }
            : { provider, identityToken },
      };
    },
  };
}
