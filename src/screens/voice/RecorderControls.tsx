import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useRecordingState } from '../../hooks/voice/useRecorder';
import type { RecordingSession } from '../../services/recording/recordingSession';
import { createThemedStyles, radii, spacing } from '../../theme';

interface RecorderControlsProps {
  session: RecordingSession;
  onDiscard: () => void;
}

export function RecorderControls({ session, onDiscard }: RecorderControlsProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const status = useRecordingState(session, 'status');
  const hasNote = useRecordingState(session, 'noteId') !== null;
  const isClosing = status === 'saving' || status === 'saved' || status === 'discarded';
  const isFinished = isClosing || status === 'saveFailed';
  const spinner = <Spinner color="onAccent" />;

  return (
    <View style={[styles.controls, { paddingBottom: Math.max(insets.bottom, spacing.xl) }]}>
      {hasNote ? (
        <>
          <RoundButton label="Discard" isDisabled={isClosing} onPress={onDiscard}>
            <Icon name="trash-outline" size={22} />
          </RoundButton>
          <RoundButton
            label={status === 'saveFailed' ? 'Save again' : 'Stop'}
            isPrimary
            onPress={() => session.stop()}
          >
            {isClosing && spinner}
            {status === 'saveFailed' && <Icon name="refresh" size={30} color="onAccent" />}
            {!isFinished && <View style={styles.stopSymbol} />}
          </RoundButton>
          {status === 'recording' ? (
            <RoundButton label="Pause" onPress={() => session.pause()}>
              <Icon name="pause" size={22} />
            </RoundButton>
          ) : (
            <RoundButton label="Resume" isDisabled={isFinished} onPress={() => session.record()}>
              <Icon name="mic" size={22} />
            </RoundButton>
          )}
        </>
      ) : (
        <RoundButton label="Record" isPrimary onPress={() => session.record()}>
          {status === 'starting' ? spinner : <Icon name="mic" size={32} color="onAccent" />}
        </RoundButton>
      )}
    </View>
  );
}

interface RoundButtonProps {
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
  isDisabled?: boolean;
  children: ReactNode;
}

function RoundButton({
  label,
  onPress,
  isPrimary,
  isDisabled,
  children,
}: RoundButtonProps): ReactElement {
  const styles = useStyles();
  const { vibrate } = useDeviceActions();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => {
        vibrate();
        onPress();
      }}
      style={styles.button}
    >
      <View style={[styles.circle, isPrimary && styles.primaryCircle]}>{children}</View>
      <Text variant="metadata" color="textSecondary" isCentered maxFontSizeMultiplier={1.6}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
  },
  button: { width: 84, alignItems: 'center', gap: spacing.sm },
  circle: {
    width: 60,
    height: 60,
    marginVertical: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  primaryCircle: { width: 76, height: 76, marginVertical: 0, backgroundColor: colors.accent },
  stopSymbol: { width: 22, height: 22, borderRadius: 4, backgroundColor: colors.onAccent },
}));
