import { expect, test } from 'vitest';

import { parseClaudeConversation } from './claudeParser';

function parseMessages(...messages) {
  const record = {
    chat_messages: messages.map((fields, index) => ({
      uuid: `m${index}`,
      sender: 'assistant',
      ...fields,
    })),
  };
  return parseClaudeConversation(record).turns.map(({ markdown }) => markdown);
}

const createArtifactCall = (input) => ({
  type: 'tool_use',
  name: 'artifacts',
  input: { id: 'a', ...input },
});

test('messages without parent links or times keep the order of the file', () => {
  expect(parseMessages({ text: 'First', sender: 'human' }, { text: 'Second' })).toEqual([
    'First',
    'Second',
  ]);
});

test('messages without parent links are ordered by time, each prompt before its answer', () => {
  expect(
    parseMessages(
      { text: 'Answer 2', created_at: '2024-06-02T00:00:00Z' },
      { text: 'Prompt 1', sender: 'human', created_at: '2024-06-01T00:00:00Z' },
      { text: 'Prompt 2', sender: 'human', created_at: '2024-06-02T00:00:00Z' },
      { text: 'Answer 1', created_at: '2024-06-01T00:00:00Z' },
    ),
  ).toEqual(['Prompt 1', 'Answer 1', 'Prompt 2', 'Answer 2']);
});

test('alternating messages that all have the same time keep their order', () => {
  const texts = ['Prompt 1', 'Answer 1', 'Prompt 2', 'Answer 2'];
  const messages = texts.map((text) => ({
    text,
    sender: text.startsWith('Prompt') ? 'human' : 'assistant',
    created_at: '2024-06-01T00:00:00Z',
  }));

  expect(parseMessages(...messages)).toEqual(texts);
});

test('a sender is recognised in any case', () => {
  const { turns } = parseClaudeConversation({ chat_messages: [{ sender: 'Human', text: 'Hi' }] });

  expect(turns[0].role).toBe('user');
});

test('a retried answer replaces the earlier one', () => {
  expect(
    parseMessages(
      { text: 'Question', sender: 'human' },
      { text: 'Retry', parent_message_uuid: 'm0', created_at: '2026-03-02T00:00:00Z' },
      { text: 'First try', parent_message_uuid: 'm0', created_at: '2026-03-01T00:00:00Z' },
    ),
  ).toEqual(['Question', 'Retry']);
});

test('reasoning, tool traffic and injected context are left out', () => {
  const content = [
    { type: 'thinking', thinking: 'secret' },
    { type: 'injected_prompt_block', text: 'secret' },
    { type: 'tool_use', name: 'repl', input: { content: 'secret' } },
    { type: 'tool_result', content: [{ type: 'text', text: 'secret' }] },
    { type: 'text', text: '<antThinking>secret</antThinking>Answer' },
  ];

  expect(parseMessages({ text: 'secret Answer', content })).toEqual(['Answer']);
});

test('an edited artifact is shown whole, with the edit applied literally', () => {
  const [, edited] = parseMessages(
    {
      content: [
        createArtifactCall({ title: 'Quote', type: 'text/markdown', content: 'Total: 10' }),
      ],
    },
    { content: [createArtifactCall({ command: 'update', old_str: '10', new_str: '$& 12' })] },
  );

  expect(edited).toBe('**Quote**\n\nTotal: $& 12');
});

test('an artifact that contains a code fence gets a longer one', () => {
  const text = '<antArtifact title="Demo" language="js">const fence = "```";</antArtifact>';

  expect(parseMessages({ text })).toEqual(['**Demo**\n\n````js\nconst fence = "```";\n````']);
});

test('an attachment becomes a placeholder without its content', () => {
  const attachments = [{ file_name: 'terms.pdf', extracted_content: 'secret' }];

  expect(parseMessages({ sender: 'human', attachments })).toEqual(['[Attachment: terms.pdf]']);
});

test('cited pages are listed once each', () => {
  const citation = { details: { url: 'https://a.example/study' } };

  expect(
    parseMessages({ content: [{ type: 'text', text: 'Yes.', citations: [citation, citation] }] }),
  ).toEqual(['Yes.\n\nSources:\n\n- [a.example](https://a.example/study)']);
});
