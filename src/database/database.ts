import type { SqlExecutor, SqliteConnection, SqlValue } from '../services/database';

export interface DatabaseChange {
  purgedItemIds: string[];
}

export interface Transaction extends SqlExecutor {
  /** What subscribers receive after the commit. */
  readonly change: DatabaseChange;
}

/**
 * Runs one task at a time on the connection, so that no query joins another task's transaction.
 * A task must use the executor that it is given: waiting for a second task would deadlock.
 */
export class Database {
  private queue: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<(change: DatabaseChange) => void>();

  constructor(private readonly connection: SqliteConnection) {}

  read<Result>(task: (sql: SqlExecutor) => Promise<Result>): Promise<Result> {
    const result = this.queue.then(() => task(this.connection));
    this.queue = result.catch(() => undefined);
    return result;
  }

  /** Runs task in a transaction, and notifies subscribers after the commit. */
  async write<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const change: DatabaseChange = { purgedItemIds: [] };
    const result = await this.writeSilently((sql) =>
      task({
        execute: (script) => sql.execute(script),
        run: (statement, parameters) => sql.run(statement, parameters),
        getAll: (statement, parameters) => sql.getAll(statement, parameters),
        change,
      }),
    );
    this.listeners.forEach((listener) => listener(change));
    return result;
  }

  /** Runs task in a transaction, for a change that no screen shows. */
  writeSilently<Result>(task: (sql: SqlExecutor) => Promise<Result>): Promise<Result> {
    return this.read(async (sql) => {
      await sql.execute('BEGIN IMMEDIATE');
      try {
        const result = await task(sql);
        await sql.execute('COMMIT');
        return result;
      } catch (error) {
        // After a full disk SQLite has already rolled back, and ROLLBACK would hide that error.
        await sql.execute('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  /** Calls listener after each write. Returns the function that unsubscribes. */
  subscribe(listener: (change: DatabaseChange) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Closes the connection after the tasks that are already queued. */
  close(): Promise<void> {
    this.listeners.clear();
    return this.read(() => this.connection.close());
  }
}

/** The right side of an IN condition whose parameter is a JSON array. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const MAX_INSERT_ROW_COUNT = 500;

/** Runs statement with its `VALUES ?` expanded to rows. Each call to SQLite has a fixed cost. */
export async function insertRows(
  sql: SqlExecutor,
  statement: string,
  rows: SqlValue[][],
): Promise<void> {
  for (let start = 0; start < rows.length; start += MAX_INSERT_ROW_COUNT) {
    const chunk = rows.slice(start, start + MAX_INSERT_ROW_COUNT);
    const placeholders = chunk.map((row) => `(${row.map(() => '?').join()})`).join();
    await sql.run(statement.replace('VALUES ?', `VALUES ${placeholders}`), chunk.flat());
  }
}

/** Runs a query that selects one JSON column named `record`. */
export async function selectRecords<Parsed>(
  sql: SqlExecutor,
  query: string,
  parameters: SqlValue[] = [],
): Promise<Parsed[]> {
  const rows = await sql.getAll<{ record: string }>(query, parameters);
  return rows.map((row) => JSON.parse(row.record) as Parsed);
}
