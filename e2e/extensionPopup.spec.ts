import { PRICING_CHAT } from '../tests/fixtures/conversations';
import {
  createUrls,
  pullItems,
  pullSessionUrls,
  pushContents,
  pushContext,
  revokeExtensions,
} from '../tests/support/serverRecords';
import { expectChatTexts, openChat, openChatsTab } from './support/capture';
import { expect, openPopup, test } from './support/extension';
import { pressButton } from './support/fixtures';
import { openTabs, setServerReachable } from './support/tabs';

test('a wrong pairing code gets an explanation, and stays in the field', async ({
  launchExtension,
}) => {
  const popup = await openPopup(await launchExtension(null));

  await popup.getByLabel('Pairing code').fill('AAAA-AAAA');
  await pressButton(popup, 'Connect');

  await expect(popup.getByRole('alert')).toContainText('wrong or has expired');
  await expect(popup.getByLabel('Pairing code')).toHaveValue('AAAA-AAAA');
});

test('a revoked browser asks to be connected again', async ({ extension, account }) => {
  await revokeExtensions(account.api);

  const popup = await openPopup(extension);

  await expect(popup.getByRole('heading', { name: 'This browser was disconnected' })).toBeVisible();
});

test('a queued save is listed, and syncs after the browser restarts', async ({
  account,
  launchExtension,
}) => {
  const extension = await launchExtension(account, { profileName: 'work' });
  await openTabs(extension, createUrls(2));
  await setServerReachable(extension, false);
  const popup = await openPopup(extension);
  await pressButton(popup, 'New session');
  await pressButton(popup, '1 waiting');
  await expect(popup.getByRole('list', { name: 'Waiting to sync' })).toContainText('2 tabs');
  await extension.context.close();

  await launchExtension(null, { profileName: 'work' });

  await expect.poll(() => pullSessionUrls(account.api)).toEqual([createUrls(2)]);
});

test('the alarm backs up the open tabs of a Pro account', async ({
  createAccount,
  launchExtension,
}) => {
  const account = await createAccount({ plan: 'pro' });
  await pushContents(account.api, [{ kind: 'updateAccount', changes: { weeklyBackup: true } }]);
  const extension = await launchExtension(account);
  await openTabs(extension, createUrls(2));

  await extension.worker.evaluate("chrome.alarms.create('sync', { when: Date.now() })");

  await expect.poll(() => pullSessionUrls(account.api)).toEqual([createUrls(2)]);
});

test('the Chats tab moves the open chat to a context', async ({ extension, account }) => {
  const { id: contextId } = await pushContext(account.api, 'Northwind');
  await openChat(extension, 'chatgpt', PRICING_CHAT);
  const popup = await openChatsTab(extension);
  await expect(popup.getByText('Saved · 4 messages')).toBeVisible();

  await popup
    .getByRole('region', { name: 'This chat' })
    .getByLabel('Context')
    .selectOption('Northwind');

  await expect.poll(() => pullItems(account.api, 'chat')).toMatchObject([{ contextId }]);
});

test('"Save again" brings back a deleted chat', async ({ extension, account }) => {
  await openChat(extension, 'chatgpt', PRICING_CHAT);
  await expectChatTexts(account, PRICING_CHAT.messages);
  const [chat] = await pullItems(account.api, 'chat');
  await pushContents(account.api, [
    { kind: 'deleteItem', itemId: chat!.id, baseUpdatedAt: chat!.updatedAt },
  ]);

  await pressButton(await openChatsTab(extension), 'Save again');

  await expectChatTexts(account, PRICING_CHAT.messages);
});
