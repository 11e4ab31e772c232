/** Turns Google Takeout's activity records, one per prompt, into conversations. */
import type { Turn } from '../../common/api/types';
import { findConversation } from '../sites';
import { keepVisibleTurns } from '../sites/chat';
import { convertHtmlToMarkdown } from '../sites/htmlToMarkdown';
import { createContentId } from '../sites/ids';
import { getArray, getString, getTime, getValue } from '../sites/json';
import { formatAttachment, joinBlocks } from '../sites/markdown';
import { createChatEntry, createSkippedEntry } from './chatEntry';
import { ImportError } from './errors';
import type { ImportEntry, ParseOptions } from './types';

export interface Activity {
  product: string;
  /** The prompt, after a localised prefix such as "Prompted". */
  title: string;
  time: string | null;
  answerHtml: string;
  fileNames: string[];
  urls: string[];
}

interface Exchange extends Activity {
  prompt: string;
  conversationId: string | null;
}

/** Prompts without a conversation link form one chat until a pause of this length. */
const MAX_PAUSE_MS = 30 * 60 * 1000;
const ACTIVITY_URL = 'https://myactivity.google.com/product/gemini';
const GEMINI_PRODUCT = /gemini|bard/i;
const ENGLISH_PREFIXES = ['Prompted', 'Branched'];
/** Other languages end the prefix with a colon, and the HTML file with a no-break space. */
const PREFIX = /^(Prompted|Branched):?\s+|^([^:：\u00a0\n]{1,40}?)(?:\s?:\s+|：\s*|\u00a0)/;

export function parseJsonActivity(record: unknown): Activity | null {
  if (getValue(record, 'header') === undefined || getValue(record, 'time') === undefined)
    return null;
  const fileNames = [...getArray(record, 'attachedFiles'), getValue(record, 'imageFile')];
  return {
    product: [getString(record, 'header'), getString(record, 'products', 0)].join(' '),
    title: getString(record, 'title'),
    time: getTime(record, 'time'),
    answerHtml: getArray(record, 'safeHtmlItem')
      .map((item) => getString(item, 'html'))
      .join(''),
    fileNames: [...new Set(fileNames.map((name) => getString(name)))].filter((name) => name !== ''),
    urls: [
      ...getArray(record, 'details').map((detail) => getString(detail, 'url')),
      getString(record, 'titleUrl'),
    ],
  };
}

function getPrefix({ title }: Activity): string {
  const match = PREFIX.exec(title);
  return match?.[1] ?? match?.[2] ?? '';
}

/**
 * The answered records reveal a file's word for "Prompted". If most have no prefix that PREFIX
 * finds, the language writes none, and a match is the start of a prompt such as "Fix this: …".
 */
function findPromptPrefixes(activities: Activity[]): Set<string> {
  const answered = activities.filter(({ answerHtml }) => answerHtml !== '');
  const prefixes = answered.map(getPrefix).filter((prefix) => prefix !== '');
  const hasPrefixes = prefixes.length > answered.length / 2;
  return new Set([...ENGLISH_PREFIXES, ...(hasPrefixes ? prefixes : [])]);
}

function createExchange(activity: Activity, hasPromptPrefix: boolean): Exchange {
  const address = activity.urls
    .filter((url) => URL.canParse(url))
    .map((url) => findConversation(new URL(url)))
    .find((candidate) => candidate?.site === 'gemini');
  return {
    ...activity,
    prompt: hasPromptPrefix ? activity.title.replace(PREFIX, '') : activity.title,
    conversationId: address?.conversationId ?? null,
  };
}

function createExchangeId({ time, prompt }: Exchange): string {
  // To the second, which is the precision of the HTML file.
  return createContentId(time?.slice(0, 19) ?? '', prompt.trim());
}

/** Returns the exchanges of each conversation, oldest first. */
function groupExchanges(newestFirst: Exchange[]): Map<string, Exchange[]> {
  const exchanges = newestFirst
    .toReversed()
    .sort((a, b) => (a.time ?? '').localeCompare(b.time ?? ''));
  const groups = new Map<string, Exchange[]>();
  let unlinkedId = '';
  let previousTime = NaN;
  for (const exchange of exchanges) {
    if (exchange.conversationId === null) {
      const time = Date.parse(exchange.time ?? '');
      const isContinuation = time - previousTime <= MAX_PAUSE_MS;
      if (!isContinuation) unlinkedId = `takeout-${createExchangeId(exchange)}`;
      previousTime = time;
    }
    const conversationId = exchange.conversationId ?? unlinkedId;
    const group = groups.get(conversationId) ?? [];
    group.push(exchange);
    groups.set(conversationId, group);
  }
  return groups;
}

function createTurns(exchange: Exchange, index: number): Turn[] {
  const id = `${index}:${createExchangeId(exchange)}`;
  const prompt = joinBlocks([...exchange.fileNames.map(formatAttachment), exchange.prompt]);
  return [
    { id: `${id}:user`, role: 'user', markdown: prompt, createdAt: exchange.time },
    {
      id: `${id}:assistant`,
      role: 'assistant',
      markdown: convertHtmlToMarkdown(exchange.answerHtml),
      createdAt: exchange.time,
    },
  ];
}

export function* createTakeoutEntries(
  activities: Activity[],
  options: ParseOptions,
): Generator<ImportEntry> {
  const geminiActivities = activities.filter(({ product }) => GEMINI_PRODUCT.test(product));
  if (activities.length > 0 && geminiActivities.length === 0)
    throw new ImportError('takeoutWithoutActivity');

  const promptPrefixes = findPromptPrefixes(geminiActivities);
  const exchanges: Exchange[] = [];
  for (const activity of activities) {
    const hasPromptPrefix = promptPrefixes.has(getPrefix(activity));
    const isPrompt = hasPromptPrefix || activity.answerHtml !== '';
    if (isPrompt && GEMINI_PRODUCT.test(activity.product)) {
      exchanges.push(createExchange(activity, hasPromptPrefix));
    } else {
      yield createSkippedEntry('gemini', 'notChat', activity.title);
    }
  }

  for (const [conversationId, group] of groupExchanges(exchanges)) {
    const conversation = {
      conversationId,
      title: '',
      createdAt: null,
      updatedAt: null,
      modelLabel: null,
      isTemporary: false,
      turns: keepVisibleTurns(group.flatMap(createTurns)),
    };
    yield createChatEntry(
      'gemini',
      conversation,
      options,
      group[0]?.conversationId ? undefined : ACTIVITY_URL,
    );
  }
}
