import { create } from 'zustand';

import type { RecognitionProblem } from '../src/services/voice/capture';
import type { BillingResult } from './billing.fake';

/** The switches of the stand-ins. The dev panel and the end-to-end tests set them. */
export interface DevControls {
  isPanelOpen: boolean;
  isPanelHidden: boolean;
  isOffline: boolean;
  appleSignInResult: 'succeed' | 'cancel' | 'fail';
  billingResult: BillingResult;
  microphone: 'granted' | 'denied' | 'inCall';
  speech: 'granted' | RecognitionProblem;
  storage: 'free' | 'low' | 'full';
  /** A link that opens the app, such as the one in the sign-in mail. */
  incomingLink: string | null;
  /** What another app shared. It is read when a link opens the app, as on a phone. */
  incomingShare: string | null;
  /** What the app last handed to the share sheet. */
  sharedText: string | null;
}

export const useDevControls = create<DevControls>(() => ({
  isPanelOpen: false,
  isPanelHidden: false,
  isOffline: false,
  appleSignInResult: 'succeed',
  billingResult: 'succeed',
  microphone: 'granted',
  speech: 'granted',
  storage: 'free',
  incomingLink: null,
  incomingShare: null,
  sharedText: null,
}));

/** The link with which the share extension opens the app. */
export const SHARE_LINK = 'carrel://expo-sharing';
