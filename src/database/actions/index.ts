import type { Account } from '../../../common/api/types';
import { acceptAccount, grantAiConsent, updateAccount, type ActionDependencies } from './account';
import { resolveConflict } from './conflicts';
import { createContext, deleteContext, updateContext } from './contexts';
import { createBookmark, createNote, createTabSession, createVoiceNote } from './createItems';
import { addTabs, moveItems, removeTab, restoreTab, updateItem } from './editItems';
import { deleteItems, emptyTrash, purgeExpiredItems, purgeItems, restoreItems } from './trash';
import type { Writer } from './writer';

const WRITES = {
  createNote,
  createBookmark,
  createTabSession,
  createVoiceNote,
  updateItem,
  moveItems,
  addTabs,
  removeTab,
  restoreTab,
  deleteItems,
  restoreItems,
  purgeItems,
  emptyTrash,
  purgeExpiredItems,
  resolveConflict,
  createContext,
  updateContext,
  deleteContext,
  updateAccount,
};

type Write = (writer: Writer, ...parameters: never[]) => Promise<unknown>;
type WithoutWriter<Action> = Action extends (writer: Writer, ...rest: infer Rest) => infer Result
  ? (...parameters: Rest) => Result
  : never;
type WriteActions = { [Name in keyof typeof WRITES]: WithoutWriter<(typeof WRITES)[Name]> };

/** Each write is one transaction, works offline, and resolves when it is stored on this device. */
export interface LibraryActions extends WriteActions {
  grantAiConsent(): Promise<void>;
  acceptAccount(account: Account): Promise<void>;
}

export function createActions(dependencies: ActionDependencies): LibraryActions {
  const { database, syncLoop, createId, getNow } = dependencies;

  async function runWrite(write: Write, parameters: never[]): Promise<unknown> {
    const result = await database.write((transaction) =>
      write({ transaction, createId, now: getNow().toISOString() }, ...parameters),
    );
    syncLoop.requestSync();
    return result;
  }

  const writeActions = Object.fromEntries(
    Object.entries(WRITES).map(([name, write]) => [
      name,
      (...parameters: never[]) => runWrite(write, parameters),
    ]),
  );
  return {
    ...(writeActions as WriteActions),
    grantAiConsent: () => grantAiConsent(dependencies),
    acceptAccount: (account) => acceptAccount(dependencies, account),
  };
}
