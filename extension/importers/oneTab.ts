/** Reads OneTab's text: one `URL | title` per line, and an empty line between groups. */
import { MAX_TAB_COUNT } from '../../common/limits';
import { createTabs, type Link } from '../../common/sync/tabs';
import { truncateText } from '../../common/text';
import { getDisplayHost, sanitizeWebUrl } from '../../common/url';
import { formatTitle } from '../sites/chat';
import { createContentId } from '../sites/ids';
import { createSkippedEntry } from './chatEntry';
import { limitRecordLength } from './recordLimit';
import type { ImportEntry, ParseOptions } from './types';

const FIRST_TAB_TITLE_LENGTH = 80;
/** Only the first separator counts, because titles contain it too. */
const SEPARATOR = /\s\|(?:\s|$)/;

async function* readLines(chunks: AsyncIterable<string>): AsyncGenerator<string> {
  let remainder = '';
  let endsWithCarriageReturn = false;
  let lineCount = 0;
  for await (const chunk of limitRecordLength(chunks, () => lineCount)) {
    // A CRLF can be split between two chunks.
    const lines = (endsWithCarriageReturn ? chunk.replace(/^\n/, '') : chunk).split(/\r\n?|\n/);
    endsWithCarriageReturn = chunk.endsWith('\r');
    lines[0] = remainder + lines[0];
    remainder = lines.pop() ?? '';
    lineCount += lines.length;
    yield* lines;
  }
  yield remainder;
}

function parseLine(line: string): Link | null {
  const match = SEPARATOR.exec(line);
  const url = sanitizeWebUrl(line.slice(0, match?.index));
  return url === null
    ? null
    : { url, title: match ? formatTitle(line.slice(match.index + match[0].length)) : '' };
}

function createSessionEntry(
  links: Link[],
  groupIndex: number,
  { fallbackTime }: ParseOptions,
): ImportEntry {
  const id = createContentId('onetab', ...links.map(({ url }) => url));
  let tabIndex = 0;
  const tabs = createTabs(links, () => createContentId(id, tabIndex++));
  const firstTitle = truncateText(
    tabs[0]?.title || getDisplayHost(tabs[0]?.url ?? ''),
    FIRST_TAB_TITLE_LENGTH,
  );
  // The file has no dates and lists the newest group first; a second per group keeps that order.
  const createdAt = new Date(Date.parse(fallbackTime) - groupIndex * 1000).toISOString();
  return {
    format: 'onetab',
    item: {
      id,
      type: 'session',
      title: tabs.length === 1 ? firstTitle : `${firstTitle} and ${tabs.length - 1} more`,
      contextId: null,
      createdAt,
      updatedAt: createdAt,
      deletedAt: null,
      note: '',
      source: 'extension',
      weekKey: null,
      tabs,
    },
  };
}

export async function* readOneTab(
  chunks: AsyncIterable<string>,
  options: ParseOptions,
): AsyncGenerator<ImportEntry> {
  const links: Link[] = [];
  let groupIndex = 0;
  for await (const rawLine of readLines(chunks)) {
    const line = rawLine.trim();
    const link = line === '' ? null : parseLine(line);
    if (link) links.push(link);
    else if (line !== '') yield createSkippedEntry('onetab', 'unsupportedUrl', line);

    const isGroupComplete = line === '' || links.length === MAX_TAB_COUNT;
    if (isGroupComplete && links.length > 0)
      yield createSessionEntry(links.splice(0), groupIndex++, options);
  }
  if (links.length > 0) yield createSessionEntry(links, groupIndex, options);
}
