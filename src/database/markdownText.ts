const CODE_FENCE = /^[ \t]*(?:```|~~~).*$/gm;
const RULE_OR_TABLE_DIVIDER = /^[ \t|:]*---[-|: \t]*$/gm;
const TABLE_ROW = /^[ \t]*\|(.*)\|[ \t]*$/gm;
const LINE_MARKER = /^[ \t]*(?:#{1,6}|>|[-*+])[ \t]+/gm;
const LINK = /!?\[([^[\]\n]*)\]\([^()\s]*\)/g;
const BOLD_OR_CODE = /\*\*(?=\S)([^*\n]+)\*\*|`([^`\n]+)`/g;
const HEADING = /^#{1,6}[ \t].*$/gm;
const BLANK_LINE = /\n\s*\n/;

/**
 * Removes the Markdown syntax that clutters a one-line excerpt. Single `*`, `_` and `<>` stay,
 * because in a chat they are usually part of code, as in max_row_count or List<String>.
 */
export function removeMarkdown(markdown: string): string {
  return markdown
    .replace(CODE_FENCE, '')
    .replace(RULE_OR_TABLE_DIVIDER, '')
    .replace(TABLE_ROW, (_row, cells: string) => cells.trim().replaceAll('|', '·'))
    .replace(LINE_MARKER, '')
    .replace(LINK, '$1')
    .replace(BOLD_OR_CODE, '$1$2');
}

/** Returns the first paragraph that is not a heading, as plain text. */
export function getFirstParagraph(markdown: string): string {
  const [paragraph = ''] = markdown.replace(HEADING, '').trim().split(BLANK_LINE);
  return removeMarkdown(paragraph);
}
