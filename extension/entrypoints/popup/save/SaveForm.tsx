import { useMemo, useState, type FormEvent, type ReactElement } from 'react';

import { MAX_SESSION_NOTE_LENGTH } from '../../../../common/limits';
import { formatCount } from '../../../../common/text';
import type { Library } from '../../../storage/library';
import { findLastSession } from '../../../tabs/lastSession';
import type { SaveResult } from '../../../tabs/saveTabs';
import type { TabStatus } from '../../../tabs/tabStatus';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ContextSelect } from '../../../ui/ContextSelect';
import { ErrorBanner } from '../ErrorBanner';
import { formatTime } from '../formatTime';
import { useCommand } from '../useCommand';
import type { BrowserTabs } from '../useOpenTabs';
import { BookmarkButton } from './BookmarkButton';
import type { Save } from './SaveFlow';
import { TabList } from './TabList';
import { TabStatusLabel } from './TabStatusLabel';
import { useTabSelection } from './useTabSelection';

interface SaveFormProps {
  library: Library;
  browserTabs: BrowserTabs;
  getStatus: (url: string) => TabStatus;
  onSaved: (save: Save) => void;
}

export function SaveForm({
  library,
  browserTabs,
  getStatus,
  onSaved,
}: SaveFormProps): ReactElement {
  const { tabs, activeTab, unreadableTabCount } = browserTabs;
  const [note, setNote] = useState('');
  const [contextId, setContextId] = useState<string | null>(null);
  const selection = useTabSelection(tabs, () => true);
  const createSession = useCommand('createTabSession');
  const addNewTabs = useCommand('addNewTabs');
  const addSimilarTab = useCommand('addSimilarTab');
  const createBookmark = useCommand('createBookmark');

  const statusKinds = useMemo(() => tabs.map((tab) => getStatus(tab.url).kind), [tabs, getStatus]);
  const lastSession = useMemo(
    () => findLastSession(library.tabSessions, library.queuedMutations),
    [library.tabSessions, library.queuedMutations],
  );
  const request = { tabs: selection.selectedTabs, note, contextId };
  const callbacks = {
    onSuccess: (result: SaveResult) => onSaved({ ...result, tabs: request.tabs }),
  };
  const isSaving = createSession.isPending || addNewTabs.isPending;
  const canSave = request.tabs.length > 0 && !isSaving;

  function handleSubmit(event: FormEvent): void {
    event.preventDefault();
    createSession.mutate(request, callbacks);
  }

  return (
    <>
      {unreadableTabCount > 0 && (
        <Banner icon="eye-off-outline">
          Carrel can’t see {formatCount(unreadableTabCount, 'tab')}. To save every website, allow
          All Websites in Safari’s extension settings.
        </Banner>
      )}
      {statusKinds.every((kind) => kind === 'saved') && !isSaving && (
        <Banner
          tone="success"
          action={
            <Button
              variant="link"
              onClick={() => onSaved({ status: 'stored', addedTabCount: tabs.length, tabs })}
            >
              Close saved tabs
            </Button>
          }
        >
          Every tab is saved
        </Banner>
      )}
      <div className="list-toolbar">
        <label>
          <input
            type="checkbox"
            className="checkbox"
            aria-label="Select all tabs"
            checked={request.tabs.length === tabs.length}
            onChange={(event) => selection.setSelected(tabs, event.target.checked)}
          />
          {formatCount(tabs.length, 'open tab')} ·{' '}
          {statusKinds.filter((kind) => kind === 'new').length} new
        </label>
        {activeTab && (
          <BookmarkButton
            tab={activeTab}
            library={library}
            isBusy={createBookmark.isPending}
            onBookmark={() => createBookmark.mutate({ tab: activeTab, note, contextId })}
          />
        )}
      </div>
      <TabList
        label="Open tabs"
        tabs={tabs}
        selection={selection}
        renderStatus={(tab) => (
          <TabStatusLabel
            tab={tab}
            status={getStatus(tab.url)}
            onSaveSimilarTab={addSimilarTab.mutate}
          />
        )}
      />
      <ErrorBanner
        error={
          createSession.error ?? addNewTabs.error ?? addSimilarTab.error ?? createBookmark.error
        }
      />
      <form className="actions" onSubmit={handleSubmit}>
        <div className="field-row">
          <input
            className="text-field"
            aria-label="Note"
            placeholder="Add a note"
            dir="auto"
            maxLength={MAX_SESSION_NOTE_LENGTH}
            value={note}
            onChange={(event) => setNote(event.target.value)}
          />
          {library.contexts.length > 0 && (
            <ContextSelect
              contexts={library.contexts}
              contextId={contextId}
              onChange={setContextId}
            />
          )}
        </div>
        <Button type="submit" variant="accent" disabled={!canSave} isBusy={createSession.isPending}>
          New session
        </Button>
        {lastSession && !createSession.isPending && (
          <>
            <Button
              variant="outline"
              disabled={!canSave}
              isBusy={addNewTabs.isPending}
              onClick={() => addNewTabs.mutate({ ...request, itemId: lastSession.id }, callbacks)}
            >
              Add new tabs to last session
            </Button>
            <p className="metadata caption">
              <span className="truncated">
                Last session: <bdi>{lastSession.title}</bdi>
              </span>
              <span>· {formatTime(lastSession.createdAt)}</span>
            </p>
          </>
        )}
      </form>
    </>
  );
}
