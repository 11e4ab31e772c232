import {
  expect,
  getVisibleText,
  holdRequests,
  pressButton,
  setDevControls,
  test,
} from '../support/fixtures';
import { captureAllSizes, captureState } from '../support/gallery';

test('sign-in', async ({ openApp }) => {
  const page = await openApp(null, { isOffline: true });
  const emailField = page.getByLabel('Email', { exact: true });
  await expect(emailField).toBeVisible();
  await captureAllSizes(page, 'sign-in', 'empty');

  await emailField.fill('you@example.com');
  await pressButton(page, 'Email me a sign-in link');
  await expect(getVisibleText(page, /could not be reached/)).toBeVisible();
  await captureState(page, 'sign-in', 'offline');

  await setDevControls(page, { isOffline: false });
  const releaseRequests = await holdRequests(page, '**/auth/email');
  await pressButton(page, 'Email me a sign-in link');
  await captureState(page, 'sign-in', 'loading');

  releaseRequests();
  await expect(getVisibleText(page, 'Check your email')).toBeVisible();
  await captureState(page, 'sign-in', 'code');

  await page.getByLabel('Code').fill('AAAA-AAAA');
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'sign-in', 'error');
});

test('dev panel', async ({ openApp }) => {
  const page = await openApp(null, { isPanelHidden: false, isPanelOpen: true });
  await expect(getVisibleText(page, 'Dev panel')).toBeVisible();
  await captureState(page, 'dev-panel', 'open');
});
