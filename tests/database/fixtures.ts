import { test as baseTest } from 'vitest';

import type { Item } from '../../common/api/types';
import { saveItems } from '../../src/database/itemStorage';
import { createTestClient, type TestClient } from '../support/testClient';

/** Each test has a client with an empty database and no server. */
export const test = baseTest.extend<{ client: TestClient }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructuring pattern.
  client: async ({}, provide) => {
    const client = await createTestClient();
    // A failed sync puts the loop in backoff, so that later entries stay unsent.
    await client.library.syncLoop.syncNow();
    await provide(client);
    await client.library.erase();
  },
});

export function storeSyncedItems(client: TestClient, items: Item[]) {
  return client.library.database.write((transaction) => saveItems(transaction, items));
}
