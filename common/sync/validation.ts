import type { Schemas } from '../api/types';
import {
  MAX_CONTEXT_NAME_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_NOTE_BODY_LENGTH,
  MAX_RECORDING_SECONDS,
  MAX_SESSION_NOTE_LENGTH,
  MAX_TAB_COUNT,
  MAX_TITLE_LENGTH,
  MAX_TRANSCRIPT_LENGTH,
  MAX_URL_LENGTH,
} from '../limits';
import { countCodePoints } from '../text';
import { sanitizeWebUrl } from '../url';

const FIELD_LIMITS = {
  title: MAX_TITLE_LENGTH,
  body: MAX_NOTE_BODY_LENGTH,
  note: MAX_SESSION_NOTE_LENGTH,
  description: MAX_DESCRIPTION_LENGTH,
  transcript: MAX_TRANSCRIPT_LENGTH,
  durationSec: MAX_RECORDING_SECONDS,
  url: MAX_URL_LENGTH,
  tabs: MAX_TAB_COUNT,
  name: MAX_CONTEXT_NAME_LENGTH,
};

export type LimitedField = keyof typeof FIELD_LIMITS;
type LimitedValues = Partial<Record<LimitedField, string | number | unknown[] | null>>;

/** A value past its limit. The write was not made. */
export class LimitError extends Error {
  constructor(
    readonly field: LimitedField,
    readonly limit: number,
    readonly size: number,
  ) {
    super(`field=${field} has size=${size}, which exceeds limit=${limit}`);
    this.name = 'LimitError';
  }
}

/** A value that is unusable at any size. The write was not made. */
export class InputError extends Error {
  constructor(
    readonly code: 'invalid_url' | 'empty_context_name' | 'duplicate_context_name',
    message: string,
  ) {
    super(message);
    this.name = 'InputError';
  }
}

function measureValue(value: string | number | unknown[]): number {
  if (typeof value === 'number') return value;
  return typeof value === 'string' ? countCodePoints(value) : value.length;
}

export function findLimitError(values: LimitedValues): LimitError | null {
  for (const field of Object.keys(FIELD_LIMITS) as LimitedField[]) {
    const size = measureValue(values[field] ?? 0);
    if (size > FIELD_LIMITS[field]) return new LimitError(field, FIELD_LIMITS[field], size);
  }
  return null;
}

export function requireWithinLimits(values: LimitedValues): void {
  const error = findLimitError(values);
  if (error) throw error;
}

/** Returns the error of an outbox entry that holds body, if body is past its limit. */
export function findNoteBodyError(body: string | null | undefined): Schemas['ErrorBody'] | null {
  const error = findLimitError({ body });
  return error && { code: 'note_too_long', message: error.message };
}

/** Returns sanitizeWebUrl(text), and throws where that is null. */
export function requireWebUrl(text: string): string {
  requireWithinLimits({ url: text });
  const url = sanitizeWebUrl(text);
  if (url === null) throw new InputError('invalid_url', 'url is not an http or https URL');
  return url;
}
