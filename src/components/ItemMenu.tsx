import { useState, type ReactElement } from 'react';

import type { ItemDetail } from '../database/types';
import { useCanUseAi } from '../hooks/useCanUseAi';
import { useItemCommands } from '../hooks/useItemCommands';
import { useLibraryActions } from '../hooks/useLibrary';
import { useAskAboutItem, useGoBack } from '../navigation/detailNavigation';
import { getItemTitle } from '../utils/itemText';
import { titleSchema } from '../utils/validation';
import { ContextPickerSheet } from './ContextPickerSheet';
import { EditTextSheet } from './EditTextSheet';
import { IconButton } from './IconButton';
import { MenuSheet, type MenuOption } from './MenuSheet';

interface ItemMenuProps {
  item: ItemDetail;
  /** Listed before the options that every item has. */
  options?: MenuOption[];
  onOpen?: () => void;
}

/** The "more" button of an item's screen, with its sheets. */
export function ItemMenu({ item, options = [], onOpen }: ItemMenuProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'move' | null>(null);
  const { updateItem } = useLibraryActions();
  const { deleteItems, moveItems } = useItemCommands();
  const goBack = useGoBack();
  const closeSheet = (): void => setOpenSheet(null);
  const canUseAi = useCanUseAi(item);
  const askAboutItem = useAskAboutItem();

  const askOption: MenuOption = {
    label: 'Ask about this',
    icon: 'sparkles-outline',
    onPress: () => askAboutItem(item.id),
  };
  const deleteOption: MenuOption = {
    label: 'Delete',
    icon: 'trash-outline',
    isDestructive: true,
    onPress() {
      goBack();
      deleteItems([item.id]);
    },
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More"
        onPress={() => {
          onOpen?.();
          setOpenSheet('menu');
        }}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={getItemTitle(item)}
          onClose={closeSheet}
          options={[
            ...options,
            ...(canUseAi ? [askOption] : []),
            { label: 'Rename', icon: 'pencil-outline', onPress: () => setOpenSheet('rename') },
            {
              label: 'Move to a context',
              icon: 'folder-outline',
              onPress: () => setOpenSheet('move'),
            },
            ...(item.deletedAt === null ? [deleteOption] : []),
          ]}
        />
      )}
      {openSheet === 'rename' && (
        <EditTextSheet
          title="Rename"
          label="Title"
          initialText={item.title}
          schema={titleSchema}
          onSave={(title, baseTitle) => updateItem(item.id, { title }, { title: baseTitle })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'move' && (
        <ContextPickerSheet
          selectedId={item.contextId}
          onSelect={(contextId) => moveItems([item.id], contextId)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
