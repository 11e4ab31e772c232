import { browser } from 'wxt/browser';
import { defineBackground } from 'wxt/utils/define-background';

import { createApiClient } from '../../common/api/client';
import { createColors } from '../../common/colors';
import { needsAttention } from '../background/attention';
import { getDeviceName } from '../background/deviceName';
import {
  createContentScriptHandlers,
  createExtensionPageHandlers,
  runScheduledWork,
  type BackgroundDependencies,
} from '../background/handlers';
import { PairingManager } from '../background/pairing';
import { isExtensionPageSender, type Sender } from '../background/senders';
import { API_URL, FAVICON_CACHE_URL, IS_SAFARI } from '../config';
import { ExtensionError } from '../errors';
import { onMessage, type Messages } from '../messages';
import { subscribeToChanges } from '../storage/changes';
import { createFaviconReader } from '../tabs/favicons';

const SYNC_ALARM_NAME = 'sync';
const SYNC_PERIOD_MINUTES = 5;

function registerHandlers(handlers: object, isAllowedSender: (sender: Sender) => boolean): void {
  for (const [type, handleMessage] of Object.entries(handlers)) {
    onMessage(type as keyof Messages, ({ data, sender }) => {
      if (!isAllowedSender(sender)) {
        throw new ExtensionError('invalid_sender', `The sender may not send type=${type}`);
      }
      return handleMessage(data, sender);
    });
  }
}

async function updateBadge(): Promise<void> {
  await browser.action.setBadgeText({ text: (await needsAttention()) ? '!' : '' });
}

// The browser unloads this script when it is idle, and runs it again for the next event.
export default defineBackground(() => {
  const dependencies: BackgroundDependencies = {
    pairingManager: new PairingManager((token) => createApiClient({ baseUrl: API_URL, token })),
    tabsApi: browser.tabs,
    readFavicon: createFaviconReader(FAVICON_CACHE_URL),
    deviceName: getDeviceName(navigator.userAgent),
    sessionSource: IS_SAFARI ? 'safari' : 'extension',
  };
  const startScheduledWork = (): void => void runScheduledWork(dependencies, new Date());

  // These handlers check the sender against the site in each message.
  registerHandlers(createContentScriptHandlers(dependencies), () => true);
  registerHandlers(createExtensionPageHandlers(dependencies), (sender) =>
    isExtensionPageSender(sender, browser.runtime.getURL('/')),
  );

  browser.runtime.onStartup.addListener(startScheduledWork);
  browser.alarms.onAlarm.addListener(startScheduledWork);
  void browser.alarms.create(SYNC_ALARM_NAME, { periodInMinutes: SYNC_PERIOD_MINUTES });
  startScheduledWork();

  void browser.action.setBadgeBackgroundColor({ color: createColors('light').accent });
  subscribeToChanges(() => void updateBadge());
  void updateBadge();
});
