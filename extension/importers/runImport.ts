/** The second pass over the files: sends the planned items, one batch at a time. */
import { countBytes } from '../../common/text';
import type { ImportStatus } from '../messages';
import type { ImportPlan } from './plan';
import { readImportFiles, type ReadOptions } from './readImportFiles';
import { addSkippedRecord, type SkipGroup } from './skipReport';
import type { ImportItem } from './types';

const MAX_BATCH_ITEM_COUNT = 100;
const MAX_BATCH_BYTES = 2 * 2 ** 20;

export interface ImportReport {
  importedCount: number;
  unchangedCount: number;
  skipped: SkipGroup[];
  /** Planned items that have not been sent. */
  remainingCount: number;
}

interface ImportOptions extends Omit<ReadOptions, 'onProgress'> {
  plan: ImportPlan;
  contextId: string | null;
  /** Resolves once the server has answered, which keeps the parser from running ahead of it. */
  sendItems: (items: ImportItem[]) => Promise<ImportStatus[]>;
}

export function createInitialReport({
  selectedItems,
  unchangedCount,
  skipped,
}: ImportPlan): ImportReport {
  return { importedCount: 0, unchangedCount, skipped, remainingCount: selectedItems.size };
}

function addResult(
  report: ImportReport,
  item: ImportItem,
  status: ImportStatus | undefined,
): ImportReport {
  const next = { ...report, remainingCount: report.remainingCount - 1 };
  if (status === 'applied') return { ...next, importedCount: report.importedCount + 1 };
  if (status === 'ignored') return { ...next, unchangedCount: report.unchangedCount + 1 };
  const reason = status === 'limitExceeded' ? 'overLimit' : 'refused';
  return { ...next, skipped: addSkippedRecord(report.skipped, { reason, label: item.title }) };
}

async function* readBatches(files: File[], options: ImportOptions): AsyncGenerator<ImportItem[]> {
  const batch: ImportItem[] = [];
  let batchBytes = 0;
  for await (const entry of readImportFiles(files, options)) {
    if (
      !('item' in entry) ||
      options.plan.selectedItems.get(entry.item.id) !== entry.item.updatedAt
    )
      continue;
    const itemBytes = countBytes(JSON.stringify(entry.item));
    if (
      batch.length === MAX_BATCH_ITEM_COUNT ||
      (batch.length > 0 && batchBytes + itemBytes > MAX_BATCH_BYTES)
    ) {
      yield batch.splice(0);
      batchBytes = 0;
    }
    batch.push({ ...entry.item, contextId: options.contextId });
    batchBytes += itemBytes;
  }
  if (batch.length > 0) yield batch;
}

/** Yields the running totals after each batch. Throws if sending fails or the signal aborts. */
export async function* runImport(
  files: File[],
  options: ImportOptions,
): AsyncGenerator<ImportReport> {
  let report = createInitialReport(options.plan);
  for await (const batch of readBatches(files, options)) {
    options.signal?.throwIfAborted();
    const statuses = await options.sendItems(batch);
    for (const [index, item] of batch.entries()) report = addResult(report, item, statuses[index]);
    yield report;
    if (report.remainingCount === 0) return;
  }
}
