import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { DetailScreen, DetailScrollView } from '../../components/DetailScreen';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { HighlightedText } from '../../components/HighlightedText';
import { Text } from '../../components/Text';
import type { ConflictChoice } from '../../database/actions/conflicts';
import type { ItemDetail } from '../../database/types';
import { useItem } from '../../hooks/useItems';
import { useLibraryActions } from '../../hooks/useLibrary';
import { useGoBack } from '../../navigation/detailNavigation';
import type { DetailParamList } from '../../navigation/routes';
import { showError, showSnackbar } from '../../stores/snackbarStore';
import { spacing } from '../../theme';
import { formatDayAndTime } from '../../utils/dates';
import { findDifferingLines } from '../../utils/highlights';
import { getItemTitle } from '../../utils/itemText';

/** The field of item whose losing edit becomes a conflict copy. */
function getConflictingText(item: ItemDetail): string {
  switch (item.type) {
    case 'note':
      return item.body;
    case 'voice':
      return item.transcript;
    case 'session':
      return item.note;
    case 'bookmark':
      return item.description ?? '';
    case 'chat':
      return '';
  }
}

interface VersionCardProps {
  label: string;
  item: ItemDetail;
  otherItem: ItemDetail | null;
  onKeep?: () => void;
}

function VersionCard({ label, item, otherItem, onKeep }: VersionCardProps): ReactElement {
  const text = getConflictingText(item);
  const ranges = otherItem ? findDifferingLines(text, getConflictingText(otherItem)) : [];
  return (
    <Card style={styles.version}>
      <View style={styles.versionHeader}>
        <View style={styles.fill}>
          <Text role="heading" variant="cardTitle">
            {label}
          </Text>
          <Text variant="metadata" color="textTertiary">
            {formatDayAndTime(item.updatedAt)}
          </Text>
        </View>
        {onKeep && (
          <Chip label="Keep this" accessibilityLabel={`Keep this: ${label}`} onPress={onKeep} />
        )}
      </View>
      <Text variant="reading" color={text ? 'textPrimary' : 'textTertiary'} selectable>
        {text ? <HighlightedText text={text} ranges={ranges} /> : 'No text'}
      </Text>
    </Card>
  );
}

export function ConflictScreen({ conflictCopyId }: DetailParamList['Conflict']): ReactElement {
  const goBack = useGoBack();
  const { resolveConflict } = useLibraryActions();
  const { data: copy, error, isPending, refetch } = useItem(conflictCopyId);
  const originalId = copy?.type === 'note' ? copy.conflictOfId : null;
  const { data: storedOriginal } = useItem(originalId ?? conflictCopyId);

  if (error) {
    return (
      <DetailScreen>
        <ErrorState error={error} onRetry={refetch} />
      </DetailScreen>
    );
  }
  if (isPending || storedOriginal === undefined) return <DetailScreen>{null}</DetailScreen>;
  if (!copy || originalId === null) {
    return (
      <DetailScreen>
        <EmptyState
          icon="checkmark-circle-outline"
          title="Nothing to compare"
          message="This conflict has been resolved."
        />
      </DetailScreen>
    );
  }

  const original = storedOriginal?.deletedAt === null ? storedOriginal : null;

  function keepVersion(choice: ConflictChoice): void {
    resolveConflict(conflictCopyId, choice).then(() => {
      goBack();
      showSnackbar(choice === 'both' ? 'Kept as a separate note' : 'The other text is in Trash');
    }, showError);
  }

  return (
    <DetailScreen
      footer={
        <>
          {!original && (
            <Button
              label="Delete"
              variant="outline"
              onPress={() => keepVersion('original')}
              style={styles.fill}
            />
          )}
          <Button
            label={original ? 'Keep both' : 'Keep'}
            onPress={() => keepVersion('both')}
            style={styles.fill}
          />
        </>
      }
    >
      <DetailScrollView title={original ? 'Two versions' : 'Recovered text'}>
        <Text variant="secondary" color="textSecondary">
          {original
            ? `“${getItemTitle(original)}” was edited on two devices. The lines that differ are marked, and a version that you do not keep goes to Trash.`
            : 'Its other version was deleted, so this text was kept as a note.'}
        </Text>
        {original && (
          <VersionCard
            label="Current version"
            item={original}
            otherItem={copy}
            onKeep={() => keepVersion('original')}
          />
        )}
        <VersionCard
          label="Conflict copy"
          item={copy}
          otherItem={original}
          onKeep={original?.type === 'note' ? () => keepVersion('copy') : undefined}
        />
      </DetailScrollView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: spacing.lg, gap: spacing.sm },
  versionHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
