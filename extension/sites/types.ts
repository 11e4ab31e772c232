import type { ChatSite, Turn } from '../../common/api/types';

/** What a site's parser extracts. Nothing else from a response or an export is kept. */
export interface Conversation {
  conversationId: string;
  title: string;
  createdAt: string | null;
  updatedAt: string | null;
  modelLabel: string | null;
  isTemporary: boolean;
  turns: Turn[];
}

/** The parts of a chat page that a reader may use. */
export interface PageAccess {
  url: URL;
  /** The document's title while url was open. */
  title: string;
  document: Document;
  fetch: (url: string, options: RequestInit) => Promise<Response>;
  getStoredValue: (key: string) => string | null;
}

export interface MessageSelectors {
  /** Matches one element per message. */
  message: string;
  /** Matches the text inside a message. Without it, the whole message is the text. */
  body?: string;
  /** Returns the id that the site's JSON gives the same message, where the page exposes it. */
  getId?: (message: Element) => string | null;
}

/** The selectors of one generation of a site's page. */
export interface PageLayout {
  user: MessageSelectors;
  assistant: MessageSelectors;
  /** Matches a question with its answer; the assistant messages inside it are one turn. */
  exchange?: string;
  /** Matches while an answer is being written. */
  streaming?: string;
  /** Matches the wrapper of a code block, and the label inside it that names the language. */
  code?: { block: string; language?: string };
  /** Matches controls and hidden reasoning inside a message's text. */
  excluded?: string;
}

export interface SiteReader {
  site: ChatSite;
  hosts: string[];
  /** Returns null unless url shows one of the user's own, non-temporary conversations. */
  getConversationId: (url: URL) => string | null;
  getConversationUrl: (conversationId: string) => string;
  /** For a site whose URL does not reveal a temporary chat. While true, nothing is read. */
  isInTemporaryMode?: (page: PageAccess) => boolean;
  fetchConversation: (conversationId: string, page: PageAccess) => Promise<Conversation>;
  /** In order of preference: the first layout that yields turns is used. */
  layouts: PageLayout[];
}
