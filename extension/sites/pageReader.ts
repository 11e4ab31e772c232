/** Reads the turns that a page shows, given a site's table of selectors. */
import type { Turn } from '../../common/api/types';
import { createContentId } from './ids';
import { joinBlocks } from './markdown';
import { extractAnswerMarkdown, extractPromptText } from './messageText';
import type { PageLayout } from './types';

interface PageState {
  isStreaming: boolean;
  /** Changes when the newest message does. */
  fingerprint: string;
}

const FINGERPRINT_TEXT_LENGTH = 200;

/** Chats that were opened earlier can stay mounted under a `display: none` ancestor. */
function isDisplayed(element: Element): boolean {
  const style = element.ownerDocument.defaultView?.getComputedStyle(element);
  if (style?.display === 'none') return false;
  return element.parentElement === null || isDisplayed(element.parentElement);
}

function findOutermostElements(root: ParentNode, selector: string): Element[] {
  const elements: Element[] = [];
  for (const element of root.querySelectorAll(selector)) {
    if (!elements.at(-1)?.contains(element)) elements.push(element);
  }
  return elements;
}

function findMessages(document: Document, { user, assistant }: PageLayout): Element[] {
  return findOutermostElements(document, `${user.message}, ${assistant.message}`);
}

function readMessage(message: Element, layout: PageLayout): Turn {
  const role = message.matches(layout.user.message) ? 'user' : 'assistant';
  const { body, getId } = layout[role];
  const extractText = role === 'user' ? extractPromptText : extractAnswerMarkdown;
  const bodies = (body ? findOutermostElements(message, body) : [message]).filter(
    (element) => !(layout.excluded && element.closest(layout.excluded)),
  );
  const markdown = joinBlocks(bodies.map((element) => extractText(element, layout)));
  return { id: getId?.(message) ?? '', role, markdown, createdAt: null };
}

/**
 * Derives missing ids from the text, since a row's index changes as the page scrolls. A prompt's
 * id includes its answer, which tells two "continue" prompts apart.
 */
function addContentIds(turns: Turn[]): Turn[] {
  const occurrenceCounts = new Map<string, number>();
  return turns.map((turn, index) => {
    if (turn.id !== '') return turn;
    const answer = turn.role === 'user' ? (turns[index + 1]?.markdown ?? '') : '';
    const contentId = createContentId(turn.role, turn.markdown, answer);
    const occurrence = (occurrenceCounts.get(contentId) ?? 0) + 1;
    occurrenceCounts.set(contentId, occurrence);
    return { ...turn, id: `page:${contentId}:${occurrence}` };
  });
}

function readLayout(document: Document, layout: PageLayout): Turn[] {
  const turns: Turn[] = [];
  let previousExchange: Element | null = null;
  for (const message of findMessages(document, layout).filter(isDisplayed)) {
    const turn = readMessage(message, layout);
    if (turn.markdown === '') continue;
    const exchange = layout.exchange ? message.closest(layout.exchange) : null;
    const previous = turns.at(-1);
    if (exchange && exchange === previousExchange && previous?.role === turn.role) {
      turns[turns.length - 1] = {
        ...turn,
        markdown: joinBlocks([previous.markdown, turn.markdown]),
      };
    } else {
      turns.push(turn);
    }
    previousExchange = exchange;
  }
  return addContentIds(turns);
}

export function readPageTurns(document: Document, layouts: PageLayout[]): Turn[] {
  for (const layout of layouts) {
    const turns = readLayout(document, layout);
    if (turns.length > 0) return turns;
  }
  return [];
}

export function readPageState(document: Document, layouts: PageLayout[]): PageState {
  const isStreaming = layouts.some(
    ({ streaming }) =>
      streaming && Array.from(document.querySelectorAll(streaming)).some(isDisplayed),
  );
  const messages = layouts
    .map((layout) => findMessages(document, layout))
    .find(({ length }) => length > 0);
  // After a redesign no selector matches, but the site's JSON may still be readable.
  const newest = messages?.findLast(isDisplayed) ?? document.querySelector('main') ?? document.body;
  const text = newest.textContent;
  const fingerprint = `${messages?.length ?? 0}:${text.length}:${text.slice(0, FINGERPRINT_TEXT_LENGTH)}`;
  return { isStreaming, fingerprint };
}
