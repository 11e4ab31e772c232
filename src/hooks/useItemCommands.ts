import { useMemo } from 'react';

import { formatCount } from '../../common/text';
import { showError, showSnackbar } from '../stores/snackbarStore';
import { useDeviceActions } from './useDeviceActions';
import { useLibraryActions } from './useLibrary';

interface ItemCommands {
  deleteItems: (itemIds: string[]) => void;
  moveItems: (itemIds: string[], contextId: string | null) => void;
}

/** Writes that several screens offer, with their feedback. */
export function useItemCommands(): ItemCommands {
  const actions = useLibraryActions();
  const { vibrate } = useDeviceActions();
  return useMemo(
    () => ({
      deleteItems: (itemIds) =>
        actions.deleteItems(itemIds).then(() => {
          vibrate();
          showSnackbar(`${formatCount(itemIds.length, 'item')} moved to Trash`, {
            label: 'Undo',
            onPress: () => actions.restoreItems(itemIds).catch(showError),
          });
        }, showError),
      moveItems: (itemIds, contextId) =>
        actions.moveItems(itemIds, contextId).then(vibrate, showError),
    }),
    [actions, vibrate],
  );
}
