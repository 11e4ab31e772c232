import { test as serverTest } from '../sync/fixtures';
import { createTestBrowser, type TestBrowser } from './testBrowser';

/** Adds a browser that is paired with the test's account. */
export const test = serverTest.extend<{ browser: TestBrowser }>({
  browser: async ({ baseUrl, account }, provide) => {
    const browser = createTestBrowser(baseUrl);
    await browser.pair(account);
    await provide(browser);
    await browser.stop();
  },
});
