/** Random user actions and network faults, for convergence.test.ts. */
import { randomUUID } from 'node:crypto';

import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

import type { Item, ItemType } from '../../common/api/types';
import { createTabs } from '../../common/sync/tabs';
import { InputError } from '../../common/sync/validation';
import { queueMutation, type MutationContent } from '../../src/database/actions/writer';
import { buildChat, buildTurns } from '../support/records';
import {
  DAY_MS,
  dropRequest,
  dropResponse,
  sendRequest,
  type TestClient,
} from '../support/testClient';

export const FILLER_TITLE = 'filler';

export const ACTION_WEIGHTS = {
  createNote: 3,
  editNote: 12,
  closeEditors: 2,
  resolveConflict: 1,
  createSession: 2,
  addTab: 4,
  removeTab: 1,
  removeAndRestoreTab: 1,
  createBookmark: 1,
  createVoiceNote: 1,
  rename: 1,
  move: 2,
  delete: 3,
  restore: 2,
  purge: 1,
  createContext: 2,
  updateContext: 2,
  deleteContext: 1,
  updateAccount: 1,
  captureChat: 1,
  backUpTabs: 1,
  waitForWeeks: 1,
  sync: 12,
  syncWithFault: 7,
};

export interface Step {
  action: keyof typeof ACTION_WEIGHTS;
  clientIndex: number;
  /** Selects the record that the action applies to. */
  target: number;
  /** Selects among the action's variants. */
  variant: number;
}

/** Creates the items that all clients start with. */
export const SHARED_ITEM_ACTIONS: Step['action'][] = [
  'createBookmark',
  'createNote',
  'createSession',
];

/** After SHARED_ITEM_ACTIONS, queues every mutation kind, which random steps alone may not. */
export const EVERY_KIND_ACTIONS: Step['action'][] = [
  'delete',
  'restore',
  'delete',
  'purge',
  'editNote',
  'addTab',
  'removeTab',
  'createContext',
  'updateContext',
  'deleteContext',
  'createVoiceNote',
  'updateAccount',
  'captureChat',
  'backUpTabs',
];

const CONTEXT_NAMES = ['Work', 'work ', 'Study', 'Home'];

function selectElement<Element>(elements: Element[], index: number): Element | undefined {
  return elements[index % elements.length];
}

/** Sorts by content, because the server draws random ids and a seed must repeat its run. */
function getSortKey(item: Item): string {
  return `${item.title} ${item.type === 'note' ? item.body : ''}`;
}

/** The app has no action for these kinds. In its outbox, they meet the same faults as the others. */
function queueExtensionMutation({ library, environment }: TestClient, content: MutationContent) {
  const now = new Date(Date.now() + environment.clockOffsetMs).toISOString();
  return library.database.write((transaction) =>
    queueMutation({ transaction, now, createId: randomUUID }, content),
  );
}

export class Simulation {
  /** The words of each note, by its first word. Edits only append, so copies share that word. */
  private readonly wordsByNote = new Map<string, string[]>();
  private readonly sessionIdsByUrl = new Map<string, string>();
  /** The text in each open editor, by client index and note id. A pull does not change it. */
  private readonly editorTexts: Map<string, string>[];
  private readonly sentPushes: InternalAxiosRequestConfig[] = [];
  private readonly chat = buildChat();
  private stepCount = 0;

  constructor(private readonly clients: TestClient[]) {
    this.editorTexts = clients.map(() => new Map());
  }

  /** The words and tab URLs that were written, and that no user has removed or purged. */
  getExpectedContent() {
    return { words: [...this.wordsByNote.values()].flat(), urls: [...this.sessionIdsByUrl.keys()] };
  }

  /** Runs actions on the first client, each on the first record that it applies to. */
  async runActions(actions: Step['action'][]) {
    for (const action of actions)
      await this.runStep({ action, clientIndex: 0, target: 0, variant: 0 });
  }

  async runStep(step: Step) {
    this.stepCount += 1;
    try {
      await this.runAction(step, this.clients[step.clientIndex]!, `w${this.stepCount}`);
    } catch (error) {
      if (!(error instanceof InputError && error.code === 'duplicate_context_name')) throw error;
    }
  }

