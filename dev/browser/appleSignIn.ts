import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { AppleSignIn } from '../../src/services/appleSignIn';
import { useDevControls } from '../controls';
import type { DevApi } from '../devApi';

/** Signs in with a token that the dev API issues under its own key. */
export function createScriptedAppleSignIn(devApi: DevApi): AppleSignIn {
  return {
    isAvailable: async () => true,
    async requestCredential() {
      const result = useDevControls.getState().appleSignInResult;
      if (result === 'cancel') return null;
      if (result === 'fail') throw new Error(`appleSignInResult=${result}`);
      const nonce = randomUUID();
      const hashedNonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
      const identityToken = await devApi.createAppleIdentityToken('apple@example.com', hashedNonce);
      return { identityToken, nonce };
    },
  };
}
