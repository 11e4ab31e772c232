import { SHARE_LINK } from '../dev/controls';
import { pullItems, pushContext } from '../tests/support/serverRecords';
import {
  expect,
  getItemCard,
  getVisibleText,
  pressButton,
  relaunchApp,
  setDevControls,
  test,
} from './support/fixtures';

const SHARED_URL = 'https://example.com/leases';

test('T7: a URL shared offline syncs exactly once after the app is killed', async ({
  openApp,
  createAccount,
}) => {
  const account = await createAccount();
  const page = await openApp(account, { isOffline: true, incomingShare: SHARED_URL });
  await expect(page.getByRole('dialog', { name: 'Save to Carrel' })).toBeVisible();
  await relaunchApp(page, { isOffline: true });
  await pressButton(page, 'Save bookmark');
  await expect(page.getByRole('dialog')).toBeHidden();

  await relaunchApp(page);

  await expect.poll(() => pullItems(account.api, 'bookmark')).toMatchObject([{ url: SHARED_URL }]);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('T8: a shared URL with words becomes a titled bookmark in the chosen context', async ({
  openApp,
  createAccount,
}) => {
  const account = await createAccount();
  const context = await pushContext(account.api, 'Thesis');
  const page = await openApp(account, { incomingShare: `${SHARED_URL} Office leases` });

  await page.getByRole('radio', { name: 'Thesis' }).click();
  await pressButton(page, 'Save bookmark');

  await expect
    .poll(() => pullItems(account.api, 'bookmark'))
    .toMatchObject([{ title: 'Office leases', contextId: context.id }]);
});

test('text shared while signed out is saved as a note after sign-in', async ({ openApp }) => {
  const page = await openApp(null, { incomingShare: 'Ask about the pilot discount' });
  await expect(getVisibleText(page, 'Sign in to save what you shared.')).toBeVisible();

  await pressButton(page, 'Sign in with Apple');
  await pressButton(page, 'Save note');

  await expect(getItemCard(page, 'Ask about the pilot discount')).toBeVisible();
});

test('sharing a bookmarked URL says so', async ({ openApp, createAccount }) => {
  const page = await openApp(await createAccount(), { incomingShare: SHARED_URL });
  await pressButton(page, 'Save bookmark');
  await expect(page.getByRole('dialog')).toBeHidden();

  await setDevControls(page, {
    incomingShare: `${SHARED_URL}?utm_source=mail`,
    incomingLink: SHARE_LINK,
  });

  await expect(getVisibleText(page, /Already bookmarked/)).toBeVisible();
});
