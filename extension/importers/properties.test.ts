import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MAX_TITLE_LENGTH } from '../../common/limits';
import { countCodePoints } from '../../common/text';
import {
  buildChatGptConversation,
  buildClaudeConversation,
  buildGrokExport,
  buildPerplexityExport,
  buildTakeoutActivities,
  PRICING_CHAT,
} from '../../tests/fixtures/conversations';
import { BOOKMARKS_HTML, createFile, createZip, ONE_TAB_TEXT } from '../../tests/fixtures/files';
import { ImportError } from './errors';
import { parseExport } from './parseExport';
import { readTextFile } from './textFile';

fc.configureGlobal({ seed: 20270110, numRuns: 200 });

const JSON_EXPORTS = [
  [buildChatGptConversation(PRICING_CHAT)],
  [buildClaudeConversation(PRICING_CHAT)],
  buildTakeoutActivities(PRICING_CHAT),
  buildPerplexityExport(PRICING_CHAT),
  buildGrokExport(PRICING_CHAT),
];
const TEXTS = [
  ...JSON_EXPORTS.map((value) => JSON.stringify(value)),
  BOOKMARKS_HTML,
  ONE_TAB_TEXT.replaceAll('\n', '\r\n'),
];

/** Includes unpaired surrogates, which exports contain. */
const codeUnit = fc.oneof(
  fc.integer({ min: 0, max: 0x7f }),
  fc.integer({ min: 0xd7f0, max: 0xe010 }),
);
const anyText = fc.string({ unit: codeUnit.map((code) => String.fromCharCode(code)) });

function replaceValue(root, position, replacement) {
  let valueCount = 0;
  JSON.stringify(root, (_key, value) => (valueCount++, value));
  let index = 0;
  return JSON.stringify(root, (_key, value) =>
    index++ === position % valueCount ? replacement : value,
  );
}

async function expectValidItemsOrImportError(file) {
  const result = await parseExport(file).catch((error) => error);
  if (result instanceof ImportError) return;
  if (result instanceof Error) throw result;
  for (const { title, createdAt, turns = [] } of result.items) {
    expect(countCodePoints(title)).toSatisfy((length) => length > 0 && length <= MAX_TITLE_LENGTH);
    expect(createdAt).toMatch(/^\d{4}-.*Z$/);
    expect(turns.filter(({ id, markdown }) => id === '' || markdown === '')).toEqual([]);
  }
}

test('any prompt text survives an import', async () => {
  await fc.assert(
    fc.asyncProperty(anyText, async (text) => {
      const prompt = `a${text}z`;

      const { items } = await parseExport(
        createFile([buildChatGptConversation({ ...PRICING_CHAT, messages: [prompt] })]),
      );

      expect(items[0].turns[0].markdown.toWellFormed()).toBe(prompt.toWellFormed());
    }),
  );
});

test('the result does not depend on where the bytes are split', async () => {
  async function readInChunks(text, chunkSize) {
    const bytes = new TextEncoder().encode(text);
    async function* splitBytes() {
      for (let offset = 0; offset < bytes.length; offset += chunkSize)
        yield bytes.slice(offset, offset + chunkSize);
    }
    const entries = [];
    for await (const entry of readTextFile(splitBytes(), {
      fallbackTime: '2026-01-01T00:00:00.000Z',
    }))
      entries.push(entry);
    return entries;
  }

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...TEXTS),
      fc.integer({ min: 1, max: 40 }),
      async (text, chunkSize) => {
        expect(await readInChunks(text, chunkSize)).toEqual(
          await readInChunks(text, text.length * 2),
        );
      },
    ),
  );
});

test('JSON that is cut off anywhere is refused as truncated', async () => {
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...JSON_EXPORTS), fc.nat(), async (value, position) => {
      const text = JSON.stringify(value);

      const parsing = parseExport(createFile(text.slice(0, 1 + (position % (text.length - 1)))));

      await expect(parsing).rejects.toMatchObject({ code: 'truncated' });
    }),
  );
});

test('any value in any field gives valid items or a named error', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...JSON_EXPORTS),
      fc.nat(),
      fc.oneof(fc.jsonValue(), anyText),
      (value, position, replacement) =>
        expectValidItemsOrImportError(createFile(replaceValue(value, position, replacement))),
    ),
    { numRuns: 1000 },
  );
});

test('any changed byte, in a text or in a ZIP, gives valid items or a named error', async () => {
  const files = [
    ...TEXTS.map((text) => createFile(text)),
    await createZip({ 'conversations.json': TEXTS[0] }),
  ];

  await fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.constantFrom(...files), fc.constant(files.at(-1))),
      fc.nat(),
      fc.nat(255),
      async (file, position, byte) => {
        const bytes = new Uint8Array(await file.arrayBuffer());
        bytes[position % bytes.length] = byte;

        await expectValidItemsOrImportError(createFile(new Blob([bytes])));
      },
    ),
    { numRuns: 400 },
  );
});
