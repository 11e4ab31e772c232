import type { ReactElement } from 'react';

import { DetailScreen } from '../../components/DetailScreen';
import type { RootParamList } from '../../navigation/routes';

export function NewSessionScreen(_: RootParamList['NewSession']): ReactElement {
  return <DetailScreen>{null}</DetailScreen>;
}
