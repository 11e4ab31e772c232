/** Detects the format of a text file from its beginning, and hands it to that format's reader. */
import { readBookmarks } from './bookmarks';
import { ImportError } from './errors';
import { readJsonExport } from './jsonExports';
import { readJsonRecords } from './jsonRecords';
import { readOneTab } from './oneTab';
import { readTakeoutHtml } from './takeoutHtml';
import type { ImportEntry, ParseOptions } from './types';

/** Takeout's HTML begins with a long inline style sheet. */
const HEAD_LENGTH = 512 * 1024;
/** A parser handles one chunk without interruption, so this bounds how long the page is blocked. */
const MAX_CHUNK_LENGTH = 128 * 1024;

const BOOKMARKS = /<!DOCTYPE\s+NETSCAPE-Bookmark|<dt>\s*<(?:a|h3)\b/i;
const TAKEOUT_RECORD = /<div\s+class=["']?outer-cell/i;
const ONE_TAB_LINE = /^[ \t]*https?:\/\/\S+[ \t]*(?:\|.*)?$/im;

async function* decodeText(bytes: AsyncIterable<Uint8Array>): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  for await (const chunk of bytes) {
    for (let offset = 0; offset < chunk.length; offset += MAX_CHUNK_LENGTH) {
      yield decoder.decode(chunk.subarray(offset, offset + MAX_CHUNK_LENGTH), { stream: true });
    }
  }
  yield decoder.decode();
}

function selectReader(
  head: string,
): (chunks: AsyncIterable<string>, options: ParseOptions) => AsyncIterable<ImportEntry> {
  const firstCharacter = head.trimStart()[0];
  if (firstCharacter === undefined) throw new ImportError('empty');
  if (firstCharacter === '[' || firstCharacter === '{') {
    const rootType = firstCharacter === '[' ? 'array' : 'object';
    return (chunks, options) => readJsonExport(readJsonRecords(chunks, rootType), options);
  }
  if (firstCharacter !== '<' && ONE_TAB_LINE.test(head)) return readOneTab;
  if (firstCharacter === '<' && TAKEOUT_RECORD.test(head)) return readTakeoutHtml;
  if (firstCharacter === '<' && BOOKMARKS.test(head)) return readBookmarks;
  throw new ImportError('unrecognized');
}

export async function* readTextFile(
  bytes: AsyncIterable<Uint8Array>,
  options: ParseOptions,
): AsyncGenerator<ImportEntry> {
  const chunks = decodeText(bytes);
  const headChunks: string[] = [];
  async function* replayChunks(): AsyncGenerator<string> {
    yield* headChunks;
    yield* chunks;
  }

  try {
    for (let length = 0; length < HEAD_LENGTH;) {
      const { done, value } = await chunks.next();
      if (done) break;
      headChunks.push(value);
      length += value.length;
    }
    yield* selectReader(headChunks.join(''))(replayChunks(), options);
  } finally {
    await chunks.return(undefined);
  }
}
