import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';

import type { VoiceNote } from '../../../common/api/types';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { usePlayback } from '../../hooks/voice/usePlayback';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { SeekBar } from './SeekBar';

interface AudioPlayerCardProps {
  note: VoiceNote;
  /** Empty until the audio is on this device. */
  waveform: number[];
}

export function AudioPlayerCard({ note, waveform }: AudioPlayerCardProps): ReactElement {
  const styles = useStyles();
  const { isOffline } = useSyncStatus();
  const { state, positionSec, rate, play, pause, seek, selectNextRate } = usePlayback(note.id);
  const isActive = state === 'playing' || state === 'downloading';

  const isFocused = useIsFocused();
  const pauseOnBlur = useEffectEvent(pause);
  useEffect(() => {
    if (!isFocused) pauseOnBlur();
  }, [isFocused]);

  return (
    <>
      <Card style={styles.card}>
        <Touchable
          aria-label={isActive ? 'Pause' : 'Play'}
          aria-busy={state === 'downloading'}
          onPress={isActive ? pause : play}
          style={styles.playButton}
        >
          {state === 'downloading' ? (
            <Spinner color="onInverse" label="Downloading" />
          ) : (
            <View style={!isActive && styles.playIcon}>
              <Icon name={isActive ? 'pause' : 'play'} color="onInverse" />
            </View>
          )}
        </Touchable>
        <SeekBar
          waveform={waveform}
          durationSec={note.durationSec}
          positionSec={positionSec}
          onSeek={seek}
        />
        <Touchable
          aria-label={`Speed: ${rate}×`}
          onPress={selectNextRate}
          style={styles.rateButton}
        >
          <Text
            variant="chip"
            color="textSecondary"
            maxFontSizeMultiplier={1.4}
            style={styles.rate}
          >
            {rate}×
          </Text>
        </Touchable>
      </Card>
      {state === 'downloadFailed' && (
        <Banner
          icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
          isError={!isOffline}
          message={isOffline ? 'Needs connection' : 'The audio could not be downloaded.'}
          action={{ label: 'Try again', onPress: play }}
        />
      )}
      {state === 'playFailed' && (
        <Banner icon="alert-circle-outline" isError message="The audio could not be played." />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: spacing.sm },
  playButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.inverse,
  },
  // A triangle looks centred when it is slightly right of the centre.
  playIcon: { marginLeft: 2 },
  rateButton: { minWidth: 52, minHeight: sizes.touchTarget, justifyContent: 'center' },
  rate: {
    paddingVertical: 5,
    textAlign: 'center',
    overflow: 'hidden',
    borderRadius: radii.code,
    backgroundColor: colors.inset,
  },
}));
