import { setStringAsync } from 'expo-clipboard';
import { modelName } from 'expo-device';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { addEventListener, getInitialURL, openSettings, openURL } from 'expo-linking';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, BackHandler, Share } from 'react-native';

import type { ColorScheme } from '../../common/colors';

/** Small capabilities of the operating system. */
export interface Device {
  /** Shown in the account's list of signed-in devices. */
  name: string;
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  vibrate(): void;
  /** Themes the keyboard, system sheets and the root view. Null follows the system. */
  setAppearance(scheme: ColorScheme | null, backgroundColor: string): void;
  /** Calls listener in place of the back button's default. Returns an unsubscribe. */
  interceptBackButton(listener: () => void): () => void;
  /** The link that started the app, if one did. */
  getLaunchLink(): Promise<string | null>;
  /** Calls listener with each link that opens the running app. Returns an unsubscribe. */
  subscribeToLinks(listener: (url: string) => void): () => void;
}

export const expoDevice: Device = {
  name: modelName ?? 'Phone',
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  async openUrl(url) {
    await openURL(url);
  },
  openSettings,
  vibrate() {
    void impactAsync(ImpactFeedbackStyle.Light);
  },
  setAppearance(scheme, backgroundColor) {
    Appearance.setColorScheme(scheme ?? 'unspecified');
    void setBackgroundColorAsync(backgroundColor);
  },
  interceptBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
  getLaunchLink: getInitialURL,
  subscribeToLinks(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
