import type { ReactElement } from 'react';

import { DetailScreen } from '../../components/DetailScreen';

export function DeleteAccountScreen(): ReactElement {
  return <DetailScreen>{null}</DetailScreen>;
}
