import { useMemo } from 'react';

import { showSnackbar } from '../stores/snackbarStore';
import { useServices } from './useServices';

interface DeviceActions {
  copyText: (text: string) => void;
  shareText: (text: string) => void;
  openUrl: (url: string) => void;
  openSettings: () => void;
  vibrate: () => void;
}

/** Device actions that report their own success or failure to the user. */
export function useDeviceActions(): DeviceActions {
  const { device } = useServices();
  return useMemo(
    () => ({
      copyText: (text) =>
        device.copyText(text).then(
          () => showSnackbar('Copied'),
          () => showSnackbar('This could not be copied.'),
        ),
      shareText: (text) =>
        device.shareText(text).catch(() => showSnackbar('This could not be shared.')),
      openUrl: (url) =>
        device.openUrl(url).catch(() => showSnackbar('This link could not be opened.')),
      openSettings: () =>
        device.openSettings().catch(() => showSnackbar('Settings could not be opened.')),
      vibrate: device.vibrate,
    }),
    [device],
  );
}
