import { createContext, use, useCallback, useEffect, useEffectEvent, useState } from 'react';

import { createApiClient } from '../../../common/api/client';
import { revokeAuthSession } from '../../api/auth';
import { openLibrary, type Library } from '../../database/library';
import type { Credentials } from '../../services/credentials';
import { deleteAccountAudio } from '../../services/recording/audioPaths';
import { useServices } from '../useServices';
import { useAuth, type SignOutReason } from './useAuth';

export interface SignOutOptions {
  reason: SignOutReason;
  /** Deletes the account's database and recordings from this device. */
  shouldErase: boolean;
}

export type SignOut = (options: SignOutOptions) => void;

interface OpenLibraryState {
  /** Null while opening, after a failure, and while signing out. */
  library: Library | null;
  isSigningOut: boolean;
  error: unknown;
  retry: () => void;
  signOut: SignOut;
}

export const SignOutContext = createContext<SignOut | null>(null);

export function useSignOut(): SignOut {
  const signOut = use(SignOutContext);
  if (!signOut) throw new Error('useSignOut requires a SignOutContext provider');
  return signOut;
}

/** Keeps the account's library open until the account signs out. */
export function useOpenLibrary({ token, account }: Credentials): OpenLibraryState {
  const { apiUrl, httpAdapter, databaseFiles, createId, voice, archiveSharer } = useServices();
  const { forgetCredentials } = useAuth();
  const [library, setLibrary] = useState<Library | null>(null);
  const [error, setError] = useState<unknown>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const [signOutOptions, setSignOutOptions] = useState<SignOutOptions | null>(null);

  useEffect(() => {
    const api = createApiClient({ baseUrl: apiUrl, token, adapter: httpAdapter });
    const opening = openLibrary({ databaseFiles, api, account, createId });
    opening.then(setLibrary, setError);
    return () => {
      // A failure to open has been reported above, and leaves nothing to close.
      opening.then((openedLibrary) => openedLibrary.close()).catch(() => undefined);
    };
  }, [account, apiUrl, attemptCount, createId, databaseFiles, httpAdapter, token]);

  // The credentials go last: after a crash, the next launch can still finish an erasure.
  const finishSignOut = useEffectEvent(async ({ reason, shouldErase }: SignOutOptions) => {
    // Without a library, which failed to open, there is nothing that could be erased.
    const api = library?.api ?? createApiClient({ baseUrl: apiUrl, token, adapter: httpAdapter });
    // Offline, the token cannot be revoked; it is deleted from this device all the same.
    if (reason === 'requested') revokeAuthSession(api, 'current').catch(() => undefined);
    archiveSharer.deleteDownloads();
    if (shouldErase && library) {
      await library.erase();
      await deleteAccountAudio(voice.files, account.id);
    }
    await forgetCredentials(reason);
  });

  // The first reason stands: the 401 that follows a sign-out must not start another.
  const signOut = useCallback<SignOut>((options) => {
    setSignOutOptions((first) => first ?? options);
    setError(null);
  }, []);

  // An effect, so that the screens have unmounted and saved their drafts first.
  useEffect(() => {
    if (signOutOptions) finishSignOut(signOutOptions).catch(setError);
  }, [signOutOptions]);

  return {
    library: signOutOptions ? null : library,
    isSigningOut: signOutOptions !== null,
    error,
    retry() {
      setError(null);
      if (signOutOptions) setSignOutOptions({ ...signOutOptions });
      else setAttemptCount(attemptCount + 1);
    },
    signOut,
  };
}
