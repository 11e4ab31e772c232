import type { Chat, ChatSite } from '../../common/api/types';
import { readPageState } from './pageReader';
import { readChat } from './readChat';
import type { PageAccess, SiteReader } from './types';

/** Between reads of one chat. It doubles while reads find nothing new, as they do on scrolling. */
const MIN_READ_INTERVAL_MS = 3_000;
const MAX_READ_INTERVAL_MS = 60_000;

export interface CaptureTarget {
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

/** One stay on a conversation, from navigating to it until navigating away. */
interface Visit {
  conversationId: string;
  page: PageAccess;
  fingerprint: string | null;
  /** The fingerprint and the page's title, at the last check and at the last read. */
  checkedVersion: string | null;
  readVersion: string | null;
  /** The previous conversation's fingerprint. A site changes the URL before the messages. */
  staleFingerprint: string | null;
  reportedContent: string | null;
  lastReadAt: number;
  readIntervalMs: number;
}

/** Decides when the chat on a page is read: once it is open, and whenever it has changed and settled. */
export class ChatWatcher {
  private visit: Visit | null = null;
  private lastCheckedVisit: Visit | null = null;
  private rateLimitedUntil = 0;
  private activeCaptureCount = 0;
  private readonly temporaryConversationIds = new Set<string>();

  constructor(private readonly options: ChatWatcherOptions) {}

  /** Call about once a second. */
  async checkPage(): Promise<void> {
    if (this.activeCaptureCount > 0) return;
    const previousVisit = this.visit;
    const visit = this.followNavigation();
    if (previousVisit && previousVisit !== visit) return this.finishVisit(previousVisit);
    if (!visit) return;

    const { isStreaming, fingerprint } = readPageState(
      visit.page.document,
      this.options.reader.layouts,
    );
    const version = `${fingerprint}:${visit.page.title}`;
    const isSettled = !isStreaming && version === visit.checkedVersion;
    visit.fingerprint = fingerprint;
    visit.checkedVersion = version;
    this.lastCheckedVisit = visit;
    if (isStreaming) visit.readIntervalMs = MIN_READ_INTERVAL_MS;

    const isDue = this.options.getTime() >= visit.lastReadAt + visit.readIntervalMs;
    if (isSettled && isDue && version !== visit.readVersion) await this.capture(visit, false);
  }

  /** Saves the open chat at the user's request, also if it is unchanged or was deleted. */
  async captureNow(): Promise<void> {
    const visit = this.followNavigation();
    if (visit) await this.capture(visit, true);
  }

  private getCurrentConversationId(): string | null {
    return this.options.reader.getConversationId(this.options.getPage().url);
  }

  private followNavigation(): Visit | null {
    const conversationId = this.getCurrentConversationId();
    if (conversationId === null) {
      this.visit = null;
    } else if (conversationId === this.visit?.conversationId) {
      this.visit.page = this.options.getPage();
    } else {
      const previous = this.lastCheckedVisit;
      this.visit = {
        conversationId,
        page: this.options.getPage(),
        fingerprint: null,
        checkedVersion: null,
        readVersion: null,
        staleFingerprint:
          previous && previous.conversationId !== conversationId ? previous.fingerprint : null,
        reportedContent: null,
        lastReadAt: -Infinity,
        readIntervalMs: MIN_READ_INTERVAL_MS,
      };
    }
    return this.visit;
  }

  /** An answer can arrive just before the user leaves. The site's JSON still has it. */
  private async finishVisit(visit: Visit): Promise<void> {
    const hasUnreadChange =
      visit.readVersion !== null && visit.checkedVersion !== visit.readVersion;
    if (hasUnreadChange) await this.capture(visit, false);
  }

  private isOnScreen(visit: Visit): boolean {
    if (this.getCurrentConversationId() !== visit.conversationId) return false;
    const { isStreaming, fingerprint } = readPageState(
      visit.page.document,
      this.options.reader.layouts,
    );
    return !isStreaming && fingerprint !== visit.staleFingerprint;
  }

  private async capture(visit: Visit, isUserInitiated: boolean): Promise<void> {
    const { reader, target, getTime } = this.options;
    if (this.temporaryConversationIds.has(visit.conversationId)) return;
    if (!isUserInitiated && getTime() < this.rateLimitedUntil) return;

    this.activeCaptureCount += 1;
    const version = visit.checkedVersion;
    try {
      if (await target.canCapture({ site: reader.site, isUserInitiated })) {
        await this.readAndReport(visit, isUserInitiated);
      }
      // After a 429 the chat stays unread, so that it is read in full once the delay has passed.
      if (getTime() >= this.rateLimitedUntil) visit.readVersion = version;
    } finally {
      visit.lastReadAt = getTime();
      this.activeCaptureCount -= 1;
    }
  }

  private async readAndReport(visit: Visit, isUserInitiated: boolean): Promise<void> {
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
      if (content === visit.reportedContent && !isUserInitiated) return;
      await target.reportCapture({ chat, isUserInitiated });
      visit.reportedContent = content;
      if (!chat.isPartial) visit.readIntervalMs = MIN_READ_INTERVAL_MS;
    } else if (this.getCurrentConversationId() === conversationId) {
      visit.reportedContent = null;
      await target.reportCaptureFailure({ site: reader.site, conversationId });
    }
  }
}
