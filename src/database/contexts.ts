import type { Context, Item } from '../../common/api/types';
import type { SqlExecutor } from '../services/database';
import { selectRecords } from './database';
import { parseSyncProblem, selectSyncColumns, type SyncColumns } from './outbox';
import type { SyncProblem } from './types';

export interface LocalContext extends Context {
  syncProblem: SyncProblem | null;
}

export interface ContextWithItemCount extends LocalContext {
  itemCount: number;
}

/** Resolves an id, given as two parameters, that may name a context that was merged into another. */
export const RESOLVED_CONTEXT_ID =
  'coalesce((SELECT context_id FROM context_aliases WHERE alias_id = ?), ?)';

/** Returns the live contexts, sorted by name. */
export async function listContexts(sql: SqlExecutor): Promise<LocalContext[]> {
  const rows = await sql.getAll<SyncColumns & { record: string }>(
    `SELECT record, ${selectSyncColumns('contexts.id')} FROM contexts
     WHERE record ->> 'deletedAt' IS NULL`,
  );
  return rows
    .map((row) => ({ ...(JSON.parse(row.record) as Context), syncProblem: parseSyncProblem(row) }))
    .sort((first, second) => first.name.localeCompare(second.name));
}

export async function listContextsWithItemCounts(
  sql: SqlExecutor,
): Promise<ContextWithItemCount[]> {
  const rows = await sql.getAll<{ context_id: string; item_count: number }>(
    `SELECT context_id, count(*) AS item_count FROM items
     WHERE context_id IS NOT NULL AND deleted_at IS NULL GROUP BY context_id`,
  );
  const itemCounts = new Map(rows.map((row) => [row.context_id, row.item_count]));
  const contexts = await listContexts(sql);
  return contexts.map((context) => ({ ...context, itemCount: itemCounts.get(context.id) ?? 0 }));
}

/** Returns the context that contextId names or is an alias of, deleted or not. */
export async function getContext(sql: SqlExecutor, contextId: string): Promise<Context | null> {
  const [context] = await selectRecords<Context>(
    sql,
    `SELECT record FROM contexts WHERE id = ${RESOLVED_CONTEXT_ID}`,
    [contextId, contextId],
  );
  return context ?? null;
}

export function saveContext(sql: SqlExecutor, context: Context): Promise<void> {
  return sql.run('INSERT OR REPLACE INTO contexts (id, record) VALUES (?, ?)', [
    context.id,
    JSON.stringify(context),
  ]);
}

/** Records that the server merged the context aliasId into contextId. */
export async function saveContextAlias(
  sql: SqlExecutor,
  aliasId: string,
  contextId: string,
): Promise<void> {
  const parameters = [contextId, aliasId];
  await sql.run('DELETE FROM contexts WHERE id = ?', [aliasId]);
  await sql.run('UPDATE context_aliases SET context_id = ? WHERE context_id = ?', parameters);
  await sql.run(
    'INSERT OR REPLACE INTO context_aliases (context_id, alias_id) VALUES (?, ?)',
    parameters,
  );
  // The server does not apply the deletion of an alias to the context that it merged into.
  await sql.run(
    "UPDATE outbox SET record_id = ? WHERE record_id = ? AND kind = 'updateContext'",
    parameters,
  );
  await sql.run(
    `UPDATE items SET record = json_set(record, '$.contextId', ?), context_id = ?
     WHERE context_id = ?`,
    [contextId, ...parameters],
  );
}

export async function resolveContextAliases(sql: SqlExecutor, items: Item[]): Promise<Item[]> {
  const rows = await sql.getAll<{ alias_id: string; context_id: string }>(
    'SELECT alias_id, context_id FROM context_aliases',
  );
  const contextIds = new Map<string | null, string>(
    rows.map((row) => [row.alias_id, row.context_id]),
  );
  return items.map((item) => ({
    ...item,
    contextId: contextIds.get(item.contextId) ?? item.contextId,
  }));
}
