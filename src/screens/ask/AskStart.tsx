import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Preset } from '../../../common/api/types';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { fonts, sizes, spacing } from '../../theme';
import { PRESETS } from './presets';

interface AskStartProps {
  composer: ReactNode;
  selectedPreset: Preset | null;
  onSelectPreset: (preset: Preset | null) => void;
  canPreview: boolean;
  onPreview: () => void;
}

/** The screen before the first question: a centred composer above the presets. */
export function AskStart({
  composer,
  selectedPreset,
  onSelectPreset,
  canPreview,
  onPreview,
}: AskStartProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Text role="heading" variant="title" isCentered>
        What do you need?
      </Text>
      <Text variant="secondary" color="textSecondary" isCentered style={styles.subtitle}>
        {selectedPreset
          ? 'Add details, or just send it to use your newest items.'
          : 'Answers come from your library, with their sources.'}
      </Text>
      {composer}
      <View style={styles.presets}>
        {(Object.keys(PRESETS) as Preset[]).map((preset) => {
          const { label, icon } = PRESETS[preset];
          const isSelected = preset === selectedPreset;
          return (
            <Card
              key={preset}
              role="checkbox"
              aria-label={label}
              aria-checked={isSelected}
              isSelected={isSelected}
              onPress={() => onSelectPreset(isSelected ? null : preset)}
              style={styles.preset}
            >
              <Icon name={icon} size={18} color={isSelected ? 'accentText' : 'textSecondary'} />
              <Text variant="secondary" style={styles.presetLabel}>
                {label}
              </Text>
            </Card>
          );
        })}
      </View>
      <View style={styles.preview}>
        {canPreview && <Chip icon="eye-outline" label="See what is sent" onPress={onPreview} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  subtitle: { maxWidth: 250, alignSelf: 'center', marginBottom: spacing.lg },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  preset: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  presetLabel: { flex: 1, fontFamily: fonts.medium },
  preview: { minHeight: sizes.touchTarget, alignItems: 'center' },
});
