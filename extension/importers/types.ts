import type { Bookmark, Chat, TabSession } from '../../common/api/types';

export type ImportFormat =
  'chatgpt' | 'claude' | 'gemini' | 'perplexity' | 'grok' | 'bookmarks' | 'onetab';

export type ImportItem = Chat | Bookmark | TabSession;

export type SkipReason =
  | 'malformed'
  | 'noMessages'
  | 'temporary'
  | 'notChat'
  | 'tooLarge'
  | 'unsupportedUrl'
  | 'duplicate'
  | 'truncatedFile'
  | 'damagedFile'
  | 'inTrash'
  | 'overLimit'
  | 'refused';

export interface SkippedRecord {
  reason: SkipReason;
  /** A title, URL or file name by which the user can recognise the record. May be empty. */
  label: string;
}

/** One record of a file. The format is null for a skipped record that does not reveal it. */
export type ImportEntry =
  | { format: ImportFormat; item: ImportItem }
  | { format: ImportFormat | null; skipped: SkippedRecord };

export interface ParseOptions {
  /** Dates the records that have no time of their own. */
  fallbackTime: string;
  /** False while full-text sync is off: an untitled chat must not be named after its prompt. */
  canTitleFromPrompt: boolean;
}
