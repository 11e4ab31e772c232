import { buildNote } from '../../tests/support/records';
import { pushContents } from '../../tests/support/serverRecords';
import {
  expect,
  getVisibleText,
  holdRequests,
  openItem,
  openTab,
  pressButton,
  setDevControls,
  test,
  writeNote,
} from '../support/fixtures';
import { captureAllSizes, captureState } from '../support/gallery';

test('settings', async ({ openApp, createAccount }) => {
  const page = await openApp(
    await createAccount({ email: 'me@example.com', withDemoLibrary: true, aiConsent: true }),
  );
  await openTab(page, 'Settings');
  await expect(getVisibleText(page, 'Free plan')).toBeVisible();
  await captureAllSizes(page, 'settings', 'filled');

  await pressButton(page, /^Contexts/);
  await expect(getVisibleText(page, 'Thesis')).toBeVisible();
  await captureState(page, 'contexts', 'filled');
  await pressButton(page, /^Hiring/);
  await page.getByRole('switch', { name: 'Keep away from AI' }).click();
  await captureState(page, 'contexts', 'edit');
  await pressButton(page, 'Save');
  await pressButton(page, /^Hiring.*Kept away/);
  await pressButton(page, 'Delete context');
  await captureState(page, 'contexts', 'delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await pressButton(page, /^Browsers and devices/);
  await expect(getVisibleText(page, 'This device')).toBeVisible();
  await captureState(page, 'devices', 'filled');
  await pressButton(page, 'Show a pairing code');
  await expect(page.getByTestId('pairing-code')).toBeVisible();
  await captureState(page, 'devices', 'pairing');
  await pressButton(page, 'Remove iPad');
  await captureState(page, 'devices', 'remove');
  await pressButton(page, 'Cancel');

  for (const [label, screen] of [
    ['Export', 'export'],
    ['About', 'about'],
    ['Delete account', 'delete-account'],
  ] as const) {
    await pressButton(page, 'Back');
    await pressButton(page, label);
    await captureState(page, screen, 'filled');
  }
  await pressButton(page, 'Back');
  await pressButton(page, /^Theme/);
  await captureState(page, 'settings', 'theme');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureState(page, 'settings', 'sign-out');
});

test('settings, offline', async ({ openApp, createAccount }) => {
  const account = await createAccount({
    email: 'pro@example.com',
    plan: 'pro',
    purchasedCredits: 40,
  });
  const page = await openApp(account, { isOffline: true });
  await writeNote(page, 'Written offline');
  await openTab(page, 'Settings');
  await expect(getVisibleText(page, 'Pro plan')).toBeVisible();
  await captureState(page, 'settings', 'offline');

  for (const [label, screen, state] of [
    [/^Contexts/, 'contexts', 'empty'],
    [/^Browsers/, 'devices', 'offline'],
    ['Trash', 'trash', 'empty'],
    ['Export', 'export', 'offline'],
  ] as const) {
    await pressButton(page, label);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await captureState(page, screen, state);
    await pressButton(page, 'Back');
  }
  await pressButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureState(page, 'settings', 'unsynced');
});

test('export', async ({ openApp, createAccount }) => {
  const page = await openApp(await createAccount());
  await openTab(page, 'Settings');
  await pressButton(page, 'Export');
  const releaseRequests = await holdRequests(page, '**/export*');
  await pressButton(page, 'Export as ZIP');
  await captureState(page, 'export', 'loading');

  releaseRequests();
  await expect(page.getByRole('button', { name: 'Export as ZIP' })).toBeVisible();
  await page.route('**/export*', (route) => route.fulfill({ status: 500 }));
  await pressButton(page, 'Export as ZIP');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'export', 'error');
});

test('trash', async ({ openApp, createAccount }) => {
  const account = await createAccount();
  for (const title of ['Old interview questions', 'Draft agenda']) {
    const item = buildNote({ title, body: 'Replaced by the version that the team agreed on.' });
    await pushContents(account.api, [
      { kind: 'createItem', item },
      { kind: 'deleteItem', itemId: item.id },
    ]);
  }
  const page = await openApp(account);
  await openTab(page, 'Settings');
  await pressButton(page, 'Trash');
  await expect(getVisibleText(page, 'Draft agenda')).toBeVisible();
  await captureState(page, 'trash', 'filled');
  await openItem(page, 'Draft agenda');
  await captureState(page, 'trash', 'menu');
  await pressButton(page, 'Delete for good');
  await captureState(page, 'trash', 'confirm');
});

test('paywall', async ({ openApp, createAccount }) => {
  const page = await openApp(await createAccount(), { billingResult: 'noStore' });
  await openTab(page, 'Settings');
  await pressButton(page, 'Get backup with Pro');
  await expect(getVisibleText(page, /Purchases are not available/)).toBeVisible();
  await captureState(page, 'paywall', 'no-store');
  await pressButton(page, 'Close');

  await setDevControls(page, { billingResult: 'fail' });
  await pressButton(page, 'Upgrade');
  await expect(getVisibleText(page, 'Pro annual')).toBeVisible();
  await captureAllSizes(page, 'paywall', 'filled');
  await pressButton(page, 'Continue');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'paywall', 'error');

  await setDevControls(page, { billingResult: 'defer' });
  await pressButton(page, 'Continue');
  await expect(getVisibleText(page, /waiting for approval/)).toBeVisible();
  await captureState(page, 'paywall', 'pending');

  await setDevControls(page, { billingResult: 'succeed' });
  const releaseRequests = await holdRequests(page, '**/billing/purchases');
  await pressButton(page, 'Continue');
  await captureState(page, 'paywall', 'loading');
  releaseRequests();
  await expect(getVisibleText(page, 'Welcome to Pro')).toBeVisible();
  await captureState(page, 'paywall', 'success');

  await pressButton(page, 'Done');
  await pressButton(page, 'Your plan');
  await expect(getVisibleText(page, '100 credits')).toBeVisible();
  await captureState(page, 'paywall', 'already-pro');
});
