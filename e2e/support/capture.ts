import type { Page } from '@playwright/test';

import type { ChatSite } from '../../common/api/types';
import { SITE_READERS } from '../../extension/sites';
import {
  renderMessages,
  renderPage,
  SITE_ENDPOINTS,
  type SiteEndpoint,
} from '../../tests/fixtures/chatSites';
import type { TestChat } from '../../tests/fixtures/conversations';
import { pullItems } from '../../tests/support/serverRecords';
import { expect, type Extension } from './extension';
import type { TestAccount } from './fixtures';

/** A test changes these fields to change what the site serves next. */
interface ServedSite {
  title: string;
  html: string;
  /** Null makes every JSON request fail. */
  endpoint: SiteEndpoint | null;
  requestedPaths: string[];
}

/** Answers the site's page and endpoints from this process, and opens chat in a new tab. */
export async function openChat(
  { context }: Extension,
  site: ChatSite,
  chat: TestChat,
  overrides: Partial<ServedSite> = {},
) {
  const served: ServedSite = {
    title: chat.title,
    // Like the real sites, the page mounts only the last exchange.
    html: renderMessages(site, chat.messages, chat.messages.length - 2),
    endpoint: SITE_ENDPOINTS[site](chat),
    requestedPaths: [],
    ...overrides,
  };
  const chatUrl = new URL(SITE_READERS[site].getConversationUrl(chat.id));
  const page = await context.newPage();
  await page.route(`${chatUrl.origin}/**`, (route, request) => {
    if (request.isNavigationRequest()) {
      return route.fulfill({
        contentType: 'text/html',
        body: renderPage(served.title, served.html),
      });
    }
    const url = new URL(request.url());
    served.requestedPaths.push(url.pathname);
    const authorization = request.headers().authorization ?? null;
    const body = served.endpoint?.({ url, authorization, body: request.postData() ?? '' });
    if (body === undefined) return route.fulfill({ status: 404 });
    return route.fulfill(typeof body === 'string' ? { body } : { json: body });
  });
  await page.goto(chatUrl.href);
  return { page, served };
}

export function showMessages(page: Page, html: string) {
  return page.locator('main').evaluate((main, content) => (main.innerHTML = content), html);
}

/** Returns the text of each stored chat's turns. */
export async function pullChatTexts({ api }: TestAccount) {
  const chats = await pullItems(api, 'chat');
  return chats.map(({ turns }) => turns.map(({ markdown }) => markdown));
}

export function expectChatTexts(account: TestAccount, ...chats: string[][]) {
  return expect.poll(() => pullChatTexts(account)).toEqual(chats);
}

export async function openChatsTab(extension: Extension) {
  const popup = await extension.openPage('popup.html');
  await popup.getByRole('tab', { name: 'Chats' }).click();
  return popup;
}

/** Returns a list that receives the body of each push that the extension sends. */
export function recordPushBodies({ context }: Extension) {
  const bodies: string[] = [];
  context.on('request', (request) => {
    if (request.url().endsWith('/sync/push')) bodies.push(request.postData() ?? '');
  });
  return bodies;
}

export async function chooseFile(page: Page, file: File) {
  const buffer = Buffer.from(await file.arrayBuffer());
  await page
    .getByLabel('Export file')
    .setInputFiles({ name: file.name, mimeType: 'application/octet-stream', buffer });
}

export async function openImportPage(extension: Extension, file?: File) {
  const page = await extension.openPage('import.html');
  await page.bringToFront();
  if (file) await chooseFile(page, file);
  return page;
}

export function startImport(page: Page) {
  return page.getByRole('button', { name: /^Import \d/ }).click();
}

export async function importFile(extension: Extension, file: File) {
  const page = await openImportPage(extension, file);
  await startImport(page);
  await page.getByRole('heading', { name: 'Import finished' }).waitFor();
  return page;
}

export function getCounts(page: Page) {
  return page.getByRole('list', { name: 'Counts' }).getByRole('listitem');
}

/** Holds each push after the first until the returned function is called. */
export async function holdLaterPushes({ context }: Extension) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  let pushCount = 0;
  await context.route('**/sync/push', async (route) => {
    pushCount += 1;
    if (pushCount > 1) await released;
    await route.continue();
  });
  return release;
}
