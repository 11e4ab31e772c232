import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useServices } from '../hooks/useServices';
import { useThemePreference } from '../hooks/useThemePreference';
import { fontAssets, ThemeContext, themes } from '../theme';
import { createPaperTheme } from '../theme/libraryThemes';

const paperThemes = { light: createPaperTheme(themes.light), dark: createPaperTheme(themes.dark) };

/** Renders nothing until the fonts and the preference are loaded, so no wrong theme flashes. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { device } = useServices();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const { themePreference } = useThemePreference();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const chosenScheme = themePreference === 'system' ? null : themePreference;
  const theme = themes[chosenScheme ?? systemScheme];

  useEffect(() => {
    device.setAppearance(chosenScheme, theme.colors.canvas);
  }, [device, chosenScheme, theme]);

  if (themePreference === null || !(areFontsLoaded || fontError)) return null;
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperThemes[theme.scheme]}>
        <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
        <View style={{ flex: 1, backgroundColor: theme.colors.canvas }}>{children}</View>
      </PaperProvider>
    </ThemeContext>
  );
}
