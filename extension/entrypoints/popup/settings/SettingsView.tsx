import { useState, type ReactElement } from 'react';

import type { Account } from '../../../../common/api/types';
import { FREE_ITEM_LIMIT } from '../../../../common/limits';
import { formatCount } from '../../../../common/text';
import type { Library } from '../../../storage/library';
import { Button } from '../../../ui/Button';
import { ErrorBanner } from '../ErrorBanner';
import { useCommand } from '../useCommand';
import { DisconnectView } from './DisconnectView';
import { OutboxRow } from './OutboxRow';

function describePlan({ plan, itemCount }: Account): string {
  return plan === 'pro'
    ? `Pro · ${formatCount(itemCount, 'item')}`
    : `Free · ${itemCount} of ${FREE_ITEM_LIMIT} items`;
}

function describeBackup({ plan, weeklyBackup }: Account): string {
  if (plan !== 'pro') return 'Needs Pro';
  return weeklyBackup ? 'On' : 'Off';
}

interface SettingsViewProps {
  library: Library;
}

export function SettingsView({ library: { account, outbox } }: SettingsViewProps): ReactElement {
  const [isDisconnecting, setIsDisconnecting] = useState(false);
  const syncNow = useCommand('syncNow');
  const discardEntry = useCommand('discardEntry');

  if (isDisconnecting) {
    return (
      <main className="view">
        <DisconnectView queuedCount={outbox.length} onCancel={() => setIsDisconnecting(false)} />
      </main>
    );
  }
  return (
    <main className="view">
      <div className="card row-text">
        <h2 className="card-title truncated">{account.email ?? 'Apple account'}</h2>
        <p className="metadata">{describePlan(account)}</p>
      </div>
      <div className="scroll-area">
        <div className="list-toolbar">
          <h2 className="section-heading">Waiting to sync</h2>
          <Button
            variant="link"
            isBusy={syncNow.isPending}
            onClick={() => syncNow.mutate(undefined)}
          >
            Sync now
          </Button>
        </div>
        {outbox.length === 0 ? (
          <p className="row secondary-text">Everything from this browser is synced.</p>
        ) : (
          <ul aria-label="Waiting to sync">
            {outbox.map((entry) => (
              <OutboxRow
                key={entry.mutationId}
                entry={entry}
                onDiscard={() => discardEntry.mutate({ mutationId: entry.mutationId })}
              />
            ))}
          </ul>
        )}
        <h2 className="section-heading later-section">Change these in the app</h2>
        <dl>
          <div className="row">
            <dt className="row-text row-title">Sync full text of chats</dt>
            <dd className="secondary-text">{account.chatFullTextSync ? 'On' : 'Off'}</dd>
          </div>
          <div className="row">
            <dt className="row-text row-title">Weekly backup</dt>
            <dd className="secondary-text">{describeBackup(account)}</dd>
          </div>
        </dl>
      </div>
      <ErrorBanner error={discardEntry.error} />
      <Button variant="destructive" onClick={() => setIsDisconnecting(true)}>
        Disconnect this browser
      </Button>
    </main>
  );
}
