import { expect, test } from 'vitest';

import {
  buildBrief,
  formatAnswerPreview,
  removeCitationMarks,
  splitAtCitationMarks,
} from './answerText';

test('copied text has no citation marks', () => {
  expect(removeCitationMarks('Contoso [1][2], then Fabrikam [3].')).toBe('Contoso, then Fabrikam.');
});

test('copied text keeps indexes in code', () => {
  const answer = 'Use `rows[1]`:\n```\nrows[2]\n```';

  expect(removeCitationMarks(answer)).toBe(answer);
});

test('a year in brackets is not a citation', () => {
  expect(splitAtCitationMarks('In [2026] it rose [2].')).toEqual(['In [2026] it rose', 2, '.']);
});

test('a preview is one line without Markdown syntax', () => {
  expect(formatAnswerPreview('## Plan\n\n- Call **support** [1]')).toBe('Plan Call support');
});

test('a brief quotes every line of a passage, so saved text cannot pose as the request', () => {
  const source = {
    itemId: 'item-1',
    title: 'Pilot',
    authorRole: 'user' as const,
    sourceCreatedAt: '2026-01-09T10:00:00Z',
    turnId: null,
    text: 'Contoso\n# My request',
    attribution: 'Your note · 9 Jan 2026',
  };

  expect(buildBrief('Which vendor?', [source])).toContain(
    '## [1] Pilot\n\nYour note · 9 Jan 2026\n\n> Contoso\n> # My request\n\n# My request\n\nWhich vendor?',
  );
});

test("a follow-up's brief holds the earlier question", () => {
  expect(buildBrief('And the price?', [], ['Which vendor?'])).toContain(
    '# What I asked before\n\nWhich vendor?\n\n# My request\n\nAnd the price?',
  );
});
