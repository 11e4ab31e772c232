/** Reads the chat exports that are JSON. They share file names, so each record's keys decide. */
import { parseChatGptConversation } from '../sites/chatgptParser';
import { parseClaudeConversation } from '../sites/claudeParser';
import { parseGrokConversation } from '../sites/grok';
import { getArray, getString, getValue } from '../sites/json';
import { parsePerplexityConversation } from '../sites/perplexity';
import type { Conversation } from '../sites/types';
import { type ChatFormat, createChatEntry, createSkippedEntry } from './chatEntry';
import { ImportError } from './errors';
import { type Activity, createTakeoutEntries, parseJsonActivity } from './geminiTakeout';
import type { JsonRecord } from './jsonRecords';
import type { ImportEntry, ParseOptions } from './types';

interface RecordFormat {
  site: ChatFormat;
  /** The key that holds the messages, and that only this site's records have. */
  key: string;
  parseConversation: (record: unknown) => Conversation;
}

const RECORD_FORMATS: RecordFormat[] = [
  { site: 'chatgpt', key: 'mapping', parseConversation: parseChatGptConversation },
  { site: 'claude', key: 'chat_messages', parseConversation: parseClaudeConversation },
  { site: 'perplexity', key: 'entries', parseConversation: parsePerplexityConversation },
  { site: 'grok', key: 'responses', parseConversation: parseGrokConversation },
];

/** A file that begins with this many unknown records is not an export. */
const MAX_LEADING_UNKNOWN_RECORD_COUNT = 1000;

function rejectClaudeManifest(root: unknown): void {
  const files = getArray(root, 'data_files');
  if (!files.some((file) => getString(file, 'export_url') !== '')) return;
  const fileNames = files
    .map((file) => getString(file, 'filename'))
    .filter((name) => /^conversations/i.test(name));
  throw new ImportError('claudeManifest', { fileNames });
}

function parseRecord(record: unknown, options: ParseOptions): ImportEntry {
  const format = RECORD_FORMATS.find(({ key }) => {
    const messages = getValue(record, key);
    return typeof messages === 'object' && messages !== null;
  });
  // DeepSeek's export, which is not supported, has a `mapping` too.
  const isDeepSeekRecord = getValue(record, 'inserted_at') !== undefined;
  if (format && !isDeepSeekRecord) {
    return createChatEntry(format.site, format.parseConversation(record), options);
  }
  const label =
    getString(record, 'title') || getString(record, 'name') || getString(record, 'context_title');
  return createSkippedEntry(null, 'malformed', label);
}

export async function* readJsonExport(
  records: AsyncIterable<JsonRecord>,
  options: ParseOptions,
): AsyncGenerator<ImportEntry> {
  const activities: Activity[] = [];
  // Held back until a record shows that the file is an export at all.
  const pendingEntries: ImportEntry[] = [];
  let isRecognized = false;

  for await (const { value, isRoot } of records) {
    const activity = parseJsonActivity(value);
    if (activity) {
      activities.push(activity);
      continue;
    }
    if (isRoot) rejectClaudeManifest(value);
    // A top-level object is either the wrapper around the conversations, or a single one.
    if (isRoot && Array.isArray(getValue(value, 'conversations'))) continue;

    const entry = parseRecord(value, options);
    pendingEntries.push(entry);
    isRecognized ||= isRoot ? 'item' in entry : entry.format !== null;
    if (isRecognized) yield* pendingEntries.splice(0);
    if (pendingEntries.length >= MAX_LEADING_UNKNOWN_RECORD_COUNT)
      throw new ImportError('unrecognized');
  }

  if (activities.length === 0 && pendingEntries.length > 0) throw new ImportError('unrecognized');
  yield* createTakeoutEntries(activities, options);
  yield* pendingEntries;
}
