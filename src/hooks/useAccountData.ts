import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { format } from 'date-fns';

import { ApiError, hasErrorCode } from '../../common/api/errors';
import { deleteAccount, getExportUrl } from '../api/account';
import { getSyncProgress } from '../database/syncState';
import { listUploads } from '../database/voiceNotes';
import type { SqlExecutor } from '../services/database';
import { listAudioEntries } from '../services/recording/audioPaths';
import type { AudioFileStore } from '../services/voice/audioFiles';
import { useAuth } from './auth/useAuth';
import { useSignOut } from './auth/useOpenLibrary';
import { getPendingReceipts } from './billing/receipts';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useLibrary } from './useLibrary';
import { useServices } from './useServices';

export interface UnsyncedData {
  changeCount: number;
  recordingCount: number;
  purchaseCount: number;
}

/** Counts more than the upload queue does: also recordings in Trash, and those not yet joined. */
async function countLocalRecordings(
  sql: SqlExecutor,
  files: AudioFileStore,
  accountId: string,
): Promise<number> {
  const entries = await listAudioEntries(files, accountId);
  const localNoteIds = new Set(entries.map((entry) => entry.noteId));
  const uploads = await listUploads(sql);
  return uploads.filter(({ noteId, isUploaded }) => !isUploaded && localNoteIds.has(noteId)).length;
}

/** What exists only on this device. Undefined until it is known, which is not the same as none. */
export function useUnsyncedData(): UnsyncedData | undefined {
  const { accountId } = useLibrary();
  const { voice } = useServices();
  const { data } = useDatabaseQuery(['unsyncedData'], async (sql) => ({
    changeCount: (await getSyncProgress(sql)).unsyncedCount,
    recordingCount: await countLocalRecordings(sql, voice.files, accountId),
    purchaseCount: (await getPendingReceipts(sql)).length,
  }));
  return data;
}

/** Syncs, then shares a ZIP of the context with this id, or for null of the whole account. */
export function useExport(): UseMutationResult<void, Error, string | null> {
  const { api, syncLoop } = useLibrary();
  const { archiveSharer } = useServices();
  const { credentials } = useAuth();
  return useMutation({
    async mutationFn(contextId) {
      const { failure } = await syncLoop.syncNow();
      if (failure === 'offline')
        throw new ApiError('unreachable', null, 'Sync before export failed');
      await archiveSharer.share({
        url: getExportUrl(api, contextId),
        headers: { Authorization: `Bearer ${credentials?.token}` },
        fileName: `carrel-export-${format(Date.now(), 'yyyy-MM-dd')}.zip`,
      });
    },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { api } = useLibrary();
  const signOut = useSignOut();
  return useMutation({
    async mutationFn() {
      await deleteAccount(api).catch((error: unknown) => {
        // An earlier attempt succeeded, and its response was lost.
        if (!hasErrorCode(error, 'account_deleted')) throw error;
      });
      signOut({ reason: 'accountDeleted', shouldErase: true });
    },
  });
}
