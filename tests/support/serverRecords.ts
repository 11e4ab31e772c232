/** Reads and writes an account's records directly on the server, as another device would. */
import { randomUUID } from 'node:crypto';

import type { ApiClient } from '../../common/api/client';
import type { AuthSession, Item, TabSession } from '../../common/api/types';
import { FREE_ITEM_LIMIT, MAX_PUSH_MUTATION_COUNT } from '../../common/limits';
import { pullPage, pushMutations } from '../../common/sync/requests';
import { createTabs } from '../../common/sync/tabs';
import type { MutationContent } from '../../src/database/actions/writer';
import { buildNote } from './records';

const REQUEST_OPTIONS = { timeout: 120_000 };

export function pushContents(api: ApiClient, contents: MutationContent[]) {
  const updatedAt = new Date().toISOString();
  const mutations = contents.map((content) => ({
    ...content,
    mutationId: randomUUID(),
    updatedAt,
  }));
  return pushMutations(api, mutations, REQUEST_OPTIONS);
}

export async function pushItems(api: ApiClient, items: Item[]) {
  for (let start = 0; start < items.length; start += MAX_PUSH_MUTATION_COUNT) {
    const batch = items.slice(start, start + MAX_PUSH_MUTATION_COUNT);
    await pushContents(
      api,
      batch.map((item) => ({ kind: 'createItem', item })),
    );
  }
}

/** Returns the live items of one type, in the order of their last change. */
export async function pullItems<Type extends Item['type']>(api: ApiClient, type: Type) {
  const items: Item[] = [];
  let page = { cursor: 0, hasMore: true, items: [] as Item[] };
  while (page.hasMore) {
    page = await pullPage(api, page.cursor, REQUEST_OPTIONS);
    items.push(...page.items);
  }
  return items.filter(
    (item): item is Extract<Item, { type: Type }> => item.type === type && !item.deletedAt,
  );
}

export async function pushTabSession(
  api: ApiClient,
  urls: string[],
  fields: Partial<TabSession> = {},
) {
  const now = new Date().toISOString();
  const item: TabSession = {
    id: randomUUID(),
    type: 'session',
    title: 'Research',
    contextId: null,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
    note: '',
    source: 'extension',
    weekKey: null,
    tabs: createTabs(
      urls.map((url) => ({ url })),
      randomUUID,
    ),
    ...fields,
  };
  await pushContents(api, [{ kind: 'createItem', item }]);
  return item;
}

export async function pushContext(api: ApiClient, name: string, colour = '#6BA3D9') {
  const updatedAt = new Date().toISOString();
  const context = { id: randomUUID(), name, colour, isExcludedFromAi: false, updatedAt };
  await pushContents(api, [{ kind: 'createContext', context }]);
  return context;
}

/** Fills an empty free account to its item limit. */
export async function fillFreeAccount(api: ApiClient) {
  const notes = Array.from({ length: FREE_ITEM_LIMIT }, () => buildNote());
  await pushItems(api, notes);
}

/** Returns the URLs of each live session. */
export async function pullSessionUrls(api: ApiClient) {
  const tabSessions = await pullItems(api, 'session');
  return tabSessions.map(({ tabs }) => tabs.map((tab) => tab.url));
}

export function createUrls(count: number, firstNumber = 1) {
  return Array.from({ length: count }, (_, index) => `https://site.example/${firstNumber + index}`);
}

/** Revokes the token of every paired browser, as the app's list of devices does. */
export async function revokeExtensions(api: ApiClient) {
  const { data: authSessions } = await api.get<AuthSession[]>('/auth/sessions');
  for (const { id, scope } of authSessions) {
    if (scope === 'extension') await api.delete(`/auth/sessions/${id}`);
  }
}
