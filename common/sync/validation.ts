import type { Mutation, Schemas } from '../api/types';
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
  title: { limit: MAX_TITLE_LENGTH, code: 'title_too_long' },
  body: { limit: MAX_NOTE_BODY_LENGTH, code: 'note_too_long' },
  note: { limit: MAX_SESSION_NOTE_LENGTH, code: 'session_note_too_long' },
  description: { limit: MAX_DESCRIPTION_LENGTH, code: 'description_too_long' },
  transcript: { limit: MAX_TRANSCRIPT_LENGTH, code: 'transcript_too_long' },
  durationSec: { limit: MAX_RECORDING_SECONDS, code: 'recording_too_long' },
  url: { limit: MAX_URL_LENGTH, code: 'url_too_long' },
  tabs: { limit: MAX_TAB_COUNT, code: 'too_many_tabs' },
  name: { limit: MAX_CONTEXT_NAME_LENGTH, code: 'context_name_too_long' },
};

export type LimitedField = keyof typeof FIELD_LIMITS;
type LimitedValues = Partial<Record<LimitedField, string | number | unknown[] | null>>;

/** A value past its limit. */
export class LimitError extends Error {
  readonly code: string;
  readonly limit: number;

  constructor(
    readonly field: LimitedField,
    readonly size: number,
  ) {
    const { code, limit } = FIELD_LIMITS[field];
    super(`field=${field} has size=${size}, which exceeds limit=${limit}`);
    this.name = 'LimitError';
    this.code = code;
    this.limit = limit;
  }
}

/** A value that is unusable at any size. */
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

function findLimitError(values: LimitedValues): LimitError | null {
  for (const field of Object.keys(FIELD_LIMITS) as LimitedField[]) {
    const size = measureValue(values[field] ?? 0);
    if (size > FIELD_LIMITS[field].limit) return new LimitError(field, size);
  }
  return null;
}

export function requireWithinLimits(values: LimitedValues): void {
  const error = findLimitError(values);
  if (error) throw error;
}

/** Returns the error for the outbox entry of mutation, if the server would refuse it for a limit. */
export function findMutationError(mutation: Mutation): Schemas['ErrorBody'] | null {
  if (mutation.kind !== 'createItem' && mutation.kind !== 'updateItem') return null;
  const error = findLimitError(mutation.kind === 'createItem' ? mutation.item : mutation.changes);
  return error && { code: error.code, message: error.message };
}

/** Returns sanitizeWebUrl(text), and throws where that is null. */
export function requireWebUrl(text: string): string {
  requireWithinLimits({ url: text });
  const url = sanitizeWebUrl(text);
  if (url === null) throw new InputError('invalid_url', 'url is not an http or https URL');
  return url;
}
