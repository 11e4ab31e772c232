import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing, ThemeContext, themes, useTheme } from '../theme';

interface UserBubbleProps {
  children: ReactNode;
}

/** An inverted bubble. Its content takes the opposite theme, so any component is readable in it. */
export function UserBubble({ children }: UserBubbleProps): ReactElement {
  const styles = useStyles();
  const invertedTheme = useTheme().scheme === 'dark' ? themes.light : themes.dark;
  return (
    <View style={styles.bubble}>
      <ThemeContext value={invertedTheme}>{children}</ThemeContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    maxWidth: '86%',
    flexShrink: 1,
    alignSelf: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.sheet,
    borderBottomRightRadius: 6,
    backgroundColor: colors.inverse,
  },
}));
