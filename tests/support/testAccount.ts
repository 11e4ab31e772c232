import { randomUUID } from 'node:crypto';

import { createApiClient } from '../../common/api/client';
import type { Item } from '../../common/api/types';
import { MAX_PUSH_MUTATION_COUNT } from '../../common/limits';

import { createDevApi } from '../../dev/devApi';
import type { MutationContent } from '../../src/database/actions/writer';
import { pushContents } from './serverRecords';
import { createTestClient } from './testClient';

/** A new account on the real server at baseUrl. */
export async function createTestAccount(baseUrl: string) {
  const devApi = createDevApi(baseUrl);
  const email = `${randomUUID()}@example.com`;
  const signIn = await devApi.signIn(email);
  const api = createApiClient({ baseUrl, token: signIn.token });

  /** Pushes without a local database, as another device would. */
  async function push(contents: MutationContent[]) {
    for (let start = 0; start < contents.length; start += MAX_PUSH_MUTATION_COUNT) {
      await pushContents(api, contents.slice(start, start + MAX_PUSH_MUTATION_COUNT));
    }
  }

  return {
    api,
    signIn,
    push,
    pushItems: (items: Item[]) => push(items.map((item) => ({ kind: 'createItem', item }))),
    signInAgain: () => devApi.signIn(email),
    upgrade: () => devApi.updateAccount(email, { plan: 'pro' }),
    createClient: (options: Parameters<typeof createTestClient>[0] = {}) =>
      createTestClient({ baseUrl, signIn, ...options }),
  };
}

export type TestAccount = Awaited<ReturnType<typeof createTestAccount>>;
