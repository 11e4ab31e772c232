import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  createElement,
  useContext,
  useEffect,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { LibraryActions } from '../database/actions';
import type { Library } from '../database/library';

interface LibraryProviderProps {
  library: Library;
  children: ReactNode;
}

const LibraryContext = createContext<Library | null>(null);

/** Starts the key of every query that reads the account's database. */
export function getLibraryQueryKey(library: Library): string[] {
  return ['library', library.accountId];
}

/** Provides library, and refreshes its queries after every local write and pulled page. */
export function LibraryProvider({ library, children }: LibraryProviderProps): ReactElement {
  const queryClient = useQueryClient();

  useEffect(() => {
    const queryKey = getLibraryQueryKey(library);
    const unsubscribe = library.database.subscribe(() => {
      void queryClient.invalidateQueries({ queryKey });
    });
    library.actions.purgeExpiredItems().catch((error: unknown) => {
      console.warn('Purging expired items failed', String(error));
    });
    return () => {
      unsubscribe();
      queryClient.removeQueries({ queryKey, type: 'inactive' });
    };
  }, [library, queryClient]);

  return createElement(LibraryContext, { value: library }, children);
}

export function useLibrary(): Library {
  const library = useContext(LibraryContext);
  if (!library) throw new Error('useLibrary requires a LibraryProvider');
  return library;
}

export function useLibraryActions(): LibraryActions {
  return useLibrary().actions;
}
