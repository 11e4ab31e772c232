import { create } from 'zustand';

import type { RecognitionProblem } from '../src/services/voice/capture';

/** The switches of the stand-ins. The dev panel and the end-to-end tests set them. */
export interface DevControls {
  isPanelOpen: boolean;
  isPanelHidden: boolean;
  isOffline: boolean;
  appleSignInResult: 'succeed' | 'cancel' | 'fail';
  microphone: 'granted' | 'denied' | 'inCall';
  speech: 'granted' | RecognitionProblem;
  storage: 'free' | 'low' | 'full';
  /** A link that opens the app, such as the one in the sign-in mail. */
  incomingLink: string | null;
  /** What the app last handed to the share sheet. */
  sharedText: string | null;
}

export const useDevControls = create<DevControls>(() => ({
  isPanelOpen: false,
  isPanelHidden: false,
  isOffline: false,
  appleSignInResult: 'succeed',
  microphone: 'granted',
  speech: 'granted',
  storage: 'free',
  incomingLink: null,
  sharedText: null,
}));
