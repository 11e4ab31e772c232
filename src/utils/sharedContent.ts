import { MAX_TITLE_LENGTH } from '../../common/limits';
import { countCodePoints } from '../../common/text';
import { getDisplayHost } from '../../common/url';
import { findLinks } from './links';
import { deriveNoteTitle } from './noteDraft';

export type SharedContent =
  { type: 'bookmark'; title: string; url: string } | { type: 'note'; title: string; body: string };

const URL_TOKEN = /https?:\/\/\S+/i;
const EDGE_SEPARATORS = /^[\s|:–—-]+|[\s|:–—-]+$/g;

/** One link with at most a title is a bookmark. Anything more is a note, so no text is dropped. */
export function parseSharedText(text: string): SharedContent {
  const [link, ...otherLinks] = findLinks(text);
  const title = text.replace(URL_TOKEN, '').replace(EDGE_SEPARATORS, '');
  const isTitle = !title.includes('\n') && countCodePoints(title) <= MAX_TITLE_LENGTH;
  if (link && otherLinks.length === 0 && isTitle) {
    return { type: 'bookmark', url: link.url, title: title || getDisplayHost(link.url) };
  }
  return { type: 'note', title: deriveNoteTitle(text), body: text };
}
