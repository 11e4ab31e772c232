import { useMemo, useState, type ReactElement } from 'react';

import { formatCount } from '../../../../common/text';
import type { Library } from '../../../storage/library';
import type { OpenTab } from '../../../tabs/openTabs';
import type { SaveResult } from '../../../tabs/saveTabs';
import { createStatusLookup } from '../../../tabs/tabStatus';
import { Banner } from '../../../ui/Banner';
import { EmptyState } from '../../../ui/EmptyState';
import type { BrowserTabs } from '../useOpenTabs';
import { CloseTabsView } from './CloseTabsView';
import { SaveForm } from './SaveForm';
import { SiteAccessView } from './SiteAccessView';
import { UndoBanner } from './UndoBanner';
import { UnsyncedSaveView } from './UnsyncedSaveView';

export interface Save extends SaveResult {
  /** As they were when saved: a tab that navigates afterwards must not close. */
  tabs: OpenTab[];
}

interface SaveFlowProps {
  library: Library;
  browserTabs: BrowserTabs;
}

export function SaveFlow({ library, browserTabs }: SaveFlowProps): ReactElement {
  const [save, setSave] = useState<Save | null>(null);
  const [keptTabCount, setKeptTabCount] = useState(0);
  const getStatus = useMemo(
    () => createStatusLookup(library.tabSessions, library.outbox),
    [library.tabSessions, library.outbox],
  );

  function showTabs(count: number): void {
    setKeptTabCount(count);
    setSave(null);
  }

  if (save?.status === 'stored') {
    return (
      <CloseTabsView
        savedTabs={save.tabs}
        addedTabCount={save.addedTabCount}
        openTabs={browserTabs.tabs}
        getStatus={getStatus}
        onDone={showTabs}
      />
    );
  }
  if (save) return <UnsyncedSaveView status={save.status} onDone={() => showTabs(0)} />;

  const hasTabs = browserTabs.tabs.length > 0;
  if (!hasTabs && browserTabs.unreadableTabCount > 0 && !library.lastClose) {
    return <SiteAccessView />;
  }
  return (
    <>
      {library.lastClose && <UndoBanner closedTabCount={library.lastClose.tabs.length} />}
      {keptTabCount > 0 && (
        <Banner>
          {formatCount(keptTabCount, 'tab')} changed, so Carrel didn’t close{' '}
          {keptTabCount === 1 ? 'it' : 'them'}.
        </Banner>
      )}
      {hasTabs ? (
        <SaveForm
          library={library}
          browserTabs={browserTabs}
          getStatus={getStatus}
          onSaved={setSave}
        />
      ) : (
        <EmptyState
          icon="browsers-outline"
          title="No tabs to save"
          description="Open a web page and it will appear here. Private windows and the browser’s own pages are never saved."
        />
      )}
    </>
  );
}
