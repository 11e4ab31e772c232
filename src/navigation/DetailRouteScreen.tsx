import type { ReactElement } from 'react';

import { ConflictScreen } from '../screens/conflict/ConflictScreen';
import { ContextsScreen } from '../screens/contexts/ContextsScreen';
import { DevicesScreen } from '../screens/devices/DevicesScreen';
import { ItemScreen } from '../screens/item/ItemScreen';
import { NewNoteScreen } from '../screens/note/NewNoteScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { ExportScreen } from '../screens/settings/ExportScreen';
import { TrashScreen } from '../screens/trash/TrashScreen';
import type { DetailRoute } from './routes';

export function DetailRouteScreen({ route }: { route: DetailRoute }): ReactElement {
  switch (route.name) {
    case 'Item':
      return <ItemScreen {...route.params} />;
    case 'NewNote':
      return <NewNoteScreen {...route.params} />;
    case 'Conflict':
      return <ConflictScreen {...route.params} />;
    case 'Contexts':
      return <ContextsScreen />;
    case 'Devices':
      return <DevicesScreen />;
    case 'Trash':
      return <TrashScreen />;
    case 'Export':
      return <ExportScreen />;
    case 'DeleteAccount':
      return <DeleteAccountScreen />;
    case 'About':
      return <AboutScreen />;
  }
}
