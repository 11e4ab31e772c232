import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';

interface SelectionActionsProps {
  onMove: () => void;
  onDelete: () => void;
  onCancel: () => void;
}

export function SelectionActions({
  onMove,
  onDelete,
  onCancel,
}: SelectionActionsProps): ReactElement {
  return (
    <>
      <IconButton icon="folder-outline" label="Move selected items" onPress={onMove} />
      <IconButton
        icon="trash-outline"
        label="Delete selected items"
        color="destructive"
        onPress={onDelete}
      />
      <IconButton icon="close" label="Cancel selection" onPress={onCancel} />
    </>
  );
}
