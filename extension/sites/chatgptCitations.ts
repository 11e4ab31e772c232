/** ChatGPT marks citations and widgets in an answer with private-use characters. */
import { getArray, getString, getValue, parseEmbeddedJson } from './json';
import { formatSourceLink, joinBlocks } from './markdown';

/** U+E200, a kind, payloads that each follow U+E202, and U+E201. */
const MARKER = /\uE200([^\uE200\uE201]*)\uE201/g;
const PAYLOAD_SEPARATOR = '\uE202';
const STRAY_MARKER_CHARACTER = /[\uE200-\uE206]/g;
const LEGACY_MARKER = /【[^【】†]*†[^【】]*】/g;
const DRAFT_BLOCK = /^:::writing\{.*\}[ \t]*\n([\s\S]*?)^:::[ \t]*$/gm;

function formatSources(sources: unknown[]): string {
  const links = sources
    .map((source) => formatSourceLink(getString(source, 'title'), getString(source, 'url')))
    .filter((link) => link !== null);
  return links.length === 0 ? '' : `(${links.join(', ')})`;
}

/** Returns the words that the page shows in place of a marker. */
function getMarkerText(markerContent: string): string {
  const [kind, payload = '', target = ''] = markerContent.split(PAYLOAD_SEPARATOR);
  if (kind === 'url') return formatSourceLink(payload, target) ?? payload;
  return kind?.endsWith('entity') ? getString(parseEmbeddedJson(payload), 1) : '';
}

/** A citation's offset counts code points in some files and UTF-16 code units in others. */
function resolveLegacyMarkers(text: string, citations: unknown[]): string {
  const hasCodeUnitOffsets = citations.every(
    (citation) => text[Number(getValue(citation, 'start_ix'))] === '【',
  );
  return text.replace(LEGACY_MARKER, (_marker, index: number) => {
    const offset = hasCodeUnitOffsets ? index : Array.from(text.slice(0, index)).length;
    const citation = citations.find((candidate) => getValue(candidate, 'start_ix') === offset);
    const sources = formatSources([getValue(citation, 'metadata')]);
    return sources && ` ${sources}`;
  });
}

export function resolveMarkers(text: string, metadata: unknown): string {
  const references = new Map(
    getArray(metadata, 'content_references').map((reference) => [
      getString(reference, 'matched_text'),
      reference,
    ]),
  );
  return resolveLegacyMarkers(text, getArray(metadata, 'citations'))
    .replace(MARKER, (marker, content: string) => {
      const reference = references.get(marker);
      return (
        getString(reference, 'alt') ||
        getMarkerText(content) ||
        formatSources(getArray(reference, 'items'))
      );
    })
    .replace(STRAY_MARKER_CHARACTER, '')
    .replace(DRAFT_BLOCK, (_block, draft: string) => joinBlocks([draft]));
}
