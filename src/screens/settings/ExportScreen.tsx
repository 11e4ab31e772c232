import type { ReactElement } from 'react';

import { DetailScreen } from '../../components/DetailScreen';

export function ExportScreen(): ReactElement {
  return <DetailScreen>{null}</DetailScreen>;
}
