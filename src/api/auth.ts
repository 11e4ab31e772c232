import type { ApiClient } from '../../common/api/client';
import type { AuthSession, Schemas, SignInResponse } from '../../common/api/types';

export async function requestSignInMail(api: ApiClient, email: string): Promise<string> {
  const response = await api.post<Schemas['EmailSignInResponse']>('/auth/email', { email });
  return response.data.requestId;
}

export async function verifyEmailCode(
  api: ApiClient,
  body: Schemas['EmailVerifyRequest'],
): Promise<SignInResponse> {
  return (await api.post<SignInResponse>('/auth/email/verify', body)).data;
}

export async function verifyAppleCredential(
  api: ApiClient,
  body: Schemas['AppleSignInRequest'],
): Promise<SignInResponse> {
  return (await api.post<SignInResponse>('/auth/apple', body)).data;
}

/** `authSessionId` may be "current", for the caller's own. */
export async function revokeAuthSession(api: ApiClient, authSessionId: string): Promise<void> {
  await api.delete(`/auth/sessions/${authSessionId}`);
}

export async function listAuthSessions(api: ApiClient): Promise<AuthSession[]> {
  return (await api.get<AuthSession[]>('/auth/sessions')).data;
}

export async function createPairingCode(api: ApiClient): Promise<Schemas['PairingCodeResponse']> {
  return (await api.post<Schemas['PairingCodeResponse']>('/auth/pairing-codes')).data;
}
