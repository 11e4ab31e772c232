import { ImportError } from './errors';

/** Bounds the memory that one record can take. A real one stays far below it. */
export const MAX_RECORD_LENGTH = 64 * 2 ** 20;

/** Passes chunks through, and fails if getRecordCount stays the same for MAX_RECORD_LENGTH. */
export async function* limitRecordLength(
  chunks: AsyncIterable<string>,
  getRecordCount: () => number,
): AsyncGenerator<string> {
  let recordLength = 0;
  for await (const chunk of chunks) {
    const previousCount = getRecordCount();
    yield chunk;
    recordLength = getRecordCount() === previousCount ? recordLength + chunk.length : 0;
    if (recordLength > MAX_RECORD_LENGTH) throw new ImportError('recordTooLarge');
  }
}
