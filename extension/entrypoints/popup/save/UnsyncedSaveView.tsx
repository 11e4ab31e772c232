import type { ComponentProps, ReactElement } from 'react';

import { FREE_ITEM_LIMIT } from '../../../../common/limits';
import type { SaveStatus } from '../../../tabs/saveTabs';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';

type UnsyncedStatus = Exclude<SaveStatus, 'stored'>;

const EXPLANATIONS: Record<UnsyncedStatus, ComponentProps<typeof EmptyState>> = {
  queued: {
    icon: 'time-outline',
    title: 'Saved in this browser',
    description: 'It will sync when Carrel can be reached. Your tabs stay open until then.',
  },
  rejected: {
    icon: 'lock-closed-outline',
    title: 'Your free library is full',
    description: `The free plan syncs ${FREE_ITEM_LIMIT} items. Upgrade or delete some in the app, and this save will sync. Your tabs stay open.`,
  },
  invalid: {
    icon: 'alert-circle-outline',
    title: 'These tabs weren’t saved',
    description:
      'Carrel couldn’t accept this save, so your tabs stay open. Try saving fewer at once.',
  },
};

interface UnsyncedSaveViewProps {
  status: UnsyncedStatus;
  onDone: () => void;
}

export function UnsyncedSaveView({ status, onDone }: UnsyncedSaveViewProps): ReactElement {
  return (
    <>
      <EmptyState {...EXPLANATIONS[status]} />
      <Button variant="primary" autoFocus onClick={onDone}>
        Done
      </Button>
    </>
  );
}
