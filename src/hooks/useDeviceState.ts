import { useCallback } from 'react';

import { getDeviceState, setDeviceState } from '../database/deviceState';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useLibrary } from './useLibrary';

interface DeviceState<Value> {
  /** Null if nothing is stored, and undefined while loading. */
  value: Value | null | undefined;
  /** Stores what update returns for the stored value, in one transaction. Null removes it. */
  updateValue: (update: (storedValue: Value | null) => Value | null) => Promise<void>;
}

/** A JSON value of this account that stays on this device. */
export function useDeviceState<Value>(key: string): DeviceState<Value> {
  const { database } = useLibrary();
  const { data } = useDatabaseQuery(['deviceState', key], (sql) => getDeviceState<Value>(sql, key));
  const updateValue = useCallback<DeviceState<Value>['updateValue']>(
    (update) =>
      database.write(async (sql) =>
        setDeviceState(sql, key, update(await getDeviceState<Value>(sql, key))),
      ),
    [database, key],
  );
  return { value: data, updateValue };
}
