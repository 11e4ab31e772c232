import { describe, expect } from 'vitest';

import type { Chat } from '../../common/api/types';
import { needsAttention } from '../../extension/background/attention';
import { getChatStatus } from '../../extension/entrypoints/popup/chats/chatStatus';
import { findConversation } from '../../extension/sites';
import { buildChat, buildTurns } from '../support/records';
import { fillFreeAccount, pullItems, pushContents, pushContext } from '../support/serverRecords';
import type { TestAccount } from '../support/testAccount';
import { test } from './fixtures';
import { CHAT_SENDER, type TestBrowser } from './testBrowser';

const SOURCE_URL = 'https://chatgpt.com/c/seat-pricing';
const CONVERSATION = findConversation(new URL(SOURCE_URL))!;

function buildCapture(texts = ['secret question', 'answer'], fields: Partial<Chat> = {}) {
  const { chatId: id, conversationId } = CONVERSATION;
  return buildChat({
    id,
    conversationId,
    sourceUrl: SOURCE_URL,
    turns: buildTurns(texts),
    ...fields,
  });
}

async function pullTurnTexts({ api }: TestAccount) {
  return (await pullItems(api, 'chat')).map(({ turns }) => turns.map((turn) => turn.markdown));
}

function setFullTextSync({ api }: TestAccount, chatFullTextSync: boolean) {
  return pushContents(api, [{ kind: 'updateAccount', changes: { chatFullTextSync } }]);
}

async function deleteChat({ api }: TestAccount) {
  const [chat] = await pullItems(api, 'chat');
  await pushContents(api, [
    { kind: 'deleteItem', itemId: chat!.id, baseUpdatedAt: chat!.updatedAt },
  ]);
}

async function readStatus(browser: TestBrowser) {
  return getChatStatus(await browser.readLibrary(), CONVERSATION);
}

describe('captures', () => {
  test('an unchanged chat causes no request, also after a restart', async ({ browser }) => {
    await browser.capture(buildCapture());
    await browser.restart();
    browser.network.requestTexts = [];

    await browser.capture(buildCapture());

    expect(browser.network.requestTexts).toEqual([]);
  });

  test('offline, a complete capture replaces the queued one', async ({ browser }) => {
    browser.setOnline(false);

    await browser.capture(buildCapture(['one', 'two']));
    await browser.capture(buildCapture(['one', 'two', 'three']));

    expect((await browser.readLibrary()).outbox).toHaveLength(1);
  });

  test('offline, a partial capture loses no queued turn', async ({ browser, account }) => {
    const turns = buildTurns(['one', 'two', 'three']);
    browser.setOnline(false);
    await browser.capture(buildCapture(['one', 'two']));
    await browser.capture(buildCapture([], { turns: turns.slice(1), isPartial: true }));

    browser.setOnline(true);
    await browser.send('syncNow');

    expect(await pullTurnTexts(account)).toEqual([['one', 'two', 'three']]);
  });

  test.for([
    ['a private window', { tab: { incognito: true } }],
    ['a subframe', { frameId: 3 }],
    ['another chat site', { url: 'https://claude.ai/' }],
  ] as const)('a capture from %s is dropped', async ([, fields], { browser, account }) => {
    await browser.capture(buildCapture(), {
      sender: { ...CHAT_SENDER, ...fields } as typeof CHAT_SENDER,
    });

    expect(await pullTurnTexts(account)).toEqual([]);
  });

  test('a switched-off site is not captured', async ({ browser, account }) => {
    await browser.send('setSiteEnabled', { site: 'chatgpt', isEnabled: false });

    await browser.capture(buildCapture());

    expect(await pullTurnTexts(account)).toEqual([]);
  });

  test('the user can save one chat of a switched-off site', async ({ browser }) => {
    await browser.send('setSiteEnabled', { site: 'chatgpt', isEnabled: false });

    await browser.capture(buildCapture(), { isUserInitiated: true });

    expect(await readStatus(browser)).toBe('saved');
  });

  test('a failure stays visible until the next capture succeeds', async ({ browser }) => {
    await browser.capture(buildCapture());
    await browser.getContentScriptHandlers().reportCaptureFailure(CONVERSATION, CHAT_SENDER);
    expect([await readStatus(browser), await needsAttention()]).toEqual(['failed', true]);

    await browser.capture(buildCapture());

    expect([await readStatus(browser), await needsAttention()]).toEqual(['saved', false]);
  });

  test('a visit does not bring back a deleted chat', async ({ browser, account }) => {
    await browser.capture(buildCapture());
    await deleteChat(account);

    await browser.capture(buildCapture(['one', 'two', 'three']));

    expect(await readStatus(browser)).toBe('deleted');
  });

  test('a purged chat shows as deleted', async ({ browser, account }) => {
    await browser.capture(buildCapture());
    await deleteChat(account);
    await pushContents(account.api, [{ kind: 'purgeItem', itemId: CONVERSATION.chatId }]);

    await browser.send('syncNow');

    expect(await readStatus(browser)).toBe('deleted');
  });

  test('a chat that changed while in Trash is captured again once restored', async ({
    browser,
    account,
  }) => {
    await browser.capture(buildCapture(['one']));
    await deleteChat(account);
    await browser.capture(buildCapture(['one', 'two']));
    await pushContents(account.api, [{ kind: 'restoreItem', itemId: CONVERSATION.chatId }]);
    await browser.send('syncNow');

    await browser.capture(buildCapture(['one', 'two']));

    expect(await pullTurnTexts(account)).toEqual([['one', 'two']]);
  });

  test('a chat moves to the chosen context', async ({ browser, account }) => {
    const { id: contextId } = await pushContext(account.api, 'Thesis');
    const chat = buildCapture();
    await browser.capture(chat);

    await browser.send('setChatContext', { chat, contextId });

    expect(await pullItems(account.api, 'chat')).toMatchObject([{ contextId }]);
  });
});

