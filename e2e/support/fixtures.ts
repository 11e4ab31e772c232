import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createApiClient, type ApiClient } from '../../common/api/client';
import type { SignInResponse } from '../../common/api/types';
import type { DevControls } from '../../dev/controls';
import { createDevApi, type AccountChanges, type DevApi } from '../../dev/devApi';

export * from './appActions';
export { expect };

export interface TestAccount extends SignInResponse {
  email: string;
  /** Calls the server as another device of this account. */
  api: ApiClient;
}

interface AccountOptions extends AccountChanges {
  /** Defaults to a random address. */
  email?: string;
  withDemoLibrary?: boolean;
}

interface Fixtures {
  apiUrl: string;
  devApi: DevApi;
  createAccount: (options?: AccountOptions) => Promise<TestAccount>;
  /** Opens the app on a new device, signed in unless account is null. */
  openApp: (account: TestAccount | null, controls?: Partial<DevControls>) => Promise<Page>;
}

/** Messages of the browser, its SQLite and react-native-web, which a phone does not produce. */
const PREVIEW_ONLY_MESSAGES = [
  /^Failed to load resource/,
  /`useNativeDriver` is not supported/,
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /Reduced motion setting is enabled/,
  /^Ignoring inability to install OPFS sqlite3_vfs/,
  /^Blocked aria-hidden on an element/,
];

const createRandomEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

export const test = base.extend<Fixtures>({
  apiUrl: ({}, use) => use(process.env.E2E_API_URL!),
  devApi: ({ apiUrl }, use) => use(createDevApi(apiUrl)),

  createAccount: ({ apiUrl, devApi }, use) =>
    use(async ({ email = createRandomEmail(), withDemoLibrary, ...changes } = {}) => {
      const { token } = await devApi.signIn(email, { withDemoLibrary, deviceName: 'iPad' });
      const account = await devApi.updateAccount(email, changes);
      return { email, token, account, api: createApiClient({ baseUrl: apiUrl, token }) };
    }),

  openApp: async ({ browser, apiUrl, devApi, baseURL }, use) => {
    const contexts: BrowserContext[] = [];
    const loggedProblems: string[] = [];

    await use(async (account, controls) => {
      const credentials = account && (await devApi.signIn(account.email, { deviceName: 'iPhone' }));
      const localStorage = credentials
        ? [
            { name: 'authToken', value: credentials.token },
            { name: 'signedInAccount', value: JSON.stringify(credentials.account) },
          ]
        : [];
      const context = await browser.newContext({
        permissions: ['clipboard-read', 'clipboard-write'],
        storageState: { cookies: [], origins: [{ origin: baseURL!, localStorage }] },
      });
      contexts.push(context);
      // A running dev server must not reload the page in the middle of a test.
      await context.routeWebSocket(/\/(hot|message)/, () => undefined);

      const page = await context.newPage();
      page.on('pageerror', (error) => loggedProblems.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const isProblem = ['warning', 'error'].includes(message.type());
        if (isProblem && !PREVIEW_ONLY_MESSAGES.some((pattern) => pattern.test(message.text()))) {
          loggedProblems.push(message.text());
        }
      });
      const parameters = new URLSearchParams({
        apiUrl,
        controls: JSON.stringify({ isPanelHidden: true, ...controls }),
      });
      await page.goto(`/?${parameters}`);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(loggedProblems, 'warnings and errors that the app logged').toEqual([]);
  },
});
