import type { ApiClient } from '../api/client';
import { hasErrorCode } from '../api/errors';
import type { MutationResult } from '../api/types';
import { MAX_PUSH_BYTES, MAX_PUSH_MUTATION_COUNT } from '../limits';
import {
  getItemCapacity,
  resolveEntry,
  selectBatch,
  selectSendableEntries,
  type BatchLimits,
  type OutboxEntry,
} from './outbox';
import { pullPage, pushMutations, type RequestOptions } from './requests';
import type { PushOutcome, SyncStore } from './store';

/** Far below MAX_PUSH_BYTES, so that a batch uploads within the timeout on a mobile network. */
const BATCH_LIMITS: BatchLimits = {
  maxEntryCount: MAX_PUSH_MUTATION_COUNT,
  maxByteCount: 1024 * 1024,
};

interface Cycle {
  api: ApiClient;
  store: SyncStore;
  requestOptions: RequestOptions;
}

function createOutcome(entry: OutboxEntry, result: MutationResult | undefined): PushOutcome {
  if (!result) throw new Error(`Push response has no result for mutationId=${entry.mutationId}`);
  return { entry, remainingEntry: resolveEntry(entry, result), record: result.record };
}

function markTooLarge(store: SyncStore, entry: OutboxEntry): Promise<void> {
  const message = `Mutation of byteCount=${entry.byteCount} exceeds the push size limit`;
  const error = { code: 'payload_too_large', message };
  const remainingEntry = resolveEntry(entry, { status: 'invalid', error });
  return store.savePushOutcomes([{ entry, remainingEntry, record: null }]);
}

async function sendBatch(cycle: Cycle, batch: OutboxEntry[]): Promise<void> {
  const { api, store, requestOptions } = cycle;
  const mutations = await store.markEntriesSent(batch.map((entry) => entry.mutationId));
  if (mutations.length === 0) return;
  const sentIds = new Set(mutations.map((mutation) => mutation.mutationId));
  const results = await pushMutations(api, mutations, requestOptions);
  await store.savePushOutcomes(
    batch
      .filter((entry) => sentIds.has(entry.mutationId))
      .map((entry, index) => createOutcome(entry, results[index])),
  );
}

/** Sends batch, and splits it while the server or a proxy answers 413. */
async function pushBatch(cycle: Cycle, batch: OutboxEntry[]): Promise<void> {
  const [firstEntry] = batch;
  if (!firstEntry) return;
  // A server may close the connection before its 413 is read, which would look like an outage.
  if (firstEntry.byteCount >= MAX_PUSH_BYTES) return markTooLarge(cycle.store, firstEntry);
  try {
    await sendBatch(cycle, batch);
  } catch (error) {
    if (!hasErrorCode(error, 'payload_too_large')) throw error;
    if (batch.length === 1) return markTooLarge(cycle.store, firstEntry);
    const middleIndex = Math.ceil(batch.length / 2);
    await pushBatch(cycle, batch.slice(0, middleIndex));
    await pushBatch(cycle, batch.slice(middleIndex));
  }
}

async function selectNextBatch(store: SyncStore, itemCapacity: number): Promise<OutboxEntry[]> {
  const entries = await store.listOutboxEntries();
  return selectBatch(selectSendableEntries(entries, itemCapacity), BATCH_LIMITS);
}

/** Pushes until nothing is sendable, and skips rejected entries. */
async function pushOutbox(cycle: Cycle): Promise<void> {
  let batch = await selectNextBatch(cycle.store, 0);
  while (batch.length > 0) {
    await pushBatch(cycle, batch);
    batch = await selectNextBatch(cycle.store, 0);
  }
}

/** Pushes the rejected entries that itemCapacity has room for. Returns whether any was resolved. */
async function retryRejectedEntries(cycle: Cycle, itemCapacity: number): Promise<boolean> {
  const batch = await selectNextBatch(cycle.store, itemCapacity);
  if (!batch.some((entry) => entry.state === 'rejected')) return false;
  await pushBatch(cycle, batch);
  const entries = await cycle.store.listOutboxEntries();
  const remainingIds = new Set(entries.map((entry) => entry.mutationId));
  return batch.some((entry) => !remainingIds.has(entry.mutationId));
}

/** Pushes, then pulls. It pushes between pages too, so that a first sync delays no write. */
export async function runSyncCycle(cycle: Cycle): Promise<void> {
  const { api, store, requestOptions } = cycle;
  let hasMore = true;
  while (hasMore) {
    await pushOutbox(cycle);
    const page = await pullPage(api, await store.getCursor(), requestOptions);
    await store.savePullPage(page);
    hasMore = page.hasMore || (await retryRejectedEntries(cycle, getItemCapacity(page.account)));
  }
}
