import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';
import { Touchable, type TouchableProps } from './Touchable';

interface CardProps extends Omit<TouchableProps, 'children'> {
  children: ReactNode;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An outlined surface. With onPress it is a button. */
export function Card({ children, isSelected, style, ...touchableProps }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, isSelected && styles.selectedCard, style];
  if (!touchableProps.onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable {...touchableProps} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedCard: { borderColor: colors.textSecondary, backgroundColor: colors.inset },
}));
