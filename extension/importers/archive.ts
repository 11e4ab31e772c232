/** Opens a ZIP. Entries are chosen by name, so that no other file in it is ever decompressed. */
import { BlobReader, BlobWriter, configure, type FileEntry, ZipReader } from '@zip.js/zip.js';

import { ImportError } from './errors';

export type { FileEntry };

// The extension's content security policy forbids the blob: workers that zip.js would start.
configure({ useWebWorkers: false, chunkSize: 64 * 1024 });

const ZIP_SIGNATURE = [0x50, 0x4b];
const MACOS_METADATA = /(?:^|\/)(?:__MACOSX\/|\._)/;

/**
 * The first pattern that matches any entry selects the entries to read. Takeout and Safari
 * translate their file names. Safari's only HTML file is the bookmarks; its passwords, payment
 * cards and history are CSV and JSON.
 */
const ENTRY_PATTERNS = [
  /(?:^|\/)(?:conversations[^/]*|prod-grok-backend)\.json$/i,
  /(?:gemini|\bbard\b)[^/]*\/[^/]+\.(?:json|html)$|^my ?activity\.(?:json|html)$/i,
  /\.zip$/i,
  /\.html?$/i,
];

interface Archive {
  entries: FileEntry[];
  isTakeout: boolean;
}

export async function isZipFile(blob: Blob): Promise<boolean> {
  const head = new Uint8Array(await blob.slice(0, 3).arrayBuffer());
  // The third byte is a control character, unlike in a text that begins with "PK".
  return ZIP_SIGNATURE.every((byte, index) => head[index] === byte) && (head[2] ?? 0xff) < 0x09;
}

export async function openArchive(blob: Blob): Promise<Archive> {
  // The directory is at the end of a ZIP, so an interrupted download has none.
  const allEntries = await new ZipReader(new BlobReader(blob), { checkSignature: true })
    .getEntries()
    .catch((error: unknown) => {
      throw new ImportError('truncated', { cause: error });
    });
  const files = allEntries.filter(
    (entry): entry is FileEntry => !entry.directory && !MACOS_METADATA.test(entry.filename),
  );
  const getPath = (entry: FileEntry): string => entry.filename.replaceAll('\\', '/');
  const pattern = ENTRY_PATTERNS.find((candidate) =>
    files.some((entry) => candidate.test(getPath(entry))),
  );
  const entries = files.filter((entry) => pattern?.test(getPath(entry)));
  if (entries.some(({ encrypted }) => encrypted)) throw new ImportError('encrypted');
  return { entries, isTakeout: files.some((entry) => getPath(entry).startsWith('Takeout/')) };
}

/** A nested ZIP needs random access, so it is extracted whole. */
export function extractEntry(entry: FileEntry): Promise<Blob> {
  return entry.getData(new BlobWriter()).catch((error: unknown) => {
    throw new ImportError('damaged', { cause: error });
  });
}

/** Fails as soon as an entry yields more bytes than it declares. */
export async function* readEntryBytes(entry: FileEntry): AsyncGenerator<Uint8Array> {
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
  const reader = readable.getReader();
  const extraction = entry.getData(writable);
  // zip.js leaves the stream open after some failures, which would block the read below.
  extraction.catch(() => reader.cancel()).catch(() => undefined);
  try {
    for (let result = await reader.read(); !result.done; result = await reader.read())
      yield result.value;
    await extraction;
  } catch (error) {
    throw new ImportError('damaged', { cause: error });
  } finally {
    await reader.cancel().catch(() => undefined);
  }
}
