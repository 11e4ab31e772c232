import { expect, test } from 'vitest';

import { createFile } from '../../tests/fixtures/files';
import { parseExport } from './parseExport';
import { parseTakeoutDate } from './takeoutDate';

function createActivity(title, clockTime, html) {
  return {
    header: 'Gemini-Apps',
    title,
    time: `2026-03-01T${clockTime}:00Z`,
    safeHtmlItem: html && [{ html }],
  };
}

function renderActivity(content) {
  return `<div class="outer-cell"><div class="header-cell"><p>Gemini Apps</p></div><div class="content-cell">${content}</div></div>`;
}

async function readTexts(content) {
  const { items } = await parseExport(createFile(content));
  return items.map(({ turns }) => turns.map(({ markdown }) => markdown));
}

test('prompts without a link form a new chat after a long pause', async () => {
  const activities = [
    createActivity('Prompted C', '14:00'),
    createActivity('Prompted B', '10:10'),
    createActivity('Prompted A', '10:00'),
  ];

  expect(await readTexts(activities)).toEqual([['A', 'B'], ['C']]);
});

test("a file's own word for a prompt tells prompts from other activity", async () => {
  const activities = [
    createActivity('Feedback gegeben: Gut', '10:02'),
    createActivity('Eingegebener Prompt: Danke', '10:01'),
    createActivity('Eingegebener Prompt: Hinweis: kurz', '10:00', '<p>Gern</p>'),
  ];

  expect(await readTexts(activities)).toEqual([['Hinweis: kurz', 'Gern', 'Danke']]);
});

test('in a language whose prefix has no colon, a prompt keeps its text before a colon', async () => {
  const activities = [
    createActivity('Kysyit Kiitos', '10:01', '<p>Ole hyvä</p>'),
    createActivity('Kysyit Käännä: heron', '10:00', '<p>Haikara</p>'),
  ];

  expect((await readTexts(activities))[0][0]).toBe('Kysyit Käännä: heron');
});

test('a prompt that branched a chat loses only its prefix', async () => {
  const activities = [createActivity('Branched Translate: heron', '10:00', '<p>Reiher</p>')];

  expect(await readTexts(activities)).toEqual([['Translate: heron', 'Reiher']]);
});

test('HTML: attached files become placeholders', async () => {
  const html = renderActivity(
    'Prompted&nbsp;Compare<br>Attached 2 files.<br>- <a href="a-1.pdf">a.pdf</a><br>- <a href="b-1.pdf">b.pdf</a><br>1 Mar 2026, 10:00:00 GMT<br>',
  );

  expect(await readTexts(html)).toEqual([
    ['[Attachment: a.pdf]\n\n[Attachment: b.pdf]\n\nCompare'],
  ]);
});

test('HTML: a prompt keeps its lines, including one that holds a date', async () => {
  const html = renderActivity(
    'Prompted&nbsp;Explain &lt;b&gt;<br>2025-01-02 03:04:05 failed<br>1 Mar 2026, 10:00:00 GMT<br><p>It is a <code>tag</code></p>',
  );

  expect(await readTexts(html)).toEqual([
    ['Explain <b>\n2025-01-02 03:04:05 failed', 'It is a `tag`'],
  ]);
});

test('HTML: a cut-off record is reported', async () => {
  const record = renderActivity('Prompted&nbsp;Hi<br>1 Mar 2026, 10:00:00 GMT<br>');

  const { skipped } = await parseExport(createFile(record + record.slice(0, -20)));

  expect(skipped).toMatchObject([{ reason: 'truncatedFile' }]);
});

test.each([
  'Mar 9, 2026, 12:15:42\u202fPM PST',
  '9 Mar 2026, 20:15:42 GMT',
  '09.03.2026, 21:15:42 MEZ',
  '9 mars 2026, 22:15:42 UTC+2',
  '9 de mar. de 2026, 17:15:42 BRT',
  '9 мар. 2026 г., 23:15:42 MSK',
  '2026/03/10 5:15:42 JST',
  '2026. 3. 10. 오전 5:15:42 KST',
  'Mar 10, 2026, 1:45:42 AM GMT+05:30',
])('"%s" is read as the same instant', (text) => {
  expect(parseTakeoutDate(text)).toBe('2026-03-09T20:15:42.000Z');
});
