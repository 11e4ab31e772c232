import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import type { DatabaseFiles, SqliteConnection, SqlValue } from '../../src/services/database';

function wrapDatabase(database: Database): SqliteConnection {
  return {
    execute: async (sql) => database.exec(sql),
    run: async (sql, parameters) => {
      database.run(sql, parameters);
    },
    getAll: async <Row>(sql: string, parameters?: SqlValue[]) =>
      database.all(sql, parameters) as Row[],
    close: async () => database.close(),
  };
}

/** Real SQLite in memory. Like a file, a database keeps its content until it is deleted. */
export function createMemoryDatabaseFiles(): DatabaseFiles {
  const databases = new Map<string, Database>();
  return {
    async open(name) {
      const database = databases.get(name) ?? new Database();
      databases.set(name, database);
      return { ...wrapDatabase(database), close: async () => undefined };
    },
    async delete(name) {
      databases.get(name)?.close();
      databases.delete(name);
    },
  };
}

/** Real SQLite in files, with the phone's journal mode but without waiting for the disk. */
export function createDiskDatabaseFiles(directory: string): DatabaseFiles {
  return {
    async open(name) {
      const database = new Database(join(directory, name));
      // This build supports WAL only with an exclusive lock.
      database.exec(
        'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; PRAGMA synchronous = OFF',
      );
      return wrapDatabase(database);
    },
    delete: (name) => rm(join(directory, name)),
  };
}
