import type {
  Account,
  Bookmark,
  Chat,
  ChatSite,
  Context,
  Mutation,
  TabSession,
} from '../../common/api/types';
import {
  openDatabase,
  readState,
  type AccountState,
  type CaptureRecord,
  type Database,
  type QueuedEntry,
} from './database';
import { readDeviceState } from './deviceState';

const UNDO_PERIOD_MS = 10 * 60_000;

/** Everything that the extension's pages show. It never holds the token. */
export interface Library extends Omit<AccountState, 'account'> {
  account: Account;
  isRevoked: boolean;
  disabledSites: ChatSite[];
  /** Sorted by name. */
  contexts: Context[];
  /** Live ones only, newest first. */
  tabSessions: TabSession[];
  /** Those in Trash too, as in chats. */
  bookmarks: Bookmark[];
  chats: Chat[];
  captures: CaptureRecord[];
  outbox: QueuedEntry[];
  queuedMutations: Mutation[];
}

/** Returns the live sessions that the server holds, newest first. */
export async function listTabSessions(database: Database): Promise<TabSession[]> {
  const items = await database.getAllFromIndex('items', 'type', 'session');
  return items
    .filter((item) => item.type === 'session')
    .filter((tabSession) => tabSession.deletedAt === null)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

/** Returns the mutations that wait only for a connection, without captures, which are large. */
export async function listQueuedMutations(database: Database): Promise<Mutation[]> {
  const entries = (await database.getAll('outbox')).filter(
    ({ kind, state }) => kind !== 'captureChat' && (state === 'pending' || state === 'sent'),
  );
  const mutations = await Promise.all(
    entries.map((entry) => database.get('mutations', entry.mutationId)),
  );
  return mutations.filter((mutation) => mutation !== undefined);
}

/** Returns null while the browser is not paired. */
export async function readLibrary(): Promise<Library | null> {
  const { pairing, disabledSites } = await readDeviceState();
  if (!pairing) return null;
  const database = await openDatabase(pairing.accountId);
  const [state, contexts, tabSessions, bookmarks, chats, captures, outbox, queuedMutations] =
    await Promise.all([
      readState(database),
      database.getAll('contexts'),
      listTabSessions(database),
      database.getAllFromIndex('items', 'type', 'bookmark'),
      database.getAllFromIndex('items', 'type', 'chat'),
      database.getAll('captures'),
      database.getAll('outbox'),
      listQueuedMutations(database),
    ]).finally(() => database.close());
  const { account, lastClose } = state;
  if (!account) return null;
  const canUndoClose = lastClose && Date.now() - Date.parse(lastClose.closedAt) < UNDO_PERIOD_MS;
  return {
    ...state,
    account,
    lastClose: canUndoClose ? lastClose : null,
    isRevoked: pairing.token === null,
    disabledSites,
    contexts: contexts.sort((first, second) => first.name.localeCompare(second.name)),
    tabSessions,
    bookmarks: bookmarks.filter((item) => item.type === 'bookmark'),
    chats: chats.filter((item) => item.type === 'chat'),
    captures,
    outbox,
    queuedMutations,
  };
}
