export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs a script of several statements that take no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection with FTS5. src/database/ serialises its use and adds transactions. */
export interface SqliteConnection extends SqlExecutor {
  close(): Promise<void>;
}

export interface DatabaseFiles {
  /** Opens the named database, and creates it if it is missing. */
  open(name: string): Promise<SqliteConnection>;
  delete(name: string): Promise<void>;
}
