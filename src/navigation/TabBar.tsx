import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { Wordmark } from '../components/Wordmark';
import { useLayout } from '../hooks/useLayout';
import { createThemedStyles, fonts, radii, sizes, spacing } from '../theme';
import type { TabParamList } from './routes';
import { SidebarContexts } from './SidebarContexts';

const TAB_ICONS: Record<keyof TabParamList, { selected: IconName; unselected: IconName }> = {
  Library: { selected: 'library', unselected: 'library-outline' },
  Search: { selected: 'search', unselected: 'search-outline' },
  Ask: { selected: 'sparkles', unselected: 'sparkles-outline' },
  Settings: { selected: 'settings', unselected: 'settings-outline' },
};

/** The bottom bar on a phone, and the sidebar on a tablet. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { hasSidebar } = useLayout();

  const tabs = state.routes.map((route, index) => {
    const isSelected = index === state.index;
    const icons = TAB_ICONS[route.name as keyof TabParamList];
    const color = isSelected ? 'textPrimary' : 'textTertiary';

    function selectTab(): void {
      // Lists listen to tabPress, and scroll to their top when their tab is pressed again.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected) navigation.navigate(route.name, route.params);
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={route.name}
        aria-selected={isSelected}
        onPress={selectTab}
        style={hasSidebar ? [styles.sideTab, isSelected && styles.selectedTab] : styles.bottomTab}
      >
        <Icon name={isSelected ? icons.selected : icons.unselected} size={23} color={color} />
        <Text
          color={color}
          maxFontSizeMultiplier={1.4}
          style={hasSidebar ? undefined : styles.bottomLabel}
        >
          {route.name}
        </Text>
      </Touchable>
    );
  });

  if (!hasSidebar) {
    return (
      <View role="tablist" style={[styles.bottomBar, { paddingBottom: insets.bottom }]}>
        {tabs}
      </View>
    );
  }
  return (
    <View style={[styles.sidebar, { paddingTop: Math.max(insets.top, spacing.sm) }]}>
      <View style={styles.wordmark}>
        <Wordmark fontSize={26} />
      </View>
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <View role="tablist">{tabs}</View>
        <SidebarContexts onSelect={() => navigation.navigate('Library')} />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bottomBar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
  bottomTab: { flex: 1, minHeight: 54, alignItems: 'center', justifyContent: 'center', gap: 2 },
  bottomLabel: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 16 },
  sidebar: {
    width: sizes.sidebar,
    paddingHorizontal: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  wordmark: {
    minHeight: 52,
    justifyContent: 'center',
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
  },
  sideTab: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
  },
  selectedTab: { backgroundColor: colors.inset },
}));
