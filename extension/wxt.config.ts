import { defineConfig } from 'wxt';

import { version } from '../package.json';

function getApiUrl(): URL {
  const apiUrl = process.env.WXT_API_URL;
  if (!apiUrl) {
    throw new Error('WXT_API_URL is not set. Example: WXT_API_URL=https://carrel.example.com');
  }
  return new URL(apiUrl);
}

export default defineConfig({
  modules: ['@wxt-dev/module-react'],
  manifestVersion: 3,
  imports: false,
  outDir: process.env.EXTENSION_OUTPUT_DIRECTORY,
  manifest: ({ browser }) => ({
    name: 'Carrel',
    description: 'Save AI chats, tabs and bookmarks to your private Carrel library.',
    version,
    // No "storage": content scripts can read that API, but not the extension's IndexedDB.
    permissions: [
      'tabs',
      'alarms',
      'unlimitedStorage',
      ...(browser === 'chrome' ? ['favicon'] : []),
    ],
    // Safari hides the URL of a tab until the user grants access to its site.
    host_permissions: browser === 'safari' ? ['*://*/*'] : [],
    content_security_policy: {
      extension_pages: "script-src 'self'; object-src 'self'; img-src 'self' data:",
    },
    ...(browser !== 'safari' && { incognito: 'not_allowed' }),
    ...(browser === 'firefox' && {
      browser_specific_settings: {
        gecko: {
          id: '{6f1c2b0e-5d0a-4c57-9a3e-7b8d4e2f9c61}',
          strict_min_version: '140.0',
          data_collection_permissions: {
            required: ['browsingActivity', 'websiteContent', 'personalCommunications'],
          },
        },
      },
    }),
  }),
  hooks: {
    // A hook, so that `wxt prepare` needs no server address.
    'build:manifestGenerated': (wxt, manifest) => {
      const { protocol, hostname } = getApiUrl();
      manifest.host_permissions.push(`${protocol}//${hostname}/*`);
    },
  },
});
