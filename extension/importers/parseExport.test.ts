import { describe, expect, test } from 'vitest';

import { MAX_IMPORT_FILE_BYTES, MAX_TAB_COUNT, MAX_TURN_COUNT } from '../../common/limits';
import {
  buildChatGptConversation,
  buildClaudeConversation,
  buildGrokExport,
  buildPerplexityExport,
  buildTakeoutActivities,
  PRICING_CHAT,
} from '../../tests/fixtures/conversations';
import { BOOKMARKS_HTML, createFile, ONE_TAB_TEXT } from '../../tests/fixtures/files';
import { findConversation } from '../sites';
import { getImportErrorText } from './messages';
import { parseExport } from './parseExport';
import { MAX_RECORD_LENGTH } from './recordLimit';
import { scanFiles } from './scan';

const CHAT_EXPORTS = {
  chatgpt: [buildChatGptConversation(PRICING_CHAT)],
  claude: [buildClaudeConversation(PRICING_CHAT)],
  gemini: buildTakeoutActivities(PRICING_CHAT),
  perplexity: buildPerplexityExport(PRICING_CHAT),
  grok: buildGrokExport(PRICING_CHAT),
};

const parseContent = (content) => parseExport(createFile(content));

describe.each(Object.entries(CHAT_EXPORTS))('%s export', (format, content) => {
  test('is detected, and keeps its turns and date', async () => {
    expect(await parseContent(content)).toMatchObject({
      format,
      skipped: [],
      items: [
        {
          createdAt: '2026-03-01T10:00:00.000Z',
          turns: PRICING_CHAT.messages.map((markdown) => ({ markdown })),
        },
      ],
    });
  });

  test('gives a chat the id that a capture of its link gives it', async () => {
    const [chat] = (await parseContent(content)).items;

    expect(chat.id).toBe(findConversation(new URL(chat.sourceUrl))!.chatId);
  });
});

test.each([
  ['JSON', JSON.stringify(CHAT_EXPORTS.claude, null, 2)],
  ['bookmarks', BOOKMARKS_HTML],
  ['OneTab', ONE_TAB_TEXT],
])('%s: a byte order mark, CRLF and extra blank lines change nothing', async (_name, text) => {
  const variant = `\uFEFF\n\n${text.replaceAll('\n\n', '\n \n\n')}\n\n`.replaceAll('\n', '\r\n');

  expect(await parseContent(variant)).toEqual(await parseContent(text));
});

test('a single saved conversation is imported', async () => {
  expect((await parseContent(CHAT_EXPORTS.claude[0])).items).toHaveLength(1);
});

test.each([
  ['malformed', {}],
  ['noMessages', { id: 'empty', mapping: {} }],
  ['temporary', { ...CHAT_EXPORTS.chatgpt[0], is_temporary_chat: true }],
  ['duplicate', CHAT_EXPORTS.chatgpt[0]],
  [
    'tooLarge',
    buildChatGptConversation({
      id: 'long',
      title: '',
      messages: Array(MAX_TURN_COUNT + 1).fill('Hi'),
    }),
  ],
])('a record is skipped as %s, and the others are imported', async (reason, record) => {
  const { items, skipped } = await parseContent([record, ...CHAT_EXPORTS.chatgpt]);

  expect([items.length, skipped.map((entry) => entry.reason)]).toEqual([1, [reason]]);
});

test.each([
  [true, 'How should we price 40 seats?'],
  [false, 'Untitled Claude chat'],
])(
  'with canTitleFromPrompt=%s an untitled chat is named "%s"',
  async (canTitleFromPrompt, title) => {
    const file = createFile([buildClaudeConversation({ ...PRICING_CHAT, title: '' })]);

    expect((await scanFiles([file], { canTitleFromPrompt })).items[0].title).toBe(title);
  },
);

