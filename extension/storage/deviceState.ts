import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

import type { ChatSite } from '../../common/api/types';
import { broadcastChange } from './changes';

interface Pairing {
  accountId: string;
  /** Null once the server has refused it. */
  token: string | null;
}

interface DeviceState {
  pairing: Pairing | null;
  disabledSites: ChatSite[];
}

interface DeviceSchema extends DBSchema {
  state: { key: 'state'; value: DeviceState };
}

const INITIAL_STATE: DeviceState = { pairing: null, disabledSites: [] };

/** IndexedDB belongs to the extension's origin, so a content script cannot read the token. */
function openDeviceDatabase(): Promise<IDBPDatabase<DeviceSchema>> {
  return openDB<DeviceSchema>('device', 1, {
    upgrade: (database) => database.createObjectStore('state'),
  });
}

export async function readDeviceState(): Promise<DeviceState> {
  const database = await openDeviceDatabase();
  const state = await database.get('state', 'state');
  database.close();
  return state ?? INITIAL_STATE;
}

export async function updateDeviceState(
  getChanges: (state: DeviceState) => Partial<DeviceState>,
): Promise<void> {
  const database = await openDeviceDatabase();
  const transaction = database.transaction('state', 'readwrite', { durability: 'strict' });
  const state = (await transaction.store.get('state')) ?? INITIAL_STATE;
  await transaction.store.put({ ...state, ...getChanges(state) }, 'state');
  await transaction.done;
  database.close();
  broadcastChange();
}
