import { createStore } from 'zustand/vanilla';

import { MAX_RECORDING_SECONDS } from '../../../common/limits';
import type { Capture, CaptureEndReason, RecognitionProblem } from '../voice/capture';
import { getRecordingPaths, getSegmentPath } from './audioPaths';
import { finishRecording, type RecordingDependencies } from './finishRecording';
import {
  applyResult,
  confirmTranscript,
  createTitle,
  DEFAULT_TITLE,
  EMPTY_TRANSCRIPT,
  getTranscriptText,
  type Transcript,
} from './transcript';
import { BYTES_PER_SECOND } from './wav';

/** idle -> starting -> recording <-> paused -> saving -> saved | saveFailed | discarded */
export type RecordingStatus =
  'idle' | 'starting' | 'recording' | 'paused' | 'saving' | 'saved' | 'saveFailed' | 'discarded';

/** Why the recording did not start, or paused or stopped by itself. */
export type RecordingNotice =
  | 'microphoneDenied'
  | 'microphoneUnavailable'
  | 'interrupted'
  | 'backgrounded'
  | 'storageFull'
  | 'limitReached';

export type TranscriptProblem = RecognitionProblem | 'speechFailed';

export interface RecordingState {
  status: RecordingStatus;
  noteId: string | null;
  contextId: string | null;
  elapsedSec: number;
  /** The latest input levels, oldest first. */
  levels: number[];
  transcript: Transcript;
  notice: RecordingNotice | null;
  /** When set, audio is recorded without a transcript. */
  transcriptProblem: TranscriptProblem | null;
}

const LEVEL_COUNT = 48;

const TICK_INTERVAL_MS = 250;
const CHECKPOINT_INTERVAL_MS = 2_000;
/** Kept free for the database, beyond the copy that joining the segments makes. */
const RESERVED_BYTES = 50 * 1024 * 1024;
/** A capture that ends by itself within this time did not work. */
const MIN_CAPTURE_MS = 1_000;
const MAX_RECOGNIZER_FAILURES = 3;

/** The state machine of one voice note, from Record to Stop or Discard. */
export class RecordingSession {
  readonly store = createStore<RecordingState>(() => ({
    status: 'idle',
    noteId: null,
    contextId: null,
    elapsedSec: 0,
    levels: Array<number>(LEVEL_COUNT).fill(0),
    transcript: EMPTY_TRANSCRIPT,
    notice: null,
    transcriptProblem: null,
  }));

  private capture: Capture | null = null;
  private captureLoop = Promise.resolve();
  private segmentCount = 0;
  private recognizerFailureCount = 0;
  /** When elapsedSec was last advanced; null while the microphone delivers nothing. */
  private measuredAtMs: number | null = null;
  private savedText = '';

  /** No capture starts before `recovery` resolves, because recovery claims unfinished segments. */
  constructor(
    private readonly dependencies: RecordingDependencies,
    private readonly recovery: Promise<void>,
  ) {}

  /** Starts the recording, or resumes it. */
  async record(): Promise<void> {
    const previousStatus = this.state.status;
    if (previousStatus !== 'idle' && previousStatus !== 'paused') return;
    this.store.setState({ status: 'starting', notice: null });
    await this.captureLoop;
    this.captureLoop = this.prepareAndCapture(previousStatus);
  }

  pause(notice: RecordingNotice | null = null): void {
    if (this.state.status !== 'recording') return;
    this.store.setState({ status: 'paused', notice });
    this.stopCapture();
  }

  /** Saves the note. After a failure it can be called again. */
  async stop(notice: RecordingNotice | null = null): Promise<void> {
    await this.close(notice, async (noteId) => {
      await this.saveTranscript(noteId);
      await finishRecording(this.dependencies, noteId);
      return 'saved';
    });
  }

  async discard(): Promise<void> {
    const { accountId, voice, notes } = this.dependencies;
    await this.close(null, async (noteId) => {
      await notes.purgeNote(noteId);
      await voice.files.delete(getRecordingPaths(accountId, noteId).segmentDirectory);
      return 'discarded';
    });
  }

  async setContext(contextId: string | null): Promise<void> {
    const { noteId } = this.state;
    if (noteId !== null) await this.dependencies.notes.updateNote(noteId, { contextId });
    this.store.setState({ contextId });
  }

  private get state(): RecordingState {
    return this.store.getState();
  }

  private hasStatus(...statuses: RecordingStatus[]): boolean {
    return statuses.includes(this.state.status);
  }

  private async close(
    notice: RecordingNotice | null,
    closeNote: (noteId: string) => Promise<RecordingStatus>,
  ): Promise<void> {
    if (this.hasStatus('saving', 'saved', 'discarded')) return;
    this.store.setState({ status: 'saving', notice });
    this.stopCapture();
    await this.captureLoop;
    const { noteId } = this.state;
    const status =
      noteId === null ? 'discarded' : await closeNote(noteId).catch(() => 'saveFailed' as const);
    this.store.setState({ status });
  }

  private async prepareAndCapture(previousStatus: RecordingStatus): Promise<void> {
    const notice = await this.prepare().catch(() => 'microphoneUnavailable' as const);
    const { noteId } = this.state;
    if (!this.hasStatus('starting')) return;
    if (notice !== null || noteId === null) {
      this.store.setState({ status: previousStatus, notice });
      return;
    }
    this.store.setState({ status: 'recording' });
    await this.captureUntilPaused(noteId);
  }

