import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '../../theme';

interface WaveformProps {
  height: number;
  /** Returns one value from 0 to 1 for each of the bars that fit. */
  getLevels: (barCount: number) => number[];
  /** The share of the bars, from the start, that take the accent colour. */
  progress: number;
  barGap?: number;
}

const BAR_WIDTH = 3;

export function Waveform({ height, getLevels, progress, barGap = 3 }: WaveformProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const levels = getLevels(Math.floor((width + barGap) / (BAR_WIDTH + barGap)));
  return (
    <View
      aria-hidden
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.waveform, { height }]}
    >
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < progress * levels.length && styles.accentBar,
            { height: Math.max(BAR_WIDTH, level * height) },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  waveform: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill, backgroundColor: colors.controlBorder },
  accentBar: { backgroundColor: colors.accent },
}));
