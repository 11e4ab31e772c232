import type { Capture, CaptureEndReason } from '../voice/capture';
import type { VoiceServices } from '../voice/voiceServices';
import { applyResult, EMPTY_TRANSCRIPT, getTranscriptText } from './transcript';

export type DictationOutcome = CaptureEndReason | 'microphoneDenied';

export interface Dictation {
  stop(): void;
  /** Never rejects. */
  ended: Promise<DictationOutcome>;
}

const FIRST_WORD_TIMEOUT_MS = 8_000;
const SILENCE_TIMEOUT_MS = 3_000;

/** Listens until a silence, and stores no audio. onText receives all the text so far. */
export function startDictation(voice: VoiceServices, onText: (text: string) => void): Dictation {
  let capture: Capture | null = null;
  let isStopped = false;
  let transcript = EMPTY_TRANSCRIPT;
  let silenceTimeout: ReturnType<typeof setTimeout> | undefined;

  function stop(): void {
    isStopped = true;
    capture?.stop();
  }

  function stopAfter(delayMs: number): void {
    clearTimeout(silenceTimeout);
    silenceTimeout = setTimeout(stop, delayMs);
  }

  async function runDictation(): Promise<DictationOutcome> {
    if (!(await voice.recorder.requestPermission())) return 'microphoneDenied';
    const problem = await voice.recognizer.prepare();
    if (problem !== null) return problem;
    if (isStopped) return 'ended';

    capture = voice.recognizer.start({
      onStart: () => stopAfter(FIRST_WORD_TIMEOUT_MS),
      onLevel: () => undefined,
      onResult(result) {
        transcript = applyResult(transcript, result, performance.now());
        stopAfter(SILENCE_TIMEOUT_MS);
        onText(getTranscriptText(transcript));
      },
    });
    const unsubscribe = voice.subscribeToBackground(stop);
    const reason = await capture.ended;
    capture = null;
    unsubscribe();
    clearTimeout(silenceTimeout);
    return reason;
  }

  return { stop, ended: runDictation().catch(() => 'failed') };
}
