import { expect, test } from 'vitest';

import {
  buildChatGptConversation,
  buildTakeoutActivities,
  PRICING_CHAT,
} from '../../tests/fixtures/conversations';
import { BOOKMARKS_HTML, createFile, createZip } from '../../tests/fixtures/files';
import { openArchive } from './archive';
import { parseExport } from './parseExport';

const createShard = (id) => [buildChatGptConversation({ ...PRICING_CHAT, id })];
const BOMB = await createZip({ 'conversations.json': `[${' '.repeat(40 * 2 ** 20)}]` });

async function readConversationIds(...files) {
  return (await parseExport(...files)).items.map(({ conversationId }) => conversationId);
}

test('every shard of a nested ZIP is read', async () => {
  const inner = await createZip({
    'conversations-000.json': createShard('a'),
    'conversations-001.json': createShard('b'),
  });
  const outer = await createZip({
    'Activity/Conversations__1.zip': inner,
    'Activity/Files__1.zip': await createZip({ 'photo.png': '' }),
  });

  expect(await readConversationIds(outer)).toEqual(['a', 'b']);
});

test('shards can be chosen as separate files', async () => {
  expect(
    await readConversationIds(createFile(createShard('a')), createFile(createShard('b'))),
  ).toEqual(['a', 'b']);
});

test('a Takeout with translated file names is read', async () => {
  const zip = await createZip({
    'Takeout/archive_browser.html': '<html></html>',
    'Takeout/マイ アクティビティ/Gemini アプリ/マイアクティビティ.json':
      buildTakeoutActivities(PRICING_CHAT),
  });

  expect(await readConversationIds(zip)).toEqual([PRICING_CHAT.id]);
});

test("of Safari's export, only the bookmarks are opened", async () => {
  const zip = await createZip({
    'Safari-Export/Lesezeichen.html': BOOKMARKS_HTML,
    'Safari-Export/Passwörter.csv': 'https://bank.example/,ada,secret',
    'Safari-Export/Zahlungskarten.json': {},
    'Safari-Export/Verlauf.json': {},
    '__MACOSX/Safari-Export/._Lesezeichen.html': '',
  });

  const { entries } = await openArchive(zip);

  expect(entries.map(({ filename }) => filename)).toEqual(['Safari-Export/Lesezeichen.html']);
});

test('a cut-off shard is reported by name, and the others are imported', async () => {
  const zip = await createZip({
    'conversations-000.json': '[{"mapping":',
    'conversations-001.json': createShard('b'),
  });

  expect(await parseExport(zip)).toMatchObject({
    items: [{ conversationId: 'b' }],
    skipped: [{ reason: 'truncatedFile', label: 'conversations-000.json' }],
  });
});

test.each([
  [
    'an unfinished download',
    'truncated',
    async () => (await createZip({ 'conversations.json': createShard('a') })).slice(0, 200),
  ],
  [
    'a ZIP with a password',
    'encrypted',
    () => createZip({ 'conversations.json': [] }, { password: 'secret' }),
  ],
  ['a ZIP of other files', 'archiveWithoutExport', () => createZip({ 'photo.png': '' })],
  [
    'the wrong Takeout product',
    'takeoutWithoutActivity',
    () => createZip({ 'Takeout/Gemini/gems.html': '<div></div>' }),
  ],
  ['a ZIP that expands enormously', 'archiveTooLarge', () => BOMB],
  ['such a ZIP inside another', 'archiveTooLarge', () => createZip({ 'inner.zip': BOMB })],
])('%s is refused as %s', async (_name, code, createArchive) => {
  await expect(parseExport(createFile(await createArchive()))).rejects.toMatchObject({ code });
});

test('a ZIP that understates its size is refused before it is expanded', async () => {
  const bytes = Buffer.from(await BOMB.arrayBuffer());
  const uncompressedSizeOffset = bytes.lastIndexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(1000, uncompressedSizeOffset);

  await expect(parseExport(createFile(new Blob([bytes])))).rejects.toMatchObject({
    code: 'damaged',
  });
});
