import { create } from 'zustand';

import type { ItemType } from '../../common/api/types';

interface LibraryFilter {
  type: ItemType | null;
  contextId: string | null;
}

/** Shared by the Library screen and the tablet's sidebar. */
export const useLibraryFilterStore = create<LibraryFilter>(() => ({ type: null, contextId: null }));

export function setLibraryFilter(filter: Partial<LibraryFilter>): void {
  useLibraryFilterStore.setState(filter);
}
