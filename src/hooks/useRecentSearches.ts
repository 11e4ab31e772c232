import { showError } from '../stores/snackbarStore';
import { useDeviceState } from './useDeviceState';

const MAX_RECENT_COUNT = 8;

interface RecentSearches {
  /** Newest first. They stay on this device. */
  recentQueries: string[];
  addRecentQuery: (query: string) => void;
  clearRecentQueries: () => void;
}

export function useRecentSearches(): RecentSearches {
  const { value, updateValue } = useDeviceState<string[]>('recentSearches');
  return {
    recentQueries: value ?? [],
    addRecentQuery: (query) =>
      updateValue((queries) =>
        [...new Set([query, ...(queries ?? [])])].slice(0, MAX_RECENT_COUNT),
      ).catch(showError),
    clearRecentQueries: () => updateValue(() => null).catch(showError),
  };
}
