import type { ReactElement } from 'react';

import { useItem } from '../../hooks/useItems';
import type { DetailParamList } from '../../navigation/routes';
import { NoteEditor } from './NoteEditor';

export function NewNoteScreen({
  itemId,
  contextId,
}: DetailParamList['NewNote']): ReactElement | null {
  const { data: item, isPending } = useItem(itemId);
  if (isPending) return null;
  return (
    <NoteEditor
      itemId={itemId}
      note={item?.type === 'note' ? item : null}
      initialContextId={contextId}
    />
  );
}
