import type { ReactElement } from 'react';

import { DetailScreen } from '../../components/DetailScreen';
import type { ItemScreenProps } from '../../navigation/routes';

export function SessionScreen(_: ItemScreenProps<'session'>): ReactElement {
  return <DetailScreen>{null}</DetailScreen>;
}
