import type { ReactElement } from 'react';

import { SKIP_REASON_TEXTS } from '../../importers/messages';
import { countSkippedRecords, type SkipGroup } from '../../importers/skipReport';
import { Icon } from '../../ui/Icon';

interface SkipRowProps {
  group: SkipGroup;
}

function SkipRow({ group: { reason, count, labels } }: SkipRowProps): ReactElement {
  const unnamedCount = count - labels.length;
  return (
    <details className="disclosure skip-row">
      <summary>
        <span className="disclosure-label">{SKIP_REASON_TEXTS[reason]}</span>
        <span className="secondary-text">{count.toLocaleString('en-US')}</span>
        <Icon name="chevron-down" />
      </summary>
      <ul className="secondary-text">
        {labels.map((label, index) => (
          <li key={index} className="truncated">
            <bdi>{label}</bdi>
          </li>
        ))}
        {unnamedCount > 0 && (
          <li className="metadata">
            {unnamedCount.toLocaleString('en-US')} {labels.length > 0 ? 'more' : 'without a name'}
          </li>
        )}
      </ul>
    </details>
  );
}

interface ImportCountsProps {
  /** The label and count of the items that are, or will be, imported. */
  label: string;
  count: number;
  unchangedCount: number;
  skipped: SkipGroup[];
}

export function ImportCounts({
  label,
  count,
  unchangedCount,
  skipped,
}: ImportCountsProps): ReactElement {
  const counts = {
    [label]: count,
    Unchanged: unchangedCount,
    Skipped: countSkippedRecords(skipped),
  };
  return (
    <>
      <ul className="import-counts" aria-label="Counts">
        {Object.entries(counts).map(([name, value]) => (
          <li key={name}>
            <strong>{value.toLocaleString('en-US')}</strong>{' '}
            <span className="secondary-text">{name}</span>
          </li>
        ))}
      </ul>
      {skipped.length > 0 && (
        <div>
          <h3 className="section-heading">Why skipped</h3>
          {skipped
            .toSorted((a, b) => b.count - a.count)
            .map((group) => (
              <SkipRow key={group.reason} group={group} />
            ))}
        </div>
      )}
    </>
  );
}
