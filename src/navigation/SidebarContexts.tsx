import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ContextDot } from '../components/ContextDot';
import { SectionHeading } from '../components/SectionHeading';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useContextsWithItemCounts } from '../hooks/useContexts';
import { setLibraryFilter, useLibraryFilterStore } from '../stores/libraryFilterStore';
import { createThemedStyles, radii, sizes, spacing } from '../theme';

/** Filters the Library by a context. Pressing the current one again shows every context. */
export function SidebarContexts({ onSelect }: { onSelect: () => void }): ReactElement | null {
  const styles = useStyles();
  const { data: contexts = [] } = useContextsWithItemCounts();
  const selectedId = useLibraryFilterStore((filter) => filter.contextId);

  if (contexts.length === 0) return null;
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <SectionHeading>Contexts</SectionHeading>
      </View>
      {contexts.map(({ id, name, colour, itemCount }) => (
        <Touchable
          key={id}
          role="checkbox"
          aria-checked={id === selectedId}
          onPress={() => {
            setLibraryFilter({ contextId: id === selectedId ? null : id });
            onSelect();
          }}
          style={[styles.row, id === selectedId && styles.selectedRow]}
        >
          <ContextDot colour={colour} />
          <Text variant="secondary" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="metadata" color="textTertiary">
            {itemCount}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { marginTop: spacing.sm },
  heading: { paddingHorizontal: spacing.md },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingLeft: 20,
    paddingRight: spacing.md,
    borderRadius: radii.tile,
  },
  selectedRow: { backgroundColor: colors.inset },
  name: { flex: 1 },
}));
