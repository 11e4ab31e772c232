/** Parses a ChatGPT conversation, which has the same shape in the site's JSON and in an export. */
import type { Turn } from '../../common/api/types';
import { findActiveBranch, type MessageNode } from './branches';
import { keepVisibleTurns } from './chat';
import { createCanvasFormatter } from './chatgptCanvas';
import { resolveMarkers } from './chatgptCitations';
import { getArray, getEntries, getString, getTime, getValue } from './json';
import { formatAttachment, joinBlocks } from './markdown';
import type { Conversation } from './types';

const VISIBLE_CONTENT_TYPES = new Set(['text', 'multimodal_text']);

function isImage(part: unknown): boolean {
  return getString(part, 'content_type') === 'image_asset_pointer';
}

function formatParts(message: unknown): string {
  const attachments = getArray(message, 'metadata', 'attachments');
  const parts = getArray(message, 'content', 'parts').map((part) => {
    if (typeof part === 'string') return part;
    if (getString(part, 'content_type') === 'audio_transcription') return getString(part, 'text');
    // An uploaded image is also listed, with its name, among the attachments.
    return isImage(part) && attachments.length === 0 ? formatAttachment('image') : '';
  });
  return [...attachments.map((file) => formatAttachment(getString(file, 'name'))), ...parts]
    .filter((part) => part !== '')
    .join('\n\n');
}

function formatAnswer(message: unknown): string {
  const metadata = getValue(message, 'metadata');
  // With a widget, `parts` holds its markup and this field holds the readable text.
  const fallback = getString(metadata, 'model_dil_v2', 'fallbackMarkdown').replace(
    /<\/?escape>/g,
    '',
  );
  return resolveMarkers(fallback || formatParts(message), metadata);
}

function formatGeneratedImages(message: unknown): string {
  const images = getArray(message, 'content', 'parts').filter(
    (part) =>
      isImage(part) &&
      (getValue(part, 'metadata', 'dalle') ?? getValue(part, 'metadata', 'generation')),
  );
  return joinBlocks(images.map(() => formatAttachment('generated image')));
}

function formatMessage(message: unknown, formatCanvas: (message: unknown) => string): string {
  const role = getString(message, 'author', 'role');
  const recipient = getString(message, 'recipient') || 'all';
  const isHidden =
    getValue(message, 'metadata', 'is_visually_hidden_from_conversation') === true ||
    getValue(message, 'metadata', 'is_thinking_preamble_message') === true ||
    getString(message, 'channel') === 'analysis';
  if (isHidden) return '';
  if (role === 'assistant' && recipient.startsWith('canmore.')) return formatCanvas(message);
  if (
    recipient !== 'all' ||
    !VISIBLE_CONTENT_TYPES.has(getString(message, 'content', 'content_type'))
  )
    return '';
  if (role === 'user') return formatParts(message);
  if (role === 'tool') return formatGeneratedImages(message);
  return role === 'assistant' ? formatAnswer(message) : '';
}

function createTurns(branch: MessageNode[]): Turn[] {
  const formatCanvas = createCanvasFormatter();
  const turns: Turn[] = [];
  for (const { id, createdAt, message } of branch) {
    const markdown = formatMessage(message, formatCanvas);
    if (markdown.trim() === '') continue;
    const role = getString(message, 'author', 'role') === 'user' ? 'user' : 'assistant';
    // An answer is spread over consecutive messages. Like the page, it takes the last one's id.
    const earlierPart =
      role === 'assistant' && turns.at(-1)?.role === role ? turns.pop() : undefined;
    turns.push({
      id: getString(message, 'id') || id,
      role,
      markdown: joinBlocks([earlierPart?.markdown ?? '', markdown]),
      createdAt,
    });
  }
  return keepVisibleTurns(turns);
}

export function parseChatGptConversation(record: unknown): Conversation {
  const nodes = getEntries(record, 'mapping').map(([id, node]) => ({
    id,
    parentId: getString(node, 'parent'),
    createdAt: getTime(node, 'message', 'create_time'),
    message: getValue(node, 'message'),
  }));
  const branch = findActiveBranch(nodes, getString(record, 'current_node'));
  const modelSlugs = branch.map(({ message }) => getString(message, 'metadata', 'model_slug'));
  return {
    conversationId: getString(record, 'conversation_id') || getString(record, 'id'),
    title: getString(record, 'title'),
    createdAt: getTime(record, 'create_time'),
    updatedAt: getTime(record, 'update_time'),
    modelLabel:
      modelSlugs.findLast((slug) => slug !== '') ?? getString(record, 'default_model_slug'),
    isTemporary: getValue(record, 'is_temporary_chat') === true,
    turns: createTurns(branch),
  };
}
