import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { deleteCredentials, loadCredentials, saveCredentials } from '../../services/credentials';
import { useServices } from '../useServices';
import { AuthContext, type Auth, type SignOutReason } from './useAuth';

const QUERY_KEY = ['credentials'];

/** Renders nothing until the stored credentials have been read. */
export function AuthProvider({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const queryClient = useQueryClient();
  const [signOutReason, setSignOutReason] = useState<SignOutReason | null>(null);
  const { data: credentials = null, isPending } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => loadCredentials(services),
    staleTime: Infinity,
  });

  const auth = useMemo<Auth>(
    () => ({
      credentials,
      signOutReason,
      async signIn(newCredentials) {
        await saveCredentials(services, newCredentials);
        queryClient.setQueryData(QUERY_KEY, newCredentials);
      },
      async forgetCredentials(reason) {
        await deleteCredentials(services);
        setSignOutReason(reason);
        queryClient.setQueryData(QUERY_KEY, null);
      },
    }),
    [credentials, queryClient, services, signOutReason],
  );

  return isPending ? null : <AuthContext value={auth}>{children}</AuthContext>;
}