describe('full-text sync off', () => {
  test('no turn is sent, even before the browser has pulled the setting', async ({
    browser,
    account,
  }) => {
    await setFullTextSync(account, false);

    await browser.capture(buildCapture());

    expect(browser.network.requestTexts.join()).not.toContain('secret');
    expect(await pullItems(account.api, 'chat')).toMatchObject([{ fullTextStored: false }]);
  });

  test('no turn of a capture that was queued earlier is sent', async ({ browser, account }) => {
    browser.setOnline(false);
    await browser.capture(buildCapture());
    await setFullTextSync(account, false);

    browser.setOnline(true);
    await browser.send('syncNow');

    expect(browser.network.requestTexts.join()).not.toContain('secret');
    expect(await pullTurnTexts(account)).toEqual([[]]);
  });

  test('no turn of an import is sent', async ({ browser, account }) => {
    await setFullTextSync(account, false);

    const statuses = await browser.send('importItems', { items: [buildCapture()] });

    expect(statuses).toEqual(['applied']);
    expect(browser.network.requestTexts.join()).not.toContain('secret');
  });

  test('after it is switched on again, the next visit stores the text', async ({
    browser,
    account,
  }) => {
    await setFullTextSync(account, false);
    await browser.capture(buildCapture(['one']));
    await setFullTextSync(account, true);

    await browser.capture(buildCapture(['one']));

    expect(await pullTurnTexts(account)).toEqual([['one']]);
  });
});

describe('imports', () => {
  test('each item gets its own status', async ({ browser }) => {
    const storedChat = buildCapture();
    await browser.capture(storedChat);
    const items = [
      storedChat,
      buildChat({ sourceUrl: 'not a URL' }),
      buildChat({ turns: buildTurns(['one']) }),
    ];

    expect(await browser.send('importItems', { items })).toEqual(['ignored', 'invalid', 'applied']);
  });

  test('an item past the free limit is reported, and not queued', async ({ browser, account }) => {
    await fillFreeAccount(account.api);

    const statuses = await browser.send('importItems', { items: [buildCapture()] });

    expect(statuses).toEqual(['limitExceeded']);
    expect((await browser.readLibrary()).outbox).toEqual([]);
  });
});
