import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useLanguageDownload, useRecordingState } from '../../hooks/voice/useRecorder';
import type {
  RecordingNotice,
  RecordingSession,
  TranscriptProblem,
} from '../../services/recording/recordingSession';
import { showSnackbar } from '../../stores/snackbarStore';

interface RecorderNoticesProps {
  session: RecordingSession;
}

const NOTICE_TEXT: Record<RecordingNotice, string> = {
  microphoneDenied: 'Carrel is not allowed to use the microphone. Allow it in Settings to go on.',
  microphoneUnavailable: 'The microphone is not available. Another app may be using it.',
  interrupted: 'Paused by a call or another app. Everything so far is kept.',
  backgrounded: 'Paused when you left Carrel. Everything so far is kept.',
  storageFull: 'This device is almost out of storage. Free some space to record more.',
  limitReached: 'The recording reached the 2-hour limit.',
};

const PROBLEM_TEXT: Record<TranscriptProblem, string> = {
  speechDenied: 'No transcript, because speech recognition is off for Carrel. Audio still records.',
  speechUnsupported:
    'No transcript, because this device can’t transcribe your language privately. Audio still records.',
  languageMissing:
    'No transcript until your language is downloaded to this device. Audio still records.',
  speechFailed:
    'The transcript stopped. Audio still records. Pause and resume to try the transcript again.',
};

export function RecorderNotices({ session }: RecorderNoticesProps): ReactElement {
  const { openSettings } = useDeviceActions();
  const downloadLanguage = useLanguageDownload();
  const status = useRecordingState(session, 'status');
  const notice = useRecordingState(session, 'notice');
  const problem = useRecordingState(session, 'transcriptProblem');

  const settingsAction = { label: 'Settings', onPress: openSettings };
  const downloadAction = {
    label: 'Download',
    onPress: () =>
      downloadLanguage().then(
        () => showSnackbar('Once it has downloaded, pause and resume to transcribe.'),
        () => showSnackbar('The language could not be downloaded.'),
      ),
  };
  const problemActions: Partial<Record<TranscriptProblem, typeof settingsAction>> = {
    speechDenied: settingsAction,
    languageMissing: downloadAction,
  };

  if (status === 'saveFailed') {
    return (
      <Banner
        icon="alert-circle-outline"
        isError
        message="The recording is still on this device, but could not be finished. Free some storage, then save again."
      />
    );
  }
  return (
    <>
      {problem && (
        <Banner
          icon="text-outline"
          message={PROBLEM_TEXT[problem]}
          isAnnounced
          action={problemActions[problem]}
        />
      )}
      {notice && (
        <Banner
          icon="information-circle-outline"
          message={NOTICE_TEXT[notice]}
          isAnnounced
          action={notice === 'microphoneDenied' ? settingsAction : undefined}
        />
      )}
    </>
  );
}
