import type { Page } from '@playwright/test';

import { expect, pressButton } from './fixtures';

export function getQuestionField(page: Page) {
  return page.getByRole('textbox', { name: 'Question' });
}

export async function sendQuestion(page: Page, question: string) {
  await getQuestionField(page).fill(question);
  await pressButton(page, 'Send');
}

export async function waitForAnswers(page: Page, answerCount = 1) {
  await expect(page.getByRole('heading', { name: 'Sources' })).toHaveCount(answerCount);
}

/** Makes the page's next question end in an error event, without affecting other tests. */
export function failNextAnswer(page: Page, code: string) {
  const body = `event: error\ndata: ${JSON.stringify({ code })}\n\n`;
  return page.route(
    '**/ask',
    (route) => route.fulfill({ contentType: 'text/event-stream', body }),
    {
      times: 1,
    },
  );
}
