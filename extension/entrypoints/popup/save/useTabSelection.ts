import { useState } from 'react';

import type { OpenTab } from '../../../tabs/openTabs';

export interface TabSelection {
  selectedTabs: OpenTab[];
  isSelected: (tab: OpenTab) => boolean;
  setSelected: (tabs: OpenTab[], isSelected: boolean) => void;
}

export function useTabSelection(
  tabs: OpenTab[],
  isSelectedByDefault: (tab: OpenTab) => boolean,
): TabSelection {
  const [overrides, setOverrides] = useState<Record<number, boolean>>({});
  const isSelected = (tab: OpenTab): boolean => overrides[tab.id] ?? isSelectedByDefault(tab);
  return {
    selectedTabs: tabs.filter(isSelected),
    isSelected,
    setSelected: (changedTabs, value) =>
      setOverrides((current) => ({
        ...current,
        ...Object.fromEntries(changedTabs.map((tab) => [tab.id, value])),
      })),
  };
}
