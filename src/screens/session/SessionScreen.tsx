import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tab, TabSession } from '../../../common/api/types';
import { MAX_SESSION_NOTE_LENGTH } from '../../../common/limits';
import { formatCount } from '../../../common/text';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { DetailScreen } from '../../components/DetailScreen';
import { EditableText } from '../../components/EditableText';
import { EditTextSheet } from '../../components/EditTextSheet';
import { IconButton } from '../../components/IconButton';
import { ItemHeader } from '../../components/ItemHeader';
import { ItemMenu } from '../../components/ItemMenu';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useLibraryActions } from '../../hooks/useLibrary';
import type { ItemScreenProps } from '../../navigation/routes';
import { showError, showSnackbar } from '../../stores/snackbarStore';
import { spacing } from '../../theme';
import { formatDayAndTime } from '../../utils/dates';
import { findHighlightRanges } from '../../utils/highlights';
import { createTextSchema } from '../../utils/validation';
import { RestoreSheet } from './RestoreSheet';
import { TabRow } from './TabRow';

const SOURCE_NAMES: Record<TabSession['source'], string> = {
  safari: 'Safari',
  extension: 'Browser',
  manual: 'Links',
};
const TABS_ON_FIRST_SCREEN = 5;

const noteSchema = createTextSchema(MAX_SESSION_NOTE_LENGTH);

function formatAsText({ title, note, tabs }: TabSession): string {
  const tabLines = tabs.map((tab) => `${tab.url} | ${tab.title}`);
  return [title, note, tabLines.join('\n')].filter(Boolean).join('\n\n');
}

export function SessionScreen({ item, passage }: ItemScreenProps<'session'>): ReactElement {
  const actions = useLibraryActions();
  const { shareText } = useDeviceActions();
  const [openSheet, setOpenSheet] = useState<'note' | 'restore' | null>(null);
  const highlights = passage?.highlights ?? [];
  const matchIndex = item.tabs.findIndex(
    (tab) => findHighlightRanges(`${tab.title} ${tab.url}`, highlights).length > 0,
  );
  const tabCount = formatCount(item.tabs.length, 'tab');

  function removeTab(tab: Tab): void {
    const undo = {
      label: 'Undo',
      onPress: () => actions.restoreTab(item.id, tab).catch(showError),
    };
    actions.removeTab(item.id, tab.url).then(() => showSnackbar('Tab removed', undo), showError);
  }

  return (
    <DetailScreen
      actions={
        <>
          <IconButton
            icon="share-outline"
            label="Share"
            onPress={() => shareText(formatAsText(item))}
          />
          <ItemMenu
            item={item}
            options={[
              { label: 'Edit note', icon: 'create-outline', onPress: () => setOpenSheet('note') },
            ]}
          />
        </>
      }
      footer={
        item.tabs.length > 0 && (
          <Button
            label={`Restore ${tabCount}`}
            icon="albums-outline"
            onPress={() => setOpenSheet('restore')}
            style={styles.restoreButton}
          />
        )
      }
    >
      <FlashList
        data={item.tabs}
        keyExtractor={(tab) => tab.url}
        initialScrollIndex={matchIndex >= TABS_ON_FIRST_SCREEN ? matchIndex : undefined}
        renderItem={({ item: tab }) => (
          <TabRow tab={tab} highlights={highlights} onRemove={() => removeTab(tab)} />
        )}
        ListHeaderComponent={
          <View>
            <ItemHeader item={item}>
              <Chip
                icon={item.source === 'manual' ? 'link-outline' : 'compass-outline'}
                label={`${SOURCE_NAMES[item.source]} · ${formatDayAndTime(item.createdAt)}`}
              />
            </ItemHeader>
            <EditableText
              text={item.note}
              highlights={highlights}
              placeholder="Add a note on what you were working on"
              editHint="Edits the note"
              onEdit={() => setOpenSheet('note')}
            />
            <SectionHeading>{tabCount}</SectionHeading>
          </View>
        }
        ListEmptyComponent={
          <Text variant="secondary" color="textSecondary">
            Every tab was removed. Add more from the browser extension, or delete this session.
          </Text>
        }
        contentContainerStyle={styles.content}
      />
      {openSheet === 'note' && (
        <EditTextSheet
          title="Edit note"
          label="What were you working on?"
          initialText={item.note}
          schema={noteSchema}
          isMultiline
          onSave={(note, baseNote) => actions.updateItem(item.id, { note }, { note: baseNote })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'restore' && (
        <RestoreSheet tabSession={item} onClose={() => setOpenSheet(null)} />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  restoreButton: { flex: 1 },
});
