import type { ReactElement } from 'react';

import { formatCount } from '../../../common/text';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { ContextWithItemCount } from '../../database/contexts';
import { useLibraryActions } from '../../hooks/useLibrary';
import { showError } from '../../stores/snackbarStore';

interface DeleteContextSheetProps {
  context: ContextWithItemCount;
  onClose: () => void;
}

export function DeleteContextSheet({ context, onClose }: DeleteContextSheetProps): ReactElement {
  const actions = useLibraryActions();
  const title = `Delete “${context.name}”?`;

  function deleteContext(itemHandling: 'keepItems' | 'deleteItems'): void {
    actions.deleteContext(context.id, itemHandling).then(onClose, showError);
  }

  if (!context.isExcludedFromAi || context.itemCount === 0) {
    return (
      <ConfirmSheet
        title={title}
        message="Its items stay in your library, without a context."
        confirmLabel="Delete context"
        // Only the choice below makes an excluded context's items, in Trash too, available to AI.
        onConfirm={() => deleteContext(context.isExcludedFromAi ? 'deleteItems' : 'keepItems')}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label="Move its items to Trash"
            variant="destructive"
            onPress={() => deleteContext('deleteItems')}
          />
          <Button
            label="Keep them, available to AI"
            variant="outline"
            onPress={() => deleteContext('keepItems')}
          />
          <Button label="Cancel" variant="text" onPress={onClose} />
        </>
      }
    >
      <Text variant="secondary" color="textSecondary">
        This context keeps {formatCount(context.itemCount, 'item')} away from AI. Without it, they
        can be used in answers.
      </Text>
    </Sheet>
  );
}
