import { useState, type ReactElement } from 'react';

import type { Library } from '../../storage/library';
import { Icon } from '../../ui/Icon';
import { ChatsView } from './chats/ChatsView';
import { Header } from './Header';
import { RestoreView } from './restore/RestoreView';
import { SaveFlow } from './save/SaveFlow';
import { SettingsView } from './settings/SettingsView';
import { SyncBanner } from './SyncBanner';
import { SyncIndicator } from './SyncIndicator';
import { getSyncSummary } from './syncSummary';
import type { BrowserTabs } from './useOpenTabs';

const VIEW_NAMES = ['Save', 'Restore', 'Chats'] as const;

interface PairedPopupProps {
  library: Library;
  browserTabs: BrowserTabs;
}

export function PairedPopup({ library, browserTabs }: PairedPopupProps): ReactElement {
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('Save');
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  const syncSummary = getSyncSummary(library);

  return (
    <>
      <Header>
        <SyncIndicator summary={syncSummary} />
        <button
          type="button"
          className="icon-button"
          aria-label={isSettingsOpen ? 'Close settings' : 'Settings'}
          onClick={() => setIsSettingsOpen(!isSettingsOpen)}
        >
          <Icon name={isSettingsOpen ? 'close-outline' : 'settings-outline'} size={20} />
        </button>
      </Header>
      {isSettingsOpen && <SettingsView library={library} />}
      <div className="view-tabs" role="tablist" hidden={isSettingsOpen}>
        {VIEW_NAMES.map((name) => (
          <button
            key={name}
            type="button"
            role="tab"
            aria-selected={name === viewName}
            onClick={() => setViewName(name)}
          >
            {name}
          </button>
        ))}
      </div>
      <main className="view" hidden={isSettingsOpen}>
        <SyncBanner
          summary={syncSummary}
          queuedCount={library.outbox.length}
          onShowOutbox={() => setIsSettingsOpen(true)}
        />
        {/* It stays mounted, to keep a typed note and the selection. */}
        <div className="panel" hidden={viewName !== 'Save'}>
          <SaveFlow library={library} browserTabs={browserTabs} />
        </div>
        {viewName === 'Restore' && <RestoreView library={library} openTabs={browserTabs.tabs} />}
        {viewName === 'Chats' && <ChatsView library={library} activeTab={browserTabs.activeTab} />}
      </main>
    </>
  );
}
