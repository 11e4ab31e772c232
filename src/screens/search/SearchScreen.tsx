import type { ReactElement } from 'react';

import { DetailScreen } from '../../components/DetailScreen';

export function SearchScreen(): ReactElement {
  return <DetailScreen>{null}</DetailScreen>;
}
