import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text, type ColorRole } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  accent: 'onAccent',
  primary: 'onInverse',
  outline: 'textPrimary',
  destructive: 'destructive',
  text: 'textSecondary',
} satisfies Record<string, ColorRole>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading ? <Spinner color={color} /> : icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="button" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
  accent: { backgroundColor: colors.accent },
  primary: { backgroundColor: colors.inverse },
  outline: { borderWidth: 1, borderColor: colors.controlBorder },
  destructive: { borderWidth: 1, borderColor: colors.destructive },
  text: {},
}));
