import type { Chat, ChatSite, Item, ItemType, Schemas } from '../../common/api/types';

export type ChatWithoutTurns = Omit<Chat, 'turns'> & { turnCount: number };

/** An item as the items table holds it. */
export type StoredItem = Exclude<Item, Chat> | ChatWithoutTurns;

/** Why a change stays on this device although the server is reachable. */
export type SyncProblem = { kind: 'overLimit' } | { kind: 'invalid'; error: Schemas['ErrorBody'] };

export interface SyncInfo {
  /** 'conflict' marks a conflict copy, and 'local' an item with unsynced changes. */
  syncState: 'local' | 'synced' | 'conflict';
  syncProblem: SyncProblem | null;
}

export type ItemDetail = StoredItem & SyncInfo;

export type ItemMetadata =
  | { type: 'note'; conflictOfId: string | null }
  | { type: 'bookmark'; url: string; host: string }
  | { type: 'session'; tabCount: number; weekKey: string | null }
  | { type: 'chat'; site: ChatSite; turnCount: number; fullTextStored: boolean }
  | { type: 'voice'; durationSec: number; uploadState: Schemas['UploadState'] };

/** What a list row shows. */
export type ItemSummary = ItemMetadata &
  SyncInfo & {
    id: string;
    title: string;
    /** The start of the item's text, on one line. */
    preview: string;
    contextId: string | null;
    /** The Library's sort key: a chat's last activity, and any other item's creation. */
    listedAt: string;
    deletedAt: string | null;
  };

/** As the contextId of an ItemFilter, matches the items that are in no context. */
export const NO_CONTEXT_ID = 'none';

export interface ItemFilter {
  type?: ItemType | null;
  contextId?: string | null;
}

/** The position after a page's last row, in a list sorted by time and id, newest first. */
export type PageCursor = [time: number, id: string];

export interface Page<Row> {
  rows: Row[];
  nextCursor: PageCursor | null;
}
