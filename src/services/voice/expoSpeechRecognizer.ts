import { File, Paths } from 'expo-file-system';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { getAudioFile } from './audioFiles';
import { getRecognitionLocale, prepareRecognition, startRecognition } from './nativeRecognition';
import type { SpeechRecognizer } from './speechRecognizer';

/** Android loads a whole segment into memory when it ends, so segments there stay short. */
const ANDROID_SEGMENT_DURATION_MS = 5 * 60_000;
/** Until a segment ends, Android keeps its samples in the cache directory under this name. */
const ANDROID_TEMPORARY_FILE = /^temp_[\da-f-]{36}\.pcm$/;

/** supportsOnDeviceRecognition reports on the device's locale only, so no other is used. */
function getDeviceLocale(): string {
  return getRecognitionLocale(Intl.DateTimeFormat().resolvedOptions().locale);
}

export const expoSpeechRecognizer: SpeechRecognizer = {
  prepare: () => prepareRecognition(ExpoSpeechRecognitionModule),

  start(listener, segmentPath) {
    const file = segmentPath === undefined ? undefined : getAudioFile(segmentPath);
    return startRecognition(ExpoSpeechRecognitionModule, listener, {
      locale: getDeviceLocale(),
      outputFile: file && { directoryUri: file.parentDirectory.uri, name: file.name },
      segmentDurationMs: Platform.select({ android: ANDROID_SEGMENT_DURATION_MS }),
    });
  },

  async recoverSegment(segmentPath) {
    const segment = getAudioFile(segmentPath);
    const [newestFile, ...olderFiles] = Paths.cache
      .list()
      .filter((entry) => entry instanceof File)
      .filter((file) => ANDROID_TEMPORARY_FILE.test(file.name))
      .sort((first, second) => (second.lastModified ?? 0) - (first.lastModified ?? 0));
    olderFiles.forEach((file) => file.delete());
    if (!newestFile) return;
    if (newestFile.size > segment.size) await newestFile.move(segment, { overwrite: true });
    else newestFile.delete();
  },

  async downloadLanguage() {
    await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({
      locale: getDeviceLocale(),
    });
  },
};
