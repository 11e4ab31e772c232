/** Queries of sync_state, which has one row. */
import type { Account } from '../../common/api/types';
import { ACCOUNT_RECORD_ID } from '../../common/sync/outbox';
import { replayAccountMutations } from '../../common/sync/replay';
import type { SqlExecutor } from '../services/database';
import { countUnsyncedRecords, loadEntries, type UnsyncedCounts } from './outbox';

interface SyncState {
  cursor: number;
  isFirstSyncComplete: boolean;
  /** As the server last sent it. */
  account: Account;
}

export interface SyncProgress extends UnsyncedCounts {
  isFirstSyncComplete: boolean;
}

export function initializeSyncState(sql: SqlExecutor, account: Account): Promise<void> {
  return sql.run(
    'INSERT INTO sync_state SELECT 0, 0, ? WHERE NOT EXISTS (SELECT 1 FROM sync_state)',
    [JSON.stringify(account)],
  );
}

export async function getSyncState(sql: SqlExecutor): Promise<SyncState> {
  const [row] = await sql.getAll<{ cursor: number; is_complete: number; account: string }>(
    'SELECT cursor, is_first_sync_complete AS is_complete, account FROM sync_state',
  );
  if (!row) throw new Error('sync_state has no row');
  return {
    cursor: row.cursor,
    isFirstSyncComplete: row.is_complete === 1,
    account: JSON.parse(row.account) as Account,
  };
}

export function saveCursor(sql: SqlExecutor, cursor: number, hasMore: boolean): Promise<void> {
  return sql.run(
    'UPDATE sync_state SET cursor = ?, is_first_sync_complete = (is_first_sync_complete OR ?)',
    [cursor, hasMore ? 0 : 1],
  );
}

export function saveAccount(sql: SqlExecutor, account: Account): Promise<void> {
  return sql.run('UPDATE sync_state SET account = ?', [JSON.stringify(account)]);
}

/** Returns the account with the unsynced settings applied. */
export async function getAccount(sql: SqlExecutor): Promise<Account> {
  const { account } = await getSyncState(sql);
  const entries = await loadEntries(sql, [ACCOUNT_RECORD_ID]);
  return replayAccountMutations(
    account,
    entries.map((entry) => entry.mutation),
  );
}

export async function getSyncProgress(sql: SqlExecutor): Promise<SyncProgress> {
  const { isFirstSyncComplete } = await getSyncState(sql);
  return { ...(await countUnsyncedRecords(sql)), isFirstSyncComplete };
}
