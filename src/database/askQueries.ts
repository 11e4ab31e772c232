import type { AskQuery } from '../../common/api/types';
import type { SqlExecutor } from '../services/database';
import { insertRows, JSON_LIST, selectRecords } from './database';
import { createPage, FIRST_PAGE, PAGE_SIZE } from './paging';
import type { Page, PageCursor } from './types';

export async function listAskQueries(
  sql: SqlExecutor,
  cursor: PageCursor = FIRST_PAGE,
): Promise<Page<AskQuery>> {
  const rows = await selectRecords<AskQuery>(
    sql,
    `SELECT record FROM ask_queries WHERE (created_at, id) < (?, ?)
     ORDER BY created_at DESC, id DESC LIMIT ${PAGE_SIZE + 1}`,
    cursor,
  );
  return createPage(rows, (row) => [Date.parse(row.createdAt), row.id]);
}

export async function getAskQuery(sql: SqlExecutor, askId: string): Promise<AskQuery | null> {
  const [askQuery] = await selectRecords<AskQuery>(
    sql,
    'SELECT record FROM ask_queries WHERE id = ?',
    [askId],
  );
  return askQuery ?? null;
}

export function saveAskQueries(sql: SqlExecutor, askQueries: AskQuery[]): Promise<void> {
  return insertRows(
    sql,
    'INSERT OR REPLACE INTO ask_queries (id, created_at, record) VALUES ?',
    askQueries.map((query) => [query.id, Date.parse(query.createdAt), JSON.stringify(query)]),
  );
}

export function removeAskQueries(sql: SqlExecutor, askIds: string[]): Promise<void> {
  return sql.run(`DELETE FROM ask_queries WHERE id IN ${JSON_LIST}`, [JSON.stringify(askIds)]);
}
