import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Context } from '../../../common/api/types';
import { PagedList } from '../../components/PagedList';
import { SectionHeading } from '../../components/SectionHeading';
import type { ItemSummary } from '../../database/types';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { spacing } from '../../theme';
import { formatDay } from '../../utils/dates';
import { LibraryRow } from './LibraryRow';

interface LibraryListProps {
  items: ItemSummary[];
  contexts: Context[];
  /** Null unless the user is selecting items. */
  selectedIds: string[] | null;
  onSelectionChange: (itemIds: string[]) => void;
  onMove: (itemIds: string[]) => void;
  onEndReached: () => void;
}

/** A day heading or an item. */
type Row = string | ItemSummary;

function insertDayHeadings(items: ItemSummary[]): Row[] {
  let previousDay = '';
  return items.flatMap((item) => {
    const day = formatDay(item.listedAt);
    const rows = day === previousDay ? [item] : [day, item];
    previousDay = day;
    return rows;
  });
}

export function LibraryList({
  items,
  contexts,
  selectedIds,
  onSelectionChange,
  onMove,
  onEndReached,
}: LibraryListProps): ReactElement {
  const list = useRef<FlashListRef<Row>>(null);
  const { syncNow } = useSyncStatus();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const rows = useMemo(() => insertDayHeadings(items), [items]);
  useScrollToTop(list);

  async function refreshLibrary(): Promise<void> {
    setIsRefreshing(true);
    await syncNow();
    setIsRefreshing(false);
  }

  function toggleSelection(itemId: string): void {
    const otherIds = selectedIds?.filter((id) => id !== itemId) ?? [];
    onSelectionChange(selectedIds?.includes(itemId) ? otherIds : [...otherIds, itemId]);
  }

  return (
    <PagedList
      ref={list}
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <SectionHeading style={styles.heading}>{row}</SectionHeading>
        ) : (
          <LibraryRow
            item={row}
            context={contexts.find(({ id }) => id === row.contextId)}
            isChecked={selectedIds?.includes(row.id)}
            onToggle={() => toggleSelection(row.id)}
            onMove={() => onMove([row.id])}
          />
        )
      }
      // New items arrive at the top, where keeping the position would hide them.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={1.5}
      refreshing={isRefreshing}
      onRefresh={refreshLibrary}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll clear of the add button.
  content: { paddingHorizontal: spacing.lg, paddingBottom: 88 },
  heading: { paddingTop: spacing.md },
});
