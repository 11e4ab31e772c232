import { randomUUID } from 'expo-crypto';
import { fetch } from 'expo/fetch';

import type { Services } from '.';
import { config } from '../config';
import { expoAppleSignIn } from './appleSignIn';
import { expoDevice } from './device';
import { expoDatabaseFiles } from './expoDatabase';
import { expoNetworkMonitor } from './networkMonitor';
import { sqlitePreferences } from './preferences';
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
    device: expoDevice,
    voice: createExpoVoiceServices(),
  };
}
