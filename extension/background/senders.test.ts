import { expect, test } from 'vitest';

import { isExtensionPageSender } from './senders';

const EXTENSION_URL = 'safari-web-extension://AB12/';

test('a page of the extension may send commands, whatever the case of its UUID', () => {
  const sender = { url: 'safari-web-extension://ab12/popup.html' };

  expect(isExtensionPageSender(sender, EXTENSION_URL)).toBe(true);
});

test.each(['https://chatgpt.com/', 'safari-web-extension://AB123/popup.html', undefined])(
  'a sender at %s may not send commands',
  (url) => {
    expect(isExtensionPageSender({ url }, EXTENSION_URL)).toBe(false);
  },
);
