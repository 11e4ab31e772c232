import type { ReactElement } from 'react';

import { DetailScreen } from '../../components/DetailScreen';

export function SettingsScreen(): ReactElement {
  return <DetailScreen>{null}</DetailScreen>;
}
