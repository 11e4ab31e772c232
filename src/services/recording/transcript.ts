import { truncateText } from '../../../common/text';
import type { RecognitionResult } from '../voice/capture';

export interface Transcript {
  confirmedText: string;
  /** Words that the recogniser may still revise. */
  pendingText: string;
  /** The text of the latest result, and when it arrived. */
  lastResult: { text: string; receivedAtMs: number } | null;
}

export const EMPTY_TRANSCRIPT: Transcript = {
  confirmedText: '',
  pendingText: '',
  lastResult: null,
};
export const DEFAULT_TITLE = 'Voice note';

const UTTERANCE_GAP_MS = 1_500;
const TITLE_WORD_COUNT = 7;
const TITLE_LENGTH = 60;
/** A full stop after a short word may end an abbreviation, and a first word is too little. */
const SENTENCE_END = /( \S{4,})[.?!] .*/;
/** Chinese, Japanese and Thai put no spaces between words. */
const UNSPACED_CHARACTERS = '\\u0e00-\\u0e7f\\u3000-\\u30ff\\u3400-\\u9fff\\uff00-\\uffef';
const UNSPACED_PAIR = new RegExp(`^[${UNSPACED_CHARACTERS}]{2}$`);
const WORD = new RegExp(`[${UNSPACED_CHARACTERS}]|[^\\s.,?!${UNSPACED_CHARACTERS}]+`, 'g');

export function getSeparator(firstText: string, secondText: string): string {
  if (firstText === '' || secondText === '') return '';
  return UNSPACED_PAIR.test(firstText.slice(-1) + secondText.slice(0, 1)) ? '' : ' ';
}

export function getTranscriptText({ confirmedText, pendingText }: Transcript): string {
  return confirmedText + getSeparator(confirmedText, pendingText) + pendingText;
}

/** Keeps the pending words. A capture that ends abruptly sends no final result for them. */
export function confirmTranscript(transcript: Transcript): Transcript {
  return { ...EMPTY_TRANSCRIPT, confirmedText: getTranscriptText(transcript) };
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(WORD) ?? [];
}

function repeatsMostWords(text: string, previousText: string): boolean {
  const words = new Set(splitWords(text));
  const previousWords = splitWords(previousText);
  return previousWords.filter((word) => words.has(word)).length * 2 > previousWords.length;
}

export function applyResult(
  transcript: Transcript,
  result: RecognitionResult,
  receivedAtMs: number,
): Transcript {
  const text = result.text.trim();
  if (text === '') return transcript;
  const { pendingText, lastResult } = transcript;
  const updated = { ...transcript, pendingText: text, lastResult: { text, receivedAtMs } };

  if (result.isFinal) {
    // iOS 18 can repeat the last utterance as the final result of the whole capture.
    if (pendingText === '' && text === lastResult?.text) return transcript;
    return { ...updated, confirmedText: getTranscriptText(updated), pendingText: '' };
  }

  // Before iOS 18 no result is final until the capture ends, and after a silence the text either
  // keeps growing or starts again. Only its words show which.
  const followsSilence = receivedAtMs - (lastResult?.receivedAtMs ?? 0) >= UTTERANCE_GAP_MS;
  if (followsSilence && !repeatsMostWords(text, pendingText)) {
    return { ...updated, confirmedText: getTranscriptText(transcript) };
  }
  return updated;
}

/** The first words of text, or its first sentence if that is shorter. */
export function createTitle(text: string): string {
  const firstWords = text.trim().split(/\s+/, TITLE_WORD_COUNT).join(' ');
  const firstSentence = firstWords.replace(SENTENCE_END, '$1').replace(/[。？！].*/, '');
  const title = truncateText(firstSentence, TITLE_LENGTH).replace(/[\s.,;:，、]+$/, '');
  return title === '' ? DEFAULT_TITLE : title.charAt(0).toUpperCase() + title.slice(1);
}
