import type { ReactElement } from 'react';

import { Icon } from '../../ui/Icon';
import { TypeTile } from '../../ui/TypeTile';

const GUIDES = [
  {
    name: 'ChatGPT',
    type: 'chat',
    steps:
      'In Settings, open Data controls and choose Export data. Download the ZIP from the email that follows. If there are several parts, the first holds your chats.',
  },
  {
    name: 'Claude',
    type: 'chat',
    steps:
      'In Settings, open Privacy and choose Export data. If the email gives you a manifest file, download conversations-000.zip from the link inside it.',
  },
  {
    name: 'Gemini',
    type: 'chat',
    steps:
      'At takeout.google.com, select only My Activity, and within it only Gemini Apps. The product named Gemini does not include your chats.',
  },
  {
    name: 'Perplexity',
    type: 'chat',
    steps:
      'In All settings, open Account and choose Export my data. Import the ZIP that you receive.',
  },
  {
    name: 'Grok',
    type: 'chat',
    steps:
      'In Settings, open Data Controls and choose Download account data. Import the ZIP that you receive.',
  },
  {
    name: 'Browser bookmarks',
    type: 'bookmark',
    steps:
      'In the bookmark manager, choose Export. Safari saves a ZIP that can also hold passwords and payment cards: Carrel opens only the bookmarks.',
  },
  {
    name: 'OneTab',
    type: 'session',
    steps:
      'On the OneTab page choose Export URLs, copy the list, and paste it on this page. Each group becomes a session.',
  },
] as const;

export function ExportGuide(): ReactElement {
  return (
    <section>
      <h2 className="section-heading">How to get an export</h2>
      {GUIDES.map(({ name, type, steps }) => (
        <details key={name} className="disclosure export-guide" name="export-guide">
          <summary>
            <TypeTile type={type} />
            <span className="disclosure-label">{name}</span>
            <Icon name="chevron-down" />
          </summary>
          <p className="secondary-text">{steps}</p>
        </details>
      ))}
    </section>
  );
}
