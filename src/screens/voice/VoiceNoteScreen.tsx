import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_TRANSCRIPT_LENGTH } from '../../../common/limits';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { DetailScreen, DetailScrollView } from '../../components/DetailScreen';
import { EditTextSheet } from '../../components/EditTextSheet';
import { IconButton } from '../../components/IconButton';
import { ItemHeader } from '../../components/ItemHeader';
import { ItemMenu } from '../../components/ItemMenu';
import type { MenuOption } from '../../components/MenuSheet';
import { PassageText } from '../../components/PassageText';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useCanUseAi } from '../../hooks/useCanUseAi';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useLibraryActions } from '../../hooks/useLibrary';
import { useSummarise } from '../../hooks/useSummarise';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useAskAboutItem } from '../../navigation/detailNavigation';
import type { ItemScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { formatDayAndTime } from '../../utils/dates';
import { createTextSchema } from '../../utils/validation';
import { AudioSection } from './AudioSection';
import { SummarySection } from './SummarySection';

const transcriptSchema = createTextSchema(MAX_TRANSCRIPT_LENGTH);

export function VoiceNoteScreen({ item, passage }: ItemScreenProps<'voice'>): ReactElement {
  const { updateItem } = useLibraryActions();
  const { copyText, shareText } = useDeviceActions();
  const { isOffline } = useSyncStatus();
  const askAboutItem = useAskAboutItem();
  const summariser = useSummarise(item.id);
  const [isEditing, setIsEditing] = useState(false);
  const hasTranscript = item.transcript.trim() !== '';
  const canUseAi = useCanUseAi(item) && hasTranscript;

  const copyOption: MenuOption = {
    label: 'Copy transcript',
    icon: 'copy-outline',
    onPress: () => copyText(item.transcript),
  };
  const sharedText = [item.title, item.summary, item.transcript].filter(Boolean).join('\n\n');

  return (
    <DetailScreen
      actions={
        <>
          {hasTranscript && (
            <IconButton icon="share-outline" label="Share" onPress={() => shareText(sharedText)} />
          )}
          <ItemMenu item={item} options={hasTranscript ? [copyOption] : []} />
        </>
      }
      footer={
        canUseAi && (
          <View style={styles.footer}>
            <Text variant="metadata" color="textTertiary" isCentered>
              {isOffline ? 'Needs connection' : 'A summary takes 1 credit'}
            </Text>
            <View style={styles.buttons}>
              <Button
                label="Summarise"
                variant="outline"
                isLoading={summariser.isStreaming}
                isDisabled={isOffline}
                onPress={summariser.summarise}
                style={styles.button}
              />
              <Button
                label="Ask about this"
                onPress={() => askAboutItem(item.id)}
                style={styles.button}
              />
            </View>
          </View>
        )
      }
    >
      <DetailScrollView>
        <ItemHeader item={item}>
          <Chip label={formatDayAndTime(item.createdAt)} />
        </ItemHeader>
        <AudioSection note={item} />
        <SummarySection storedSummary={item.summary} summariser={summariser} passage={passage} />
        <View style={styles.transcriptHeading}>
          <SectionHeading style={styles.transcriptLabel}>Transcript</SectionHeading>
          <IconButton
            icon="pencil-outline"
            label="Edit transcript"
            size={18}
            color="textSecondary"
            onPress={() => setIsEditing(true)}
          />
        </View>
        {hasTranscript ? (
          <PassageText text={item.transcript} passage={passage} isSelectable />
        ) : (
          <Text variant="reading" color="textTertiary">
            There is no transcript. Type a few words, so that search can find this note.
          </Text>
        )}
      </DetailScrollView>
      {isEditing && (
        <EditTextSheet
          title="Edit transcript"
          label="Transcript"
          initialText={item.transcript}
          schema={transcriptSchema}
          isMultiline
          onSave={(transcript, baseTranscript) =>
            updateItem(item.id, { transcript }, { transcript: baseTranscript })
          }
          onClose={() => setIsEditing(false)}
        />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, gap: spacing.sm, marginTop: -spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  transcriptHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.sm,
    marginRight: -spacing.md,
  },
  transcriptLabel: { paddingTop: spacing.sm },
});
