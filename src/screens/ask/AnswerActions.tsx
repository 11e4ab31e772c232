import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import type { Exchange } from '../../hooks/ask/useConversation';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useLibraryActions } from '../../hooks/useLibrary';
import { useOpenDetail } from '../../navigation/detailNavigation';
import { showSnackbar } from '../../stores/snackbarStore';
import { spacing } from '../../theme';
import { deriveNoteTitle } from '../../utils/noteDraft';
import { removeCitationMarks } from './answerText';
import { formatQuestion } from './presets';
import { useAskScope } from './useAskScope';

interface AnswerActionsProps {
  exchange: Exchange;
}

export function AnswerActions({ exchange: { request, text } }: AnswerActionsProps): ReactElement {
  const actions = useLibraryActions();
  const { copyText, shareText, vibrate } = useDeviceActions();
  const openDetail = useOpenDetail();
  const { contextId } = useAskScope(request.itemIds?.[0], request.contextId ?? null);
  const plainText = removeCitationMarks(text);

  const save = useMutation({
    mutationFn: () =>
      actions.createNote({
        title: deriveNoteTitle(formatQuestion(request)),
        body: plainText,
        contextId,
      }),
    onSuccess() {
      vibrate();
      showSnackbar('Saved to your library');
    },
    onError: () => showSnackbar('The note could not be saved. Please try again.'),
  });

  return (
    <View style={styles.actions}>
      <Chip icon="copy-outline" label="Copy" onPress={() => copyText(plainText)} />
      <Chip icon="share-outline" label="Share" onPress={() => shareText(plainText)} />
      {save.isSuccess ? (
        <Chip
          icon="checkmark"
          label="Open note"
          onPress={() => openDetail({ name: 'Item', params: { itemId: save.data } })}
        />
      ) : (
        <Chip
          icon="document-text-outline"
          label="Save as note"
          onPress={save.isPending ? undefined : save.mutate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.sm },
});
