import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContextChip } from '../../components/ContextChip';
import { ContextPickerSheet } from '../../components/ContextPickerSheet';
import { ErrorState } from '../../components/EmptyState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { TabScreen } from '../../components/TabScreen';
import { TypeChips } from '../../components/TypeChips';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useContexts } from '../../hooks/useContexts';
import { useItemCommands } from '../../hooks/useItemCommands';
import { useItems } from '../../hooks/useItems';
import { useLayout } from '../../hooks/useLayout';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { setLibraryFilter, useLibraryFilterStore } from '../../stores/libraryFilterStore';
import { spacing } from '../../theme';
import { AddButton } from './AddButton';
import { LibraryGuide } from './LibraryGuide';
import { LibraryList } from './LibraryList';
import { LibraryNotices } from './LibraryNotices';
import { NoMatchingItems } from './NoMatchingItems';
import { SelectionActions } from './SelectionActions';

export function LibraryScreen(): ReactElement {
  const { hasSidebar } = useLayout();
  const { type, contextId: chosenContextId } = useLibraryFilterStore();
  const { data: contexts = [] } = useContexts();
  // The chosen context may since have been deleted, or belong to another account.
  const contextId = contexts.find(({ id }) => id === chosenContextId)?.id ?? null;
  const items = useItems({ type, contextId });
  const { isFirstSyncComplete, failure } = useSyncStatus();
  const { deleteItems, moveItems } = useItemCommands();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [movingIds, setMovingIds] = useState<string[] | null>(null);

  const isSelecting = selectedIds.length > 0;
  const isFiltered = type !== null || contextId !== null;
  const isEmpty = items.data?.length === 0;
  const isLoading = items.isPending || (isEmpty && !isFirstSyncComplete && failure === null);
  const clearSelection = (): void => setSelectedIds([]);
  const isFocused = useIsFocused();
  useBackHandler(clearSelection, isSelecting && isFocused);

  function renderContent(): ReactElement {
    if (items.error) return <ErrorState error={items.error} onRetry={items.refetch} />;
    if (isLoading) {
      return (
        <View style={styles.skeleton}>
          <ListSkeleton />
        </View>
      );
    }
    if (isEmpty) return isFiltered ? <NoMatchingItems type={type} /> : <LibraryGuide />;
    return (
      <LibraryList
        key={`${type}/${contextId}`}
        items={items.data ?? []}
        contexts={contexts}
        selectedIds={selectedIds}
        onSelectionChange={setSelectedIds}
        onMove={setMovingIds}
        onEndReached={() => items.hasNextPage && !items.isFetchingNextPage && items.fetchNextPage()}
      />
    );
  }

  return (
    <TabScreen
      title={isSelecting ? `${selectedIds.length} selected` : 'Library'}
      actions={
        isSelecting ? (
          <SelectionActions
            onMove={() => setMovingIds(selectedIds)}
            onDelete={() => {
              deleteItems(selectedIds);
              clearSelection();
            }}
            onCancel={clearSelection}
          />
        ) : (
          (!hasSidebar || contextId !== null) && (
            <ContextChip
              isFilter
              contextId={contextId}
              onChange={(id) => setLibraryFilter({ contextId: id })}
            />
          )
        )
      }
    >
      <View style={styles.filters}>
        {(isFiltered || !isEmpty) && (
          <TypeChips
            selectedType={type}
            onSelect={(newType) => setLibraryFilter({ type: newType })}
          />
        )}
        <LibraryNotices />
      </View>
      {renderContent()}
      {!isSelecting && <AddButton contextId={contextId} />}
      {movingIds && (
        <ContextPickerSheet
          onSelect={(targetId) => {
            moveItems(movingIds, targetId);
            clearSelection();
          }}
          onClose={() => setMovingIds(null)}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, gap: spacing.xs },
  skeleton: { flex: 1, paddingHorizontal: spacing.lg },
});
