import { addDays, differenceInDays } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TRASH_RETENTION_DAYS } from '../../../common/limits';
import { formatCount } from '../../../common/text';
import { Chip } from '../../components/Chip';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DetailScreen } from '../../components/DetailScreen';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { ItemCard } from '../../components/ItemCard';
import { ListSkeleton } from '../../components/ListSkeleton';
import { MenuSheet } from '../../components/MenuSheet';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import type { ItemSummary } from '../../database/types';
import { useContexts } from '../../hooks/useContexts';
import { useTrash } from '../../hooks/useItems';
import { useLibraryActions } from '../../hooks/useLibrary';
import { useOpenDetail } from '../../navigation/detailNavigation';
import { showError, showSnackbar } from '../../stores/snackbarStore';
import { spacing } from '../../theme';
import { getItemTitle } from '../../utils/itemText';

type OpenSheet = { kind: 'menu' | 'purge'; item: ItemSummary } | { kind: 'empty' };

function formatDaysLeft(deletedAt: string | null): string {
  const purgeTime = addDays(deletedAt ?? Date.now(), TRASH_RETENTION_DAYS);
  const dayCount = Math.min(differenceInDays(purgeTime, Date.now()) + 1, TRASH_RETENTION_DAYS);
  return `${formatCount(Math.max(dayCount, 1), 'day')} left`;
}

export function TrashScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const trash = useTrash();
  const { data: contexts } = useContexts();
  const actions = useLibraryActions();
  const openDetail = useOpenDetail();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const hasItems = Boolean(trash.data?.length);

  return (
    <DetailScreen
      actions={
        hasItems && (
          <View style={styles.emptyButton}>
            <Chip label="Empty Trash" onPress={() => setOpenSheet({ kind: 'empty' })} />
          </View>
        )
      }
    >
      <View style={styles.header}>
        <Text role="heading" variant="title">
          Trash
        </Text>
        {hasItems && (
          <Text variant="secondary" color="textSecondary">
            Items are deleted for good after {TRASH_RETENTION_DAYS} days.
          </Text>
        )}
        <OfflineBanner />
      </View>
      {trash.isPending && (
        <View style={[styles.content, styles.fill]}>
          <ListSkeleton />
        </View>
      )}
      {trash.error && <ErrorState error={trash.error} onRetry={trash.refetch} />}
      {trash.data?.length === 0 && (
        <EmptyState
          icon="trash-outline"
          title="Trash is empty"
          message={`What you delete stays here for ${TRASH_RETENTION_DAYS} days, in case you want it back.`}
        />
      )}
      {hasItems && (
        <PagedList
          data={trash.data}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => (
            <ItemCard
              item={item}
              context={contexts?.find(({ id }) => id === item.contextId)}
              timeLabel={formatDaysLeft(item.deletedAt)}
              onPress={() => setOpenSheet({ kind: 'menu', item })}
              style={styles.card}
            />
          )}
          onEndReached={() =>
            trash.hasNextPage && !trash.isFetchingNextPage && trash.fetchNextPage()
          }
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xxl }]}
        />
      )}
      {openSheet?.kind === 'menu' && (
        <MenuSheet
          title={getItemTitle(openSheet.item)}
          onClose={closeSheet}
          options={[
            {
              label: 'Restore',
              icon: 'arrow-undo-outline',
              onPress: () =>
                actions
                  .restoreItems([openSheet.item.id])
                  .then(() => showSnackbar('Restored to your library'), showError),
            },
            {
              label: 'View',
              icon: 'eye-outline',
              onPress: () => openDetail({ name: 'Item', params: { itemId: openSheet.item.id } }),
            },
            {
              label: 'Delete for good',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => setOpenSheet({ kind: 'purge', item: openSheet.item }),
            },
          ]}
        />
      )}
      {openSheet?.kind === 'purge' && (
        <ConfirmSheet
          title="Delete for good?"
          message={`“${getItemTitle(openSheet.item)}” will be erased from all your devices. This cannot be undone.`}
          confirmLabel="Delete for good"
          onConfirm={() => actions.purgeItems([openSheet.item.id]).catch(showError)}
          onClose={closeSheet}
        />
      )}
      {openSheet?.kind === 'empty' && (
        <ConfirmSheet
          title="Empty Trash?"
          message="Everything in Trash will be erased from all your devices. This cannot be undone."
          confirmLabel="Delete all for good"
          onConfirm={() => actions.emptyTrash().catch(showError)}
          onClose={closeSheet}
        />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  emptyButton: { marginRight: spacing.md },
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { paddingHorizontal: spacing.lg },
  fill: { flex: 1 },
  card: { marginBottom: spacing.sm },
});
