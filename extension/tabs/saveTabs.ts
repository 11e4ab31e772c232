import type { Mutation, Tab, TabSession } from '../../common/api/types';
import { MAX_SESSION_NOTE_LENGTH, MAX_TAB_COUNT, MAX_TITLE_LENGTH } from '../../common/limits';
import { createTabs } from '../../common/sync/tabs';
import { countCodePoints, truncateText } from '../../common/text';
import { getDisplayHost, normalizeUrl } from '../../common/url';
import { ExtensionError } from '../errors';
import type { Connection } from '../storage/connection';
import { listQueuedMutations, listTabSessions } from '../storage/library';
import { createMutationFields, queueMutations } from '../storage/outbox';
import { createLinks, type ReadFavicon } from './favicons';
import { applyQueuedMutations } from './lastSession';
import type { OpenTab } from './openTabs';
import { selectNewPages } from './pages';

/** A longer note is a description, and makes a poor title. */
const MAX_NOTE_TITLE_LENGTH = 60;

export interface SaveDependencies {
  connection: Connection;
  readFavicon: ReadFavicon;
}

export interface SaveRequest {
  tabs: OpenTab[];
  note: string;
  contextId: string | null;
}

/** Only 'stored' means that the server has confirmed the save. */
export type SaveStatus = 'stored' | 'queued' | 'rejected' | 'invalid';

export interface SaveResult {
  status: SaveStatus;
  addedTabCount: number;
}

export async function buildTabs(openTabs: OpenTab[], readFavicon: ReadFavicon): Promise<Tab[]> {
  return createTabs(await createLinks(openTabs, readFavicon), () => crypto.randomUUID());
}

function getPageTitle({ title, url }: Pick<Tab, 'title' | 'url'>): string {
  return truncateText(title.trim() || getDisplayHost(url), MAX_TITLE_LENGTH);
}

function createSessionTitle(note: string, firstTab: OpenTab, tabCount: number): string {
  if (note !== '' && note.length <= MAX_NOTE_TITLE_LENGTH) return note;
  const suffix = tabCount > 1 ? ` and ${tabCount - 1} more` : '';
  return truncateText(getPageTitle(firstTab), MAX_TITLE_LENGTH - suffix.length) + suffix;
}

function requireSessionLimits(tabCount: number, note: string): void {
  if (tabCount > MAX_TAB_COUNT) {
    throw new ExtensionError('too_many_tabs', `tabCount=${tabCount} exceeds ${MAX_TAB_COUNT}`);
  }
  if (countCodePoints(note) > MAX_SESSION_NOTE_LENGTH) {
    throw new ExtensionError('note_too_long', `note exceeds ${MAX_SESSION_NOTE_LENGTH} characters`);
  }
}

async function submitMutations(
  { database, sync }: Connection,
  mutations: Mutation[],
  title: string,
): Promise<SaveStatus> {
  await queueMutations(database, mutations, title);
  const failure = await sync();
  const mutationIds = new Set(mutations.map((mutation) => mutation.mutationId));
  const entry = (await database.getAll('outbox')).find(({ mutationId }) =>
    mutationIds.has(mutationId),
  );
  if (entry?.state === 'rejected' || entry?.state === 'invalid') return entry.state;
  return entry || failure ? 'queued' : 'stored';
}

export async function createTabSession(
  { connection, readFavicon }: SaveDependencies,
  request: SaveRequest & { source: TabSession['source'] },
): Promise<SaveResult> {
  const openTabs = selectNewPages(request.tabs, []);
  const [firstTab] = openTabs;
  if (!firstTab) throw new ExtensionError('no_tabs', 'tabs is empty');
  const note = request.note.trim();
  requireSessionLimits(openTabs.length, note);

  const fields = createMutationFields();
  const item: TabSession = {
    id: crypto.randomUUID(),
    type: 'session',
    title: createSessionTitle(note, firstTab, openTabs.length),
    contextId: request.contextId,
    createdAt: fields.updatedAt,
    updatedAt: fields.updatedAt,
    deletedAt: null,
    note,
    source: request.source,
    weekKey: null,
    tabs: await buildTabs(openTabs, readFavicon),
  };
  const mutation: Mutation = { ...fields, kind: 'createItem', item };
  const status = await submitMutations(connection, [mutation], item.title);
  return { status, addedTabCount: item.tabs.length };
}

async function getTabSession({ database }: Connection, itemId: string): Promise<TabSession> {
  const tabSession = applyQueuedMutations(
    await listTabSessions(database),
    await listQueuedMutations(database),
  ).find(({ id }) => id === itemId);
  if (!tabSession) throw new ExtensionError('session_not_found', `No session has id=${itemId}`);
  return tabSession;
}

async function appendTabs(
  { connection, readFavicon }: SaveDependencies,
  tabSession: TabSession,
  request: SaveRequest,
): Promise<SaveResult> {
  const itemId = tabSession.id;
  const openTabs = selectNewPages(request.tabs, tabSession.tabs);
  const note = [tabSession.note, request.note.trim()].filter(Boolean).join('\n');
  const contextId = request.contextId ?? tabSession.contextId;
  requireSessionLimits(tabSession.tabs.length + openTabs.length, note);

  const mutations: Mutation[] = [];
  if (openTabs.length > 0) {
    const tabs = await buildTabs(openTabs, readFavicon);
    mutations.push({ ...createMutationFields(), kind: 'addTabs', itemId, tabs });
  }
  const changes = {
    ...(note !== tabSession.note && { note }),
    ...(contextId !== tabSession.contextId && { contextId }),
  };
  if (Object.keys(changes).length > 0) {
    const baseValues = { note: tabSession.note, contextId: tabSession.contextId };
    mutations.push({ ...createMutationFields(), kind: 'updateItem', itemId, baseValues, changes });
  }
  const status = await submitMutations(connection, mutations, tabSession.title);
  return { status, addedTabCount: openTabs.length };
}

/** Appends the tabs whose normUrl the session lacks. A note is added below the session's own. */
export async function addNewTabs(
  dependencies: SaveDependencies,
  { itemId, ...request }: SaveRequest & { itemId: string },
): Promise<SaveResult> {
  const tabSession = await getTabSession(dependencies.connection, itemId);
  const normUrls = new Set(tabSession.tabs.map((tab) => tab.normUrl));
  const tabs = request.tabs.filter((tab) => !normUrls.has(normalizeUrl(tab.url)));
  return appendTabs(dependencies, tabSession, { ...request, tabs });
}

/** Appends a tab that addNewTabs leaves out because the session has a page with its normUrl. */
export async function addSimilarTab(
  dependencies: SaveDependencies,
  { itemId, tab }: { itemId: string; tab: OpenTab },
): Promise<SaveResult> {
  const tabSession = await getTabSession(dependencies.connection, itemId);
  return appendTabs(dependencies, tabSession, { tabs: [tab], note: '', contextId: null });
}

export function createBookmark(
  connection: Connection,
  { tab, note, contextId }: { tab: OpenTab; note: string; contextId: string | null },
): Promise<SaveStatus> {
  const fields = createMutationFields();
  const title = getPageTitle(tab);
  const mutation: Mutation = {
    ...fields,
    kind: 'createItem',
    item: {
      id: crypto.randomUUID(),
      type: 'bookmark',
      title,
      contextId,
      createdAt: fields.updatedAt,
      updatedAt: fields.updatedAt,
      url: tab.url,
      normUrl: normalizeUrl(tab.url),
      description: note.trim() || null,
    },
  };
  return submitMutations(connection, [mutation], title);
}
