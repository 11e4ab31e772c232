import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  message: string;
  isError?: boolean;
  /** Has the screen reader speak the message on both platforms. Defaults to isError. */
  isAnnounced?: boolean;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  message,
  isError,
  isAnnounced = isError,
  action,
  style,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const color = isError ? 'destructive' : 'textSecondary';
  useAnnouncement(isAnnounced ? message : null);
  return (
    <View
      role={isError ? 'alert' : 'status'}
      aria-live={isAnnounced ? undefined : 'polite'}
      style={[styles.banner, style]}
    >
      <Icon name={icon} size={16} color={color} />
      <Text variant="preview" color={color} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="chip" color="accentText">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.inset,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
