import { buildChat, buildNote, buildTurns } from '../tests/support/records';
import {
  fillFreeAccount,
  pullItems,
  pushContents,
  pushContext,
  pushItems,
} from '../tests/support/serverRecords';
import {
  expect,
  getItemCard,
  getVisibleText,
  openItem,
  openTab,
  pressButton,
  relaunchApp,
  searchFor,
  setDevControls,
  test,
  writeNote,
} from './support/fixtures';

test('check 9: a note written offline stays local, then reaches another device', async ({
  openApp,
  createAccount,
}) => {
  const account = await createAccount();
  const phone = await openApp(account, { isOffline: true });
  const otherDevice = await openApp(account);

  await writeNote(phone, 'Written in the air');
  await expect(
    getItemCard(phone, 'Written in the air').getByLabel('Waiting to sync'),
  ).toBeVisible();
  await expect(getVisibleText(phone, 'Offline – changes will sync')).toBeVisible();
  await setDevControls(phone, { isOffline: false });

  await expect(getItemCard(otherDevice, 'Written in the air')).toBeVisible();
  await expect(phone.getByLabel('Waiting to sync')).toBeHidden();
});

test('check 12: a deleted item is not found by its title', async ({ openApp, createAccount }) => {
  const account = await createAccount();
  await pushItems(account.api, [buildNote({ title: 'Walrus budget', body: 'Draft' })]);
  const page = await openApp(account);
  await openItem(page, 'Walrus budget');
  await pressButton(page, 'More');
  await pressButton(page, 'Delete');

  await searchFor(page, 'Walrus budget');

  await expect(getVisibleText(page, 'No results')).toBeVisible();
});

test('autosaved text survives the app being killed while offline', async ({
  openApp,
  createAccount,
}) => {
  const page = await openApp(await createAccount(), { isOffline: true });
  await pressButton(page, 'Add');
  await pressButton(page, 'New note');
  await page.getByLabel('Note', { exact: true }).fill('Half a thought');
  await expect(getVisibleText(page, 'Saved on this device')).toBeVisible();

  await relaunchApp(page, { isOffline: true });

  await expect(getItemCard(page, 'Half a thought')).toBeVisible();
});

