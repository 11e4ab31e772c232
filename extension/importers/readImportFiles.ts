import { MAX_IMPORT_FILE_BYTES } from '../../common/limits';
import { extractEntry, type FileEntry, isZipFile, openArchive, readEntryBytes } from './archive';
import { createSkippedEntry } from './chatEntry';
import { ImportError, type ImportErrorCode } from './errors';
import { readTextFile } from './textFile';
import { iterateInTimeSlices } from './timeSlices';
import type { ImportEntry, ParseOptions, SkipReason } from './types';

const READ_CHUNK_BYTES = 512 * 1024;
const MAX_ARCHIVE_DEPTH = 3;
/** Exported JSON compresses about 10 to 1; a decompression bomb, 1,000 to 1 at each level. */
const MAX_EXPANSION_RATIO = 200;
const MIN_EXPANSION_LIMIT_BYTES = 32 * 2 ** 20;

/** Among several files, these errors skip one file and do not end the import. */
const SKIP_REASONS: Partial<Record<ImportErrorCode, SkipReason>> = {
  truncated: 'truncatedFile',
  damaged: 'damagedFile',
  recordTooLarge: 'damagedFile',
};
const FATAL_CODES = new Set<ImportErrorCode>([
  'tooLarge',
  'archiveTooLarge',
  'unreadable',
  'encrypted',
]);

export interface ReadOptions {
  canTitleFromPrompt: boolean;
  signal?: AbortSignal;
  /** Receives the share of the input that has been read, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

interface Source {
  name: string;
  read: () => AsyncIterable<ImportEntry>;
}

/** Reads every source. If none of them can be read to its end, throws the most specific error. */
async function* readSources(sources: Source[]): AsyncGenerator<ImportEntry> {
  const errors: ImportError[] = [];
  const skippedFiles: ImportEntry[] = [];
  for (const { name, read } of sources) {
    try {
      yield* read();
    } catch (error) {
      if (!(error instanceof ImportError) || FATAL_CODES.has(error.code)) throw error;
      errors.push(error);
      const reason = SKIP_REASONS[error.code];
      if (reason) skippedFiles.push(createSkippedEntry(null, reason, name));
    }
  }
  if (errors.length === sources.length) {
    throw errors.find(({ code }) => code !== 'unrecognized') ?? new ImportError('unrecognized');
  }
  yield* skippedFiles;
}

async function* readBlobBytes(blob: Blob): AsyncGenerator<Uint8Array> {
  for (let offset = 0; offset < blob.size; offset += READ_CHUNK_BYTES) {
    yield new Uint8Array(await blob.slice(offset, offset + READ_CHUNK_BYTES).arrayBuffer());
  }
}

/** Reads one chosen file, and accounts for the bytes that it and the ZIPs inside it expand to. */
class FileImporter {
  private readonly parseOptions: ParseOptions;
  private expandedByteCount = 0;
  private readByteCount = 0;
  private totalByteCount: number;

  constructor(
    private readonly file: File,
    private readonly options: ReadOptions,
  ) {
    const fallbackTime = new Date(file.lastModified || Date.now()).toISOString();
    this.parseOptions = { fallbackTime, canTitleFromPrompt: options.canTitleFromPrompt };
    this.totalByteCount = file.size;
  }

  async *read(): AsyncGenerator<ImportEntry> {
    if (this.file.size > MAX_IMPORT_FILE_BYTES) throw new ImportError('tooLarge');
    try {
      if (await isZipFile(this.file)) yield* this.readArchive(this.file, 1);
      else yield* this.readText(readBlobBytes(this.file));
    } catch (error) {
      const isFileError =
        error instanceof DOMException && ['NotReadableError', 'NotFoundError'].includes(error.name);
      throw isFileError ? new ImportError('unreadable', { cause: error }) : error;
    }
  }

  private readText(bytes: AsyncIterable<Uint8Array>): AsyncIterable<ImportEntry> {
    return readTextFile(this.trackProgress(bytes), this.parseOptions);
  }

  private async *trackProgress(bytes: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
    for await (const chunk of bytes) {
      this.options.signal?.throwIfAborted();
      yield chunk;
      this.readByteCount += chunk.length;
      this.options.onProgress?.(this.readByteCount / this.totalByteCount);
    }
  }

  private async *readArchive(blob: Blob, depth: number): AsyncGenerator<ImportEntry> {
    const { entries, isTakeout } = await openArchive(blob);
    const byteCount = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
    this.expandedByteCount += byteCount;
    this.totalByteCount += byteCount - blob.size;
    const limit = Math.max(MIN_EXPANSION_LIMIT_BYTES, this.file.size * MAX_EXPANSION_RATIO);
    if (
      depth > MAX_ARCHIVE_DEPTH ||
      this.expandedByteCount > Math.min(limit, MAX_IMPORT_FILE_BYTES)
    ) {
      throw new ImportError('archiveTooLarge');
    }

    const sources = entries.map((entry) => ({
      name: entry.filename,
      read: () =>
        /\.zip$/i.test(entry.filename)
          ? this.readNestedArchive(entry, depth + 1)
          : this.readText(readEntryBytes(entry)),
    }));
    try {
      yield* readSources(sources);
    } catch (error) {
      if (!(error instanceof ImportError && error.code === 'unrecognized')) throw error;
      throw new ImportError(isTakeout ? 'takeoutWithoutActivity' : 'archiveWithoutExport');
    }
  }

  private async *readNestedArchive(entry: FileEntry, depth: number): AsyncGenerator<ImportEntry> {
    yield* this.readArchive(await extractEntry(entry), depth);
  }
}

/**
 * Streams the records of the chosen files, in any supported format. Throws ImportError if nothing
 * can be imported, possibly after yielding some entries.
 */
export async function* readImportFiles(
  files: File[],
  options: ReadOptions,
): AsyncGenerator<ImportEntry> {
  const sources = files.map((file, index) => {
    const onProgress = (fraction: number): void =>
      options.onProgress?.((index + fraction) / files.length);
    return {
      name: file.name,
      read: () => new FileImporter(file, { ...options, onProgress }).read(),
    };
  });

  const updateTimes = new Map<string, string>();
  let entryCount = 0;
  for await (const entry of iterateInTimeSlices(readSources(sources))) {
    options.signal?.throwIfAborted();
    entryCount += 1;
    if ('skipped' in entry) {
      yield entry;
      continue;
    }
    const { id, type, title, updatedAt } = entry.item;
    const previousTime = updateTimes.get(id);
    // With exports from two dates, a chat's later version must not be lost as a duplicate.
    const isNew = previousTime === undefined || (type === 'chat' && updatedAt > previousTime);
    if (isNew) updateTimes.set(id, updatedAt);
    yield isNew ? entry : createSkippedEntry(entry.format, 'duplicate', title);
  }
  if (entryCount === 0) throw new ImportError('empty');
}
