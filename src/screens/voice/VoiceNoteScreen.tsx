import type { ReactElement } from 'react';

import { DetailScreen } from '../../components/DetailScreen';
import type { ItemScreenProps } from '../../navigation/routes';

export function VoiceNoteScreen(_: ItemScreenProps<'voice'>): ReactElement {
  return <DetailScreen>{null}</DetailScreen>;
}
