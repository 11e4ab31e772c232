import type { ReactElement } from 'react';

import { getDisplayHost } from '../../../../common/url';
import { FAVICON_CACHE_URL } from '../../../config';
import { getFaviconSource } from '../../../tabs/favicons';
import type { OpenTab } from '../../../tabs/openTabs';

const LETTER_COLORS = ['session', 'voice', 'bookmark', 'note', 'chat'];

interface FaviconProps {
  tab: OpenTab;
}

export function Favicon({ tab }: FaviconProps): ReactElement {
  const source = getFaviconSource(tab, FAVICON_CACHE_URL);
  if (source) {
    return (
      <span className="tile favicon secondary-text">
        <img src={source} alt="" width={16} height={16} />
      </span>
    );
  }
  const host = getDisplayHost(tab.url);
  const color = LETTER_COLORS[(host.charCodeAt(0) + host.length) % LETTER_COLORS.length];
  return (
    <span
      aria-hidden
      className="tile favicon"
      data-letter={host.charAt(0).toUpperCase()}
      style={{ color: `var(--${color})` }}
    />
  );
}
