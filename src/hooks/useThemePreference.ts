import { useEffect } from 'react';
import { create } from 'zustand';

import type { ColorScheme } from '../../common/colors';
import { useServices } from './useServices';

type ThemePreference = ColorScheme | 'system';

const PREFERENCE_KEY = 'theme';

const useStore = create<{ themePreference: ThemePreference | null }>(() => ({
  themePreference: null,
}));

interface ThemePreferenceState {
  /** Null until it has been read from the device. */
  themePreference: ThemePreference | null;
  setThemePreference: (themePreference: ThemePreference) => Promise<void>;
}

export function useThemePreference(): ThemePreferenceState {
  const { preferences } = useServices();
  const { themePreference } = useStore();

  useEffect(() => {
    if (themePreference !== null) return;
    void preferences
      .get(PREFERENCE_KEY)
      .catch(() => null)
      .then((value) => {
        useStore.setState({
          themePreference: value === 'dark' || value === 'light' ? value : 'system',
        });
      });
  }, [preferences, themePreference]);

  return {
    themePreference,
    setThemePreference(preference) {
      useStore.setState({ themePreference: preference });
      return preferences.set(PREFERENCE_KEY, preference);
    },
  };
}
