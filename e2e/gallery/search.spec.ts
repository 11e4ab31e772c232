import {
  expect,
  getVisibleText,
  holdRequests,
  openItem,
  openTab,
  pressButton,
  searchFor,
  setDevControls,
  test,
} from '../support/fixtures';
import { captureAllSizes, captureState } from '../support/gallery';

test('search', async ({ openApp, createAccount }) => {
  const page = await openApp(await createAccount({ withDemoLibrary: true }));
  await expect(getVisibleText(page, 'Vendor shortlist')).toBeVisible();
  await openTab(page, 'Search');
  await captureState(page, 'search', 'empty');

  await searchFor(page, 'annual disc');
  await expect(getVisibleText(page, /\d results/)).toBeVisible();
  await captureAllSizes(page, 'search', 'filled');
  await openItem(page, 'Seat pricing for the pilot');
  await expect(page.getByRole('button', { name: 'Copy code' })).toBeAttached();
  await captureState(page, 'chat', 'passage');
  await pressButton(page, 'Back');

  await searchFor(page, 'support terms');
  await openItem(page, 'Vendor shortlist');
  await expect(page.getByLabel('Title')).toBeVisible();
  await captureState(page, 'note', 'passage');
  await pressButton(page, 'Back');

  await searchFor(page, '');
  await captureState(page, 'search', 'recent');

  const releaseRequests = await holdRequests(page, '**/search');
  await searchFor(page, 'discuont');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureState(page, 'search', 'loading');
  releaseRequests();
  await expect(getVisibleText(page, /Did you mean/)).toBeVisible();
  await captureState(page, 'search', 'no-results');

  await page.route('**/search', (route) => route.fulfill({ status: 503 }));
  await searchFor(page, 'pilot');
  await expect(getVisibleText(page, /^Searching this device/)).toBeVisible();
  await captureState(page, 'search', 'error');

  await setDevControls(page, { isOffline: true });
  await searchFor(page, 'security');
  await expect(getVisibleText(page, /^Offline – searching/)).toBeVisible();
  await captureState(page, 'search', 'offline');
});
