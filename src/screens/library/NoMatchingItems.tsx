import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { ItemType } from '../../../common/api/types';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { setLibraryFilter } from '../../stores/libraryFilterStore';
import { ITEM_TYPE_NAMES } from '../../utils/itemText';

const HINTS: Record<ItemType, string> = {
  chat: 'Connect your browser in Settings, and your AI chats are saved as you work.',
  session: 'Save your open tabs from the browser extension, or tap + and paste links.',
  bookmark: 'Share a page to Carrel from any app to bookmark it.',
  note: 'Tap + to write one. Notes work offline too.',
  voice: 'Tap + to record one. It is transcribed on this device.',
};

export function NoMatchingItems({ type }: { type: ItemType | null }): ReactElement {
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState
        icon="funnel-outline"
        title={type ? `No ${ITEM_TYPE_NAMES[type].toLowerCase()}s here yet` : 'Nothing here yet'}
        message={type ? HINTS[type] : 'Tap + to add to this context, or move items into it.'}
      >
        <Button
          label="Show everything"
          variant="outline"
          onPress={() => setLibraryFilter({ type: null, contextId: null })}
        />
      </EmptyState>
    </ScrollView>
  );
}
