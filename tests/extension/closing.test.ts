import fc from 'fast-check';
import { expect } from 'vitest';

import { isSamePage } from '../../common/url';
import {
  createUrls,
  fillFreeAccount,
  pullItems,
  pushContents,
  pushTabSession,
} from '../support/serverRecords';
import { createTestAccount } from '../support/testAccount';
import { sendRequest } from '../support/testClient';
import { test } from './fixtures';
import { addOpenTabs } from './testBrowser';

test('T2: tabs of a queued save do not close', async ({ browser }) => {
  browser.tabsApi.openAll(createUrls(5));
  browser.setOnline(false);
  await browser.saveOpenTabs();

  await expect(browser.closeOpenTabs()).rejects.toMatchObject({ code: 'storage_unconfirmed' });

  expect(browser.tabsApi.listWebUrls()).toEqual(createUrls(5));
});

test('T2: tabs of a save that was refused with 402 do not close', async ({ browser, account }) => {
  await fillFreeAccount(account.api);
  browser.tabsApi.openAll(createUrls(5));
  await browser.saveOpenTabs();

  await browser.closeOpenTabs();

  expect(browser.tabsApi.listWebUrls()).toEqual(createUrls(5));
});

test('tabs do not close once another device has deleted their session', async ({
  browser,
  account,
}) => {
  const { id, updatedAt } = await pushTabSession(account.api, createUrls(2));
  browser.tabsApi.openAll(createUrls(2));
  await browser.send('syncNow');
  await pushContents(account.api, [{ kind: 'deleteItem', itemId: id, baseUpdatedAt: updatedAt }]);

  await browser.closeOpenTabs();

  expect(browser.tabsApi.listWebUrls()).toEqual(createUrls(2));
});

test('tabs do not close if the server was restored from a backup that lacks their session', async ({
  browser,
  baseUrl,
}) => {
  browser.tabsApi.openAll(createUrls(2));
  await browser.saveOpenTabs();
  // An empty account answers like this account did before the save.
  const { token } = (await createTestAccount(baseUrl)).signIn;
  browser.network.adapter = (config) =>
    sendRequest({ ...config, headers: config.headers.setAuthorization(`Bearer ${token}`) });

  await browser.closeOpenTabs();

  expect(browser.tabsApi.listWebUrls()).toEqual(createUrls(2));
});

test('T3: a tab that navigates while earlier tabs are closing stays open', async ({ browser }) => {
  const [, secondTab] = browser.tabsApi.openAll(createUrls(2));
  await browser.saveOpenTabs();
  browser.tabsApi.onRemove = () => (secondTab!.url = 'https://elsewhere.example/');

  await browser.closeOpenTabs();

  expect(browser.tabsApi.listWebUrls()).toEqual(['https://elsewhere.example/']);
});

test('T3: a tab that has only begun to navigate stays open', async ({ browser }) => {
  const tab = browser.tabsApi.open('https://a.example/');
  await browser.saveOpenTabs();
  tab.pendingUrl = 'https://elsewhere.example/';

  expect(await browser.closeOpenTabs()).toEqual({ closedTabCount: 0, keptTabCount: 1 });
});

test('T6: a tab whose URL the browser now hides stays open', async ({ browser }) => {
  const tab = browser.tabsApi.open('https://a.example/');
  await browser.saveOpenTabs();
  const tabs = await browser.listTabs();
  tab.url = '';

  await browser.send('closeSavedTabs', { tabs });

  expect(browser.tabsApi.tabs).toContain(tab);
});

test('closing every tab leaves a blank one, so that the browser does not quit', async ({
  browser,
}) => {
  browser.tabsApi.openAll(createUrls(2));
  await browser.saveOpenTabs();

  await browser.closeOpenTabs();

  expect(browser.tabsApi.tabs).toMatchObject([{ pendingUrl: 'about:newtab' }]);
});

test('Undo pins a tab that was pinned', async ({ browser }) => {
  browser.tabsApi.open('https://a.example/', { pinned: true });
  await browser.saveOpenTabs();
  await browser.closeOpenTabs();

  await browser.send('reopenClosedTabs');

  expect(await browser.listTabs()).toMatchObject([{ url: 'https://a.example/', isPinned: true }]);
});

test('every closed tab can be restored to the same page', async ({ browser, account }) => {
  // Few parts, so that many URLs share a normUrl without being the same page.
  const locations = fc
    .tuple(
      fc.constantFrom('/aB', '/Ab', '/aB/'),
      fc.constantFrom('', '?v=x', '?v=X', '?utm_source=mail'),
      fc.constantFrom('', '#top', '#/tickets/41', '#/tickets/42'),
    )
    .map((parts) => parts.join(''));
  const rounds = fc.record({
    locations: fc.array(locations, { minLength: 1, maxLength: 6 }),
    action: fc.constantFrom('newSession', 'addNewTabs', 'none'),
    isOnline: fc.boolean(),
    nextLocation: fc.option(locations),
  });
  await account.upgrade();
  await pushTabSession(account.api, createUrls(1));
  let runCount = 0;
  let closedTabCount = 0;

  const property = fc.asyncProperty(
    fc.array(rounds, { minLength: 1, maxLength: 3 }),
    async (run) => {
      const origin = `https://run-${runCount++}.example`;
      const { tabsApi } = browser;
      const closedUrls: string[] = [];
      tabsApi.tabs = [];
      for (const round of run) {
        const openedTabs = tabsApi.openAll(round.locations.map((location) => origin + location));
        const listedTabs = await browser.listTabs();
        browser.setOnline(round.isOnline);
        if (round.action === 'newSession') await browser.saveOpenTabs();
        if (round.action === 'addNewTabs') await addOpenTabs(browser);
        if (round.nextLocation) openedTabs[0]!.url = origin + round.nextLocation;
        const tabsBeforeClose = [...tabsApi.tabs];
        await Promise.allSettled([browser.send('closeSavedTabs', { tabs: listedTabs })]);
        const closedTabs = tabsBeforeClose.filter((tab) => !tabsApi.tabs.includes(tab));
        closedUrls.push(...closedTabs.map((tab) => tab.url!));
      }

      // Offline, the outbox cannot reach the server, so only what was stored in time is restored.
      browser.setOnline(false);
      tabsApi.tabs = [];
      for (const { id, tabs } of await pullItems(account.api, 'session')) {
        const isOfRun = tabs.some((tab) => tab.url.startsWith(origin));
        if (isOfRun) await browser.send('restoreTabSession', { itemId: id });
      }
      const restoredUrls = tabsApi.listWebUrls();
      const lostUrls = closedUrls.filter(
        (url) => !restoredUrls.some((other) => isSamePage(url, other)),
      );
      expect(lostUrls).toEqual([]);
      closedTabCount += closedUrls.length;
    },
  );

  await fc.assert(property, { seed: 20270110, numRuns: 30 });
  expect(closedTabCount).toBeGreaterThan(30);
});
