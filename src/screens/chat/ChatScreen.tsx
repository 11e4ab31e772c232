import type { ReactElement } from 'react';

import { DetailScreen } from '../../components/DetailScreen';
import type { ItemScreenProps } from '../../navigation/routes';

export function ChatScreen(_: ItemScreenProps<'chat'>): ReactElement {
  return <DetailScreen>{null}</DetailScreen>;
}
