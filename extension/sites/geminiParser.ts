/** Parses Gemini's exchanges, which are arrays without field names. */
import type { Turn } from '../../common/api/types';
import { keepVisibleTurns } from './chat';
import { getArray, getString, getTime, getValue } from './json';
import {
  formatArtifact,
  formatAttachment,
  formatSourceList,
  joinBlocks,
  transformProse,
} from './markdown';

const CITATION_MARKER = /\[cite_start\]| ?\[cite: [\d, ]+\]/g;
/** Not an address: it marks where the page draws an image, a card or a Canvas button. */
const ELEMENT_PLACEHOLDER = /http:\/\/googleusercontent\.com\/(\w+)\/\d+/g;
const IMAGE_TAG = /<Image alt="([^"]*)"[^>]*\/>/g;
const SUGGESTED_PROMPT_TAG = /<FollowUp label="[^>]*\/>/g;

function replaceMarkers(prose: string): string {
  return prose
    .replace(CITATION_MARKER, '')
    .replace(SUGGESTED_PROMPT_TAG, '')
    .replace(IMAGE_TAG, (_tag, description: string) => formatAttachment(description))
    .replace(ELEMENT_PLACEHOLDER, (_placeholder, kind: string) =>
      kind === 'image_generation_content' ? formatAttachment('generated image') : '',
    );
}

/** [0][0] is the text, and [0][4][0][3] lists the files, each with its name at [2]. */
function formatPrompt(prompt: unknown): string {
  const files = getArray(prompt, 0, 4, 0, 3).map((file) => formatAttachment(getString(file, 2)));
  return joinBlocks([...files, getString(prompt, 0, 0)]);
}

/**
 * [1][0] is the text and [2][1] lists the citations. [30] lists Canvas documents and research
 * reports, each with its title at [2] and its Markdown at [4].
 */
function formatAnswer(candidate: unknown): string {
  const artifacts = getArray(candidate, 30).map((artifact) =>
    formatArtifact({
      title: getString(artifact, 2),
      language: 'markdown',
      content: transformProse(getString(artifact, 4), replaceMarkers),
    }),
  );
  const sources = getArray(candidate, 2, 1)
    .flatMap((citation) => getArray(citation, 2))
    .map((source) => ({ url: getString(source, 0), title: getString(source, 1) }));
  const text = transformProse(getString(candidate, 1, 0), replaceMarkers).trim();
  return joinBlocks([text, ...artifacts, formatSourceList(sources)]);
}

/**
 * [0][1] is the exchange's id, [1][2] the candidate chosen in the exchange before it, [2] the
 * prompt, [3][0] the candidate answers and [4][0] the time.
 */
function createTurns(exchange: unknown, nextExchange: unknown): Turn[] {
  const id = getString(exchange, 0, 1).replace(/^r_/, '');
  const createdAt = getTime(exchange, 4, 0);
  const prompt = getValue(exchange, 2);
  const candidates = getArray(exchange, 3, 0);
  const chosenId = getValue(nextExchange, 1, 2) ?? getValue(exchange, 3, 3);
  const answer =
    candidates.find((candidate) => getValue(candidate, 0) === chosenId) ?? candidates[0];
  return [
    { id: id && `${id}:user`, role: 'user', markdown: formatPrompt(prompt), createdAt },
    { id: id && `${id}:assistant`, role: 'assistant', markdown: formatAnswer(answer), createdAt },
  ];
}

/** exchanges must be oldest first. */
export function parseGeminiExchanges(exchanges: unknown[]): Turn[] {
  return keepVisibleTurns(
    exchanges.flatMap((exchange, index) => createTurns(exchange, exchanges[index + 1])),
  );
}
