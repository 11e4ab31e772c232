import type { ReactElement } from 'react';

import { FREE_ITEM_LIMIT } from '../../../common/limits';
import type { Library } from '../../storage/library';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ContextSelect } from '../../ui/ContextSelect';
import { FileSummary, formatItemCount } from './FileSummary';
import { ImportCounts } from './ImportCounts';
import type { PreparedImport } from './useImport';

interface ReviewCardProps {
  prepared: PreparedImport;
  library: Library;
  contextId: string | null;
  onContextChange: (contextId: string | null) => void;
  onConfirm: () => void;
  onReset: () => void;
}

function getLimitText(capacity: number): string {
  const room =
    capacity === 0
      ? 'and yours is full'
      : `and yours has room for ${capacity}. Carrel takes the newest`;
  return `The free plan holds ${FREE_ITEM_LIMIT} items, ${room}. To add the rest, upgrade to Pro in the app and import this file again.`;
}

export function ReviewCard({
  prepared,
  library,
  contextId,
  onContextChange,
  onConfirm,
  onReset,
}: ReviewCardProps): ReactElement {
  const { files, scan, plan } = prepared;
  const selectedCount = plan.selectedItems.size;
  const hasSkipReason = (...reasons: string[]): boolean =>
    plan.skipped.some(({ reason }) => reasons.includes(reason));
  const isTextOmitted =
    !library.account.chatFullTextSync && scan.items.some(({ type }) => type === 'chat');

  return (
    <section className="card import-card">
      <FileSummary files={files} scan={scan} />
      <h2>{selectedCount === 0 ? 'Nothing to import' : 'Ready to import'}</h2>
      {library.syncFailure && (
        <Banner tone="error" icon="cloud-offline-outline">
          Carrel can’t be reached, so these counts may be out of date. Importing needs a connection.
        </Banner>
      )}
      {hasSkipReason('truncatedFile', 'damagedFile') && (
        <Banner tone="error">
          Part of this export is cut off or damaged. You can import what was read, and add the rest
          from a new download.
        </Banner>
      )}
      {hasSkipReason('overLimit') && <Banner>{getLimitText(plan.capacity)}</Banner>}
      {isTextOmitted && (
        <Banner icon="lock-closed-outline">
          “Sync full text of chats” is off, so only each chat’s title, site and link will be saved.
        </Banner>
      )}
      <ImportCounts
        label="To import"
        count={selectedCount}
        unchangedCount={plan.unchangedCount}
        skipped={plan.skipped}
      />
      {selectedCount > 0 && library.contexts.length > 0 && (
        <div className="import-row">
          <span>Add new items to a context</span>
          <ContextSelect
            contexts={library.contexts}
            contextId={contextId}
            onChange={onContextChange}
          />
        </div>
      )}
      <div className="import-actions">
        {selectedCount > 0 && (
          <Button variant="accent" onClick={onConfirm}>
            Import {formatItemCount(selectedCount, scan.items)}
          </Button>
        )}
        <Button variant="outline" onClick={onReset}>
          Choose another file
        </Button>
      </div>
    </section>
  );
}
