import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { format } from 'date-fns';

import { ApiError, hasErrorCode } from '../../common/api/errors';
import { deleteAccount, getExportUrl } from '../api/account';
import { getSyncProgress } from '../database/syncState';
import { useAuth } from './auth/useAuth';
import { useSignOut } from './auth/useOpenLibrary';
import { getPendingReceipts } from './billing/receipts';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useLibrary } from './useLibrary';
import { useServices } from './useServices';
import { usePendingUploadCount } from './voice/useUploads';

export interface UnsyncedData {
  changeCount: number;
  recordingCount: number;
  purchaseCount: number;
}

/** What exists only on this device. Undefined until it is known, which is not the same as none. */
export function useUnsyncedData(): UnsyncedData | undefined {
  const recordingCount = usePendingUploadCount();
  const { data } = useDatabaseQuery(['unsyncedData'], async (sql) => ({
    changeCount: (await getSyncProgress(sql)).unsyncedCount,
    purchaseCount: (await getPendingReceipts(sql)).length,
  }));
  return data && { ...data, recordingCount };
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
