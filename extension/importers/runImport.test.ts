import { expect, test } from 'vitest';

import { FREE_ITEM_LIMIT } from '../../common/limits';
import { buildChatGptConversation, PRICING_CHAT } from '../../tests/fixtures/conversations';
import { BOOKMARKS_HTML, createChatGptExport, createFile } from '../../tests/fixtures/files';
import { parseExport } from './parseExport';
import { planImport } from './plan';
import { runImport } from './runImport';
import { scanFiles } from './scan';

const PRO_ACCOUNT = { plan: 'pro', itemCount: 0, chatFullTextSync: true };

async function importFiles(files, { saved = {}, status = 'applied', onBatch, signal } = {}) {
  const scan = await scanFiles(files, { canTitleFromPrompt: true });
  const plan = planImport(scan, {
    account: PRO_ACCOUNT,
    chats: [],
    bookmarks: [],
    tabSessions: [],
    ...saved,
  });
  const batches = [];
  async function sendItems(items) {
    batches.push(items);
    onBatch?.(items);
    return items.map(() => status);
  }
  let report;
  for await (report of runImport(files, {
    plan,
    sendItems,
    signal,
    contextId: null,
    canTitleFromPrompt: true,
  }));
  return { plan, report, batches, sentItems: batches.flat() };
}

test('a free account gets the newest chats that fit', async () => {
  const account = { ...PRO_ACCOUNT, plan: 'free', itemCount: FREE_ITEM_LIMIT - 2 };

  const { sentItems } = await importFiles([createChatGptExport(5)], { saved: { account } });

  expect(sentItems.map(({ conversationId }) => conversationId)).toEqual(['c3', 'c4']);
});

test.each([
  ['is not sent if it is as new', {}, 0],
  ['is not sent if it is in Trash', { deletedAt: '2026-04-01T00:00:00Z', isPartial: true }, 0],
  ['is sent if it is older', { sourceUpdatedAt: '2026-01-01T00:00:00Z' }, 1],
  ['is sent if it is partial', { isPartial: true }, 1],
  ['is sent if it has no text', { fullTextStored: false }, 1],
])('a chat that is already stored %s', async (_outcome, fields, expectedCount) => {
  const file = createChatGptExport(1);
  const chats = (await parseExport(file)).items.map((chat) => ({ ...chat, ...fields }));

  expect((await importFiles([file], { saved: { chats } })).sentItems).toHaveLength(expectedCount);
});

test('a page that was bookmarked in the app counts as unchanged', async () => {
  const bookmarks = [
    { id: 'other', url: 'https://contoso.example/pricing?plan=team&region=eu', deletedAt: null },
  ];

  expect(
    (await importFiles([createFile(BOOKMARKS_HTML)], { saved: { bookmarks } })).plan.unchangedCount,
  ).toBe(1);
});

test('of two exports of one chat, only the later version is sent', async () => {
  const files = [2, 4].map((count) =>
    createFile([
      buildChatGptConversation({
        ...PRICING_CHAT,
        messages: PRICING_CHAT.messages.slice(0, count),
      }),
    ]),
  );

  expect((await importFiles(files)).sentItems.map(({ turns }) => turns.length)).toEqual([4]);
});

test('items are sent in bounded batches', async () => {
  expect(
    (await importFiles([createChatGptExport(250)])).batches.map(({ length }) => length),
  ).toEqual([100, 100, 50]);
});

test('an item that the server refuses is reported by title', async () => {
  const { report } = await importFiles([createChatGptExport(1)], { status: 'invalid' });

  expect(report.skipped).toEqual([{ reason: 'refused', count: 1, labels: ['Pricing, round 1'] }]);
});

test('nothing more is sent after cancelling', async () => {
  const controller = new AbortController();
  let batchCount = 0;
  function onBatch() {
    batchCount += 1;
    controller.abort();
  }

  await expect(
    importFiles([createChatGptExport(250)], { onBatch, signal: controller.signal }),
  ).rejects.toThrow();

  expect(batchCount).toBe(1);
});
