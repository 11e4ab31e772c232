import type { Mutation, TabSession } from '../../common/api/types';
import { getRecordId } from '../../common/sync/outbox';
import { replayItemMutations } from '../../common/sync/replay';

function listCreatedSessions(mutation: Mutation): TabSession[] {
  if (mutation.kind !== 'createItem' || mutation.item.type !== 'session') return [];
  const tabs = mutation.item.tabs.map((tab) => ({ ...tab, faviconDataUrl: null }));
  return [{ contextId: null, deletedAt: null, weekKey: null, ...mutation.item, tabs }];
}

/** Returns the sessions as they will be once mutations have synced, newest first. */
export function applyQueuedMutations(
  tabSessions: TabSession[],
  mutations: Mutation[],
): TabSession[] {
  return [...mutations.flatMap(listCreatedSessions).reverse(), ...tabSessions]
    .map((tabSession) =>
      replayItemMutations(
        tabSession,
        mutations.filter((mutation) => getRecordId(mutation) === tabSession.id),
      ),
    )
    .filter((item) => item?.type === 'session');
}

/** Returns the newest session, queued or stored, that is not a weekly backup. */
export function findLastSession(
  tabSessions: TabSession[],
  mutations: Mutation[],
): TabSession | undefined {
  return applyQueuedMutations(tabSessions, mutations).find(({ weekKey }) => weekKey === null);
}
