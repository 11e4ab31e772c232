/**
 * A local record is the server's record with the outbox's mutations replayed on it. The same
 * functions apply a new write, so a pull can never hide an unsynced change.
 */
import type { Account, Context, Item, Mutation, Tab } from '../api/types';

type AddTabs = Extract<Mutation, { kind: 'addTabs' }>;

function mergeTabs(storedTabs: Tab[], { tabs, keepsPositions }: AddTabs): Tab[] {
  const tabsByUrl = new Map(storedTabs.map((tab) => [tab.url, tab]));
  let nextPosition = (storedTabs.at(-1)?.position ?? -1) + 1;
  for (const tab of tabs) {
    if (tabsByUrl.has(tab.url)) continue;
    const position = keepsPositions ? Math.min(tab.position, nextPosition) : nextPosition;
    tabsByUrl.set(tab.url, { ...tab, position, faviconDataUrl: tab.faviconDataUrl ?? null });
    nextPosition += 1;
  }
  return [...tabsByUrl.values()].sort((first, second) => first.position - second.position);
}

function applyItemMutation(item: Item, mutation: Mutation): Item {
  // As on the server, a slow clock does not move updatedAt back.
  const updatedAt = mutation.updatedAt > item.updatedAt ? mutation.updatedAt : item.updatedAt;
  switch (mutation.kind) {
    case 'updateItem':
      return Object.assign({ ...item, updatedAt }, mutation.changes);
    case 'deleteItem':
      return { ...item, updatedAt, deletedAt: item.deletedAt ?? mutation.updatedAt };
    case 'restoreItem':
      return { ...item, updatedAt, deletedAt: null };
    case 'addTabs':
      if (item.type !== 'session') return item;
      return { ...item, updatedAt, tabs: mergeTabs(item.tabs, mutation) };
    case 'removeTab':
      if (item.type !== 'session') return item;
      return { ...item, updatedAt, tabs: item.tabs.filter((tab) => tab.url !== mutation.url) };
    default:
      return item;
  }
}

/** Returns item after its mutations, or null if they purge it. */
export function replayItemMutations(item: Item, mutations: Mutation[]): Item | null {
  if (mutations.some((mutation) => mutation.kind === 'purgeItem')) return null;
  return mutations.reduce(applyItemMutation, item);
}

export function replayContextMutations(context: Context, mutations: Mutation[]): Context {
  return mutations.reduce((current, mutation) => {
    const { updatedAt } = mutation;
    if (mutation.kind === 'deleteContext') return { ...current, updatedAt, deletedAt: updatedAt };
    if (mutation.kind !== 'updateContext') return current;
    return Object.assign({ ...current, updatedAt }, mutation.changes);
  }, context);
}

export function replayAccountMutations(account: Account, mutations: Mutation[]): Account {
  return mutations.reduce(
    (current, mutation) =>
      mutation.kind === 'updateAccount' ? Object.assign({ ...current }, mutation.changes) : current,
    account,
  );
}
