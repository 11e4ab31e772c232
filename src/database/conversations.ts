/** Reads for showing a stored answer with its earlier exchanges and its sources. */
import type { AskQuery, Citation } from '../../common/api/types';
import type { SqlExecutor } from '../services/database';
import { getAskQuery } from './askQueries';
import { getItemSummaries } from './itemQueries';
import type { ItemSummary } from './types';

export interface CitedSource {
  citation: Citation;
  /** Null if the item is in Trash or purged. */
  item: ItemSummary | null;
  turnCreatedAt: string | null;
}

/** Returns the answer and the ones that it follows up, oldest first. */
export async function listConversation(sql: SqlExecutor, askId: string): Promise<AskQuery[]> {
  const askQueries: AskQuery[] = [];
  let askQuery = await getAskQuery(sql, askId);
  while (askQuery) {
    askQueries.unshift(askQuery);
    askQuery = askQuery.previousAskId ? await getAskQuery(sql, askQuery.previousAskId) : null;
  }
  return askQueries;
}

async function getTurnCreatedAt(sql: SqlExecutor, citation: Citation): Promise<string | null> {
  if (citation.turnId === null) return null;
  const [turn] = await sql.getAll<{ createdAt: string | null }>(
    `SELECT created_at AS createdAt FROM turns
     WHERE item_row_id = (SELECT row_id FROM items WHERE id = ?) AND id = ?`,
    [citation.itemId, citation.turnId],
  );
  return turn?.createdAt ?? null;
}

export async function listCitedSources(
  sql: SqlExecutor,
  citations: Citation[],
): Promise<CitedSource[]> {
  const items = await getItemSummaries(
    sql,
    citations.map((citation) => citation.itemId),
  );
  return Promise.all(
    citations.map(async (citation) => ({
      citation,
      item: items.find((item) => item.id === citation.itemId && item.deletedAt === null) ?? null,
      turnCreatedAt: await getTurnCreatedAt(sql, citation),
    })),
  );
}
