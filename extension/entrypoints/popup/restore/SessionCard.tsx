import { useMemo, type ReactElement } from 'react';

import type { Context, TabSession } from '../../../../common/api/types';
import { formatCount } from '../../../../common/text';
import { getPageKey } from '../../../../common/url';
import type { RestoreResult } from '../../../tabs/restoreTabs';
import { Button } from '../../../ui/Button';
import { getErrorText } from '../../../ui/errorText';
import { TypeTile } from '../../../ui/TypeTile';
import { formatTime } from '../formatTime';
import { useCommand } from '../useCommand';

function describeResult({ openedTabCount, skippedTabCount }: RestoreResult): string {
  if (openedTabCount === 0) return 'Every tab is already open';
  const openedText = `${formatCount(openedTabCount, 'tab')} opened`;
  return skippedTabCount > 0 ? `${openedText} · ${skippedTabCount} skipped` : openedText;
}

interface SessionCardProps {
  tabSession: TabSession;
  context: Context | undefined;
  openPageKeys: Set<string>;
}

export function SessionCard({ tabSession, context, openPageKeys }: SessionCardProps): ReactElement {
  const { id, title, note, tabs, createdAt } = tabSession;
  const restore = useCommand('restoreTabSession');
  const pageKeys = useMemo(() => tabs.map((tab) => getPageKey(tab.url)), [tabs]);
  const openTabCount = pageKeys.filter((pageKey) => openPageKeys.has(pageKey)).length;
  const detail = openTabCount > 0 ? `${openTabCount} already open` : formatTime(createdAt);

  let summary = `${formatCount(tabs.length, 'tab')} · ${detail}`;
  if (restore.isPending) summary = `Opening · ${openTabCount} of ${tabs.length}`;
  if (restore.isSuccess) summary = describeResult(restore.data);

  return (
    <li className="card item-card">
      <TypeTile type="session" />
      <div className="row-text">
        <h2 className="card-title truncated" dir="auto" title={note || title}>
          {title}
        </h2>
        <p className="metadata inline-row" role="status">
          {context && (
            <span
              className="context-dot"
              role="img"
              aria-label={context.name}
              title={context.name}
              style={{ background: context.colour }}
            />
          )}
          <span className="truncated">{summary}</span>
        </p>
        {restore.isError && (
          <p className="metadata error-text" role="alert">
            {getErrorText(restore.error)}
          </p>
        )}
      </div>
      <Button
        variant="pill"
        aria-label={`Restore ${title}`}
        isBusy={restore.isPending}
        onClick={() => restore.mutate({ itemId: id })}
      >
        Restore
      </Button>
    </li>
  );
}
