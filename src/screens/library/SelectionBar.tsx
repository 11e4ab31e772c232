import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { createThemedStyles, spacing } from '../../theme';

interface SelectionBarProps {
  hasSelection: boolean;
  onSelectAll: () => void;
  onMove: () => void;
  onDelete: () => void;
}

export function SelectionBar({
  hasSelection,
  onSelectAll,
  onMove,
  onDelete,
}: SelectionBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Chip label="Select all" onPress={onSelectAll} />
      {hasSelection && (
        <View style={styles.actions}>
          <Chip
            label="Delete"
            accessibilityLabel="Delete selected items"
            icon="trash-outline"
            iconColor="destructive"
            onPress={onDelete}
          />
          <Chip
            label="Move"
            accessibilityLabel="Move selected items"
            icon="folder-outline"
            isPrimary
            onPress={onMove}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
}));
