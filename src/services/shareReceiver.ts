import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

/** The app's side of the share extension, which keeps only the latest share. */
export interface ShareReceiver {
  /** The shared links and text, one to a line; null when nothing is waiting. */
  getSharedText(): string | null;
  clear(): void;
}

export const expoShareReceiver: ShareReceiver = {
  getSharedText() {
    const values = getSharedPayloads()
      .filter(({ shareType }) => shareType === 'text' || shareType === 'url')
      .map(({ value }) => value);
    return [...new Set(values)].join('\n').trim() || null;
  },
  clear: clearSharedPayloads,
};
