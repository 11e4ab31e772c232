export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns at most maxLength code points of text, never half of a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return Array.from(text.slice(0, maxLength * 2))
    .slice(0, maxLength)
    .join('');
}

/** Formats "1 tab" or "1,200 tabs". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Returns the size of text in UTF-8. */
export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
