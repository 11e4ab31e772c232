/** A [start, end) range in UTF-16 code units. */
export type TextRange = [number, number];

export interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

const MIN_FRAGMENT_LENGTH = 4;

export function splitByRanges(text: string, ranges: TextRange[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const [start, end] of [...ranges].sort((first, second) => first[0] - second[0])) {
    if (end <= offset) continue;
    if (start > offset) segments.push({ text: text.slice(offset, start), isHighlighted: false });
    segments.push({ text: text.slice(Math.max(start, offset), end), isHighlighted: true });
    offset = end;
  }
  if (offset < text.length) segments.push({ text: text.slice(offset), isHighlighted: false });
  return segments;
}

/** Finds every occurrence of the highlights in text, ignoring case and the width of spaces. */
export function findHighlightRanges(text: string, highlights: string[]): TextRange[] {
  const patterns = highlights
    .map((highlight) => highlight.trim())
    .filter((highlight) => highlight !== '')
    .sort((first, second) => second.length - first.length)
    .map((highlight) => highlight.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s+/g, '\\s+'));
  if (patterns.length === 0) return [];
  return Array.from(text.matchAll(new RegExp(patterns.join('|'), 'gi')), (match) => [
    match.index,
    match.index + match[0].length,
  ]);
}

/** Splits a quotation at Markdown syntax, into the runs that stay contiguous when rendered. */
export function getQuotationHighlights(quotation: string): string[] {
  return quotation
    .split(/[*_`|#[\]()…\n]+/)
    .map((fragment) => fragment.replace(/^\s*(?:[->]|\d+\.)\s+/, '').trim())
    .filter((fragment) => fragment.length >= MIN_FRAGMENT_LENGTH);
}

/** Returns the lines of text that otherText does not have. */
export function findDifferingLines(text: string, otherText: string): TextRange[] {
  const otherLines = new Set(otherText.split('\n'));
  return Array.from(text.matchAll(/[^\n]+/g))
    .filter(([line]) => !otherLines.has(line))
    .map((match) => [match.index, match.index + match[0].length]);
}
