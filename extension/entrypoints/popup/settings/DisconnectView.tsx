import type { ReactElement } from 'react';

import { formatCount } from '../../../../common/text';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { ErrorBanner } from '../ErrorBanner';
import { useCommand } from '../useCommand';

interface DisconnectViewProps {
  queuedCount: number;
  onCancel: () => void;
}

export function DisconnectView({ queuedCount, onCancel }: DisconnectViewProps): ReactElement {
  const disconnect = useCommand('disconnect');
  const hasQueuedSaves = queuedCount > 0;

  return (
    <>
      <EmptyState
        icon="unlink-outline"
        title="Disconnect this browser?"
        description={
          hasQueuedSaves
            ? `This browser has ${formatCount(queuedCount, 'unsynced save')}. What you keep will sync when you connect the same account again.`
            : 'It will stop saving chats and tabs. Your library stays as it is.'
        }
      />
      <ErrorBanner error={disconnect.error} />
      <div className="actions">
        <Button
          variant="primary"
          disabled={disconnect.isPending}
          onClick={() => disconnect.mutate({ shouldKeepOutbox: true })}
        >
          {hasQueuedSaves ? 'Keep and disconnect' : 'Disconnect'}
        </Button>
        {hasQueuedSaves && (
          <Button
            variant="destructive"
            disabled={disconnect.isPending}
            onClick={() => disconnect.mutate({ shouldKeepOutbox: false })}
          >
            Discard and disconnect
          </Button>
        )}
        <Button variant="text" onClick={onCancel}>
          Cancel
        </Button>
      </div>
    </>
  );
}
