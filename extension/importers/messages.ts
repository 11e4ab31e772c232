/** The text that users see for formats, errors and skipped records. */
import { MAX_CHAT_BYTES, MAX_IMPORT_FILE_BYTES, MAX_TURN_COUNT } from '../../common/limits';
import { formatCount } from '../../common/text';
import type { ImportError, ImportErrorCode } from './errors';
import type { ImportFormat, SkipReason } from './types';

const MAX_FILE_SIZE = `${MAX_IMPORT_FILE_BYTES / 2 ** 30} GB`;

export const FORMAT_NAMES: Record<ImportFormat, string> = {
  chatgpt: 'ChatGPT export',
  claude: 'Claude export',
  gemini: 'Gemini Takeout',
  perplexity: 'Perplexity export',
  grok: 'Grok export',
  bookmarks: 'Browser bookmarks',
  onetab: 'OneTab list',
};

export const SKIP_REASON_TEXTS: Record<SkipReason, string> = {
  malformed: 'Could not be read as a chat',
  noMessages: 'No messages',
  temporary: 'Temporary chat',
  notChat: 'Activity other than a chat',
  tooLarge: `Over ${formatCount(MAX_TURN_COUNT, 'message')} or ${MAX_CHAT_BYTES / 2 ** 20} MB`,
  unsupportedUrl: 'Not a web address',
  duplicate: 'In the file more than once',
  truncatedFile: 'The file ends too early, so the rest of it is missing',
  inTrash: 'You deleted it in Carrel',
  overLimit: 'No room on the free plan',
  refused: 'Carrel could not store it',
  damagedFile: 'The file is damaged, so the rest of it is missing',
};

const ERROR_TEXTS: Record<Exclude<ImportErrorCode, 'claudeManifest'>, string> = {
  empty: 'There are no chats, bookmarks or tabs in this file.',
  unrecognized:
    'Carrel does not recognise this file. Choose a ChatGPT, Claude, Gemini, Perplexity or Grok export, a bookmarks file, or a OneTab list saved as UTF-8 text.',
  truncated:
    'This file ends too early, usually because its download did not finish. Download it again.',
  damaged: 'This file is damaged. Download the export again, and import it without editing it.',
  unreadable:
    'The browser could not open this file. If it is a folder, or was moved or changed, choose the file again.',
  tooLarge: `This file is larger than ${MAX_FILE_SIZE}. Unzip it, and choose only the conversations files.`,
  recordTooLarge:
    'One entry in this file is far larger than any chat, so the file cannot be imported.',
  archiveTooLarge: `This ZIP expands to far more data than an export does, or to over ${MAX_FILE_SIZE}. If it is a real export, unzip it and choose the conversations files.`,
  encrypted: 'This ZIP is protected by a password. Unzip it, and choose the files inside.',
  archiveWithoutExport:
    'This ZIP holds no chats or bookmarks. If your export came in several parts, choose the first part.',
  takeoutWithoutActivity:
    'This Takeout holds no Gemini chats. In Google Takeout choose “My Activity” and then “Gemini Apps”; the product named “Gemini” does not include chats.',
};

export function getImportErrorText({ code, fileNames }: ImportError): string {
  if (code !== 'claudeManifest') return ERROR_TEXTS[code];
  const names = fileNames.join(' and ') || 'conversations-000.zip';
  return `This is Claude’s list of downloads, not your chats. Open it in a text editor, download ${names} from the link in it, and import that.`;
}
