/** Keeps the items table, the turns table and the search index in step. */
import type { Chat, Item, Turn } from '../../common/api/types';
import type { SqlExecutor, SqlValue } from '../services/database';
import { insertRows, JSON_LIST, type Transaction } from './database';
import { getSearchText, ITEM_COLUMNS, removeNul, toItemRow } from './itemRows';
import { listTurns } from './turns';
import type { StoredItem } from './types';

const UPSERT_ITEMS = `
  INSERT INTO items (${ITEM_COLUMNS.join()}) VALUES ? ON CONFLICT (id) DO UPDATE
  SET ${ITEM_COLUMNS.slice(1)
    .map((column) => `${column} = excluded.${column}`)
    .join()}`;

/** Returns the whole item, with a chat's turns. */
export async function loadItem(sql: SqlExecutor, itemId: string): Promise<Item | null> {
  const [row] = await sql.getAll<{ record: string }>('SELECT record FROM items WHERE id = ?', [
    itemId,
  ]);
  if (!row) return null;
  const item = JSON.parse(row.record) as StoredItem;
  if (item.type !== 'chat') return item;
  const { turnCount, ...chat } = item;
  return { ...chat, turns: await listTurns(sql, itemId, 0, turnCount) };
}

function isSameTurn(first: Turn, second: Turn | undefined): boolean {
  return (
    first.id === second?.id &&
    first.role === second.role &&
    first.createdAt === second.createdAt &&
    first.markdown === second.markdown
  );
}

/** Returns the position from which the stored turns differ from chat's, or null if they do not. */
async function findChangedPosition(sql: SqlExecutor, chat: Chat): Promise<number | null> {
  const storedTurns = await listTurns(sql, chat.id, 0, chat.turns.length + 1);
  const position = chat.turns.findIndex((turn, index) => !isSameTurn(turn, storedTurns[index]));
  if (position !== -1) return position;
  return storedTurns.length > chat.turns.length ? chat.turns.length : null;
}

function toTurnRows(rowId: number, turns: Turn[], startPosition: number): SqlValue[][] {
  return turns
    .slice(startPosition)
    .map(({ id, role, createdAt, markdown }, index) => [
      rowId,
      startPosition + index,
      id,
      role,
      createdAt,
      markdown,
    ]);
}

function getIndexText(item: Item): string {
  const body =
    item.type === 'chat' ? item.turns.map((turn) => turn.markdown).join('\n') : getSearchText(item);
  return `${removeNul(item.title)}\n${body}`;
}

/** Inserts or replaces items, which have distinct ids. Unchanged text is not indexed again. */
export async function saveItems(sql: SqlExecutor, items: Item[]): Promise<void> {
  if (items.length === 0) return;
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const idList = JSON.stringify([...itemsById.keys()]);
  const previousRows = await sql.getAll<{ id: string; title: string; search_text: string }>(
    `SELECT id, title, search_text FROM items WHERE id IN ${JSON_LIST}`,
    [idList],
  );
  const previousRowsById = new Map(previousRows.map((row) => [row.id, row]));
  await insertRows(sql, UPSERT_ITEMS, items.map(toItemRow));

  const turnRows: SqlValue[][] = [];
  const indexRows: SqlValue[][] = [];
  // FTS5 writes a new segment whenever a rowid is lower than the one before.
  const rows = await sql.getAll<{ id: string; row_id: number }>(
    `SELECT id, row_id FROM items WHERE id IN ${JSON_LIST} ORDER BY row_id`,
    [idList],
  );
  for (const { id, row_id: rowId } of rows) {
    const item = itemsById.get(id);
    if (!item) continue;
    const previous = previousRowsById.get(id);
    let isTextChanged =
      previous?.title !== item.title || previous.search_text !== getSearchText(item);
    if (item.type === 'chat') {
      const position = previous ? await findChangedPosition(sql, item) : 0;
      if (position !== null) {
        if (previous) await deleteTurnsFrom(sql, rowId, position);
        turnRows.push(...toTurnRows(rowId, item.turns, position));
        isTextChanged = true;
      }
    }
    if (isTextChanged) indexRows.push([rowId, getIndexText(item)]);
  }
  await insertRows(
    sql,
    'INSERT INTO turns (item_row_id, position, id, role, created_at, markdown) VALUES ?',
    turnRows,
  );
  await insertRows(sql, 'INSERT OR REPLACE INTO search_index (rowid, text) VALUES ?', indexRows);
}

function deleteTurnsFrom(sql: SqlExecutor, rowId: number, position: number): Promise<void> {
  return sql.run('DELETE FROM turns WHERE item_row_id = ? AND position >= ?', [rowId, position]);
}

/** Removes the items from this device, and reports those that existed to subscribers. */
export async function removeItems(transaction: Transaction, itemIds: string[]): Promise<void> {
  if (itemIds.length === 0) return;
  const rows = await transaction.getAll<{ id: string; row_id: number }>(
    `SELECT id, row_id FROM items WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(itemIds)],
  );
  const rowIdList = JSON.stringify(rows.map((row) => row.row_id));
  await transaction.run(`DELETE FROM search_index WHERE rowid IN ${JSON_LIST}`, [rowIdList]);
  await transaction.run(`DELETE FROM turns WHERE item_row_id IN ${JSON_LIST}`, [rowIdList]);
  await transaction.run(`DELETE FROM items WHERE row_id IN ${JSON_LIST}`, [rowIdList]);
  rows.forEach((row) => transaction.change.purgedItemIds.push(row.id));
}
