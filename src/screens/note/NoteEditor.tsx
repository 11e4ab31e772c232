import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Banner } from '../../components/Banner';
import { ContextChip } from '../../components/ContextChip';
import { DetailScreen, DetailScrollView } from '../../components/DetailScreen';
import { Icon } from '../../components/Icon';
import { ItemMenu } from '../../components/ItemMenu';
import { ItemNotices } from '../../components/ItemNotices';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PassageText } from '../../components/PassageText';
import { Text } from '../../components/Text';
import { BareInput } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useItemCommands } from '../../hooks/useItemCommands';
import { useNoteDraft } from '../../hooks/useNoteDraft';
import type { ItemScreenProps, PassageTarget } from '../../navigation/routes';
import { spacing, typography } from '../../theme';

interface NoteEditorProps {
  itemId: string;
  /** Null until a new note is first saved. */
  note: ItemScreenProps<'note'>['item'] | null;
  initialContextId?: string | null;
  passage?: PassageTarget;
}

export function NoteEditor({
  itemId,
  note,
  initialContextId = null,
  passage,
}: NoteEditorProps): ReactElement {
  const [newNoteContextId, setNewNoteContextId] = useState(initialContextId);
  const { text, status, draft } = useNoteDraft(itemId, note, newNoteContextId);
  const { moveItems } = useItemCommands();
  const { shareText } = useDeviceActions();
  const bodyInput = useRef<TextInput>(null);
  // A text input cannot mark a passage, so the note opens as text and becomes editable on a tap.
  const [isShowingPassage, setIsShowingPassage] = useState(passage !== undefined);
  const isEditable = !note?.deletedAt;

  const actions = note && (
    <>
      {status !== 'failed' && (
        <View style={styles.status}>
          {status === 'saved' && <Icon name="checkmark" size={13} color="textTertiary" />}
          <Text variant="metadata" color="textTertiary">
            {getStatusText(status === 'saved', note.syncState === 'local')}
          </Text>
        </View>
      )}
      <ItemMenu
        item={note}
        onOpen={() => draft.save()}
        options={[
          {
            label: 'Share',
            icon: 'share-outline',
            onPress: () => shareText(`${note.title}\n\n${text.body}`),
          },
        ]}
      />
    </>
  );

  return (
    <DetailScreen actions={actions}>
      <View style={styles.notices}>
        <OfflineBanner style={styles.banner} />
        {note && <ItemNotices item={note} />}
        {status === 'failed' && (
          <Banner
            icon="alert-circle-outline"
            message="This note could not be saved. Free up some storage; Carrel keeps trying."
            isError
            style={styles.banner}
          />
        )}
      </View>
      <DetailScrollView>
        <BareInput
          aria-label="Title"
          placeholder="Title"
          value={text.title}
          onChangeText={(title) => draft.edit({ title: title.replace(/\n/g, ' ') })}
          onBlur={() => draft.save()}
          onSubmitEditing={() => bodyInput.current?.focus()}
          readOnly={!isEditable}
          multiline
          scrollEnabled={false}
          submitBehavior="submit"
          returnKeyType="next"
          style={typography.title}
        />
        <View style={styles.chips}>
          <ContextChip
            contextId={note ? note.contextId : newNoteContextId}
            onChange={note ? (contextId) => moveItems([itemId], contextId) : setNewNoteContextId}
          />
        </View>
        {isShowingPassage ? (
          <Touchable
            accessibilityHint="Edits the note"
            onPress={() => setIsShowingPassage(false)}
            style={styles.body}
          >
            <PassageText text={text.body} passage={passage} />
          </Touchable>
        ) : (
          <BareInput
            ref={bodyInput}
            aria-label="Note"
            placeholder="Start writing"
            value={text.body}
            onChangeText={(body) => draft.edit({ body })}
            onBlur={() => draft.save()}
            autoFocus={!note || passage !== undefined}
            readOnly={!isEditable}
            multiline
            scrollEnabled={false}
            style={[typography.reading, styles.body, styles.bodyInput]}
          />
        )}
      </DetailScrollView>
    </DetailScreen>
  );
}

function getStatusText(isSaved: boolean, isLocal: boolean): string {
  if (!isSaved) return 'Editing';
  return isLocal ? 'Saved on this device' : 'Saved';
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: spacing.xs },
  notices: { paddingHorizontal: spacing.lg },
  banner: { marginBottom: spacing.sm },
  chips: { flexDirection: 'row', marginVertical: spacing.xs },
  body: { flexGrow: 1, minHeight: 160 },
  bodyInput: { textAlignVertical: 'top' },
});
