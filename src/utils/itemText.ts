import type { ItemType } from '../../common/api/types';
import { CHAT_SITE_NAMES } from '../../common/chatSites';
import { formatCount } from '../../common/text';
import type { ItemSummary } from '../database/types';
import { formatDuration } from './dates';

export const ITEM_TYPE_NAMES: Record<ItemType, string> = {
  chat: 'Chat',
  session: 'Session',
  bookmark: 'Bookmark',
  note: 'Note',
  voice: 'Voice note',
};

export function getItemTitle(item: { type: ItemType; title: string }): string {
  return item.title || `Untitled ${ITEM_TYPE_NAMES[item.type].toLowerCase()}`;
}

/** The first fact on an item's card, such as "Claude · 14 messages" or "7 tabs". */
export function describeItem(item: ItemSummary): string {
  switch (item.type) {
    case 'chat': {
      const extent = item.turnCount > 0 ? formatCount(item.turnCount, 'message') : 'Link only';
      return `${CHAT_SITE_NAMES[item.site]} · ${extent}`;
    }
    case 'session':
      return formatCount(item.tabCount, 'tab');
    case 'bookmark':
      return item.host;
    case 'note':
      return ITEM_TYPE_NAMES.note;
    case 'voice':
      return formatDuration(item.durationSec);
  }
}
