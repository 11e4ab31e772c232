import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VoiceNote } from '../../../common/api/types';
import { Banner } from '../../components/Banner';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useLocalAudio, type LocalAudio } from '../../hooks/voice/useLocalAudio';
import { usePendingUpload } from '../../hooks/voice/useUploads';
import { showError } from '../../stores/snackbarStore';
import { spacing } from '../../theme';
import { formatTime } from '../../utils/dates';
import { AudioPlayerCard } from './AudioPlayerCard';

interface AudioSectionProps {
  note: VoiceNote;
}

/** The player and the upload state, or the reason that there is nothing to play. */
export function AudioSection({ note }: AudioSectionProps): ReactElement {
  const { data: audio, isPending } = useLocalAudio(note.id);
  const isLocal = audio?.state === 'available';

  return (
    <View style={styles.section}>
      {isPending || isLocal || note.uploadState === 'uploaded' ? (
        <>
          <AudioPlayerCard note={note} waveform={isLocal ? audio.waveform : []} />
          <UploadState note={note} isDownloadNeeded={!isPending && !isLocal} />
        </>
      ) : (
        <Banner icon="volume-mute-outline" message={getMissingAudioText(note, audio?.state)} />
      )}
    </View>
  );
}

function getMissingAudioText(note: VoiceNote, state: LocalAudio['state'] | undefined): string {
  if (state === 'unfinished') {
    return 'The audio is on this device, but is not ready to play. Free some storage, then reopen Carrel.';
  }
  return note.durationSec === 0
    ? 'This note has no audio.'
    : 'The audio has not been uploaded yet. Open Carrel on the device that recorded it.';
}

interface UploadStateProps {
  note: VoiceNote;
  isDownloadNeeded: boolean;
}

const UPLOAD_STATES = {
  waiting: ['cloud-offline-outline', 'Audio is on this device only, waiting to upload'],
  uploading: ['cloud-upload-outline', 'Uploading audio…'],
  uploaded: ['cloud-done-outline', 'Audio uploaded'],
  remote: ['cloud-download-outline', 'Audio downloads when you play it'],
} satisfies Record<string, [IconName, string]>;

function UploadState({ note, isDownloadNeeded }: UploadStateProps): ReactElement {
  const upload = usePendingUpload(note.id);
  if (upload?.state === 'failed') {
    return (
      <Banner
        icon="alert-circle-outline"
        isError
        message={`Upload failed. Carrel tries again at ${formatTime(upload.nextAttemptAt)}.`}
        action={{
          label: 'Retry',
          onPress: () => upload.retry().catch(showError),
        }}
      />
    );
  }

  const uploadedState = isDownloadNeeded ? 'remote' : 'uploaded';
  // Audio leaves the queue while its note is in Trash, and between its upload and the next pull.
  const pendingState = upload?.state ?? (note.deletedAt === null ? 'uploading' : 'waiting');
  const state = note.uploadState === 'uploaded' ? uploadedState : pendingState;
  const [icon, text] = UPLOAD_STATES[state];
  return (
    <View role="status" aria-live="polite" style={styles.uploadState}>
      <Icon name={icon} size={14} color="textTertiary" />
      <Text variant="metadata" color="textTertiary" style={styles.uploadText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  uploadState: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 2 },
  uploadText: { flexShrink: 1 },
});
