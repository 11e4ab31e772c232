import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFiles, SqliteConnection, SqlValue } from './database';

async function openConnection(name: string): Promise<SqliteConnection> {
  // FTS5 finalizes its own statements on close; finalizing them first would free them twice.
  const database = await openDatabaseAsync(name, { finalizeUnusedStatementsBeforeClosing: false });
  // FULL syncs each commit to disk, so that a saved note survives a power loss.
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  return {
    execute: (sql) => database.execAsync(sql),
    run: async (sql, parameters = []) => {
      await database.runAsync(sql, parameters);
    },
    getAll: <Row>(sql: string, parameters: SqlValue[] = []) =>
      database.getAllAsync<Row>(sql, parameters),
    close: () => database.closeAsync(),
  };
}

export const expoDatabaseFiles: DatabaseFiles = {
  open: openConnection,
  async delete(name) {
    // deleteDatabaseAsync throws for a missing file, and leaves the WAL file, which closing removes.
    await (await openConnection(name)).close();
    await deleteDatabaseAsync(name);
  },
};
