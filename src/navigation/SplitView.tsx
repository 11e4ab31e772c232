import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useBackHandler } from '../hooks/useBackHandler';
import { useLayout } from '../hooks/useLayout';
import { createThemedStyles, sizes } from '../theme';
import { DetailPaneContext, getDetailRouteKey, ListPaneContext } from './detailNavigation';
import { DetailRouteScreen } from './DetailRouteScreen';
import type { DetailRoute } from './routes';

interface SplitViewProps {
  list: ReactNode;
  /** Fills the detail pane while nothing is selected. */
  placeholder: ReactNode;
}

/**
 * A list and its detail pane. In a window too narrow for both, the detail replaces the list.
 * Both keep their position in the tree, so rotating keeps the selection and any unsaved text.
 */
export function SplitView({ list, placeholder }: SplitViewProps): ReactElement {
  const styles = useStyles();
  const { hasSplitView } = useLayout();
  const isFocused = useIsFocused();
  const [routes, setRoutes] = useState<DetailRoute[]>([]);
  const topRoute = routes.at(-1);

  const select = useCallback((route: DetailRoute) => setRoutes([route]), []);
  const push = useCallback((route: DetailRoute) => setRoutes((stack) => [...stack, route]), []);
  const pop = useCallback(() => setRoutes((stack) => stack.slice(0, -1)), []);
  const listPane = useMemo(() => ({ selectedRoute: routes[0] ?? null, select }), [routes, select]);
  const detailPane = useMemo(
    () => ({ isBesideList: hasSplitView && routes.length === 1, push, pop }),
    [hasSplitView, routes.length, push, pop],
  );
  useBackHandler(pop, isFocused && topRoute !== undefined);

  const narrowListStyle = topRoute ? styles.hidden : styles.fill;
  return (
    <View style={styles.panes}>
      <View style={hasSplitView ? styles.listPane : narrowListStyle}>
        <ListPaneContext value={listPane}>{list}</ListPaneContext>
      </View>
      <View style={hasSplitView || topRoute ? styles.fill : styles.hidden}>
        {topRoute ? (
          <DetailPaneContext value={detailPane}>
            <DetailRouteScreen key={getDetailRouteKey(topRoute)} route={topRoute} />
          </DetailPaneContext>
        ) : (
          hasSplitView && placeholder
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: sizes.listPane, borderRightWidth: 1, borderRightColor: colors.border },
  fill: { flex: 1 },
  hidden: { display: 'none' },
}));
