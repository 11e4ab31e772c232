import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemDetail } from '../database/types';
import { useItemCommands } from '../hooks/useItemCommands';
import { spacing } from '../theme';
import { getItemTitle } from '../utils/itemText';
import { ContextChip } from './ContextChip';
import { ItemNotices } from './ItemNotices';
import { Text } from './Text';

// A longer title would fill half of the screen.
const MAX_LARGE_TITLE_LENGTH = 70;

interface ItemHeaderProps {
  item: ItemDetail;
  /** Chips before the context, such as the site or the date. */
  children?: ReactNode;
}

/** The top of an item's content: its notices, title and chips. */
export function ItemHeader({ item, children }: ItemHeaderProps): ReactElement {
  const { moveItems } = useItemCommands();
  return (
    <View>
      <ItemNotices item={item} />
      <Text
        role="heading"
        variant={item.title.length > MAX_LARGE_TITLE_LENGTH ? 'subtitle' : 'title'}
        selectable
      >
        {getItemTitle(item)}
      </Text>
      <View style={styles.chips}>
        {children}
        <ContextChip
          contextId={item.contextId}
          onChange={(contextId) => moveItems([item.id], contextId)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
  },
});
