/** A microphone that hears a tone with the rhythm of speech, and a recogniser that reads a script. */
import { getPeakLevel, SAMPLE_RATE } from '../../src/services/recording/wav';
import type { AudioFileStore } from '../../src/services/voice/audioFiles';
import {
  LEVEL_INTERVAL_MS,
  type Capture,
  type CaptureEndReason,
  type CaptureListener,
} from '../../src/services/voice/capture';
import { concatenateBytes } from './memoryAudioFiles';

export const RECORDING_SCRIPT = [
  'They can sign in March if security clears by the end of February.',
  'She asked whether the annual discount applies to a pilot, and I said I would check with all three vendors and reply by Friday.',
  'Procurement still needs the insurance certificate.',
  'Next step is a revised quote for forty seats.',
];
export const DICTATION_SCRIPT = ['Which vendors did I shortlist?'];

const TONE_HERTZ = 220;
const TICKS_PER_WORD = 4;
const TICKS_PER_WRITE = 10;

export interface ScriptedCapture extends Capture {
  end(reason: CaptureEndReason): void;
}

/** The samples of one LEVEL_INTERVAL_MS of the tone. */
function createToneSamples(tickIndex: number): Uint8Array {
  const rhythm = Math.abs(Math.sin(tickIndex * 0.23) * Math.sin(tickIndex * 1.9 + 1));
  const amplitude = 120 * 10 ** (2 * Math.sqrt(rhythm));
  const samples = new Int16Array((SAMPLE_RATE * LEVEL_INTERVAL_MS) / 1000);
  for (let index = 0; index < samples.length; index++) {
    samples[index] = amplitude * Math.sin((2 * Math.PI * TONE_HERTZ * index) / SAMPLE_RATE);
  }
  return new Uint8Array(samples.buffer);
}

/** Takes the spoken words from the front of remainingWords, so the next capture continues. */
export function startScriptedCapture(
  files: AudioFileStore,
  listener: CaptureListener,
  remainingWords: string[],
  segmentPath?: string,
): ScriptedCapture {
  let tickIndex = 0;
  let utterance: string[] = [];
  let unwrittenSamples: Uint8Array[] = [];
  let resolveEnded: (reason: CaptureEndReason) => void;
  const ended = new Promise<CaptureEndReason>((resolve) => (resolveEnded = resolve));

  async function writeSamples(): Promise<void> {
    const bytes = concatenateBytes(...unwrittenSamples);
    unwrittenSamples = [];
    if (segmentPath !== undefined) await files.append(segmentPath, bytes);
  }

  function speakWord(): void {
    const word = remainingWords.shift();
    if (word === undefined) return;
    utterance.push(word);
    const isFinal = /[.?]$/.test(word);
    listener.onResult({ text: utterance.join(' '), isFinal });
    if (isFinal) utterance = [];
  }

  function end(reason: CaptureEndReason): void {
    clearInterval(interval);
    writeSamples().then(
      () => resolveEnded(reason),
      () => resolveEnded('failed'),
    );
  }

  const interval = setInterval(() => {
    const samples = createToneSamples(++tickIndex);
    unwrittenSamples.push(samples);
    listener.onLevel(getPeakLevel(samples));
    if (tickIndex % TICKS_PER_WORD === 0) speakWord();
    if (tickIndex % TICKS_PER_WRITE === 0) writeSamples().catch(() => end('failed'));
  }, LEVEL_INTERVAL_MS);

  listener.onStart();
  return { stop: () => end('ended'), end, ended };
}
