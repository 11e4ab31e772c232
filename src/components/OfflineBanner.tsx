import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useSyncStatus } from '../hooks/useSyncStatus';
import { Banner } from './Banner';

const OFFLINE_TEXT = 'Offline – changes will sync';

/** Shown while syncing fails, and otherwise absent. */
export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { isOffline, failure, syncNow } = useSyncStatus();

  if (isOffline) {
    return <Banner icon="cloud-offline-outline" message={OFFLINE_TEXT} isAnnounced style={style} />;
  }
  if (failure !== 'error') return null;
  return (
    <Banner
      icon="alert-circle-outline"
      message="Sync did not finish. Your changes are safe on this device."
      isAnnounced
      action={{ label: 'Retry', onPress: syncNow }}
      style={style}
    />
  );
}
