import type { AxiosAdapter } from 'axios';

import type { AppleSignIn } from './appleSignIn';
import type { ArchiveSharer } from './archiveSharer';
import type { Billing } from './billing';
import type { DatabaseFiles } from './database';
import type { Device } from './device';
import type { NetworkMonitor } from './networkMonitor';
import type { Preferences } from './preferences';
import type { ShareReceiver } from './shareReceiver';
import type { TokenStore } from './tokenStore';
import type { VoiceServices } from './voice/voiceServices';

export interface StreamRequest {
  method?: string;
  headers: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
}

/** Everything outside JavaScript that the app uses. An entry point hands it to App. */
export interface Services {
  apiUrl: string;
  /** Replaces axios's transport. */
  httpAdapter?: AxiosAdapter;
  /** A fetch whose response body streams, which React Native's does not. */
  fetch: (
    url: string,
    request: StreamRequest,
  ) => Promise<Pick<Response, 'status' | 'body' | 'json'>>;
  createId: () => string;
  databaseFiles: DatabaseFiles;
  tokenStore: TokenStore;
  preferences: Preferences;
  networkMonitor: NetworkMonitor;
  appleSignIn: AppleSignIn;
  billing: Billing;
  shareReceiver: ShareReceiver;
  archiveSharer: ArchiveSharer;
  device: Device;
  voice: VoiceServices;
}
