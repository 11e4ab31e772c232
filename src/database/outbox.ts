/** Queries of the outbox table. */
import type { Mutation, Schemas } from '../../common/api/types';
import type { OutboxEntry } from '../../common/sync/outbox';
import type { SqlExecutor } from '../services/database';
import { JSON_LIST, selectRecords } from './database';
import type { SyncProblem } from './types';

export interface LoadedEntry extends OutboxEntry {
  mutation: Mutation;
}

type EntryRow = Omit<OutboxEntry, 'error'> & { error: string | null };

export interface SyncColumns {
  has_entries: number;
  is_rejected: number;
  invalid_error: string | null;
}

export interface UnsyncedCounts {
  /** Items, contexts and the account, each counted once. */
  unsyncedCount: number;
  overLimitCount: number;
  invalidCount: number;
}

const ENTRY_COLUMNS =
  'mutation_id AS mutationId, kind, record_id AS recordId, byte_count AS byteCount, state, error';

function parseEntry(row: EntryRow): OutboxEntry {
  return { ...row, error: JSON.parse(row.error ?? 'null') as OutboxEntry['error'] };
}

/** Returns the select list of SyncColumns for the record that idColumn names. */
export function selectSyncColumns(idColumn: string): string {
  const entries = `FROM outbox WHERE record_id = ${idColumn}`;
  return `
    EXISTS (SELECT 1 ${entries}) AS has_entries,
    EXISTS (SELECT 1 ${entries} AND state = 'rejected') AS is_rejected,
    (SELECT error ${entries} AND state = 'invalid') AS invalid_error`;
}

export function parseSyncProblem(row: SyncColumns): SyncProblem | null {
  if (row.invalid_error !== null) {
    return { kind: 'invalid', error: JSON.parse(row.invalid_error) as Schemas['ErrorBody'] };
  }
  return row.is_rejected ? { kind: 'overLimit' } : null;
}

export async function listEntries(sql: SqlExecutor): Promise<OutboxEntry[]> {
  const rows = await sql.getAll<EntryRow>(`SELECT ${ENTRY_COLUMNS} FROM outbox ORDER BY sequence`);
  return rows.map(parseEntry);
}

/** Returns the entries of the records with their mutations, oldest first. */
export async function loadEntries(sql: SqlExecutor, recordIds: string[]): Promise<LoadedEntry[]> {
  const rows = await sql.getAll<EntryRow & { mutation: string }>(
    `SELECT ${ENTRY_COLUMNS}, mutation FROM outbox WHERE record_id IN ${JSON_LIST} ORDER BY sequence`,
    [JSON.stringify(recordIds)],
  );
  return rows.map((row) => ({
    ...parseEntry(row),
    mutation: JSON.parse(row.mutation) as Mutation,
  }));
}

export async function loadMutationsByRecord(
  sql: SqlExecutor,
  recordIds: string[],
): Promise<Map<string, Mutation[]>> {
  const mutationsByRecord = new Map<string, Mutation[]>();
  for (const { recordId, mutation } of await loadEntries(sql, recordIds)) {
    mutationsByRecord.set(recordId, [...(mutationsByRecord.get(recordId) ?? []), mutation]);
  }
  return mutationsByRecord;
}

export function insertEntry(sql: SqlExecutor, entry: LoadedEntry): Promise<void> {
  const { mutationId, kind, recordId, byteCount, state, error, mutation } = entry;
  return sql.run(
    `INSERT INTO outbox (mutation_id, kind, record_id, byte_count, state, error, mutation)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      mutationId,
      kind,
      recordId,
      byteCount,
      state,
      error && JSON.stringify(error),
      JSON.stringify(mutation),
    ],
  );
}

export function updateEntryState(sql: SqlExecutor, entry: OutboxEntry): Promise<void> {
  return sql.run('UPDATE outbox SET state = ?, error = ? WHERE mutation_id = ?', [
    entry.state,
    entry.error && JSON.stringify(entry.error),
    entry.mutationId,
  ]);
}

export async function deleteEntries(sql: SqlExecutor, entries: OutboxEntry[]): Promise<void> {
  if (entries.length === 0) return;
  await sql.run(`DELETE FROM outbox WHERE mutation_id IN ${JSON_LIST}`, [
    JSON.stringify(entries.map((entry) => entry.mutationId)),
  ]);
}

export async function markEntriesSent(
  sql: SqlExecutor,
  mutationIds: string[],
): Promise<Mutation[]> {
  const parameters = [JSON.stringify(mutationIds)];
  await sql.run(`UPDATE outbox SET state = 'sent' WHERE mutation_id IN ${JSON_LIST}`, parameters);
  return selectRecords<Mutation>(
    sql,
    `SELECT mutation AS record FROM outbox WHERE mutation_id IN ${JSON_LIST} ORDER BY sequence`,
    parameters,
  );
}

export async function countUnsyncedRecords(sql: SqlExecutor): Promise<UnsyncedCounts> {
  const [counts] = await sql.getAll<UnsyncedCounts>(
    `SELECT count(DISTINCT record_id) AS unsyncedCount,
            count(DISTINCT record_id) FILTER (WHERE state = 'rejected') AS overLimitCount,
            count(DISTINCT record_id) FILTER (WHERE state = 'invalid') AS invalidCount
     FROM outbox`,
  );
  return counts ?? { unsyncedCount: 0, overLimitCount: 0, invalidCount: 0 };
}
