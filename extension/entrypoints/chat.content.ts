import { defineContentScript } from 'wxt/utils/define-content-script';

import { sendMessage } from '../messages';
import { CHAT_SITE_MATCHES, findSite, SITE_READERS } from '../sites';
import { ChatWatcher } from '../sites/chatWatcher';
import { handleTabMessages } from '../tabMessages';

/** Polling costs less than observing these pages, which change on every streamed token. */
const CHECK_INTERVAL_MS = 750;

export default defineContentScript({
  matches: CHAT_SITE_MATCHES,

  main(context) {
    const site = findSite(new URL(location.href));
    if (!site) return;

    const watcher = new ChatWatcher({
      reader: SITE_READERS[site],
      target: {
        canCapture: (request) => sendMessage('canCapture', request),
        reportCapture: (capture) => sendMessage('reportCapture', capture),
        reportCaptureFailure: (failure) => sendMessage('reportCaptureFailure', failure),
      },
      getPage: () => ({
        url: new URL(location.href),
        title: document.title,
        document,
        fetch: (url, options) => fetch(url, options),
        getStoredValue: (key) => localStorage.getItem(key),
      }),
      getTime: Date.now,
    });

    context.setInterval(() => void watcher.checkPage(), CHECK_INTERVAL_MS);
    handleTabMessages({
      captureNow: () => watcher.captureNow(),
      isChatTemporary: () => watcher.isChatTemporary(),
    });
  },
});
