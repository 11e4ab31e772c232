import TurndownService from 'turndown';

import { collapseWhitespace, formatAttachment, formatCodeBlock, formatLink } from './markdown';

function formatTable(table: HTMLElement): string {
  const rows = Array.from(table.querySelectorAll('tr'), (row) =>
    Array.from(row.children, (cell) =>
      collapseWhitespace(converter.turndown(cell as HTMLElement)).replaceAll('|', '\\|'),
    ),
  );
  const columnCount = rows.reduce((count, cells) => Math.max(count, cells.length), 0);
  const formatRow = (cells: string[]): string =>
    `| ${Array.from({ length: columnCount }, (_, index) => cells[index] ?? '').join(' | ')} |`;
  const [header = [], ...body] = rows;
  return [header, Array<string>(columnCount).fill('---'), ...body].map(formatRow).join('\n');
}

/** The lines of a highlighted code block can be separated by `br` in place of a line feed. */
function getCodeText(node: Node): string {
  if (node.nodeName === 'BR') return '\n';
  if (node.nodeType === node.TEXT_NODE) return node.nodeValue ?? '';
  return Array.from(node.childNodes, getCodeText).join('');
}

const converter = new TurndownService({
  headingStyle: 'atx',
  bulletListMarker: '-',
  emDelimiter: '*',
  hr: '---',
})
  .remove(['script', 'style'])
  .addRule('codeBlock', {
    filter: 'pre',
    replacement: (_content, block) => {
      const code = block.querySelector('code') ?? block;
      const language =
        block.getAttribute('data-language') ?? /language-(\S+)/.exec(code.className)?.[1];
      return `\n\n${formatCodeBlock(getCodeText(code), language ?? '')}\n\n`;
    },
  })
  .addRule('formula', {
    filter: (element) => element.hasAttribute('data-formula'),
    replacement: (_content, formula) =>
      formula.getAttribute('data-formula') === 'block'
        ? `\n\n$$\n${formula.textContent}\n$$\n\n`
        : `$${formula.textContent}$`,
  })
  .addRule('table', {
    filter: 'table',
    replacement: (_content, table) => `\n\n${formatTable(table)}\n\n`,
  })
  .addRule('link', {
    filter: 'a',
    replacement: (content, link) =>
      (content && formatLink(collapseWhitespace(content), link.getAttribute('href') ?? '')) ??
      content,
  })
  // An image's address can hold an access token. One without alt text is decoration.
  .addRule('image', {
    filter: 'img',
    replacement: (_content, image) => {
      const name = image.getAttribute('alt');
      return name ? formatAttachment(name) : '';
    },
  })
  .addRule('strikethrough', { filter: ['del', 's'], replacement: (content) => `~~${content}~~` })
  .addRule('checkbox', {
    filter: (element) => element.getAttribute('type') === 'checkbox',
    replacement: (_content, checkbox) => (checkbox.hasAttribute('checked') ? '[x] ' : '[ ] '),
  });

/**
 * Besides standard HTML, converts `pre[data-language]` and `[data-formula="inline" | "block"]`,
 * whose text is TeX.
 */
export function convertHtmlToMarkdown(html: string | HTMLElement): string {
  return converter.turndown(html);
}
