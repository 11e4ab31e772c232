import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { Text } from '../../components/Text';
import { sizes } from '../../theme';
import { formatDuration } from '../../utils/dates';
import { Waveform } from './Waveform';

interface SeekBarProps {
  waveform: number[];
  durationSec: number;
  positionSec: number;
  onSeek: (positionSec: number) => void;
}

const STEP_SECONDS = 10;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Each bar takes the highest of the peaks that it covers. */
function resample(waveform: number[], barCount: number): number[] {
  const step = waveform.length / barCount;
  return Array.from({ length: barCount }, (_, index) =>
    Math.max(0, ...waveform.slice(Math.floor(index * step), Math.ceil((index + 1) * step))),
  );
}

export function SeekBar({
  waveform,
  durationSec,
  positionSec,
  onSeek,
}: SeekBarProps): ReactElement {
  const [width, setWidth] = useState(1);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  // locationX is unreliable once the finger leaves the view, so a drag is measured on the page.
  const leftEdgeRef = useRef(0);
  const clamp = (seconds: number): number => Math.min(Math.max(seconds, 0), durationSec);
  const getTouchedSec = ({ nativeEvent }: GestureResponderEvent): number =>
    clamp(((nativeEvent.pageX - leftEdgeRef.current) / width) * durationSec);
  const shownSec = clamp(draggedSec ?? positionSec);

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Position"
      aria-valuemin={0}
      aria-valuemax={durationSec}
      aria-valuenow={Math.floor(shownSec)}
      aria-valuetext={`${formatDuration(shownSec)} of ${formatDuration(durationSec)}`}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onSeek(clamp(positionSec + (actionName === 'increment' ? STEP_SECONDS : -STEP_SECONDS)))
      }
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        leftEdgeRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
        setDraggedSec(getTouchedSec(event));
      }}
      onResponderMove={(event) => setDraggedSec(getTouchedSec(event))}
      onResponderTerminate={() => setDraggedSec(null)}
      onResponderRelease={(event) => {
        onSeek(getTouchedSec(event));
        setDraggedSec(null);
      }}
      style={styles.seekBar}
    >
      <Waveform
        height={32}
        getLevels={(barCount) => resample(waveform, barCount)}
        progress={shownSec / Math.max(durationSec, 1)}
      />
      <View style={styles.times}>
        {[shownSec, durationSec].map((seconds, index) => (
          <Text key={index} variant="metadata" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {formatDuration(seconds)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  seekBar: { flex: 1, minHeight: sizes.touchTarget, gap: 2, userSelect: 'none' },
  times: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'none' },
});
