import { expect, test, vi } from 'vitest';

import { NoteDraft } from './noteDraft';

const STORED_TEXT = { title: 'Plan', body: 'first' };

test('a new note that holds only spaces is not created', async () => {
  const saveText = vi.fn();
  const draft = new NoteDraft(null, saveText);

  draft.edit({ body: ' \n' });
  await draft.save();

  expect(saveText).not.toHaveBeenCalled();
});

test('a note without a title is saved under its first line', async () => {
  const saveText = vi.fn();
  const draft = new NoteDraft(null, saveText);

  draft.edit({ body: '\nCall Contoso\nabout seats' });
  await draft.save();

  expect(saveText.mock.calls[0]![0].title).toBe('Call Contoso');
});

test('overlapping saves create a new note once', async () => {
  const saveText = vi.fn();
  const draft = new NoteDraft(null, saveText);

  draft.edit({ body: 'first' });
  await Promise.all([draft.save(), draft.save()]);

  expect(saveText).toHaveBeenCalledOnce();
});

test('text typed during a save stays unsaved', async () => {
  const draft = new NoteDraft(STORED_TEXT, async () => draft.edit({ body: 'third' }));

  draft.edit({ body: 'second' });
  await draft.save();

  expect(draft.getState()).toEqual({ text: { title: 'Plan', body: 'third' }, status: 'edited' });
});

test('a change from another device replaces saved text', () => {
  const draft = new NoteDraft(STORED_TEXT, vi.fn());

  draft.load({ title: 'Plan', body: 'remote' });

  expect(draft.getState().text.body).toBe('remote');
});

test('an empty draft shows the note that a closing editor created', () => {
  const draft = new NoteDraft(null, vi.fn());

  draft.load(STORED_TEXT);

  expect(draft.getState()).toEqual({ text: STORED_TEXT, status: 'saved' });
});

test('a change from another device does not become the base of unsaved text', async () => {
  const saveText = vi.fn();
  const draft = new NoteDraft(STORED_TEXT, saveText);

  draft.edit({ body: 'local' });
  draft.load({ title: 'Plan', body: 'remote' });
  await draft.save();

  expect(saveText).toHaveBeenCalledWith({ title: 'Plan', body: 'local' }, STORED_TEXT);
});

test('a failed save is tried again with the same base', async () => {
  const saveText = vi.fn().mockRejectedValueOnce(new Error('disk full'));
  const draft = new NoteDraft(STORED_TEXT, saveText);

  draft.edit({ body: 'second' });
  await draft.save();
  await draft.save();

  expect(saveText).toHaveBeenNthCalledWith(2, { title: 'Plan', body: 'second' }, STORED_TEXT);
});
