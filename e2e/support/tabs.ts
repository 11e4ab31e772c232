import type { Page } from '@playwright/test';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Extension } from './extension';

/** Serves every *.example site from this process. titles names pages by URL. */
async function serveSites({ context }: Extension, titles: Record<string, string> = {}) {
  await context.route(/^https:\/\/[^/]+\.example\//, (route) => {
    const url = route.request().url();
    const title = titles[url] ?? `Page ${new URL(url).pathname.slice(1)}`;
    return route.fulfill({
      contentType: 'text/html; charset=utf-8',
      body: `<title>${title}</title>`,
    });
  });
}

export async function openTabs(
  extension: Extension,
  urls: string[],
  titles?: Record<string, string>,
) {
  await serveSites(extension, titles);
  const pages: Page[] = [];
  for (const url of urls) {
    const page = await extension.context.newPage();
    await page.goto(url);
    pages.push(page);
  }
  return pages;
}

/** Returns the URLs of the browser's web tabs, from left to right. */
export async function listTabUrls({ worker }: Extension) {
  const tabs =
    await worker.evaluate<{ url: string; pendingUrl?: string }[]>('chrome.tabs.query({})');
  return tabs.map((tab) => tab.pendingUrl ?? tab.url).filter((url) => url.startsWith('http'));
}

export function getTabRow(popup: Page, text: string) {
  return popup.getByRole('listitem').filter({ hasText: text });
}

/** Makes the background script's requests to the server fail, or work again. */
export async function setServerReachable({ context }: Extension, isReachable: boolean) {
  const pattern = `${process.env.E2E_API_URL}/**`;
  if (isReachable) await context.unroute(pattern);
  else await context.route(pattern, (route) => route.abort());
}

/** Reloads the popup with tabs in place of the browser's own. The first one is the active tab. */
export async function replaceTabs(popup: Page, tabs: { url: string; title?: string }[]) {
  const browserTabs = tabs.map((tab, index) => ({ id: 1_000 + index, pinned: false, ...tab }));
  await popup.addInitScript(`chrome.tabs.query = async () => ${JSON.stringify(browserTabs)}`);
  await popup.reload();
}

/** Serves a page with an icon. Playwright's routes never answer the browser's icon requests. */
export async function startIconServer() {
  const server = createServer((request, response) => {
    if (request.url === '/icon.png') response.end(readFileSync('extension/public/icon/32.png'));
    else response.setHeader('Content-Type', 'text/html').end('<link rel="icon" href="/icon.png">');
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
