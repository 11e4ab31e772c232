import type { ReactElement } from 'react';

import { DetailScreen } from '../../components/DetailScreen';

export function AboutScreen(): ReactElement {
  return <DetailScreen>{null}</DetailScreen>;
}
