import type { ItemType, SearchResult } from '../../../common/api/types';
import type { SqlExecutor, SqlValue } from '../../services/database';
import { RESOLVED_CONTEXT_ID } from '../contexts';
import { JSON_LIST } from '../database';
import { getTurnPage } from '../turns';
import { createSnippet, type Snippet } from './snippets';
import { foldText, formatLikePatterns, formatMatchQuery, isIndexable, parseTerms } from './terms';

export const SEARCH_PAGE_SIZE = 20;

export interface LocalSearchRequest {
  query: string;
  types?: ItemType[] | null;
  contextId?: string | null;
  offset?: number;
}

export interface LocalSearchPage {
  results: SearchResult[];
  hasMore: boolean;
}

interface MatchRow {
  id: string;
  type: ItemType;
  title: string;
  search_text: string;
}

interface Condition {
  sql: string;
  parameters: SqlValue[];
}

function joinConditions(conditions: Condition[], operator: 'AND' | 'OR'): Condition {
  return {
    sql: `(${conditions.map((condition) => condition.sql).join(` ${operator} `)})`,
    parameters: conditions.flatMap((condition) => condition.parameters),
  };
}

/** Matches term by scanning the text, for a term that is too short for a trigram. */
function createScanCondition(term: string): Condition {
  const conditions = formatLikePatterns(term).map((pattern) => ({
    sql: `title LIKE ? ESCAPE '\\' OR search_text LIKE ? ESCAPE '\\' OR EXISTS (
      SELECT 1 FROM turns WHERE item_row_id = items.row_id AND markdown LIKE ? ESCAPE '\\')`,
    parameters: [pattern, pattern, pattern],
  }));
  return joinConditions(conditions, 'OR');
}

function createTitleCondition(term: string): Condition {
  const conditions = formatLikePatterns(term).map((pattern) => ({
    sql: `title LIKE ? ESCAPE '\\'`,
    parameters: [pattern],
  }));
  return joinConditions(conditions, 'OR');
}

function findMatches(
  sql: SqlExecutor,
  terms: string[],
  { types, contextId, offset = 0 }: LocalSearchRequest,
): Promise<MatchRow[]> {
  const conditions: Condition[] = [{ sql: 'deleted_at IS NULL', parameters: [] }];
  const indexableTerms = terms.filter(isIndexable);
  if (indexableTerms.length > 0) {
    conditions.push({
      sql: 'row_id IN (SELECT rowid FROM search_index WHERE search_index MATCH ?)',
      parameters: [formatMatchQuery(indexableTerms)],
    });
  }
  if (types?.length) {
    conditions.push({ sql: `type IN ${JSON_LIST}`, parameters: [JSON.stringify(types)] });
  }
  if (contextId) {
    conditions.push({
      sql: `context_id = ${RESOLVED_CONTEXT_ID}`,
      parameters: [contextId, contextId],
    });
  }
  conditions.push(...terms.filter((term) => !isIndexable(term)).map(createScanCondition));
  const filter = joinConditions(conditions, 'AND');
  const isTitleMatch = joinConditions(terms.map(createTitleCondition), 'AND');
  return sql.getAll<MatchRow>(
    `SELECT id, type, title, search_text FROM items WHERE ${filter.sql}
     ORDER BY ${isTitleMatch.sql} DESC, listed_at DESC LIMIT ? OFFSET ?`,
    [...filter.parameters, ...isTitleMatch.parameters, SEARCH_PAGE_SIZE + 1, offset],
  );
}

/** Returns the snippet of the turn with the most terms, or null if no turn has any. */
async function findTurnSnippet(
  sql: SqlExecutor,
  itemId: string,
  foldedTerms: string[],
): Promise<(Snippet & { turnId: string }) | null> {
  let best = { termCount: 0, turnId: '', markdown: '' };
  let position = 0;
  let isFinished = false;
  while (!isFinished) {
    const { turns, hasMore } = await getTurnPage(sql, itemId, position);
    for (const { id, markdown } of turns) {
      const foldedText = foldText(markdown);
      const termCount = foldedTerms.filter((term) => foldedText.includes(term)).length;
      if (termCount > best.termCount) best = { termCount, turnId: id, markdown };
      if (termCount === foldedTerms.length) break;
    }
    position += turns.length;
    isFinished = !hasMore || best.termCount === foldedTerms.length;
  }
  const snippet = createSnippet(best.markdown, foldedTerms);
  return snippet && { ...snippet, turnId: best.turnId };
}

async function createResult(
  sql: SqlExecutor,
  { id, type, title, search_text: searchText }: MatchRow,
  foldedTerms: string[],
): Promise<SearchResult> {
  const bodySnippet =
    type === 'chat'
      ? await findTurnSnippet(sql, id, foldedTerms)
      : createSnippet(searchText, foldedTerms);
  const snippet = bodySnippet ?? createSnippet(title, foldedTerms);
  return { itemId: id, type, title, turnId: null, snippet: title, highlights: [], ...snippet };
}

/** Finds the live items that hold every term: title matches first, then the newest. */
export async function searchItems(
  sql: SqlExecutor,
  request: LocalSearchRequest,
): Promise<LocalSearchPage> {
  const terms = parseTerms(request.query);
  if (terms.length === 0) return { results: [], hasMore: false };
  const rows = await findMatches(sql, terms, request);
  // The longest term is the likeliest to be specific, so the snippet is cut around it.
  const foldedTerms = terms.map(foldText).sort((first, second) => second.length - first.length);
  const results: SearchResult[] = [];
  for (const row of rows.slice(0, SEARCH_PAGE_SIZE)) {
    results.push(await createResult(sql, row, foldedTerms));
  }
  return { results, hasMore: rows.length > SEARCH_PAGE_SIZE };
}
