/** Derives the columns of the items table from an item. */
import type { Item } from '../../common/api/types';
import { truncateText } from '../../common/text';
import { getDisplayHost, getPageKey } from '../../common/url';
import type { SqlValue } from '../services/database';
import { getFirstParagraph } from './markdownText';
import type { ItemMetadata, StoredItem } from './types';

const PREVIEW_LENGTH = 160;
const PREVIEW_MARKDOWN_LENGTH = 2_000;

export const ITEM_COLUMNS = [
  'id',
  'type',
  'context_id',
  'listed_at',
  'deleted_at',
  'conflict_of_id',
  'page_key',
  'title',
  'summary',
  'search_text',
  'record',
];

/** SQLite's bindings end a string at NUL. The JSON columns escape it. */
export function removeNul(text: string): string {
  return text.replaceAll('\0', '');
}

function getTextParts(item: Item): (string | null)[] {
  switch (item.type) {
    case 'note':
      return [item.body];
    case 'bookmark':
      return [item.description, item.url];
    case 'session':
      // A snippet is one line of this text, so each tab has its own.
      return [item.note, ...item.tabs.map(({ title, url }) => (title ? `${title} · ${url}` : url))];
    case 'voice':
      return [item.transcript, item.summary];
    case 'chat':
      return [];
  }
}

/** Returns the searchable text of item, without its title and turns. */
export function getSearchText(item: Item): string {
  return removeNul(getTextParts(item).filter(Boolean).join('\n'));
}

function getPreviewSource(item: Item): string {
  switch (item.type) {
    case 'note':
      return item.body;
    case 'bookmark':
      return item.description ?? '';
    case 'session':
      return item.note;
    case 'voice':
      return item.transcript;
    case 'chat': {
      // The title usually repeats the first prompt.
      const turn = item.turns.find(({ role }) => role === 'assistant') ?? item.turns[0];
      return getFirstParagraph(turn?.markdown.slice(0, PREVIEW_MARKDOWN_LENGTH) ?? '');
    }
  }
}

function getMetadata(item: Item): ItemMetadata {
  const { type } = item;
  switch (type) {
    case 'note':
      return { type, conflictOfId: item.conflictOfId };
    case 'bookmark':
      return { type, url: item.url, host: getDisplayHost(item.url) };
    case 'session':
      return { type, tabCount: item.tabs.length, weekKey: item.weekKey };
    case 'voice':
      return { type, durationSec: item.durationSec, uploadState: item.uploadState };
    case 'chat':
      return {
        type,
        site: item.site,
        turnCount: item.turns.length,
        fullTextStored: item.fullTextStored,
      };
  }
}

function toStoredItem(item: Item): StoredItem {
  if (item.type !== 'chat') return item;
  const { turns, ...chat } = item;
  return { ...chat, turnCount: turns.length };
}

/** Returns the values of ITEM_COLUMNS. */
export function toItemRow(item: Item): SqlValue[] {
  const listedAt = (item.type === 'chat' && item.sourceUpdatedAt) || item.createdAt;
  const preview = truncateText(getPreviewSource(item).trim(), PREVIEW_LENGTH).replace(/\s+/g, ' ');
  return [
    item.id,
    item.type,
    item.contextId,
    Date.parse(listedAt),
    item.deletedAt === null ? null : Date.parse(item.deletedAt),
    item.type === 'note' ? item.conflictOfId : null,
    item.type === 'bookmark' ? getPageKey(item.url) : null,
    removeNul(item.title),
    JSON.stringify({ ...getMetadata(item), preview }),
    getSearchText(item),
    JSON.stringify(toStoredItem(item)),
  ];
}
