/** Parses a Claude conversation, which has the same shape in the site's JSON and in an export. */
import { findActiveBranch } from './branches';
import { keepVisibleTurns, parseRole } from './chat';
import { getArray, getString, getTime, getValue } from './json';
import {
  type Artifact,
  formatArtifact,
  formatAttachment,
  formatSourceList,
  joinBlocks,
  replaceArtifactTags,
} from './markdown';
import type { Conversation } from './types';

const ARTIFACT_TOOLS = new Set(['artifacts', 'create_file', 'Write', 'str_replace', 'Edit']);
const VISIBLE_BLOCK_TYPES = new Set(['text', 'voice_note']);
const INLINE_REASONING = /<antThinking>[\s\S]*?(?:<\/antThinking>|$)/g;

function getArtifactLanguage(input: unknown, fileName: string): string {
  const language =
    getString(input, 'language') ||
    (/^text\/(.+)/.exec(getString(input, 'type'))?.[1] ?? /\.(\w+)$/.exec(fileName)?.[1] ?? '');
  return language === 'md' ? 'markdown' : language;
}

/** Applies a call that writes or edits an artifact to `artifacts`, and returns the artifact's key. */
function applyArtifactCall(input: unknown, artifacts: Map<string, Artifact>): string {
  const path = getString(input, 'path') || getString(input, 'file_path');
  const key = getString(input, 'id') || path;
  const fileName = path.split('/').at(-1) ?? '';
  const previous = artifacts.get(key);
  const oldText = getString(input, 'old_str') || getString(input, 'old_string');
  const newText = getString(input, 'new_str') || getString(input, 'new_string');
  // A replacer function, because `$&` in a replacement string would be expanded.
  const editedContent =
    oldText === '' ? previous?.content : previous?.content.replace(oldText, () => newText);
  artifacts.set(key, {
    title: getString(input, 'title') || previous?.title || fileName,
    language: previous?.language ?? getArtifactLanguage(input, fileName),
    content:
      getString(input, 'content') || getString(input, 'file_text') || (editedContent ?? newText),
  });
  return key;
}

/** Returns each artifact that the blocks changed, once, as it stood after the last change. */
function formatArtifacts(blocks: unknown[], artifacts: Map<string, Artifact>): string[] {
  const changedKeys = new Set(
    blocks
      .filter(
        (block) =>
          getString(block, 'type') === 'tool_use' && ARTIFACT_TOOLS.has(getString(block, 'name')),
      )
      .map((block) => applyArtifactCall(getValue(block, 'input'), artifacts)),
  );
  return [...artifacts]
    .filter(([key]) => changedKeys.has(key))
    .map(([, artifact]) => formatArtifact(artifact));
}

function getVisibleText(message: unknown): string {
  const blocks = getArray(message, 'content');
  const visibleBlocks = blocks.filter((block) => VISIBLE_BLOCK_TYPES.has(getString(block, 'type')));
  const blockText = joinBlocks(visibleBlocks.map((block) => getString(block, 'text')));
  // Old exports have only `text`. Next to hidden blocks, it can hold their content too.
  return blockText || (visibleBlocks.length === blocks.length ? getString(message, 'text') : '');
}

function formatAttachments(message: unknown): string[] {
  const files = [...getArray(message, 'attachments'), ...getArray(message, 'files')];
  return [...new Set(files.map((file) => getString(file, 'file_name')))].map(formatAttachment);
}

function formatAnswer(message: unknown, artifacts: Map<string, Artifact>): string {
  const blocks = getArray(message, 'content');
  const sources = blocks
    .flatMap((block) => getArray(block, 'citations'))
    .map((citation) => ({
      title: getString(citation, 'title'),
      url: getString(citation, 'details', 'url') || getString(citation, 'url'),
    }));
  return joinBlocks([
    replaceArtifactTags(getVisibleText(message).replace(INLINE_REASONING, ''), 'antArtifact'),
    ...formatArtifacts(blocks, artifacts),
    ...formatAttachments(message),
    formatSourceList(sources),
  ]);
}

function isPrompt(message: unknown): boolean {
  return parseRole(getString(message, 'sender')) === 'user';
}

/** Old exports list messages in no order, and give a prompt and its answer the same time. */
function sortMessages(messages: unknown[]): unknown[] {
  const datedMessages = messages.map((message) => ({
    message,
    time: Date.parse(getTime(message, 'created_at') ?? ''),
  }));
  if (datedMessages.some(({ time }) => Number.isNaN(time))) return messages;

  const sorted: typeof datedMessages = [];
  for (const current of datedMessages.sort((first, second) => first.time - second.time)) {
    const previous = sorted.at(-1);
    const followsItsAnswer =
      previous?.time === current.time &&
      isPrompt(current.message) &&
      !isPrompt(previous.message) &&
      !isPrompt(sorted.at(-2)?.message);
    if (followsItsAnswer) sorted.splice(-1, 0, current);
    else sorted.push(current);
  }
  return sorted.map(({ message }) => message);
}

export function parseClaudeConversation(record: unknown): Conversation {
  const messages = sortMessages(getArray(record, 'chat_messages'));
  const nodes = messages.map((message, index) => ({
    id: getString(message, 'uuid'),
    // Messages from before March 2026 have no parent link.
    parentId: getString(message, 'parent_message_uuid') || getString(messages[index - 1], 'uuid'),
    createdAt: getTime(message, 'created_at'),
    message,
  }));
  const artifacts = new Map<string, Artifact>();
  const branch = findActiveBranch(nodes, getString(record, 'current_leaf_message_uuid'));
  return {
    conversationId: getString(record, 'uuid'),
    title: getString(record, 'name'),
    createdAt: getTime(record, 'created_at'),
    updatedAt: getTime(record, 'updated_at'),
    modelLabel: getString(record, 'model'),
    isTemporary: getValue(record, 'is_temporary') === true,
    turns: keepVisibleTurns(
      branch.map(({ id, createdAt, message }) =>
        isPrompt(message)
          ? {
              id,
              createdAt,
              role: 'user',
              markdown: joinBlocks([...formatAttachments(message), getVisibleText(message)]),
            }
          : { id, createdAt, role: 'assistant', markdown: formatAnswer(message, artifacts) },
      ),
    ),
  };
}
