import { MAX_RECORDING_SECONDS } from '../../../common/limits';
import type { VoiceServices } from '../voice/voiceServices';
import { getRecordingPaths, listAudioEntries, listSegmentPaths } from './audioPaths';
import type { VoiceNoteStore } from './voiceNoteStore';
import { BYTES_PER_SECOND, countSampleBytes, locateSamples, writeWav } from './wav';

export interface RecordingDependencies {
  accountId: string;
  voice: VoiceServices;
  notes: VoiceNoteStore;
}

/**
 * Joins a note's segments into its recording and saves the duration. The segments are deleted
 * last, so a failure or a crash at any step leaves a state that the next call completes.
 */
export async function finishRecording(
  { accountId, voice: { files }, notes }: RecordingDependencies,
  noteId: string,
): Promise<void> {
  const paths = getRecordingPaths(accountId, noteId);
  if ((await files.getSize(paths.recording)) === null) {
    const segmentPaths = await listSegmentPaths(files, paths);
    const ranges = await Promise.all(segmentPaths.map((path) => locateSamples(files, path)));
    const seconds = countSampleBytes(ranges) / BYTES_PER_SECOND;
    const durationSec = seconds === 0 ? 0 : Math.max(1, Math.round(seconds));
    await notes.updateNote(noteId, { durationSec: Math.min(durationSec, MAX_RECORDING_SECONDS) });
    if (seconds > 0) {
      try {
        await writeWav(files, ranges, paths.partialRecording);
        await files.move(paths.partialRecording, paths.recording);
      } finally {
        await files.delete(paths.partialRecording);
      }
    }
  }
  await files.delete(paths.segmentDirectory);
}

/** Finishes the recordings that a killed process left. No recording may be in progress. */
export async function recoverRecordings(dependencies: RecordingDependencies): Promise<void> {
  const { accountId, voice } = dependencies;
  for (const { path, noteId } of await listAudioEntries(voice.files, accountId)) {
    const paths = getRecordingPaths(accountId, noteId);
    if (path !== paths.segmentDirectory) continue;
    try {
      const lastSegmentPath = (await listSegmentPaths(voice.files, paths)).at(-1);
      if (lastSegmentPath) await voice.recognizer.recoverSegment(lastSegmentPath);
      await finishRecording(dependencies, noteId);
    } catch {
      // The segments stay for the next launch, and the note's screen reports them.
    }
  }
}
