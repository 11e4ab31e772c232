import type { Page } from '@playwright/test';

import { expect, getVisibleText, pressButton } from './fixtures';

/** Opens the recorder on a page whose clock a test can advance with `page.clock.runFor`. */
export async function openRecorder(page: Page) {
  await page.clock.install();
  await page.reload();
  await pressButton(page, 'Add');
  await pressButton(page, 'Record voice');
}

export async function recordFor(page: Page, seconds: number, buttonName = 'Record') {
  await pressButton(page, buttonName);
  await expect(getVisibleText(page, /^Recording · /)).toBeVisible();
  await page.clock.runFor(seconds * 1000);
}

export async function stopRecording(page: Page) {
  await pressButton(page, 'Stop');
  await expect(page.getByRole('heading', { name: 'Transcript' })).toBeVisible();
}

export function failAudioRequests(page: Page) {
  return page.route('**/media/*', (route) => route.abort());
}
