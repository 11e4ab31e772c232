import { randomUUID } from 'node:crypto';

import axios, { AxiosError, type AxiosAdapter } from 'axios';

import { createApiClient } from '../../common/api/client';
import type { Item } from '../../common/api/types';
import { listContexts } from '../../src/database/contexts';
import { getItem, selectItemIds } from '../../src/database/itemQueries';
import { loadItem } from '../../src/database/itemStorage';
import { openLibrary } from '../../src/database/library';
import { listEntries } from '../../src/database/outbox';
import { getAccount } from '../../src/database/syncState';
import { createMemoryDatabaseFiles } from './nodeDatabase';
import { buildAccount } from './records';

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

export const sendRequest = axios.getAdapter('http');

export const dropRequest: AxiosAdapter = async () => {
  throw new AxiosError('The test network is down', AxiosError.ERR_NETWORK);
};

export const dropResponse: AxiosAdapter = async (config) => {
  await sendRequest(config);
  return dropRequest(config);
};

/**
 * The app's real data layer on real SQLite. Its network is down except during sync(), and it starts
 * no timers, so a test decides the order of all requests.
 */
export async function createTestClient({
  baseUrl = '',
  signIn = { token: '', account: buildAccount() },
  databaseFiles = createMemoryDatabaseFiles(),
  clockOffsetMs = 0,
} = {}) {
  const environment = { adapter: dropRequest, clockOffsetMs };
  const library = await openLibrary({
    databaseFiles,
    api: createApiClient({
      baseUrl,
      token: signIn.token,
      adapter: (config) => environment.adapter(config),
    }),
    account: signIn.account,
    createId: randomUUID,
    getNow: () => new Date(Date.now() + environment.clockOffsetMs),
    startTimer: () => () => undefined,
  });
  const read = library.database.read.bind(library.database);

  /** Returns all items, those in Trash too, sorted by id. */
  const loadItems = () =>
    read(async (sql) => {
      const itemIds = (await selectItemIds(sql, 'TRUE')).sort();
      return (await Promise.all(itemIds.map((id) => loadItem(sql, id)))) as Item[];
    });

  return {
    ...library.actions,
    library,
    environment,
    read,
    loadItems,
    loadNotes: async () => (await loadItems()).filter((item) => item.type === 'note'),
    getItem: (itemId: string) => read((sql) => getItem(sql, itemId)),
    getAccount: () => read(getAccount),
    listContexts: () => read(listContexts),
    listEntries: () => read(listEntries),
    async sync(adapter: AxiosAdapter = sendRequest) {
      environment.adapter = adapter;
      const status = await library.syncLoop.syncNow();
      environment.adapter = dropRequest;
      return status;
    },
  };
}

export type TestClient = Awaited<ReturnType<typeof createTestClient>>;
