import { describe, expect, test } from 'vitest';

import { SITE_READERS } from '.';
import {
  createChatGptEndpoint,
  renderMessages,
  SITE_ENDPOINTS,
} from '../../tests/fixtures/chatSites';
import {
  buildChatGptConversation,
  buildGeminiExchanges,
  buildPerplexityThread,
  formatGeminiResponse,
  PRICING_CHAT,
} from '../../tests/fixtures/conversations';
import { createSitePage } from '../../tests/fixtures/sitePage';
import { readChat } from './readChat';

function readFromSite(site, options, query = '') {
  const reader = SITE_READERS[site];
  const { getPage } = createSitePage(reader.getConversationUrl(PRICING_CHAT.id) + query, options);
  return readChat({
    reader,
    conversationId: PRICING_CHAT.id,
    page: getPage(),
    isOnScreen: () => true,
  });
}

async function readTexts(site, options) {
  const { chat } = await readFromSite(site, options);
  return chat.turns.map(({ markdown }) => markdown);
}

async function readAnswer(site, answerHtml) {
  return (await readTexts(site, { html: renderMessages(site, ['Question', answerHtml]) }))[1];
}

describe.each(Object.keys(SITE_READERS))('%s', (site) => {
  test('the whole chat is read from JSON', async () => {
    expect(await readTexts(site, { endpoint: SITE_ENDPOINTS[site](PRICING_CHAT) })).toEqual(
      PRICING_CHAT.messages,
    );
  });

  test('without JSON, the turns on screen are read and marked partial', async () => {
    const { chat } = await readFromSite(site, {
      html: renderMessages(site, ['Is 2 * 3 six?', '<p>It <b>is</b>.</p>']),
    });

    expect(chat).toMatchObject({
      isPartial: true,
      turns: [
        { role: 'user', markdown: 'Is 2 * 3 six?' },
        { role: 'assistant', markdown: 'It **is**.' },
      ],
    });
  });

  test('a page without known markup is a failure', async () => {
    expect((await readFromSite(site, { html: '<p>Redesigned</p>' })).status).toBe('failed');
  });
});

test.each(['chatgpt', 'gemini', 'deepseek', 'grok'])(
  '%s: a turn has the same id on the page as in JSON',
  async (site) => {
    const fromJson = await readFromSite(site, { endpoint: SITE_ENDPOINTS[site](PRICING_CHAT) });
    const fromPage = await readFromSite(site, {
      html: renderMessages(site, PRICING_CHAT.messages),
    });

    expect(fromPage.chat.turns.map(({ id }) => id)).toEqual(
      fromJson.chat.turns.map(({ id }) => id),
    );
  },
);

test('equal prompts on a page without ids stay separate turns', async () => {
  const { chat } = await readFromSite('claude', {
    html: renderMessages('claude', ['continue', 'More', 'continue', 'More']),
  });

  expect(new Set(chat.turns.map(({ id }) => id)).size).toBe(4);
});

test('a chat that its JSON marks as temporary is not read from the page either', async () => {
  const endpoint = createChatGptEndpoint(() => ({
    ...buildChatGptConversation(PRICING_CHAT),
    is_temporary_chat: true,
  }));

  const result = await readFromSite('chatgpt', {
    endpoint,
    html: renderMessages('chatgpt', PRICING_CHAT.messages),
  });

  expect(result.status).toBe('temporary');
});

test('the stored link has no query', async () => {
  const { chat } = await readFromSite(
    'chatgpt',
    { endpoint: SITE_ENDPOINTS.chatgpt(PRICING_CHAT) },
    '?prompt=secret',
  );

  expect(chat.sourceUrl).toBe('https://chatgpt.com/c/c0ffee01');
});

test('Gemini: older exchanges are fetched by cursor', async () => {
  const [newest, oldest] = buildGeminiExchanges(PRICING_CHAT);
  const endpoint = ({ body }) =>
    body.includes('page2')
      ? formatGeminiResponse([oldest])
      : formatGeminiResponse([newest], 'page2');

  expect(await readTexts('gemini', { endpoint })).toEqual(PRICING_CHAT.messages);
});

