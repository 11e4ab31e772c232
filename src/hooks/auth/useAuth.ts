import { createContext, use } from 'react';

import type { Credentials } from '../../services/credentials';

export type SignOutReason = 'requested' | 'unauthorized' | 'accountDeleted';

export interface Auth {
  credentials: Credentials | null;
  /** Why the last sign-in ended, for the notice on the Sign-in screen. */
  signOutReason: SignOutReason | null;
  signIn: (credentials: Credentials) => Promise<void>;
  /** Forgets the token and erases nothing. Screens call useSignOut, which also does the rest. */
  forgetCredentials: (reason: SignOutReason) => Promise<void>;
}

export const AuthContext = createContext<Auth | null>(null);

export function useAuth(): Auth {
  const auth = use(AuthContext);
  if (!auth) throw new Error('useAuth requires an AuthProvider');
  return auth;
}
