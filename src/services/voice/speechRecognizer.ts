import type { Capture, CaptureListener, RecognitionProblem } from './capture';

/** Speech recognition that runs on the device, or not at all. */
export interface SpeechRecognizer {
  /** Asks for permission if necessary. Resolves to null when recognition can start. */
  prepare(): Promise<RecognitionProblem | null>;
  /** Starts recognition. With a segmentPath, the audio is also written to that file. */
  start(listener: CaptureListener, segmentPath?: string): Capture;
  /** Moves audio that a killed process left in the recogniser's own storage to segmentPath. */
  recoverSegment(segmentPath: string): Promise<void>;
  /** Asks the system to download the model for the device's language. */
  downloadLanguage(): Promise<void>;
}
