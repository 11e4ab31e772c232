import {
  expect,
  getVisibleText,
  openItem,
  openTab,
  pressButton,
  searchFor,
  test,
} from '../support/fixtures';
import { captureState } from '../support/gallery';

test('list and detail side by side', async ({ openApp, createAccount }) => {
  const page = await openApp(
    await createAccount({ email: 'tablet@example.com', withDemoLibrary: true, aiConsent: true }),
  );
  await page.setViewportSize({ width: 1180, height: 820 });

  for (const [title, screen] of [
    ['Pricing research', 'session'],
    ['After the budget call', 'voice'],
    ['Vendor shortlist', 'note'],
  ] as const) {
    await openItem(page, title);
    await expect(page.getByRole('button', { name: 'More' })).toBeVisible();
    await captureState(page, screen, 'split');
  }

  await searchFor(page, 'annual disc');
  await expect(getVisibleText(page, /\d results/)).toBeVisible();
  await openItem(page, 'Seat pricing for the pilot');
  await expect(page.getByRole('button', { name: 'Copy code' })).toBeAttached();
  await captureState(page, 'search', 'split');

  await openTab(page, 'Settings');
  await pressButton(page, /^Browsers and devices/);
  await expect(getVisibleText(page, 'This device').last()).toBeVisible();
  await captureState(page, 'settings', 'split');
});
