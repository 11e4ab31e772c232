import type { VoiceNote } from '../../../common/api/types';

export type VoiceNoteChanges = Partial<
  Pick<VoiceNote, 'title' | 'contextId' | 'transcript' | 'durationSec'>
>;

export interface UploadFailure {
  failureCount: number;
  /** Epoch milliseconds. */
  nextAttemptAt: number;
}

export interface VoiceNoteUpload {
  noteId: string;
  /** The server accepts audio only for a note that it has. */
  isSynced: boolean;
  isUploaded: boolean;
  isDeleted: boolean;
  failure: UploadFailure | null;
}

/** What recording and uploading need from the account's database. */
export interface VoiceNoteStore {
  /** Creates a note with no transcript, and returns its id. */
  createNote(fields: Pick<VoiceNote, 'title' | 'contextId'>): Promise<string>;
  updateNote(noteId: string, changes: VoiceNoteChanges): Promise<void>;
  /** Removes the note without keeping it in Trash. */
  purgeNote(noteId: string): Promise<void>;
  /** One entry per voice note, including those in Trash. */
  listUploads(): Promise<VoiceNoteUpload[]>;
  saveUploadFailure(noteId: string, failure: UploadFailure): Promise<void>;
}
