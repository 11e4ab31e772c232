import type { ReactElement } from 'react';

import { DetailScreen } from '../../components/DetailScreen';
import type { DetailParamList } from '../../navigation/routes';

export function ConflictScreen(_: DetailParamList['Conflict']): ReactElement {
  return <DetailScreen>{null}</DetailScreen>;
}
