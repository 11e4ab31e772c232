import { create } from 'zustand';

/** The switches of the stand-ins. The dev panel and the end-to-end tests set them. */
export interface DevControls {
  isPanelOpen: boolean;
  isPanelHidden: boolean;
  isOffline: boolean;
  appleSignInResult: 'cancel' | 'fail';
  /** A link that opens the app, such as the one in the sign-in mail. */
  incomingLink: string | null;
  /** What the app last handed to the share sheet. */
  sharedText: string | null;
}

export const useDevControls = create<DevControls>(() => ({
  isPanelOpen: false,
  isPanelHidden: false,
  isOffline: false,
  appleSignInResult: 'fail',
  incomingLink: null,
  sharedText: null,
}));
