import type { ReactElement } from 'react';

import { DetailScreen } from '../../components/DetailScreen';

export function ContextsScreen(): ReactElement {
  return <DetailScreen>{null}</DetailScreen>;
}
