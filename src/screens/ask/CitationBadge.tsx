import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { createThemedStyles, fonts, spacing } from '../../theme';

interface CitationBadgeProps {
  citationNumber: number;
}

export function CitationBadge({ citationNumber }: CitationBadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text style={styles.number}>{citationNumber}</Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 19,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 6,
    backgroundColor: colors.highlight,
  },
  number: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 19 },
}));
