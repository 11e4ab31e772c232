import type { ApiClient } from '../../common/api/client';
import type { Account } from '../../common/api/types';
import type { StartTimer } from '../../common/sync/backoff';
import { SyncLoop } from '../../common/sync/loop';
import type { DatabaseFiles } from '../services/database';
import { createActions, type LibraryActions } from './actions';
import { Database } from './database';
import { migrateDatabase } from './migrations';
import { initializeSyncState } from './syncState';
import { createSyncStore } from './syncStore';

interface LibraryOptions {
  databaseFiles: DatabaseFiles;
  /** Carries the account's token. */
  api: ApiClient;
  /** Selects the database. Its other fields are used only until the first pull. */
  account: Account;
  createId: () => string;
  getNow?: () => Date;
  startTimer?: StartTimer;
}

/** One account's data on this device. */
export interface Library {
  accountId: string;
  api: ApiClient;
  database: Database;
  syncLoop: SyncLoop;
  actions: LibraryActions;
  createId: () => string;
  /** Stops syncing and keeps all data, unsynced changes included. Safe to call twice. */
  close(): Promise<void>;
  /** Closes the library and deletes its database. */
  erase(): Promise<void>;
}

function getDatabaseName(accountId: string): string {
  return `carrel-${accountId}.db`;
}

/** Opens the account's database. It makes no request, so it works offline. */
export async function openLibrary(options: LibraryOptions): Promise<Library> {
  const { databaseFiles, api, account, createId, getNow = () => new Date(), startTimer } = options;
  const databaseName = getDatabaseName(account.id);
  const database = new Database(await databaseFiles.open(databaseName));
  try {
    await migrateDatabase(database);
    await database.writeSilently((sql) => initializeSyncState(sql, account));
  } catch (error) {
    await database.close();
    throw error;
  }

  const syncLoop = new SyncLoop({ api, store: createSyncStore(database, createId), startTimer });
  let closing: Promise<void> | undefined;
  const close = (): Promise<void> => (closing ??= syncLoop.stop().then(() => database.close()));
  return {
    accountId: account.id,
    api,
    database,
    syncLoop,
    actions: createActions({ database, api, syncLoop, createId, getNow }),
    createId,
    close,
    erase: () => close().then(() => databaseFiles.delete(databaseName)),
  };
}
