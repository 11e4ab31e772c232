import { useWindowDimensions } from 'react-native';

import { breakpoints } from '../theme';

interface Layout {
  hasSidebar: boolean;
  hasSplitView: boolean;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  return {
    hasSidebar: width >= breakpoints.sidebar,
    hasSplitView: width >= breakpoints.splitView,
  };
}
