import type { ReactElement } from 'react';

import type { TabSession } from '../../../common/api/types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PageSummary } from '../../components/PageSummary';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useTabRestore } from '../../hooks/useTabRestore';

interface RestoreSheetProps {
  tabSession: TabSession;
  onClose: () => void;
}

export function RestoreSheet({ tabSession, onClose }: RestoreSheetProps): ReactElement | null {
  const { isLoading, remainingTabs, openTab, skipTab, restart } = useTabRestore(tabSession);
  const [nextTab] = remainingTabs;
  const tabCount = tabSession.tabs.length;
  const restoredCount = tabCount - remainingTabs.length;

  if (isLoading) return null;
  return (
    <Sheet
      title={nextTab ? 'Restore tabs' : 'Session restored'}
      onClose={onClose}
      footer={
        <>
          {nextTab ? (
            <>
              <Button
                label={`Open tab ${restoredCount + 1} of ${tabCount}`}
                variant="accent"
                icon="open-outline"
                onPress={() => openTab(nextTab)}
              />
              <Button label="Skip this tab" variant="outline" onPress={() => skipTab(nextTab)} />
            </>
          ) : (
            <Button label="Done" onPress={onClose} />
          )}
          {restoredCount > 0 && <Button label="Start again" variant="text" onPress={restart} />}
        </>
      }
    >
      <Text variant="secondary" color="textSecondary">
        {nextTab
          ? 'Each tab opens in your browser. Come back here for the next one.'
          : 'You have been through every tab in this session.'}
      </Text>
      <ProgressBar label="Tabs restored" value={restoredCount} maximum={tabCount} />
      {nextTab && (
        <Card>
          <PageSummary page={nextTab} />
        </Card>
      )}
      <Banner
        icon="extension-puzzle-outline"
        message="To open them all at once and skip those already open, use Restore in the Carrel browser extension."
      />
    </Sheet>
  );
}
