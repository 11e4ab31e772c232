import type { SearchResult } from '../../../common/api/types';
import { foldText } from './terms';

type Range = [start: number, end: number];

export type Snippet = Pick<SearchResult, 'snippet' | 'highlights'>;

const LEADING_LENGTH = 40;
const SNIPPET_LENGTH = 160;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
/** Only letters that have a case: Chinese, Japanese and Thai put no spaces between words. */
const WORD_REMAINDER = /^[\p{Ll}\p{Lu}\p{M}\p{N}]+/u;
const URL_PREFIX = /https?:\/\/(?:www\.)?/g;

/** Extends range to the end of its word, if it starts that word. */
function extendPrefix(text: string, [start, end]: Range): Range {
  if (LETTER_OR_DIGIT.test(text.charAt(start - 1))) return [start, end];
  return [start, end + (WORD_REMAINDER.exec(text.slice(end))?.[0].length ?? 0)];
}

function findRanges(text: string, foldedTerms: string[]): Range[] {
  const foldedText = foldText(text);
  const ranges: Range[] = [];
  for (const term of foldedTerms) {
    let start = foldedText.indexOf(term);
    while (start !== -1) {
      ranges.push(extendPrefix(text, [start, start + term.length]));
      start = foldedText.indexOf(term, start + term.length);
    }
  }
  const mergedRanges: Range[] = [];
  for (const range of ranges.sort((first, second) => first[0] - second[0])) {
    const previous = mergedRanges.at(-1);
    if (previous && range[0] <= previous[1]) previous[1] = Math.max(previous[1], range[1]);
    else mergedRanges.push(range);
  }
  return mergedRanges;
}

/** Moves offset back if it is inside a surrogate pair. */
function alignOffset(text: string, offset: number): number {
  return /[\udc00-\udfff]/.test(text.charAt(offset)) ? offset - 1 : offset;
}

function findExcerptStart(text: string, matchStart: number): number {
  if (matchStart <= LEADING_LENGTH) return 0;
  const start = matchStart - LEADING_LENGTH;
  const spaceIndex = text.slice(start, matchStart).search(/\s/);
  return spaceIndex === -1 ? alignOffset(text, start) : start + spaceIndex + 1;
}

/** Returns the excerpt at the first of foldedTerms that text holds, or null if it holds none. */
export function createSnippet(text: string, foldedTerms: string[]): Snippet | null {
  const foldedText = foldText(text);
  const term = foldedTerms.find((candidate) => foldedText.includes(candidate));
  if (term === undefined) return null;
  const matchStart = foldedText.indexOf(term);
  const start = findExcerptStart(text, matchStart);
  const end = alignOffset(text, Math.max(start + SNIPPET_LENGTH, matchStart + term.length));
  const excerpt = text.slice(start, end).replace(/\s+/g, ' ').trim();
  const snippet = `${start > 0 ? '…' : ''}${excerpt}${end < text.length ? '…' : ''}`;
  return { snippet, highlights: findRanges(snippet, foldedTerms) };
}

export function countTerms(text: string, foldedTerms: string[]): number {
  const foldedText = foldText(text);
  return foldedTerms.filter((term) => foldedText.includes(term)).length;
}

/** Like createSnippet, for the first of the lines that hold the most terms. */
export function createLineSnippet(text: string, foldedTerms: string[]): Snippet | null {
  let best = { line: '', termCount: 0 };
  for (const line of text.split('\n')) {
    const termCount = countTerms(line, foldedTerms);
    if (termCount > best.termCount) best = { line, termCount };
    if (termCount === foldedTerms.length) break;
  }
  // The match can be in a URL's prefix, as when the query is a pasted URL.
  return (
    createSnippet(best.line.replace(URL_PREFIX, ''), foldedTerms) ??
    createSnippet(best.line, foldedTerms)
  );
}
