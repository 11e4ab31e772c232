const CONNECTION_TEXT = 'Carrel can’t be reached. Check your connection and try again.';

const ERROR_TEXTS: Record<string, string> = {
  unreachable: CONNECTION_TEXT,
  timeout: CONNECTION_TEXT,
  not_paired: 'Connect this browser to Carrel first.',
  invalid_code: 'That code is wrong or has expired. Get a new one.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  too_many_tabs: 'A session holds up to 2,000 tabs. Save these as a new session, or untick some.',
  note_too_long: 'A session’s note holds up to 500 characters. Shorten it and try again.',
  storage_unconfirmed:
    'Carrel can’t be reached to check that these are saved, so nothing was closed.',
  unauthorized: 'This browser is no longer connected to Carrel. Connect it again.',
  no_tabs: 'Tick at least one tab.',
  session_not_found: 'That session has been deleted.',
};

/** An error from the background script keeps its code, but not its class. */
export function getErrorText(error: unknown): string {
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  return ERROR_TEXTS[code] ?? 'Something went wrong. Nothing was lost, so try again.';
}
