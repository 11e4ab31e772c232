import { pushTabSession } from '../../tests/support/serverRecords';
import { expect, getVisibleText, openItem, relaunchApp, test } from '../support/fixtures';
import { captureState } from '../support/gallery';

const FAILING_WORKER = `self.onmessage = ({ ports: [port] }) => port.postMessage({ errorMessage: 'disk I/O error' });`;

test('library, sync error', async ({ openApp, createAccount }) => {
  const page = await openApp(await createAccount({ withDemoLibrary: true }));
  await expect(getVisibleText(page, 'Vendor shortlist')).toBeVisible();
  // This state logs a warning by design.
  page.removeAllListeners('console');
  await page.route('**/sync/pull*', (route) => route.fulfill({ status: 400 }));

  await relaunchApp(page);

  await expect(getVisibleText(page, /Sync did not finish/)).toBeVisible();
  await captureState(page, 'library', 'sync-error');
});

test('library, database error', async ({ openApp, createAccount }) => {
  const page = await openApp(await createAccount());
  await page
    .context()
    .route('**/databaseWorker.mjs', (route) =>
      route.fulfill({ contentType: 'text/javascript', body: FAILING_WORKER }),
    );

  await relaunchApp(page);

  await expect(getVisibleText(page, 'Your library did not open')).toBeVisible();
  await captureState(page, 'library', 'error');
});

test('session, empty', async ({ openApp, createAccount }) => {
  const account = await createAccount();
  await pushTabSession(account.api, [], { title: 'Read and cleared' });
  const page = await openApp(account);

  await openItem(page, 'Read and cleared');

  await expect(getVisibleText(page, /Every tab was removed/)).toBeVisible();
  await captureState(page, 'session', 'empty');
});
