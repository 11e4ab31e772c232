import { createChatGptExport } from '../../tests/fixtures/files';
import { createUrls } from '../../tests/support/serverRecords';
import { importFile } from '../support/capture';
import { openPopup, test } from '../support/extension';
import {
  expect,
  getVisibleText,
  openTab,
  pressButton,
  setDevControls,
  writeNote,
} from '../support/fixtures';
import { captureState } from '../support/gallery';
import { listTabUrls, openTabs } from '../support/tabs';
import { openRecorder, recordFor, stopRecording } from '../support/voice';

test('a new user’s first week', async ({ openApp, createAccount, launchExtension }) => {
  const page = await openApp(await createAccount());
  const extension = await launchExtension(null);

  await test.step('connect a browser', async () => {
    await pressButton(page, /^Connect your browser/);
    await pressButton(page, 'Show a pairing code');
    const popup = await openPopup(extension);
    await popup.getByLabel('Pairing code').fill(await page.getByTestId('pairing-code').innerText());
    await pressButton(popup, 'Connect');
    await expect(getVisibleText(page, /is connected/)).toBeVisible();
    await captureState(page, 'devices', 'connected');
    await pressButton(page, 'Back');
  });

  await test.step('import history and sort it into three contexts', async () => {
    await importFile(extension, createChatGptExport(6));
    for (const [index, name] of ['Northwind', 'Thesis', 'Hiring'].entries()) {
      await pressButton(page, 'Select items');
      await page.getByRole('checkbox').nth(index).click();
      await pressButton(page, 'Move selected items');
      await pressButton(page, 'New context');
      await page.getByLabel('Name').fill(name);
      await pressButton(page, 'Create context');
      await expect(page.getByRole('dialog')).toBeHidden();
    }
    await captureState(page, 'library', 'sorted');
  });

  await test.step('save, close and restore tabs', async () => {
    await openTabs(extension, createUrls(3));
    const popup = await openPopup(extension);
    await pressButton(popup, 'New session');
    await pressButton(popup, 'Confirm');
    await expect.poll(() => listTabUrls(extension)).toEqual([]);
    await popup.getByRole('tab', { name: 'Restore' }).click();
    await pressButton(popup, /^Restore /);
    await expect.poll(() => listTabUrls(extension)).toHaveLength(3);
  });

  await test.step('record a note', async () => {
    await openRecorder(page);
    await recordFor(page, 12);
    await stopRecording(page);
    await pressButton(page, 'Back');
  });

  await test.step('draft a client update', async () => {
    await openTab(page, 'Ask');
    await pressButton(page, 'Accept');
    await page.getByText('Client update').click();
    await pressButton(page, 'Send');
    await expect(page.getByRole('button', { name: 'Save as note' })).toBeVisible();
    await captureState(page, 'ask', 'client-update');
  });

  await test.step('work offline, then export', async () => {
    await openTab(page, 'Library');
    await setDevControls(page, { isOffline: true });
    await writeNote(page, 'Send the update on Friday');
    await setDevControls(page, { isOffline: false });
    await openTab(page, 'Settings');
    await pressButton(page, 'Export');
    const download = page.waitForEvent('download');
    await pressButton(page, 'Export as ZIP');
    expect((await download).suggestedFilename()).toMatch(/^carrel-export-.*\.zip$/);
  });
});
