import { fillFreeAccount } from '../../tests/support/serverRecords';
import {
  expect,
  getVisibleText,
  openItem,
  openTab,
  pressButton,
  relaunchApp,
  setDevControls,
  test,
} from '../support/fixtures';
import { captureAllSizes, captureState } from '../support/gallery';

test('library, empty', async ({ openApp, createAccount }) => {
  const page = await openApp(await createAccount());
  await expect(getVisibleText(page, 'Start your library')).toBeVisible();
  await captureAllSizes(page, 'library', 'empty');

  await pressButton(page, 'Add');
  await captureState(page, 'library', 'add');
  await pressButton(page, 'New session from links');
  await pressButton(page, 'Save');
  await captureState(page, 'new-session', 'error');
  await page
    .getByLabel('Links')
    .fill(
      'https://contoso.example/pricing | Plans and pricing\nSee [the FAQ](https://help.tailspin.example/billing).',
    );
  await expect(getVisibleText(page, '2 links found')).toBeVisible();
  await captureState(page, 'new-session', 'filled');
  await pressButton(page, 'Close');
  await captureState(page, 'new-session', 'discard');
});

test('library, loading', async ({ openApp, createAccount }) => {
  const page = await openApp(await createAccount(), { isOffline: true });
  await page.route('**/sync/pull*', () => undefined);
  await relaunchApp(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureState(page, 'library', 'loading');
});

test('library, filled', async ({ openApp, createAccount }) => {
  const page = await openApp(await createAccount({ withDemoLibrary: true }));
  await expect(getVisibleText(page, 'Vendor shortlist')).toBeVisible();
  await captureAllSizes(page, 'library', 'filled');

  await pressButton(page, /^Context:/);
  await captureState(page, 'library', 'contexts');
  await page.getByRole('radio', { name: 'No context' }).click();
  await expect(getVisibleText(page, 'Vendor shortlist')).toBeHidden();
  await captureState(page, 'library', 'no-context');
  await pressButton(page, /^Context:/);
  await page.getByRole('radio', { name: 'All contexts' }).click();

  await pressButton(page, 'Select items');
  await page.getByRole('checkbox', { name: /^Pricing research/ }).click();
  await captureAllSizes(page, 'library', 'selecting');
  await pressButton(page, 'Delete selected items');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await captureState(page, 'library', 'undo');
});

test('library and note, offline', async ({ openApp, createAccount }) => {
  const page = await openApp(await createAccount({ withDemoLibrary: true }));
  await expect(getVisibleText(page, 'Vendor shortlist')).toBeVisible();
  await setDevControls(page, { isOffline: true });
  await expect(getVisibleText(page, 'Offline – changes will sync')).toBeVisible();
  await captureState(page, 'library', 'offline');

  await setDevControls(page, { isOffline: false });
  await page.route('**/sync/pull*', (route) => route.fulfill({ status: 503 }));
  await openItem(page, 'Vendor shortlist');
  await page.getByLabel('Note', { exact: true }).pressSequentially('Update: ');
  await expect(getVisibleText(page, 'Offline – changes will sync')).toBeVisible();
  await captureState(page, 'note', 'offline');
});

test('library, over the limit', async ({ openApp, createAccount }) => {
  const account = await createAccount({ email: 'free@example.com' });
  await fillFreeAccount(account.api);
  const page = await openApp(account);
  await pressButton(page, 'Add');
  await pressButton(page, 'New note');
  await captureState(page, 'note', 'empty');

  await page.getByLabel('Note', { exact: true }).fill('Questions for the renewal call');
  await expect(getVisibleText(page, 'Not synced – upgrade')).toBeVisible();
  await captureState(page, 'note', 'over-limit');
  await pressButton(page, 'Back');
  await captureState(page, 'library', 'over-limit');

  await page.getByRole('radio', { name: 'Chats' }).click();
  await expect(getVisibleText(page, 'No chats here yet')).toBeVisible();
  await captureState(page, 'library', 'no-matches');

  await openTab(page, 'Settings');
  await expect(getVisibleText(page, '200 of 200')).toBeVisible();
  await captureState(page, 'settings', 'over-limit');
  await openTab(page, 'Library');
  await pressButton(page, 'Upgrade');
  await expect(getVisibleText(page, 'Pro annual')).toBeVisible();
  await captureState(page, 'paywall', 'over-limit');
});
