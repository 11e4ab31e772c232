import { create } from 'zustand';

export interface PendingShare {
  /** Becomes the item's id, so saving twice, as after a crash, creates one item. */
  id: string;
  text: string;
}

/** Shares that await the user's Save or Discard, oldest first. */
export const useShareStore = create<{ pendingShares: PendingShare[] }>(() => ({
  pendingShares: [],
}));
