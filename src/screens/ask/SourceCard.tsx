import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { fonts, spacing } from '../../theme';
import { CitationBadge } from './CitationBadge';

interface SourceCardProps {
  citationNumber: number;
  title: string;
  attribution?: string;
  text?: string;
  /** Without it the card is not a button. */
  onPress?: () => void;
}

export function SourceCard({
  citationNumber,
  title,
  attribution,
  text,
  onPress,
}: SourceCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <CitationBadge citationNumber={citationNumber} />
      <View style={styles.content}>
        <View style={styles.header}>
          <Text
            variant="secondary"
            color={text === undefined ? 'textSecondary' : 'textPrimary'}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
          {attribution && (
            <Text variant="metadata" color="textTertiary" style={styles.attribution}>
              {attribution}
            </Text>
          )}
        </View>
        {text && (
          <Text variant="preview" color="textSecondary">
            {text}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  content: { flex: 1, gap: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1, fontFamily: fonts.semibold },
  attribution: { flexShrink: 1 },
});
