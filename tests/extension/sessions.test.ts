import { describe, expect } from 'vitest';

import { MAX_TAB_COUNT } from '../../common/limits';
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
import { dropResponse } from '../support/testClient';
import { test } from './fixtures';
import { addOpenTabs } from './testBrowser';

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
    const { id: itemId } = await pushTabSession(account.api, ['https://a.example/#/tickets/41']);
    browser.tabsApi.open('https://a.example/#/tickets/42');
    await browser.send('syncNow');

    const result = await browser.send('restoreTabSession', { itemId });

    expect(result).toEqual({ openedTabCount: 1, skippedTabCount: 0 });
  });
});
