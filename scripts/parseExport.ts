/** Usage: npm run -s parse-export -- FILE. Prints {format, items, skipped} as JSON. */
import { openAsBlob } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';

import { ImportError } from '../extension/importers/errors';
import { getImportErrorText } from '../extension/importers/messages';
import { parseExport } from '../extension/importers/parseExport';
import { MAX_IMPORT_FILE_BYTES } from '../common/limits';

async function openFile(path: string): Promise<File> {
  const stats = await stat(path);
  if (!stats.isFile()) throw new ImportError('unreadable');
  // Node 20 reports a blob's size modulo 4 GB.
  if (stats.size >= MAX_IMPORT_FILE_BYTES) throw new ImportError('tooLarge');
  return new File([await openAsBlob(path)], basename(path), {
    lastModified: Math.floor(stats.mtimeMs),
  });
}

/** Prints an item at a time, since a whole export can exceed the maximum length of a string. */
async function printExport(path: string): Promise<void> {
  const { format, items, skipped } = await parseExport(await openFile(path));
  console.log(`{"format":${JSON.stringify(format)},"items":[`);
  for (const [index, item] of items.entries()) {
    console.log(JSON.stringify(item) + (index < items.length - 1 ? ',' : ''));
  }
  console.log(`],"skipped":${JSON.stringify(skipped)}}`);
}

const [path, ...extraArguments] = process.argv.slice(2);
if (path === undefined || extraArguments.length > 0) {
  console.error('Usage: npm run -s parse-export -- FILE');
  process.exit(2);
}

// A reader such as `head` closes the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) =>
  process.exit(error.code === 'EPIPE' ? 0 : 1),
);

// npm runs a script in the repository's root, and names the caller's directory in INIT_CWD.
printExport(resolve(process.env.INIT_CWD ?? '.', path)).catch((error: Error) => {
  console.error(
    `${path}: ${error instanceof ImportError ? getImportErrorText(error) : error.message}`,
  );
  process.exitCode = 1;
});
