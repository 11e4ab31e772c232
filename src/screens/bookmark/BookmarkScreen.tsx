import type { ReactElement } from 'react';

import { DetailScreen } from '../../components/DetailScreen';
import type { ItemScreenProps } from '../../navigation/routes';

export function BookmarkScreen(_: ItemScreenProps<'bookmark'>): ReactElement {
  return <DetailScreen>{null}</DetailScreen>;
}
