/**
 * An account's directory holds NOTE_ID.wav for each finished recording, and NOTE_ID.segments/
 * for one that is in progress or was cut off. The files are the only record of either state.
 */
import type { AudioFileStore } from '../voice/audioFiles';

interface RecordingPaths {
  recording: string;
  /** The recording while it is joined or downloaded. */
  partialRecording: string;
  segmentDirectory: string;
}

interface AudioEntry {
  path: string;
  noteId: string;
}

export function getRecordingPaths(accountId: string, noteId: string): RecordingPaths {
  return {
    recording: `${accountId}/${noteId}.wav`,
    partialRecording: `${accountId}/${noteId}.part`,
    segmentDirectory: `${accountId}/${noteId}.segments`,
  };
}

/** Segment names sort in recording order. */
export function getSegmentPath(paths: RecordingPaths, segmentIndex: number): string {
  return `${paths.segmentDirectory}/${String(segmentIndex).padStart(6, '0')}`;
}

export async function listSegmentPaths(
  files: AudioFileStore,
  paths: RecordingPaths,
): Promise<string[]> {
  const names = await files.list(paths.segmentDirectory);
  return names.sort().map((name) => `${paths.segmentDirectory}/${name}`);
}

export async function listAudioEntries(
  files: AudioFileStore,
  accountId: string,
): Promise<AudioEntry[]> {
  const names = await files.list(accountId);
  return names.map((name) => ({ path: `${accountId}/${name}`, noteId: name.replace(/\..*/, '') }));
}

export function deleteAccountAudio(files: AudioFileStore, accountId: string): Promise<void> {
  return files.delete(accountId);
}
