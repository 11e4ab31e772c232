import type { ReactElement } from 'react';

import { Icon, type IconName } from '../../ui/Icon';
import type { SyncSummary } from './syncSummary';

const INDICATORS: Record<SyncSummary, { icon: IconName; label: string; color: string }> = {
  synced: { icon: 'checkmark-circle', label: 'Synced', color: 'var(--success)' },
  syncing: { icon: 'sync-outline', label: 'Syncing', color: 'inherit' },
  offline: { icon: 'cloud-offline-outline', label: 'Offline', color: 'inherit' },
  rejected: { icon: 'alert-circle', label: 'Not synced', color: 'var(--accent-text)' },
  failed: { icon: 'alert-circle', label: 'Not synced', color: 'var(--destructive)' },
};

interface SyncIndicatorProps {
  summary: SyncSummary;
}

export function SyncIndicator({ summary }: SyncIndicatorProps): ReactElement {
  const { icon, label, color } = INDICATORS[summary];
  return (
    <span className="metadata inline-row" role="status">
      <span className="inline-row" style={{ color }}>
        <Icon name={icon} size={13} />
      </span>
      {label}
    </span>
  );
}
