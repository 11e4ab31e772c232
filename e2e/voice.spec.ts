import type { Page } from '@playwright/test';

import { pullItems } from '../tests/support/serverRecords';
import {
  expect,
  getVisibleText,
  openTab,
  pressButton,
  setDevControls,
  test,
} from './support/fixtures';
import { failAudioRequests, openRecorder, recordFor, stopRecording } from './support/voice';

const TITLE = /^They can sign in March if security/;

async function getSliderSeconds(page: Page, attribute: 'aria-valuenow' | 'aria-valuemax') {
  return Number(await page.getByRole('slider', { name: 'Position' }).getAttribute(attribute));
}

function countAudioFiles(page: Page) {
  return page.evaluate(async () => (await (await caches.open('audio')).keys()).length);
}

test('check 8: a recording is transcribed live, saved, and found by a spoken word', async ({
  openApp,
  createAccount,
}) => {
  const page = await openApp(await createAccount());
  await openRecorder(page);

  await recordFor(page, 20);
  await expect(getVisibleText(page, /insurance certificate/)).toBeVisible();
  await stopRecording(page);
  expect(await getSliderSeconds(page, 'aria-valuemax')).toBeGreaterThanOrEqual(20);
  await pressButton(page, 'Back');
  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill('insurance');

  await expect(page.getByRole('button', { name: TITLE })).toContainText('insurance');
});

test('another device downloads a recording on first play', async ({ openApp, createAccount }) => {
  const account = await createAccount();
  const page = await openApp(account);
  await openRecorder(page);
  await recordFor(page, 8);
  await stopRecording(page);
  await expect(getVisibleText(page, 'Audio uploaded')).toBeVisible();

  const otherPage = await openApp(account);
  await pressButton(otherPage, TITLE);
  await pressButton(otherPage, 'Play');

  await expect.poll(() => getSliderSeconds(otherPage, 'aria-valuenow')).toBeGreaterThan(0);
});

test('V3: after a kill the note has its transcript and audio', async ({
  openApp,
  createAccount,
}) => {
  const account = await createAccount();
  const page = await openApp(account);
  await openRecorder(page);
  await recordFor(page, 10);
  // The clock ran ahead of the writes that it started.
  await expect
    .poll(() => pullItems(account.api, 'voice'))
    .toMatchObject([{ transcript: expect.stringContaining('the end of February') }]);

  await page.reload();
  await pressButton(page, TITLE);
  await pressButton(page, 'Play');

  await expect(getVisibleText(page, /the end of February/)).toBeVisible();
  await expect.poll(() => getSliderSeconds(page, 'aria-valuenow')).toBeGreaterThan(0);
});

test('a recording made offline uploads after reconnecting', async ({ openApp, createAccount }) => {
  const page = await openApp(await createAccount());
  await openRecorder(page);
  await setDevControls(page, { isOffline: true });
  await recordFor(page, 3);
  await stopRecording(page);
  await expect(getVisibleText(page, /waiting to upload/)).toBeVisible();

  await setDevControls(page, { isOffline: false });

  await expect(getVisibleText(page, 'Audio uploaded')).toBeVisible();
});

test('a failed upload is kept across a restart, and Retry sends it', async ({
  openApp,
  createAccount,
}) => {
  const page = await openApp(await createAccount());
  await failAudioRequests(page);
  await openRecorder(page);
  await recordFor(page, 5);
  await stopRecording(page);
  await expect(getVisibleText(page, /^Upload failed/)).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await pressButton(page, TITLE);
  await pressButton(page, 'Retry');

  await expect(getVisibleText(page, 'Audio uploaded')).toBeVisible();
});

test('a purge on another device deletes the audio here', async ({ openApp, createAccount }) => {
  const account = await createAccount();
  const page = await openApp(account);
  await openRecorder(page);
  await recordFor(page, 3);
  await stopRecording(page);
  await expect(getVisibleText(page, 'Audio uploaded')).toBeVisible();
  const [{ id: itemId }] = (await account.api.get('/sync/pull?since=0')).data.items;

  await account.api.post('/sync/push', {
    mutations: ['deleteItem', 'purgeItem'].map((kind) => ({
      kind,
      itemId,
      mutationId: crypto.randomUUID(),
      updatedAt: new Date().toISOString(),
    })),
  });

  await expect.poll(() => countAudioFiles(page)).toBe(0);
});

test('Summarise stores a summary for 1 credit', async ({ openApp, createAccount }) => {
  const account = await createAccount({
    withDemoLibrary: true,
    aiConsent: true,
    monthlyCredits: 5,
  });
  const page = await openApp(account);
  await pressButton(page, /^Debrief, second candidate/);

  await pressButton(page, 'Summarise');

  await expect(page.getByRole('heading', { name: 'Summary' })).toBeVisible();
  await expect
    .poll(async () => (await account.api.get('/account')).data.credits.monthlyRemaining)
    .toBe(4);
});
