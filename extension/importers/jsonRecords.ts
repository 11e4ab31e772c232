import { JSONParser, TokenType } from '@streamparser/json';

import { ImportError } from './errors';
import { limitRecordLength } from './recordLimit';

/** Each level takes far more memory than the one character that opens it. */
const MAX_NESTING_DEPTH = 200;

export interface JsonRecord {
  value: unknown;
  /** True for a top-level object, which arrives last and without its `conversations`. */
  isRoot: boolean;
}

function limitNestingDepth(parser: JSONParser): void {
  let depth = 0;
  parser.onToken = ({ token }) => {
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth += 1;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth -= 1;
    if (depth > MAX_NESTING_DEPTH)
      throw new RangeError(`JSON is nested deeper than ${MAX_NESTING_DEPTH}`);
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
  limitNestingDepth(parser);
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
      throw new ImportError('damaged', { cause: error });
    }
    yield* records.splice(0);
  }
  if (!isComplete) throw new ImportError('truncated');
}
