import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { AskQuery } from '../../../common/api/types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDeleteAnswer } from '../../hooks/ask/useDeleteAnswer';
import { useStoredAnswers } from '../../hooks/useStoredAnswers';
import { createThemedStyles, spacing } from '../../theme';
import { formatDayAndTime } from '../../utils/dates';
import { getErrorText } from '../../utils/errorText';
import { formatAnswerPreview } from './answerText';
import { formatQuestion } from './presets';

interface HistorySheetProps {
  onOpen: (askQuery: AskQuery) => void;
  onDeleted: (askId: string) => void;
  onClose: () => void;
}

export function HistorySheet({ onOpen, onDeleted, onClose }: HistorySheetProps): ReactElement {
  const styles = useStyles();
  const answers = useStoredAnswers();
  const deletion = useDeleteAnswer(onDeleted);
  const [askIdToDelete, setAskIdToDelete] = useState<string | null>(null);

  function renderRow(askQuery: AskQuery, index: number): ReactElement {
    const question = formatQuestion(askQuery);
    return (
      <View key={askQuery.id} style={[styles.row, index > 0 && styles.divider]}>
        <Touchable onPress={() => onOpen(askQuery)} style={styles.texts}>
          <Text variant="cardTitle" numberOfLines={2}>
            {question}
          </Text>
          <Text variant="preview" color="textSecondary" numberOfLines={2}>
            {formatAnswerPreview(askQuery.answer)}
          </Text>
          <Text variant="metadata" color="textTertiary">
            {formatDayAndTime(askQuery.createdAt)}
            {askQuery.previousAskId && ' · Follow-up'}
          </Text>
        </Touchable>
        <IconButton
          icon="trash-outline"
          label={`Delete ${question}`}
          size={18}
          color="textSecondary"
          isDisabled={deletion.isPending}
          onPress={() => setAskIdToDelete(askQuery.id)}
        />
      </View>
    );
  }

  return (
    <>
      <Sheet
        title="History"
        onClose={onClose}
        footer={
          deletion.isError && (
            <Banner
              isError
              icon="alert-circle-outline"
              message={getErrorText(deletion.error, {
                unreachable: 'Needs connection to delete an answer.',
              })}
            />
          )
        }
      >
        {answers.isPending && <Spinner />}
        {answers.isError && <ErrorState error={answers.error} onRetry={answers.refetch} />}
        {answers.data?.length === 0 && (
          <EmptyState
            icon="time-outline"
            title="No answers yet"
            message="Answers are kept here, and you can read them offline."
          />
        )}
        <View>{answers.data?.map(renderRow)}</View>
        {answers.hasNextPage && (
          <Button label="Show older answers" variant="outline" onPress={answers.fetchNextPage} />
        )}
      </Sheet>
      {askIdToDelete && (
        <ConfirmSheet
          title="Delete this answer?"
          message="It is removed from all your devices, and cannot be restored."
          confirmLabel="Delete answer"
          onConfirm={() => deletion.mutate(askIdToDelete)}
          onClose={() => setAskIdToDelete(null)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  texts: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md },
}));
