import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useGeneration } from './ask/useGeneration';
import { useLibrary } from './useLibrary';

export interface Summariser {
  summarise: () => void;
  /** The summary so far. Once it is complete, the voice note holds it too. */
  text: string;
  isStreaming: boolean;
  error: Error | null;
}

export function useSummarise(itemId: string): Summariser {
  const { createId, syncLoop } = useLibrary();
  const generate = useGeneration();
  const [text, setText] = useState('');
  // A retry keeps its askId, so a summary that finished unseen is not charged twice.
  const [askId, setAskId] = useState(createId);

  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      setText('');
      const body = { askId, itemId, aiConsent: true };
      const summary = await generate({ path: '/summarise', body }, setText);
      setText(summary.text);
      setAskId(createId());
      await syncLoop.syncNow();
    },
    onError: () => setText(''),
  });
  return { summarise: () => mutate(), text, isStreaming: isPending, error };
}
