import { format } from 'date-fns';

import { MAX_TAB_COUNT } from '../../common/limits';
import { patchState, readState, runTransaction } from '../storage/database';
import { listTabSessions } from '../storage/library';
import { addEntry, createMutationFields } from '../storage/outbox';
import { listOpenTabs, type TabsApi } from './openTabs';
import { selectNewPages } from './pages';
import { buildTabs, type SaveDependencies } from './saveTabs';

/** Returns the ISO week of the local date: 2027-01-01 is in "2026-W53". */
function getWeekKey(date: Date): string {
  return format(date, "RRRR-'W'II");
}

/** Once per local calendar day, adds the open tabs that this week's backup lacks. */
export async function backUpTabsIfDue(
  { connection, readFavicon, tabsApi }: SaveDependencies & { tabsApi: TabsApi },
  now: Date,
): Promise<void> {
  const { database } = connection;
  const today = format(now, 'yyyy-MM-dd');
  const { account, lastBackupDay } = await readState(database);
  if (account?.plan !== 'pro' || !account.weeklyBackup || lastBackupDay === today) return;

  const { tabs: openTabs } = await listOpenTabs(tabsApi);
  // A starting browser has not restored its tabs yet, so the day's backup is still due.
  if (openTabs.length === 0) return;

  const weekKey = getWeekKey(now);
  const tabSessions = await listTabSessions(database);
  const storedTabs = tabSessions.find((tabSession) => tabSession.weekKey === weekKey)?.tabs ?? [];
  const newTabs = selectNewPages(openTabs, storedTabs).slice(0, MAX_TAB_COUNT - storedTabs.length);
  const tabs = await buildTabs(newTabs, readFavicon);

  await runTransaction(database, async (transaction) => {
    const previousState = await patchState(transaction, () => ({ lastBackupDay: today }));
    if (previousState.lastBackupDay === today || tabs.length === 0) return;
    const fields = createMutationFields();
    await addEntry(transaction, { ...fields, kind: 'backUpTabs', weekKey, tabs }, 'Weekly backup');
  });
  await connection.sync();
}
