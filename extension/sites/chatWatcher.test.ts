import { expect, test } from 'vitest';

import { SITE_READERS } from '.';
import { createChatGptEndpoint, renderMessages } from '../../tests/fixtures/chatSites';
import { buildChatGptConversation, PRICING_CHAT } from '../../tests/fixtures/conversations';
import { createSitePage } from '../../tests/fixtures/sitePage';
import { ChatWatcher } from './chatWatcher';

const STOP_BUTTON = '<form data-chatgpt-composer><button aria-label="Stop"></button></form>';
const CONTINUED_MESSAGES = [...PRICING_CHAT.messages, 'And support?', 'Include it.'];

function watchChat({ isEnabled = true, chatSite = 'chatgpt' } = {}) {
  const reader = SITE_READERS[chatSite];
  const site = { response: buildChatGptConversation(PRICING_CHAT), readCount: 0 };
  const { window, getPage, requestedPaths } = createSitePage(
    reader.getConversationUrl(PRICING_CHAT.id),
    {
      html: renderMessages(chatSite, PRICING_CHAT.messages),
      endpoint: createChatGptEndpoint(() => {
        site.readCount += 1;
        return site.response;
      }),
    },
  );
  const chats = [];
  let time = 0;
  const watcher = new ChatWatcher({
    reader,
    getPage,
    getTime: () => time,
    target: {
      canCapture: async () => isEnabled,
      reportCapture: async ({ chat }) => void chats.push(chat),
      reportCaptureFailure: async () => undefined,
    },
  });

  async function runFor(seconds) {
    for (let second = 0; second < seconds; second += 1) {
      time += 1000;
      await watcher.checkPage();
    }
  }
  function showMessages(messages, extraHtml = '') {
    window.document.querySelector('main').innerHTML =
      renderMessages('chatgpt', messages) + extraHtml;
  }
  function continueChat(extraHtml) {
    site.response = buildChatGptConversation({ ...PRICING_CHAT, messages: CONTINUED_MESSAGES });
    showMessages(CONTINUED_MESSAGES, extraHtml);
  }
  const navigate = (path) => window.history.pushState(null, '', path);
  return {
    site,
    watcher,
    chats,
    document: window.document,
    requestedPaths,
    runFor,
    showMessages,
    continueChat,
    navigate,
  };
}

test('an open chat that does not change is read once', async () => {
  const { site, runFor } = watchChat();

  await runFor(120);

  expect(site.readCount).toBe(1);
});

test('no site request is made while capture is not allowed', async () => {
  const { requestedPaths, runFor } = watchChat({ isEnabled: false });

  await runFor(10);

  expect(requestedPaths).toEqual([]);
});

test('an answer is not read while it streams', async () => {
  const { chats, runFor, continueChat } = watchChat();
  await runFor(5);

  continueChat(STOP_BUTTON);
  await runFor(30);

  expect(chats).toHaveLength(1);
});

test('an answer is read when it finishes', async () => {
  const { chats, runFor, continueChat } = watchChat();
  continueChat(STOP_BUTTON);
  await runFor(5);

  continueChat();
  await runFor(2);

  expect(chats.at(-1).turns).toHaveLength(6);
});

test('an answer that finishes after the user left is saved', async () => {
  const { chats, runFor, showMessages, continueChat, navigate } = watchChat();
  showMessages(PRICING_CHAT.messages, STOP_BUTTON);
  await runFor(5);

  navigate('/');
  await runFor(30);
  continueChat();
  await runFor(90);

  expect(chats.map(({ turns }) => turns.length)).toEqual([6]);
});

test('a partial capture is completed once the request succeeds', async () => {
  const { site, chats, runFor } = watchChat();
  site.response = undefined;
  await runFor(5);

  site.response = buildChatGptConversation(PRICING_CHAT);
  await runFor(10);

  expect(chats.map(({ isPartial }) => isPartial)).toEqual([true, false]);
});

test('a request that keeps failing is retried only a few times', async () => {
  const { site, runFor } = watchChat();
  site.response = undefined;

  await runFor(300);

  expect(site.readCount).toBe(5);
});

test('two minutes of scrolling cause few reads and no second report', async () => {
  const { site, chats, runFor, showMessages } = watchChat();

  for (let step = 0; step < 60; step += 1) {
    showMessages(['Question', `Answer ${step}`]);
    await runFor(2);
  }

  expect(site.readCount).toBeLessThanOrEqual(7);
  expect(chats).toHaveLength(1);
});

test('an answer that arrives just before the user leaves is still saved', async () => {
  const { chats, runFor, continueChat, navigate } = watchChat();
  await runFor(5);

  continueChat();
  await runFor(1);
  navigate('/');
  await runFor(1);

  expect(chats.at(-1).turns).toHaveLength(6);
});

test("the previous chat's messages are not saved under the next chat's id", async () => {
  const { site, chats, runFor, navigate } = watchChat();
  await runFor(5);

  site.response = undefined;
  navigate('/c/next');
  await runFor(10);

  expect(chats.map(({ conversationId }) => conversationId)).toEqual([PRICING_CHAT.id]);
});

test('after a 429 the chat is read again only when Retry-After has passed', async () => {
  const { site, runFor } = watchChat();
  site.response = new Response(null, { status: 429, headers: { 'Retry-After': '90' } });

  await runFor(90);
  const readCountBeforeDeadline = site.readCount;
  await runFor(5);

  expect([readCountBeforeDeadline, site.readCount]).toEqual([1, 2]);
});

test('a temporary chat is not read from the page when its JSON later fails', async () => {
  const { site, chats, runFor, showMessages } = watchChat();
  site.response.is_temporary_chat = true;
  await runFor(5);

  site.response = undefined;
  showMessages(CONTINUED_MESSAGES);
  await runFor(30);

  expect(chats).toEqual([]);
});

test("a temporary chat's messages are not saved under the next chat's id", async () => {
  const { site, chats, runFor, navigate } = watchChat();
  navigate('/?temporary-chat=true');
  await runFor(5);

  site.response = undefined;
  navigate('/c/next');
  await runFor(10);

  expect(chats).toEqual([]);
});

test('Gemini: a chat in temporary mode is not read', async () => {
  const { document, chats, runFor } = watchChat({ chatSite: 'gemini' });
  document.querySelector('main').className = 'is-temporary-chat';

  await runFor(10);

  expect(chats).toEqual([]);
});

test('Perplexity: a thread from incognito mode stays unread after that mode ends', async () => {
  const { document, chats, runFor } = watchChat({ chatSite: 'perplexity' });
  document.cookie = 'pplx.is-incognito=true';
  await runFor(10);

  document.cookie = 'pplx.is-incognito=false';
  await runFor(10);

  expect(chats).toEqual([]);
});

test.each([true, false])('is_temporary_chat=%s is reported after a read', async (isTemporary) => {
  const { site, watcher, runFor } = watchChat();
  site.response.is_temporary_chat = isTemporary;

  await runFor(5);

  expect(watcher.isChatTemporary()).toBe(isTemporary);
});

test('Gemini: temporary mode is reported before any read', () => {
  const { document, watcher } = watchChat({ chatSite: 'gemini' });

  document.querySelector('main').className = 'is-temporary-chat';

  expect(watcher.isChatTemporary()).toBe(true);
});

test('the user can save an unchanged chat again', async () => {
  const { watcher, chats, runFor } = watchChat();
  await runFor(5);

  await watcher.captureNow();

  expect(chats).toHaveLength(2);
});
