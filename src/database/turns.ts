import type { Turn } from '../../common/api/types';
import type { SqlExecutor } from '../services/database';

export const TURN_PAGE_SIZE = 20;

export interface TurnPage {
  startPosition: number;
  turns: Turn[];
  hasMore: boolean;
}

const OF_ITEM = 'item_row_id = (SELECT row_id FROM items WHERE id = ?)';

export function listTurns(
  sql: SqlExecutor,
  itemId: string,
  startPosition: number,
  maxCount: number,
): Promise<Turn[]> {
  return sql.getAll<Turn>(
    `SELECT id, role, markdown, created_at AS createdAt FROM turns
     WHERE ${OF_ITEM} AND position >= ? ORDER BY position LIMIT ?`,
    [itemId, startPosition, maxCount],
  );
}

export async function getTurnPage(
  sql: SqlExecutor,
  itemId: string,
  startPosition: number,
): Promise<TurnPage> {
  const turns = await listTurns(sql, itemId, startPosition, TURN_PAGE_SIZE + 1);
  const hasMore = turns.length > TURN_PAGE_SIZE;
  return { startPosition, turns: turns.slice(0, TURN_PAGE_SIZE), hasMore };
}

/** Returns the start of the page that holds the turn, or 0 if the chat has no such turn. */
export async function findTurnPageStart(
  sql: SqlExecutor,
  itemId: string,
  turnId: string,
): Promise<number> {
  const [row] = await sql.getAll<{ position: number }>(
    `SELECT position FROM turns WHERE ${OF_ITEM} AND id = ? LIMIT 1`,
    [itemId, turnId],
  );
  return row ? row.position - (row.position % TURN_PAGE_SIZE) : 0;
}
