/**
 * Accessors for the sites' undocumented JSON. A missing or mistyped value reads as empty, so one
 * changed field drops only that field.
 */

type Path = (string | number)[];

const MAX_YEAR = 9999;
const TIME_WITHOUT_OFFSET = /^\d{4}-\d\d-\d\d[T ][\d:.]+$/;
/** As epoch seconds this is the year 5138; as epoch milliseconds, 1973. */
const MIN_EPOCH_MILLISECONDS = 1e11;

export function getValue(value: unknown, ...path: Path): unknown {
  let current = value;
  for (const key of path) {
    if (typeof current !== 'object' || current === null) return undefined;
    current = (current as Record<string | number, unknown>)[key];
  }
  return current;
}

export function getString(value: unknown, ...path: Path): string {
  const found = getValue(value, ...path);
  if (typeof found === 'number') return String(found);
  return typeof found === 'string' ? found : '';
}

export function getArray(value: unknown, ...path: Path): unknown[] {
  const found = getValue(value, ...path);
  return Array.isArray(found) ? found : [];
}

export function getEntries(value: unknown, ...path: Path): [string, unknown][] {
  const found = getValue(value, ...path);
  return typeof found === 'object' && found !== null ? Object.entries(found) : [];
}

/** Reads epoch seconds, epoch milliseconds or ISO 8601 (UTC if it has no offset) as ISO 8601. */
export function getTime(value: unknown, ...path: Path): string | null {
  const text = getString(value, ...path).trim();
  const epoch = Number(text);
  const date = Number.isNaN(epoch)
    ? new Date(TIME_WITHOUT_OFFSET.test(text) ? `${text}Z` : text)
    : new Date(epoch < MIN_EPOCH_MILLISECONDS ? epoch * 1000 : epoch);
  return date.getTime() > 0 && date.getUTCFullYear() <= MAX_YEAR ? date.toISOString() : null;
}

/** Parses JSON that a site embeds in a string. Returns undefined if text is not JSON. */
export function parseEmbeddedJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
