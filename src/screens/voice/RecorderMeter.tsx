import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '../../components/Text';
import { useRecordingState } from '../../hooks/voice/useRecorder';
import type { RecordingSession, RecordingStatus } from '../../services/recording/recordingSession';
import { createThemedStyles, fonts, radii, spacing } from '../../theme';
import { formatDuration } from '../../utils/dates';
import { Waveform } from './Waveform';

interface RecorderMeterProps {
  session: RecordingSession;
}

const STATUS_TEXT: Record<RecordingStatus, string> = {
  idle: 'New voice note',
  starting: 'Starting…',
  recording: 'Recording',
  paused: 'Paused',
  saving: 'Saving…',
  saved: 'Saved',
  saveFailed: 'Stopped',
  discarded: 'Discarded',
};
const COMPACT_WINDOW_HEIGHT = 700;

/** The status line, the timer and the live input level. */
export function RecorderMeter({ session }: RecorderMeterProps): ReactElement {
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const status = useRecordingState(session, 'status');
  const elapsedSec = useRecordingState(session, 'elapsedSec');
  const levels = useRecordingState(session, 'levels');
  const isTranscribed = useRecordingState(session, 'transcriptProblem') === null;
  const isRecording = status === 'recording';

  return (
    <View style={[styles.meter, isCompact && styles.compactMeter]}>
      <View role="status" aria-live="polite" style={styles.status}>
        <View style={[styles.dot, isRecording && styles.recordingDot]} />
        <Text variant="secondary" color="textSecondary" style={styles.statusText}>
          {STATUS_TEXT[status]}
          {isRecording && (isTranscribed ? ' · transcribed on this device' : ' · audio only')}
        </Text>
      </View>
      <Text
        role="timer"
        isCentered
        color={elapsedSec === 0 && !isRecording ? 'textTertiary' : 'textPrimary'}
        maxFontSizeMultiplier={1.2}
        style={[styles.timer, isCompact && styles.compactTimer]}
      >
        {formatDuration(elapsedSec)}
      </Text>
      <View style={styles.waveform}>
        <Waveform
          height={isCompact ? 44 : 76}
          barGap={4}
          progress={isRecording ? 1 : 0}
          // Squaring spreads the decibel scale, on which all speech is near the top.
          getLevels={(barCount) => levels.slice(-barCount).map((level) => level ** 2)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  meter: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xl },
  compactMeter: { gap: spacing.xs, paddingTop: 0, paddingBottom: spacing.md },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  statusText: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.controlBorder },
  recordingDot: { backgroundColor: colors.destructive },
  timer: { fontFamily: fonts.light, fontSize: 60, lineHeight: 72, fontVariant: ['tabular-nums'] },
  compactTimer: { fontSize: 44, lineHeight: 54 },
  waveform: { width: '100%', maxWidth: 342, alignSelf: 'center' },
}));
