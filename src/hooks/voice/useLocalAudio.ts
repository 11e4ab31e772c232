import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getRecordingPaths, listSegmentPaths } from '../../services/recording/audioPaths';
import { readWaveform } from '../../services/recording/wav';
import { DATABASE_QUERY_OPTIONS } from '../useDatabaseQuery';
import { useVoiceLibrary } from './VoiceProvider';

export type LocalAudio =
  | { state: 'available'; waveform: number[] }
  /** `unfinished`: the segments are here, and joining them failed. */
  | { state: 'unfinished' | 'missing' };

const WAVEFORM_BAR_COUNT = 160;

/** What this device holds of a note's audio. */
export function useLocalAudio(noteId: string): UseQueryResult<LocalAudio> {
  const { dependencies, recover } = useVoiceLibrary();
  const { accountId, voice } = dependencies;
  return useQuery({
    ...DATABASE_QUERY_OPTIONS,
    queryKey: ['localAudio', accountId, noteId],
    async queryFn(): Promise<LocalAudio> {
      await recover();
      const paths = getRecordingPaths(accountId, noteId);
      if ((await voice.files.getSize(paths.recording)) !== null) {
        const waveform = await readWaveform(voice.files, paths.recording, WAVEFORM_BAR_COUNT);
        return { state: 'available', waveform };
      }
      const segmentPaths = await listSegmentPaths(voice.files, paths);
      return { state: segmentPaths.length > 0 ? 'unfinished' : 'missing' };
    },
  });
}
