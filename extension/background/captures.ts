import type { Chat, ChatSite, Mutation } from '../../common/api/types';
import { refreshAccount, type Connection } from '../storage/connection';
import {
  patchState,
  readState,
  runTransaction,
  type Database,
  type Transaction,
} from '../storage/database';
import {
  addEntry,
  createMutationFields,
  queueMutations,
  removeEntry,
  stripChatText,
  type CapturedChat,
} from '../storage/outbox';

interface Capture {
  chat: Chat;
  isUserInitiated: boolean;
}

async function hashContent({ title, modelLabel, isPartial, turns }: CapturedChat): Promise<string> {
  const content = new TextEncoder().encode(JSON.stringify([title, modelLabel, isPartial, turns]));
  return new Uint8Array(await crypto.subtle.digest('SHA-256', content)).join();
}

async function isFullTextSyncOn(connection: Connection): Promise<boolean> {
  const { account } = await readState(connection.database);
  // A stored "on" is confirmed before each push. A stale "off" would lose this chat's text.
  if (account?.chatFullTextSync) return true;
  const currentAccount = await refreshAccount(connection).catch(() => null);
  return currentAccount?.chatFullTextSync ?? false;
}

/** Removes the queued captures that chat supersedes. Returns whether the user asked for one. */
async function removeSupersededCaptures(
  transaction: Transaction,
  chat: CapturedChat,
): Promise<boolean> {
  let wasUserInitiated = false;
  for (const entry of await transaction.objectStore('outbox').index('recordId').getAll(chat.id)) {
    const mutation = await transaction.objectStore('mutations').get(entry.mutationId);
    if (mutation?.kind !== 'captureChat') continue;
    // A partial capture may lack turns that the queued one has.
    if (chat.isPartial && entry.state !== 'invalid') continue;
    wasUserInitiated ||= mutation.isUserInitiated;
    await removeEntry(transaction, entry.mutationId);
  }
  return wasUserInitiated;
}

function setCaptureFailure(
  transaction: Transaction,
  site: ChatSite,
  conversationId: string | undefined,
): Promise<unknown> {
  return patchState(transaction, ({ captureFailures }) => ({
    captureFailures: { ...captureFailures, [site]: conversationId },
  }));
}

/** Queues and sends the chat. Unless the user asked, it skips an unchanged or a deleted one. */
export async function saveCapture(connection: Connection, capture: Capture): Promise<void> {
  const chat = (await isFullTextSyncOn(connection)) ? capture.chat : stripChatText(capture.chat);
  const contentHash = await hashContent(chat);

  const isQueued = await runTransaction(connection.database, async (transaction) => {
    await setCaptureFailure(transaction, chat.site, undefined);
    const captures = transaction.objectStore('captures');
    const isUnchanged = (await captures.get(chat.id))?.contentHash === contentHash;
    const isDeleted = Boolean((await transaction.objectStore('items').get(chat.id))?.deletedAt);
    if (!capture.isUserInitiated && (isUnchanged || isDeleted)) return false;

    const wasUserInitiated = await removeSupersededCaptures(transaction, chat);
    const mutation: Mutation = {
      ...createMutationFields(),
      kind: 'captureChat',
      item: chat,
      isUserInitiated: capture.isUserInitiated || wasUserInitiated,
    };
    await addEntry(transaction, mutation, chat.title);
    await captures.put({
      chatId: chat.id,
      contentHash,
      turnCount: chat.turns.length,
      capturedAt: mutation.updatedAt,
    });
    return true;
  });
  if (isQueued) await connection.sync();
}

export async function saveCaptureFailure(
  database: Database,
  { site, conversationId }: { site: ChatSite; conversationId: string },
): Promise<void> {
  await runTransaction(database, (transaction) =>
    setCaptureFailure(transaction, site, conversationId),
  );
}

export async function setChatContext(
  connection: Connection,
  { chat, contextId }: { chat: Pick<Chat, 'id' | 'title' | 'contextId'>; contextId: string | null },
): Promise<void> {
  const mutation: Mutation = {
    ...createMutationFields(),
    kind: 'updateItem',
    itemId: chat.id,
    baseValues: { contextId: chat.contextId },
    changes: { contextId },
  };
  await queueMutations(connection.database, [mutation], chat.title);
  await connection.sync();
}
