import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useAllTurns } from '../../hooks/useWholeChat';
import type { PassageTarget } from '../../navigation/routes';
import { spacing } from '../../theme';
import { findHighlightRanges } from '../../utils/highlights';

const DEBOUNCE_MS = 200;

interface FindBarProps {
  itemId: string;
  onFind: (target: PassageTarget) => void;
  onClose: () => void;
}

/** Steps through the messages that contain the typed text. */
export function FindBar({ itemId, onFind, onClose }: FindBarProps): ReactElement {
  const { data: turns } = useAllTurns(itemId);
  const [typedText, setTypedText] = useState('');
  const [stepCount, setStepCount] = useState(0);
  const query = useDebouncedValue(typedText.trim(), DEBOUNCE_MS);
  const matchingTurns = useMemo(
    () => (turns ?? []).filter(({ markdown }) => findHighlightRanges(markdown, [query]).length > 0),
    [turns, query],
  );
  const matchCount = matchingTurns.length;
  const matchIndex = stepCount % matchCount;
  const turnId = matchingTurns[matchIndex]?.id;
  const matchText = matchCount > 0 ? `Message ${matchIndex + 1} of ${matchCount}` : 'No matches';
  useAnnouncement(query === '' ? null : matchText);
  useBackHandler(onClose, useIsFocused());

  useEffect(() => {
    if (turnId) onFind({ turnId, highlights: [query] });
  }, [onFind, query, turnId]);

  return (
    <View style={styles.bar}>
      <SearchField
        label="Find in chat"
        value={typedText}
        onChange={(text) => {
          setTypedText(text);
          setStepCount(0);
        }}
        onSubmit={() => setStepCount(stepCount + 1)}
        autoFocus
      />
      {query !== '' && (
        <View style={styles.steps}>
          <Text role="status" variant="preview" color="textSecondary" style={styles.count}>
            {matchText}
          </Text>
          <IconButton
            icon="chevron-up"
            label="Previous match"
            isDisabled={matchCount < 2}
            onPress={() => setStepCount(stepCount + matchCount - 1)}
          />
          <IconButton
            icon="chevron-down"
            label="Next match"
            isDisabled={matchCount < 2}
            onPress={() => setStepCount(stepCount + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  steps: { flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1, paddingLeft: spacing.xs },
});
