/** The clients' copy of server/carrel/limits.py. Text lengths count code points. */

export const FREE_ITEM_LIMIT = 200;
export const MONTHLY_CREDITS = { free: 20, pro: 500 };
export const TRASH_RETENTION_DAYS = 30;

export const MAX_TITLE_LENGTH = 200;
export const MAX_SESSION_NOTE_LENGTH = 500;
export const MAX_NOTE_BODY_LENGTH = 50_000;
export const MAX_DESCRIPTION_LENGTH = 50_000;
export const MAX_TRANSCRIPT_LENGTH = 500_000;
export const MAX_CONTEXT_NAME_LENGTH = 40;
export const MAX_URL_LENGTH = 8_192;
export const MAX_SEARCH_QUERY_LENGTH = 200;
export const MAX_QUESTION_LENGTH = 2_000;

export const MAX_TAB_COUNT = 2_000;
export const MAX_FAVICON_BYTES = 4 * 1024;
export const MAX_TURN_COUNT = 5_000;
export const MAX_CHAT_BYTES = 8 * 1024 * 1024;
export const MAX_PUSH_MUTATION_COUNT = 200;
export const MAX_PUSH_BYTES = 10 * 1024 * 1024;
export const MAX_RECORDING_SECONDS = 2 * 60 * 60;
export const MAX_IMPORT_FILE_BYTES = 4 * 1024 * 1024 * 1024;
