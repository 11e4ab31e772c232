import type { ReactElement } from 'react';
import { browser } from 'wxt/browser';

import { findConversation, SITE_READERS } from '../../../sites';
import type { Library } from '../../../storage/library';
import type { OpenTab } from '../../../tabs/openTabs';
import { Button } from '../../../ui/Button';
import { TypeTile } from '../../../ui/TypeTile';
import { ErrorBanner } from '../ErrorBanner';
import { useCommand } from '../useCommand';
import { CurrentChatCard } from './CurrentChatCard';
import { SiteRow } from './SiteRow';

async function openImportPage(): Promise<void> {
  await browser.tabs.create({ url: browser.runtime.getURL('/import.html') });
  // Firefox and Safari leave the popup open over the new tab.
  window.close();
}

interface ChatsViewProps {
  library: Library;
  activeTab: OpenTab | null;
}

export function ChatsView({ library, activeTab }: ChatsViewProps): ReactElement {
  const setSiteEnabled = useCommand('setSiteEnabled');
  const conversation = activeTab && findConversation(new URL(activeTab.url));

  return (
    <>
      {activeTab && conversation ? (
        <CurrentChatCard library={library} tab={activeTab} conversation={conversation} />
      ) : (
        <section className="card item-card" aria-label="This chat">
          <TypeTile type="chat" />
          <div className="row-text">
            <h2 className="card-title">No chat in this tab</h2>
            <p className="metadata">Open one on a site below to save it.</p>
          </div>
        </section>
      )}
      <ErrorBanner error={setSiteEnabled.error} />
      <div className="scroll-area">
        <h2 className="section-heading">Save chats automatically</h2>
        <ul>
          {Object.values(SITE_READERS).map(({ site }) => (
            <SiteRow key={site} site={site} library={library} onChange={setSiteEnabled.mutate} />
          ))}
        </ul>
      </div>
      <Button variant="outline" onClick={openImportPage}>
        Import my history
      </Button>
    </>
  );
}
