/** Decides how a new mutation joins the entries that its record already has. */
import type { Item, Mutation } from '../../common/api/types';
import { combineUpdates, hasCommonField, isUpdate, mergeMutations } from '../../common/sync/merge';
import { createOutboxEntry, getRecordId } from '../../common/sync/outbox';
import { replayItemMutations } from '../../common/sync/replay';
import { findMutationError } from '../../common/sync/validation';
import type { SqlExecutor } from '../services/database';
import { deleteEntries, insertEntry, loadEntries, type LoadedEntry } from './outbox';

/**
 * Entries to remove, and the mutations that take their place. These go to the end of the outbox,
 * behind the creation of any context that they name.
 */
interface OutboxEdit {
  removedEntries: LoadedEntry[];
  mutations: Mutation[];
}

const EDIT_KINDS: Mutation['kind'][] = ['updateItem', 'addTabs', 'removeTab'];

function isRefused(entry: LoadedEntry): boolean {
  return entry.state === 'rejected' || entry.state === 'invalid';
}

/** Refused entries, and those that wait behind them, would keep the purge from being sent. */
function planPurge(
  entries: LoadedEntry[],
  mutation: Extract<Mutation, { kind: 'purgeItem' }>,
): OutboxEdit {
  const isNeverStored = entries.some(
    (entry) => entry.kind === 'createItem' && entry.state !== 'sent',
  );
  const removedEntries = isNeverStored ? entries : entries.filter(isRefused);
  // Without the removed entries, the server's content differs from what this device saw.
  const seenContent = removedEntries.length > 0 ? undefined : mutation.seenContent;
  return { removedEntries, mutations: [{ ...mutation, seenContent }] };
}

/** Replaces an invalid create, and all that waits behind it, with a create of the edited item. */
function planCorrectedCreate(entries: LoadedEntry[], mutation: Mutation): OutboxEdit | null {
  const [firstEntry] = entries;
  if (firstEntry?.state !== 'invalid' || firstEntry.mutation.kind !== 'createItem') return null;
  if (!EDIT_KINDS.includes(mutation.kind)) return null;
  const laterMutations = [...entries.slice(1).map((entry) => entry.mutation), mutation];
  const item = replayItemMutations(firstEntry.mutation.item as Item, laterMutations);
  if (!item) return null;
  const { mutationId, updatedAt } = mutation;
  return {
    removedEntries: entries,
    mutations: [{ kind: 'createItem', mutationId, updatedAt, item: { ...item, deletedAt: null } }],
  };
}

/** The server never stored an invalid update, so the next edit of its field starts at its base. */
function planCorrectedUpdate(entries: LoadedEntry[], mutation: Mutation): OutboxEdit | null {
  if (!isUpdate(mutation)) return null;
  const removedEntries: LoadedEntry[] = [];
  let combined = mutation;
  for (const entry of [...entries].reverse()) {
    const earlier = entry.mutation;
    if (entry.state === 'invalid' && isUpdate(earlier) && hasCommonField(earlier, mutation)) {
      removedEntries.push(entry);
      combined = combineUpdates(earlier, combined);
    }
  }
  return removedEntries.length > 0 ? { removedEntries, mutations: [combined] } : null;
}

/** Removing a tab makes room, so the tabs that the server refused are sent again after it. */
function planTabRetry(
  entries: LoadedEntry[],
  mutation: Mutation,
  createId: () => string,
): OutboxEdit | null {
  if (mutation.kind !== 'removeTab') return null;
  const edit: OutboxEdit = { removedEntries: [], mutations: [mutation] };
  for (const entry of entries) {
    if (entry.state !== 'invalid' || entry.mutation.kind !== 'addTabs') continue;
    const tabs = entry.mutation.tabs.filter((tab) => tab.url !== mutation.url);
    edit.removedEntries.push(entry);
    edit.mutations.push({ ...entry.mutation, mutationId: createId(), tabs });
  }
  return edit;
}

function planAutosaveMerge(entries: LoadedEntry[], mutation: Mutation): OutboxEdit | null {
  const lastEntry = entries.at(-1);
  if (lastEntry?.state !== 'pending') return null;
  const merged = mergeMutations(lastEntry.mutation, mutation);
  // A value past its limit would keep the valid text of lastEntry from syncing.
  if (!merged || findMutationError(merged)) return null;
  return { removedEntries: [lastEntry], mutations: [merged] };
}

export async function enqueueMutation(
  sql: SqlExecutor,
  mutation: Mutation,
  createId: () => string,
): Promise<void> {
  const entries = await loadEntries(sql, [getRecordId(mutation)]);
  const edit =
    mutation.kind === 'purgeItem'
      ? planPurge(entries, mutation)
      : (planCorrectedCreate(entries, mutation) ??
        planCorrectedUpdate(entries, mutation) ??
        planTabRetry(entries, mutation, createId) ??
        planAutosaveMerge(entries, mutation));
  await deleteEntries(sql, edit?.removedEntries ?? []);
  for (const queuedMutation of edit?.mutations ?? [mutation]) {
    const error = findMutationError(queuedMutation);
    const state = error ? 'invalid' : 'pending';
    const entry = createOutboxEntry(queuedMutation);
    await insertEntry(sql, { ...entry, state, error, mutation: queuedMutation });
  }
}

/** Call when an entry of recordId became invalid: its correction may already be queued. */
export async function requeuePendingEntries(
  sql: SqlExecutor,
  recordId: string,
  createId: () => string,
): Promise<void> {
  const entries = await loadEntries(sql, [recordId]);
  const pendingEntries = entries.filter((entry) => entry.state === 'pending');
  await deleteEntries(sql, pendingEntries);
  for (const { mutation } of pendingEntries) await enqueueMutation(sql, mutation, createId);
}
