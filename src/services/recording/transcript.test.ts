import { expect, test } from 'vitest';

import { applyResult, createTitle, EMPTY_TRANSCRIPT, getTranscriptText } from './transcript';

function applyResults(...results) {
  return results.reduce(
    (transcript, [text, isFinal, receivedAtMs = 0]) =>
      applyResult(transcript, { text, isFinal }, receivedAtMs),
    EMPTY_TRANSCRIPT,
  );
}

test('interim words stay apart from confirmed words', () => {
  expect(applyResults(['Budget approved.', true], ['Send', false])).toMatchObject({
    confirmedText: 'Budget approved.',
    pendingText: 'Send',
  });
});

test('a revision replaces the interim words', () => {
  expect(getTranscriptText(applyResults(['for tea', false], ['forty', false, 200]))).toBe('forty');
});

test('a late revision of one word does not repeat the utterance', () => {
  const transcript = applyResults(
    ['to seats for the pilot', false],
    ['two seats for the pilot', false, 5000],
  );

  expect(getTranscriptText(transcript)).toBe('two seats for the pilot');
});

test('a phrase that is spoken twice is kept twice', () => {
  const transcript = applyResults(['yes', false], ['yes', true], ['yes', false], ['yes', true]);

  expect(getTranscriptText(transcript)).toBe('yes yes');
});

test('Japanese utterances are joined without a space', () => {
  expect(getTranscriptText(applyResults(['予算承認。', true], [' 金曜日', true]))).toBe(
    '予算承認。金曜日',
  );
});

test.each([
  ['', 'Voice note'],
  ['budget approved.', 'Budget approved'],
  ['The budget is approved. Send it on Friday.', 'The budget is approved'],
  ['Okay. Call Dr. Lee about the trial results tomorrow', 'Okay. Call Dr. Lee about the trial'],
  ['予算が承認されました。金曜日に送ります。', '予算が承認されました'],
  ['長'.repeat(300), '長'.repeat(60)],
])('the title of %j is %j', (text, expected) => {
  expect(createTitle(text)).toBe(expected);
});
