import { useCallback, useEffect, useRef, useState } from 'react';

import {
  startDictation,
  type Dictation,
  type DictationOutcome,
} from '../../services/recording/dictation';
import { useDeviceActions } from '../useDeviceActions';
import { useServices } from '../useServices';

interface DictationProblem {
  message: string;
  canOpenSettings: boolean;
}

interface DictationControls {
  isListening: boolean;
  problem: DictationProblem | null;
  start: () => void;
  /** Stops listening. The last words may still reach onText. */
  stop: () => void;
  /** Stops listening, with no further call of onText. */
  cancel: () => void;
  openSettings: () => void;
}

const PROBLEMS: Record<DictationOutcome, DictationProblem | null> = {
  ended: null,
  interrupted: null,
  microphoneDenied: { message: 'Allow the microphone to dictate.', canOpenSettings: true },
  speechDenied: {
    message: 'Allow speech recognition to dictate. It runs only on this device.',
    canOpenSettings: true,
  },
  speechUnsupported: {
    message: 'This device can’t dictate your language privately. Please type instead.',
    canOpenSettings: false,
  },
  languageMissing: {
    message: 'Download your language for offline speech in this device’s settings to dictate.',
    canOpenSettings: false,
  },
  failed: { message: 'Dictation stopped unexpectedly. Try again.', canOpenSettings: false },
};

/** On-device dictation. onText receives the whole text dictated since start, on each change. */
export function useDictation({ onText }: { onText: (text: string) => void }): DictationControls {
  const { voice } = useServices();
  const { openSettings } = useDeviceActions();
  const [isListening, setIsListening] = useState(false);
  const [problem, setProblem] = useState<DictationProblem | null>(null);
  const dictationRef = useRef<Dictation | null>(null);
  const isCancelledRef = useRef(false);
  const onTextRef = useRef(onText);
  useEffect(() => {
    onTextRef.current = onText;
  });

  const start = useCallback(async () => {
    if (dictationRef.current) return;
    isCancelledRef.current = false;
    setProblem(null);
    setIsListening(true);
    dictationRef.current = startDictation(voice, (text) => {
      if (!isCancelledRef.current) onTextRef.current(text);
    });
    const outcome = await dictationRef.current.ended;
    dictationRef.current = null;
    setIsListening(false);
    setProblem(PROBLEMS[outcome]);
  }, [voice]);

  const stop = useCallback(() => dictationRef.current?.stop(), []);

  const cancel = useCallback(() => {
    isCancelledRef.current = true;
    setProblem(null);
    stop();
  }, [stop]);

  useEffect(() => cancel, [cancel]);

  return { isListening, problem, start, stop, cancel, openSettings };
}
