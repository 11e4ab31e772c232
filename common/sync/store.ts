import type { Mutation, MutationResult, PullResponse } from '../api/types';
import type { OutboxEntry } from './outbox';

export interface PushOutcome {
  entry: OutboxEntry;
  /** What replaces entry in the outbox, at the same position. Null removes it. */
  remainingEntry: OutboxEntry | null;
  /** The server's current record. Its id differs from entry.recordId after a merge. */
  record: MutationResult['record'];
}

/** The durable state of the sync loop. Each method is one transaction. */
export interface SyncStore {
  /** Returns all entries, oldest first. */
  listOutboxEntries(): Promise<OutboxEntry[]>;
  /** Sets state 'sent' on the entries that still exist, and returns their mutations in order. */
  markEntriesSent(mutationIds: string[]): Promise<Mutation[]>;
  /** Updates the outbox, then stores each record with its remaining mutations replayed on it. */
  savePushOutcomes(outcomes: PushOutcome[]): Promise<void>;
  /** Returns 0 before the first pull. */
  getCursor(): Promise<number>;
  /** Stores the cursor, the account, and each record with its outbox mutations replayed on it. */
  savePullPage(page: PullResponse): Promise<void>;
}
