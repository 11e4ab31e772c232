import type { ReactElement } from 'react';

import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import type { SyncSummary } from './syncSummary';

interface SyncBannerProps {
  summary: SyncSummary;
  queuedCount: number;
  onShowOutbox: () => void;
}

export function SyncBanner({
  summary,
  queuedCount,
  onShowOutbox,
}: SyncBannerProps): ReactElement | null {
  const action = queuedCount > 0 && (
    <Button variant="link" onClick={onShowOutbox}>
      {queuedCount} waiting
    </Button>
  );
  switch (summary) {
    case 'offline':
      return (
        <Banner icon="cloud-offline-outline" action={action}>
          Offline – changes will sync
        </Banner>
      );
    case 'rejected':
      return (
        <Banner icon="lock-closed-outline" action={action}>
          Not synced – upgrade
        </Banner>
      );
    case 'failed':
      return (
        <Banner tone="error" action={action}>
          Carrel couldn’t finish syncing
        </Banner>
      );
    default:
      return null;
  }
}
