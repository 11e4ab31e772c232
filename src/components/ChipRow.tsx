import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

interface ChipRowProps {
  /** Names the group of choices for screen readers. */
  label: string;
  children: ReactNode;
  /** The parent's horizontal padding, which the row scrolls across. */
  gutter?: number;
}

export function ChipRow({ label, children, gutter = spacing.lg }: ChipRowProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={{ marginHorizontal: -gutter }}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View style={[styles.row, { paddingHorizontal: gutter }]}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 6 } });
