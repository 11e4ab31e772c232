import { useState } from 'react';

import { hasErrorCode } from '../../../common/api/errors';
import type { AskQuery, Citation } from '../../../common/api/types';
import type { QuestionRequest } from '../../api/ask';
import { listConversation } from '../../database/conversations';
import { useLibrary } from '../useLibrary';
import { useStoredAnswer } from '../useStoredAnswers';
import { useGeneration } from './useGeneration';

/** A question and its answer. Only the last exchange of a conversation can be unanswered. */
export interface Exchange {
  askId: string;
  request: QuestionRequest;
  status: 'streaming' | 'answered' | 'nothingFound' | 'failed';
  text: string;
  citations: Citation[];
  error?: unknown;
}

export interface Conversation {
  exchanges: Exchange[];
  isStreaming: boolean;
  /** The answer that the next question follows up. */
  previousAskId: string | null;
  /** Replaces an unanswered last exchange. */
  sendQuestion: (request: QuestionRequest) => void;
  retryExchange: (exchange: Exchange) => void;
  openStoredAnswer: (askId: string) => Promise<void>;
  removeExchange: (askId: string) => void;
  /** An answer that is still being written goes on, and appears in the history. */
  clearExchanges: () => void;
}

function convertToExchange(askQuery: AskQuery): Exchange {
  const { id, question, preset, contextId, itemIds, previousAskId, answer, citations } = askQuery;
  const request = { question, preset, contextId, itemIds, previousAskId };
  return { askId: id, request, status: 'answered', text: answer, citations };
}

export function useConversation({ onNoCredits }: { onNoCredits: () => void }): Conversation {
  const { createId, database } = useLibrary();
  const generate = useGeneration();
  const [streamedExchanges, setExchanges] = useState<Exchange[]>([]);

  // The server finishes an answer whose connection was lost, and the next pull brings it.
  const { data: pulledAnswer } = useStoredAnswer(streamedExchanges.at(-1)?.askId ?? '');
  const exchanges = streamedExchanges.map((exchange) =>
    exchange.status === 'failed' && exchange.askId === pulledAnswer?.id
      ? convertToExchange(pulledAnswer)
      : exchange,
  );
  const answeredExchanges = exchanges.filter(({ status }) => status === 'answered');

  async function runExchange(askId: string, request: QuestionRequest): Promise<void> {
    const updateExchange = (changes: Partial<Exchange>): void =>
      setExchanges((current) =>
        current.map((exchange) =>
          exchange.askId === askId ? { ...exchange, ...changes } : exchange,
        ),
      );

    setExchanges([
      ...answeredExchanges,
      { askId, request, status: 'streaming', text: '', citations: [] },
    ]);
    try {
      const body = { ...request, askId, aiConsent: true };
      const answer = await generate({ path: '/ask', body }, (text) => updateExchange({ text }));
      updateExchange({ ...answer, status: answer.text === '' ? 'nothingFound' : 'answered' });
    } catch (error) {
      updateExchange({ status: 'failed', error });
      if (hasErrorCode(error, 'no_credits')) onNoCredits();
    }
  }

  return {
    exchanges,
    isStreaming: exchanges.at(-1)?.status === 'streaming',
    previousAskId: answeredExchanges.at(-1)?.askId ?? null,
    sendQuestion: (request) => void runExchange(createId(), request),
    // With the same askId, an answer that finished unseen is replayed for free.
    retryExchange: ({ askId, request }) => void runExchange(askId, request),
    async openStoredAnswer(askId) {
      const askQueries = await database.read((sql) => listConversation(sql, askId));
      setExchanges(askQueries.map(convertToExchange));
    },
    removeExchange: (askId) =>
      setExchanges((current) => current.filter((exchange) => exchange.askId !== askId)),
    clearExchanges: () => setExchanges([]),
  };
}
