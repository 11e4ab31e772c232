import type { Item, Tab } from '../../../common/api/types';
import { createTabs, type Link } from '../../../common/sync/tabs';
import { requireWebUrl } from '../../../common/sync/validation';
import { normalizeUrl } from '../../../common/url';
import { selectItemIds } from '../itemQueries';
import { queueMutation, saveLocalItem, type Writer } from './writer';

interface NewItem {
  /** With an id of the caller's, a repeated call creates nothing. */
  id?: string;
  title: string;
  contextId?: string | null;
}

interface NewNote extends NewItem {
  body: string;
}

interface NewBookmark extends NewItem {
  url: string;
  description?: string | null;
}

interface NewTabSession extends NewItem {
  note?: string;
  links: Link[];
}

interface NewVoiceNote extends NewItem {
  transcript: string;
  durationSec: number;
  /** The start of the recording; the time of the call by default. */
  createdAt?: string;
}

type BaseFields = Pick<
  Item,
  'id' | 'title' | 'contextId' | 'createdAt' | 'updatedAt' | 'deletedAt'
>;

function createBaseFields({ now, createId }: Writer, input: NewItem): BaseFields {
  return {
    id: input.id ?? createId(),
    title: input.title,
    contextId: input.contextId ?? null,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
  };
}

async function insertItem(writer: Writer, item: Item): Promise<string> {
  const existingIds = await selectItemIds(writer.transaction, 'id = ?', [item.id]);
  if (existingIds.length === 0) {
    await queueMutation(writer, { kind: 'createItem', item });
    await saveLocalItem(writer, item);
  }
  return item.id;
}

/** Like createTabs, but throws for a link that createTabs would skip as unusable. */
export function requireTabs({ createId }: Writer, links: Link[]): Tab[] {
  links.forEach((link) => requireWebUrl(link.url));
  return createTabs(links, createId);
}

export function createNote(writer: Writer, input: NewNote): Promise<string> {
  return insertItem(writer, {
    ...createBaseFields(writer, input),
    type: 'note',
    body: input.body,
    conflictOfId: null,
  });
}

export function createBookmark(writer: Writer, input: NewBookmark): Promise<string> {
  const url = requireWebUrl(input.url);
  return insertItem(writer, {
    ...createBaseFields(writer, input),
    type: 'bookmark',
    url,
    normUrl: normalizeUrl(url),
    description: input.description ?? null,
  });
}

export function createTabSession(writer: Writer, input: NewTabSession): Promise<string> {
  return insertItem(writer, {
    ...createBaseFields(writer, input),
    type: 'session',
    note: input.note ?? '',
    source: 'manual',
    weekKey: null,
    tabs: requireTabs(writer, input.links),
  });
}

export function createVoiceNote(writer: Writer, input: NewVoiceNote): Promise<string> {
  return insertItem(writer, {
    ...createBaseFields(writer, input),
    createdAt: input.createdAt ?? writer.now,
    type: 'voice',
    transcript: input.transcript,
    durationSec: input.durationSec,
    audioKey: null,
    summary: null,
    uploadState: 'pending',
  });
}
