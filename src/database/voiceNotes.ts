import type {
  UploadFailure,
  VoiceNoteStore,
  VoiceNoteUpload,
} from '../services/recording/voiceNoteStore';
import type { SqlExecutor } from '../services/database';
import type { Library } from './library';

interface UploadRow {
  id: string;
  upload_state: string;
  deleted_at: number | null;
  has_unsynced_create: number;
  failure_count: number | null;
  next_attempt_at: number;
}

export async function listUploads(sql: SqlExecutor): Promise<VoiceNoteUpload[]> {
  const rows = await sql.getAll<UploadRow>(`
    SELECT id, summary ->> 'uploadState' AS upload_state, deleted_at, failure_count, next_attempt_at,
      EXISTS (SELECT 1 FROM outbox WHERE record_id = id AND kind = 'createItem') AS has_unsynced_create
    FROM items LEFT JOIN audio_uploads ON item_id = id
    WHERE type = 'voice'`);
  return rows.map((row) => ({
    noteId: row.id,
    isSynced: row.has_unsynced_create === 0,
    isUploaded: row.upload_state === 'uploaded',
    isDeleted: row.deleted_at !== null,
    failure:
      row.failure_count === null
        ? null
        : { failureCount: row.failure_count, nextAttemptAt: row.next_attempt_at },
  }));
}

async function saveUploadFailure(
  sql: SqlExecutor,
  noteId: string,
  { failureCount, nextAttemptAt }: UploadFailure,
): Promise<void> {
  await sql.run('DELETE FROM audio_uploads WHERE item_id NOT IN (SELECT id FROM items)');
  await sql.run(
    'INSERT OR REPLACE INTO audio_uploads (item_id, failure_count, next_attempt_at) VALUES (?, ?, ?)',
    [noteId, failureCount, nextAttemptAt],
  );
}

export function createVoiceNoteStore({ actions, database }: Library): VoiceNoteStore {
  return {
    createNote: (fields) => actions.createVoiceNote({ ...fields, transcript: '', durationSec: 0 }),
    updateNote: (noteId, changes) => actions.updateItem(noteId, changes),
    purgeNote: (noteId) => actions.purgeItems([noteId]),
    listUploads: () => database.read(listUploads),
    saveUploadFailure: (noteId, failure) =>
      database.writeSilently((sql) => saveUploadFailure(sql, noteId, failure)),
  };
}
