import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';

import type { TabSession } from '../../../../common/api/types';
import type { Library } from '../../../storage/library';
import type { OpenTab } from '../../../tabs/openTabs';
import { collectPageKeys } from '../../../tabs/pages';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Icon } from '../../../ui/Icon';
import { SessionCard } from './SessionCard';

const PAGE_SIZE = 30;

function filterSessions(tabSessions: TabSession[], query: string): TabSession[] {
  const terms = query.toLowerCase().split(/\s+/).filter(Boolean);
  if (terms.length === 0) return tabSessions;
  return tabSessions.filter(({ title, note, tabs }) => {
    const fields = [title, note, ...tabs.flatMap((tab) => [tab.title, tab.url])];
    const text = fields.join('\n').toLowerCase();
    return terms.every((term) => text.includes(term));
  });
}

interface RestoreViewProps {
  library: Library;
  openTabs: OpenTab[];
}

export function RestoreView({ library, openTabs }: RestoreViewProps): ReactElement {
  const [query, setQuery] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const deferredQuery = useDeferredValue(query);
  const tabSessions = useMemo(
    () => filterSessions(library.tabSessions, deferredQuery),
    [library.tabSessions, deferredQuery],
  );
  const openPageKeys = useMemo(() => collectPageKeys(openTabs), [openTabs]);

  if (library.tabSessions.length === 0) {
    return (
      <EmptyState
        icon="albums-outline"
        title="No sessions yet"
        description="Save your open tabs as a session, then restore them here or in any other browser."
      />
    );
  }
  return (
    <>
      <div className="search-field">
        <Icon name="search-outline" size={17} />
        <input
          type="search"
          className="text-field"
          aria-label="Find a session"
          placeholder="Find a session"
          dir="auto"
          value={query}
          onChange={(event) => setQuery(event.target.value)}
        />
      </div>
      {tabSessions.length === 0 ? (
        <EmptyState
          icon="search-outline"
          title="No matching session"
          description="Try a word from its name, its note or one of its tabs."
        />
      ) : (
        <div className="scroll-area stack">
          <ul className="stack" aria-label="Sessions">
            {tabSessions.slice(0, visibleCount).map((tabSession) => (
              <SessionCard
                key={tabSession.id}
                tabSession={tabSession}
                context={library.contexts.find(({ id }) => id === tabSession.contextId)}
                openPageKeys={openPageKeys}
              />
            ))}
          </ul>
          {tabSessions.length > visibleCount && (
            <Button variant="text" onClick={() => setVisibleCount(visibleCount + PAGE_SIZE)}>
              Show older sessions
            </Button>
          )}
        </div>
      )}
    </>
  );
}
