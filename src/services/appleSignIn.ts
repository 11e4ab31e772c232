import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export interface AppleCredential {
  identityToken: string;
  /** The raw value. The token holds its SHA-256 digest. */
  nonce: string;
}

export interface AppleSignIn {
  isAvailable(): Promise<boolean>;
  /** Resolves to null when the user cancels. */
  requestCredential(): Promise<AppleCredential | null>;
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

export const expoAppleSignIn: AppleSignIn = {
  isAvailable: AppleAuthentication.isAvailableAsync,

  async requestCredential() {
    const nonce = randomUUID();
    try {
      const { identityToken } = await AppleAuthentication.signInAsync({
        requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      });
      if (!identityToken) throw new Error('signInAsync returned no identityToken');
      return { identityToken, nonce };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};
