import { formatCount } from '../../../common/text';
import type { UnsyncedData } from '../../hooks/useAccountData';

/** Such as "2 unsynced items and 1 recording"; empty when everything is synced. */
export function describeUnsyncedData({
  changeCount,
  recordingCount,
  purchaseCount,
}: UnsyncedData): string {
  return [
    changeCount > 0 && formatCount(changeCount, 'unsynced item'),
    recordingCount > 0 && formatCount(recordingCount, 'recording'),
    purchaseCount > 0 && formatCount(purchaseCount, 'purchase'),
  ]
    .filter(Boolean)
    .join(' and ');
}
