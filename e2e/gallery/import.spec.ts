import { buildChatGptConversation, PRICING_CHAT } from '../../tests/fixtures/conversations';
import { BOOKMARKS_HTML, createChatGptExport, createFile } from '../../tests/fixtures/files';
import { pushContents, pushContext } from '../../tests/support/serverRecords';
import { chooseFile, holdLaterPushes, openImportPage, startImport } from '../support/capture';
import { test } from '../support/extension';
import { pressButton } from '../support/fixtures';
import { captureAllSizes, captureState } from '../support/gallery';
import { setServerReachable } from '../support/tabs';

const DESKTOP = { width: 1180, height: 820 };

const SKIPPED_RECORDS = [
  { title: 'A very long title about enterprise pricing and procurement '.repeat(3) },
  { title: '価格戦略についての相談 🎯' },
  { title: 'خطة التسعير للربع الثالث' },
  { id: 'empty', title: 'New chat', mapping: {} },
];

test('import: before a file is chosen', async ({ extension, launchExtension }) => {
  const unpaired = await openImportPage(await launchExtension(null));
  await unpaired.setViewportSize(DESKTOP);
  await unpaired.getByText('Connect this browser first').waitFor();
  await captureState(unpaired, 'import', 'unpaired');

  const page = await openImportPage(extension);
  await page.getByText('Claude', { exact: true }).click();
  await captureAllSizes(page, 'import', 'empty');

  await page.setViewportSize(DESKTOP);
  await page.locator('main').dispatchEvent('dragover');
  await captureState(page, 'import', 'dragging');
  await page.locator('main').dispatchEvent('dragleave');

  const manifest = {
    data_files: [{ filename: 'conversations-000.zip', export_url: 'https://a.example/' }],
  };
  await chooseFile(page, createFile(manifest, 'manifest-2026-12-01.json'));
  await page.getByRole('alert').waitFor();
  await captureState(page, 'import', 'error');

  await extension.context.route('**/sync/pull*', () => undefined);
  await chooseFile(page, createChatGptExport(3));
  await page.getByText('Reading the file').waitFor();
  await captureState(page, 'import', 'loading');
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

  await page.setViewportSize(DESKTOP);
  const releasePushes = await holdLaterPushes(extension);
  await startImport(page);
  await page.getByText('100 of 200').waitFor();
  await captureState(page, 'import', 'progress');

  releasePushes();
  await page.getByText('Import finished').waitFor();
  await page.getByText('Could not be read as a chat').click();
  await captureState(page, 'import', 'finished');
});

test('import: review, interruptions and a second run', async ({ account, extension }) => {
  const bookmarks = createFile(BOOKMARKS_HTML, 'bookmarks.html');
  const page = await openImportPage(extension, bookmarks);
  await page.setViewportSize(DESKTOP);
  await page.getByText('Ready to import').waitFor();
  await captureState(page, 'import', 'filled');

  await setServerReachable(extension, false);
  await startImport(page);
  await page.getByText('Import interrupted').waitFor();
  await captureState(page, 'import', 'offline');

  await setServerReachable(extension, true);
  await pressButton(page, 'Continue');
  await startImport(page);
  await pressButton(page, 'Import another file');
  await chooseFile(page, bookmarks);
  await page.getByText('Nothing to import').waitFor();
  await captureState(page, 'import', 'unchanged');

  await pushContents(account.api, [
    { kind: 'updateAccount', changes: { chatFullTextSync: false } },
  ]);
  await pressButton(page, 'Choose another file');
  await chooseFile(
    page,
    createFile([buildChatGptConversation(PRICING_CHAT)], 'conversations.json'),
  );
  await page.getByText('Ready to import').waitFor();
  await captureState(page, 'import', 'titles-only');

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
  await captureState(page, 'import', 'cancelled');
});