  /** Checks the permissions and the disk, and creates the note. Resolves to any obstacle. */
  private async prepare(): Promise<RecordingNotice | null> {
    const { voice, notes } = this.dependencies;
    await this.recovery;
    if (!(await voice.recorder.requestPermission())) return 'microphoneDenied';
    if (await this.isStorageLow()) return 'storageFull';
    this.recognizerFailureCount = 0;
    const transcriptProblem = await voice.recognizer.prepare().catch(() => 'speechFailed' as const);
    this.store.setState({ transcriptProblem });
    const { noteId, contextId } = this.state;
    if (noteId === null && this.hasStatus('starting')) {
      this.store.setState({ noteId: await notes.createNote({ title: DEFAULT_TITLE, contextId }) });
    }
    return null;
  }

  /** Recognisers end by themselves, so one stretch of recording may take several segments. */
  private async captureUntilPaused(noteId: string): Promise<void> {
    const { voice } = this.dependencies;
    const allowSleep = voice.keepAwake();
    // The system takes the microphone from a background app, and may then end the process.
    const unsubscribe = voice.subscribeToBackground(() => this.pause('backgrounded'));
    const intervals = [
      setInterval(() => this.tick(), TICK_INTERVAL_MS),
      setInterval(() => void this.saveCheckpoint(noteId), CHECKPOINT_INTERVAL_MS),
    ];
    while (this.hasStatus('recording')) {
      const startedAtMs = performance.now();
      const reason = await this.captureSegment(noteId).catch(() => 'failed' as const);
      if (this.hasStatus('recording')) this.handleEnd(reason, performance.now() - startedAtMs);
    }
    intervals.forEach((interval) => clearInterval(interval));
    unsubscribe();
    allowSleep();
    await this.saveCheckpoint(noteId);
  }

  private async captureSegment(noteId: string): Promise<CaptureEndReason> {
    const { accountId, voice } = this.dependencies;
    const path = getSegmentPath(getRecordingPaths(accountId, noteId), this.segmentCount++);
    await voice.files.create(path);
    if (!this.hasStatus('recording')) return 'ended';

    const source = this.state.transcriptProblem === null ? voice.recognizer : voice.recorder;
    this.capture = source.start(
      {
        onStart: () => {
          if (this.hasStatus('recording')) this.measuredAtMs = performance.now();
        },
        onLevel: (level) =>
          this.store.setState(({ levels }) => ({ levels: [...levels.slice(1), level] })),
        onResult: (result) =>
          this.store.setState(({ transcript }) => ({
            transcript: applyResult(transcript, result, performance.now()),
          })),
      },
      path,
    );
    const reason = await this.capture.ended;
    this.capture = null;
    this.stopCapture();
    this.store.setState(({ transcript }) => ({ transcript: confirmTranscript(transcript) }));
    return reason;
  }

  /** Decides how to continue after a capture that ended without being asked to. */
  private handleEnd(reason: CaptureEndReason, durationMs: number): void {
    if (reason === 'interrupted') return this.pause('interrupted');
    if (this.state.transcriptProblem !== null) return this.pause('microphoneUnavailable');
    if (reason !== 'ended' && reason !== 'failed') {
      return this.store.setState({ transcriptProblem: reason });
    }
    const hasFailed = reason === 'failed' || durationMs < MIN_CAPTURE_MS;
    this.recognizerFailureCount = hasFailed ? this.recognizerFailureCount + 1 : 0;
    if (this.recognizerFailureCount >= MAX_RECOGNIZER_FAILURES) {
      this.store.setState({ transcriptProblem: 'speechFailed' });
    }
  }

  private stopCapture(): void {
    this.advanceElapsedTime();
    this.measuredAtMs = null;
    this.capture?.stop();
  }

  private advanceElapsedTime(): void {
    if (this.measuredAtMs === null) return;
    const nowMs = performance.now();
    const elapsedSec = this.state.elapsedSec + (nowMs - this.measuredAtMs) / 1000;
    this.measuredAtMs = nowMs;
    this.store.setState({ elapsedSec: Math.min(elapsedSec, MAX_RECORDING_SECONDS) });
  }

  private tick(): void {
    this.advanceElapsedTime();
    if (this.state.elapsedSec >= MAX_RECORDING_SECONDS) void this.stop('limitReached');
  }

  private async isStorageLow(): Promise<boolean> {
    const freeBytes = await this.dependencies.voice.files.getFreeBytes();
    return freeBytes < this.state.elapsedSec * BYTES_PER_SECOND + RESERVED_BYTES;
  }

  private async saveCheckpoint(noteId: string): Promise<void> {
    try {
      await this.saveTranscript(noteId);
      if (await this.isStorageLow()) this.pause('storageFull');
    } catch {
      this.pause('storageFull');
    }
  }

  /** Includes the pending words: before iOS 18 they are the whole transcript. */
  private async saveTranscript(noteId: string): Promise<void> {
    const text = getTranscriptText(this.state.transcript);
    if (text === this.savedText) return;
    await this.dependencies.notes.updateNote(noteId, {
      title: createTitle(text),
      transcript: text,
      durationSec: Math.floor(this.state.elapsedSec),
    });
    this.savedText = text;
  }
}
