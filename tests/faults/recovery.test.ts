import { randomUUID } from 'node:crypto';
import { readdir, readFile, utimes } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect, onTestFinished, vi } from 'vitest';

import { hasErrorCode } from '../../common/api/errors';
import { createScriptedVoiceServices } from '../../dev/voice/scriptedVoiceServices';
import { requestSignInMail } from '../../src/api/auth';
import { createVoiceNoteStore } from '../../src/database/voiceNotes';
import { getRecordingPaths } from '../../src/services/recording/audioPaths';
import { AudioTransfers } from '../../src/services/recording/audioTransfers';
import { pullItems } from '../support/serverRecords';
import { DAY_MS } from '../support/testClient';
import { createSamples, createWav } from '../voice/support';
import { IS_FULL_RUN, type Deployment } from './support/deployment';
import type { Device } from './support/device';
import { test } from './support/fixtures';
import { waitUntil } from './support/processes';
import { MODEL_ANSWER } from './support/remoteServers';

const RECORDING = createWav(createSamples(30));

vi.setConfig({ testTimeout: 240_000 });

/** Kills the API while the transaction that startWrite causes waits to write to tableName. */
async function killDuringWrite(deployment: Deployment, tableName: string, startWrite) {
  const lock = await deployment.lockTable(tableName);
  try {
    await startWrite();
    await lock.waitForBlockedWriter();
    await deployment.replicas[0].kill();
  } finally {
    lock.unlock();
  }
}

/** Kills the API after it has written a recording to disk, and before it has published it. */
async function killDuringUpload(deployment: Deployment, device: Device) {
  const { library, baseUrl: apiUrl, token } = device;
  const { accountId } = library;
  const voice = createScriptedVoiceServices();
  const notes = createVoiceNoteStore(library);
  const noteId = await notes.createNote({ title: 'Interview', contextId: null });
  voice.files.contents.set(getRecordingPaths(accountId, noteId).recording, RECORDING);
  await device.waitUntilSynced();
  const transfers = new AudioTransfers({ accountId, voice, notes, apiUrl, token });
  onTestFinished(() => transfers.stopUploads());

  await killDuringWrite(deployment, 'users', () => transfers.startUploads());
  await waitUntil(() => transfers.store.getState().pendingUploads[0]?.failure);
  return { noteId, transfers, directory: join(deployment.mediaDirectory, accountId) };
}

async function getRemainingCredits(device: Device) {
  return (await device.pullAll()).account.credits.monthlyRemaining;
}

describe('the API is killed', () => {
  test('an interrupted push is repeated, and stores its note once', async ({
    deployment,
    device,
  }) => {
    // The idempotency record is the last row that a push writes.
    await killDuringWrite(deployment, 'idempotency_records', () =>
      device.actions.createNote({ title: '', body: 'Interrupted' }),
    );
    await device.waitUntilOffline();

    await deployment.restore();
    await device.waitUntilSynced();

    const notes = await pullItems(device.api, 'note');
    expect(notes.map((note) => note.body)).toEqual(['Contoso', 'Interrupted']);
  });

  test('an interrupted answer can be retried with the last credit', async ({
    deployment,
    device,
  }) => {
    const askId = randomUUID();
    deployment.model.hangAfterTokenCount = 1;
    const answer = device.ask({ askId, onText: () => void deployment.replicas[0].kill() });
    await expect(answer).rejects.toMatchObject({ code: 'unreachable' });
    await deployment.replicas[0].kill();
    await deployment.restore();

    const retriedAnswer = await waitUntil(() =>
      device.ask({ askId }).catch((error) => {
        if (!hasErrorCode(error, 'answer_in_progress')) throw error;
      }),
    );

    expect(retriedAnswer).toMatchObject({ text: MODEL_ANSWER });
    expect(await getRemainingCredits(device)).toBe(0);
  });

  test('an interrupted upload is repeated, and stores the whole recording', async ({
    deployment,
    device,
  }) => {
    const { noteId, transfers, directory } = await killDuringUpload(deployment, device);

    await deployment.restore();
    // The automatic retry comes after a minute; the quick run presses Retry instead.
    if (!IS_FULL_RUN) await transfers.retryUpload(noteId);
    await waitUntil(async () => (await device.getItem(noteId)).uploadState === 'uploaded');

    expect((await readFile(join(directory, `${noteId}.wav`))).equals(RECORDING)).toBe(true);
  });

  test.runIf(IS_FULL_RUN)(
    'the worker removes the file of an interrupted upload, even after Redis was restarted',
    async ({ deployment, device }) => {
      const { directory } = await killDuringUpload(deployment, device);
      const [fileName] = await readdir(directory);
      const yesterday = new Date(Date.now() - DAY_MS);
      await utimes(join(directory, fileName), yesterday, yesterday);
      await deployment.redis.start();
      await deployment.worker.start();
      await deployment.sendTask('delete_expired_auth_records');
      await deployment.redis.kill();
      await waitUntil(() => deployment.worker.logLines.some((line) => /"error"/.test(line)));

      await deployment.redis.start();
      await deployment.sendTask('remove_abandoned_uploads');

      await expect.poll(() => readdir(directory), { timeout: 90_000 }).toEqual([]);
    },
  );
});

describe('another server fails', () => {
  test('devices sync while Redis is down', async ({ deployment, device }) => {
    await deployment.redis.start();
    await deployment.redis.kill();

    await device.actions.purgeItems([device.sourceNoteId]);
    await device.waitUntilSynced();

    expect((await device.pullAll()).purgedIds).toEqual([device.sourceNoteId]);
  });

  test('a hanging SMTP server is reported before the client times out', async ({ device }) => {
    const signIn = requestSignInMail(device.api, 'reader@example.com');

    await expect(signIn).rejects.toMatchObject({ code: 'mail_unavailable' });
  });

  test.for([0, 2])(
    'a model that hangs after %i tokens times out, and leaves the credit for a retry',
    async (tokenCount, { deployment, device }) => {
      const askId = randomUUID();
      deployment.model.hangAfterTokenCount = tokenCount;
      await expect(device.ask({ askId })).rejects.toMatchObject({ code: 'model_timeout' });

      await deployment.restore();

      expect(await device.ask({ askId })).toMatchObject({ text: MODEL_ANSWER });
    },
  );
});
