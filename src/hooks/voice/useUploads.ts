import { useStore } from 'zustand';

import { useVoiceLibrary } from './VoiceProvider';

type PendingUpload =
  | { state: 'waiting' | 'uploading' }
  | { state: 'failed'; nextAttemptAt: string; retry: () => Promise<void> };

/** Null when this device has no audio to upload for the note. */
export function usePendingUpload(noteId: string): PendingUpload | null {
  const { transfers } = useVoiceLibrary();
  const { pendingUploads, uploadingNoteId } = useStore(transfers.store);
  const upload = pendingUploads.find((candidate) => candidate.noteId === noteId);
  if (!upload) return null;
  if (uploadingNoteId === noteId) return { state: 'uploading' };
  if (!upload.failure || upload.failure.nextAttemptAt === 0) return { state: 'waiting' };
  return {
    state: 'failed',
    nextAttemptAt: new Date(upload.failure.nextAttemptAt).toISOString(),
    retry: () => transfers.retryUpload(noteId),
  };
}
