import type { ItemType, SearchResult } from '../../../common/api/types';
import type { SqlExecutor, SqlValue } from '../../services/database';
import { RESOLVED_CONTEXT_ID } from '../contexts';
import { JSON_LIST } from '../database';
import { removeMarkdown } from '../markdownText';
import { getTurnPage } from '../turns';
import { countTerms, createLineSnippet, createSnippet, type Snippet } from './snippets';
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

function createFilter(terms: string[], { types, contextId }: LocalSearchRequest): Condition {
  const conditions: Condition[] = [{ sql: 'deleted_at IS NULL', parameters: [] }];
  if (terms.some(isIndexable)) conditions.push({ sql: 'row_id IN index_matches', parameters: [] });
  if (types?.length) {
    conditions.push({ sql: `type IN ${JSON_LIST}`, parameters: [JSON.stringify(types)] });
  }
  if (contextId) {
    const parameters = [contextId, contextId];
    conditions.push({ sql: `context_id = ${RESOLVED_CONTEXT_ID}`, parameters });
  }
  return joinConditions(conditions, 'AND');
}

/**
 * Scans the items from the newest, once for title matches and once for the others. Each scan ends
 * when the page is full, so a term that is in most items costs no sort and no full scan.
 */
function findMatches(
  sql: SqlExecutor,
  terms: string[],
  request: LocalSearchRequest,
): Promise<MatchRow[]> {
  const offset = request.offset ?? 0;
  const filter = createFilter(terms, request);
  const titleMatch = joinConditions(terms.map(createTitleCondition), 'AND');
  const noTitleMatch = { ...titleMatch, sql: `NOT ${titleMatch.sql}` };
  const scans = terms.filter((term) => !isIndexable(term)).map(createScanCondition);
  const titleWalk = joinConditions([filter, titleMatch], 'AND');
  const bodyWalk = joinConditions([filter, noTitleMatch, ...scans], 'AND');
  const selectNewest = (condition: Condition): string => `SELECT * FROM (
    SELECT id, type, title, search_text FROM items INDEXED BY items_by_time
    WHERE ${condition.sql} ORDER BY listed_at DESC, id DESC LIMIT ${offset + SEARCH_PAGE_SIZE + 1})`;
  return sql.getAll<MatchRow>(
    `WITH index_matches AS MATERIALIZED (SELECT rowid FROM search_index WHERE search_index MATCH ?)
     ${selectNewest(titleWalk)} UNION ALL ${selectNewest(bodyWalk)} LIMIT ? OFFSET ?`,
    [
      formatMatchQuery(terms.filter(isIndexable)),
      ...titleWalk.parameters,
      ...bodyWalk.parameters,
      SEARCH_PAGE_SIZE + 1,
      offset,
    ],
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
      const termCount = countTerms(markdown, foldedTerms);
      if (termCount > best.termCount) best = { termCount, turnId: id, markdown };
      if (termCount === foldedTerms.length) break;
    }
    position += turns.length;
    isFinished = !hasMore || best.termCount === foldedTerms.length;
  }
  // The match can be in the syntax itself, such as the URL of a link.
  const snippet =
    createSnippet(removeMarkdown(best.markdown), foldedTerms) ??
    createSnippet(best.markdown, foldedTerms);
  return snippet && { ...snippet, turnId: best.turnId };
}

async function findBodySnippet(
  sql: SqlExecutor,
  { id, type, search_text: searchText }: MatchRow,
  foldedTerms: string[],
): Promise<Snippet | null> {
  if (type === 'chat') return findTurnSnippet(sql, id, foldedTerms);
  if (type === 'session') return createLineSnippet(searchText, foldedTerms);
  return createSnippet(searchText, foldedTerms);
}

async function createResult(
  sql: SqlExecutor,
  row: MatchRow,
  foldedTerms: string[],
): Promise<SearchResult> {
  const { id, type, title } = row;
  const snippet =
    (await findBodySnippet(sql, row, foldedTerms)) ?? createSnippet(title, foldedTerms);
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
