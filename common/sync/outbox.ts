/** The outbox rules that every SyncStore shares. */
import type { Account, Mutation, MutationResult, Schemas } from '../api/types';
import { FREE_ITEM_LIMIT } from '../limits';
import { countBytes } from '../text';

export const ACCOUNT_RECORD_ID = 'account';

/**
 * - pending: never sent, so it may still be merged or removed.
 * - sent: the server may have applied it, so it is immutable.
 * - rejected: past the free limit; sent again when the account has capacity.
 * - invalid: refused for its content; never sent again.
 */
export type OutboxState = 'pending' | 'sent' | 'rejected' | 'invalid';

/** An entry without its mutation, which can be megabytes and is loaded only to be sent. */
export interface OutboxEntry {
  mutationId: string;
  kind: Mutation['kind'];
  recordId: string;
  byteCount: number;
  state: OutboxState;
  error: Schemas['ErrorBody'] | null;
}

export interface BatchLimits {
  maxEntryCount: number;
  maxByteCount: number;
}

/** If the server refuses one of these, the record is not as the later mutations expect it. */
const PREREQUISITE_KINDS: Mutation['kind'][] = [
  'updateItem',
  'createItem',
  'restoreItem',
  'captureChat',
];

export function getRecordId(mutation: Mutation): string {
  if ('item' in mutation) return mutation.item.id;
  if ('itemId' in mutation) return mutation.itemId;
  if ('context' in mutation) return mutation.context.id;
  if ('contextId' in mutation) return mutation.contextId;
  return mutation.kind === 'backUpTabs' ? mutation.weekKey : ACCOUNT_RECORD_ID;
}

export function createOutboxEntry(mutation: Mutation): OutboxEntry {
  return {
    mutationId: mutation.mutationId,
    kind: mutation.kind,
    recordId: getRecordId(mutation),
    byteCount: countBytes(JSON.stringify(mutation)),
    state: 'pending',
    error: null,
  };
}

/** Returns the entry as it stays in the outbox after result, or null if it leaves the outbox. */
export function resolveEntry(
  entry: OutboxEntry,
  { status, error }: Pick<MutationResult, 'status' | 'error'>,
): OutboxEntry | null {
  if (status === 'limitExceeded') return { ...entry, state: 'rejected', error };
  if (status === 'invalid') return { ...entry, state: 'invalid', error };
  return null;
}

export function getItemCapacity(account: Account): number {
  return account.plan === 'pro' ? Infinity : Math.max(0, FREE_ITEM_LIMIT - account.itemCount);
}

/**
 * Returns the entries that can be sent, in order. At most itemCapacity rejected entries are among
 * them; an item's later entries wait behind its other rejected entries and its invalid create.
 */
export function selectSendableEntries(entries: OutboxEntry[], itemCapacity: number): OutboxEntry[] {
  const blockedRecordIds = new Set<string>();
  const sendableEntries: OutboxEntry[] = [];
  let remainingCapacity = itemCapacity;
  for (const entry of entries) {
    if (blockedRecordIds.has(entry.recordId)) continue;
    if (entry.state === 'invalid') {
      if (entry.kind === 'createItem') blockedRecordIds.add(entry.recordId);
    } else if (entry.state === 'rejected' && remainingCapacity <= 0) {
      blockedRecordIds.add(entry.recordId);
    } else {
      if (entry.state === 'rejected') remainingCapacity -= 1;
      sendableEntries.push(entry);
    }
  }
  return sendableEntries;
}

/**
 * Returns the leading entries that fit one push, at least one. The batch ends before an entry that
 * depends on an earlier one in it, because the server would consume it even if that one is refused.
 */
export function selectBatch(entries: OutboxEntry[], limits: BatchLimits): OutboxEntry[] {
  const batch: OutboxEntry[] = [];
  const changedRecordIds = new Set<string>();
  let byteCount = 0;
  for (const entry of entries) {
    byteCount += entry.byteCount;
    const isFull = batch.length >= limits.maxEntryCount || byteCount > limits.maxByteCount;
    if (batch.length > 0 && (isFull || changedRecordIds.has(entry.recordId))) break;
    batch.push(entry);
    if (PREREQUISITE_KINDS.includes(entry.kind)) changedRecordIds.add(entry.recordId);
  }
  return batch;
}
