import { useEffect, useRef, useState } from 'react';

import { getRecordingPaths } from '../../services/recording/audioPaths';
import type { Playback, PlaybackStatus } from '../../services/voice/audioPlayer';
import { useLocalAudio } from './useLocalAudio';
import { useVoiceLibrary } from './VoiceProvider';

type PlaybackState = 'paused' | 'downloading' | 'playing' | 'downloadFailed' | 'playFailed';

interface PlaybackControls {
  state: PlaybackState;
  positionSec: number;
  rate: number;
  /** Downloads the recording first if this device lacks it. */
  play: () => void;
  pause: () => void;
  seek: (positionSec: number) => void;
  selectNextRate: () => void;
}

const RATES = [1, 1.25, 1.5, 2, 0.75];

export function usePlayback(noteId: string): PlaybackControls {
  const { dependencies, transfers } = useVoiceLibrary();
  const localAudio = useLocalAudio(noteId);
  const [state, setState] = useState<PlaybackState>('paused');
  const [positionSec, setPositionSec] = useState(0);
  const [rateIndex, setRateIndex] = useState(0);
  const [playback, setPlayback] = useState<Playback | null>(null);
  const openingRef = useRef<AbortController | null>(null);
  const rate = RATES[rateIndex] ?? 1;

  useEffect(() => () => playback?.close(), [playback]);
  useEffect(() => {
    playback?.setRate(rate);
  }, [playback, rate]);
  useEffect(() => () => openingRef.current?.abort(), []);

  function handleStatus(status: PlaybackStatus): void {
    if (status.hasFailed || status.isFinished) {
      // The next play opens the file again, at its start.
      setPlayback(null);
      setPositionSec(0);
      setState(status.hasFailed ? 'playFailed' : 'paused');
    } else {
      setPositionSec(status.positionSec);
      setState(status.isPlaying ? 'playing' : 'paused');
    }
  }

  async function openAndPlay(signal: AbortSignal): Promise<void> {
    let failedState: PlaybackState = 'downloadFailed';
    try {
      if (localAudio.data?.state !== 'available') {
        setState('downloading');
        await transfers.download(noteId, signal);
        await localAudio.refetch();
      }
      failedState = 'playFailed';
      const path = getRecordingPaths(dependencies.accountId, noteId).recording;
      const newPlayback = await dependencies.voice.player.open(path, handleStatus);
      if (signal.aborted) return newPlayback.close();
      setPlayback(newPlayback);
      await newPlayback.seek(positionSec);
      await newPlayback.play();
    } catch {
      if (!signal.aborted) setState(failedState);
    }
  }

  async function play(): Promise<void> {
    if (playback) return playback.play().catch(() => setState('playFailed'));
    if (openingRef.current) return;
    openingRef.current = new AbortController();
    await openAndPlay(openingRef.current.signal);
    openingRef.current = null;
  }

  function pause(): void {
    openingRef.current?.abort();
    playback?.pause();
    setState('paused');
  }

  function seek(newPositionSec: number): void {
    setPositionSec(newPositionSec);
    playback?.seek(newPositionSec).catch(() => setState('playFailed'));
  }

  const selectNextRate = (): void => setRateIndex((rateIndex + 1) % RATES.length);
  return { state, positionSec, rate, play, pause, seek, selectNextRate };
}