describe('bookmarks', () => {
  test('keep their title, description, date and unescaped query', async () => {
    expect((await parseContent(BOOKMARKS_HTML)).items).toMatchObject([
      {
        title: 'Plans & pricing',
        url: 'https://contoso.example/pricing?plan=team&region=eu',
        description: 'Compare with last year',
        createdAt: '2023-11-14T22:15:00.000Z',
      },
      { title: 'Größen', description: null, createdAt: '2026-12-01T00:00:00.000Z' },
    ]);
  });

  test('that are not web links are skipped', async () => {
    expect((await parseContent(BOOKMARKS_HTML)).skipped).toEqual([
      { reason: 'unsupportedUrl', label: 'Bookmarklet' },
    ]);
  });

  test('are the same with lower-case tags', async () => {
    const lowerCase = BOOKMARKS_HTML.replace(/<\/?\w+|\w+=(?=")/g, (name) => name.toLowerCase());

    expect(await parseContent(lowerCase)).toEqual(await parseContent(BOOKMARKS_HTML));
  });

  test('in a cut-off file are read up to the cut, which is reported', async () => {
    const { items, skipped } = await parseContent(
      BOOKMARKS_HTML.slice(0, BOOKMARKS_HTML.indexOf('fabrikam')),
    );

    expect([items.length, skipped.at(-1).reason]).toEqual([1, 'truncatedFile']);
  });
});

describe('OneTab', () => {
  test('each group becomes a session', async () => {
    const { items } = await parseContent(ONE_TAB_TEXT);

    expect(items).toMatchObject([{ tabs: [{}, { title: '' }] }, { tabs: [{ title: 'FAQ' }] }]);
  });

  test('a title keeps its own separator', async () => {
    const { items } = await parseContent(ONE_TAB_TEXT);

    expect(items[0].tabs[0].title).toBe('Pricing | Contoso');
  });

  test('a lone carriage return ends a line', async () => {
    expect(await parseContent(ONE_TAB_TEXT.replaceAll('\n', '\r'))).toEqual(
      await parseContent(ONE_TAB_TEXT),
    );
  });

  test('a group over the tab limit is split', async () => {
    const lines = Array.from(
      { length: MAX_TAB_COUNT + 1 },
      (_, index) => `https://a.example/${index}`,
    );

    expect((await parseContent(lines.join('\n'))).items.map(({ tabs }) => tabs.length)).toEqual([
      MAX_TAB_COUNT,
      1,
    ]);
  });
});

test.each([
  ['an empty file', 'empty', ' \n'],
  ['an export without chats', 'empty', '[]'],
  ['prose', 'unrecognized', 'Dear team, see https://a.example/ for details.'],
  ['other JSON', 'unrecognized', [{ name: 'Ada' }]],
  ['a web page', 'unrecognized', '<html><a href="https://a.example/">Home</a></html>'],
  ['cut-off JSON', 'truncated', JSON.stringify(CHAT_EXPORTS.chatgpt).slice(0, -20)],
  ['invalid JSON', 'damaged', '[{"mapping": nothing}]'],
  ['a record of millions of arrays', 'recordTooLarge', `[[${'[],'.repeat(2_100_000)}`],
  ['endlessly nested JSON', 'damaged', '['.repeat(100_000)],
  [
    "another product's activity",
    'takeoutWithoutActivity',
    [{ header: 'Maps', title: 'Viewed', time: '2026-03-01' }],
  ],
])('%s is refused as %s', async (_name, code, content) => {
  await expect(parseContent(content)).rejects.toMatchObject({ code });
});

test('a file over the size limit is refused without being read', async () => {
  const file = { name: 'huge.json', size: MAX_IMPORT_FILE_BYTES + 1, lastModified: 1 };

  await expect(parseExport(file)).rejects.toMatchObject({ code: 'tooLarge' });
});

test.each([
  ['JSON', '["'],
  ['bookmarks', '<DT><A HREF="'],
  ['Takeout HTML', '<div class="outer-cell" id="'],
  ['OneTab', 'https://a.example/ | '],
])('%s: an endless record is refused', async (_name, start) => {
  const content = new Blob([start, Buffer.alloc(MAX_RECORD_LENGTH + 2 ** 20, 'a')]);

  await expect(parseContent(content)).rejects.toMatchObject({ code: 'recordTooLarge' });
});

test("Claude's manifest gets a message that names the file to download", async () => {
  const files = ['projects-000.zip', 'conversations-007.zip'].map((filename) => ({
    filename,
    export_url: 'https://a.example/',
  }));

  const error = await parseContent({ data_files: files }).catch((thrown) => thrown);

  expect(getImportErrorText(error)).toContain('download conversations-007.zip from');
});

test("DeepSeek's export is not taken for ChatGPT's", async () => {
  const record = { id: 'd1', inserted_at: '2026-03-01T10:00:00Z', mapping: {} };

  await expect(parseContent([record])).rejects.toMatchObject({ code: 'unrecognized' });
});
