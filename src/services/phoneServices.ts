import { randomUUID } from 'expo-crypto';
import { fetch } from 'expo/fetch';

import type { Services } from '.';
import { config } from '../config';
import { expoAppleSignIn } from './appleSignIn';
import { expoArchiveSharer } from './archiveSharer';
import { disconnectedBilling } from './billing';
import { expoDevice } from './device';
import { expoDatabaseFiles } from './expoDatabase';
import { expoNetworkMonitor } from './networkMonitor';
import { sqlitePreferences } from './preferences';
import { expoShareReceiver } from './shareReceiver';
import { secureTokenStore } from './tokenStore';
import { createExpoVoiceServices } from './voice/expoVoiceServices';

export function createPhoneServices(): Services {
  return {
    apiUrl: config.apiUrl,
    fetch,
    createId: randomUUID,
    databaseFiles: expoDatabaseFiles,
    tokenStore: secureTokenStore,
    preferences: sqlitePreferences,
    networkMonitor: expoNetworkMonitor,
    appleSignIn: expoAppleSignIn,
    billing: disconnectedBilling,
    shareReceiver: expoShareReceiver,
    archiveSharer: expoArchiveSharer,
    device: expoDevice,
    voice: createExpoVoiceServices(),
  };
}
