import { expect, test } from 'vitest';

import { findConversation } from '.';

test.each([
  ['https://chatgpt.com/c/ab-12', 'chatgpt'],
  ['https://chatgpt.com/g/g-p-0f-pilot/c/ab-12?model=auto', 'chatgpt'],
  ['https://chat.openai.com/u/1/c/ab-12', 'chatgpt'],
  ['https://claude.ai/chat/ab-12', 'claude'],
  ['https://www.perplexity.ai/session/ab-12', 'perplexity'],
  ['https://chat.deepseek.com/a/chat/s/ab-12', 'deepseek'],
  ['https://grok.com/project/p1?chat=ab-12', 'grok'],
])('%s is a conversation', (url, site) => {
  expect(findConversation(new URL(url))).toMatchObject({ site, conversationId: 'ab-12' });
});

test('a Gemini conversation has one chat id, with or without an account and a gem', () => {
  const plain = findConversation(new URL('https://gemini.google.com/app/ab12'));

  expect(findConversation(new URL('https://gemini.google.com/u/2/gem/tutor/ab12'))?.chatId).toBe(
    plain!.chatId,
  );
});

test.each([
  'https://chatgpt.com/',
  'https://chatgpt.com/share/ab-12',
  'https://chatgpt.com/c/ab-12?temporary-chat=true',
  'https://claude.ai/new?incognito=',
  'https://gemini.google.com/gem/ab12',
  'https://grok.com/c/ab-12#private',
  'https://grok.com/?chat=../../settings',
  'https://chatgpt.com.example/c/ab-12',
])('%s is not captured', (url) => {
  expect(findConversation(new URL(url))).toBeNull();
});
