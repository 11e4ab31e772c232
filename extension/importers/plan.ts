import type { Account, Bookmark, Chat, TabSession } from '../../common/api/types';
import { FREE_ITEM_LIMIT } from '../../common/limits';
import type { ItemSummary, Scan } from './scan';
import { addSkippedRecord, type SkipGroup } from './skipReport';

interface SavedItems {
  account: Pick<Account, 'plan' | 'itemCount' | 'chatFullTextSync'>;
  chats: Chat[];
  bookmarks: Bookmark[];
  tabSessions: TabSession[];
}

export interface ImportPlan {
  /** The updatedAt of each item to send, by id. It selects one of several versions of a chat. */
  selectedItems: Map<string, string>;
  unchangedCount: number;
  skipped: SkipGroup[];
  /** How many new items the account can take. */
  capacity: number;
}

/** At an equal time the stored chat stays, since a capture has sources that an export lacks. */
function canImproveChat(saved: Chat, item: ItemSummary): boolean {
  if (!saved.fullTextStored || saved.isPartial) return true;
  return Date.parse(item.updatedAt) > Date.parse(saved.sourceUpdatedAt ?? saved.updatedAt);
}

/** Decides what to send. On the free plan, the newest items take the remaining capacity. */
export function planImport(
  scan: Scan,
  { account, chats, bookmarks, tabSessions }: SavedItems,
): ImportPlan {
  const savedById = new Map(
    [...chats, ...bookmarks, ...tabSessions].map((item) => [item.id, item]),
  );
  const savedUrls = new Set(
    bookmarks.filter(({ deletedAt }) => deletedAt === null).map(({ url }) => url),
  );
  const capacity =
    account.plan === 'pro' ? Infinity : Math.max(0, FREE_ITEM_LIMIT - account.itemCount);
  const plan: ImportPlan = {
    selectedItems: new Map(),
    unchangedCount: 0,
    skipped: scan.skipped,
    capacity,
  };

  let newCount = 0;
  for (const item of scan.items) {
    const saved = savedById.get(item.id);
    if (saved?.deletedAt) {
      plan.skipped = addSkippedRecord(plan.skipped, { reason: 'inTrash', label: item.title });
    } else if (saved?.type === 'chat' && account.chatFullTextSync && canImproveChat(saved, item)) {
      plan.selectedItems.set(item.id, item.updatedAt);
    } else if (saved || (item.url !== null && savedUrls.has(item.url))) {
      plan.unchangedCount += 1;
    } else if (newCount < capacity) {
      newCount += 1;
      plan.selectedItems.set(item.id, item.updatedAt);
    } else {
      plan.skipped = addSkippedRecord(plan.skipped, { reason: 'overLimit', label: item.title });
    }
  }
  return plan;
}
