import { test as baseTest } from 'vitest';

import { startApiProcess } from '../../dev/apiProcess';
import { createTestAccount, type TestAccount } from '../support/testAccount';
import type { TestClient } from '../support/testClient';

interface Fixtures {
  baseUrl: string;
  account: TestAccount;
  clientA: TestClient;
  clientB: TestClient;
}

/** One real server per file. Each test has a new account with two clients. */
export const test = baseTest.extend<Fixtures>({
  baseUrl: [
    // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructuring pattern.
    async ({}, provide) => {
      const apiProcess = await startApiProcess();
      await provide(apiProcess.url);
      await apiProcess.stop();
    },
    { scope: 'file' },
  ],
  account: async ({ baseUrl }, provide) => provide(await createTestAccount(baseUrl)),
  clientA: async ({ account }, provide) => provide(await account.createClient()),
  clientB: async ({ account }, provide) => provide(await account.createClient()),
});

export async function syncInOrder(...clients: TestClient[]) {
  for (const client of clients) {
    const { failure } = await client.sync();
    if (failure !== null) throw new Error(`Sync ended with failure=${failure}`);
  }
}
