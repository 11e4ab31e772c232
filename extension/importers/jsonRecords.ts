import { JSONParser, TokenType } from '@streamparser/json';

import { ImportError } from './errors';
import { limitRecordLength } from './recordLimit';

/** Per record. An object or an array takes far more memory than the characters that open it. */
const MAX_CONTAINER_COUNT = 2_000_000;
const MAX_NESTING_DEPTH = 200;

export interface JsonRecord {
  value: unknown;
  /** True for a top-level object, which arrives last and without its `conversations`. */
  isRoot: boolean;
}

function limitContainers(parser: JSONParser, getRecordCount: () => number): void {
  let depth = 0;
  let containerCount = 0;
  let recordCount = 0;
  parser.onToken = ({ token }) => {
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth -= 1;
    if (token !== TokenType.LEFT_BRACE && token !== TokenType.LEFT_BRACKET) return;
    depth += 1;
    containerCount = recordCount === getRecordCount() ? containerCount + 1 : 1;
    recordCount = getRecordCount();
    if (depth > MAX_NESTING_DEPTH) throw new ImportError('damaged');
    if (containerCount > MAX_CONTAINER_COUNT) throw new ImportError('recordTooLarge');
  };
}

/**
 * Yields the elements of a top-level array, or those of a top-level object's `conversations`,
 * holding one at a time.
 */
export async function* readJsonRecords(
  chunks: AsyncIterable<string>,
  rootType: 'array' | 'object',
): AsyncGenerator<JsonRecord> {
  const parser = new JSONParser({
    paths: ['$', rootType === 'array' ? '$.*' : '$.conversations.*'],
  });
  const records: JsonRecord[] = [];
  let recordCount = 0;
  let isComplete = false;
  limitContainers(parser, () => recordCount);
  parser.onValue = ({ value, parent, stack }) => {
    const isRoot = stack.length === 0;
    isComplete = isRoot;
    recordCount += 1;
    if (!isRoot || rootType === 'object') records.push({ value, isRoot });
    if (Array.isArray(parent)) parent.pop();
  };

  for await (const chunk of limitRecordLength(chunks, () => recordCount)) {
    try {
      parser.write(chunk);
    } catch (error) {
      throw error instanceof ImportError ? error : new ImportError('damaged', { cause: error });
    }
    yield* records.splice(0);
  }
  if (!isComplete) throw new ImportError('truncated');
}
