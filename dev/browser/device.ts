import type { Device } from '../../src/services/device';
import { useDevControls } from '../controls';

const backListeners: (() => void)[] = [];

export const browserDevice: Device = {
  name: 'Browser preview',
  copyText: (text) => navigator.clipboard.writeText(text),
  async shareText(text) {
    useDevControls.setState({ sharedText: text });
  },
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  async openSettings() {
    useDevControls.setState({ isPanelOpen: true });
  },
  vibrate: () => undefined,
  setAppearance(_scheme, backgroundColor) {
    document.body.style.backgroundColor = backgroundColor;
  },
  /** Escape stands in for Android's back button. As there, the newest listener wins. */
  interceptBackButton(listener) {
    backListeners.push(listener);
    window.onkeyup = ({ key }) => {
      if (key === 'Escape') backListeners.at(-1)?.();
    };
    return () => backListeners.splice(backListeners.indexOf(listener), 1);
  },
  getLaunchLink: async () => useDevControls.getState().incomingLink,
  subscribeToLinks: (listener) =>
    useDevControls.subscribe(({ incomingLink }, previous) => {
      if (incomingLink && incomingLink !== previous.incomingLink) listener(incomingLink);
    }),
};
