import type { ReactElement } from 'react';

import type { OpenTab } from '../../../tabs/openTabs';
import type { TabStatus } from '../../../tabs/tabStatus';

const STATUS_TEXTS = {
  new: 'New',
  saved: 'Already saved',
  queued: 'Waiting to sync',
  rejected: 'Not synced',
};

interface TabStatusLabelProps {
  tab: OpenTab;
  status: TabStatus;
  onSaveSimilarTab: (request: { itemId: string; tab: OpenTab }) => void;
}

export function TabStatusLabel({
  tab,
  status,
  onSaveSimilarTab,
}: TabStatusLabelProps): ReactElement {
  if (status.kind === 'similar') {
    return (
      <button
        type="button"
        className="metadata tab-status"
        onClick={() => onSaveSimilarTab({ itemId: status.itemId, tab })}
      >
        <span>Similar page saved</span>
        <span className="accent-text">Save this one</span>
      </button>
    );
  }
  return (
    <span className={`metadata tab-status ${status.kind === 'new' ? 'accent-text' : ''}`}>
      {STATUS_TEXTS[status.kind]}
    </span>
  );
}
