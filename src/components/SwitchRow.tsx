import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, durations, radii, themes } from '../theme';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
  hasDivider?: boolean;
}

/** A row that is a switch as a whole, so that its label is part of the touch target. */
export function SwitchRow({
  label,
  description,
  isOn,
  onChange,
  isDisabled = false,
  hasDivider,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.stateChange }) },
    ],
  }));
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      label={label}
      labelColor={isDisabled ? 'textTertiary' : 'textPrimary'}
      description={description}
      hasDivider={hasDivider}
      style={isDisabled && styles.disabledRow}
      trailing={
        <View style={[styles.track, isOn && styles.onTrack, isDisabled && styles.disabledTrack]}>
          <Animated.View style={[styles.thumb, isOn && styles.onThumb, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 50,
    height: 30,
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.inset,
  },
  onTrack: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.controlBorder },
  onThumb: { backgroundColor: themes.light.colors.canvas },
  // The description says why the switch is disabled, so only the track is dimmed.
  disabledRow: { opacity: 1 },
  disabledTrack: { opacity: 0.4 },
}));
