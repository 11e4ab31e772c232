import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';
import { Card } from './Card';

const TITLE_WIDTHS = ['62%', '45%', '70%', '52%', '58%'] as const;

export function ListSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {TITLE_WIDTHS.map((width) => (
        <Card key={width} style={styles.card}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flex: 1, overflow: 'hidden', gap: spacing.sm, paddingTop: spacing.lg },
  card: { flexDirection: 'row', gap: spacing.md },
  tile: { width: 36, height: 36, borderRadius: radii.tile, backgroundColor: colors.border },
  lines: { flex: 1, gap: spacing.md, paddingVertical: spacing.xs },
  line: { height: 10, borderRadius: radii.pill, backgroundColor: colors.border },
  shortLine: { width: '30%' },
}));
