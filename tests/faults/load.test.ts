import { setTimeout as delay } from 'node:timers/promises';

import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { buildNote } from '../support/records';
import { pushItems } from '../support/serverRecords';
import { IS_FULL_RUN, startDeployment, type Deployment } from './support/deployment';
import { waitUntil } from './support/processes';
import {
  createSimulatedUsers,
  mergeSets,
  readServerState,
  runUnderLoad,
  type SimulatedUser,
} from './support/simulatedUsers';

const LOAD = IS_FULL_RUN
  ? { userCount: 200, meanPauseMs: 3_000, durationMs: 120_000, restartMarginMs: 10_000 }
  : { userCount: 12, meanPauseMs: 250, durationMs: 3_000, restartMarginMs: 1_000 };

vi.setConfig({ testTimeout: 120_000, hookTimeout: 400_000 });

let deployment: Deployment;

beforeAll(async () => {
  deployment = await startDeployment({ replicaCount: 2 });
  await deployment.restore();
});
afterAll(() => deployment?.stop());

const readLogs = () => deployment.replicas.flatMap((replica) => replica.readLog());

function printResponseTimes() {
  const entries = readLogs().filter((entry) => entry.route);
  const routes = [...new Set(entries.map((entry) => entry.route))];
  console.table(
    routes.map((route) => {
      const durations = entries
        .filter((entry) => entry.route === route)
        .map((entry) => entry.duration_ms)
        .sort((first, second) => first - second);
      const getQuantile = (share: number) => durations[Math.floor(share * (durations.length - 1))];
      return { route, count: durations.length, p50Ms: getQuantile(0.5), p95Ms: getQuantile(0.95) };
    }),
  );
}

/** Runs scenario under load, once, and defines the tests that hold after every scenario. */
function defineLoadRun(scenario: (users: SimulatedUser[]) => Promise<unknown>) {
  const users: SimulatedUser[] = [];

  beforeAll(async () => {
    users.push(...(await createSimulatedUsers(deployment, LOAD.userCount)));
    await runUnderLoad(users, LOAD, () => scenario(users));
  });
  afterAll(() => Promise.all(users.map(({ device }) => device.close())));

  test('the server has the last version of every note, and no other', async () => {
    for (const user of users) {
      expect((await readServerState(user)).noteBodies).toEqual(user.noteBodies);
    }
  });

  test('every answer that reached its done event is stored', async () => {
    expect(users.flatMap((user) => user.answeredIds)).not.toEqual([]);
    for (const user of users) {
      const { answeredIds } = await readServerState(user);
      expect(answeredIds).toEqual(expect.arrayContaining(user.answeredIds));
    }
  });

  test('each stored answer cost one credit, and nothing else did', async () => {
    for (const user of users) {
      const { answeredIds, spentCreditCount } = await readServerState(user);
      expect(spentCreditCount).toBe(answeredIds.length);
    }
  });

  test('no credit stays reserved', async () => {
    await expect.poll(deployment.countReservedCredits, { timeout: 30_000 }).toBe(0);
  });

  test("another device's write arrives through the other replica's event stream", async () => {
    const note = buildNote();

    await Promise.all(users.map(({ device }) => pushItems(device.api, [note])));

    for (const { device } of users) {
      expect(await waitUntil(() => device.getItem(note.id))).toMatchObject({ id: note.id });
    }
  });

  return users;
}

describe(`${LOAD.userCount} users on two replicas`, () => {
  const users = defineLoadRun(async () => {
    await delay(LOAD.durationMs);
    if (IS_FULL_RUN) printResponseTimes();
  });

  // An exhausted pool is logged as an error and answered with a 503.
  test('no replica logs a 5xx or an error', () => {
    expect(readLogs().filter(({ status, level }) => status >= 500 || level === 'ERROR')).toEqual(
      [],
    );
  });

  test('no device reports a sync failure', () => {
    expect(mergeSets(users.map(({ device }) => device.syncFailures))).toEqual([]);
  });

  test('a request is refused only when the credits are spent', () => {
    for (const { device, errorCodes, answeredIds } of users) {
      const allowedCodes = answeredIds.length === device.creditCount ? ['no_credits'] : [];
      expect(allowedCodes).toEqual(expect.arrayContaining([...errorCodes]));
    }
  });

  test('no event stream had to reconnect', () => {
    expect(users.map(({ device }) => device.getStreamCount())).toEqual(users.map(() => 1));
  });
});

describe('a crash and restart of PostgreSQL under load', () => {
  const users = defineLoadRun(async (users) => {
    await delay(LOAD.restartMarginMs);
    await deployment.postgres.kill();
    await waitUntil(() => users.every(({ device }) => device.syncFailures.size > 0));
    await deployment.postgres.start();
    await delay(LOAD.restartMarginMs);
  });

  test('no replica answers 500', () => {
    expect(readLogs().filter(({ message }) => message === 'Request failed')).toEqual([]);
  });

  test('devices report the outage as offline', () => {
    expect(mergeSets(users.map(({ device }) => device.syncFailures))).toEqual(['offline']);
  });

  test('search and Ask report the outage as unavailable', () => {
    const errorCodes = mergeSets(users.map((user) => user.errorCodes));

    expect(errorCodes.filter((code) => code !== 'no_credits')).toEqual(['unavailable']);
  });
});
