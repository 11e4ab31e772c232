import { SHARE_LINK } from '../../dev/controls';
import { expect, getVisibleText, pressButton, setDevControls, test } from '../support/fixtures';
import { captureAllSizes, captureState } from '../support/gallery';

test('share', async ({ openApp, createAccount }) => {
  const incomingShare = 'What teams spend on tools https://research.example/tool-budgets';
  const page = await openApp(await createAccount({ withDemoLibrary: true }), { incomingShare });
  await page.getByRole('radio', { name: 'Northwind' }).click();
  await captureAllSizes(page, 'share', 'bookmark');
  await pressButton(page, 'Save bookmark');
  await expect(page.getByRole('dialog')).toBeHidden();

  await setDevControls(page, { incomingShare, incomingLink: SHARE_LINK });
  await expect(getVisibleText(page, /Already bookmarked/)).toBeVisible();
  await expect(getVisibleText(page, 'Saved to your library')).toBeHidden();
  await captureState(page, 'share', 'duplicate');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();

  await setDevControls(page, {
    incomingShare:
      'Renewal checklist\nAgree the seat count first, then ask for the annual discount.',
    incomingLink: SHARE_LINK,
  });
  await expect(page.getByRole('button', { name: 'Save note' })).toBeVisible();
  await captureState(page, 'share', 'note');
  await pressButton(page, 'Save note');
  await expect(page.getByRole('dialog')).toBeHidden();

  await setDevControls(page, {
    incomingShare: `${'Supplier comparison 供应商比较 📦 '.repeat(6)}https://research.example/${'tenders/'.repeat(30)}`,
    incomingLink: SHARE_LINK,
  });
  await expect(page.getByRole('dialog')).toBeVisible();
  await expect(getVisibleText(page, 'Saved to your library')).toBeHidden();
  await captureState(page, 'share', 'long');
});
