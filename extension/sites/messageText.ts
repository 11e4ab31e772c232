/** Extracts the text of one message element. Works on a copy and leaves the page as it is. */
import { convertHtmlToMarkdown } from './htmlToMarkdown';
import type { PageLayout } from './types';

const CONTROLS = 'button, [role="button"], svg, a img, .sr-only, .cdk-visually-hidden, [hidden]';
const FORMULA = '[data-math-source], [data-math], .katex';
const BLOCK_FORMULA = '.katex-display, .math-block, math[display="block"]';
const LINE_ELEMENTS = new Set(['P', 'DIV', 'LI', 'PRE']);

function removeAll(root: Element, selector: string): void {
  for (const element of root.querySelectorAll(selector)) element.remove();
}

function copyWithoutControls(body: Element, layout: PageLayout): HTMLElement {
  const copy = body.cloneNode(true) as HTMLElement;
  removeAll(copy, CONTROLS);
  if (layout.excluded) removeAll(copy, layout.excluded);
  return copy;
}

/** KaTeX renders up to three copies of a formula; only the TeX source is kept. */
function replaceFormulas(root: HTMLElement): void {
  for (const formula of root.querySelectorAll(FORMULA)) {
    const source =
      formula.getAttribute('data-math-source') ??
      formula.getAttribute('data-math') ??
      formula.querySelector('annotation[encoding="application/x-tex"]')?.textContent ??
      formula.textContent;
    const isBlock = formula.closest(BLOCK_FORMULA) ?? formula.querySelector(BLOCK_FORMULA);
    const replacement = root.ownerDocument.createElement('span');
    replacement.dataset.formula = isBlock ? 'block' : 'inline';
    replacement.textContent = source.trim();
    formula.replaceWith(replacement);
  }
}

function replaceCodeBlocks(root: HTMLElement, { code }: PageLayout): void {
  if (!code) return;
  for (const block of root.querySelectorAll(code.block)) {
    const source =
      block.querySelector('code, [data-testid="code-content"]') ?? block.querySelector('pre');
    if (!source || !root.contains(block)) continue;
    const label = code.language ? block.querySelector(code.language)?.textContent.trim() : '';
    const replacement = root.ownerDocument.createElement('pre');
    if (label) replacement.dataset.language = label;
    replacement.append(source);
    block.replaceWith(replacement);
  }
}

function replaceCitations(root: HTMLElement): void {
  for (const citation of root.querySelectorAll('[data-pplx-citation-url]')) {
    const link = root.ownerDocument.createElement('a');
    link.href = citation.getAttribute('data-pplx-citation-url') ?? '';
    link.textContent = citation.textContent;
    citation.replaceWith(link);
  }
}

export function extractAnswerMarkdown(body: Element, layout: PageLayout): string {
  const copy = copyWithoutControls(body, layout);
  replaceFormulas(copy);
  removeAll(copy, 'a [aria-hidden="true"]');
  replaceCodeBlocks(copy, layout);
  replaceCitations(copy);
  return convertHtmlToMarkdown(copy);
}

function getPlainText(node: Node): string {
  if (node.nodeName === 'BR') return '\n';
  if (node.nodeType === node.TEXT_NODE) return node.nodeValue ?? '';
  const text = Array.from(node.childNodes, getPlainText).join('');
  return LINE_ELEMENTS.has(node.nodeName) && !text.endsWith('\n') ? `${text}\n` : text;
}

/** Returns a prompt as it was typed, with its line breaks and indentation. */
export function extractPromptText(body: Element, layout: PageLayout): string {
  return getPlainText(copyWithoutControls(body, layout)).trim();
}
