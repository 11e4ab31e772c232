import type { Tab, TabSession } from '../../common/api/types';
import { showError, showSnackbar } from '../stores/snackbarStore';
import { useDeviceState } from './useDeviceState';
import { useServices } from './useServices';

interface TabRestore {
  isLoading: boolean;
  /** The tabs that have been neither opened nor skipped, in order. */
  remainingTabs: Tab[];
  openTab: (tab: Tab) => void;
  skipTab: (tab: Tab) => void;
  restart: () => void;
}

/**
 * Opening a tab sends the app to the background, where it may be closed, so the progress through
 * a session is stored on the device.
 */
export function useTabRestore({ id, tabs }: TabSession): TabRestore {
  const { device } = useServices();
  const { value, updateValue } = useDeviceState<string[]>(`restoredTabIds:${id}`);
  const restoredIds = new Set(value);
  const markRestored = (tab: Tab): Promise<void> => updateValue((ids) => [...(ids ?? []), tab.id]);

  async function openTab(tab: Tab): Promise<void> {
    await markRestored(tab);
    await device.openUrl(tab.url).catch(() => {
      showSnackbar('This link could not be opened.');
      return updateValue((ids) => ids?.filter((tabId) => tabId !== tab.id) ?? null);
    });
  }

  return {
    isLoading: value === undefined,
    remainingTabs: tabs.filter((tab) => !restoredIds.has(tab.id)),
    openTab: (tab) => openTab(tab).catch(showError),
    skipTab: (tab) => markRestored(tab).catch(showError),
    restart: () => updateValue(() => null).catch(showError),
  };
}
