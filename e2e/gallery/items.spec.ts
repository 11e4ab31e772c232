import { buildNote } from '../../tests/support/records';
import { pushContents } from '../../tests/support/serverRecords';
import {
  expect,
  getVisibleText,
  openItem,
  pressButton,
  searchFor,
  setDevControls,
  test,
} from '../support/fixtures';
import { captureAllSizes, captureState } from '../support/gallery';
import { pushLongContent } from './longContent';

test('chat', async ({ openApp, createAccount }) => {
  const page = await openApp(await createAccount({ withDemoLibrary: true, aiConsent: true }));
  await openItem(page, 'Seat pricing for the pilot');
  await expect(page.getByRole('button', { name: 'Copy code' })).toBeVisible();
  await captureState(page, 'chat', 'filled');

  await pressButton(page, 'Find in chat');
  await page.getByRole('searchbox', { name: 'Find in chat' }).fill('annual');
  await expect(getVisibleText(page, /Message 1 of/)).toBeVisible();
  await captureState(page, 'chat', 'find');
  await pressButton(page, 'More');
  await captureState(page, 'chat', 'menu');
  await pressButton(page, 'Rename');
  await captureState(page, 'chat', 'rename');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Back');

  await page.setViewportSize({ width: 1180, height: 820 });
  await openItem(page, 'Seat pricing for the pilot');
  await expect(page.getByRole('button', { name: 'Copy code' })).toBeVisible();
  await captureAllSizes(page, 'chat', 'open');
});

test('session, note and bookmark', async ({ openApp, createAccount }) => {
  const page = await openApp(await createAccount({ withDemoLibrary: true }));
  await openItem(page, 'Pricing research');
  await expect(page.getByRole('link').first()).toBeVisible();
  await captureAllSizes(page, 'session', 'filled');
  await pressButton(page, 'Options for Plans and pricing');
  await captureState(page, 'session', 'tab-menu');
  await page.keyboard.press('Escape');
  await pressButton(page, /^Restore/);
  await pressButton(page, 'Skip this tab');
  await expect(page.getByRole('button', { name: 'Start again' })).toBeVisible();
  await captureState(page, 'session', 'restore');
  await page.keyboard.press('Escape');
  await pressButton(page, /^Context:/);
  await captureState(page, 'session', 'move');
  await pressButton(page, 'New context');
  await captureState(page, 'contexts', 'new');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Back');

  await openItem(page, 'Vendor shortlist');
  await expect(getVisibleText(page, 'Saved')).toBeVisible();
  await captureAllSizes(page, 'note', 'filled');
  await pressButton(page, 'Back');

  await page.getByRole('radio', { name: 'Bookmarks' }).click();
  await openItem(page, 'Measuring recall');
  await expect(page.getByRole('button', { name: 'Open page' })).toBeVisible();
  await captureAllSizes(page, 'bookmark', 'filled');
  await pressButton(page, 'More');
  await pressButton(page, 'Edit');
  await page.getByLabel('Address').fill('not an address');
  await pressButton(page, 'Save');
  await captureState(page, 'bookmark', 'error');
});

test('items, offline', async ({ openApp, createAccount }) => {
  const page = await openApp(await createAccount({ withDemoLibrary: true }));
  await expect(getVisibleText(page, 'Vendor shortlist')).toBeVisible();
  await setDevControls(page, { isOffline: true });

  for (const [title, screen] of [
    ['Seat pricing for the pilot', 'chat'],
    ['Pricing research', 'session'],
    ['Measuring recall', 'bookmark'],
  ] as const) {
    await openItem(page, title);
    await expect(page.getByRole('button', { name: 'More' })).toBeVisible();
    await captureState(page, screen, 'offline');
    await pressButton(page, 'Back');
  }
});

test('long content', async ({ openApp, createAccount }) => {
  const account = await createAccount({ aiConsent: true });
  await pushLongContent(account.api);
  const page = await openApp(account);
  await expect(getVisibleText(page, 'Link-only chat')).toBeVisible();
  await captureState(page, 'library', 'long');

  for (const [title, screen, state] of [
    ['Session: A', 'session', 'long'],
    ['Link-only chat', 'chat', 'link-only'],
    ['Note: A', 'note', 'long'],
    ['ملاحظات', 'note', 'arabic'],
    ['Chat: A', 'chat', 'long'],
  ] as const) {
    if (title !== 'Session: A') await pressButton(page, 'Back');
    await openItem(page, title);
    await expect(page.getByRole('button', { name: 'More' })).toBeVisible();
    await captureState(page, screen, state);
  }
  await getVisibleText(page, 'Revenue chart').scrollIntoViewIfNeeded();
  await captureState(page, 'chat', 'markdown');

  await pressButton(page, 'Back');
  await searchFor(page, 'tender');
  await expect(getVisibleText(page, /\d results/)).toBeVisible();
  await captureState(page, 'search', 'long');
  await openItem(page, 'Bookmark: A');
  await expect(page.getByRole('button', { name: 'Open page' })).toBeVisible();
  await captureState(page, 'bookmark', 'long');
});

test('conflict', async ({ openApp, createAccount }) => {
  const account = await createAccount();
  const item = buildNote({ title: 'Vendor shortlist', body: 'Contoso, Fabrikam and Tailspin.' });
  const edits = ['Decide by Friday.', 'Tailspin still owes us the security report.'].map(
    (line) => ({
      kind: 'updateItem' as const,
      itemId: item.id,
      baseValues: { body: item.body },
      changes: { body: `${item.body}\n${line}` },
    }),
  );
  await pushContents(account.api, [{ kind: 'createItem', item }, ...edits]);
  const page = await openApp(account);
  await expect(getVisibleText(page, 'Conflict copy').last()).toBeVisible();
  await captureState(page, 'library', 'conflict');

  await pressButton(page, 'Compare');
  await expect(getVisibleText(page, 'Two versions')).toBeVisible();
  await captureState(page, 'conflict', 'filled');
});
