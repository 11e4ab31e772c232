import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ItemDetail } from '../database/types';
import { useConflictCopies } from '../hooks/useItems';
import { useLibraryActions } from '../hooks/useLibrary';
import { useOpenDetail, useRootNavigation } from '../navigation/detailNavigation';
import { showError } from '../stores/snackbarStore';
import { spacing } from '../theme';
import { getSyncErrorText } from '../utils/errorText';
import { Banner } from './Banner';

/** Banners for an item that is in Trash, is not synced, or has a conflict. */
export function ItemNotices({ item }: { item: ItemDetail }): ReactElement {
  const navigation = useRootNavigation();
  const openDetail = useOpenDetail();
  const actions = useLibraryActions();
  const { data: conflictCopies } = useConflictCopies(item.id);
  const isConflictCopy = item.syncState === 'conflict';
  const conflictCopyId = isConflictCopy ? item.id : conflictCopies?.[0]?.id;

  return (
    <>
      {item.deletedAt !== null && (
        <Banner
          icon="trash-outline"
          message="This item is in Trash."
          action={{
            label: 'Restore',
            onPress: () => actions.restoreItems([item.id]).catch(showError),
          }}
          style={styles.banner}
        />
      )}
      {item.syncProblem?.kind === 'overLimit' && (
        <Banner
          icon="cloud-offline-outline"
          message="Not synced – upgrade"
          action={{
            label: 'See plans',
            onPress: () => navigation.navigate('Paywall', { reason: 'syncLimit' }),
          }}
          style={styles.banner}
        />
      )}
      {item.syncProblem?.kind === 'invalid' && (
        <Banner
          icon="alert-circle-outline"
          message={getSyncErrorText(item.syncProblem.error.code)}
          isError
          style={styles.banner}
        />
      )}
      {conflictCopyId !== undefined && (
        <Banner
          icon="git-compare-outline"
          message={
            isConflictCopy
              ? 'Conflict copy: this text was edited on two devices.'
              : 'This was edited on two devices. Both versions are kept.'
          }
          action={{
            label: 'Compare',
            onPress: () => openDetail({ name: 'Conflict', params: { conflictCopyId } }),
          }}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.sm } });
