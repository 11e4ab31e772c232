import type { SearchResult } from '../../common/api/types';

/**
 * Lists each local page, followed by what the server's page of the same number adds. A server
 * page arrives after its local page, so it only appends rows and moves none.
 */
export function mergeSearchResults(
  localResults: SearchResult[],
  serverResults: SearchResult[],
  pageSize: number,
): SearchResult[] {
  const resultsById = new Map<string, SearchResult>();
  const resultCount = Math.max(localResults.length, serverResults.length);
  for (let start = 0; start < resultCount; start += pageSize) {
    for (const results of [localResults, serverResults]) {
      for (const result of results.slice(start, start + pageSize)) {
        if (!resultsById.has(result.itemId)) resultsById.set(result.itemId, result);
      }
    }
  }
  return [...resultsById.values()];
}

/** The strings that a result marks in its snippet, for marking them in the opened item. */
export function getMatchedStrings({ snippet, highlights }: SearchResult): string[] {
  return [...new Set(highlights.map(([start, end]) => snippet.slice(start, end)))];
}
