import type { ChatSite } from '../common/api/types';
import { CHAT_SITE_NAMES } from '../common/chatSites';
import {
  createChatGptEndpoint,
  renderMessages,
  SITE_ENDPOINTS,
  SITE_TOKEN,
} from '../tests/fixtures/chatSites';
import {
  buildChatGptConversation,
  buildChatGptNode,
  buildPerplexityThread,
  PRICING_CHAT,
  START_TIME,
} from '../tests/fixtures/conversations';
import { pullItems, pushContents } from '../tests/support/serverRecords';
import { sendQuestion } from './support/ask';
import {
  expectChatTexts,
  openChat,
  openChatsTab,
  pullChatTexts,
  recordPushBodies,
  showMessages,
} from './support/capture';
import { expect, test } from './support/extension';
import { getVisibleText, openTab, pressButton } from './support/fixtures';

const OTHER_CHAT = {
  id: 'c0ffee02',
  title: 'Launch date',
  messages: ['When do we launch?', 'In May.'],
};

test('a ChatGPT chat is captured, shown in the app, found by its last turn and cited', async ({
  createAccount,
  launchExtension,
  openApp,
}) => {
  const account = await createAccount({ aiConsent: true });
  const app = await openApp(account);

  await openChat(await launchExtension(account), 'chatgpt', PRICING_CHAT);

  await expect(app.getByRole('button', { name: PRICING_CHAT.title })).toBeVisible();

  await openTab(app, 'Search');
  await app.getByRole('searchbox').fill('lighthouse');

  await expect(app.getByRole('button', { name: /Seat pricing.*lighthouse/ })).toBeVisible();

  await openTab(app, 'Ask');
  await sendQuestion(app, 'How large is the lighthouse discount?');
  await pressButton(app, /Seat pricing.*15 percent/);

  await expect(getVisibleText(app, PRICING_CHAT.messages[2]!)).toBeVisible();
});

test('check 11: with full-text sync off, a captured chat shows only title, site and link', async ({
  account,
  extension,
  openApp,
}) => {
  await pushContents(account.api, [
    { kind: 'updateAccount', changes: { chatFullTextSync: false } },
  ]);
  const pushBodies = recordPushBodies(extension);

  await openChat(extension, 'chatgpt', PRICING_CHAT);
  const app = await openApp(account);
  await pressButton(app, new RegExp(PRICING_CHAT.title));

  await expect(getVisibleText(app, 'Only the link is saved')).toBeVisible();
  await expect(getVisibleText(app, PRICING_CHAT.title)).toBeVisible();
  await expect(app.getByRole('button', { name: 'ChatGPT', exact: true })).toBeVisible();
  await expect(app.getByText('lighthouse')).toHaveCount(0);
  expect(pushBodies.join()).toContain(PRICING_CHAT.title);
  expect(pushBodies.join()).not.toContain('lighthouse');

  await app.context().route('https://chatgpt.com/**', (route) => route.fulfill({ body: '' }));
  const openedPage = app.context().waitForEvent('page');
  await pressButton(app, 'Open in ChatGPT');

  await expect(await openedPage).toHaveURL('https://chatgpt.com/c/c0ffee01');
});

for (const [site, name] of Object.entries(CHAT_SITE_NAMES) as [ChatSite, string][]) {
  test(`${name}: the whole chat is saved, without tokens or hidden reasoning`, async ({
    account,
    extension,
  }) => {
    const pushBodies = recordPushBodies(extension);

    await openChat(extension, site, PRICING_CHAT);

    await expectChatTexts(account, PRICING_CHAT.messages);
    expect(await pullItems(account.api, 'chat')).toMatchObject([
      { site, title: PRICING_CHAT.title, isPartial: false },
    ]);
    expect(pushBodies).toHaveLength(1);
    expect(pushBodies[0]).not.toMatch(new RegExp(`${SITE_TOKEN}|hidden reasoning`));
  });
}

test('a new answer is saved without a page load', async ({ account, extension }) => {
  const { page, served } = await openChat(extension, 'claude', PRICING_CHAT);
  await expectChatTexts(account, PRICING_CHAT.messages);
  const messages = [...PRICING_CHAT.messages, 'And support?', 'Include it.'];

  served.endpoint = SITE_ENDPOINTS.claude({ ...PRICING_CHAT, messages });
  await showMessages(page, renderMessages('claude', messages));

  await expectChatTexts(account, messages);
});

test('a site that is switched off gets no request', async ({ account, extension }) => {
  const popup = await openChatsTab(extension);
  await popup.getByRole('switch', { name: 'ChatGPT' }).click();
  await expect(popup.getByRole('switch', { name: 'ChatGPT' })).not.toBeChecked();

  const { served } = await openChat(extension, 'chatgpt', PRICING_CHAT);
  // A chat that is opened later and saved shows that the first one has had its turn.
  await openChat(extension, 'claude', OTHER_CHAT);

  await expectChatTexts(account, OTHER_CHAT.messages);
  expect(served.requestedPaths).toEqual([]);
});

