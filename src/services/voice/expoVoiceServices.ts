import { AudioModule, requestRecordingPermissionsAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { SAMPLE_RATE } from '../recording/wav';
import { expoAudioFileStore } from './audioFiles';
import { expoAudioPlayer } from './audioPlayer';
import { expoSpeechRecognizer } from './expoSpeechRecognizer';
import { startStreamCapture, type VoiceRecorder } from './voiceRecorder';
import type { VoiceServices } from './voiceServices';

const KEEP_AWAKE_TAG = 'recording';

// expo-audio's file recorder writes MPEG-4 on Android, which is unreadable after a crash and
// cannot be joined with the recogniser's segments. Its PCM stream has neither fault.
const expoVoiceRecorder: VoiceRecorder = {
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  start: (listener, segmentPath) =>
    startStreamCapture(
      new AudioModule.AudioStream({ sampleRate: SAMPLE_RATE, channels: 1, encoding: 'int16' }),
      listener,
      (samples) => expoAudioFileStore.append(segmentPath, samples),
    ),
};

export function createExpoVoiceServices(): VoiceServices {
  return {
    recorder: expoVoiceRecorder,
    recognizer: expoSpeechRecognizer,
    files: expoAudioFileStore,
    player: expoAudioPlayer,
    keepAwake() {
      void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      return () => void deactivateKeepAwake(KEEP_AWAKE_TAG);
    },
    subscribeToBackground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'background') listener();
      });
      return () => subscription.remove();
    },
  };
}
