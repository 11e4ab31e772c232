import { randomUUID } from 'expo-crypto';

import { config } from '../../src/config';
import type { Services } from '../../src/services';
import { useDevControls } from '../controls';
import { createDevApi } from '../devApi';
import { createBrowserVoiceServices } from '../voice/browserVoiceServices';
import { createScriptedAppleSignIn } from './appleSignIn';
import { createBrowserDatabaseFiles } from './databaseFiles';
import { browserDevice } from './device';
import { fetchUnlessOffline, switchableHttpAdapter, switchableNetworkMonitor } from './network';
import { browserArchiveSharer, scriptedShareReceiver } from './sharing';
import { browserPreferences, browserTokenStore } from './storage';

/** The page's `apiUrl` and `controls` (JSON) parameters let a test choose its server and switches. */
export function createBrowserServices(): Omit<Services, 'billing'> {
  const parameters = new URLSearchParams(location.search);
  const apiUrl = parameters.get('apiUrl') ?? config.apiUrl;
  useDevControls.setState(JSON.parse(parameters.get('controls') ?? '{}'));
  Object.assign(globalThis, { devControls: useDevControls });

  return {
    apiUrl,
    httpAdapter: switchableHttpAdapter,
    fetch: fetchUnlessOffline,
    createId: randomUUID,
    databaseFiles: createBrowserDatabaseFiles(),
    tokenStore: browserTokenStore,
    preferences: browserPreferences,
    networkMonitor: switchableNetworkMonitor,
    appleSignIn: createScriptedAppleSignIn(createDevApi(apiUrl)),
    shareReceiver: scriptedShareReceiver,
    archiveSharer: browserArchiveSharer,
    device: browserDevice,
    voice: createBrowserVoiceServices(),
  };
}
