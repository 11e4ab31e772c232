import { z } from 'zod';

import { countCodePoints } from '../../common/text';

/** Trimmed text of at most maxLength code points, which is how the server counts. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      `Use at most ${maxLength.toLocaleString('en-US')} characters.`,
    );
}
