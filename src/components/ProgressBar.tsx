import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '../theme';

interface ProgressBarProps {
  label: string;
  value: number;
  maximum: number;
}

export function ProgressBar({ label, value, maximum }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percentage = maximum > 0 ? Math.min(100, (100 * value) / maximum) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maximum}
      aria-valuenow={Math.min(value, maximum)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
