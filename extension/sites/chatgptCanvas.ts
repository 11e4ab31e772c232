/** Follows a ChatGPT Canvas document through the calls that create and update it. */
import { getArray, getString, parseEmbeddedJson } from './json';
import { type Artifact, formatArtifact, joinBlocks } from './markdown';

const WHOLE_DOCUMENT_PATTERN = '.*';

/**
 * Returns the updated content, or null if it is unknown. An update's pattern is a Python regular
 * expression from the model. Running it could block the page, so it is matched as literal text.
 */
function applyUpdate(content: string | null, update: unknown): string | null {
  const pattern = getString(update, 'pattern');
  const replacement = getString(update, 'replacement');
  if (pattern === WHOLE_DOCUMENT_PATTERN) return replacement;
  if (content === null || pattern === '') return null;

  const literalText = pattern.replace(/\\(\W|n)/g, (_escape, character: string) =>
    character === 'n' ? '\n' : character,
  );
  const parts = content.split(literalText);
  return parts.length === 2 ? parts.join(replacement) : null;
}

/** Returns a function that formats each Canvas call. An update applies to the last document. */
export function createCanvasFormatter(): (message: unknown) => string {
  let canvas: Omit<Artifact, 'content'> = { title: 'Canvas', language: 'markdown' };
  let content: string | null = null;

  function formatCreation(call: unknown): string {
    if (getString(call, 'content') === '') return '';
    const language = /^code\/(.+)/.exec(getString(call, 'type'))?.[1] ?? 'markdown';
    canvas = { title: getString(call, 'name'), language };
    content = getString(call, 'content');
    return formatArtifact({ ...canvas, content });
  }

  function formatUpdate(call: unknown): string {
    const updates = getArray(call, 'updates');
    if (updates.length === 0) return '';
    content = updates.reduce(applyUpdate, content);
    const replacements = updates.map((update) => getString(update, 'replacement'));
    const title = `${canvas.title} (edited)`;
    return formatArtifact({ ...canvas, title, content: content ?? joinBlocks(replacements) });
  }

  return (message) => {
    const call = parseEmbeddedJson(
      getString(message, 'content', 'text') || getString(message, 'content', 'parts', 0),
    );
    const isUpdate = getString(message, 'recipient') === 'canmore.update_textdoc';
    return isUpdate ? formatUpdate(call) : formatCreation(call);
  };
}
