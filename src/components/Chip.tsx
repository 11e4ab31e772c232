import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { ContextDot } from './ContextDot';
import { Icon, type IconName } from './Icon';
import { Text, type ColorRole } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Without it the chip is a plain label. */
  onPress?: () => void;
  accessibilityLabel?: string;
  /** When defined, the chip is one of a set of choices. */
  isSelected?: boolean;
  /** Draws the chip as a small primary button. */
  isPrimary?: boolean;
  icon?: IconName;
  iconColor?: ColorRole;
  trailingIcon?: IconName;
  dotColour?: string;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  isSelected,
  isPrimary = false,
  icon,
  iconColor,
  trailingIcon,
  dotColour,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const isFilled = isPrimary || isSelected === true;
  const color = isFilled ? 'onInverse' : 'textSecondary';
  const pill = (
    <View style={[styles.pill, isFilled && styles.filledPill]}>
      {icon && <Icon name={icon} size={15} color={iconColor ?? color} />}
      {dotColour && <ContextDot colour={dotColour} />}
      <Text variant="chip" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </View>
  );

  if (!onPress) return <View style={styles.touchTarget}>{pill}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      {pill}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexShrink: 1,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  filledPill: { backgroundColor: colors.inverse, borderColor: colors.inverse },
  label: { flexShrink: 1 },
}));
