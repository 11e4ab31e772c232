import { createStore } from 'zustand/vanilla';

import type { FileRequest } from '../voice/audioFiles';
import { getRecordingPaths, listAudioEntries } from './audioPaths';
import type { RecordingDependencies } from './finishRecording';
import type { VoiceNoteUpload } from './voiceNoteStore';

export interface TransferDependencies extends RecordingDependencies {
  apiUrl: string;
  token: string;
}

interface TransferState {
  /** The notes whose audio exists only on this device. */
  pendingUploads: VoiceNoteUpload[];
  uploadingNoteId: string | null;
}

const MINUTE_MS = 60_000;

function getRetryDelayMs(failureCount: number): number {
  if (failureCount === 1) return MINUTE_MS;
  return (failureCount === 2 ? 5 : 30) * MINUTE_MS;
}

/** Keeps an account's audio files in step with its notes: uploads, downloads and deletions. */
export class AudioTransfers {
  readonly store = createStore<TransferState>(() => ({
    pendingUploads: [],
    uploadingNoteId: null,
  }));

  /** A note reports its upload only after the next pull. */
  private readonly uploadedNoteIds = new Set<string>();
  /** Null while uploads are stopped. */
  private uploadController: AbortController | null = null;
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;
  private lastRefresh = Promise.resolve();

  constructor(private readonly dependencies: TransferDependencies) {}

  /** Call when the server is reachable. Time spent offline counts as no failure. */
  startUploads(): void {
    this.uploadController ??= new AbortController();
    void this.refresh();
  }

  stopUploads(): void {
    this.uploadController?.abort();
    this.uploadController = null;
    clearTimeout(this.retryTimeout);
  }

  /** Call after any change to the notes or the files. Never rejects; the next call tries again. */
  refresh(): Promise<void> {
    this.lastRefresh = this.lastRefresh
      .then(() => this.compareFilesWithNotes())
      .then(() => this.startNextUpload())
      .catch(() => undefined);
    return this.lastRefresh;
  }

  async retryUpload(noteId: string): Promise<void> {
    const { pendingUploads } = this.store.getState();
    const failure = pendingUploads.find((upload) => upload.noteId === noteId)?.failure;
    if (!failure) return;
    await this.dependencies.notes.saveUploadFailure(noteId, { ...failure, nextAttemptAt: 0 });
    await this.refresh();
  }

  /** Fetches a recording that another device uploaded. A failure leaves no file. */
  async download(noteId: string, signal: AbortSignal): Promise<void> {
    const { accountId, voice } = this.dependencies;
    const paths = getRecordingPaths(accountId, noteId);
    try {
      await voice.files.create(paths.partialRecording);
      await voice.files.download(paths.partialRecording, this.createRequest(noteId, signal));
      await voice.files.move(paths.partialRecording, paths.recording);
    } finally {
      await voice.files.delete(paths.partialRecording);
    }
  }

  private createRequest(noteId: string, signal: AbortSignal): FileRequest {
    const { apiUrl, token } = this.dependencies;
    const url = `${apiUrl.replace(/\/$/, '')}/media/${noteId}`;
    return { url, headers: { Authorization: `Bearer ${token}` }, signal };
  }

  private async compareFilesWithNotes(): Promise<void> {
    const { accountId, voice, notes } = this.dependencies;
    // A note is created before its files, so in this order a file with no note was purged.
    const entries = await listAudioEntries(voice.files, accountId);
    const uploads = new Map((await notes.listUploads()).map((upload) => [upload.noteId, upload]));
    const pendingUploads: VoiceNoteUpload[] = [];
    for (const { path, noteId } of entries) {
      const upload = uploads.get(noteId);
      if (!upload) {
        await voice.files.delete(path);
      } else if (
        path === getRecordingPaths(accountId, noteId).recording &&
        this.isPending(upload)
      ) {
        pendingUploads.push(upload);
      }
    }
    this.store.setState({ pendingUploads });
  }

  private isPending({ noteId, isUploaded, isDeleted }: VoiceNoteUpload): boolean {
    return !isUploaded && !isDeleted && !this.uploadedNoteIds.has(noteId);
  }

  private startNextUpload(): void {
    clearTimeout(this.retryTimeout);
    const { pendingUploads, uploadingNoteId } = this.store.getState();
    if (this.uploadController === null || uploadingNoteId !== null) return;
    const getDueAt = (upload: VoiceNoteUpload): number => upload.failure?.nextAttemptAt ?? 0;
    const [nextUpload] = pendingUploads
      .filter((upload) => upload.isSynced)
      .sort((first, second) => getDueAt(first) - getDueAt(second));
    if (!nextUpload) return;
    const delayMs = getDueAt(nextUpload) - Date.now();
    if (delayMs > 0) this.retryTimeout = setTimeout(() => void this.refresh(), delayMs);
    else void this.upload(nextUpload, this.uploadController.signal);
  }

  private async upload({ noteId, failure }: VoiceNoteUpload, signal: AbortSignal): Promise<void> {
    const { accountId, voice, notes } = this.dependencies;
    this.store.setState({ uploadingNoteId: noteId });
    const isUploaded = await voice.files
      .upload(getRecordingPaths(accountId, noteId).recording, this.createRequest(noteId, signal))
      .then((status) => status === 204)
      .catch(() => false);

    if (isUploaded) {
      this.uploadedNoteIds.add(noteId);
    } else if (!signal.aborted) {
      const failureCount = (failure?.failureCount ?? 0) + 1;
      const nextAttemptAt = Date.now() + getRetryDelayMs(failureCount);
      // Without a stored delay, the next refresh would repeat the upload at once and without end.
      await notes
        .saveUploadFailure(noteId, { failureCount, nextAttemptAt })
        .catch(() => this.stopUploads());
    }
    // The first refresh reads the outcome, so that the second cannot start this upload again.
    await this.refresh();
    this.store.setState({ uploadingNoteId: null });
    await this.refresh();
  }
}
