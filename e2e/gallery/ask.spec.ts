import { pushContents } from '../../tests/support/serverRecords';
import { failNextAnswer, getQuestionField, sendQuestion, waitForAnswers } from '../support/ask';
import {
  expect,
  getVisibleText,
  openTab,
  pressButton,
  setDevControls,
  test,
} from '../support/fixtures';
import { captureAllSizes, captureState } from '../support/gallery';

const QUESTION = 'Which vendors did I shortlist?';
const LONG_QUESTION =
  'Per-seat pricing 料金はいくらですか؟ ما هو السعر 🧾 compared with the flat tier for the pilot, see ' +
  'https://example.com/procurement/2026/vendor-comparison/seat-pricing-and-renewal-terms?revision=14';

test('ask: consent and the first question', async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount({ withDemoLibrary: true }));
  await openTab(page, 'Ask');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureAllSizes(page, 'ask', 'consent');

  await pressButton(page, 'Decline');
  await captureState(page, 'ask', 'off');

  await pressButton(page, 'Turn on AI features');
  await pressButton(page, 'Accept');
  await expect(getQuestionField(page)).toBeVisible();
  await captureAllSizes(page, 'ask', 'empty');

  await pressButton(page, 'History');
  await expect(getVisibleText(page, 'No answers yet')).toBeVisible();
  await captureState(page, 'ask', 'history-empty');
  await page.keyboard.press('Escape');

  await pressButton(page, /^Answer from/);
  await captureState(page, 'ask', 'scope');
  await page.getByRole('radio', { name: 'Northwind' }).click();
  await page.getByRole('checkbox', { name: 'Draft email' }).click();
  await captureState(page, 'ask', 'preset');

  await pressButton(page, 'See what is sent');
  await expect(page.getByRole('button', { name: 'Copy for another AI' })).toBeVisible();
  await captureState(page, 'ask', 'preview');
  await pressButton(page, 'Close');

  await pressButton(page, 'Dictate');
  await captureState(page, 'ask', 'dictating');

  await setDevControls(page, { isOffline: true });
  await expect(getVisibleText(page, 'Needs connection')).toBeVisible();
  await captureState(page, 'ask', 'offline');
});

test('ask: answers', async ({ createAccount, devApi, openApp }) => {
  const account = await createAccount({ withDemoLibrary: true, aiConsent: true });
  const page = await openApp(account);
  await openTab(page, 'Ask');

  await devApi.setModelBehaviour({ hangAfterTokenCount: 10 });
  await sendQuestion(page, QUESTION);
  await expect(getVisibleText(page, 'Writing…')).toBeVisible();
  await captureState(page, 'ask', 'streaming');
  await devApi.setModelBehaviour({});

  await waitForAnswers(page);
  await captureAllSizes(page, 'ask', 'answer');

  await sendQuestion(page, LONG_QUESTION);
  await waitForAnswers(page, 2);
  await captureState(page, 'ask', 'long');

  await pressButton(page, 'History');
  await expect(getVisibleText(page, /Follow-up/)).toBeVisible();
  await captureState(page, 'ask', 'history');
  await pressButton(page, `Delete ${QUESTION}`);
  await captureState(page, 'ask', 'delete');
  await pressButton(page, 'Cancel');

  const { data } = await account.api.get('/sync/pull?since=0');
  const [{ itemId }] = data.askQueries[0].citations;
  await pushContents(account.api, [{ kind: 'deleteItem', itemId }]);
  await pressButton(page, /^Which vendors/);
  await expect(getVisibleText(page, 'Source deleted').first()).toBeVisible();
  await captureState(page, 'ask', 'source-deleted');
});

test('ask: a client update', async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount({ withDemoLibrary: true, aiConsent: true }));
  await openTab(page, 'Ask');
  await pressButton(page, /^Answer from/);
  await page.getByRole('radio', { name: 'Northwind' }).click();
  await page.getByRole('checkbox', { name: 'Client update' }).click();

  await sendQuestion(page, 'cheapest vendor for 40 seats');
  await waitForAnswers(page);
  await expect(getVisibleText(page, '19 credits')).toBeVisible();
  await captureState(page, 'ask', 'draft');
});

test('ask: questions without an answer', async ({ createAccount, devApi, openApp }) => {
  const account = await createAccount({ withDemoLibrary: true, aiConsent: true });
  const page = await openApp(account);
  await openTab(page, 'Ask');

  await sendQuestion(page, 'Zebrafish anatomy?');
  await expect(getVisibleText(page, 'Nothing relevant found')).toBeVisible();
  await captureState(page, 'ask', 'nothing-found');

  for (const [code, state, expectedText] of [
    ['model_failed', 'error', /could not finish/],
    ['model_timeout', 'timeout', /took too long/],
    ['model_not_configured', 'no-model', /No AI provider/],
  ] as const) {
    await failNextAnswer(page, code);
    await sendQuestion(page, QUESTION);
    await expect(getVisibleText(page, expectedText)).toBeVisible();
    await captureState(page, 'ask', state);
  }

  await devApi.updateAccount(account.email, { monthlyCredits: 0 });
  await sendQuestion(page, QUESTION);
  await pressButton(page, 'Close');
  await expect(getVisibleText(page, 'No credits left')).toBeVisible();
  await captureState(page, 'ask', 'no-credits');
});
