import { expect, vi } from 'vitest';

import type { AuthSession } from '../../common/api/types';
import { needsAttention } from '../../extension/background/attention';
import { openDatabase } from '../../extension/storage/database';
import { createUrls, pullSessionUrls, revokeExtensions } from '../support/serverRecords';
import { createTestAccount } from '../support/testAccount';
import { test } from './fixtures';
import type { TestBrowser } from './testBrowser';

async function queueSession(browser: TestBrowser) {
  browser.tabsApi.openAll(createUrls(1));
  browser.setOnline(false);
  await browser.saveOpenTabs();
  await browser.restart();
  browser.setOnline(true);
}

async function waitUntilRevoked(browser: TestBrowser) {
  await browser.send('syncNow');
  await vi.waitUntil(async () => (await browser.readLibrary()).isRevoked, { timeout: 10_000 });
}

test('the outbox survives a restart', async ({ browser, account }) => {
  await queueSession(browser);

  await browser.runScheduledWork();

  expect(await pullSessionUrls(account.api)).toEqual([createUrls(1)]);
});

test('a discarded entry is never sent', async ({ browser, account }) => {
  await queueSession(browser);
  const [entry] = (await browser.readLibrary()).outbox;

  await browser.send('discardEntry', { mutationId: entry!.mutationId });
  await browser.send('syncNow');

  expect(await pullSessionUrls(account.api)).toEqual([]);
});

test('revoked access asks for the user’s attention', async ({ browser, account }) => {
  await revokeExtensions(account.api);

  await waitUntilRevoked(browser);

  expect(await needsAttention()).toBe(true);
});

test('a save that was queued when access was revoked syncs after pairing again', async ({
  browser,
  account,
}) => {
  await queueSession(browser);
  await revokeExtensions(account.api);
  await waitUntilRevoked(browser);

  await browser.pair(account);

  expect(await pullSessionUrls(account.api)).toEqual([createUrls(1)]);
});

test('a queued save never reaches another account', async ({ browser, baseUrl }) => {
  await queueSession(browser);
  const otherAccount = await createTestAccount(baseUrl);

  await browser.pair(otherAccount);

  expect(await pullSessionUrls(otherAccount.api)).toEqual([]);
  expect((await browser.readLibrary()).outbox).toEqual([]);
});

test('a save that is kept on disconnecting syncs when its account returns', async ({
  browser,
  account,
}) => {
  await queueSession(browser);
  await browser.send('disconnect', { shouldKeepOutbox: true });

  await browser.pair(account);

  expect(await pullSessionUrls(account.api)).toEqual([createUrls(1)]);
});

test('a save that is discarded on disconnecting is gone', async ({ browser, account }) => {
  await queueSession(browser);
  await browser.send('disconnect', { shouldKeepOutbox: false });

  await browser.pair(account);

  expect(await pullSessionUrls(account.api)).toEqual([]);
});

test('disconnecting revokes the token', async ({ browser, account }) => {
  await browser.send('disconnect', { shouldKeepOutbox: true });

  const { data: authSessions } = await account.api.get<AuthSession[]>('/auth/sessions');
  expect(authSessions.map(({ scope }) => scope)).toEqual(['app']);
});

test('a wrong code keeps the current pairing', async ({ browser, account }) => {
  await expect(browser.send('pair', { code: 'AAAAAAAA' })).rejects.toMatchObject({
    code: 'invalid_code',
  });

  expect(await browser.readLibrary()).toMatchObject({
    isRevoked: false,
    account: { id: account.signIn.account.id },
  });
});

test('deleting the account erases the browser’s data', async ({ browser, account }) => {
  await queueSession(browser);
  await account.api.delete('/account');

  await browser.send('syncNow');

  await browser.stop();
  const database = await openDatabase(account.signIn.account.id);
  expect(await browser.readLibrary()).toBeNull();
  expect(await database.count('mutations')).toBe(0);
});
