import type { ChatSite, TabSession } from '../../common/api/types';
import type { ContentScriptMessages, ExtensionPageMessages } from '../messages';
import type { Connection } from '../storage/connection';
import { readDeviceState, updateDeviceState } from '../storage/deviceState';
import { discardEntry } from '../storage/outbox';
import { closeSavedTabs } from '../tabs/closeTabs';
import type { ReadFavicon } from '../tabs/favicons';
import type { TabsApi } from '../tabs/openTabs';
import { reopenClosedTabs, restoreTabSession } from '../tabs/restoreTabs';
import { addNewTabs, addSimilarTab, createBookmark, createTabSession } from '../tabs/saveTabs';
import { backUpTabsIfDue } from '../tabs/weeklyBackup';
import { saveCapture, saveCaptureFailure, setChatContext } from './captures';
import { importItems } from './imports';
import type { PairingManager } from './pairing';
import { isSiteSender, type Sender } from './senders';

export interface BackgroundDependencies {
  pairingManager: PairingManager;
  tabsApi: TabsApi;
  readFavicon: ReadFavicon;
  deviceName: string;
  sessionSource: TabSession['source'];
}

type Handlers<Messages> = {
  [Type in keyof Messages]: Messages[Type] extends (data: infer Data) => infer Result
    ? (data: Data, sender: Sender) => Promise<Result>
    : never;
};

/** Syncs first, so that the backup sees the current plan and the other browsers' tabs. */
export async function runScheduledWork(
  dependencies: BackgroundDependencies,
  now: Date,
): Promise<void> {
  const connection = await dependencies.pairingManager.findConnection();
  if (!connection) return;
  const failure = await connection.sync();
  if (failure === 'unauthorized' || failure === 'accountDeleted') return;
  await backUpTabsIfDue({ ...dependencies, connection }, now);
}

export function createContentScriptHandlers({
  pairingManager,
}: BackgroundDependencies): Handlers<ContentScriptMessages> {
  /** Returns null unless sender may report chats of site. */
  async function findCaptureConnection(
    sender: Sender,
    site: ChatSite,
    isUserInitiated = false,
  ): Promise<Connection | null> {
    if (!isSiteSender(sender, site)) return null;
    const { disabledSites } = await readDeviceState();
    if (disabledSites.includes(site) && !isUserInitiated) return null;
    return pairingManager.findConnection();
  }

  return {
    async canCapture({ site, isUserInitiated }, sender) {
      return (await findCaptureConnection(sender, site, isUserInitiated)) !== null;
    },
    async reportCapture(capture, sender) {
      const { chat, isUserInitiated } = capture;
      if (!isSiteSender({ ...sender, url: chat.sourceUrl }, chat.site)) return;
      const connection = await findCaptureConnection(sender, chat.site, isUserInitiated);
      if (connection) await saveCapture(connection, capture);
    },
    async reportCaptureFailure(failure, sender) {
      // A switched-off site is read only at the user's request, and that failure is shown too.
      const connection = await findCaptureConnection(sender, failure.site, true);
      if (connection) await saveCaptureFailure(connection.database, failure);
    },
  };
}

export function createExtensionPageHandlers(
  dependencies: BackgroundDependencies,
): Handlers<ExtensionPageMessages> {
  const { pairingManager, deviceName, sessionSource } = dependencies;
  const getConnection = (): Promise<Connection> => pairingManager.getConnection();
  const getConnectedDependencies = async (): Promise<
    BackgroundDependencies & { connection: Connection }
  > => ({
    ...dependencies,
    connection: await getConnection(),
  });

  return {
    async pair({ code }) {
      await pairingManager.pair({ code, deviceName });
      await runScheduledWork(dependencies, new Date());
    },
    disconnect: (options) => pairingManager.disconnect(options),
    async syncNow() {
      await (await pairingManager.findConnection())?.sync();
    },
    discardEntry: async ({ mutationId }) =>
      discardEntry((await getConnection()).database, mutationId),

    createTabSession: async (request) =>
      createTabSession(await getConnectedDependencies(), { ...request, source: sessionSource }),
    addNewTabs: async (request) => addNewTabs(await getConnectedDependencies(), request),
    addSimilarTab: async (request) => addSimilarTab(await getConnectedDependencies(), request),
    createBookmark: async (request) => createBookmark(await getConnection(), request),
    closeSavedTabs: async ({ tabs }) => closeSavedTabs(await getConnectedDependencies(), tabs),
    reopenClosedTabs: async () => reopenClosedTabs(await getConnectedDependencies()),
    restoreTabSession: async ({ itemId }) =>
      restoreTabSession(await getConnectedDependencies(), itemId),

    setSiteEnabled: ({ site, isEnabled }) =>
      updateDeviceState(({ disabledSites }) => {
        const otherSites = disabledSites.filter((disabledSite) => disabledSite !== site);
        return { disabledSites: isEnabled ? otherSites : [...otherSites, site] };
      }),
    setChatContext: async (request) => setChatContext(await getConnection(), request),
    importItems: async ({ items }) => importItems(await getConnection(), items),
  };
}
