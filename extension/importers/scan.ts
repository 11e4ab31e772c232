/** The first pass over the files: learns what they hold, without keeping or sending any text. */
import { readImportFiles, type ReadOptions } from './readImportFiles';
import { addSkippedRecord, type SkipGroup } from './skipReport';
import type { ImportFormat, ImportItem } from './types';

export type ItemSummary = Pick<ImportItem, 'id' | 'type' | 'title' | 'updatedAt'> & {
  /** A bookmark's URL. */
  url: string | null;
};

export interface Scan {
  formats: ImportFormat[];
  /** Newest first. */
  items: ItemSummary[];
  skipped: SkipGroup[];
}

export async function scanFiles(files: File[], options: ReadOptions): Promise<Scan> {
  const formats = new Set<ImportFormat>();
  const itemsById = new Map<string, ItemSummary>();
  let skipped: SkipGroup[] = [];
  for await (const entry of readImportFiles(files, options)) {
    if (entry.format) formats.add(entry.format);
    if ('skipped' in entry) {
      skipped = addSkippedRecord(skipped, entry.skipped);
      continue;
    }
    const { id, type, title, updatedAt } = entry.item;
    itemsById.set(id, {
      id,
      type,
      title,
      updatedAt,
      url: type === 'bookmark' ? entry.item.url : null,
    });
  }
  const items = [...itemsById.values()].sort(
    (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
  );
  return { formats: [...formats], items, skipped };
}
