import type { Page } from '@playwright/test';

import { buildChat, buildNote, buildTurns } from '../tests/support/records';
import { pullItems, pushContents, pushContext } from '../tests/support/serverRecords';
import { failNextAnswer, getQuestionField, sendQuestion, waitForAnswers } from './support/ask';
import {
  expect,
  getVisibleText,
  openTab,
  pressButton,
  setDevControls,
  test,
  type TestAccount,
} from './support/fixtures';

const QUESTION = 'which vendors did I shortlist?';
const NOTE_BODY = 'vendor shortlist: Contoso and Fabrikam';

async function pushVendorNote({ api }: TestAccount, contextId: string | null = null) {
  const item = buildNote({ title: 'Pilot', body: NOTE_BODY, contextId });
  await pushContents(api, [{ kind: 'createItem', item }]);
  return item;
}

function readClipboard(page: Page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

test('check 6: Ask opens with the consent sheet, and Decline sends no request', async ({
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  const page = await openApp(account);
  const postedUrls: string[] = [];
  page.on('request', (request) => request.method() !== 'GET' && postedUrls.push(request.url()));

  await openTab(page, 'Ask');
  await expect(page.getByRole('dialog', { name: 'Turn on AI features?' })).toBeVisible();
  await pressButton(page, 'Decline');

  await expect(getVisibleText(page, 'AI features are off')).toBeVisible();
  await expect(getQuestionField(page)).toBeHidden();
  expect(postedUrls).toEqual([]);
  expect((await account.api.get('/account')).data.aiConsent).toBe(false);
});

test('check 7: the last credit buys a cited answer, and the next question shows the paywall', async ({
  createAccount,
  openApp,
}) => {
  const account = await createAccount({ aiConsent: true, monthlyCredits: 1 });
  await pushVendorNote(account);
  const page = await openApp(account);
  await openTab(page, 'Ask');

  await sendQuestion(page, QUESTION);

  await expect(page.getByRole('button', { name: /Pilot Your note/ })).toContainText(NOTE_BODY);
  await expect(page.getByRole('button', { name: '0 credits' })).toBeVisible();

  await sendQuestion(page, QUESTION);

  await expect(page.getByRole('button', { name: 'Restore purchases' })).toBeVisible();
});

test("A3: an assistant's suggestion is labelled as its own, and opens at that turn", async ({
  createAccount,
  openApp,
}) => {
  const account = await createAccount({ aiConsent: true });
  const fillerTexts = Array.from({ length: 59 }, (_, index) => `Message ${index}`);
  const turns = buildTurns([...fillerTexts, 'Consider Tailspin as a vendor.']);
  const item = buildChat({ title: 'Ideas', site: 'claude', turns });
  await pushContents(account.api, [{ kind: 'captureChat', item, isUserInitiated: true }]);
  const page = await openApp(account);
  await openTab(page, 'Ask');
  await sendQuestion(page, 'Which vendor?');
  await expect(page.getByRole('button', { name: /^1 Ideas Claude ·/ })).toBeVisible();

  await pressButton(page, 'Source 1');

  await expect(getVisibleText(page, 'Message 58')).toBeAttached();
  await expect(getVisibleText(page, /^Consider Tailspin as a vendor\.$/)).toBeInViewport();
});

test('a failed answer can be retried, and costs one credit in all', async ({
  createAccount,
  openApp,
}) => {
  const account = await createAccount({ aiConsent: true });
  await pushVendorNote(account);
  const page = await openApp(account);
  await openTab(page, 'Ask');
  await failNextAnswer(page, 'model_timeout');
  await sendQuestion(page, QUESTION);

  await pressButton(page, 'Retry');

  await waitForAnswers(page);
  await expect(page.getByRole('button', { name: '19 credits' })).toBeVisible();
});

test('an answer whose connection was lost arrives by sync', async ({ createAccount, openApp }) => {
  const account = await createAccount({ aiConsent: true });
  await pushVendorNote(account);
  const page = await openApp(account);
  await openTab(page, 'Ask');
  await page.route('**/ask', async (route) => {
    await route.fetch();
    await route.abort();
  });

  await sendQuestion(page, QUESTION);

  await waitForAnswers(page);
});

test('an answer is saved as a note without its citation marks', async ({
  createAccount,
  openApp,
}) => {
  const account = await createAccount({ aiConsent: true });
  await pushVendorNote(account);
  const page = await openApp(account);
  await openTab(page, 'Ask');
  await sendQuestion(page, QUESTION);

  await pressButton(page, 'Save as note');

  await expect
    .poll(async () => (await pullItems(account.api, 'note')).at(-1))
    .toMatchObject({ title: QUESTION, body: expect.stringMatching(/Contoso and Fabrikam$/) });
});

test("a brief for another AI holds only the chosen context's passages", async ({
  createAccount,
  openApp,
}) => {
  const account = await createAccount({ aiConsent: true });
  const context = await pushContext(account.api, 'Northwind');
  await pushVendorNote(account, context.id);
  await pushContents(account.api, [
    { kind: 'createItem', item: buildNote({ body: 'vendor Tailspin' }) },
  ]);
  const page = await openApp(account);
  await openTab(page, 'Ask');
  await pressButton(page, /^Answer from/);
  await page.getByRole('radio', { name: 'Northwind' }).click();
  await getQuestionField(page).fill(QUESTION);

  await pressButton(page, 'See what is sent');
  await pressButton(page, 'Copy for another AI');

  await expect.poll(() => readClipboard(page)).toContain(`> ${NOTE_BODY}`);
  expect(await readClipboard(page)).not.toContain('Tailspin');
});

test("another device's answer can be read offline", async ({ createAccount, openApp }) => {
  const account = await createAccount({ aiConsent: true });
  await pushVendorNote(account);
  await account.api.post('/ask', {
    askId: crypto.randomUUID(),
    aiConsent: true,
    question: QUESTION,
  });
  const page = await openApp(account);
  await expect(getVisibleText(page, 'Pilot')).toBeVisible();
  await openTab(page, 'Ask');
  await setDevControls(page, { isOffline: true });

  await pressButton(page, 'History');
  await pressButton(page, /^which vendors/);

  await waitForAnswers(page);
  await expect(getVisibleText(page, 'Needs connection')).toBeVisible();
});

test('a deleted answer leaves the screen and the server', async ({ createAccount, openApp }) => {
  const account = await createAccount({ aiConsent: true });
  await pushVendorNote(account);
  const page = await openApp(account);
  await openTab(page, 'Ask');
  await sendQuestion(page, QUESTION);
  await waitForAnswers(page);

  await pressButton(page, 'History');
  await pressButton(page, `Delete ${QUESTION}`);
  await pressButton(page, 'Delete answer');

  await expect(getVisibleText(page, 'No answers yet')).toBeVisible();
  await waitForAnswers(page, 0);
  expect((await account.api.get('/sync/pull?since=0')).data.askQueries).toEqual([]);
});

test('"Ask about this" answers from that item alone', async ({ createAccount, openApp }) => {
  const account = await createAccount({ aiConsent: true });
  await pushVendorNote(account);
  const item = buildChat({ title: 'Ideas', turns: buildTurns(['Tailspin is a vendor.']) });
  await pushContents(account.api, [{ kind: 'captureChat', item, isUserInitiated: true }]);
  const page = await openApp(account);
  await getVisibleText(page, /^Ideas$/).click();
  await pressButton(page, 'Ask about this');

  await sendQuestion(page, 'Which vendor?');

  await expect(page.getByRole('button', { name: /^1 Ideas You/ })).toBeVisible();
  await expect(getVisibleText(page, /Contoso/)).toHaveCount(0);
});

test('dictation continues the typed question, and ends after a silence', async ({
  createAccount,
  openApp,
}) => {
  const page = await openApp(await createAccount({ aiConsent: true }));
  await openTab(page, 'Ask');
  await getQuestionField(page).fill('For the pilot:');

  await pressButton(page, 'Dictate');

  await expect(getQuestionField(page)).toHaveValue('For the pilot: Which vendors did I shortlist?');
  await expect(page.getByRole('button', { name: 'Dictate', exact: true })).toBeVisible();
});
