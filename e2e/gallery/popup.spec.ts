import type { Page } from '@playwright/test';

import { PRICING_CHAT } from '../../tests/fixtures/conversations';
import {
  createUrls,
  fillFreeAccount,
  pullItems,
  pushContents,
  pushTabSession,
  revokeExtensions,
} from '../../tests/support/serverRecords';
import { openChat, openChatsTab } from '../support/capture';
import { enterPairingCode, test } from '../support/extension';
import { pressButton } from '../support/fixtures';
import { captureState } from '../support/gallery';
import { getTabRow, openTabs, replaceTabs, setServerReachable } from '../support/tabs';

const TITLES: Record<string, string> = {
  'https://contoso.example/plans': 'Plans and pricing',
  'https://fabrikam.example/tiers': 'Enterprise tiers compared',
  'https://help.tailspin.example/discounts': 'Annual discount FAQ',
  'https://research.example/seat-prices': 'What buyers pay per seat',
  'https://contoso.example/security': 'Security overview',
  'https://docs.example/Pilot-budget': 'Pilot budget',
};
const URLS = Object.keys(TITLES);

const LONG_TITLE = 'A very long title about seat pricing and annual discounts '
  .repeat(4)
  .slice(0, 200);
const VARIED_TABS = [
  { url: `https://contoso.example/${'long-path/'.repeat(30)}`, title: LONG_TITLE },
  { url: 'https://news.example/ja', title: '価格設定の調査と年間割引についての比較レポートの概要' },
  {
    url: 'https://wiki.example/ar',
    title: 'بحث عن أسعار الاشتراكات والخصومات السنوية للشركات الصغيرة',
  },
  { url: 'https://blog.example/launch', title: '🚀 Launch checklist ✅' },
  { url: 'https://files.example/untitled' },
  ...createUrls(495).map((url, index) => ({ url, title: `Result ${index + 1}` })),
];

async function capture(popup: Page, state: string, expectedText: string | RegExp) {
  await popup.getByText(expectedText).filter({ visible: true }).first().waitFor();
  await captureState(popup, 'popup', state);
}

function openView(popup: Page, name: 'Save' | 'Restore' | 'Chats') {
  return popup.getByRole('tab', { name }).click();
}

test('popup: pairing and empty states', async ({ account, launchExtension }) => {
  const extension = await launchExtension(null);
  const popup = await extension.openPage('popup.html');
  await capture(popup, 'not-paired', 'Connect this browser');
  await popup.getByLabel('Pairing code').fill('7kq2-m9xd');
  await pressButton(popup, 'Connect');
  await capture(popup, 'pairing-error', 'wrong or has expired');

  await enterPairingCode(popup, account);
  await capture(popup, 'save-empty', 'No tabs to save');
  await openView(popup, 'Restore');
  await capture(popup, 'restore-empty', 'No sessions yet');
  await openView(popup, 'Chats');
  await capture(popup, 'chats-empty', 'No chat in this tab');
  await replaceTabs(popup, [{ url: '' }]);
  await capture(popup, 'site-access', 'Let Carrel see your tabs');

  await popup.addInitScript('chrome.tabs.query = () => new Promise(() => {})');
  await popup.reload();
  await capture(popup, 'loading', 'carrel');
  await popup.addInitScript('chrome.tabs.query = () => Promise.reject(new Error())');
  await popup.reload();
  await capture(popup, 'error', 'couldn’t start');
});

