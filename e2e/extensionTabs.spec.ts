import type { Page } from '@playwright/test';

import {
  createUrls,
  fillFreeAccount,
  pullItems,
  pullSessionUrls,
  pushContext,
  pushTabSession,
} from '../tests/support/serverRecords';
import { expect, openPopup, test, type Extension } from './support/extension';
import { pressButton } from './support/fixtures';
import {
  getTabRow,
  listTabUrls,
  openTabs,
  replaceTabs,
  setServerReachable,
  startIconServer,
} from './support/tabs';

async function saveNewSession(extension: Extension, popup?: Page) {
  popup ??= await openPopup(extension);
  await pressButton(popup, 'New session');
  await popup.getByText('Close saved tabs? These will close:').waitFor();
  return popup;
}

test('check 2: five open tabs are saved as a session with a note', async ({
  extension,
  account,
}) => {
  await openTabs(extension, createUrls(5));
  const popup = await openPopup(extension);

  await popup.getByLabel('Note').fill('pricing research');
  await pressButton(popup, 'New session');

  await expect(popup.getByRole('heading', { name: '5 tabs saved' })).toBeVisible();
  expect(await pullItems(account.api, 'session')).toMatchObject([
    { note: 'pricing research', tabs: createUrls(5).map((url) => ({ url })) },
  ]);
});

test('check 3: only the two new tabs are added to the last session', async ({
  extension,
  account,
}) => {
  await openTabs(extension, createUrls(5));
  await (await saveNewSession(extension)).close();
  await openTabs(extension, createUrls(2, 6));
  const popup = await openPopup(extension);
  await expect(popup.getByText('7 open tabs · 2 new')).toBeVisible();

  await pressButton(popup, 'Add new tabs to last session');

  await expect(popup.getByRole('heading', { name: '2 tabs saved' })).toBeVisible();
  expect(await pullSessionUrls(account.api)).toEqual([createUrls(7)]);
});

test('check 4: only the listed saved tabs close, and an unsaved tab stays open', async ({
  extension,
}) => {
  await openTabs(extension, createUrls(3));
  const popup = await openPopup(extension);
  await getTabRow(popup, 'Page 2').getByRole('checkbox').uncheck();
  await saveNewSession(extension, popup);
  await expect(popup.getByRole('listitem')).toHaveText([/Page 1/, /Page 3/]);

  await pressButton(popup, 'Confirm');

  await expect(popup.getByText('2 tabs closed')).toBeVisible();
  expect(await listTabUrls(extension)).toEqual(['https://site.example/2']);
});

test('check 5: restoring on a second device opens only the missing tabs', async ({
  extension,
  account,
  launchExtension,
}) => {
  await openTabs(extension, createUrls(3));
  await saveNewSession(extension);
  const secondExtension = await launchExtension(account);
  await openTabs(secondExtension, ['https://site.example/2']);
  const popup = await openPopup(secondExtension);

  await popup.getByRole('tab', { name: 'Restore' }).click();
  await expect(popup.getByText('3 tabs · 1 already open')).toBeVisible();
  await pressButton(popup, /^Restore /);

  await expect(popup.getByText('2 tabs opened · 1 skipped')).toBeVisible();
  expect((await listTabUrls(secondExtension)).sort()).toEqual(createUrls(3));
});

test('T1: a similar page stays open, and one tap saves it', async ({
  account,
  launchExtension,
}) => {
  const [savedUrl, similarUrl] = [
    'https://tracker.example/#/tickets/41',
    'https://tracker.example/#/tickets/42',
  ];
  await pushTabSession(account.api, [savedUrl]);
  const extension = await launchExtension(account);
  await openTabs(extension, [savedUrl, similarUrl]);
  const popup = await openPopup(extension);

  await pressButton(popup, 'Add new tabs to last session');
  await pressButton(popup, 'Confirm');
  await expect(popup.getByText('1 tab closed')).toBeVisible();
  expect(await listTabUrls(extension)).toEqual([similarUrl]);
  await pressButton(popup, /^Similar page saved/);

  await expect(getTabRow(popup, 'tickets/42')).toContainText('Already saved');
  expect(await pullSessionUrls(account.api)).toEqual([[savedUrl, similarUrl]]);
});

test('T2: a save while the server is unreachable is queued, and closing is not offered', async ({
  extension,
}) => {
  await openTabs(extension, createUrls(5));
  await setServerReachable(extension, false);
  const popup = await openPopup(extension);

  await pressButton(popup, 'New session');

  await expect(popup.getByRole('heading', { name: 'Saved in this browser' })).toBeVisible();
  await expect(popup.getByText('Offline – changes will sync')).toBeVisible();
  await expect(popup.getByRole('button', { name: 'Confirm' })).toBeHidden();
});

