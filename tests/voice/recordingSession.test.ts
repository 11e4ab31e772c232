import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { MAX_RECORDING_SECONDS } from '../../common/limits';
import { recoverRecordings } from '../../src/services/recording/finishRecording';
import {
  advanceSeconds,
  createRecordingFixture,
  createSamples,
  PATHS,
  startRecording,
} from './support';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('V2: a call after 20 s and 10 s more give 30 s of audio and the whole transcript', async () => {
  const { module, session, record, getNote, getRecordedSeconds } = await startRecording();
  await advanceSeconds(20);
  module.emitResult('before the call', false);
  module.emitError('interrupted');
  await advanceSeconds(60);

  await record();
  await advanceSeconds(10);
  module.emitResult('after the call', true);
  await session.stop();

  expect(await getRecordedSeconds()).toBe(30);
  expect(getNote()).toMatchObject({
    durationSec: 30,
    transcript: 'before the call after the call',
  });
});

test('V3: after a kill, the next launch has the transcript so far and playable audio', async () => {
  const { dependencies, voice, module, getNote, getRecordedSeconds } = await startRecording();
  module.emitResult('words not yet final', false);
  await advanceSeconds(5);
  vi.clearAllTimers();
  voice.recognizer.recoverSegment = (path) => voice.files.append(path, createSamples(5));

  await recoverRecordings(dependencies);

  expect(await getRecordedSeconds()).toBe(5);
  expect(getNote()).toMatchObject({ durationSec: 5, transcript: 'words not yet final' });
});

test('a crash while segments are deleted does not shorten the joined recording', async () => {
  const { dependencies, voice, session, getRecordedSeconds } = await startRecording();
  await advanceSeconds(4);
  await session.stop();
  voice.files.contents.set(`${PATHS.segmentDirectory}/000001`, createSamples(1));

  await recoverRecordings(dependencies);

  expect(await getRecordedSeconds()).toBe(4);
});

test('the note exists before any word is heard', async () => {
  const { getNote } = await startRecording();

  expect(getNote()).toMatchObject({ title: 'Voice note', transcript: '' });
});

test('Stop titles the note from its first words', async () => {
  const { module, session, getNote } = await startRecording();
  module.emitResult('call the vendor about the revised quote on Monday', true);

  await session.stop();

  expect(getNote().title).toBe('Call the vendor about the revised quote');
});

test('Stop keeps a final result that arrives after it was pressed', async () => {
  const { module, session, getNote } = await startRecording();
  module.stop.mockImplementation(() => {
    module.emitResult('last words', true);
    module.emitEnd();
  });

  await session.stop();

  expect(getNote().transcript).toBe('last words');
});

test('Stop leaves the joined recording as the only file', async () => {
  const { voice, session } = await startRecording();
  await advanceSeconds(1);

  await session.stop();

  expect([...voice.files.contents.keys()]).toEqual([PATHS.recording]);
});

test('the timer does not count a pause', async () => {
  const { session, record, getState } = await startRecording();
  await advanceSeconds(3);

  session.pause();
  await advanceSeconds(60);
  await record();
  await advanceSeconds(2);

  expect(getState().elapsedSec).toBe(5);
});

test('Resume waits until the previous capture has ended', async () => {
  const { module, session } = await startRecording();
  module.stop.mockImplementation(() => undefined);
  session.pause();

  void session.record();
  await advanceSeconds(1);

  expect(module.start).toHaveBeenCalledTimes(1);
});

test('the screen stays awake only while recording', async () => {
  const { voice, session } = await startRecording();
  const wasAwake = voice.isScreenAwake;

  await session.stop();

  expect([wasAwake, voice.isScreenAwake]).toEqual([true, false]);
});

test('moving to the background pauses and saves the transcript', async () => {
  const { voice, module, getState, getNote } = await startRecording();
  module.emitResult('keep this', false);

  voice.simulateBackground();
  await advanceSeconds(0);

  expect(getState()).toMatchObject({ status: 'paused', notice: 'backgrounded' });
  expect(getNote().transcript).toBe('keep this');
});

test('Discard removes the note and its audio', async () => {
  const { voice, notes, session } = await startRecording();
  await advanceSeconds(3);

  await session.discard();

  expect([notes.records.size, voice.files.contents.size]).toEqual([0, 0]);
});

test('closing during the permission prompt creates no note', async () => {
  const { voice, notes, session, record } = createRecordingFixture();
  let answerPrompt;
  voice.recorder.requestPermission = () => new Promise((resolve) => (answerPrompt = resolve));
  await record();

  const stopped = session.stop();
  answerPrompt(true);
  await stopped;

  expect(notes.records.size).toBe(0);
});

test('the recording stops and is saved at the 2-hour limit', async () => {
  const { session, getState } = await startRecording();
  session.store.setState({ elapsedSec: MAX_RECORDING_SECONDS - 1 });

  await advanceSeconds(2);

  expect(getState()).toMatchObject({ status: 'saved', notice: 'limitReached' });
});

test('low storage pauses while there is still space to save', async () => {
  const { voice, session, getState, getRecordedSeconds } = await startRecording();
  voice.files.freeBytes = 10_000_000;

  await advanceSeconds(10);
  const { notice } = getState();
  await session.stop();

  expect([notice, await getRecordedSeconds()]).toEqual(['storageFull', 2]);
});

test('a save that fails on a full disk succeeds when it is repeated', async () => {
  const { voice, session, getState, getRecordedSeconds } = await startRecording();
  await advanceSeconds(3);
  voice.files.freeBytes = 0;
  await session.stop();
  const { status } = getState();

  voice.files.freeBytes = Infinity;
  await session.stop();

  expect([status, await getRecordedSeconds()]).toEqual(['saveFailed', 3]);
});

test('a denied microphone starts nothing and creates no note', async () => {
  const { voice, notes, record, getState } = createRecordingFixture();
  voice.isMicrophoneGranted = false;

  await record();

  expect(getState()).toMatchObject({ status: 'idle', notice: 'microphoneDenied' });
  expect(notes.records.size).toBe(0);
});
