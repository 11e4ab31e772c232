import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './e2e/support/chromium';

const PREVIEW_PORT = 8090;
// E2E_APP_URL names a preview that is already running, which skips the export.
const runningAppUrl = process.env.E2E_APP_URL;

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: runningAppUrl ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    launchOptions: getChromiumOptions(),
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'gallery/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/gallery',
      timeout: 600_000,
      use: { deviceScaleFactor: 2 },
    },
    { name: 'benchmark', testDir: 'benchmarks', timeout: 0 },
  ],
  webServer: runningAppUrl
    ? undefined
    : {
        command: `tsx dev/servePreview.ts ${PREVIEW_PORT}`,
        port: PREVIEW_PORT,
        timeout: 600_000,
      },
});