test('T2: a save past the free limit is queued, and closing is not offered', async ({
  extension,
  account,
}) => {
  await fillFreeAccount(account.api);
  await openTabs(extension, createUrls(5));
  const popup = await openPopup(extension);

  await pressButton(popup, 'New session');

  await expect(popup.getByRole('heading', { name: 'Your free library is full' })).toBeVisible();
  await expect(popup.getByText('Not synced – upgrade')).toBeVisible();
  await expect(popup.getByRole('button', { name: 'Confirm' })).toBeHidden();
});

test('T3: a listed tab that navigates before Confirm stays open', async ({ extension }) => {
  const [firstPage] = await openTabs(extension, createUrls(2));
  const popup = await saveNewSession(extension);
  await firstPage!.goto('https://site.example/elsewhere');

  await pressButton(popup, 'Confirm');

  await expect(popup.getByText('1 tab changed')).toBeVisible();
  expect(await listTabUrls(extension)).toEqual(['https://site.example/elsewhere']);
});

// tests/extension/sessions.test.ts restores the full 150 tabs, without a renderer process for each.
test('T4: a restore outlives the popup, and restoring again opens no duplicates', async ({
  account,
  launchExtension,
}) => {
  await pushTabSession(account.api, createUrls(25));
  const extension = await launchExtension(account);
  await openTabs(extension, createUrls(2));
  const popup = await openPopup(extension);
  const secondPopup = await openPopup(extension);
  await popup.getByRole('tab', { name: 'Restore' }).click();

  await pressButton(popup, /^Restore /);
  await expect.poll(async () => (await listTabUrls(extension)).length).toBeGreaterThan(2);
  await popup.close();
  await secondPopup.getByRole('tab', { name: 'Restore' }).click();
  await pressButton(secondPopup, /^Restore /);

  await expect(secondPopup.getByText('Every tab is already open')).toBeVisible();
  expect((await listTabUrls(extension)).sort()).toEqual(createUrls(25).sort());
});

test('T6: without site access the popup explains how to grant it, and offers no save', async ({
  extension,
}) => {
  const popup = await openPopup(extension);

  await replaceTabs(popup, [{ url: '' }, { url: '' }]);

  await expect(popup.getByText('Set All Websites to Allow.')).toBeVisible();
  await expect(popup.getByRole('button', { name: 'New session' })).toBeHidden();
});

test('a pinned tab starts unticked, and stays open', async ({ extension }) => {
  await openTabs(extension, createUrls(2));
  await extension.worker.evaluate(`chrome.tabs.query({ url: 'https://site.example/1' })
    .then(([tab]) => chrome.tabs.update(tab.id, { pinned: true }))`);
  const popup = await saveNewSession(extension);

  await pressButton(popup, 'Confirm');

  await expect(popup.getByText('1 tab closed')).toBeVisible();
  expect(await listTabUrls(extension)).toEqual(['https://site.example/1']);
});

test('Undo reopens closed tabs, also from a later popup', async ({ extension }) => {
  await openTabs(extension, createUrls(2));
  const popup = await saveNewSession(extension);
  await pressButton(popup, 'Confirm');
  await popup.getByText('2 tabs closed').waitFor();
  await popup.close();

  await pressButton(await openPopup(extension), 'Undo');

  await expect.poll(() => listTabUrls(extension)).toEqual(createUrls(2));
});

test('the active page is bookmarked in the chosen context', async ({ extension, account }) => {
  const context = await pushContext(account.api, 'Thesis');
  await openTabs(extension, createUrls(2));
  const popup = await extension.openPage('popup.html');

  await popup.getByLabel('Context').selectOption('Thesis');
  await pressButton(popup, 'Bookmark this page');

  await expect(popup.getByText('Bookmarked')).toBeVisible();
  expect(await pullItems(account.api, 'bookmark')).toMatchObject([
    { url: 'https://site.example/2', title: 'Page 2', contextId: context.id },
  ]);
});

test('opening the popup sends no URL of a tab anywhere', async ({ extension }) => {
  await openTabs(extension, createUrls(2));
  const requestTexts: string[] = [];
  extension.context.on('request', (request) => {
    if (request.url().startsWith('http')) requestTexts.push(request.url() + request.postData());
  });
  const pull = extension.context.waitForEvent('response', (response) =>
    response.url().includes('/sync/pull'),
  );

  await (await openPopup(extension)).getByText('2 open tabs').waitFor();
  await pull;

  expect(requestTexts.join()).not.toContain('site.example');
});

test('a saved tab carries the icon from the browser’s cache', async ({ extension, account }) => {
  const iconServer = await startIconServer();
  await openTabs(extension, [iconServer.url]);
  const popup = await openPopup(extension);
  await getTabRow(popup, '127.0.0.1').locator('img').waitFor();
  await iconServer.stop();

  await saveNewSession(extension, popup);

  const [tabSession] = await pullItems(account.api, 'session');
  expect(tabSession!.tabs[0]!.faviconDataUrl).toMatch(/^data:image\/png;base64,iVBOR/);
});
