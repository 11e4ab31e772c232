import type { ReactElement } from 'react';

import { getHostTint } from '../../../../common/colors';
import { getDisplayHost } from '../../../../common/url';
import { FAVICON_CACHE_URL } from '../../../config';
import { getFaviconSource } from '../../../tabs/favicons';
import type { OpenTab } from '../../../tabs/openTabs';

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
  return (
    <span
      aria-hidden
      className="tile favicon"
      data-letter={host.charAt(0).toUpperCase()}
      style={{ color: `var(--${getHostTint(host)})` }}
    />
  );
}
