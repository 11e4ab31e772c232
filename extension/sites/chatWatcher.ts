import type { Chat, ChatSite } from '../../common/api/types';
import { readPageState } from './pageReader';
import { readChat, type ReadResult } from './readChat';
import type { PageAccess, SiteReader } from './types';

/** Between reads of one chat. It doubles while reads find nothing new, as they do on scrolling. */
const MIN_READ_INTERVAL_MS = 3_000;
const MAX_READ_INTERVAL_MS = 60_000;
/** How long the site gets to finish an answer that was streaming when the user left the chat. */
const UNFINISHED_ANSWER_DELAY_MS = 90_000;

interface CaptureTarget {
  canCapture: (request: { site: ChatSite; isUserInitiated: boolean }) => Promise<boolean>;
  reportCapture: (capture: { chat: Chat; isUserInitiated: boolean }) => Promise<void>;
  reportCaptureFailure: (failure: { site: ChatSite; conversationId: string }) => Promise<void>;
}

interface ChatWatcherOptions {
  reader: SiteReader;
  target: CaptureTarget;
  /** Returns the page with its current URL and title. */
  getPage: () => PageAccess;
  getTime: () => number;
}

/** One conversation, from navigating to it until navigating away. */
interface Visit {
  conversationId: string;
  page: PageAccess;
  isStreaming: boolean;
  /** The fingerprint and the page's title, at the last check and at the last read. */
  checkedVersion: string | null;
  readVersion: string | null;
  reportedContent: string | null;
  lastReadAt: number;
  readIntervalMs: number;
}

function createVisit(conversationId: string, page: PageAccess): Visit {
  return {
    conversationId,
    page,
    isStreaming: false,
    checkedVersion: null,
    readVersion: null,
    reportedContent: null,
    lastReadAt: -Infinity,
    readIntervalMs: MIN_READ_INTERVAL_MS,
  };
}

/** A failed request is retried after each 429, and otherwise until the interval is at its maximum. */
function shouldRetry(result: ReadResult, visit: Visit): boolean {
  if (result.retryDelayMs > 0) return true;
  const isIncomplete =
    result.status === 'read' ? result.chat.isPartial : result.status === 'failed';
  return isIncomplete && visit.readIntervalMs < MAX_READ_INTERVAL_MS;
}

/** Decides when the chat on a page is read: once it is open, and whenever it has changed and settled. */
export class ChatWatcher {
  private visit: Visit | null = null;
  private readonly finalReads: { visit: Visit; dueAt: number }[] = [];
  private fingerprint: string | null = null;
  /** The last fingerprint before the URL changed. A site changes the URL before the messages. */
  private staleFingerprint: string | null = null;
  private rateLimitedUntil = 0;
  private activeCaptureCount = 0;
  private readonly temporaryConversationIds = new Set<string>();

  constructor(private readonly options: ChatWatcherOptions) {}

  /** Call about once a second. */
  async checkPage(): Promise<void> {
    const { visit, isSettled } = this.observePage();
    if (this.activeCaptureCount > 0) return;

    const now = this.options.getTime();
    const finalRead = this.finalReads.find(({ dueAt }) => dueAt <= now);
    if (finalRead) {
      this.finalReads.splice(this.finalReads.indexOf(finalRead), 1);
      await this.capture(finalRead.visit, false);
    } else if (visit && isSettled && visit.checkedVersion !== visit.readVersion) {
      if (now >= visit.lastReadAt + visit.readIntervalMs) await this.capture(visit, false);
    }
  }

  /** Saves the open chat at the user's request, also if it is unchanged or was deleted. */
  async captureNow(): Promise<void> {
    const { visit } = this.observePage();
    if (visit) await this.capture(visit, true);
  }

  /** False until the page or a read of the site's JSON has revealed that the open chat is temporary. */
  isChatTemporary(): boolean {
    const { reader, getPage } = this.options;
    if (reader.isInTemporaryMode?.(getPage())) return true;
    const conversationId = this.getCurrentConversationId();
    return conversationId !== null && this.temporaryConversationIds.has(conversationId);
  }

  private getCurrentConversationId(): string | null {
    return this.options.reader.getConversationId(this.options.getPage().url);
  }

