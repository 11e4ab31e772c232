import fc from 'fast-check';
import { describe, expect } from 'vitest';

import { MAX_TAB_COUNT } from '../../common/limits';
import { isSamePage } from '../../common/url';
import { findLastSession } from '../../extension/tabs/lastSession';
import { RESTORE_BATCH_SIZE } from '../../extension/tabs/restoreTabs';
import {
  createUrls,
  fillFreeAccount,
  pullItems,
  pullSessionUrls,
  pushContents,
  pushContext,
  pushTabSession,
} from '../support/serverRecords';
import { createTestAccount } from '../support/testAccount';
import { dropResponse, sendRequest } from '../support/testClient';
import { test } from './fixtures';
import type { TestBrowser } from './testBrowser';

async function addOpenTabs(browser: TestBrowser, fields = {}) {
  await browser.send('syncNow');
  const { tabSessions, queuedMutations } = await browser.readLibrary();
  const itemId = findLastSession(tabSessions, queuedMutations)!.id;
  const tabs = await browser.listTabs();
  return browser.send('addNewTabs', { itemId, tabs, note: '', contextId: null, ...fields });
}

describe('saving', () => {
  test('private tabs and browser pages are left out', async ({ browser, account }) => {
    browser.tabsApi.openAll(['chrome://settings/', 'file:///notes.txt', 'https://a.example/']);
    browser.tabsApi.open('https://private.example/', { incognito: true });

    await browser.saveOpenTabs();

    expect(await pullSessionUrls(account.api)).toEqual([['https://a.example/']]);
  });

  test('a new session keeps different pages that share a normUrl, and one of each page', async ({
    browser,
    account,
  }) => {
    browser.tabsApi.openAll([
      'https://a.example/aB',
      'https://a.example/Ab',
      'https://a.example/aB?utm_source=x',
    ]);

    await browser.saveOpenTabs();

    expect(await pullSessionUrls(account.api)).toEqual([
      ['https://a.example/aB', 'https://a.example/Ab'],
    ]);
  });

  test('an icon is saved only if the browser supplies its bytes', async ({ browser, account }) => {
    browser.tabsApi.open('https://a.example/', { favIconUrl: 'data:image/png;base64,AAAA' });
    browser.tabsApi.open('https://b.example/', { favIconUrl: 'https://b.example/icon.png' });

    await browser.saveOpenTabs();

    expect(await pullItems(account.api, 'session')).toMatchObject([
      { tabs: [{ faviconDataUrl: 'data:image/png;base64,AAAA' }, { faviconDataUrl: null }] },
    ]);
  });

  test('too many tabs are refused, not cut', async ({ browser }) => {
    browser.tabsApi.openAll(createUrls(MAX_TAB_COUNT + 1));

    await expect(browser.saveOpenTabs()).rejects.toMatchObject({ code: 'too_many_tabs' });
  });

  test('a save whose response is lost is stored once', async ({ browser, account }) => {
    browser.tabsApi.openAll(createUrls(2));
    browser.network.adapter = dropResponse;
    await browser.saveOpenTabs();

    browser.setOnline(true);
    await browser.send('syncNow');

    expect(await pullSessionUrls(account.api)).toEqual([createUrls(2)]);
  });

  test('a save past the free limit syncs after an upgrade', async ({ browser, account }) => {
    await fillFreeAccount(account.api);
    browser.tabsApi.openAll(createUrls(2));
    const { status } = await browser.saveOpenTabs();

    await account.upgrade();
    await browser.send('syncNow');

    expect(status).toBe('rejected');
    expect(await pullSessionUrls(account.api)).toEqual([createUrls(2)]);
  });

  test('the last session is not a weekly backup', async ({ browser, account }) => {
    await pushTabSession(account.api, createUrls(1));
    await account.upgrade();
    await pushContents(account.api, [{ kind: 'updateAccount', changes: { weeklyBackup: true } }]);
    browser.tabsApi.openAll(createUrls(1, 2));
    await browser.runScheduledWork();

    await addOpenTabs(browser);

    expect(await pullSessionUrls(account.api)).toEqual([createUrls(1, 2), createUrls(2)]);
  });

  test('offline, new tabs join the session that is still queued', async ({ browser, account }) => {
    browser.setOnline(false);
    browser.tabsApi.openAll(createUrls(1));
    await browser.saveOpenTabs();
    browser.tabsApi.openAll(createUrls(1, 2));

    await addOpenTabs(browser);
    browser.setOnline(true);
    await browser.send('syncNow');

    expect(await pullSessionUrls(account.api)).toEqual([createUrls(2)]);
  });

  test('adding tabs appends the note to the session’s own', async ({ browser, account }) => {
    await pushTabSession(account.api, createUrls(1), { note: 'pricing' });

    await addOpenTabs(browser, { note: 'and discounts' });

    expect(await pullItems(account.api, 'session')).toMatchObject([
      { note: 'pricing\nand discounts' },
    ]);
  });

  test('adding tabs moves the session to the chosen context', async ({ browser, account }) => {
    await pushTabSession(account.api, createUrls(1));
    const context = await pushContext(account.api, 'Thesis');

    await addOpenTabs(browser, { contextId: context.id });

    expect(await pullItems(account.api, 'session')).toMatchObject([{ contextId: context.id }]);
  });
});

describe('closing', () => {
  test('T2: tabs of a queued save do not close', async ({ browser }) => {
    browser.tabsApi.openAll(createUrls(5));
    browser.setOnline(false);
    await browser.saveOpenTabs();

    await expect(browser.closeOpenTabs()).rejects.toMatchObject({ code: 'storage_unconfirmed' });

    expect(browser.tabsApi.listWebUrls()).toEqual(createUrls(5));
  });

  test('T2: tabs of a save that was refused with 402 do not close', async ({
    browser,
    account,
  }) => {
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

  test('T3: a tab that navigates while earlier tabs are closing stays open', async ({
    browser,
  }) => {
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
        fc.constantFrom('', '#top', '#/deal/1', '#/deal/2'),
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
});

describe('restoring', () => {
  test('T4: two overlapping restores open 150 tabs once, in bounded batches', async ({
    browser,
    account,
  }) => {
    const { id: itemId } = await pushTabSession(account.api, createUrls(150));
    browser.tabsApi.openAll(createUrls(10));
    await browser.send('syncNow');

    await Promise.all([
      browser.send('restoreTabSession', { itemId }),
      browser.send('restoreTabSession', { itemId }),
    ]);

    expect(browser.tabsApi.listWebUrls()).toEqual(createUrls(150));
    expect(browser.tabsApi.maxLoadingTabCount).toBe(RESTORE_BATCH_SIZE);
  });

  test('T4: a restored tab that reports no URL yet is not opened again', async ({
    browser,
    account,
  }) => {
    const { id: itemId } = await pushTabSession(account.api, createUrls(1));
    await browser.send('syncNow');
    await browser.send('restoreTabSession', { itemId });
    browser.tabsApi.tabs[0]!.url = 'about:blank';

    await browser.send('restoreTabSession', { itemId });

    expect(browser.tabsApi.tabs).toHaveLength(1);
  });

  test('a similar open page does not stand for the saved one', async ({ browser, account }) => {
    const { id: itemId } = await pushTabSession(account.api, ['https://a.example/#/deal/1']);
    browser.tabsApi.open('https://a.example/#/deal/2');
    await browser.send('syncNow');

    const result = await browser.send('restoreTabSession', { itemId });

    expect(result).toEqual({ openedTabCount: 1, skippedTabCount: 0 });
  });
});
