import type { Page, PageCursor } from './types';

export const PAGE_SIZE = 50;
export const FIRST_PAGE: PageCursor = [Number.MAX_SAFE_INTEGER, ''];

/** Builds a page from the result of a query with LIMIT PAGE_SIZE + 1. */
export function createPage<Row>(rows: Row[], getCursor: (row: Row) => PageCursor): Page<Row> {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return { rows: rows.slice(0, PAGE_SIZE), nextCursor: lastRow ? getCursor(lastRow) : null };
}
