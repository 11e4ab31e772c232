/** SYNC_SEED_COUNT sets the number of seeds, and SYNC_FIRST_SEED the first of them. */
import fc from 'fast-check';
import { describe, expect } from 'vitest';

import { FREE_ITEM_LIMIT } from '../../common/limits';
import openApi from '../../server/openapi.json';
import { buildNote } from '../support/records';
import type { TestAccount } from '../support/testAccount';
import { HOUR_MS, type TestClient } from '../support/testClient';
import { syncInOrder, test } from './fixtures';
import {
  ACTION_WEIGHTS,
  EVERY_KIND_ACTIONS,
  FILLER_TITLE,
  SHARED_ITEM_ACTIONS,
  Simulation,
  type Step,
} from './simulation';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 5);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);
const STEP_COUNT = 80;
const CLOCK_OFFSETS_MS = [HOUR_MS, 0, -HOUR_MS];

function generateSteps(seed: number, clientCount: number): Step[] {
  const actions = Object.entries(ACTION_WEIGHTS).flatMap(([action, weight]) =>
    Array<Step['action']>(weight).fill(action as Step['action']),
  );
  const step = fc.record({
    action: fc.constantFrom(...actions),
    clientIndex: fc.nat(clientCount - 1),
    target: fc.nat(1_000),
    variant: fc.nat(1_000),
  });
  return fc.sample(step, { seed, numRuns: STEP_COUNT, unbiased: true });
}

/** Runs the steps of seed, then lets every client finish syncing. */
async function runSimulation(account: TestAccount, seed: number, clientCount: number) {
  // Filling an account is slow, so only some seeds run at the free limit.
  if (seed % 50 === 1) {
    const fillers = Array.from({ length: FREE_ITEM_LIMIT - 4 }, () =>
      buildNote({ title: FILLER_TITLE }),
    );
    await account.pushItems(fillers);
  } else {
    await account.upgrade();
  }
  const clients = await Promise.all(
    Array.from({ length: clientCount }, (_, index) =>
      account.createClient({ clockOffsetMs: CLOCK_OFFSETS_MS[(seed + index) % 3] }),
    ),
  );
  const simulation = new Simulation(clients);
  await simulation.runActions(SHARED_ITEM_ACTIONS);
  await syncInOrder(...clients);

  await simulation.runActions(EVERY_KIND_ACTIONS);
  for (const step of generateSteps(seed, clientCount)) await simulation.runStep(step);
  await account.upgrade();
  await syncInOrder(...clients, ...clients.slice(0, -1));
  return { clients, expected: simulation.getExpectedContent() };
}

async function readState(client: TestClient) {
  return {
    entries: await client.listEntries(),
    items: await client.loadItems(),
    contexts: await client.listContexts(),
    account: await client.getAccount(),
  };
}

test('every simulation queues every mutation kind of the API', async ({ clientA }) => {
  const { mapping } =
    openApi.components.schemas.PushRequest.properties.mutations.items.discriminator;
  const simulation = new Simulation([clientA]);
  await simulation.runActions(SHARED_ITEM_ACTIONS);
  await syncInOrder(clientA);

  await simulation.runActions(EVERY_KIND_ACTIONS);

  const queuedKinds = (await clientA.listEntries()).map((entry) => entry.kind);
  expect(new Set(queuedKinds)).toEqual(new Set(Object.keys(mapping)));
});

describe.each(SEEDS)('seed %i', (seed) => {
  test('three clients converge on the server, with every word and tab', async ({ account }) => {
    const { clients, expected } = await runSimulation(account, seed, 3);

    const newClient = await account.createClient();
    await syncInOrder(newClient);
    const serverState = await readState(newClient);
    for (const client of clients) expect(await readState(client)).toEqual(serverState);
    const { items } = serverState;
    const words = items.flatMap((item) => (item.type === 'note' ? item.body.split(' ') : []));
    const urls = items
      .flatMap((item) => (item.type === 'session' ? item.tabs : []))
      .map((tab) => tab.url);
    expect(expected.words.filter((word) => !words.includes(word))).toEqual([]);
    expect(expected.urls.filter((url) => !urls.includes(url))).toEqual([]);
    await Promise.all([...clients, newClient].map((client) => client.library.erase()));
  });

  test('one client alone makes no conflict copy', async ({ account }) => {
    const [client] = (await runSimulation(account, seed, 1)).clients;

    expect((await client!.loadNotes()).filter((note) => note.conflictOfId !== null)).toEqual([]);
    await client!.library.erase();
  });
});
