/** Turns expo-speech-recognition's events into a Capture. The native module is an argument. */
import type {
  ExpoSpeechRecognitionErrorEvent,
  ExpoSpeechRecognitionModule,
  ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';

import { SAMPLE_RATE } from '../recording/wav';
import {
  LEVEL_INTERVAL_MS,
  type Capture,
  type CaptureEndReason,
  type CaptureListener,
  type RecognitionProblem,
} from './capture';

type RecognitionModule = typeof ExpoSpeechRecognitionModule;

interface RecognitionOptions {
  locale: string;
  outputFile?: { directoryUri: string; name: string };
  /** Ends the capture at the first pause in speech after this time, or at twice this time. */
  segmentDurationMs?: number;
}

const START_TIMEOUT_MS = 10_000;
const END_TIMEOUT_MS = 3_000;
const ANDROID_LANGUAGE_UNAVAILABLE = 13;
/** `volumechange` runs from -2 to 10, and anything below 0 is inaudible. */
const MAX_VOLUME = 10;

export async function prepareRecognition(
  module: RecognitionModule,
): Promise<RecognitionProblem | null> {
  // requiresOnDeviceRecognition is not enough. iOS ignores it without an on-device model, and
  // Android before 13, where supportsRecording is false, uses the network recogniser.
  if (!module.supportsOnDeviceRecognition() || !module.supportsRecording()) {
    return 'speechUnsupported';
  }
  const { granted } = await module.requestSpeechRecognizerPermissionsAsync();
  return granted ? null : 'speechDenied';
}

/** Reduces a BCP 47 tag to the language and region that recognisers list: zh-Hans-CN is zh-CN. */
export function getRecognitionLocale(languageTag: string): string {
  const [language, ...subtags] = languageTag.replace(/-u-.*/, '').split('-');
  const region = subtags.find((subtag) => /^([A-Z]{2}|\d{3})$/.test(subtag));
  return [language, region].filter(Boolean).join('-');
}

function getEndReason({ error, code }: ExpoSpeechRecognitionErrorEvent): CaptureEndReason {
  switch (error) {
    case 'aborted':
    case 'no-speech':
    case 'speech-timeout':
      return 'ended';
    case 'interrupted':
      return 'interrupted';
    case 'not-allowed':
      return 'speechDenied';
    case 'service-not-allowed':
      return 'speechUnsupported';
    case 'language-not-supported':
      return code === ANDROID_LANGUAGE_UNAVAILABLE ? 'languageMissing' : 'speechUnsupported';
    default:
      return 'failed';
  }
}

function getNativeOptions({
  locale,
  outputFile,
}: RecognitionOptions): ExpoSpeechRecognitionOptions {
  return {
    lang: locale,
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    addsPunctuation: true,
    maxAlternatives: 1,
    iosTaskHint: 'dictation',
    // The library's default mode, measurement, turns off gain control and records very quietly.
    iosCategory: {
      category: 'playAndRecord',
      categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
      mode: 'default',
    },
    volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
    recordingOptions: outputFile && {
      persist: true,
      outputDirectory: outputFile.directoryUri,
      outputFileName: outputFile.name,
      outputSampleRate: SAMPLE_RATE,
      outputEncoding: 'pcmFormatInt16',
    },
  };
}

export function startRecognition(
  module: RecognitionModule,
  listener: CaptureListener,
  options: RecognitionOptions,
): Capture {
  let startedAt: number | null = null;
  let isStopRequested = false;
  let endReason: CaptureEndReason | null = null;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let resolveEnded: (reason: CaptureEndReason) => void;
  const ended = new Promise<CaptureEndReason>((resolve) => (resolveEnded = resolve));

  function finishCapture(): void {
    clearTimeout(timeout);
    subscriptions.forEach((subscription) => subscription.remove());
    resolveEnded(endReason ?? 'ended');
  }

  function replaceTimeout(callback: () => void, delayMs: number): void {
    clearTimeout(timeout);
    timeout = setTimeout(callback, delayMs);
  }

  /** Both platforms have paths that emit no `end`; abort closes the file and the microphone. */
  function abortUnlessEnded(delayMs: number, reason: CaptureEndReason): void {
    replaceTimeout(() => {
      endReason ??= reason;
      replaceTimeout(finishCapture, END_TIMEOUT_MS);
      module.abort();
    }, delayMs);
  }

  function stopModule(): void {
    abortUnlessEnded(END_TIMEOUT_MS, 'ended');
    module.stop();
  }

  function stop(): void {
    if (isStopRequested) return;
    isStopRequested = true;
    // On iOS a stop before the start has completed is ignored, and the microphone then stays open.
    if (startedAt !== null && endReason === null) stopModule();
  }

  function stopIfSegmentIsLong(isBetweenUtterances: boolean): void {
    if (startedAt === null || options.segmentDurationMs === undefined) return;
    const limitMs = options.segmentDurationMs * (isBetweenUtterances ? 1 : 2);
    if (performance.now() - startedAt >= limitMs) stop();
  }

  const subscriptions = [
    module.addListener('audiostart', ({ uri }) => {
      startedAt = performance.now();
      clearTimeout(timeout);
      // iOS keeps recognising when it cannot create the file, and reports a null uri.
      if (options.outputFile && uri === null) endReason = 'failed';
      if (isStopRequested || endReason !== null) stopModule();
      else listener.onStart();
    }),
    module.addListener('volumechange', ({ value }) => {
      listener.onLevel(Math.min(Math.max(value / MAX_VOLUME, 0), 1));
      stopIfSegmentIsLong(false);
    }),
    module.addListener('result', ({ results, isFinal }) => {
      listener.onResult({ text: results[0]?.transcript ?? '', isFinal });
      stopIfSegmentIsLong(isFinal);
    }),
    module.addListener('error', (event) => {
      if (endReason !== null) return;
      endReason = getEndReason(event);
      abortUnlessEnded(END_TIMEOUT_MS, endReason);
    }),
    module.addListener('end', () => {
      // Android can emit the previous capture's `end` twice.
      if (startedAt !== null || endReason !== null) finishCapture();
    }),
  ];

  abortUnlessEnded(START_TIMEOUT_MS, 'failed');
  module.start(getNativeOptions(options));
  return { stop, ended };
}
