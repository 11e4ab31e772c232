import type { ReactElement } from 'react';

import { DetailScreen } from '../../components/DetailScreen';

export function DevicesScreen(): ReactElement {
  return <DetailScreen>{null}</DetailScreen>;
}
