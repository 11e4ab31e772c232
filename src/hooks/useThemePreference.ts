import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { ColorScheme } from '../../common/colors';
import { useServices } from './useServices';

export type ThemePreference = ColorScheme | 'system';

const PREFERENCE_KEY = 'theme';
const QUERY_KEY = ['device', PREFERENCE_KEY];

interface ThemePreferenceState {
  /** Undefined until it has been read. */
  themePreference: ThemePreference | undefined;
  setThemePreference: (preference: ThemePreference) => void;
}

export function useThemePreference(): ThemePreferenceState {
  const { preferences } = useServices();
  const queryClient = useQueryClient();
  const { data, isError } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => ((await preferences.get(PREFERENCE_KEY)) ?? 'system') as ThemePreference,
  });
  const { mutate } = useMutation({
    mutationFn: (preference: ThemePreference) => preferences.set(PREFERENCE_KEY, preference),
    onMutate: (preference) => queryClient.setQueryData(QUERY_KEY, preference),
  });
  return { themePreference: isError ? 'system' : data, setThemePreference: mutate };
}
