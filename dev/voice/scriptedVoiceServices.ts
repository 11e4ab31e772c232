import { BYTES_PER_SECOND } from '../../src/services/recording/wav';
import type { AudioPlayer } from '../../src/services/voice/audioPlayer';
import type { RecognitionProblem } from '../../src/services/voice/capture';
import type { VoiceServices } from '../../src/services/voice/voiceServices';
import { createMemoryAudioFiles, type MemoryAudioFiles } from './memoryAudioFiles';
import {
  DICTATION_SCRIPT,
  RECORDING_SCRIPT,
  startScriptedCapture,
  type ScriptedCapture,
} from './scriptedMicrophone';

export interface ScriptedVoiceServices extends VoiceServices {
  files: MemoryAudioFiles;
  isMicrophoneGranted: boolean;
  recognitionProblem: RecognitionProblem | null;
  isScreenAwake: boolean;
  simulateCall(): void;
  simulateBackground(): void;
}

/** Plays nothing; its position moves only when it seeks. */
function createSilentPlayer(files: MemoryAudioFiles): AudioPlayer {
  return {
    async open(path, onStatus) {
      const durationSec = ((await files.getSize(path)) ?? 0) / BYTES_PER_SECOND;
      let status = { isPlaying: false, positionSec: 0, isFinished: false, hasFailed: false };
      const updateStatus = (changes: Partial<typeof status>): void =>
        onStatus((status = { ...status, ...changes }));
      return {
        play: async () => updateStatus({ isPlaying: true }),
        pause: () => updateStatus({ isPlaying: false }),
        seek: async (positionSec) =>
          updateStatus({ positionSec: Math.min(positionSec, durationSec) }),
        setRate: () => undefined,
        close: () => undefined,
      };
    },
  };
}

export function createScriptedVoiceServices(
  files = createMemoryAudioFiles(),
  player = createSilentPlayer(files),
): ScriptedVoiceServices {
  const backgroundListeners = new Set<() => void>();
  const remainingWordsByDirectory = new Map<string, string[]>();
  let capture: ScriptedCapture | null = null;

  /** A resumed recording continues its script, and each dictation starts anew. */
  function getRemainingWords(segmentPath?: string): string[] {
    if (segmentPath === undefined) return DICTATION_SCRIPT.join(' ').split(' ');
    const directory = segmentPath.slice(0, segmentPath.lastIndexOf('/'));
    const words = remainingWordsByDirectory.get(directory) ?? RECORDING_SCRIPT.join(' ').split(' ');
    remainingWordsByDirectory.set(directory, words);
    return words;
  }

  const voice: ScriptedVoiceServices = {
    files,
    player,
    isMicrophoneGranted: true,
    recognitionProblem: null,
    isScreenAwake: false,
    recorder: {
      requestPermission: async () => voice.isMicrophoneGranted,
      start: (listener, path) => (capture = startScriptedCapture(files, listener, [], path)),
    },
    recognizer: {
      prepare: async () => voice.recognitionProblem,
      start: (listener, path) =>
        (capture = startScriptedCapture(files, listener, getRemainingWords(path), path)),
      recoverSegment: async () => undefined,
      async downloadLanguage() {
        voice.recognitionProblem = null;
      },
    },
    keepAwake() {
      voice.isScreenAwake = true;
      return () => (voice.isScreenAwake = false);
    },
    subscribeToBackground(listener) {
      backgroundListeners.add(listener);
      return () => backgroundListeners.delete(listener);
    },
    simulateCall: () => capture?.end('interrupted'),
    simulateBackground: () => backgroundListeners.forEach((listener) => listener()),
  };
  return voice;
}
