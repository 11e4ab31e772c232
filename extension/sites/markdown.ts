import { getDisplayHost, sanitizeWebUrl } from '../../common/url';

export interface Artifact {
  title: string;
  /** 'markdown' is shown as text; any other value, as a code block. */
  language: string;
  content: string;
}

/** A fenced block (possibly unclosed) or an inline code span, as one capturing group for split. */
const CODE = /(^[ \t]*```[\s\S]*?(?:^[ \t]*```|(?![\s\S]))|`[^`\n]+`)/m;

export function joinBlocks(blocks: string[]): string {
  return blocks
    .filter((block) => block.trim() !== '')
    .join('\n\n')
    .trim();
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function escapeInlineText(text: string): string {
  return collapseWhitespace(text).replace(/[\\`*[\]<]/g, '\\$&');
}

export function formatCodeBlock(code: string, language: string): string {
  const fenceLength = (code.match(/`{3,}/g) ?? []).reduce(
    (length, run) => Math.max(length, run.length + 1),
    3,
  );
  const fence = '`'.repeat(fenceLength);
  const label = /^[\w#+.-]+$/.test(language) ? language.toLowerCase() : '';
  return `${fence}${label}\n${code.replace(/^\n+/, '').trimEnd()}\n${fence}`;
}

/** Returns a link around labelMarkdown, or null if url is not a web URL. */
export function formatLink(labelMarkdown: string, url: string): string | null {
  const href = sanitizeWebUrl(url);
  return href && `[${labelMarkdown}](${href.replaceAll('(', '%28').replaceAll(')', '%29')})`;
}

export function formatSourceLink(title: string, url: string): string | null {
  return formatLink(escapeInlineText(title) || getDisplayHost(url), url);
}

/** Returns a citation marker that links to its source, or null if url is not a web URL. */
export function formatCitation(label: string | number, url: string): string | null {
  return formatLink(`[${label}]`, url);
}

export function formatSourceList(sources: { title: string; url: string }[]): string {
  const titlesByUrl = new Map(sources.map(({ title, url }) => [url, title]));
  const lines = [...titlesByUrl]
    .map(([url, title]) => formatSourceLink(title, url))
    .filter((link) => link !== null)
    .map((link) => `- ${link}`);
  return lines.length === 0 ? '' : `Sources:\n\n${lines.join('\n')}`;
}

export function formatAttachment(name: string): string {
  return `[Attachment: ${escapeInlineText(name) || 'unnamed file'}]`;
}

export function formatArtifact({ title, language, content }: Artifact): string {
  if (content.trim() === '') return '';
  const heading = title.trim() === '' ? '' : `**${escapeInlineText(title)}**`;
  return joinBlocks([
    heading,
    language === 'markdown' ? content : formatCodeBlock(content, language),
  ]);
}

/** Replaces `<tagName title="…">content</tagName>`, in which Claude and Grok inline artifacts. */
export function replaceArtifactTags(text: string, tagName: string): string {
  const element = new RegExp(`<${tagName}\\b([^>]*)>([\\s\\S]*?)(?:</${tagName}>|$)`, 'g');
  return text.replace(element, (_element, attributes: string, content: string) => {
    const title = /\btitle="([^"]*)"/.exec(attributes)?.[1] ?? '';
    const language =
      /\blanguage="([^"]*)"/.exec(attributes)?.[1] ??
      /type="text\/([^"]*)"/i.exec(attributes)?.[1] ??
      '';
    return `\n\n${formatArtifact({ title, language, content })}\n\n`;
  });
}

/** Applies transform to everything but code, where `items[1]` is not a citation marker. */
export function transformProse(markdown: string, transform: (prose: string) => string): string {
  return markdown
    .split(CODE)
    .map((segment, index) => (index % 2 === 0 ? transform(segment) : segment))
    .join('');
}
