import { chromium, expect, type BrowserContext, type Page, type Worker } from '@playwright/test';
import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import type { Schemas } from '../../common/api/types';
import { getChromiumOptions } from './chromium';
import { test as base, type TestAccount } from './fixtures';

export { expect };

export interface Extension {
  context: BrowserContext;
  /** The background script. */
  worker: Worker;
  /** Opens a page of the extension in a background tab, so that the active tab stays the same. */
  openPage(name: 'popup.html' | 'import.html'): Promise<Page>;
}

interface LaunchOptions {
  /** Two launches with the same name share a profile, like a browser that restarts. */
  profileName?: string;
}

const POPUP_VIEWPORT = { width: 380, height: 600 };

/** Builds the Chromium extension into outputDirectory, and returns the path to load. */
export async function buildExtension(apiUrl: string, outputDirectory: string) {
  await promisify(execFile)('node_modules/.bin/wxt', ['build', 'extension'], {
    env: { ...process.env, WXT_API_URL: apiUrl, EXTENSION_OUTPUT_DIRECTORY: outputDirectory },
  });
  return path.join(outputDirectory, 'chrome-mv3');
}

export async function launchChromium(
  extensionPath: string,
  profileDirectory: string,
  deviceScaleFactor?: number,
): Promise<Extension> {
  const { executablePath, args } = getChromiumOptions();
  const context = await chromium.launchPersistentContext(profileDirectory, {
    executablePath,
    args: [
      ...args,
      `--disable-extensions-except=${extensionPath}`,
      `--load-extension=${extensionPath}`,
    ],
    viewport: { width: 1100, height: 800 },
    deviceScaleFactor,
  });
  const worker = context.serviceWorkers()[0] ?? (await context.waitForEvent('serviceworker'));
  return {
    context,
    worker,
    async openPage(name) {
      const url = new URL(name, worker.url()).href;
      const pagePromise = context.waitForEvent('page', (page) => page.url() === url);
      await worker.evaluate(`chrome.tabs.create({ url: '${url}', active: false })`);
      const page = await pagePromise;
      if (name === 'popup.html') await page.setViewportSize(POPUP_VIEWPORT);
      return page;
    },
  };
}

/** Opens the popup as the active tab, where it draws at full speed but has no web page behind it. */
export async function openPopup(extension: Extension) {
  const popup = await extension.openPage('popup.html');
  await popup.bringToFront();
  return popup;
}

/** Types a new pairing code of account into the popup. */
export async function enterPairingCode(popup: Page, account: Pick<TestAccount, 'api'>) {
  const { data } = await account.api.post<Schemas['PairingCodeResponse']>('/auth/pairing-codes');
  await popup.getByLabel('Pairing code').fill(data.code);
  await popup.getByRole('button', { name: 'Connect' }).click();
  await popup.getByRole('tab', { name: 'Save' }).waitFor();
}

interface Fixtures {
  /** Starts a browser with the extension, paired with account unless that is null. */
  launchExtension: (account: TestAccount | null, options?: LaunchOptions) => Promise<Extension>;
  /** A new free account. */
  account: TestAccount;
  /** A browser that is paired with `account`. */
  extension: Extension;
}

export const test = base.extend<Fixtures, { extensionPath: string }>({
  extensionPath: [
    async ({}, use) => {
      const outputDirectory = await mkdtemp(path.join(tmpdir(), 'carrel-extension-'));
      await use(await buildExtension(process.env.E2E_API_URL!, outputDirectory));
      await rm(outputDirectory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchExtension: async ({ extensionPath, deviceScaleFactor }, use) => {
    const profilesDirectory = await mkdtemp(path.join(tmpdir(), 'carrel-profiles-'));
    const contexts: BrowserContext[] = [];
    const loggedProblems: string[] = [];

    await use(async (account, { profileName = String(contexts.length) } = {}) => {
      const extension = await launchChromium(
        extensionPath,
        path.join(profilesDirectory, profileName),
        deviceScaleFactor,
      );
      contexts.push(extension.context);
      extension.context.on('weberror', (webError) => loggedProblems.push(String(webError.error())));
      extension.context.on('console', (message) => {
        const isOwn = message.location().url.startsWith('chrome-extension:');
        const isProblem = ['warning', 'error'].includes(message.type());
        if (isOwn && isProblem) loggedProblems.push(message.text());
      });
      if (account) {
        const popup = await openPopup(extension);
        await enterPairingCode(popup, account);
        await popup.close();
      }
      return extension;
    });

    await Promise.all(contexts.map((context) => context.close()));
    await rm(profilesDirectory, { recursive: true, force: true });
    expect(loggedProblems, 'warnings and errors that the extension logged').toEqual([]);
  },
  account: async ({ createAccount }, use) => use(await createAccount()),
  extension: async ({ launchExtension, account }, use) => use(await launchExtension(account)),
});
