import { readImportFiles } from './readImportFiles';
import type { ImportFormat, ImportItem, SkippedRecord } from './types';

interface ParsedExport {
  format: ImportFormat | null;
  items: ImportItem[];
  skipped: SkippedRecord[];
}

/** Collects everything in files. The import page streams them instead. */
export async function parseExport(...files: File[]): Promise<ParsedExport> {
  const result: ParsedExport = { format: null, items: [], skipped: [] };
  for await (const entry of readImportFiles(files, { canTitleFromPrompt: true })) {
    result.format ??= entry.format;
    if ('item' in entry) result.items.push(entry.item);
    else result.skipped.push(entry.skipped);
  }
  return result;
}
