import { getPageKey } from '../../common/url';
import type { SqlExecutor, SqlValue } from '../services/database';
import { RESOLVED_CONTEXT_ID } from './contexts';
import { JSON_LIST } from './database';
import { parseSyncProblem, selectSyncColumns, type SyncColumns } from './outbox';
import { createPage, FIRST_PAGE, PAGE_SIZE } from './paging';
import {
  NO_CONTEXT_ID,
  type ItemDetail,
  type ItemFilter,
  type ItemMetadata,
  type ItemSummary,
  type Page,
  type PageCursor,
  type StoredItem,
  type SyncInfo,
} from './types';

interface SyncRow extends SyncColumns {
  conflict_of_id: string | null;
}

interface SummaryRow extends SyncRow {
  id: string;
  title: string;
  context_id: string | null;
  listed_at: number;
  deleted_at: number | null;
  summary: string;
}

const SYNC_COLUMNS = `conflict_of_id, ${selectSyncColumns('items.id')}`;

/**
 * An item of a deleted context shows none, but keeps the id: the server can refuse the deletion, or
 * restore the context, without sending its items again.
 */
const VISIBLE_CONTEXT_ID = `nullif(context_id, (
  SELECT id FROM contexts WHERE id = context_id AND record ->> 'deletedAt' IS NOT NULL
))`;

function toSyncInfo(row: SyncRow): SyncInfo {
  const syncProblem = parseSyncProblem(row);
  if (row.conflict_of_id !== null) return { syncState: 'conflict', syncProblem };
  return { syncState: row.has_entries ? 'local' : 'synced', syncProblem };
}

async function selectSummaries(
  sql: SqlExecutor,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<ItemSummary[]> {
  const rows = await sql.getAll<SummaryRow>(
    `SELECT id, title, ${VISIBLE_CONTEXT_ID} AS context_id, listed_at, deleted_at, summary,
       ${SYNC_COLUMNS}
     FROM items ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({
    ...(JSON.parse(row.summary) as ItemMetadata & { preview: string }),
    ...toSyncInfo(row),
    id: row.id,
    title: row.title,
    contextId: row.context_id,
    listedAt: new Date(row.listed_at).toISOString(),
    deletedAt: row.deleted_at === null ? null : new Date(row.deleted_at).toISOString(),
  }));
}

function buildFilterCondition({ type, contextId }: ItemFilter): [string, SqlValue[]] {
  const conditions = ['deleted_at IS NULL'];
  const parameters: SqlValue[] = [];
  if (type) {
    conditions.push('type = ?');
    parameters.push(type);
  }
  if (contextId === NO_CONTEXT_ID) {
    conditions.push(`${VISIBLE_CONTEXT_ID} IS NULL`);
  } else if (contextId) {
    conditions.push(`context_id = ${RESOLVED_CONTEXT_ID}`);
    parameters.push(contextId, contextId);
  }
  return [conditions.join(' AND '), parameters];
}

export async function listItemIds(sql: SqlExecutor, filter: ItemFilter): Promise<string[]> {
  const [condition, parameters] = buildFilterCondition(filter);
  const rows = await sql.getAll<{ id: string }>(
    `SELECT id FROM items WHERE ${condition}`,
    parameters,
  );
  return rows.map(({ id }) => id);
}

export async function listItems(
  sql: SqlExecutor,
  filter: ItemFilter = {},
  cursor: PageCursor = FIRST_PAGE,
): Promise<Page<ItemSummary>> {
  const [condition, parameters] = buildFilterCondition(filter);
  const rows = await selectSummaries(
    sql,
    `WHERE ${condition} AND (listed_at, id) < (?, ?)
     ORDER BY listed_at DESC, id DESC LIMIT ${PAGE_SIZE + 1}`,
    [...parameters, ...cursor],
  );
  return createPage(rows, (row) => [Date.parse(row.listedAt), row.id]);
}

export async function listTrash(
  sql: SqlExecutor,
  cursor: PageCursor = FIRST_PAGE,
): Promise<Page<ItemSummary>> {
  const rows = await selectSummaries(
    sql,
    `WHERE deleted_at IS NOT NULL AND (deleted_at, id) < (?, ?)
     ORDER BY deleted_at DESC, id DESC LIMIT ${PAGE_SIZE + 1}`,
    cursor,
  );
  return createPage(rows, (row) => [Date.parse(row.deletedAt ?? ''), row.id]);
}

/** Returns the summaries of those itemIds that are on this device, in Trash or not. */
export function getItemSummaries(sql: SqlExecutor, itemIds: string[]): Promise<ItemSummary[]> {
  return selectSummaries(sql, `WHERE id IN ${JSON_LIST}`, [JSON.stringify(itemIds)]);
}

/** Returns the live conflict copies, of one note if originalId is given, newest first. */
export function listConflictCopies(sql: SqlExecutor, originalId?: string): Promise<ItemSummary[]> {
  return selectSummaries(
    sql,
    `INDEXED BY items_by_conflict
     WHERE conflict_of_id IS NOT NULL AND conflict_of_id = coalesce(?, conflict_of_id)
       AND deleted_at IS NULL
     ORDER BY listed_at DESC`,
    [originalId ?? null],
  );
}

/** Returns a live bookmark of the same page as url (see isSamePage). */
export async function findBookmarkByUrl(
  sql: SqlExecutor,
  url: string,
): Promise<ItemSummary | null> {
  const [bookmark] = await selectSummaries(sql, 'WHERE page_key = ? AND deleted_at IS NULL', [
    getPageKey(url),
  ]);
  return bookmark ?? null;
}

/** Returns the item, in Trash or not. A chat has turnCount in place of its turns. */
export async function getItem(sql: SqlExecutor, itemId: string): Promise<ItemDetail | null> {
  const [row] = await sql.getAll<SyncRow & { record: string; context_id: string | null }>(
    `SELECT record, ${VISIBLE_CONTEXT_ID} AS context_id, ${SYNC_COLUMNS} FROM items WHERE id = ?`,
    [itemId],
  );
  if (!row) return null;
  return {
    ...(JSON.parse(row.record) as StoredItem),
    contextId: row.context_id,
    ...toSyncInfo(row),
  };
}

export async function selectItemIds(
  sql: SqlExecutor,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<string[]> {
  const rows = await sql.getAll<{ id: string }>(
    `SELECT id FROM items WHERE ${condition}`,
    parameters,
  );
  return rows.map((row) => row.id);
}
