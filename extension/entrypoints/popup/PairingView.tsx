import { useState, type FormEvent, type ReactElement } from 'react';

import { formatCount } from '../../../common/text';
import type { Library } from '../../storage/library';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { getErrorText } from '../../ui/errorText';
import { useCommand } from './useCommand';

interface PairingViewProps {
  /** Null if this browser has no account. */
  revokedLibrary: Library | null;
}

export function PairingView({ revokedLibrary }: PairingViewProps): ReactElement {
  const [code, setCode] = useState('');
  const pair = useCommand('pair');
  const queuedCount = revokedLibrary?.outbox.length ?? 0;

  function handleSubmit(event: FormEvent): void {
    event.preventDefault();
    pair.mutate({ code });
  }

  return (
    <main className="view">
      {revokedLibrary ? (
        <EmptyState
          icon="unlink-outline"
          title="This browser was disconnected"
          description="It no longer has access to your library. Connect it again to keep saving."
        />
      ) : (
        <EmptyState
          icon="link-outline"
          title="Connect this browser"
          description="Save AI chats, tabs and bookmarks to your private library."
        />
      )}
      {queuedCount > 0 && (
        <Banner icon="time-outline">
          {formatCount(queuedCount, 'save')} will sync when you reconnect{' '}
          {revokedLibrary?.account.email ?? 'the same account'}.
        </Banner>
      )}
      <ol className="steps">
        <li>Open Carrel on your phone or tablet.</li>
        <li>Go to Settings, then Browsers and devices.</li>
        <li>Get a pairing code and type it here.</li>
      </ol>
      <form className="actions" onSubmit={handleSubmit}>
        <input
          className="text-field code-field"
          aria-label="Pairing code"
          aria-invalid={pair.isError}
          placeholder="Pairing code"
          autoFocus
          autoCapitalize="characters"
          autoComplete="one-time-code"
          spellCheck={false}
          maxLength={20}
          value={code}
          onChange={(event) => setCode(event.target.value)}
        />
        {pair.isError && (
          <p className="metadata error-text" role="alert">
            {getErrorText(pair.error)}
          </p>
        )}
        <Button type="submit" variant="accent" disabled={!code.trim()} isBusy={pair.isPending}>
          Connect
        </Button>
      </form>
    </main>
  );
}
