import type { Database } from './database';

/** A database at user_version N has run the first N scripts. Append; never edit a released one. */
const MIGRATIONS = [
  `
  -- record is the item without its turns; the other columns derive from it. The long columns come
  -- last, so that a list never reads their overflow pages.
  CREATE TABLE items (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL,
    context_id TEXT,
    listed_at INTEGER NOT NULL,
    deleted_at INTEGER,
    conflict_of_id TEXT,
    page_key TEXT,
    title TEXT NOT NULL,
    summary TEXT NOT NULL,
    search_text TEXT NOT NULL,
    record TEXT NOT NULL
  );
  -- With the title, a search for title matches reads only this index.
  CREATE INDEX items_by_time ON items (listed_at, id, title) WHERE deleted_at IS NULL;
  CREATE INDEX items_by_type ON items (type, listed_at, id) WHERE deleted_at IS NULL;
  CREATE INDEX items_by_context ON items (context_id, deleted_at, listed_at, id, type)
    WHERE context_id IS NOT NULL;
  CREATE INDEX items_in_trash ON items (deleted_at, id) WHERE deleted_at IS NOT NULL;
  CREATE INDEX items_by_conflict ON items (conflict_of_id) WHERE conflict_of_id IS NOT NULL;
  CREATE INDEX items_by_page ON items (page_key) WHERE page_key IS NOT NULL;

  CREATE TABLE turns (
    item_row_id INTEGER NOT NULL,
    position INTEGER NOT NULL,
    id TEXT NOT NULL,
    role TEXT NOT NULL,
    created_at TEXT,
    markdown TEXT NOT NULL,
    PRIMARY KEY (item_row_id, position)
  );

  -- One document per item, with items.row_id as its rowid.
  CREATE VIRTUAL TABLE search_index USING fts5(
    text, content = '', contentless_delete = 1, tokenize = 'trigram remove_diacritics 1'
  );
  -- Indexing is most of a first sync, and the default rewrites the index at every 4 segments.
  INSERT INTO search_index (search_index, rank) VALUES ('automerge', 16), ('crisismerge', 32);

  CREATE TABLE contexts (id TEXT PRIMARY KEY, record TEXT NOT NULL);
  CREATE TABLE context_aliases (alias_id TEXT PRIMARY KEY, context_id TEXT NOT NULL);

  CREATE TABLE ask_queries (id TEXT PRIMARY KEY, created_at INTEGER NOT NULL, record TEXT NOT NULL);
  CREATE INDEX ask_queries_by_time ON ask_queries (created_at, id);

  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY,
    mutation_id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    record_id TEXT NOT NULL,
    byte_count INTEGER NOT NULL,
    state TEXT NOT NULL,
    error TEXT,
    mutation TEXT NOT NULL
  );
  CREATE INDEX outbox_by_record ON outbox (record_id, state);

  CREATE TABLE sync_state (
    cursor INTEGER NOT NULL,
    is_first_sync_complete INTEGER NOT NULL,
    account TEXT NOT NULL
  );

  CREATE TABLE device_state (key TEXT PRIMARY KEY, record TEXT NOT NULL);

  CREATE TABLE audio_uploads (
    item_id TEXT PRIMARY KEY,
    failure_count INTEGER NOT NULL,
    next_attempt_at INTEGER
  );
  `,
];

export function migrateDatabase(database: Database): Promise<void> {
  return database.writeSilently(async (sql) => {
    const [row] = await sql.getAll<{ user_version: number }>('PRAGMA user_version');
    const version = row?.user_version ?? 0;
    if (version > MIGRATIONS.length) {
      throw new Error(`user_version=${version} is newer than supported=${MIGRATIONS.length}`);
    }
    for (const [index, script] of MIGRATIONS.entries()) {
      if (index >= version) await sql.execute(`${script}; PRAGMA user_version = ${index + 1}`);
    }
  });
}
