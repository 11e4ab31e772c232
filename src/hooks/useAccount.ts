import type { UseQueryResult } from '@tanstack/react-query';

import type { Account } from '../../common/api/types';
import { getAccount } from '../database/syncState';
import { useDatabaseQuery } from './useDatabaseQuery';

/** The account as last synced, with this device's unsynced settings applied. */
export function useAccount(): UseQueryResult<Account> {
  return useDatabaseQuery(['account'], getAccount);
}