for (const site of ['chatgpt', 'claude'] as const) {
  test(`C1: a recapture that sees only turns 35 to 42 adds to the 40 stored (${site})`, async ({
    account,
    extension,
  }) => {
    const messages = Array.from({ length: 42 }, (_, index) => `Turn ${index + 1}`);
    const { page, served } = await openChat(extension, site, {
      ...PRICING_CHAT,
      messages: messages.slice(0, 40),
    });
    await expectChatTexts(account, messages.slice(0, 40));

    served.endpoint = null;
    await showMessages(page, renderMessages(site, messages, 34));

    await expectChatTexts(account, messages);
  });
}

test('C2: an unchanged chat with two "continue" prompts is stored and sent once', async ({
  account,
  extension,
}) => {
  const messages = ['Write a poem', 'Part one', 'continue', 'Part two', 'continue', 'Part three'];
  const pushBodies = recordPushBodies(extension);
  const { page } = await openChat(extension, 'chatgpt', { ...PRICING_CHAT, messages });
  await expectChatTexts(account, messages);

  for (let reloadCount = 0; reloadCount < 2; reloadCount += 1) {
    await Promise.all([page.waitForResponse('**/backend-api/conversation/*'), page.reload()]);
  }
  await openChat(extension, 'claude', OTHER_CHAT);

  await expectChatTexts(account, messages, OTHER_CHAT.messages);
  expect(pushBodies).toHaveLength(2);
});

test('C3: a changed site shows a failure and leaves the stored turns', async ({
  account,
  extension,
}) => {
  const { page, served } = await openChat(extension, 'chatgpt', PRICING_CHAT);
  await expectChatTexts(account, PRICING_CHAT.messages);

  served.endpoint = () => ({ thread: 'in a new format' });
  served.html = '<p>Redesigned</p>';
  await page.reload();
  const popup = await openChatsTab(extension);

  await expect(popup.getByText('Could not read this chat')).toBeVisible();
  expect(await pullChatTexts(account)).toEqual([PRICING_CHAT.messages]);
});

test('the popup says that a temporary chat is never saved', async ({ extension }) => {
  const conversation = { ...buildChatGptConversation(PRICING_CHAT), is_temporary_chat: true };
  await openChat(extension, 'chatgpt', PRICING_CHAT, {
    endpoint: createChatGptEndpoint(() => conversation),
  });

  const card = (await openChatsTab(extension)).getByRole('region', { name: 'This chat' });

  await expect(card.getByRole('status')).toHaveText('Temporary chats are never saved');
  await expect(card.getByRole('button')).toHaveCount(0);
});

test('C4: after a prompt is edited, the active branch is stored', async ({
  account,
  extension,
}) => {
  const chat = { ...PRICING_CHAT, messages: ['A two-day trip', 'Plan for two days'] };
  const { page, served } = await openChat(extension, 'chatgpt', chat);
  await expectChatTexts(account, chat.messages);

  const edited = {
    ...buildChatGptConversation(chat),
    current_node: 'e2',
    update_time: START_TIME + 600,
  };
  edited.mapping.e1 = buildChatGptNode('e1', 'root', 'user', 'A five-day trip');
  edited.mapping.e2 = buildChatGptNode('e2', 'e1', 'assistant', 'Plan for five days');
  served.endpoint = createChatGptEndpoint(() => edited);
  await showMessages(page, renderMessages('chatgpt', ['A five-day trip', 'Plan for five days']));

  await expectChatTexts(account, ['A five-day trip', 'Plan for five days']);
});

test('C5: source 1 of each answer links to its own URL', async ({ account, extension }) => {
  const chat = { ...PRICING_CHAT, messages: ['First?', 'Yes.[1]', 'Second?', 'No.[1]'] };
  const thread = buildPerplexityThread(chat);
  for (const [index, { blocks }] of thread.entries.entries()) {
    (blocks as unknown[]).push({
      web_result_block: { web_results: [{ url: `https://a.example/${index}` }] },
    });
  }

  await openChat(extension, 'perplexity', chat, { endpoint: () => thread });

  await expectChatTexts(account, [
    'First?',
    'Yes.[[1]](https://a.example/0)',
    'Second?',
    'No.[[1]](https://a.example/1)',
  ]);
});

test('C6: a chat that stays mounted but hidden is not mixed into the next one', async ({
  account,
  extension,
}) => {
  const firstMessages = ['Which plan?', 'The team plan.'];
  const { page } = await openChat(
    extension,
    'chatgpt',
    { ...PRICING_CHAT, messages: firstMessages },
    { endpoint: null },
  );
  await expectChatTexts(account, firstMessages);

  await page.evaluate((path) => history.pushState(null, '', path), `/c/${OTHER_CHAT.id}`);
  await showMessages(
    page,
    `${renderMessages('chatgpt', OTHER_CHAT.messages)}<div style="display: none">${renderMessages('chatgpt', firstMessages)}</div>`,
  );

  await expectChatTexts(account, firstMessages, OTHER_CHAT.messages);
});
