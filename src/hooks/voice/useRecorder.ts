import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { RecordingSession, type RecordingState } from '../../services/recording/recordingSession';
import { getSeparator } from '../../services/recording/transcript';
import { useServices } from '../useServices';
import { useVoiceLibrary } from './VoiceProvider';

/** A new recording. Leaving the screen by any route saves it. */
export function useRecordingSession(contextId: string | null): RecordingSession {
  const { dependencies, recover, transfers } = useVoiceLibrary();
  const [session] = useState(() => {
    const newSession = new RecordingSession(dependencies, recover());
    newSession.store.setState({ contextId });
    newSession.store.subscribe(({ status }) => {
      if (status === 'saved') void transfers.refresh();
    });
    return newSession;
  });

  useEffect(
    () => () => {
      if (session.store.getState().status !== 'idle') void session.stop();
    },
    [session],
  );
  return session;
}

export function useRecordingState<Key extends keyof RecordingState>(
  session: RecordingSession,
  key: Key,
): RecordingState[Key] {
  return useStore(session.store, (state) => state[key]);
}

/** `pendingText` starts with the space, if any, that separates it from `confirmedText`. */
export function useLiveTranscript(session: RecordingSession): {
  confirmedText: string;
  pendingText: string;
} {
  const { confirmedText, pendingText } = useRecordingState(session, 'transcript');
  return { confirmedText, pendingText: getSeparator(confirmedText, pendingText) + pendingText };
}

export function useLanguageDownload(): () => Promise<void> {
  const { recognizer } = useServices().voice;
  return () => recognizer.downloadLanguage();
}
