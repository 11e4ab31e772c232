import { FREE_ITEM_LIMIT } from '../common/limits';
import {
  buildChatGptConversation,
  buildClaudeConversation,
  PRICING_CHAT,
} from '../tests/fixtures/conversations';
import {
  BOOKMARKS_HTML,
  createChatGptExport,
  createFile,
  createZip,
  ONE_TAB_TEXT,
} from '../tests/fixtures/files';
import { buildNote } from '../tests/support/records';
import {
  pullItems,
  pullSessionUrls,
  pushContents,
  pushContext,
} from '../tests/support/serverRecords';
import {
  chooseFile,
  expectChatTexts,
  getCounts,
  holdLaterPushes,
  importFile,
  openChat,
  openImportPage,
  pullChatTexts,
  recordPushBodies,
  startImport,
} from './support/capture';
import { expect, test } from './support/extension';
import { pressButton } from './support/fixtures';
import { setServerReachable } from './support/tabs';

test('C7: a sharded ZIP imports 3 chats and skips 1, and a second run adds none', async ({
  account,
  extension,
}) => {
  const createChat = (id: string, title: string) =>
    buildChatGptConversation({ ...PRICING_CHAT, id, title });
  const zip = await createZip({
    'conversations-000.json': [createChat('a', 'First'), createChat('b', '')],
    'conversations-001.json': [{ title: 'Broken', mapping: 'lost' }, createChat('c', 'Third')],
  });

  const page = await importFile(extension, zip);

  await expect(getCounts(page)).toHaveText(['3 Imported', '0 Unchanged', '1 Skipped']);
  await expect(page.getByText('Could not be read as a chat')).toBeVisible();

  await pressButton(page, 'Import another file');
  await chooseFile(page, zip);

  await expect(getCounts(page)).toHaveText(['0 To import', '3 Unchanged', '1 Skipped']);
  expect(await pullItems(account.api, 'chat')).toHaveLength(3);
});

test('C8: an old export leaves the newer turns of a captured chat', async ({
  account,
  extension,
}) => {
  const oldChat = buildChatGptConversation({
    ...PRICING_CHAT,
    messages: PRICING_CHAT.messages.slice(0, 2),
  });
  const otherChat = buildChatGptConversation({ id: 'other', title: 'Other', messages: ['Hello'] });
  await openChat(extension, 'chatgpt', PRICING_CHAT);
  await expectChatTexts(account, PRICING_CHAT.messages);

  await importFile(extension, createFile([oldChat, otherChat]));

  expect(await pullChatTexts(account)).toEqual([PRICING_CHAT.messages, ['Hello']]);
});

test('dropped bookmarks keep their date and go into the chosen context', async ({
  account,
  extension,
}) => {
  const context = await pushContext(account.api, 'Thesis');
  const page = await openImportPage(extension);
  const dataTransfer = await page.evaluateHandle((html) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([html], 'bookmarks.html'));
    return transfer;
  }, BOOKMARKS_HTML);

  await page.getByText('Drop an export here').dispatchEvent('drop', { dataTransfer });
  await page.getByLabel('Context').selectOption('Thesis');
  await startImport(page);

  await expect(getCounts(page).first()).toHaveText('2 Imported');
  expect((await pullItems(account.api, 'bookmark'))[0]).toMatchObject({
    contextId: context.id,
    createdAt: '2023-11-14T22:15:00.000Z',
  });
});

test('each OneTab group becomes a session', async ({ account, extension }) => {
  await importFile(extension, createFile(ONE_TAB_TEXT));

  expect(await pullSessionUrls(account.api)).toEqual([
    ['https://contoso.example/pricing', 'https://fabrikam.example/plans'],
    ['https://tailspin.example/faq'],
  ]);
});

test('a free account is told how many chats fit, and gets the newest', async ({
  account,
  extension,
}) => {
  const notes = Array.from({ length: FREE_ITEM_LIMIT - 2 }, () => buildNote());
  await pushContents(
    account.api,
    notes.map((item) => ({ kind: 'createItem', item })),
  );
  const page = await openImportPage(extension, createChatGptExport(5));

  await expect(page.getByText('yours has room for 2.')).toBeVisible();
  await startImport(page);

  await expect(getCounts(page)).toHaveText(['2 Imported', '0 Unchanged', '3 Skipped']);
  expect(await pullItems(account.api, 'chat')).toMatchObject([
    { conversationId: 'c3' },
    { conversationId: 'c4' },
  ]);
});

test('with full-text sync off, no text of an imported chat leaves the browser', async ({
  account,
  extension,
}) => {
  await pushContents(account.api, [
    { kind: 'updateAccount', changes: { chatFullTextSync: false } },
  ]);
  const pushBodies = recordPushBodies(extension);

  await importFile(
    extension,
    createFile([buildClaudeConversation({ ...PRICING_CHAT, title: '' })]),
  );

  expect(pushBodies.join()).toContain('Untitled Claude chat');
  expect(pushBodies.join()).not.toMatch(/40 seats|lighthouse/);
});

test('a cancelled import stops after the batch that is on its way', async ({
  createAccount,
  launchExtension,
}) => {
  const account = await createAccount({ plan: 'pro' });
  const extension = await launchExtension(account);
  const releasePushes = await holdLaterPushes(extension);
  const page = await openImportPage(extension, createChatGptExport(201));
  const secondPush = extension.context.waitForEvent(
    'request',
    (request) => request.postData()?.includes('"c100"') ?? false,
  );
  await startImport(page);
  await secondPush;

  await pressButton(page, 'Cancel');
  releasePushes();

  await expect(page.getByRole('heading', { name: 'Import cancelled' })).toBeVisible();
  await expect(getCounts(page).first()).toHaveText('200 Imported');
  expect((await account.api.get('/account')).data.itemCount).toBe(200);
});

test('an import that loses its connection can be continued', async ({ account, extension }) => {
  const page = await openImportPage(extension, createChatGptExport(2));
  await page.getByRole('heading', { name: 'Ready to import' }).waitFor();
  await setServerReachable(extension, false);
  await startImport(page);
  await expect(page.getByRole('alert')).toContainText('Carrel can’t be reached');

  await setServerReachable(extension, true);
  await pressButton(page, 'Continue');
  await startImport(page);

  await expectChatTexts(account, PRICING_CHAT.messages, PRICING_CHAT.messages);
});

test('a cut-off file gets a message that names the cause', async ({ extension }) => {
  const page = await openImportPage(extension, createFile('[{"mapping": {', 'conversations.json'));

  await expect(page.getByRole('alert')).toContainText('This file ends too early');
});
