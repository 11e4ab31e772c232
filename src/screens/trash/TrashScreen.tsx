import type { ReactElement } from 'react';

import { DetailScreen } from '../../components/DetailScreen';

export function TrashScreen(): ReactElement {
  return <DetailScreen>{null}</DetailScreen>;
}
