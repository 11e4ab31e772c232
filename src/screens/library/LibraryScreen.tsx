import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContextChip } from '../../components/ContextChip';
import { ContextPickerSheet } from '../../components/ContextPickerSheet';
import { ErrorState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListSkeleton } from '../../components/ListSkeleton';
import { TabScreen } from '../../components/TabScreen';
import { TypeChips } from '../../components/TypeChips';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useContexts } from '../../hooks/useContexts';
import { useItemCommands } from '../../hooks/useItemCommands';
import { NO_CONTEXT_ID, useItemIdsReader, useItems } from '../../hooks/useItems';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { setLibraryFilter, useLibraryFilterStore } from '../../stores/libraryFilterStore';
import { showError } from '../../stores/snackbarStore';
import { spacing } from '../../theme';
import { AddButton } from './AddButton';
import { LibraryGuide } from './LibraryGuide';
import { LibraryList } from './LibraryList';
import { LibraryNotices } from './LibraryNotices';
import { NoMatchingItems } from './NoMatchingItems';
import { SelectionBar } from './SelectionBar';

export function LibraryScreen(): ReactElement {
  const { type, contextId: chosenContextId } = useLibraryFilterStore();
  const { data: contexts = [] } = useContexts();
  // The chosen context may since have been deleted, or belong to another account.
  const context = contexts.find(({ id }) => id === chosenContextId);
  const isNoContextChosen = chosenContextId === NO_CONTEXT_ID && contexts.length > 0;
  const contextId = isNoContextChosen ? NO_CONTEXT_ID : (context?.id ?? null);
  const items = useItems({ type, contextId });
  const readItemIds = useItemIdsReader({ type, contextId });
  const { isFirstSyncComplete, failure } = useSyncStatus();
  const { deleteItems, moveItems } = useItemCommands();
  // Null unless the user is selecting items.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const [movingIds, setMovingIds] = useState<string[] | null>(null);

  const isSelecting = selectedIds !== null;
  const isFiltered = type !== null || contextId !== null;
  const isEmpty = items.data?.length === 0;
  const isLoading = items.isPending || (isEmpty && !isFirstSyncComplete && failure === null);
  const clearSelection = (): void => setSelectedIds(null);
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
    if (isEmpty)
      return isFiltered ? <NoMatchingItems type={type} contextId={contextId} /> : <LibraryGuide />;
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
          <IconButton icon="close" label="Cancel selection" onPress={clearSelection} />
        ) : (
          <>
            <ContextChip
              isFilter
              canFilterByNoContext
              contextId={contextId}
              onChange={(id) => setLibraryFilter({ contextId: id })}
            />
            {Boolean(items.data?.length) && (
              <IconButton
                icon="checkmark-circle-outline"
                label="Select items"
                onPress={() => setSelectedIds([])}
              />
            )}
          </>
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
      {isSelecting ? (
        <SelectionBar
          hasSelection={selectedIds.length > 0}
          onSelectAll={() => readItemIds().then(setSelectedIds, showError)}
          onMove={() => setMovingIds(selectedIds)}
          onDelete={() => {
            deleteItems(selectedIds);
            clearSelection();
          }}
        />
      ) : (
        <AddButton contextId={context?.id ?? null} />
      )}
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
