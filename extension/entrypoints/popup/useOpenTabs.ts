import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { browser } from 'wxt/browser';

import { findActiveTab, listOpenTabs, type OpenTab, type OpenTabs } from '../../tabs/openTabs';

/** Loading tabs fire many events, and each refresh reads every tab. */
const REFRESH_DELAY_MS = 150;

export interface BrowserTabs extends OpenTabs {
  activeTab: OpenTab | null;
}

async function readBrowserTabs(): Promise<BrowserTabs> {
  const [openTabs, activeTab] = await Promise.all([
    listOpenTabs(browser.tabs),
    findActiveTab(browser.tabs),
  ]);
  return { ...openTabs, activeTab };
}

export function useOpenTabs(): UseQueryResult<BrowserTabs> {
  const queryClient = useQueryClient();

  useEffect(() => {
    let timeoutId: number | undefined;
    const scheduleRefresh = (): void => {
      timeoutId ??= window.setTimeout(() => {
        timeoutId = undefined;
        void queryClient.invalidateQueries({ queryKey: ['tabs'] });
      }, REFRESH_DELAY_MS);
    };
    const { onCreated, onUpdated, onRemoved, onActivated } = browser.tabs;
    const events = [onCreated, onUpdated, onRemoved, onActivated];
    events.forEach((event) => event.addListener(scheduleRefresh));
    return () => {
      events.forEach((event) => event.removeListener(scheduleRefresh));
      clearTimeout(timeoutId);
    };
  }, [queryClient]);

  return useQuery({ queryKey: ['tabs'], queryFn: readBrowserTabs });
}
