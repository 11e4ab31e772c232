/** One uninterrupted use of the microphone, by the recogniser or by the plain recorder. */

export interface RecognitionResult {
  /** The current utterance. An interim result replaces the previous interim result. */
  text: string;
  isFinal: boolean;
}

export interface CaptureListener {
  /** The microphone is delivering audio. */
  onStart(): void;
  /** The input level, from 0 to 1. */
  onLevel(level: number): void;
  onResult(result: RecognitionResult): void;
}

/** Why on-device recognition cannot run. */
export type RecognitionProblem = 'speechDenied' | 'speechUnsupported' | 'languageMissing';

/** `ended` covers a requested stop and a recogniser that timed out on silence. */
export type CaptureEndReason = 'ended' | 'interrupted' | 'failed' | RecognitionProblem;

export interface Capture {
  /** Asks the capture to end. A last result may still arrive before `ended` resolves. */
  stop(): void;
  /** Resolves once the microphone is released and the segment file is closed. Never rejects. */
  ended: Promise<CaptureEndReason>;
}

export const LEVEL_INTERVAL_MS = 100;
