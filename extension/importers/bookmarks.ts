/** Reads the Netscape bookmarks HTML that every browser exports. */
import { Parser } from 'htmlparser2';

import { MAX_DESCRIPTION_LENGTH } from '../../common/limits';
import { truncateText } from '../../common/text';
import { formatDisplayUrl, normalizeUrl, sanitizeWebUrl } from '../../common/url';
import { formatTitle } from '../sites/chat';
import { createContentId } from '../sites/ids';
import { getTime } from '../sites/json';
import { createSkippedEntry } from './chatEntry';
import { limitRecordLength } from './recordLimit';
import type { ImportEntry, ParseOptions } from './types';

interface Link {
  attributes: Record<string, string>;
  title: string;
  description: string;
}

/** DT and DD are never closed, so a bookmark's text ends where one of these begins. */
const STRUCTURE_TAGS = new Set(['dt', 'dl', 'h3', 'hr']);
/** Some tools write microseconds; the first 10 digits of any present-day epoch are its seconds. */
const EPOCH_SECONDS = /^(\d{10})\d+$/;

/** Removes the file's own indentation and line ends. */
function formatDescription(text: string): string | null {
  const lines = text.split(/[\r\n]+/).map((line) => line.trim());
  return (
    truncateText(lines.filter((line) => line !== '').join('\n'), MAX_DESCRIPTION_LENGTH) || null
  );
}

function createBookmarkEntry(
  { attributes, title, description }: Link,
  { fallbackTime }: ParseOptions,
): ImportEntry {
  const url = sanitizeWebUrl(attributes.href ?? '');
  if (url === null)
    return createSkippedEntry('bookmarks', 'unsupportedUrl', title || (attributes.href ?? ''));

  const createdAt = getTime(attributes.add_date?.replace(EPOCH_SECONDS, '$1')) ?? fallbackTime;
  return {
    format: 'bookmarks',
    item: {
      id: createContentId('bookmark', url),
      type: 'bookmark',
      title: formatTitle(title) || formatTitle(formatDisplayUrl(url)),
      contextId: null,
      createdAt,
      updatedAt: createdAt,
      deletedAt: null,
      url,
      normUrl: normalizeUrl(url),
      description: formatDescription(description),
    },
  };
}

export async function* readBookmarks(
  chunks: AsyncIterable<string>,
  options: ParseOptions,
): AsyncGenerator<ImportEntry> {
  const entries: ImportEntry[] = [];
  let link: Link | null = null;
  let field: 'title' | 'description' | null = null;
  let linkCount = 0;
  let openListCount = 0;

  function finishLink(): void {
    if (link) entries.push(createBookmarkEntry(link, options));
    link = null;
    field = null;
  }

  const parser = new Parser({
    onopentag(name, attributes) {
      const isBookmark = name === 'a' && field !== 'description';
      if (isBookmark || STRUCTURE_TAGS.has(name)) finishLink();
      if (name === 'dl') openListCount += 1;
      if (name === 'dd') field = 'description';
      if (isBookmark) {
        link = { attributes, title: '', description: '' };
        field = 'title';
        linkCount += 1;
      }
    },
    ontext(text) {
      if (link && field) link[field] += text;
    },
    onclosetag(name, isImplied) {
      if (name === 'a' && field === 'title') field = null;
      if (name === 'dl' && !isImplied) {
        finishLink();
        openListCount -= 1;
      }
    },
  });

  for await (const chunk of limitRecordLength(chunks, () => linkCount)) {
    parser.write(chunk);
    yield* entries.splice(0);
  }
  parser.end();
  finishLink();
  yield* entries;
  if (openListCount > 0) yield createSkippedEntry('bookmarks', 'truncatedFile', '');
}
