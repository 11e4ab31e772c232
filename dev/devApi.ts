/** A client for the dev API's /dev routes. The dev panel uses it too, so it imports no Node module. */
import { createApiClient } from '../common/api/client';
import type { Account, AuthSession, SignInResponse } from '../common/api/types';

export interface DevMail {
  to: string;
  subject: string;
  text: string;
  code: string;
}

export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface SignInOptions {
  scope?: AuthSession['scope'];
  deviceName?: string;
  /** Gives an account that has no data its own copy of the demo library. */
  withDemoLibrary?: boolean;
}

export interface AccountChanges {
  plan?: Account['plan'];
  monthlyCredits?: number;
  purchasedCredits?: number;
  aiConsent?: boolean;
}

/** Applies to every account. An empty object restores normal answers. */
export interface ModelBehaviour {
  failAfterTokenCount?: number;
  hangAfterTokenCount?: number;
}

export interface DevApi {
  /** Creates the account if it is new. */
  signIn(email: string, options?: SignInOptions): Promise<SignInResponse>;
  signInAsDemo(): Promise<SignInResponse>;
  updateAccount(email: string, changes: AccountChanges): Promise<Account>;
  /** Newest first; all mail if `to` is omitted. */
  getMail(to?: string): Promise<DevMail[]>;
  /** The messages of each model call, oldest first. */
  getModelRequests(): Promise<ModelMessage[][]>;
  setModelBehaviour(behaviour: ModelBehaviour): Promise<void>;
  /** Returns a token that POST /auth/apple accepts with the nonce that hashes to hashedNonce. */
  createAppleIdentityToken(email: string, hashedNonce: string): Promise<string>;
}

export function createDevApi(baseUrl: string): DevApi {
  const client = createApiClient({ baseUrl: `${baseUrl}/dev` });
  return {
    signIn: async (email, options) => (await client.post('/sign-in', { email, ...options })).data,
    signInAsDemo: async () => (await client.post('/sign-in', {})).data,
    updateAccount: async (email, changes) =>
      (await client.patch('/account', { email, ...changes })).data,
    getMail: async (to) => (await client.get('/mail', { params: { to } })).data,
    getModelRequests: async () => (await client.get('/model-requests')).data,
    setModelBehaviour: async (behaviour) => {
      await client.put('/model-behaviour', behaviour);
    },
    createAppleIdentityToken: async (email, hashedNonce) =>
      (await client.post('/apple-identity-token', { email, hashedNonce })).data.identityToken,
  };
}
