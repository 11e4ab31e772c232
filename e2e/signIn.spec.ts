import {
  expect,
  getVisibleText,
  pressButton,
  relaunchApp,
  requestSignInCode,
  signInByEmail,
  test,
} from './support/fixtures';

test('check 1: a fresh account shows the empty state and no items', async ({ openApp, devApi }) => {
  const page = await openApp(null);

  await signInByEmail(page, devApi, 'fresh@example.com');

  await expect(
    getVisibleText(page, 'Save tabs from Safari, share a page, or record a note.'),
  ).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeHidden();
});

test('the mailed link signs in from a cold start', async ({ openApp, devApi }) => {
  const page = await openApp(null);
  const code = await requestSignInCode(page, devApi, 'link@example.com');

  await relaunchApp(page, { incomingLink: `carrel://sign-in?code=${code}` });

  await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible();
});

test('Apple sign-in opens the Library', async ({ openApp }) => {
  const page = await openApp(null);

  await pressButton(page, 'Sign in with Apple');

  await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible();
});

test('a server that never answers times out and keeps the user on Sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await page.route('**/auth/email', () => undefined);
  await page.getByLabel('Email', { exact: true }).fill('you@example.com');

  await pressButton(page, 'Email me a sign-in link');

  await expect(page.getByRole('alert')).toHaveText(/took too long/, { timeout: 30_000 });
});

test('one tap opens the demo library', async ({ openApp }) => {
  const page = await openApp(null, { isPanelHidden: false });

  await pressButton(page, 'Open the demo library');

  await expect(getVisibleText(page, 'Seat pricing for the pilot')).toBeVisible();
});
