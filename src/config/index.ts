import Constants from 'expo-constants';

export const config = {
  /** Set from CARREL_API_URL by app.config.ts, when the bundle is built. */
  apiUrl: String(Constants.expoConfig?.extra?.apiUrl),
  version: String(Constants.expoConfig?.version),
};
