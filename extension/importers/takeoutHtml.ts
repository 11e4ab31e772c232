/** Reads MyActivity.html, Google Takeout's default format. */
import { DomHandler, DomUtils, Parser } from 'htmlparser2';

import { createSkippedEntry } from './chatEntry';
import { type Activity, createTakeoutEntries } from './geminiTakeout';
import { limitRecordLength } from './recordLimit';
import { isTakeoutDate, parseTakeoutDate } from './takeoutDate';
import type { ImportEntry, ParseOptions } from './types';

type HtmlElement = NonNullable<ReturnType<typeof DomUtils.findOne>>;
type HtmlNode = HtmlElement['children'][number];

const BLOCK_TAG = /^(?:p|div|pre|ul|ol|table|blockquote|h\d|hr)$/;
/** Ends a prompt: this line, then one "- name" line per file. */
const ATTACHMENT_LIST = /\nAttached \d+ files?\.((?:\n-\s.*)+)$/;

function hasClass(element: HtmlElement, className: string): boolean {
  return element.attribs.class?.split(/\s+/).includes(className) ?? false;
}

function getTagName(node: HtmlNode): string {
  return DomUtils.isTag(node) ? node.name : '';
}

/** Splits the nodes before the first block element at each `br`. */
function splitLeadingLines(nodes: HtmlNode[]): { text: string; endIndex: number }[] {
  const blockIndex = nodes.findIndex((node) => BLOCK_TAG.test(getTagName(node)));
  const leadingNodes = blockIndex < 0 ? nodes : nodes.slice(0, blockIndex);
  const lines = [];
  let text = '';
  for (const [index, node] of leadingNodes.entries()) {
    if (getTagName(node) === 'br') {
      lines.push({ text, endIndex: index + 1 });
      text = '';
    } else {
      text += DomUtils.textContent(node);
    }
  }
  return [...lines, { text, endIndex: leadingNodes.length }];
}

/** The first content cell holds the prompt's lines, the date's line, and then the answer. */
function parseActivity(cell: HtmlElement): Activity {
  const header = DomUtils.findOne((element) => hasClass(element, 'header-cell'), cell.children);
  const [content, ...details] = DomUtils.findAll(
    (element) => hasClass(element, 'content-cell'),
    cell.children,
  );
  const nodes = content?.children ?? [];
  const lines = splitLeadingLines(nodes);
  // The last one, because a prompt can quote dates too.
  const dateIndex = lines.findLastIndex(({ text }) => isTakeoutDate(text.trim()));
  const promptLines = dateIndex < 0 ? lines : lines.slice(0, dateIndex);
  const answerNodes = nodes.slice(lines.at(dateIndex)?.endIndex);
  const prompt = promptLines
    .map(({ text }) => text)
    .join('\n')
    .trim();
  const attachmentLines = ATTACHMENT_LIST.exec(prompt)?.[1]?.trim().split('\n') ?? [];
  return {
    product: header ? DomUtils.textContent(header) : '',
    title: prompt.replace(ATTACHMENT_LIST, ''),
    time: parseTakeoutDate(lines[dateIndex]?.text ?? ''),
    answerHtml:
      DomUtils.textContent(answerNodes).trim() === ''
        ? ''
        : DomUtils.getOuterHTML(answerNodes, { encodeEntities: 'utf8' }),
    fileNames: attachmentLines.map((line) => line.replace(/^-\s+/, '')),
    urls: DomUtils.getElementsByTagName('a', details).map((link) => link.attribs.href ?? ''),
  };
}

export async function* readTakeoutHtml(
  chunks: AsyncIterable<string>,
  options: ParseOptions,
): AsyncGenerator<ImportEntry> {
  const activities: Activity[] = [];
  const handler = new DomHandler(null, null, (element) => {
    if (!hasClass(element, 'outer-cell')) return;
    activities.push(parseActivity(element));
    DomUtils.removeElement(element);
  });
  const parser = new Parser(handler);
  for await (const chunk of limitRecordLength(chunks, () => activities.length)) parser.write(chunk);

  // The parser is not ended, so a record that the file cuts off stays open in the tree.
  const isTruncated = DomUtils.existsOne((element) => hasClass(element, 'outer-cell'), handler.dom);
  yield* createTakeoutEntries(activities, options);
  if (isTruncated) yield createSkippedEntry('gemini', 'truncatedFile', '');
}
