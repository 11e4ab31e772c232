import { openDB, type DBSchema, type IDBPDatabase, type IDBPTransaction } from 'idb';

import type {
  Account,
  Bookmark,
  Chat,
  ChatSite,
  Context,
  Mutation,
  TabSession,
} from '../../common/api/types';
import type { SyncFailure } from '../../common/sync/loop';
import type { OutboxEntry } from '../../common/sync/outbox';
import { broadcastChange } from './changes';

type StoredItem = Chat | Bookmark | TabSession;

export interface QueuedEntry extends OutboxEntry {
  /** Names the entry in the popup. */
  title: string;
  /** The tabs that the mutation saves. */
  tabUrls: string[];
  bookmarkUrl: string | null;
}

/** What this browser last read of a chat. */
export interface CaptureRecord {
  chatId: string;
  /** Of the last queued content. */
  contentHash: string;
  turnCount: number;
  capturedAt: string;
}

export interface ClosedTab {
  url: string;
  isPinned: boolean;
}

export interface AccountState {
  account: Account | null;
  cursor: number;
  syncFailure: SyncFailure | null;
  /** The local calendar day, as yyyy-MM-dd. */
  lastBackupDay: string | null;
  /** Closing the active tab closes the popup too, so Undo has to outlive it. */
  lastClose: { tabs: ClosedTab[]; closedAt: string } | null;
  /** The conversation id of each site whose latest capture failed. */
  captureFailures: Partial<Record<ChatSite, string>>;
}

interface AccountSchema extends DBSchema {
  state: { key: 'state'; value: AccountState };
  /** Only records that the server returned; a queued write never appears here. */
  items: { key: string; value: StoredItem; indexes: { type: StoredItem['type'] } };
  contexts: { key: string; value: Context };
  /** The generated key keeps the order of the entries. */
  outbox: { key: number; value: QueuedEntry; indexes: { mutationId: string; recordId: string } };
  mutations: { key: string; value: Mutation };
  captures: { key: string; value: CaptureRecord };
}

const STORE_NAMES = ['state', 'items', 'contexts', 'outbox', 'mutations', 'captures'] as const;

export type Database = IDBPDatabase<AccountSchema>;
export type Transaction = IDBPTransaction<AccountSchema, typeof STORE_NAMES, 'readwrite'>;

const INITIAL_ACCOUNT_STATE: AccountState = {
  account: null,
  cursor: 0,
  syncFailure: null,
  lastBackupDay: null,
  lastClose: null,
  captureFailures: {},
};

/** Each account has its own database, so its outbox is never sent with another account's token. */
export function openDatabase(accountId: string): Promise<Database> {
  return openDB<AccountSchema>(`account-${accountId}`, 1, {
    upgrade(database) {
      database.createObjectStore('state');
      database.createObjectStore('items', { keyPath: 'id' }).createIndex('type', 'type');
      database.createObjectStore('contexts', { keyPath: 'id' });
      const outbox = database.createObjectStore('outbox', { autoIncrement: true });
      outbox.createIndex('mutationId', 'mutationId', { unique: true });
      outbox.createIndex('recordId', 'recordId');
      database.createObjectStore('mutations', { keyPath: 'mutationId' });
      database.createObjectStore('captures', { keyPath: 'chatId' });
    },
  });
}

/** Commits all of operation's writes or none. operation may await only IndexedDB requests. */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const transaction = database.transaction(STORE_NAMES, 'readwrite', { durability: 'strict' });
  const abortOnError = (error: unknown): never => {
    if (!transaction.error) transaction.abort();
    throw error;
  };
  const [result] = await Promise.all([
    operation(transaction).catch(abortOnError),
    transaction.done,
  ]);
  broadcastChange();
  return result;
}

export async function readState(database: Database): Promise<AccountState> {
  return (await database.get('state', 'state')) ?? INITIAL_ACCOUNT_STATE;
}

/** Returns the state from before the change. */
export async function patchState(
  transaction: Transaction,
  getChanges: (state: AccountState) => Partial<AccountState>,
): Promise<AccountState> {
  const store = transaction.objectStore('state');
  const state = (await store.get('state')) ?? INITIAL_ACCOUNT_STATE;
  await store.put({ ...state, ...getChanges(state) }, 'state');
  return state;
}

export async function updateState(
  database: Database,
  changes: Partial<AccountState>,
): Promise<void> {
  await runTransaction(database, (transaction) => patchState(transaction, () => changes));
}

export async function eraseDatabase(
  database: Database,
  { shouldKeepOutbox }: { shouldKeepOutbox: boolean },
): Promise<void> {
  const storeNames = STORE_NAMES.filter(
    (name) => !shouldKeepOutbox || (name !== 'outbox' && name !== 'mutations'),
  );
  await runTransaction(database, (transaction) =>
    Promise.all(storeNames.map((name) => transaction.objectStore(name).clear())),
  );
}
