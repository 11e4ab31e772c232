import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './theme';
import { fonts } from './typography';

export function createPaperTheme({ scheme, colors }: Theme): MD3Theme {
  const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.canvas,
      surface: colors.canvas,
      onSurface: colors.textPrimary,
      surfaceVariant: colors.inset,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.controlBorder,
      outlineVariant: colors.border,
      error: colors.destructive,
      inverseSurface: colors.inverse,
      inverseOnSurface: colors.onInverse,
      inversePrimary: colors.onInverse,
      backdrop: colors.backdrop,
    },
  };
}

export function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.textPrimary,
      background: colors.canvas,
      card: colors.canvas,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.accent,
    },
  };
}
