import type { ItemDetail } from '../database/types';
import { useAccount } from './useAccount';
import { useContexts } from './useContexts';

/** Whether to offer "Ask about this" and Summarise for item. The server enforces the same rule. */
export function useCanUseAi(item: ItemDetail | null): boolean {
  const { data: account } = useAccount();
  const { data: contexts } = useContexts();
  if (!item || !account?.aiConsent || !contexts || item.deletedAt !== null) return false;
  return !contexts.some((context) => context.id === item.contextId && context.isExcludedFromAi);
}
