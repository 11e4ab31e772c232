import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const bundleIdentifier = process.env.CARREL_BUNDLE_ID ?? 'app.carrel';
const microphonePermission = 'Carrel uses the microphone to record voice notes and dictation.';
const speechRecognitionPermission =
  'Carrel transcribes your speech on this device. It is never sent away to be recognised.';

const config: ExpoConfig = {
  name: 'Carrel',
  slug: 'carrel',
  scheme: 'carrel',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  ios: {
    bundleIdentifier,
    appleTeamId: process.env.CARREL_APPLE_TEAM_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    // Without it iOS reports English, the app's only language, as the locale to transcribe.
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: bundleIdentifier,
    // A cloud backup would copy the library's database out of the user's account.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#242424',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@bacons/apple-targets',
    'expo-apple-authentication',
    'expo-sqlite',
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          activationRule: { supportsText: true, supportsWebUrlWithMaxCount: 1 },
        },
        android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
      },
    ],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-speech-recognition', { microphonePermission, speechRecognitionPermission }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#242424' },
      },
    ],
  ],
  extra: { apiUrl: process.env.CARREL_API_URL ?? 'http://127.0.0.1:8000' },
};

export default config;
