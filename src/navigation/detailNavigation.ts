import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { createContext, use, useCallback } from 'react';

import { useLayout } from '../hooks/useLayout';
import type { DetailRoute, RootParamList } from './routes';

/** What a SplitView offers to its list. */
export interface ListPane {
  selectedRoute: DetailRoute | null;
  select: (route: DetailRoute) => void;
}

/** What a SplitView offers to the screen in its detail pane. */
export interface DetailPane {
  /** True when the list is visible and no other screen is under this one. */
  isBesideList: boolean;
  push: (route: DetailRoute) => void;
  pop: () => void;
}

export const ListPaneContext = createContext<ListPane | null>(null);
export const DetailPaneContext = createContext<DetailPane | null>(null);

export function useRootNavigation(): NavigationProp<RootParamList> {
  return useNavigation<NavigationProp<RootParamList>>();
}

export function useDetailPane(): DetailPane | null {
  return use(DetailPaneContext);
}

/** The id of the item that is open beside this list, if any. */
export function useSelectedItemId(): string | null {
  const route = use(ListPaneContext)?.selectedRoute;
  return route?.name === 'Item' || route?.name === 'NewNote' ? route.params.itemId : null;
}

export function useOpenDetail(): (route: DetailRoute) => void {
  const navigation = useRootNavigation();
  const { hasSidebar } = useLayout();
  const selectInList = use(ListPaneContext)?.select;
  const pushInPane = useDetailPane()?.push;
  return useCallback(
    (route) => {
      if (pushInPane) pushInPane(route);
      else if (selectInList && hasSidebar) selectInList(route);
      else navigation.navigate('Detail', { route });
    },
    [hasSidebar, navigation, pushInPane, selectInList],
  );
}

export function useGoBack(): () => void {
  const navigation = useRootNavigation();
  return useDetailPane()?.pop ?? navigation.goBack;
}

/** Opens the Ask tab with its scope set to one item. */
export function useAskAboutItem(): (itemId: string) => void {
  const navigation = useRootNavigation();
  return (itemId) =>
    navigation.navigate('Tabs', { screen: 'Ask', params: { itemId } }, { pop: true });
}

/** Identifies the screen of route, so that opening another item does not reuse its state. */
export function getDetailRouteKey(route: DetailRoute): string {
  return JSON.stringify(route);
}
