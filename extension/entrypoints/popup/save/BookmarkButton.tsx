import type { ReactElement } from 'react';

import { isSamePage, normalizeUrl } from '../../../../common/url';
import type { Library } from '../../../storage/library';
import type { OpenTab } from '../../../tabs/openTabs';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';

interface BookmarkButtonProps {
  tab: OpenTab;
  library: Library;
  isBusy: boolean;
  onBookmark: () => void;
}

export function BookmarkButton({
  tab,
  library,
  isBusy,
  onBookmark,
}: BookmarkButtonProps): ReactElement {
  const normUrl = normalizeUrl(tab.url);
  const isStored = library.bookmarks.some(
    (bookmark) =>
      !bookmark.deletedAt && bookmark.normUrl === normUrl && isSamePage(bookmark.url, tab.url),
  );
  const isQueued = library.outbox.some(
    ({ bookmarkUrl }) => bookmarkUrl !== null && isSamePage(bookmarkUrl, tab.url),
  );

  if (isStored || (isQueued && !isBusy)) {
    return (
      <span className="inline-row" role="status">
        <Icon name={isStored ? 'bookmark' : 'time-outline'} size={13} />
        {isStored ? 'Bookmarked' : 'Bookmark waiting'}
      </span>
    );
  }
  return (
    <Button variant="link" isBusy={isBusy} onClick={onBookmark}>
      Bookmark this page
    </Button>
  );
}
