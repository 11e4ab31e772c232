import type { Page } from '@playwright/test';

import {
  expect,
  getVisibleText,
  pressButton,
  setDevControls,
  test,
  type TestAccount,
} from '../support/fixtures';
import { captureAllSizes, captureState } from '../support/gallery';
import { failAudioRequests, openRecorder, recordFor, stopRecording } from '../support/voice';

async function captureWhenShown(page: Page, text: string | RegExp, screen: string, state: string) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureState(page, screen, state);
}

function pushVoiceNote(account: TestAccount, fields: { title: string; transcript: string }) {
  const now = new Date().toISOString();
  const times = { createdAt: now, updatedAt: now };
  const audio = { durationSec: 4_000, uploadState: 'pending' };
  const item = { id: crypto.randomUUID(), type: 'voice', ...times, ...audio, ...fields };
  const mutation = { mutationId: crypto.randomUUID(), kind: 'createItem', updatedAt: now, item };
  return account.api.post('/sync/push', { mutations: [mutation] });
}

test('recorder', async ({ openApp, createAccount }) => {
  const page = await openApp(await createAccount({ withDemoLibrary: true }));
  await openRecorder(page);
  await captureWhenShown(page, 'New voice note', 'recorder', 'empty');
  await pressButton(page, /^Context: No context/);
  await page.getByRole('radio', { name: 'Northwind' }).click();

  await recordFor(page, 7);
  await captureState(page, 'recorder', 'recording');
  await pressButton(page, 'Pause');
  await captureAllSizes(page, 'recorder', 'paused');
  await pressButton(page, 'Discard');
  await captureWhenShown(page, 'Discard this recording?', 'recorder', 'discard');
  await pressButton(page, 'Keep it');

  await recordFor(page, 1, 'Resume');
  await setDevControls(page, { microphone: 'inCall' });
  await captureWhenShown(page, /^Paused by a call/, 'recorder', 'interrupted');
  await setDevControls(page, { microphone: 'granted', storage: 'full' });
  await pressButton(page, 'Resume');
  await captureWhenShown(page, /out of storage/, 'recorder', 'low-storage');
  await pressButton(page, 'Stop');
  await captureWhenShown(page, 'Save again', 'recorder', 'error');
});

test('recorder permissions and upload states', async ({ openApp, createAccount }) => {
  const page = await openApp(await createAccount(), { microphone: 'denied' });
  await openRecorder(page);
  await pressButton(page, 'Record');
  await captureWhenShown(page, 'Open Settings', 'recorder', 'microphone-denied');

  await setDevControls(page, { microphone: 'granted', speech: 'speechDenied' });
  await recordFor(page, 5, 'Try again');
  await captureState(page, 'recorder', 'speech-denied');
  for (const [speech, state] of [
    ['speechUnsupported', 'speech-unsupported'],
    ['languageMissing', 'language-missing'],
  ] as const) {
    await pressButton(page, 'Pause');
    await setDevControls(page, { speech });
    await recordFor(page, 1, 'Resume');
    await captureState(page, 'recorder', state);
  }

  await setDevControls(page, { isOffline: true });
  await stopRecording(page);
  await captureWhenShown(page, /waiting to upload/, 'voice', 'no-transcript');
  await failAudioRequests(page);
  await setDevControls(page, { isOffline: false });
  await captureWhenShown(page, /^Upload failed/, 'voice', 'upload-failed');
  await page.route('**/media/*', () => undefined);
  await pressButton(page, 'Retry');
  await captureWhenShown(page, 'Uploading audio…', 'voice', 'uploading');
});

test('voice note', async ({ openApp, createAccount }) => {
  const page = await openApp(await createAccount({ withDemoLibrary: true, aiConsent: true }));
  await pressButton(page, /^After the budget call/);
  await captureWhenShown(page, /downloads when you play/, 'voice', 'not-downloaded');

  await setDevControls(page, { isOffline: true });
  await pressButton(page, 'Play');
  await captureWhenShown(page, 'Try again', 'voice', 'offline');
  await setDevControls(page, { isOffline: false });
  await page.route('**/media/*', () => undefined, { times: 1 });
  await pressButton(page, 'Play');
  await captureState(page, 'voice', 'loading');

  await pressButton(page, 'Pause');
  await pressButton(page, 'Play');
  await expect(getVisibleText(page, 'Audio uploaded')).toBeVisible();
  await pressButton(page, 'Pause');
  await page.getByRole('slider', { name: 'Position' }).click({ position: { x: 75, y: 16 } });
  await captureAllSizes(page, 'voice', 'filled');
  await pressButton(page, 'Edit transcript');
  await captureWhenShown(page, 'Save', 'voice', 'editing');
});

test('voice note summary and long content', async ({ openApp, createAccount }) => {
  const account = await createAccount({ aiConsent: true, monthlyCredits: 0 });
  await pushVoiceNote(account, {
    title: `Long ${'quarterly planning review 四半期の計画 🎙️ '.repeat(5)}`,
    transcript:
      'The pilot starts in March. 予算は承認されました。 تمت الموافقة على الميزانية. '.repeat(40),
  });
  const page = await openApp(account);
  await pressButton(page, /^Long/);
  await captureWhenShown(page, /has not been uploaded/, 'voice', 'long');

  await pressButton(page, 'Summarise');
  await captureWhenShown(page, 'Get credits', 'voice', 'no-credits');
  await page.route('**/summarise', () => undefined);
  await pressButton(page, 'Summarise');
  await captureWhenShown(page, 'Reading the transcript…', 'voice', 'summarising');
});