test('Gemini: the candidate that the chat continued from is kept', async () => {
  const [newest, oldest] = buildGeminiExchanges(PRICING_CHAT);
  oldest[3][0].push(['rc_retry', ['Regenerated']]);
  newest[1] = [null, null, 'rc_retry'];

  const texts = await readTexts('gemini', {
    endpoint: () => formatGeminiResponse([newest, oldest]),
  });

  expect(texts[1]).toBe('Regenerated');
});

test('Perplexity: a thread whose paging does not advance is not stored as complete', async () => {
  const endpoint = () => ({ ...buildPerplexityThread(PRICING_CHAT), has_next_page: true });

  expect((await readFromSite('perplexity', { endpoint })).status).toBe('failed');
});

test('Perplexity: an incognito thread is recognised before its paging can fail', async () => {
  const thread = { ...buildPerplexityThread(PRICING_CHAT), has_next_page: true };
  thread.entries[0].privacy_state = 'INCOGNITO';

  expect((await readFromSite('perplexity', { endpoint: () => thread })).status).toBe('temporary');
});

test('Perplexity: a title that repeats a long prompt is shortened', async () => {
  const thread = buildPerplexityThread({ ...PRICING_CHAT, title: 'a'.repeat(400) });

  const { chat } = await readFromSite('perplexity', { endpoint: () => thread });

  expect(chat.title).toBe(`${'a'.repeat(80)}…`);
});

test('Grok: an attachment that has only an id becomes a placeholder', async () => {
  const response = { sender: 'human', message: '', fileAttachments: ['f1'] };

  expect(await readTexts('grok', { endpoint: () => ({ responses: [response] }) })).toEqual([
    '[Attachment: unnamed file]',
  ]);
});

test('Perplexity: markers in prose become links, and indexes in code stay', async () => {
  const thread = buildPerplexityThread({
    ...PRICING_CHAT,
    messages: ['How?', 'Use `a[1]`.[1]\n```\nb[1]\n```'],
  });
  thread.entries[0].blocks.push({
    web_result_block: { web_results: [{ url: 'https://a.example/x_(y)' }] },
  });

  const texts = await readTexts('perplexity', { endpoint: () => thread });

  expect(texts[1]).toBe('Use `a[1]`.[[1]](https://a.example/x_%28y%29)\n```\nb[1]\n```');
});

test('DeepSeek: a reference links to the page that was opened', async () => {
  const fragments = [
    { id: 7, type: 'TOOL_OPEN', result: { url: 'https://a.example/' } },
    { id: 8, type: 'RESPONSE', content: 'Yes[reference:0]', references: [{ id: 7 }] },
  ];
  const endpoint = () => ({
    data: { biz_data: { chat_messages: [{ message_id: 1, role: 'ASSISTANT', fragments }] } },
  });

  expect(await readTexts('deepseek', { endpoint })).toEqual(['Yes[[1]](https://a.example/)']);
});

test('Grok: a citation card becomes a link', async () => {
  const response = {
    message:
      'Yes<grok:render card_id="k1" type="render_inline_citation"><argument>1</argument></grok:render>',
    cardAttachmentsJson: [JSON.stringify({ id: 'k1', url: 'https://a.example/' })],
  };

  expect(await readTexts('grok', { endpoint: () => ({ responses: [response] }) })).toEqual([
    'Yes ([a.example](https://a.example/))',
  ]);
});

test.each([
  [
    'code with its language',
    '<div data-markdown-copy="code-block"><div data-markdown-copy="exclude">Python<button>Copy</button></div><code>if a:\n  b_c()</code></div>',
    '```python\nif a:\n  b_c()\n```',
  ],
  [
    'a table',
    '<table><tr><th>A</th><th>B</th></tr><tr><td>1 | 2</td><td><b>3</b></td></tr></table>',
    '| A | B |\n| --- | --- |\n| 1 \\| 2 | **3** |',
  ],
  [
    'a formula, once',
    '<p>So <span class="katex"><annotation encoding="application/x-tex">a_1^2</annotation><span>a12</span></span></p>',
    'So $a_1^2$',
  ],
  ['the text of a link that is not a web link', '<a href="javascript:run()">Run</a>', 'Run'],
  [
    "an image's name without its address",
    '<img alt="Chart" src="https://a.example/i?token=1">',
    '[Attachment: Chart]',
  ],
])('the page reader keeps %s', async (_name, html, expectedMarkdown) => {
  expect(await readAnswer('chatgpt', html)).toBe(expectedMarkdown);
});
