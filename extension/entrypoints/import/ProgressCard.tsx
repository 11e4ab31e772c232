import type { ReactElement } from 'react';

import type { Scan } from '../../importers/scan';
import { Button } from '../../ui/Button';
import { FileSummary } from './FileSummary';

interface ProgressCardProps {
  files: File[];
  scan?: Scan;
  label: string;
  detail: string;
  fraction: number;
  isCancelling?: boolean;
  onCancel: () => void;
}

export function ProgressCard({
  files,
  scan,
  label,
  detail,
  fraction,
  isCancelling,
  onCancel,
}: ProgressCardProps): ReactElement {
  return (
    <section className="card import-card">
      <FileSummary files={files} scan={scan} />
      <div className="import-progress" aria-live="off">
        <div className="import-row">
          <h2>{label}</h2>
          <span className="secondary-text">{Math.floor(fraction * 100)}%</span>
        </div>
        <progress aria-label={label} value={fraction} />
        <p className="secondary-text">{detail}</p>
      </div>
      <div className="import-actions">
        <Button variant="outline" isBusy={isCancelling} onClick={onCancel}>
          Cancel
        </Button>
      </div>
    </section>
  );
}
