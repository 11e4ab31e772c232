import { ApiError } from '../../common/api/errors';
import { InputError, LimitError, type LimitedField } from '../../common/sync/validation';

export const INVALID_EMAIL_TEXT = 'Enter an email address, such as you@example.com.';
export const INVALID_URL_TEXT = 'Enter a web address that starts with http:// or https://.';

const DEFAULT_TEXT = 'Something went wrong. Please try again.';

const TEXT_BY_CODE: Record<string, string> = {
  unreachable: 'Carrel could not be reached. Check your connection and try again.',
  timeout: 'Carrel took too long to answer. Please try again.',
  unavailable: 'Carrel is unavailable right now. Please try again in a moment.',
  rate_limited: 'That was too many attempts. Wait a few minutes and try again.',
  payload_too_large: 'This is too large to send.',
  invalid_url: INVALID_URL_TEXT,
  empty_context_name: 'Give the context a name.',
  duplicate_context_name: 'You already have a context with this name.',
  note_too_long: 'This note is over 50,000 characters. Shorten it and it will sync.',
  title_too_long: 'This title is over 200 characters. Shorten it and it will sync.',
  session_note_too_long: 'This note is over 500 characters. Shorten it and it will sync.',
  description_too_long: 'This description is over 50,000 characters. Shorten it and it will sync.',
  transcript_too_long: 'This transcript is over 500,000 characters. Shorten it and it will sync.',
  too_many_tabs: 'This session has over 2,000 tabs. Remove some and it will sync.',
  invalid_receipt:
    'This purchase could not be verified. If you were charged, ask the store for a refund.',
  receipt_used: 'This purchase belongs to another Carrel account.',
  unauthorized: 'Please sign in again.',
  invalid_code: 'That code is not right. Check the newest email and try again.',
  code_expired: 'That code no longer works. Send a new link.',
  address_rejected: 'Mail cannot be delivered to that address. Check its spelling.',
  consent_required: 'AI features are off. Turn them on in Settings.',
  no_credits: 'You have no credits left.',
  excluded_from_ai: 'This is in a context that you keep away from AI.',
  answer_in_progress: 'This is still being written. Try again in a moment.',
  model_not_configured: 'No AI provider is set up on this server.',
  model_failed: 'The AI provider could not finish. No credit was used.',
  model_timeout: 'The AI provider took too long. No credit was used.',
  model_busy: 'The AI provider is busy. Try again in a minute. No credit was used.',
  sync_failed: 'Your latest changes could not be synced, so nothing was sent. Please try again.',
  mail_unavailable: 'The email could not be sent. Please try again in a moment.',
};

const LIMIT_UNITS: Partial<Record<LimitedField, string>> = { tabs: 'tabs', durationSec: 'seconds' };

export function getLimitText(limit: number, unit = 'characters'): string {
  return `Use at most ${limit.toLocaleString('en-US')} ${unit}.`;
}

/** Returns why the server refused a change, for an item that stays on this device. */
export function getSyncErrorText(code: string): string {
  return TEXT_BY_CODE[code] ?? 'The last change could not be synced. It is safe on this device.';
}

/** Returns what to tell the user. `overrides` maps error codes, or "default", to other text. */
export function getErrorText(error: unknown, overrides: Record<string, string> = {}): string {
  if (error instanceof LimitError) return getLimitText(error.limit, LIMIT_UNITS[error.field]);
  const code = error instanceof ApiError || error instanceof InputError ? error.code : 'default';
  return overrides[code] ?? TEXT_BY_CODE[code] ?? overrides.default ?? DEFAULT_TEXT;
}
