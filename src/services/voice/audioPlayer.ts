import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { getAudioFile } from './audioFiles';

export interface PlaybackStatus {
  isPlaying: boolean;
  positionSec: number;
  isFinished: boolean;
  hasFailed: boolean;
}

export interface Playback {
  play(): Promise<void>;
  pause(): void;
  seek(positionSec: number): Promise<void>;
  setRate(rate: number): void;
  close(): void;
}

export interface AudioPlayer {
  /** Opens a file of the AudioFileStore, paused. A finish or a failure is its last status. */
  open(path: string, onStatus: (status: PlaybackStatus) => void): Promise<Playback>;
}

const STATUS_INTERVAL_MS = 100;

export const expoAudioPlayer: AudioPlayer = {
  async open(path, onStatus) {
    const source = { uri: getAudioFile(path).uri };
    const player = createAudioPlayer(source, { updateInterval: STATUS_INTERVAL_MS });
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.didJustFinish || status.error) subscription.remove();
      onStatus({
        isPlaying: status.playing,
        positionSec: status.currentTime,
        isFinished: status.didJustFinish,
        hasFailed: Boolean(status.error),
      });
    });
    return {
      async play() {
        // Recording leaves the iOS audio session in a category that is silent or uses the headset.
        await setAudioModeAsync({
          playsInSilentMode: true,
          allowsRecording: false,
          interruptionMode: 'doNotMix',
        });
        player.play();
      },
      pause: () => player.pause(),
      // The default tolerance on iOS is unlimited.
      seek: (positionSec) => player.seekTo(positionSec, 0, 0),
      setRate: (rate) => player.setPlaybackRate(rate, 'high'),
      close() {
        subscription.remove();
        player.pause();
        player.remove();
        player.release();
      },
    };
  },
};
