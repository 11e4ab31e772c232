import { copyFileSync } from 'node:fs';
import path from 'node:path';

/** Copies SQLite's browser build next to the worker that loads it. Run from the repository root. */
export function copySqliteAssets(): void {
  const sourceDirectory = 'node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm';
  for (const fileName of ['sqlite3.mjs', 'sqlite3.wasm']) {
    copyFileSync(path.join(sourceDirectory, fileName), path.join('dev/public', fileName));
  }
}