test('Undo brings back an item that was swiped away', async ({ openApp, createAccount }) => {
  const account = await createAccount();
  await pushItems(account.api, [buildNote({ title: 'Swiped' }), buildNote({ title: 'Other' })]);
  const page = await openApp(account);
  await getItemCard(page, 'Swiped').hover({ position: { x: 330, y: 50 } });
  const card = (await getItemCard(page, 'Swiped').boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(card.x + 40, card.y + 50, { steps: 8 });
  await page.mouse.up();
  await expect(getItemCard(page, 'Swiped')).toBeHidden();

  await pressButton(page, 'Undo');

  await expect(getItemCard(page, 'Swiped')).toBeVisible();
});

test('selected items move to a context together', async ({ openApp, createAccount }) => {
  const account = await createAccount();
  const context = await pushContext(account.api, 'Thesis');
  await pushItems(account.api, [buildNote({ title: 'First' }), buildNote({ title: 'Second' })]);
  const page = await openApp(account);
  await getItemCard(page, 'First').click({ delay: 1_000 });
  await page.getByRole('checkbox', { name: /Second/ }).click();

  await pressButton(page, 'Move selected items');
  await page.getByRole('radio', { name: 'Thesis' }).click();

  await expect
    .poll(async () => (await pullItems(account.api, 'note')).map((note) => note.contextId))
    .toEqual([context.id, context.id]);
});

test('Select all moves every item without a context', async ({ openApp, createAccount }) => {
  const account = await createAccount();
  const thesis = await pushContext(account.api, 'Thesis');
  const hiring = await pushContext(account.api, 'Hiring');
  const unsortedNotes = Array.from({ length: 60 }, () => buildNote());
  await pushItems(account.api, [...unsortedNotes, buildNote({ contextId: hiring.id })]);
  const page = await openApp(account);
  await pressButton(page, 'Context: All contexts');
  await page.getByRole('radio', { name: 'No context' }).click();

  await pressButton(page, 'Select items');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Move selected items');
  await page.getByRole('radio', { name: 'Thesis' }).click();

  await expect(getVisibleText(page, 'Nothing left to sort')).toBeVisible();
  await expect
    .poll(async () =>
      (await pullItems(account.api, 'note')).filter((note) => note.contextId === thesis.id),
    )
    .toHaveLength(60);
});

test('an item past the free limit syncs once there is room', async ({ openApp, createAccount }) => {
  const account = await createAccount();
  await fillFreeAccount(account.api);
  const page = await openApp(account);
  await writeNote(page, 'One too many');
  await expect(getItemCard(page, 'One too many')).toContainText('Not synced – upgrade');

  const [otherNote] = await pullItems(account.api, 'note');
  await pushContents(account.api, [{ kind: 'deleteItem', itemId: otherNote!.id }]);

  await expect
    .poll(async () => (await pullItems(account.api, 'note')).map((note) => note.title))
    .toContain('One too many');
});

test('keeping the conflict copy makes it the note’s text', async ({ openApp, createAccount }) => {
  const account = await createAccount();
  const note = buildNote({ title: 'Plan', body: 'original' });
  await pushItems(account.api, [note]);
  const page = await openApp(account);
  await openItem(page, 'Plan');
  await setDevControls(page, { isOffline: true });
  await page.getByLabel('Note', { exact: true }).fill('from the phone');
  await expect(getVisibleText(page, 'Saved on this device')).toBeVisible();
  await pushContents(account.api, [
    {
      kind: 'updateItem',
      itemId: note.id,
      baseValues: { body: 'original' },
      changes: { body: 'from the tablet' },
    },
  ]);
  await setDevControls(page, { isOffline: false });

  await pressButton(page, 'Compare');
  await pressButton(page, 'Keep this: Conflict copy');

  await expect
    .poll(() => pullItems(account.api, 'note'))
    .toMatchObject([{ id: note.id, body: 'from the phone' }]);
});

test('a search result opens a long chat at its passage', async ({ openApp, createAccount }) => {
  const account = await createAccount();
  const texts = Array.from({ length: 200 }, (_, index) => `Message number ${index}`);
  texts[141] = `${'A paragraph of filler.\n\n'.repeat(60)}The zebrafish is here.`;
  const item = buildChat({ title: 'Long chat', turns: buildTurns(texts) });
  await pushContents(account.api, [{ kind: 'captureChat', item, isUserInitiated: false }]);
  const page = await openApp(account);
  await searchFor(page, 'zebrafish');

  await page.getByRole('button', { name: /Long chat.*zebrafish/ }).click();

  await expect(page.getByRole('button', { name: 'Find in chat' })).toBeVisible();
  await expect(getVisibleText(page, 'zebrafish')).toBeInViewport();
});

test('rotating a tablet keeps the open note and its unsaved text', async ({
  openApp,
  createAccount,
}) => {
  const account = await createAccount();
  await pushItems(account.api, [buildNote({ title: 'Plan' })]);
  const page = await openApp(account);
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(getVisibleText(page, 'Nothing open')).toBeVisible();
  await openItem(page, 'Plan');
  await pressButton(page, 'More');
  await pressButton(page, 'Rename');
  const titleField = page.getByRole('dialog').getByLabel('Title');
  await titleField.fill('Plan for Ma');

  await page.setViewportSize({ width: 820, height: 1180 });

  await expect(getItemCard(page, 'Plan')).toBeHidden();
  await expect(titleField).toHaveValue('Plan for Ma');
});

test('an item restored from Trash returns to the Library', async ({ openApp, createAccount }) => {
  const account = await createAccount();
  const note = buildNote({ title: 'Second thoughts' });
  await pushContents(account.api, [
    { kind: 'createItem', item: note },
    { kind: 'deleteItem', itemId: note.id },
  ]);
  const page = await openApp(account);
  await openTab(page, 'Settings');
  await pressButton(page, 'Trash');
  await expect(getItemCard(page, 'Second thoughts')).toContainText('30 days left');

  await openItem(page, 'Second thoughts');
  await pressButton(page, 'Restore');

  await expect.poll(() => pullItems(account.api, 'note')).toHaveLength(1);
});

test('a chat opened at a passage scrolls back to its first message', async ({
  openApp,
  createAccount,
}) => {
  const account = await createAccount();
  const texts = Array.from({ length: 100 }, (_, index) => `Message number ${index}.`);
  const item = buildChat({ title: 'Long chat', turns: buildTurns([...texts, 'zebrafish']) });
  await pushContents(account.api, [{ kind: 'captureChat', item, isUserInitiated: false }]);
  const page = await openApp(account);
  await searchFor(page, 'zebrafish');
  await page.getByRole('button', { name: /Long chat.*zebrafish/ }).click();
  await expect(getVisibleText(page, 'Message number 99.')).toBeInViewport();

  await expect(async () => {
    await page.mouse.wheel(0, -700);
    await expect(getVisibleText(page, 'Message number 0.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 60_000 });
});

test('the Library loads no more pages while an item covers it', async ({
  openApp,
  createAccount,
}) => {
  const account = await createAccount();
  await pushItems(
    account.api,
    Array.from({ length: 150 }, () => buildNote({ title: 'Row' })),
  );
  const page = await openApp(account);

  await openItem(page, 'Row');
  await page.getByLabel('Note', { exact: true }).fill('An edit');
  await expect
    .poll(async () => (await pullItems(account.api, 'note')).at(-1)?.body)
    .toBe('An edit');

  expect(await page.getByText('Row', { exact: true }).count()).toBeLessThan(60);
});
