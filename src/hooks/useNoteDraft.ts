import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';

import { showSnackbar } from '../stores/snackbarStore';
import {
  NoteDraft,
  type NoteDraftState,
  type NoteText,
  type SaveNoteText,
} from '../utils/noteDraft';
import { useAppState } from './useAppState';
import { useLibraryActions } from './useLibrary';

const AUTOSAVE_INTERVAL_MS = 2_000;

/**
 * Saves every 2 s, on backgrounding and on unmount. `storedNote` is null for a new note, which
 * its first save creates.
 */
export function useNoteDraft(
  itemId: string,
  storedNote: NoteText | null,
  newNoteContextId: string | null,
): NoteDraftState & { draft: NoteDraft } {
  const actions = useLibraryActions();
  const title = storedNote?.title;
  const body = storedNote?.body;
  const saveText = useCallback<SaveNoteText>(
    async (text, baseText) => {
      if (baseText) await actions.updateItem(itemId, text, baseText);
      else await actions.createNote({ ...text, id: itemId, contextId: newNoteContextId });
    },
    [actions, itemId, newNoteContextId],
  );
  const [draft] = useState(
    () => new NoteDraft(storedNote && { title: storedNote.title, body: storedNote.body }, saveText),
  );

  useEffect(() => draft.setSaveFunction(saveText), [draft, saveText]);

  useEffect(() => {
    if (title !== undefined && body !== undefined) draft.load({ title, body });
  }, [draft, title, body]);

  useAppState((isActive) => !isActive && draft.save());

  useEffect(() => {
    async function saveBeforeClosing(): Promise<void> {
      await draft.save();
      if (draft.getState().status !== 'failed') return;
      showSnackbar('Your note could not be saved.', { label: 'Retry', onPress: saveBeforeClosing });
    }

    const timer = setInterval(() => draft.save(), AUTOSAVE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      void saveBeforeClosing();
    };
  }, [draft]);

  return { ...useSyncExternalStore(draft.subscribe, draft.getState), draft };
}
