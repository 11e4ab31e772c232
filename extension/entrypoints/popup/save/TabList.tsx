import { useVirtualizer } from '@tanstack/react-virtual';
import { useRef, type ReactElement, type ReactNode } from 'react';

import { formatDisplayUrl } from '../../../../common/url';
import type { OpenTab } from '../../../tabs/openTabs';
import { Favicon } from './Favicon';
import type { TabSelection } from './useTabSelection';

const ROW_HEIGHT = 46;

interface TabListProps {
  label: string;
  tabs: OpenTab[];
  selection: TabSelection;
  /** A tab that cannot be selected keeps its row, with the checkbox disabled. */
  isSelectable?: (tab: OpenTab) => boolean;
  renderStatus: (tab: OpenTab) => ReactNode;
}

export function TabList({
  label,
  tabs,
  selection,
  isSelectable = () => true,
  renderStatus,
}: TabListProps): ReactElement {
  const scrollElementRef = useRef<HTMLDivElement>(null);
  // eslint-disable-next-line react-hooks/incompatible-library -- The extension is built without React Compiler.
  const virtualizer = useVirtualizer({
    count: tabs.length,
    getScrollElement: () => scrollElementRef.current,
    estimateSize: () => ROW_HEIGHT,
    overscan: 6,
  });

  return (
    <div className="scroll-area tab-list" ref={scrollElementRef}>
      <ul aria-label={label} style={{ height: virtualizer.getTotalSize() }}>
        {virtualizer.getVirtualItems().map(({ index, start, size }) => {
          const tab = tabs[index];
          if (!tab) return null;
          const displayUrl = formatDisplayUrl(tab.url);
          return (
            <li
              key={tab.id}
              className="row"
              aria-posinset={index + 1}
              aria-setsize={tabs.length}
              style={{ top: start, height: size }}
            >
              <label title={tab.url}>
                <input
                  type="checkbox"
                  className="checkbox"
                  checked={isSelectable(tab) && selection.isSelected(tab)}
                  disabled={!isSelectable(tab)}
                  onChange={(event) => selection.setSelected([tab], event.target.checked)}
                />
                <Favicon tab={tab} />
                <span className="row-text">
                  <span className="row-title truncated" dir="auto">
                    {tab.title || displayUrl}
                  </span>
                  <span className="metadata truncated">{displayUrl}</span>
                </span>
              </label>
              {renderStatus(tab)}
            </li>
          );
        })}
      </ul>
    </div>
  );
}
