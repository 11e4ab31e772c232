import type { Schemas, Tab } from '../../../common/api/types';
import type { Link } from '../../../common/sync/tabs';
import { requireWebUrl, requireWithinLimits } from '../../../common/sync/validation';
import { normalizeUrl } from '../../../common/url';
import { getItem, getItemSummaries } from '../itemQueries';
import { requireTabs } from './createItems';
import { diffFields, mutateItem, type Writer } from './writer';

type ItemFields = Schemas['ItemFields'];

/** The fields that the user can edit. normUrl follows url. */
interface ItemChanges {
  title?: string;
  contextId?: string | null;
  body?: string;
  conflictOfId?: null;
  url?: string;
  description?: string | null;
  note?: string;
  transcript?: string;
  durationSec?: number;
}

type BaseValues = Omit<ItemChanges, 'conflictOfId'>;

function addNormUrl(values: ItemChanges): ItemFields {
  if (values.url === undefined) return values;
  const url = requireWebUrl(values.url);
  return { ...values, url, normUrl: normalizeUrl(url) };
}

/**
 * Applies changes. An editor passes the values that it last loaded or saved as baseValues: a pull
 * may have changed the stored ones since, and the server must see that edit as concurrent.
 *
 * A value past its limit does not throw, because an autosave must never drop typed text. It is
 * stored, and the item has syncProblem 'invalid' until an edit corrects it.
 */
export async function updateItem(
  writer: Writer,
  itemId: string,
  changes: ItemChanges,
  baseValues: BaseValues = {},
): Promise<void> {
  const item = await getItem(writer.transaction, itemId);
  const update = diffFields<ItemFields>(
    { ...item, ...addNormUrl(baseValues) },
    addNormUrl(changes),
  );
  if (update) await mutateItem(writer, { kind: 'updateItem', itemId, ...update });
}

export async function moveItems(
  writer: Writer,
  itemIds: string[],
  contextId: string | null,
): Promise<void> {
  for (const { id } of await getItemSummaries(writer.transaction, itemIds)) {
    await updateItem(writer, id, { contextId });
  }
}

export async function addTabs(writer: Writer, itemId: string, links: Link[]): Promise<void> {
  const item = await getItem(writer.transaction, itemId);
  const storedTabs = item?.type === 'session' ? item.tabs : [];
  const storedUrls = new Set(storedTabs.map((tab) => tab.url));
  const tabs = requireTabs(writer, links).filter((tab) => !storedUrls.has(tab.url));
  requireWithinLimits({ tabs: storedTabs.length + tabs.length });
  if (tabs.length > 0) await mutateItem(writer, { kind: 'addTabs', itemId, tabs });
}

export function removeTab(writer: Writer, itemId: string, url: string): Promise<void> {
  return mutateItem(writer, { kind: 'removeTab', itemId, url });
}

/** Undoes removeTab. */
export function restoreTab(writer: Writer, itemId: string, tab: Tab): Promise<void> {
  return mutateItem(writer, { kind: 'addTabs', itemId, tabs: [tab], keepsPositions: true });
}
