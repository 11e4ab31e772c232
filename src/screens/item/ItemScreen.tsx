import type { ReactElement } from 'react';

import { DetailScreen } from '../../components/DetailScreen';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { useItem } from '../../hooks/useItems';
import type { DetailParamList } from '../../navigation/routes';
import { BookmarkScreen } from '../bookmark/BookmarkScreen';
import { ChatScreen } from '../chat/ChatScreen';
import { NoteEditor } from '../note/NoteEditor';
import { SessionScreen } from '../session/SessionScreen';
import { VoiceNoteScreen } from '../voice/VoiceNoteScreen';

export function ItemScreen({ itemId, passage }: DetailParamList['Item']): ReactElement {
  const { data: item, error, refetch } = useItem(itemId);

  switch (item?.type) {
    case 'chat':
      return <ChatScreen item={item} passage={passage} />;
    case 'session':
      return <SessionScreen item={item} passage={passage} />;
    case 'bookmark':
      return <BookmarkScreen item={item} passage={passage} />;
    case 'note':
      return <NoteEditor itemId={itemId} note={item} passage={passage} />;
    case 'voice':
      return <VoiceNoteScreen item={item} passage={passage} />;
    case undefined:
      return (
        <DetailScreen>
          {error && <ErrorState error={error} onRetry={refetch} />}
          {item === null && (
            <EmptyState
              icon="help-outline"
              title="This item is not here"
              message="It was deleted for good, or it has not reached this device yet."
            />
          )}
        </DetailScreen>
      );
  }
}
