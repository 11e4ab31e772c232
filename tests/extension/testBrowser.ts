import 'fake-indexeddb/auto';

import type { AxiosAdapter } from 'axios';
import { IDBFactory } from 'fake-indexeddb';

import { createApiClient, type ApiClient } from '../../common/api/client';
import type { Chat } from '../../common/api/types';
import {
  createContentScriptHandlers,
  createExtensionPageHandlers,
  runScheduledWork,
} from '../../extension/background/handlers';
import { PairingManager } from '../../extension/background/pairing';
import { readLibrary } from '../../extension/storage/library';
import { createFaviconReader } from '../../extension/tabs/favicons';
import { findLastSession } from '../../extension/tabs/lastSession';
import { listOpenTabs } from '../../extension/tabs/openTabs';
import { dropRequest, sendRequest } from '../support/testClient';
import { FakeTabs } from './fakeTabs';

export const CHAT_SENDER = { url: 'https://chatgpt.com/', frameId: 0, tab: { incognito: false } };

/**
 * The background script with fake tabs and an in-memory IndexedDB, against the real server.
 * IndexedDB is global, so only the newest browser can be used.
 */
export function createTestBrowser(baseUrl: string) {
  globalThis.indexedDB = new IDBFactory();
  const tabsApi = new FakeTabs();
  const network = { adapter: sendRequest, requestTexts: [] as string[] };
  const adapter: AxiosAdapter = (config) => {
    if (network.adapter !== dropRequest) network.requestTexts.push(`${config.url} ${config.data}`);
    return network.adapter(config);
  };

  const startBackground = () => ({
    pairingManager: new PairingManager((token) => createApiClient({ baseUrl, token, adapter })),
    tabsApi,
    readFavicon: createFaviconReader(null),
    deviceName: 'Test browser',
    sessionSource: 'extension' as const,
  });
  let dependencies = startBackground();

  type PageHandlers = ReturnType<typeof createExtensionPageHandlers>;
  function send<Type extends keyof PageHandlers>(
    type: Type,
    data?: Parameters<PageHandlers[Type]>[0],
  ) {
    const handleMessage = createExtensionPageHandlers(dependencies)[type];
    return handleMessage(data as never, {}) as ReturnType<PageHandlers[Type]>;
  }

  const listTabs = async () => (await listOpenTabs(tabsApi)).tabs;
  const stop = async () => (await dependencies.pairingManager.findConnection())?.stop();

  return {
    tabsApi,
    network,
    send,
    listTabs,
    stop,
    readLibrary: async () => (await readLibrary())!,
    getContentScriptHandlers: () => createContentScriptHandlers(dependencies),
    runScheduledWork: (now = new Date()) => runScheduledWork(dependencies, now),
    setOnline(isOnline: boolean) {
      network.adapter = isOnline ? sendRequest : dropRequest;
    },
    async pair({ api }: { api: ApiClient }) {
      await send('pair', { code: (await api.post('/auth/pairing-codes')).data.code });
    },
    async restart() {
      await stop();
      dependencies = startBackground();
    },
    saveOpenTabs: async (note = '') =>
      send('createTabSession', { tabs: await listTabs(), note, contextId: null }),
    closeOpenTabs: async () => send('closeSavedTabs', { tabs: await listTabs() }),
    capture: (chat: Chat, { isUserInitiated = false, sender = CHAT_SENDER } = {}) =>
      createContentScriptHandlers(dependencies).reportCapture({ chat, isUserInitiated }, sender),
  };
}

export type TestBrowser = ReturnType<typeof createTestBrowser>;

/** Adds the open tabs to the last session, as the popup does. */
export async function addOpenTabs(browser: TestBrowser, fields = {}) {
  await browser.send('syncNow');
  const { tabSessions, queuedMutations } = await browser.readLibrary();
  const itemId = findLastSession(tabSessions, queuedMutations)!.id;
  const tabs = await browser.listTabs();
  return browser.send('addNewTabs', { itemId, tabs, note: '', contextId: null, ...fields });
}
