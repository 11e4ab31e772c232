import { useState, type ReactElement } from 'react';

import type { OutboxState } from '../../../../common/sync/outbox';
import { formatCount } from '../../../../common/text';
import type { QueuedEntry } from '../../../storage/database';
import { Button } from '../../../ui/Button';

const STATE_TEXTS: Record<OutboxState, string> = {
  pending: 'Waiting to sync',
  sent: 'Waiting to sync',
  rejected: 'Not synced – upgrade',
  invalid: 'Too large, or not accepted',
};

function describeContent({ kind, tabUrls, bookmarkUrl }: QueuedEntry): string {
  if (kind === 'captureChat') return 'Chat';
  if (bookmarkUrl !== null) return 'Bookmark';
  return tabUrls.length > 0 ? formatCount(tabUrls.length, 'tab') : 'Edit';
}

interface OutboxRowProps {
  entry: QueuedEntry;
  onDiscard: () => void;
}

export function OutboxRow({ entry, onDiscard }: OutboxRowProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <li className="row">
      <div className="row-text">
        <span className="row-title truncated" dir="auto">
          {entry.title}
        </span>
        <span className={`metadata ${entry.state === 'invalid' ? 'error-text' : ''}`}>
          {isConfirming
            ? 'Discard this for good?'
            : `${describeContent(entry)} · ${STATE_TEXTS[entry.state]}`}
        </span>
      </div>
      {isConfirming && (
        <Button variant="link" onClick={onDiscard}>
          Yes, discard
        </Button>
      )}
      <Button variant="pill" onClick={() => setIsConfirming(!isConfirming)}>
        {isConfirming ? 'Keep' : 'Discard'}
      </Button>
    </li>
  );
}
