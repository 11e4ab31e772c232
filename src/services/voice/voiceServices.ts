import type { AudioFileStore } from './audioFiles';
import type { AudioPlayer } from './audioPlayer';
import type { SpeechRecognizer } from './speechRecognizer';
import type { VoiceRecorder } from './voiceRecorder';

export interface VoiceServices {
  recorder: VoiceRecorder;
  recognizer: SpeechRecognizer;
  files: AudioFileStore;
  player: AudioPlayer;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  /** Calls listener when the app moves to the background. Returns an unsubscribe. */
  subscribeToBackground(listener: () => void): () => void;
}
