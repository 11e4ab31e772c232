import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, type StyleProp, type ViewStyle } from 'react-native';

import { useSyncStatus } from '../hooks/useSyncStatus';
import { Banner } from './Banner';

const OFFLINE_TEXT = 'Offline – changes will sync';

/** Shown while syncing fails, and otherwise absent. */
export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { isOffline, failure, syncNow } = useSyncStatus();

  useEffect(() => {
    if (isOffline) AccessibilityInfo.announceForAccessibility(OFFLINE_TEXT);
  }, [isOffline]);

  if (isOffline)
    return <Banner icon="cloud-offline-outline" message={OFFLINE_TEXT} style={style} />;
  if (failure !== 'error') return null;
  return (
    <Banner
      icon="alert-circle-outline"
      message="Sync did not finish. Your changes are safe on this device."
      action={{ label: 'Retry', onPress: syncNow }}
      style={style}
    />
  );
}