  private async runAction(step: Step, client: TestClient, word: string): Promise<unknown> {
    const { action, target, variant } = step;
    const editorTexts = this.editorTexts[step.clientIndex]!;
    const items = (await client.loadItems())
      .filter((item) => item.title !== FILLER_TITLE)
      .sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
    const liveItems = items.filter((item) => item.deletedAt === null);
    const selectOfType = <Type extends ItemType>(type: Type) =>
      selectElement(
        liveItems.filter((item): item is Extract<Item, { type: Type }> => item.type === type),
        target,
      );
    const [item, note, session] = [
      selectElement(liveItems, target),
      selectOfType('note'),
      selectOfType('session'),
    ];
    const trashedItem = selectElement(
      items.filter((candidate) => candidate.deletedAt !== null),
      target,
    );
    const context = selectElement(await client.listContexts(), variant);
    const base = { title: word, contextId: target % 2 === 0 ? context?.id : null };
    const url = `https://example.com/${word}`;
    const name = selectElement(CONTEXT_NAMES, target + this.stepCount)!;
    const isEven = variant % 2 === 0;

    switch (action) {
      case 'createNote':
        this.wordsByNote.set(word, [word]);
        return client.createNote({ ...base, body: word });
      case 'editNote': {
        if (!note) return;
        const baseBody = editorTexts.get(note.id) ?? note.body;
        const body = `${baseBody} ${word}`;
        editorTexts.set(note.id, body);
        this.wordsByNote.get(baseBody.split(' ')[0]!)?.push(word);
        return client.updateItem(note.id, { body }, { body: baseBody });
      }
      case 'closeEditors':
        return editorTexts.clear();
      case 'resolveConflict': {
        // With one client a copy is a fault, which resolving it would hide.
        if (this.clients.length === 1) return;
        const copy = liveItems.find((other) => other.type === 'note' && other.conflictOfId);
        const choice = selectElement(['original', 'copy', 'both'] as const, variant)!;
        return copy && client.resolveConflict(copy.id, choice);
      }
      case 'createSession':
        return this.sessionIdsByUrl.set(
          url,
          await client.createTabSession({ ...base, links: [{ url }] }),
        );
      case 'addTab':
        if (!session) return;
        this.sessionIdsByUrl.set(url, session.id);
        return client.addTabs(session.id, [{ url }]);
      case 'removeTab': {
        const tab = session && selectElement(session.tabs, variant);
        if (!tab) return;
        this.sessionIdsByUrl.delete(tab.url);
        return client.removeTab(session.id, tab.url);
      }
      case 'removeAndRestoreTab': {
        const tab = session && selectElement(session.tabs, variant);
        if (!tab) return;
        await client.removeTab(session.id, tab.url);
        return client.restoreTab(session.id, tab);
      }
      case 'createBookmark':
        return client.createBookmark({ ...base, url });
      case 'createVoiceNote':
        return client.createVoiceNote({ ...base, transcript: word, durationSec: 3 });
      case 'rename':
        return item && client.updateItem(item.id, { title: word });
      case 'move':
        return item && client.moveItems([item.id], context?.id ?? null);
      case 'delete':
        return item && client.deleteItems([item.id]);
      case 'restore':
        return trashedItem && client.restoreItems([trashedItem.id]);
      case 'purge':
        if (!trashedItem) return;
        this.forgetContent(trashedItem);
        return client.purgeItems([trashedItem.id]);
      case 'createContext':
        return client.createContext({ name, colour: 'teal', isExcludedFromAi: isEven });
      case 'updateContext': {
        const changes = isEven ? { name } : { isExcludedFromAi: !context?.isExcludedFromAi };
        return context && client.updateContext(context.id, changes);
      }
      case 'deleteContext':
        return (
          context && client.deleteContext(context.id, target % 2 ? 'keepItems' : 'deleteItems')
        );
      case 'updateAccount':
        return client.updateAccount({ weeklyBackup: true, chatFullTextSync: isEven });
      case 'captureChat': {
        const turns = buildTurns(Array.from({ length: this.stepCount }, (_, index) => `t${index}`));
        const chat = { ...this.chat, turns };
        return queueExtensionMutation(client, {
          kind: 'captureChat',
          item: chat,
          isUserInitiated: isEven,
        });
      }
      case 'backUpTabs': {
        const tabs = createTabs([{ url }], randomUUID);
        return queueExtensionMutation(client, { kind: 'backUpTabs', weekKey: '2027-W01', tabs });
      }
      case 'waitForWeeks':
        client.environment.clockOffsetMs += 14 * DAY_MS;
        return;
      case 'sync':
        return client.sync();
      case 'syncWithFault':
        return client.sync(this.createFaultyAdapter(step));
    }
  }

  private forgetContent(item: Item) {
    if (item.type === 'note') this.wordsByNote.delete(item.body.split(' ')[0]!);
    if (item.type !== 'session') return;
    for (const [url, sessionId] of this.sessionIdsByUrl) {
      const isInSession = sessionId === item.id || item.tabs.some((tab) => tab.url === url);
      if (isInSession) this.sessionIdsByUrl.delete(url);
    }
  }

  private createFaultyAdapter({ target, variant }: Step): AxiosAdapter {
    const sendTwice: AxiosAdapter = async (config) =>
      (await Promise.all([sendRequest(config), sendRequest(config)]))[1];
    const sendStalePushFirst: AxiosAdapter = async (config) => {
      const stalePush = selectElement(this.sentPushes, target);
      if (stalePush) await sendRequest(stalePush);
      return sendRequest(config);
    };
    const faults = [dropResponse, dropResponse, dropRequest, sendTwice, sendStalePushFirst];
    let healthyRequestCount = target % 3 === 0 ? 1 : 0;
    return (config) => {
      if (config.method === 'post') this.sentPushes.push(config);
      healthyRequestCount -= 1;
      return healthyRequestCount >= 0
        ? sendRequest(config)
        : selectElement(faults, variant)!(config);
    };
  }
}