test('popup: save, close and restore', async ({ createAccount, launchExtension }) => {
  const account = await createAccount({ withDemoLibrary: true });
  const savedUrls = [...URLS.slice(3, 5), URLS[5]!.toLowerCase()];
  await pushTabSession(account.api, savedUrls, { title: 'Seat prices' });
  const extension = await launchExtension(account);
  await openTabs(extension, URLS, TITLES);
  const popup = await extension.openPage('popup.html');

  await popup.getByLabel('Context').selectOption('Northwind');
  await capture(popup, 'save-filled', 'Similar page saved');
  await openView(popup, 'Restore');
  await capture(popup, 'restore-filled', '2 already open');
  await popup.getByLabel('Find a session').fill('zebra');
  await capture(popup, 'restore-no-match', 'No matching session');

  await openView(popup, 'Save');
  await pressButton(popup, 'Add new tabs to last session');
  await capture(popup, 'close', '3 tabs saved');
  await setServerReachable(extension, false);
  await pressButton(popup, 'Confirm');
  await capture(popup, 'close-error', 'nothing was closed');
  await setServerReachable(extension, true);
  await pressButton(popup, 'Confirm');
  await capture(popup, 'undo', '5 tabs closed');
  await pressButton(popup, 'Bookmark this page');
  await getTabRow(popup, 'Pilot budget').getByRole('button').click();
  await capture(popup, 'save-all-saved', 'Every tab is saved');

  await openView(popup, 'Restore');
  await pressButton(popup, 'Restore Seat prices');
  await capture(popup, 'restore-done', 'tabs opened');
  await pressButton(popup, 'Settings');
  await capture(popup, 'settings', 'Everything from this browser is synced.');

  await pushTabSession(account.api, createUrls(2), { title: LONG_TITLE });
  await replaceTabs(popup, [...VARIED_TABS, { url: '' }]);
  await capture(popup, 'save-long', 'Last session: A very long');
  await openView(popup, 'Restore');
  await capture(popup, 'restore-long', '2 already open');
});

test('popup: offline, over the limit and revoked', async ({ extension, account }) => {
  await fillFreeAccount(account.api);
  await openTabs(extension, URLS.slice(0, 4), TITLES);
  const popup = await extension.openPage('popup.html');

  await setServerReachable(extension, false);
  await pressButton(popup, 'New session');
  await capture(popup, 'saved-offline', 'Saved in this browser');
  await pressButton(popup, 'Done');
  await pressButton(popup, 'Bookmark this page');
  await capture(popup, 'save-offline', 'Bookmark waiting');

  await setServerReachable(extension, true);
  await pressButton(popup, 'New session');
  await capture(popup, 'saved-over-limit', 'Your free library is full');
  await pressButton(popup, '3 waiting');
  await popup.getByRole('button', { name: 'Discard' }).last().click();
  await capture(popup, 'settings-outbox', 'Discard this for good?');
  await pressButton(popup, 'Disconnect this browser');
  await capture(popup, 'disconnect', '3 unsynced saves');

  await revokeExtensions(account.api);
  await popup.reload();
  await capture(popup, 'revoked', 'This browser was disconnected');
});

test('popup: chats', async ({ createAccount, launchExtension }) => {
  const account = await createAccount({ withDemoLibrary: true });
  const extension = await launchExtension(account);
  await openChat(extension, 'perplexity', PRICING_CHAT, {
    endpoint: null,
    html: '<p>Redesigned</p>',
  });
  const popup = await openChatsTab(extension);
  await capture(popup, 'chats-failed', 'Could not read this chat');

  await popup.getByRole('switch', { name: /Grok/ }).click();
  await openChat(extension, 'chatgpt', PRICING_CHAT);
  await capture(popup, 'chats-filled', 'Saved · 4 messages');

  const chats = await pullItems(account.api, 'chat');
  const chat = chats.find(({ conversationId }) => conversationId === PRICING_CHAT.id)!;
  await pushContents(account.api, [
    { kind: 'deleteItem', itemId: chat.id, baseUpdatedAt: chat.updatedAt },
  ]);
  await popup.reload();
  await openView(popup, 'Chats');
  await capture(popup, 'chats-deleted', 'Save again');

  await openChat(extension, 'grok', PRICING_CHAT);
  await capture(popup, 'chats-site-off', 'Saving is off for this site');
  await openChat(extension, 'claude', PRICING_CHAT, { endpoint: null });
  await capture(popup, 'chats-partial', 'Partly saved');
  await pushContents(account.api, [
    { kind: 'updateAccount', changes: { chatFullTextSync: false } },
  ]);
  await openChat(extension, 'deepseek', PRICING_CHAT);
  await capture(popup, 'chats-title-only', 'title and link only');
});
