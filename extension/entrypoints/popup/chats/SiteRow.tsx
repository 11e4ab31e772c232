import type { ReactElement } from 'react';

import type { ChatSite } from '../../../../common/api/types';
import { CHAT_SITE_NAMES } from '../../../../common/chatSites';
import type { Library } from '../../../storage/library';

interface SiteRowProps {
  site: ChatSite;
  library: Library;
  onChange: (request: { site: ChatSite; isEnabled: boolean }) => void;
}

export function SiteRow({ site, library, onChange }: SiteRowProps): ReactElement {
  const isEnabled = !library.disabledSites.includes(site);
  const hasFailure = isEnabled && library.captureFailures[site] !== undefined;
  const chatCount = library.chats.filter((chat) => chat.site === site && !chat.deletedAt).length;

  function getSummary(): string {
    if (!isEnabled) return 'Off';
    if (hasFailure) return 'Could not read the last chat';
    return chatCount > 0 ? `${chatCount.toLocaleString('en-US')} saved` : 'None yet';
  }

  return (
    <li className="row">
      <label>
        <span className="row-text">
          <span className="row-title">{CHAT_SITE_NAMES[site]}</span>
          <span className={`metadata ${hasFailure ? 'error-text' : ''}`}>{getSummary()}</span>
        </span>
        <input
          type="checkbox"
          role="switch"
          className="switch"
          checked={isEnabled}
          onChange={(event) => onChange({ site, isEnabled: event.target.checked })}
        />
      </label>
    </li>
  );
}
