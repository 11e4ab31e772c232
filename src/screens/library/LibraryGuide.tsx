import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ItemType } from '../../../common/api/types';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TypeTile } from '../../components/Tile';
import { useOpenDetail } from '../../navigation/detailNavigation';
import { spacing } from '../../theme';
import { useAddActions } from './useAddActions';

const ITEM_TYPES: ItemType[] = ['chat', 'session', 'bookmark', 'note', 'voice'];

interface GuideStepProps {
  type: ItemType;
  title: string;
  description: string;
  onPress: () => void;
}

function GuideStep({ type, title, description, onPress }: GuideStepProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.step}>
      <TypeTile type={type} />
      <View style={styles.stepTexts}>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="preview" color="textSecondary">
          {description}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
}

export function LibraryGuide(): ReactElement {
  const openDetail = useOpenDetail();
  const { openNewNote, openRecorder } = useAddActions(null);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.tiles}>
        {ITEM_TYPES.map((type) => (
          <TypeTile key={type} type={type} />
        ))}
      </View>
      <Text role="heading" variant="title" isCentered>
        Start your library
      </Text>
      <Text color="textSecondary" isCentered style={styles.guidance}>
        Save tabs from Safari, share a page, or record a note.
      </Text>
      <GuideStep
        type="session"
        title="Connect your browser"
        description="Save tabs and AI chats as you work"
        onPress={() => openDetail({ name: 'Devices' })}
      />
      <GuideStep
        type="voice"
        title="Record a voice note"
        description="Transcribed on this device"
        onPress={openRecorder}
      />
      <GuideStep
        type="note"
        title="Write a note"
        description="Works offline too"
        onPress={openNewNote}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: 88,
  },
  tiles: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.md,
  },
  guidance: { maxWidth: 290, alignSelf: 'center', marginBottom: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stepTexts: { flex: 1 },
});
