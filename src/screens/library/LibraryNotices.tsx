import type { ReactElement } from 'react';

import { FREE_ITEM_LIMIT } from '../../../common/limits';
import { formatCount } from '../../../common/text';
import { Banner } from '../../components/Banner';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useConflictCopies } from '../../hooks/useItems';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useOpenDetail, useRootNavigation } from '../../navigation/detailNavigation';

export function LibraryNotices(): ReactElement {
  const navigation = useRootNavigation();
  const openDetail = useOpenDetail();
  const { overLimitCount } = useSyncStatus();
  const { data: conflictCopies = [] } = useConflictCopies();
  const conflictCopyId = conflictCopies[0]?.id;

  return (
    <>
      <OfflineBanner />
      {overLimitCount > 0 && (
        <Banner
          icon="phone-portrait-outline"
          message={`${formatCount(overLimitCount, 'item')} only on this device. The free plan syncs ${FREE_ITEM_LIMIT}.`}
          action={{
            label: 'Upgrade',
            onPress: () => navigation.navigate('Paywall', { reason: 'syncLimit' }),
          }}
        />
      )}
      {conflictCopyId !== undefined && (
        <Banner
          icon="git-compare-outline"
          message={`${formatCount(conflictCopies.length, 'edit')} from two devices to review`}
          action={{
            label: 'Compare',
            onPress: () => openDetail({ name: 'Conflict', params: { conflictCopyId } }),
          }}
        />
      )}
    </>
  );
}
