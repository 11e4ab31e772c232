import { expect, test } from 'vitest';

import { createMemoryStores } from '../../tests/support/memoryStores';
import { buildAccount } from '../../tests/support/records';
import { loadCredentials, saveCredentials } from './credentials';

test('saved credentials load without a request', async () => {
  const stores = createMemoryStores();
  const credentials = { token: 'token', account: buildAccount() };

  await saveCredentials(stores, credentials);

  expect(await loadCredentials(stores)).toEqual(credentials);
});

test('a token that outlived a reinstall is discarded', async () => {
  const stores = createMemoryStores();
  await stores.tokenStore.set('token of the earlier installation');

  await loadCredentials(stores);

  expect(await stores.tokenStore.get()).toBeNull();
});
