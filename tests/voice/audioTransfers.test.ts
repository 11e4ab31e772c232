import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createMemoryAudioFiles } from '../../dev/voice/memoryAudioFiles';
import { deleteAccountAudio } from '../../src/services/recording/audioPaths';
import { AudioTransfers } from '../../src/services/recording/audioTransfers';
import { ACCOUNT_ID, advanceSeconds, createNoteStore, NOTE_ID, PATHS } from './support';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

async function createFixture({ status = 204, note = {} } = {}) {
  const requestMinutes = [];
  const fetch = vi.fn(async () => {
    requestMinutes.push(Date.now() / 60_000);
    return new Response(status === 200 ? 'audio' : null, { status });
  });
  const files = createMemoryAudioFiles({ fetch });
  const notes = createNoteStore();
  await notes.createNote(note);
  await files.create(PATHS.recording);
  const createTransfers = () =>
    new AudioTransfers({
      accountId: ACCOUNT_ID,
      voice: { files },
      notes,
      apiUrl: 'https://api.example.com',
      token: 'token',
    });
  return { fetch, requestMinutes, files, notes, createTransfers, transfers: createTransfers() };
}

const advanceMinutes = (minutes) => advanceSeconds(minutes * 60);

test("a recording is uploaded once, under its note's id", async () => {
  const { fetch, transfers } = await createFixture();

  transfers.startUploads();
  await advanceMinutes(60);

  expect(fetch.mock.calls.map(([url]) => url)).toEqual([
    `https://api.example.com/media/${NOTE_ID}`,
  ]);
});

test('a failed upload is retried after 1, 5 and 30 minutes, then every 30', async () => {
  const { requestMinutes, transfers } = await createFixture({ status: 503 });

  transfers.startUploads();
  await advanceMinutes(100);

  expect(requestMinutes).toEqual([0, 1, 6, 36, 66, 96]);
});

test('the retry schedule continues after a restart', async () => {
  const { requestMinutes, transfers, createTransfers } = await createFixture({ status: 503 });
  transfers.startUploads();
  await advanceMinutes(2);
  transfers.stopUploads();

  createTransfers().startUploads();
  await advanceMinutes(40);

  expect(requestMinutes).toEqual([0, 1, 6, 36]);
});

test('Retry uploads at once', async () => {
  const { requestMinutes, transfers } = await createFixture({ status: 503 });
  transfers.startUploads();
  await advanceMinutes(0.5);

  await transfers.retryUpload(NOTE_ID);

  expect(requestMinutes).toEqual([0, 0.5]);
});

test('a failing upload does not delay another', async () => {
  const failure = { failureCount: 3, nextAttemptAt: 1_800_000 };
  const { fetch, files, notes, transfers } = await createFixture({ note: { failure } });
  await files.create(`${ACCOUNT_ID}/${await notes.createNote({})}.wav`);

  transfers.startUploads();
  await advanceMinutes(0);

  expect(fetch.mock.lastCall[0]).toContain('note-2');
});

test.each([
  ['the server does not have yet', { isSynced: false }],
  ['is in Trash', { isDeleted: true }],
  ['is already uploaded', { isUploaded: true }],
])('the audio of a note that %s is kept and not uploaded', async (_, note) => {
  const { fetch, files, transfers } = await createFixture({ note });

  transfers.startUploads();
  await advanceMinutes(60);

  expect([fetch.mock.calls.length, files.contents.size]).toEqual([0, 1]);
});

test('while offline a recording stays pending, with no failure', async () => {
  const { transfers } = await createFixture();

  await transfers.refresh();
  await advanceMinutes(60);

  expect(transfers.store.getState().pendingUploads).toMatchObject([{ failure: null }]);
});

test("a purged note's recording and segments are deleted", async () => {
  const { files, notes, transfers } = await createFixture();
  await files.create(`${PATHS.segmentDirectory}/000000`);
  await notes.purgeNote(NOTE_ID);

  await transfers.refresh();

  expect(files.contents.size).toBe(0);
});

test("erasing an account keeps another account's audio", async () => {
  const { files } = await createFixture();
  await files.create('other-account/note.wav');

  await deleteAccountAudio(files, ACCOUNT_ID);

  expect([...files.contents.keys()]).toEqual(['other-account/note.wav']);
});

test('a download becomes the local recording', async () => {
  const { files, transfers } = await createFixture({ status: 200 });
  await files.delete(PATHS.recording);

  await transfers.download(NOTE_ID, new AbortController().signal);

  expect(await files.getSize(PATHS.recording)).toBe('audio'.length);
});

test('a failed download leaves no file', async () => {
  const { files, transfers } = await createFixture({ status: 503 });
  await files.delete(PATHS.recording);

  await expect(transfers.download(NOTE_ID, new AbortController().signal)).rejects.toThrow('503');

  expect(files.contents.size).toBe(0);
});
