import type { QuestionRequest } from '../../api/ask';
import { useContexts } from '../../hooks/useContexts';
import { useItemSummaries } from '../../hooks/useItems';

export interface AskScope {
  label: string;
  dotColour?: string;
  /** The request fields that select this scope. */
  fields: Pick<QuestionRequest, 'contextId' | 'itemIds'>;
  /** The context that a note saved from the answer goes into. */
  contextId: string | null;
  /** Why nothing in this scope can be asked about, in the user's words. */
  problem: string | null;
}

/** An item takes precedence over a context. A scope that disappears is never widened silently. */
export function useAskScope(itemId: string | undefined, contextId: string | null): AskScope {
  const { data: contexts } = useContexts();
  const { data: items } = useItemSummaries(itemId ? [itemId] : []);
  const item = items?.[0];
  const context = contexts?.find(({ id }) => id === (itemId ? item?.contextId : contextId));
  const exclusion = context?.isExcludedFromAi ? `${context.name} is kept away from AI.` : null;

  if (itemId) {
    const isDeleted = items !== undefined && item?.deletedAt !== null;
    const isOverLimit = item?.syncProblem?.kind === 'overLimit';
    const syncProblem = isOverLimit ? 'This item is not synced, so Ask cannot read it.' : null;
    return {
      label: item?.title || 'This item',
      fields: { itemIds: [itemId] },
      contextId: context?.id ?? null,
      problem: isDeleted ? 'This item was deleted.' : (exclusion ?? syncProblem),
    };
  }
  if (contextId) {
    const isDeleted = contexts !== undefined && context === undefined;
    return {
      label: context?.name ?? 'Deleted context',
      dotColour: context?.colour,
      fields: { contextId },
      contextId: context?.id ?? null,
      problem: isDeleted ? 'This context was deleted.' : exclusion,
    };
  }
  return { label: 'Whole library', fields: {}, contextId: null, problem: null };
}
