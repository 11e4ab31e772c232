import { randomUUID } from 'node:crypto';

import { createApiClient } from '../../common/api/client';
import type { Item } from '../../common/api/types';
import { createDevApi } from '../../dev/devApi';
import { pushItems } from './serverRecords';
import { createTestClient } from './testClient';

/** A new account on the real server at baseUrl. */
export async function createTestAccount(baseUrl: string) {
  const devApi = createDevApi(baseUrl);
  const email = `${randomUUID()}@example.com`;
  const signIn = await devApi.signIn(email);
  const api = createApiClient({ baseUrl, token: signIn.token });

  return {
    api,
    signIn,
    pushItems: (items: Item[]) => pushItems(api, items),
    signInAgain: () => devApi.signIn(email),
    upgrade: () => devApi.updateAccount(email, { plan: 'pro' }),
    createClient: (options: Parameters<typeof createTestClient>[0] = {}) =>
      createTestClient({ baseUrl, signIn, ...options }),
  };
}

export type TestAccount = Awaited<ReturnType<typeof createTestAccount>>;
