import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { EmptyState } from '../components/EmptyState';
import { useLayout } from '../hooks/useLayout';
import { AskScreen } from '../screens/ask/AskScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabParamList } from './routes';
import { SplitView } from './SplitView';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const noItemSelected = (
  <EmptyState
    icon="reader-outline"
    title="Nothing open"
    message="Choose an item to read it here."
  />
);

const noSettingSelected = (
  <EmptyState
    icon="lock-closed-outline"
    title="Private by default"
    message="No ads, no sale of data, and nothing goes to an AI provider without your consent."
  />
);

function LibraryTab(): ReactElement {
  return <SplitView list={<LibraryScreen />} placeholder={noItemSelected} />;
}

function SearchTab(): ReactElement {
  return <SplitView list={<SearchScreen />} placeholder={noItemSelected} />;
}

function SettingsTab(): ReactElement {
  return <SplitView list={<SettingsScreen />} placeholder={noSettingSelected} />;
}

export function TabNavigator(): ReactElement {
  const { hasSidebar } = useLayout();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: hasSidebar ? 'left' : 'bottom' }}
    >
      <Tab.Screen name="Library" component={LibraryTab} />
      <Tab.Screen name="Search" component={SearchTab} />
      <Tab.Screen name="Ask" component={AskScreen} />
      <Tab.Screen name="Settings" component={SettingsTab} />
    </Tab.Navigator>
  );
}
