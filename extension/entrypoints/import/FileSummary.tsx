import type { ReactElement } from 'react';

import { formatCount } from '../../../common/text';
import { FORMAT_NAMES } from '../../importers/messages';
import type { ItemSummary, Scan } from '../../importers/scan';
import { Icon } from '../../ui/Icon';
import { TypeTile } from '../../ui/TypeTile';
import { formatFileNames } from './useImport';

interface FileSummaryProps {
  files: File[];
  /** Absent while the files are being read. */
  scan?: Scan;
}

/** Formats "12 chats", or "12 items" if items have several types. */
export function formatItemCount(count: number, items: ItemSummary[]): string {
  const type = items[0]?.type;
  return formatCount(count, type && items.every((item) => item.type === type) ? type : 'item');
}

function formatSize(files: File[]): string {
  const kilobytes = files.reduce((sum, { size }) => sum + size, 0) / 1024;
  return kilobytes < 1024
    ? `${Math.ceil(kilobytes)} KB`
    : `${Math.round(kilobytes / 1024).toLocaleString('en-US')} MB`;
}

export function FileSummary({ files, scan }: FileSummaryProps): ReactElement {
  const type = scan?.items[0]?.type;
  const details = [
    ...(scan?.formats ?? []).map((format) => FORMAT_NAMES[format]),
    formatSize(files),
  ];
  return (
    <div className="file-summary">
      {type ? (
        <TypeTile type={type} />
      ) : (
        <span className="tile secondary-text">
          <Icon name="document-outline" size={18} />
        </span>
      )}
      <div>
        <p className="file-name truncated" dir="auto">
          {formatFileNames(files)}
        </p>
        <p className="metadata">{details.join(' · ')}</p>
      </div>
    </div>
  );
}
