import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { AuthSession, Schemas } from '../../common/api/types';
import { createPairingCode, listAuthSessions, revokeAuthSession } from '../api/auth';
import { useLibrary } from './useLibrary';

const QUERY_KEY = ['authSessions'];
const PAIRING_POLL_INTERVAL_MS = 3_000;

/** The signed-in devices and browsers. While pairing, it polls for the new browser. */
export function useAuthSessions(isPairing = false): UseQueryResult<AuthSession[]> {
  const { api } = useLibrary();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => listAuthSessions(api),
    refetchInterval: isPairing && PAIRING_POLL_INTERVAL_MS,
  });
}

export function useRevokeAuthSession(): UseMutationResult<void, Error, string> {
  const { api } = useLibrary();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (authSessionId) => revokeAuthSession(api, authSessionId),
    onSettled: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}

export function usePairingCode(): UseMutationResult<Schemas['PairingCodeResponse'], Error, void> {
  const { api } = useLibrary();
  return useMutation({ mutationFn: () => createPairingCode(api) });
}
