import { expect, getVisibleText, pressButton, test } from '../support/fixtures';
import { captureAllSizes, captureState } from '../support/gallery';

test('sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(page.getByLabel('Email', { exact: true })).toBeVisible();
  await captureState(page, 'sign-in', 'empty');
});

test('library', async ({ openApp, createAccount }) => {
  const page = await openApp(await createAccount({ withDemoLibrary: true }));
  await expect(getVisibleText(page, 'Vendor shortlist')).toBeVisible();
  await captureAllSizes(page, 'library', 'filled');
  await pressButton(page, 'Add');
  await captureState(page, 'library', 'add');
  await page.keyboard.press('Escape');
  await pressButton(page, /^Vendor shortlist/);
  await captureState(page, 'note', 'filled');
});
