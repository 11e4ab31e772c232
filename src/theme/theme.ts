import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { createColors, type Colors, type ColorScheme } from '../../common/colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

export const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: createColors('light') },
  dark: { scheme: 'dark', colors: createColors('dark') },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet per scheme once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(themes.light.colors)),
    dark: StyleSheet.create(createStyles(themes.dark.colors)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
