import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../theme';
import { Text, type ColorRole } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  description?: string;
  labelColor?: ColorRole;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasDivider?: boolean;
}

/** A row of a settings list or a menu. With onPress it is a button. */
export function ListRow({
  label,
  description,
  labelColor,
  leading,
  trailing,
  hasDivider = true,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const rowStyle = [styles.row, hasDivider && styles.divider, style];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="label" color={labelColor}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="preview" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  if (!touchableProps.onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable {...touchableProps} style={rowStyle}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  texts: { flex: 1 },
}));
