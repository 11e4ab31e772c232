import {
  createContext,
  use,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';

import { createVoiceNoteStore } from '../../database/voiceNotes';
import { AudioTransfers, type TransferDependencies } from '../../services/recording/audioTransfers';
import {
  recoverRecordings,
  type RecordingDependencies,
} from '../../services/recording/finishRecording';
import { useAuth } from '../auth/useAuth';
import { useLibrary } from '../useLibrary';
import { useServices } from '../useServices';

interface VoiceLibrary {
  dependencies: RecordingDependencies;
  transfers: AudioTransfers;
  /** Starts the recovery of cut-off recordings, once. Resolves when it has finished. */
  recover: () => Promise<void>;
}

const VoiceContext = createContext<VoiceLibrary | null>(null);

/** Recovers the signed-in account's recordings, and transfers its audio while it is online. */
export function VoiceProvider({ children }: { children: ReactNode }): ReactElement {
  const { voice, apiUrl } = useServices();
  const library = useLibrary();
  const token = useAuth().credentials?.token ?? '';
  const { failure } = useSyncExternalStore(library.syncLoop.subscribe, library.syncLoop.getStatus);
  const isOffline = failure === 'offline';

  const voiceLibrary = useMemo(() => {
    const notes = createVoiceNoteStore(library);
    return createVoiceLibrary({ accountId: library.accountId, voice, notes, apiUrl, token });
  }, [apiUrl, library, token, voice]);

  useEffect(() => {
    const { recover, transfers } = voiceLibrary;
    void recover().then(() => transfers.refresh());
    return library.database.subscribe(() => void transfers.refresh());
  }, [library, voiceLibrary]);

  useEffect(() => {
    if (isOffline) return;
    voiceLibrary.transfers.startUploads();
    return () => voiceLibrary.transfers.stopUploads();
  }, [isOffline, voiceLibrary]);

  return <VoiceContext value={voiceLibrary}>{children}</VoiceContext>;
}

function createVoiceLibrary(dependencies: TransferDependencies): VoiceLibrary {
  let recovery: Promise<void> | undefined;
  return {
    dependencies,
    transfers: new AudioTransfers(dependencies),
    recover: () => (recovery ??= recoverRecordings(dependencies)),
  };
}

export function useVoiceLibrary(): VoiceLibrary {
  const voiceLibrary = use(VoiceContext);
  if (!voiceLibrary) throw new Error('useVoiceLibrary requires a VoiceProvider');
  return voiceLibrary;
}
