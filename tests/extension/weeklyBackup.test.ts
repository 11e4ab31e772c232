import { expect } from 'vitest';

import { createDevApi } from '../../dev/devApi';
import { createUrls, pullItems, pullSessionUrls, pushContents } from '../support/serverRecords';
import { test } from './fixtures';
import { createTestBrowser } from './testBrowser';

const FRIDAY_MORNING = new Date(2027, 0, 1, 0, 10);
const FRIDAY_NIGHT = new Date(2027, 0, 1, 23, 50);
const SATURDAY = new Date(2027, 0, 2, 0, 10);
const MONDAY = new Date(2027, 0, 4, 9);

test.beforeEach(async ({ account }) => {
  await account.upgrade();
  await pushContents(account.api, [{ kind: 'updateAccount', changes: { weeklyBackup: true } }]);
});

test('T5: a backup saves normal tabs, and the private URL is in no request', async ({
  browser,
  account,
}) => {
  browser.tabsApi.openAll(createUrls(2));
  browser.tabsApi.open('https://private.example/', { incognito: true });

  await browser.runScheduledWork(FRIDAY_MORNING);

  expect(await pullSessionUrls(account.api)).toEqual([createUrls(2)]);
  expect(browser.network.requestTexts.join()).not.toContain('private.example');
});

test('a backup runs once per local calendar day, also across a restart', async ({
  browser,
  account,
}) => {
  browser.tabsApi.openAll(createUrls(1));
  await browser.runScheduledWork(FRIDAY_MORNING);
  browser.tabsApi.openAll(createUrls(1, 2));
  await browser.restart();

  await browser.runScheduledWork(FRIDAY_NIGHT);

  expect(await pullSessionUrls(account.api)).toEqual([createUrls(1)]);
});

test('the next day’s new tabs join the same week’s session', async ({ browser, account }) => {
  browser.tabsApi.openAll(createUrls(1));
  await browser.runScheduledWork(FRIDAY_NIGHT);
  browser.tabsApi.openAll(['https://site.example/1?utm_source=x', 'https://site.example/2']);

  await browser.runScheduledWork(SATURDAY);

  expect(await pullSessionUrls(account.api)).toEqual([createUrls(2)]);
});

test('each ISO week has its own session', async ({ browser, account }) => {
  browser.tabsApi.openAll(createUrls(1));

  await browser.runScheduledWork(FRIDAY_MORNING);
  await browser.runScheduledWork(MONDAY);

  expect(await pullItems(account.api, 'session')).toMatchObject([
    { weekKey: '2026-W53' },
    { weekKey: '2027-W01' },
  ]);
});

test('a browser that starts without tabs backs up later that day', async ({ browser, account }) => {
  await browser.runScheduledWork(FRIDAY_MORNING);
  browser.tabsApi.openAll(createUrls(1));

  await browser.runScheduledWork(FRIDAY_NIGHT);

  expect(await pullSessionUrls(account.api)).toEqual([createUrls(1)]);
});

test('two browsers share the week’s session', async ({ browser, account, baseUrl }) => {
  browser.tabsApi.openAll(createUrls(2));
  await browser.runScheduledWork(FRIDAY_MORNING);
  const secondBrowser = createTestBrowser(baseUrl);
  await secondBrowser.pair(account);
  secondBrowser.tabsApi.openAll(createUrls(2, 2));

  await secondBrowser.runScheduledWork(FRIDAY_MORNING);

  expect(await pullSessionUrls(account.api)).toEqual([createUrls(3)]);
});

test('no URL is sent after the plan lapses', async ({ browser, account, baseUrl }) => {
  await createDevApi(baseUrl).updateAccount(account.signIn.account.email!, { plan: 'free' });
  browser.tabsApi.openAll(createUrls(1));

  await browser.runScheduledWork(FRIDAY_MORNING);

  expect(browser.network.requestTexts.join()).not.toContain('site.example');
});

test('no URL is sent after the backup is switched off', async ({ browser, account }) => {
  await pushContents(account.api, [{ kind: 'updateAccount', changes: { weeklyBackup: false } }]);
  browser.tabsApi.openAll(createUrls(1));

  await browser.runScheduledWork(FRIDAY_MORNING);

  expect(browser.network.requestTexts.join()).not.toContain('site.example');
});
