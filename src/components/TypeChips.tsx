import type { ReactElement } from 'react';

import type { ItemType } from '../../common/api/types';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

const CHOICES: { label: string; type: ItemType | null }[] = [
  { label: 'All', type: null },
  { label: 'Chats', type: 'chat' },
  { label: 'Sessions', type: 'session' },
  { label: 'Bookmarks', type: 'bookmark' },
  { label: 'Notes', type: 'note' },
  { label: 'Voice', type: 'voice' },
];

interface TypeChipsProps {
  selectedType: ItemType | null;
  onSelect: (type: ItemType | null) => void;
}

export function TypeChips({ selectedType, onSelect }: TypeChipsProps): ReactElement {
  return (
    <ChipRow label="Item type">
      {CHOICES.map(({ label, type }) => (
        <Chip
          key={label}
          label={label}
          isSelected={type === selectedType}
          onPress={() => onSelect(type)}
        />
      ))}
    </ChipRow>
  );
}
