import type { AudioStream } from 'expo-audio';

import { getPeakLevel, SAMPLE_RATE } from '../recording/wav';
import type { Capture, CaptureEndReason, CaptureListener } from './capture';

/** The microphone without recognition. */
export interface VoiceRecorder {
  /** Asks for permission if necessary. Resolves to false when it is denied. */
  requestPermission(): Promise<boolean>;
  start(listener: CaptureListener, segmentPath: string): Capture;
}

/** On iOS a call or a change of headset stops the stream without an event. */
const STALL_TIMEOUT_MS = 2_000;

/** Passes each buffer of stream to writeSamples at once, so a crash loses only the last one. */
export function startStreamCapture(
  stream: AudioStream,
  listener: CaptureListener,
  writeSamples: (samples: Uint8Array) => Promise<void>,
): Capture {
  let isEnded = false;
  let pendingWrites = Promise.resolve();
  let stallTimeout: ReturnType<typeof setTimeout> | undefined;
  let resolveEnded: (reason: CaptureEndReason) => void;
  const ended = new Promise<CaptureEndReason>((resolve) => (resolveEnded = resolve));

  function restartStallTimeout(): void {
    clearTimeout(stallTimeout);
    stallTimeout = setTimeout(() => void finishCapture('interrupted'), STALL_TIMEOUT_MS);
  }

  async function finishCapture(reason: CaptureEndReason): Promise<void> {
    if (isEnded) return;
    isEnded = true;
    // stop does nothing while start is pending.
    await startAttempt;
    clearTimeout(stallTimeout);
    subscription.remove();
    stream.stop();
    stream.release();
    await pendingWrites;
    resolveEnded(reason);
  }

  const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate, channels }) => {
    if (sampleRate !== SAMPLE_RATE || channels !== 1) return void finishCapture('failed');
    const samples = new Uint8Array(data);
    restartStallTimeout();
    listener.onLevel(getPeakLevel(samples));
    pendingWrites = pendingWrites
      .then(() => writeSamples(samples))
      .catch(() => void finishCapture('failed'));
  });

  const startAttempt: Promise<void> = stream.start().then(
    () => {
      restartStallTimeout();
      listener.onStart();
    },
    () => void finishCapture('failed'),
  );

  return { stop: () => void finishCapture('ended'), ended };
}
