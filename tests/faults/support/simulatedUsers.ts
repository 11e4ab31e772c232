import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import pLimit from 'p-limit';

import { ApiError } from '../../../common/api/errors';
import { searchLibrary } from '../../../src/api/search';
import type { Deployment } from './deployment';
import { openDevice, type Device } from './device';

const SIGN_IN_CONCURRENCY = 8;

/** Writes, edits, searches and asks in turn, and records what it expects the server to hold. */
function createSimulatedUser(device: Device) {
  const noteBodies = new Map([[device.sourceNoteId, 'Contoso']]);
  const answeredIds: string[] = [];
  const errorCodes = new Set<string>();

  async function createNote() {
    const body = `Meeting ${randomUUID()} covered pricing and delivery. `.repeat(20);
    noteBodies.set(await device.actions.createNote({ title: 'Meeting', body }), body);
  }

  async function editLastNote() {
    const [noteId, body] = [...noteBodies].at(-1);
    const editedBody = `${body} Edit ${randomUUID()}.`;
    await device.actions.updateItem(noteId, { body: editedBody });
    noteBodies.set(noteId, editedBody);
  }

  async function searchNotes() {
    const request = { query: 'vendor shortlist' };
    const { results } = await searchLibrary(device.api, request, new AbortController().signal);
    const itemIds = results.map((result) => result.itemId).join();
    if (itemIds !== device.sourceNoteId) throw new Error(`Search returned itemIds=${itemIds}`);
  }

  async function askQuestion() {
    const askId = randomUUID();
    await device.ask({ askId });
    answeredIds.push(askId);
  }

  const steps = [createNote, searchNotes, editLastNote, askQuestion];
  return {
    device,
    noteBodies,
    answeredIds,
    errorCodes,
    async runStep(stepIndex: number) {
      try {
        await steps[stepIndex % steps.length]();
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        errorCodes.add(error.code);
      }
    },
  };
}

export type SimulatedUser = ReturnType<typeof createSimulatedUser>;

/** Every fourth user has one credit, and so runs out. */
export function createSimulatedUsers(deployment: Deployment, userCount: number) {
  const limit = pLimit(SIGN_IN_CONCURRENCY);
  return Promise.all(
    Array.from({ length: userCount }, (_, index) =>
      limit(async () => {
        const options = { replicaIndex: index, creditCount: index % 4 === 0 ? 1 : 20 };
        return createSimulatedUser(await openDevice(deployment, options));
      }),
    ),
  );
}

/** Keeps the users active while scenario runs, then waits until their devices have synced. */
export async function runUnderLoad(
  users: SimulatedUser[],
  { meanPauseMs }: { meanPauseMs: number },
  scenario: () => Promise<unknown>,
) {
  let isRunning = true;
  await Promise.all([
    scenario().finally(() => (isRunning = false)),
    ...users.map(async (user, userIndex) => {
      for (let stepIndex = userIndex; isRunning; stepIndex += 1) {
        await delay(Math.random() * 2 * meanPauseMs);
        await user.runStep(stepIndex);
      }
    }),
  ]);
  await Promise.all(users.map(({ device }) => device.waitUntilSynced()));
}

/** Returns what the server holds for a user. */
export async function readServerState({ device }: SimulatedUser) {
  const { items, askQueries, account } = await device.pullAll();
  return {
    noteBodies: new Map(items.map((item) => [item.id, item.type === 'note' && item.body])),
    answeredIds: askQueries.map((askQuery) => askQuery.id),
    spentCreditCount: device.creditCount - account.credits.monthlyRemaining,
  };
}

export function mergeSets<Value>(sets: Set<Value>[]) {
  return [...new Set(sets.flatMap((set) => [...set]))].sort();
}
