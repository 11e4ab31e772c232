/** JSON values that belong to one account on one device, and never sync. */
import type { SqlExecutor } from '../services/database';
import { selectRecords } from './database';

export async function getDeviceState<Value>(sql: SqlExecutor, key: string): Promise<Value | null> {
  const [value] = await selectRecords<Value>(sql, 'SELECT record FROM device_state WHERE key = ?', [
    key,
  ]);
  return value ?? null;
}

/** Stores value under key; null removes it. */
export function setDeviceState(sql: SqlExecutor, key: string, value: unknown): Promise<void> {
  if (value === null) return sql.run('DELETE FROM device_state WHERE key = ?', [key]);
  return sql.run('INSERT OR REPLACE INTO device_state (key, record) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}
