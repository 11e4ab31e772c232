import type { ReactElement } from 'react';

import { DetailScreen } from '../../components/DetailScreen';
import type { RootParamList } from '../../navigation/routes';

export function PaywallScreen(_: RootParamList['Paywall']): ReactElement {
  return <DetailScreen>{null}</DetailScreen>;
}
