import { render, screen, userEvent } from '@testing-library/react-native';
import { AxiosError, type AxiosAdapter } from 'axios';
import { randomUUID } from 'node:crypto';

import type { Account, Item } from '../../common/api/types';
import { createApiClient } from '../../common/api/client';
import { createFakeBilling } from '../../dev/billing.fake';
import { createScriptedVoiceServices } from '../../dev/voice/scriptedVoiceServices';
import { App } from '../../src/App';
import { saveItems } from '../../src/database/itemStorage';
import { openLibrary } from '../../src/database/library';
import type { Services } from '../../src/services';
import { saveCredentials } from '../../src/services/credentials';
import { createMemoryStores } from './memoryStores';
import { createMemoryDatabaseFiles } from './nodeDatabase';
import { buildAccount } from './records';

export interface RecordedRequest {
  /** Such as "POST /sync/push". */
  route: string;
  body: unknown;
}

/** Answers one route. Any route without a handler is unreachable. */
export type RouteHandlers = Record<
  string,
  (body: RecordedRequest['body']) => { status?: number; data?: unknown } | Promise<never>
>;

interface RenderOptions {
  /** Null starts signed out. */
  account?: Partial<Account> | null;
  /** Stored as already synced. */
  items?: Item[];
  routes?: RouteHandlers;
  services?: Partial<Services>;
}

function createHttpAdapter(routes: RouteHandlers, requests: RecordedRequest[]): AxiosAdapter {
  return async (config) => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const body = config.data && JSON.parse(config.data);
    requests.push({ route, body });
    const handler = routes[route];
    if (!handler) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const { status = 200, data } = await handler(body);
    const response = { status, statusText: '', data, headers: {}, config };
    if (config.validateStatus?.(status)) return response;
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
}

function createTestServices(routes: RouteHandlers, requests: RecordedRequest[]): Services {
  const subscribe = () => () => undefined;
  return {
    apiUrl: 'http://127.0.0.1',
    httpAdapter: createHttpAdapter(routes, requests),
    async fetch(url, { method = 'GET', body }) {
      requests.push({
        route: `${method} ${new URL(url).pathname}`,
        body: body && JSON.parse(body),
      });
      throw new TypeError('Network request failed');
    },
    createId: randomUUID,
    databaseFiles: createMemoryDatabaseFiles(),
    ...createMemoryStores(),
    networkMonitor: { subscribe },
    appleSignIn: { isAvailable: async () => true, requestCredential: async () => null },
    billing: createFakeBilling(() => 'succeed', randomUUID),
    shareReceiver: { getSharedText: () => null, clear: jest.fn() },
    archiveSharer: { share: jest.fn(async () => undefined), deleteDownloads: jest.fn() },
    device: {
      name: 'Test phone',
      copyText: jest.fn(async () => undefined),
      shareText: jest.fn(async () => undefined),
      openUrl: jest.fn(async () => undefined),
      openSettings: jest.fn(async () => undefined),
      vibrate: jest.fn(),
      setAppearance: jest.fn(),
      interceptBackButton: subscribe,
      getLaunchLink: async () => null,
      subscribeToLinks: subscribe,
    },
    voice: createScriptedVoiceServices(),
  };
}

/** Renders the whole app for iOS, on real SQLite, and waits for its first screen. */
export async function renderApp(options: RenderOptions = {}) {
  const { account: accountFields = {}, items = [], routes = {} } = options;
  const requests: RecordedRequest[] = [];
  const services = { ...createTestServices(routes, requests), ...options.services };

  if (accountFields) {
    const account = buildAccount(accountFields);
    const api = createApiClient({ baseUrl: services.apiUrl, adapter: services.httpAdapter });
    const library = await openLibrary({ ...services, api, account });
    await library.database.write((sql) => saveItems(sql, items));
    await library.close();
    await saveCredentials(services, { token: 'token', account });
  }

  render(<App services={services} />);
  await (accountFields
    ? screen.findByRole('tab', { name: 'Library' })
    : screen.findByRole('img', { name: 'Carrel' }));
  return { services, requests };
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}
