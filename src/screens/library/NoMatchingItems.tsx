import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { ItemType } from '../../../common/api/types';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NO_CONTEXT_ID } from '../../hooks/useItems';
import { useOpenDetail } from '../../navigation/detailNavigation';
import { setLibraryFilter } from '../../stores/libraryFilterStore';
import { ITEM_TYPE_NAMES } from '../../utils/itemText';

const HINTS: Record<ItemType, string> = {
  chat: 'The browser extension saves your AI chats as you work, and imports earlier ones.',
  session: 'Save your open tabs from the browser extension, or tap + and paste links.',
  bookmark: 'Share a page to Carrel from any app to bookmark it.',
  note: 'Tap + to write one. Notes work offline too.',
  voice: 'Tap + to record one. It is transcribed on this device.',
};

interface NoMatchingItemsProps {
  type: ItemType | null;
  contextId: string | null;
}

function describeEmptyList({ type, contextId }: NoMatchingItemsProps): {
  title: string;
  message: string;
} {
  if (contextId === NO_CONTEXT_ID) {
    return { title: 'Nothing left to sort', message: 'Items without a context appear here.' };
  }
  if (type === null) {
    return {
      title: 'Nothing here yet',
      message: 'Tap + to add to this context, or move items into it.',
    };
  }
  return { title: `No ${ITEM_TYPE_NAMES[type].toLowerCase()}s here yet`, message: HINTS[type] };
}

export function NoMatchingItems({ type, contextId }: NoMatchingItemsProps): ReactElement {
  const openDetail = useOpenDetail();
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState icon="funnel-outline" {...describeEmptyList({ type, contextId })}>
        {type === 'chat' && contextId === null && (
          <Button label="Connect your browser" onPress={() => openDetail({ name: 'Devices' })} />
        )}
        <Button
          label="Show everything"
          variant="outline"
          onPress={() => setLibraryFilter({ type: null, contextId: null })}
        />
      </EmptyState>
    </ScrollView>
  );
}
