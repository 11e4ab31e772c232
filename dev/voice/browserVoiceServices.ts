import type { AudioPlayer } from '../../src/services/voice/audioPlayer';
import { fetchUnlessOffline } from '../browser/network';
import { useDevControls, type DevControls } from '../controls';
import { createMemoryAudioFiles, type MemoryAudioFiles } from './memoryAudioFiles';
import { createScriptedVoiceServices, type ScriptedVoiceServices } from './scriptedVoiceServices';

const FREE_BYTES = { free: Infinity, low: 10_000_000, full: 0 };

/** Cache Storage keeps the files across a reload, which stands in for a restart of the app. */
function createBrowserAudioFiles(): MemoryAudioFiles {
  const openedCache = caches.open('audio');
  return createMemoryAudioFiles({
    fetch: fetchUnlessOffline,
    async load() {
      const cache = await openedCache;
      const files: [string, Uint8Array<ArrayBuffer>][] = [];
      for (const request of await cache.keys()) {
        const buffer = await (await cache.match(request))?.arrayBuffer();
        if (buffer) files.push([new URL(request.url).pathname.slice(1), new Uint8Array(buffer)]);
      }
      return files;
    },
    async persist(path, bytes) {
      const cache = await openedCache;
      await (bytes ? cache.put(`/${path}`, new Response(bytes)) : cache.delete(`/${path}`));
    },
  });
}

function createBrowserPlayer(files: MemoryAudioFiles): AudioPlayer {
  return {
    async open(path, onStatus) {
      const blob = new Blob([files.contents.get(path) ?? ''], { type: 'audio/wav' });
      const audio = new Audio(URL.createObjectURL(blob));
      const listeners = new AbortController();
      const reportStatus = ({ type }: Event): void =>
        onStatus({
          isPlaying: !audio.paused,
          positionSec: audio.currentTime,
          isFinished: type === 'ended',
          hasFailed: type === 'error',
        });
      for (const type of ['play', 'pause', 'timeupdate', 'ended', 'error']) {
        audio.addEventListener(type, reportStatus, { signal: listeners.signal });
      }
      return {
        play: () => audio.play(),
        pause: () => audio.pause(),
        async seek(positionSec) {
          audio.currentTime = positionSec;
        },
        setRate(rate) {
          audio.playbackRate = rate;
        },
        close() {
          listeners.abort();
          audio.pause();
          URL.revokeObjectURL(audio.src);
        },
      };
    },
  };
}

export function createBrowserVoiceServices(): ScriptedVoiceServices {
  const files = createBrowserAudioFiles();
  const voice = createScriptedVoiceServices(files, createBrowserPlayer(files));

  function applyControls({ microphone, speech, storage }: DevControls): void {
    voice.isMicrophoneGranted = microphone !== 'denied';
    voice.recognitionProblem = speech === 'granted' ? null : speech;
    files.freeBytes = FREE_BYTES[storage];
    if (microphone === 'inCall') voice.simulateCall();
  }

  applyControls(useDevControls.getState());
  useDevControls.subscribe(applyControls);
  return voice;
}
