import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../hooks/useLayout';
import { sizes, spacing } from '../theme';
import { Text } from './Text';

interface TabScreenProps {
  title: string;
  actions?: ReactNode;
  /** Has no horizontal padding, so that lists can scroll edge to edge. */
  children: ReactNode;
}

/** The frame of a tab: a large title with actions, above the content. */
export function TabScreen({ title, actions, children }: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingTop = Math.max(insets.top, spacing.sm);
  // The bottom bar covers the bottom inset, and the sidebar does not.
  const paddingBottom = useLayout().hasSidebar ? insets.bottom : 0;
  return (
    <View style={[styles.screen, { paddingTop, paddingBottom }]}>
      <View style={styles.header}>
        <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <View style={styles.actions}>{actions}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.readingColumn + 2 * spacing.lg,
    alignSelf: 'center',
  },
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  actions: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
