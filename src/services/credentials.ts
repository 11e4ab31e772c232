import type { Account, SignInResponse } from '../../common/api/types';
import type { Preferences } from './preferences';
import type { TokenStore } from './tokenStore';

const ACCOUNT_KEY = 'signedInAccount';

/** The token, and the account as it was at sign-in, which together open the library offline. */
export type Credentials = SignInResponse;

interface CredentialStores {
  tokenStore: TokenStore;
  preferences: Preferences;
}

export async function loadCredentials({
  tokenStore,
  preferences,
}: CredentialStores): Promise<Credentials | null> {
  const accountJson = await preferences.get(ACCOUNT_KEY);
  if (accountJson === null) {
    // The keychain outlives a reinstall, and the app's databases do not.
    await tokenStore.delete();
    return null;
  }
  const token = await tokenStore.get();
  return token === null ? null : { token, account: JSON.parse(accountJson) as Account };
}

export async function saveCredentials(
  { tokenStore, preferences }: CredentialStores,
  { token, account }: Credentials,
): Promise<void> {
  // An interruption must never leave this token beside another account's id.
  await preferences.delete(ACCOUNT_KEY);
  await tokenStore.set(token);
  await preferences.set(ACCOUNT_KEY, JSON.stringify(account));
}

export async function deleteCredentials({
  tokenStore,
  preferences,
}: CredentialStores): Promise<void> {
  await preferences.delete(ACCOUNT_KEY);
  await tokenStore.delete();
}
