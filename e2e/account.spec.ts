import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { buildNote } from '../tests/support/records';
import { pullItems, pushItems } from '../tests/support/serverRecords';
import {
  expect,
  getItemCard,
  getVisibleText,
  openTab,
  pressButton,
  relaunchApp,
  setDevControls,
  signInByEmail,
  test,
  writeNote,
  type TestAccount,
} from './support/fixtures';

async function getServerAccount({ api }: TestAccount) {
  return (await api.get('/account')).data;
}

async function buyPro(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Upgrade');
  await pressButton(page, 'Continue');
}

async function signOutKeepingNote(page: Page, body: string) {
  await writeNote(page, body);
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await expect(getVisibleText(page, /only copy of 1 unsynced item/)).toBeVisible();
  await pressButton(page, 'Keep and sign out');
  await expect(page.getByLabel('Email', { exact: true })).toBeVisible();
  await setDevControls(page, { isOffline: false });
}

test('check 10: buying Pro enables the weekly backup switch', async ({
  openApp,
  createAccount,
}) => {
  const page = await openApp(await createAccount());
  const backupSwitch = page.getByRole('switch', { name: 'Weekly Safari backup' });
  await openTab(page, 'Settings');
  await expect(backupSwitch).toBeDisabled();

  await buyPro(page);
  await pressButton(page, 'Done');

  await expect(backupSwitch).toBeEnabled();
});

test('a purchase made offline is recorded after a restart', async ({ openApp, createAccount }) => {
  const account = await createAccount();
  const page = await openApp(account, { isOffline: true });
  await buyPro(page);
  await expect(getVisibleText(page, /Your purchase is safe/)).toBeVisible();

  await relaunchApp(page);

  await expect.poll(() => getServerAccount(account)).toMatchObject({ plan: 'pro' });
});

test('consent withdrawn offline applies at once and reaches the server later', async ({
  openApp,
  createAccount,
}) => {
  const account = await createAccount({ aiConsent: true });
  const page = await openApp(account, { isOffline: true });
  const consentSwitch = page.getByRole('switch', { name: 'AI features' });
  await openTab(page, 'Settings');

  await consentSwitch.click();
  await expect(consentSwitch).not.toBeChecked();
  await setDevControls(page, { isOffline: false });

  await expect.poll(() => getServerAccount(account)).toMatchObject({ aiConsent: false });
});

test('a note kept at sign-out syncs at the next sign-in', async ({
  openApp,
  createAccount,
  devApi,
}) => {
  const account = await createAccount();
  const page = await openApp(account, { isOffline: true });
  await signOutKeepingNote(page, 'Not synced yet');

  await signInByEmail(page, devApi, account.email);

  await expect
    .poll(() => pullItems(account.api, 'note'))
    .toMatchObject([{ body: 'Not synced yet' }]);
});

test('a note kept at sign-out never reaches another account', async ({
  openApp,
  createAccount,
  devApi,
}) => {
  const otherAccount = await createAccount();
  const page = await openApp(await createAccount(), { isOffline: true });
  await signOutKeepingNote(page, 'Private to the first account');

  await signInByEmail(page, devApi, otherAccount.email);

  await expect(getVisibleText(page, 'Start your library')).toBeVisible();
  expect(await pullItems(otherAccount.api, 'note')).toEqual([]);
});

test('a removed device is asked to sign in again', async ({ openApp, createAccount }) => {
  const account = await createAccount();
  const removedDevice = await openApp(account);
  const page = await openApp(account);
  await openTab(page, 'Settings');
  await pressButton(page, /^Browsers and devices/);

  await pressButton(page, 'Remove iPhone');
  await pressButton(page, 'Remove');

  await expect(getVisibleText(removedDevice, /nothing was erased/)).toBeVisible();
});

test('deleting the account erases the library on another device', async ({
  openApp,
  createAccount,
}) => {
  const account = await createAccount();
  await pushItems(account.api, [buildNote({ title: 'Soon gone' })]);
  const otherDevice = await openApp(account);
  await expect(getItemCard(otherDevice, 'Soon gone')).toBeVisible();
  const credentials = await otherDevice.evaluate(() => ({ ...localStorage }));
  const page = await openApp(account);
  await openTab(page, 'Settings');
  await pressButton(page, 'Delete account');

  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete my account');

  await expect(getVisibleText(otherDevice, /Your account was deleted/)).toBeVisible();
  // With its credentials put back, the device would show offline whatever it had kept.
  await otherDevice.evaluate((values) => Object.assign(localStorage, values), credentials);
  await relaunchApp(otherDevice, { isOffline: true });
  await expect(getVisibleText(otherDevice, 'Start your library')).toBeVisible();
});

test('Export hands over a ZIP with a file for each item', async ({ openApp, createAccount }) => {
  const account = await createAccount();
  await pushItems(account.api, [buildNote({ title: 'Vendor shortlist' })]);
  const page = await openApp(account);
  await openTab(page, 'Settings');
  await pressButton(page, 'Export');
  const download = page.waitForEvent('download');

  await pressButton(page, 'Export as ZIP');

  expect(readFileSync(await (await download).path(), 'latin1')).toMatch(/Vendor shortlist.*\.md/);
});

test('the chosen theme is remembered', async ({ openApp, createAccount }) => {
  const page = await openApp(await createAccount());
  await openTab(page, 'Settings');
  await pressButton(page, /^Theme/);
  await page.getByRole('radio', { name: 'Dark' }).click();

  await relaunchApp(page);

  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(36, 36, 36)');
});
