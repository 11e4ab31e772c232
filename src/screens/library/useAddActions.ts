import { useLibrary } from '../../hooks/useLibrary';
import { useOpenDetail, useRootNavigation } from '../../navigation/detailNavigation';

interface AddActions {
  openNewNote: () => void;
  openRecorder: () => void;
  openNewSession: () => void;
}

/** Opens the screens that create an item in contextId. */
export function useAddActions(contextId: string | null): AddActions {
  const navigation = useRootNavigation();
  const openDetail = useOpenDetail();
  const { createId } = useLibrary();
  return {
    openNewNote: () => openDetail({ name: 'NewNote', params: { itemId: createId(), contextId } }),
    openRecorder: () => navigation.navigate('Recorder', { contextId }),
    openNewSession: () => navigation.navigate('NewSession', { contextId }),
  };
}
