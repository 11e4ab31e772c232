import type { ReactElement } from 'react';

import { formatCount } from '../../../../common/text';
import type { OpenTab } from '../../../tabs/openTabs';
import type { TabStatus } from '../../../tabs/tabStatus';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { ErrorBanner } from '../ErrorBanner';
import { useCommand } from '../useCommand';
import { TabList } from './TabList';
import { TabStatusLabel } from './TabStatusLabel';
import { useTabSelection } from './useTabSelection';

interface CloseTabsViewProps {
  savedTabs: OpenTab[];
  addedTabCount: number;
  openTabs: OpenTab[];
  getStatus: (url: string) => TabStatus;
  onDone: (keptTabCount: number) => void;
}

export function CloseTabsView({
  savedTabs,
  addedTabCount,
  openTabs,
  getStatus,
  onDone,
}: CloseTabsViewProps): ReactElement {
  const closeTabs = useCommand('closeSavedTabs');
  const addSimilarTab = useCommand('addSimilarTab');
  const isStored = (tab: OpenTab): boolean => getStatus(tab.url).kind === 'saved';
  const selection = useTabSelection(savedTabs.filter(isStored), (tab) => !tab.isPinned);
  const unsavedTabCount = openTabs.filter((tab) => !isStored(tab)).length;

  function handleConfirm(): void {
    closeTabs.mutate(
      { tabs: selection.selectedTabs },
      { onSuccess: ({ keptTabCount }) => onDone(keptTabCount) },
    );
  }

  return (
    <>
      <div className="success-heading" role="status">
        <Icon name="checkmark-circle" size={40} />
        <h2>
          {addedTabCount > 0 ? `${formatCount(addedTabCount, 'tab')} saved` : 'No new tabs to add'}
        </h2>
        <p className="secondary-text">Close saved tabs? These will close:</p>
      </div>
      <TabList
        label="Tabs to close"
        tabs={savedTabs}
        selection={selection}
        isSelectable={isStored}
        renderStatus={(tab) =>
          isStored(tab) ? (
            tab.isPinned && <span className="metadata tab-status">Pinned</span>
          ) : (
            <TabStatusLabel
              tab={tab}
              status={getStatus(tab.url)}
              onSaveSimilarTab={addSimilarTab.mutate}
            />
          )
        }
      />
      {unsavedTabCount > 0 && !closeTabs.error && (
        <Banner>
          {unsavedTabCount === 1
            ? '1 tab was not saved and stays open.'
            : `${formatCount(unsavedTabCount, 'tab')} were not saved and stay open.`}
        </Banner>
      )}
      <ErrorBanner error={closeTabs.error ?? addSimilarTab.error} />
      <div className="actions">
        <Button
          variant="primary"
          disabled={selection.selectedTabs.length === 0}
          isBusy={closeTabs.isPending}
          onClick={handleConfirm}
        >
          Confirm
        </Button>
        <Button variant="text" disabled={closeTabs.isPending} onClick={() => onDone(0)}>
          Keep them open
        </Button>
      </div>
    </>
  );
}
