import { expect, test } from 'vitest';

import {
  buildChatGptConversation,
  buildChatGptNode,
  PRICING_CHAT,
} from '../../tests/fixtures/conversations';
import { parseChatGptConversation } from './chatgptParser';

/** Parses a chain of [role, text, message fields], and returns the text of its turns. */
function parseMessages(...messages) {
  const nodes = messages.map(([role, text, fields], index) => [
    `n${index}`,
    buildChatGptNode(`n${index}`, `n${index - 1}`, role, text, fields),
  ]);
  const record = {
    id: 'c',
    mapping: Object.fromEntries(nodes),
    current_node: `n${nodes.length - 1}`,
  };
  return parseChatGptConversation(record).turns.map(({ markdown }) => markdown);
}

/** Edits a Canvas document once per update, and returns the last answer. */
function parseCanvasEdits(...updates) {
  const creation = { name: 'Plan', type: 'document', content: 'Book (early).\nPack.\nPay.' };
  const edits = updates.flatMap((update) => [
    ['user', 'Edit it'],
    ['assistant', JSON.stringify({ updates: [update] }), { recipient: 'canmore.update_textdoc' }],
  ]);
  return parseMessages(
    ['assistant', JSON.stringify(creation), { recipient: 'canmore.create_textdoc' }],
    ...edits,
  ).at(-1);
}

function createEditedConversation(currentNode) {
  const mapping = {
    old: buildChatGptNode('old', null, 'user', 'A two-day trip', { create_time: 1 }),
    oldAnswer: buildChatGptNode('oldAnswer', 'old', 'assistant', 'Plan for two days', {
      create_time: 2,
    }),
    new: buildChatGptNode('new', null, 'user', 'A five-day trip', { create_time: 3 }),
    newAnswer: buildChatGptNode('newAnswer', 'new', 'assistant', 'Plan for five days', {
      create_time: 4,
    }),
  };
  return { id: 'c', mapping, current_node: currentNode };
}

test('keeps the title, the model and the times', () => {
  expect(parseChatGptConversation(buildChatGptConversation(PRICING_CHAT))).toMatchObject({
    title: PRICING_CHAT.title,
    modelLabel: 'gpt-5',
    createdAt: '2026-03-01T10:00:00.000Z',
    updatedAt: '2026-03-01T10:03:00.000Z',
  });
});

test('follows the branch that the user has selected, even an older one', () => {
  const { turns } = parseChatGptConversation(createEditedConversation('oldAnswer'));

  expect(turns.map(({ markdown }) => markdown)).toEqual(['A two-day trip', 'Plan for two days']);
});

test('follows the newest branch when current_node is unknown', () => {
  const { turns } = parseChatGptConversation(createEditedConversation('missing'));

  expect(turns.map(({ markdown }) => markdown)).toEqual(['A five-day trip', 'Plan for five days']);
});

test('a cycle of parent links yields each message once', () => {
  const mapping = {
    a: buildChatGptNode('a', 'b', 'user', 'Question'),
    b: buildChatGptNode('b', 'a', 'assistant', 'Answer'),
  };

  expect(parseChatGptConversation({ mapping, current_node: 'b' }).turns).toHaveLength(2);
});

test.each([
  ['a system message', 'system', {}],
  ['a tool result', 'tool', {}],
  ['a tool call', 'assistant', { recipient: 'web.run' }],
  ['reasoning', 'assistant', { content: { content_type: 'thoughts', parts: ['secret'] } }],
  ['a preamble', 'assistant', { metadata: { is_thinking_preamble_message: true } }],
  [
    'custom instructions',
    'user',
    { content: { content_type: 'user_editable_context', parts: ['secret'] } },
  ],
  ['a hidden message', 'user', { metadata: { is_visually_hidden_from_conversation: true } }],
])('leaves out %s', (_name, role, fields) => {
  expect(parseMessages(['user', 'Hi'], [role, 'secret', fields], ['assistant', 'Hello'])).toEqual([
    'Hi',
    'Hello',
  ]);
});

test('consecutive assistant messages are one turn', () => {
  expect(parseMessages(['assistant', 'First'], ['assistant', 'Second'])).toEqual([
    'First\n\nSecond',
  ]);
});

test('an upload becomes a named placeholder', () => {
  const fields = { metadata: { attachments: [{ name: 'budget.xlsx' }] } };

  expect(parseMessages(['user', 'Check this', fields])).toEqual([
    '[Attachment: budget.xlsx]\n\nCheck this',
  ]);
});

test('a Canvas document is kept with its language', () => {
  const call = JSON.stringify({ name: 'Totals', type: 'code/python', content: 'print(40 * 12)' });

  expect(parseMessages(['assistant', call, { recipient: 'canmore.create_textdoc' }])).toEqual([
    '**Totals**\n\n```python\nprint(40 * 12)\n```',
  ]);
});

test.each([
  ['a rewrite', '.*', '$& Rest.'],
  ['plain text', 'Pack.', 'Book (early).\n$& Rest.\nPay.'],
  ['escaped text', String.raw`\(early\)\.\nPack\.`, 'Book $& Rest.\nPay.'],
])('a Canvas edit of %s yields the resulting document', (_name, pattern, expected) => {
  expect(parseCanvasEdits({ pattern, replacement: '$& Rest.' })).toBe(
    `**Plan (edited)**\n\n${expected}`,
  );
});

test('a Canvas edit applies to the result of the edit before it', () => {
  expect(
    parseCanvasEdits(
      { pattern: '.*', replacement: 'Fly out. Rest.' },
      { pattern: 'out', replacement: 'home' },
    ),
  ).toBe('**Plan (edited)**\n\nFly home. Rest.');
});

test.each([
  ['has a wildcard', 'Book.*Pack'],
  ['matches twice', 'Pa'],
])('a Canvas edit whose pattern %s yields its new passage', (_name, pattern) => {
  expect(parseCanvasEdits({ pattern, replacement: 'Rest.' })).toBe('**Plan (edited)**\n\nRest.');
});

test('a citation marker becomes its source link', () => {
  const marker = '\uE200cite\uE202turn0search1\uE201';
  const reference = {
    matched_text: marker,
    items: [{ title: 'Survey', url: 'https://a.example/' }],
  };

  expect(
    parseMessages([
      'assistant',
      `Yes. ${marker}`,
      { metadata: { content_references: [reference] } },
    ]),
  ).toEqual(['Yes. ([Survey](https://a.example/))']);
});

test('an entity marker keeps its visible word', () => {
  expect(
    parseMessages(['assistant', 'Visit \uE200entity\uE202["city","Porto",0]\uE201 soon']),
  ).toEqual(['Visit Porto soon']);
});

test.each([
  ['code points', 5],
  ['UTF-16 code units', 6],
])('an older marker resolves when its offset counts %s', (_unit, offset) => {
  const citations = [
    { start_ix: offset, metadata: { title: 'Survey', url: 'https://a.example/' } },
  ];

  expect(parseMessages(['assistant', '👍 Yes【3†source】', { metadata: { citations } }])).toEqual([
    '👍 Yes ([Survey](https://a.example/))',
  ]);
});
