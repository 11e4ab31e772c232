import type { ApiClient } from '../../../common/api/client';
import { ApiError } from '../../../common/api/errors';
import type { Account } from '../../../common/api/types';
import type { SyncLoop } from '../../../common/sync/loop';
import { ACCOUNT_RECORD_ID } from '../../../common/sync/outbox';
import { pushMutations } from '../../../common/sync/requests';
import type { Database } from '../database';
import { loadEntries } from '../outbox';
import { saveAccount } from '../syncState';
import { queueMutation, type Writer } from './writer';

export interface AccountChanges {
  /** Consent is withdrawn offline, but granted only by grantAiConsent. */
  aiConsent?: false;
  chatFullTextSync?: boolean;
  weeklyBackup?: boolean;
}

export interface ActionDependencies {
  database: Database;
  api: ApiClient;
  syncLoop: SyncLoop;
  createId: () => string;
  getNow: () => Date;
}

export async function updateAccount(writer: Writer, changes: AccountChanges): Promise<void> {
  await queueMutation(writer, { kind: 'updateAccount', changes });
}

/** Stores an account that a request returned, such as a purchase. */
export async function acceptAccount(
  { database, syncLoop }: ActionDependencies,
  account: Account,
): Promise<void> {
  await database.write((transaction) => saveAccount(transaction, account));
  // Also sends the items that now fit, and corrects a pull that began before the request.
  void syncLoop.syncNow();
}

/** Rejects with ApiError when offline. It bypasses the outbox, so consent never arrives later. */
export async function grantAiConsent(dependencies: ActionDependencies): Promise<void> {
  const { api, database, syncLoop, createId, getNow } = dependencies;
  const hasUnsentSettings = async (): Promise<boolean> => {
    const entries = await database.read((sql) => loadEntries(sql, [ACCOUNT_RECORD_ID]));
    return entries.some((entry) => entry.state !== 'invalid');
  };
  // A queued withdrawal must reach the server first, or it would undo this consent.
  if (await hasUnsentSettings()) await syncLoop.syncNow();
  if (await hasUnsentSettings()) {
    throw new ApiError('unreachable', null, 'Earlier account changes are not synced');
  }
  const [result] = await pushMutations(api, [
    {
      kind: 'updateAccount',
      mutationId: createId(),
      updatedAt: getNow().toISOString(),
      changes: { aiConsent: true },
    },
  ]);
  if (!result?.record || !('plan' in result.record)) {
    throw new Error(`updateAccount with status=${result?.status} returned no account`);
  }
  await acceptAccount(dependencies, result.record);
}
