import { MAX_SEARCH_QUERY_LENGTH } from '../../../common/limits';
import { countCodePoints, truncateText } from '../../../common/text';

const MAX_TERM_COUNT = 32;
const TRIGRAM_LENGTH = 3;

const PHRASE_OR_WORD = /"([^"]+)"|[^\s"]+/g;
/** From the first letter or digit to the last, and the ending of C++ and C#. */
const WORD_CORE = /[\p{L}\p{N}](?:.*[\p{L}\p{N}\p{M}])?(?:\+\+|#)?/u;
const ACCENTED_LATIN_LETTER = /[\u00c0-\u024f\u1e00-\u1eff]/g;

/** Folds case, Latin accents and apostrophes. The length stays, so offsets apply to text too. */
export function foldText(text: string): string {
  return text
    .replace(ACCENTED_LATIN_LETTER, (letter) => letter.normalize('NFD').charAt(0))
    .replaceAll('’', "'")
    .toLowerCase();
}

/** Returns the words and quoted phrases of query. Punctuation alone is no term. */
export function parseTerms(query: string): string[] {
  const text = truncateText(query, MAX_SEARCH_QUERY_LENGTH)
    .normalize('NFC')
    .replace(/[“”„]/g, '"')
    .replace(/[\s\0，、。]+/g, ' ');
  const terms = [...text.matchAll(PHRASE_OR_WORD)].flatMap(
    ([word, phrase]) => WORD_CORE.exec(phrase ?? word)?.[0] ?? [],
  );
  return [...new Set(terms)].slice(0, MAX_TERM_COUNT);
}

export function isIndexable(term: string): boolean {
  return countCodePoints(term) >= TRIGRAM_LENGTH;
}

/** Returns the FTS5 query for items that hold every term, with either kind of apostrophe. */
export function formatMatchQuery(terms: string[]): string {
  return terms
    .map((term) => {
      const spellings = new Set([term.replaceAll('’', "'"), term.replaceAll("'", '’')]);
      return `(${[...spellings].map((spelling) => `"${spelling}"`).join(' OR ')})`;
    })
    .join(' AND ');
}

/** Returns LIKE patterns (with ESCAPE '\') for term. LIKE folds the case of ASCII letters only. */
export function formatLikePatterns(term: string): string[] {
  const lowerCase = term.toLowerCase();
  const capitalized = lowerCase.replace(/^./u, (letter) => letter.toUpperCase());
  const isAscii = /^[ -~]*$/.test(term);
  const spellings = isAscii ? [term] : [lowerCase, capitalized, term.toUpperCase(), foldText(term)];
  return [...new Set(spellings)].map((spelling) => `%${spelling.replace(/[\\%_]/g, '\\$&')}%`);
}
