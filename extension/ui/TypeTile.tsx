import type { ReactElement } from 'react';

import { Icon } from './Icon';

const TYPE_ICONS = {
  chat: 'chatbubbles-outline',
  session: 'albums-outline',
  bookmark: 'bookmark-outline',
} as const;

interface TypeTileProps {
  type: keyof typeof TYPE_ICONS;
}

export function TypeTile({ type }: TypeTileProps): ReactElement {
  return (
    <span className="tile" style={{ color: `var(--${type})` }}>
      <Icon name={TYPE_ICONS[type]} size={18} />
    </span>
  );
}
