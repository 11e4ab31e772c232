import type { Page } from '@playwright/test';

import { buildChatGptConversation, PRICING_CHAT } from '../../tests/fixtures/conversations';
import { BOOKMARKS_HTML, createChatGptExport, createFile } from '../../tests/fixtures/files';
import { pushContents, pushContext } from '../../tests/support/serverRecords';
import { chooseFile, holdLaterPushes, openImportPage, startImport } from '../support/capture';
import { test } from '../support/extension';
import { pressButton } from '../support/fixtures';
import { captureAllSizes, captureState } from '../support/gallery';
import { setServerReachable } from '../support/tabs';

const DESKTOP = { width: 1180, height: 820 };
const PHONE = { width: 390, height: 844 };

const SKIPPED_RECORDS = [
  { title: 'A very long title about enterprise pricing and procurement '.repeat(3) },
  { title: '価格戦略についての相談 🎯' },
  { title: 'خطة التسعير للربع الثالث' },
  { id: 'empty', title: 'New chat', mapping: {} },
];

/** The page opens in a desktop browser, or in Safari on a phone. */
async function captureImportState(page: Page, state: string) {
  for (const viewport of [PHONE, DESKTOP]) {
    await page.setViewportSize(viewport);
    await captureState(page, 'import', state);
  }
}

test('import: before a file is chosen', async ({ extension, launchExtension }) => {
  const unpaired = await openImportPage(await launchExtension(null));
  await unpaired.getByText('Connect this browser first').waitFor();
  await captureImportState(unpaired, 'unpaired');

  const page = await openImportPage(extension);
  await page.getByText('Claude', { exact: true }).click();
  await captureAllSizes(page, 'import', 'empty');

  await page.locator('main').dispatchEvent('dragover');
  await captureImportState(page, 'dragging');
  await page.locator('main').dispatchEvent('dragleave');

  const manifest = {
    data_files: [{ filename: 'conversations-000.zip', export_url: 'https://a.example/' }],
  };
  await chooseFile(page, createFile(manifest, 'manifest-2026-12-01.json'));
  await page.getByRole('alert').waitFor();
  await captureImportState(page, 'error');

  await extension.context.route('**/sync/pull*', () => undefined);
  await chooseFile(page, createChatGptExport(3));
  await page.getByText('Reading the file').waitFor();
  await captureImportState(page, 'loading');
});

test('import: a large export on the free plan', async ({ account, extension }) => {
  await pushContext(account.api, 'Northwind');
  const conversations = [...JSON.parse(await createChatGptExport(236).text()), ...SKIPPED_RECORDS];
  const page = await openImportPage(
    extension,
    createFile(conversations, 'chatgpt-export-2026-12-01.json'),
  );
  await page.getByLabel('Context').selectOption('Northwind');
  await captureAllSizes(page, 'import', 'over-limit');

  const releasePushes = await holdLaterPushes(extension);
  await startImport(page);
  await page.getByText('100 of 200').waitFor();
  await captureImportState(page, 'progress');

  releasePushes();
  await page.getByText('Import finished').waitFor();
  await page.getByText('Could not be read as a chat').click();
  await captureImportState(page, 'finished');
});

test('import: review, interruptions and a second run', async ({ account, extension }) => {
  const bookmarks = createFile(BOOKMARKS_HTML, 'bookmarks.html');
  const page = await openImportPage(extension, bookmarks);
  await page.getByText('Ready to import').waitFor();
  await captureImportState(page, 'filled');

  await setServerReachable(extension, false);
  await startImport(page);
  await page.getByText('Import interrupted').waitFor();
  await captureImportState(page, 'offline');

  await setServerReachable(extension, true);
  await pressButton(page, 'Continue');
  await startImport(page);
  await pressButton(page, 'Import another file');
  await chooseFile(page, bookmarks);
  await page.getByText('Nothing to import').waitFor();
  await captureImportState(page, 'unchanged');

  await pushContents(account.api, [
    { kind: 'updateAccount', changes: { chatFullTextSync: false } },
  ]);
  await pressButton(page, 'Choose another file');
  await chooseFile(
    page,
    createFile([buildChatGptConversation(PRICING_CHAT)], 'conversations.json'),
  );
  await page.getByText('Ready to import').waitFor();
  await captureImportState(page, 'titles-only');

  await extension.context.route(
    '**/sync/pull*',
    async (route) => {
      await pressButton(page, 'Cancel');
      await route.continue();
    },
    { times: 1 },
  );
  await startImport(page);
  await page.getByText('Import cancelled').waitFor();
  await captureImportState(page, 'cancelled');
});
