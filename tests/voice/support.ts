import { vi } from 'vitest';

import { concatenateBytes } from '../../dev/voice/memoryAudioFiles';
import { createScriptedVoiceServices } from '../../dev/voice/scriptedVoiceServices';
import { getRecordingPaths } from '../../src/services/recording/audioPaths';
import { RecordingSession } from '../../src/services/recording/recordingSession';
import { BYTES_PER_SECOND, createWavHeader, locateSamples } from '../../src/services/recording/wav';
import { prepareRecognition, startRecognition } from '../../src/services/voice/nativeRecognition';

export const ACCOUNT_ID = 'account';
export const NOTE_ID = 'note-1';
export const PATHS = getRecordingPaths(ACCOUNT_ID, NOTE_ID);

export const advanceSeconds = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);

export function createSamples(seconds, byteValue = 1) {
  return new Uint8Array(seconds * BYTES_PER_SECOND).fill(byteValue);
}

export function createWav(samples) {
  return concatenateBytes(createWavHeader(samples.length), samples);
}

export function createNoteStore() {
  const records = new Map();
  return {
    records,
    async createNote(fields) {
      const noteId = `note-${records.size + 1}`;
      const upload = { noteId, isSynced: true, isUploaded: false, isDeleted: false, failure: null };
      records.set(noteId, { ...upload, ...fields, transcript: '', durationSec: 0 });
      return noteId;
    },
    updateNote: async (noteId, changes) => void Object.assign(records.get(noteId), changes),
    purgeNote: async (noteId) => void records.delete(noteId),
    listUploads: async () => structuredClone([...records.values()]),
    saveUploadFailure: async (noteId, failure) =>
      void Object.assign(records.get(noteId), { failure }),
  };
}

export function createEmitter() {
  const subscriptions = new Set();
  return {
    addListener(name, listener) {
      const subscription = { name, listener, remove: () => subscriptions.delete(subscription) };
      subscriptions.add(subscription);
      return subscription;
    },
    emit(name, event = null) {
      [...subscriptions]
        .filter((entry) => entry.name === name)
        .forEach((entry) => entry.listener(event));
    },
  };
}

/** expo-speech-recognition's module. It starts and ends as documented; tests emit the rest. */
export function createRecognitionModule(files?) {
  let startedAt;
  const module = {
    ...createEmitter(),
    supportsOnDeviceRecognition: () => true,
    supportsRecording: () => true,
    requestSpeechRecognizerPermissionsAsync: async () => ({ granted: true }),
    start: vi.fn(() => {
      startedAt = performance.now();
      queueMicrotask(() => {
        module.emit('start');
        module.emit('audiostart', { uri: 'file:///segment' });
      });
    }),
    stop: vi.fn(() => module.emitEnd()),
    abort: vi.fn(() => module.emitError('aborted')),
    emitResult: (transcript, isFinal) =>
      module.emit('result', { isFinal, results: [{ transcript }] }),
    emitError(error, code?) {
      module.emit('error', { error, code });
      module.emitEnd();
    },
    emitEnd() {
      const output = module.start.mock.lastCall[0].recordingOptions;
      if (files && output) {
        const samples = createSamples((performance.now() - startedAt) / 1000);
        files.contents.set(
          `${output.outputDirectory}/${output.outputFileName}`,
          createWav(samples),
        );
      }
      module.emit('audioend');
      module.emit('end');
    },
  };
  return module;
}

/** A session whose recogniser is the production adapter over a scripted native module. */
export function createRecordingFixture() {
  const voice = createScriptedVoiceServices();
  const module = createRecognitionModule(voice.files);
  voice.recognizer = {
    ...voice.recognizer,
    prepare: () => prepareRecognition(module),
    start(listener, segmentPath) {
      const name = segmentPath?.split('/').at(-1);
      const outputFile = name && { directoryUri: PATHS.segmentDirectory, name };
      return startRecognition(module, listener, { locale: 'en-GB', outputFile });
    },
  };
  const notes = createNoteStore();
  const dependencies = { accountId: ACCOUNT_ID, voice, notes };
  const session = new RecordingSession(dependencies, Promise.resolve());
  return {
    dependencies,
    voice,
    module,
    notes,
    session,
    getState: session.store.getState,
    getNote: () => notes.records.get(NOTE_ID),
    async record() {
      await session.record();
      await advanceSeconds(0);
    },
    async getRecordedSeconds() {
      return (await locateSamples(voice.files, PATHS.recording)).byteCount / BYTES_PER_SECOND;
    },
  };
}

export async function startRecording() {
  const fixture = createRecordingFixture();
  await fixture.record();
  return fixture;
}