  /** Also runs on pages without a conversation id, whose messages can be a temporary chat's. */
  private observePage(): { visit: Visit | null; isSettled: boolean } {
    const page = this.options.getPage();
    this.followNavigation(page);
    const { isStreaming, fingerprint } = readPageState(page.document, this.options.reader.layouts);
    this.fingerprint = fingerprint;
    const { visit } = this;
    if (!visit) return { visit, isSettled: false };

    const version = `${fingerprint}:${page.title}`;
    const isSettled = !isStreaming && version === visit.checkedVersion;
    visit.page = page;
    visit.isStreaming = isStreaming;
    visit.checkedVersion = version;
    if (isStreaming) visit.readIntervalMs = MIN_READ_INTERVAL_MS;
    return { visit, isSettled };
  }

  private followNavigation(page: PageAccess): void {
    const conversationId = this.options.reader.getConversationId(page.url);
    if (conversationId === (this.visit?.conversationId ?? null)) return;

    if (this.visit) this.scheduleFinalRead(this.visit);
    this.staleFingerprint = this.fingerprint;
    this.visit = conversationId === null ? null : createVisit(conversationId, page);
  }

  /** An answer can arrive just before or after the user leaves. The site's JSON still has it. */
  private scheduleFinalRead(visit: Visit): void {
    const hasUnreadChange =
      visit.readVersion !== null && visit.checkedVersion !== visit.readVersion;
    if (!visit.isStreaming && !hasUnreadChange) return;
    const delayMs = visit.isStreaming ? UNFINISHED_ANSWER_DELAY_MS : 0;
    this.finalReads.push({ visit, dueAt: this.options.getTime() + delayMs });
  }

  private isOnScreen(visit: Visit): boolean {
    if (visit !== this.visit || this.getCurrentConversationId() !== visit.conversationId) {
      return false;
    }
    const { isStreaming, fingerprint } = readPageState(
      visit.page.document,
      this.options.reader.layouts,
    );
    return !isStreaming && fingerprint !== this.staleFingerprint;
  }

  private async capture(visit: Visit, isUserInitiated: boolean): Promise<void> {
    const { reader, target, getTime } = this.options;
    if (reader.isInTemporaryMode?.(visit.page)) {
      // The chat can stay on screen after the user leaves the mode.
      if (this.isOnScreen(visit)) this.temporaryConversationIds.add(visit.conversationId);
      return;
    }
    if (this.temporaryConversationIds.has(visit.conversationId)) return;
    if (!isUserInitiated && getTime() < this.rateLimitedUntil) return;

    this.activeCaptureCount += 1;
    const version = visit.checkedVersion;
    try {
      const canCapture = await target.canCapture({ site: reader.site, isUserInitiated });
      const result = canCapture ? await this.readAndReport(visit, isUserInitiated) : null;
      if (!result || !shouldRetry(result, visit)) visit.readVersion = version;
    } finally {
      visit.lastReadAt = getTime();
      this.activeCaptureCount -= 1;
    }
  }

  private async readAndReport(visit: Visit, isUserInitiated: boolean): Promise<ReadResult> {
    const { reader, target, getTime } = this.options;
    const { conversationId, page } = visit;
    const result = await readChat({
      reader,
      conversationId,
      page,
      isOnScreen: () => this.isOnScreen(visit),
    });
    this.rateLimitedUntil = getTime() + result.retryDelayMs;
    visit.readIntervalMs = Math.min(visit.readIntervalMs * 2, MAX_READ_INTERVAL_MS);

    if (result.status === 'temporary') {
      this.temporaryConversationIds.add(conversationId);
    } else if (result.status === 'read') {
      const { chat } = result;
      const content = JSON.stringify([chat.title, chat.isPartial, chat.turns]);
      if (content === visit.reportedContent && !isUserInitiated) return result;
      await target.reportCapture({ chat, isUserInitiated });
      visit.reportedContent = content;
      if (!chat.isPartial) visit.readIntervalMs = MIN_READ_INTERVAL_MS;
    } else if (this.getCurrentConversationId() === conversationId) {
      visit.reportedContent = null;
      await target.reportCaptureFailure({ site: reader.site, conversationId });
    }
    return result;
  }
}
