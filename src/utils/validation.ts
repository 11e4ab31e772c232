import { z } from 'zod';

import { MAX_TITLE_LENGTH } from '../../common/limits';
import { countCodePoints } from '../../common/text';
import { getLimitText } from './errorText';

/** Trimmed text of at most maxLength code points, which is how the server counts. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, getLimitText(maxLength));
}

export const titleSchema = createTextSchema(MAX_TITLE_LENGTH).min(1, 'Enter a title.');
