import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { createApiClient } from '../../common/api/client';
import { ApiError } from '../../common/api/errors';
import { createMemoryDatabaseFiles } from '../../tests/support/nodeDatabase';
import { buildAccount, buildChat, buildTurns } from '../../tests/support/records';
import { saveItems } from '../database/itemStorage';
import { openLibrary } from '../database/library';
import { useChatTurns } from './useChatTurns';
import { useItems } from './useItems';
import { LibraryProvider } from './useLibrary';
import { useSyncStatus } from './useSyncStatus';

async function openOfflineLibrary() {
  const adapter = () => Promise.reject(new ApiError('unreachable', null, 'offline'));
  const library = await openLibrary({
    databaseFiles: createMemoryDatabaseFiles(),
    api: createApiClient({ baseUrl: '', adapter }),
    account: buildAccount(),
    createId: () => crypto.randomUUID(),
    startTimer: () => () => undefined,
  });
  const queryClient = new QueryClient();
  const wrapper = ({ children }: { children: ReactNode }) => (
    <QueryClientProvider client={queryClient}>
      <LibraryProvider library={library}>{children}</LibraryProvider>
    </QueryClientProvider>
  );
  return { library, wrapper };
}

test('a list shows a write that was made after it loaded', async () => {
  const { library, wrapper } = await openOfflineLibrary();
  const { result } = renderHook(() => useItems().data, { wrapper });
  await waitFor(() => expect(result.current).toEqual([]));

  await act(() => library.actions.createNote({ title: 'New', body: '' }));

  await waitFor(() => expect(result.current).toMatchObject([{ title: 'New' }]));
});

test('a write without a server is reported as offline and unsynced', async () => {
  const { library, wrapper } = await openOfflineLibrary();
  const { result } = renderHook(useSyncStatus, { wrapper });

  await act(() => library.actions.createNote({ title: 'New', body: '' }));

  await waitFor(() => expect(result.current).toMatchObject({ isOffline: true, unsyncedCount: 1 }));
});

test('a chat that opened at a turn loads the earlier turns in order', async () => {
  const { library, wrapper } = await openOfflineLibrary();
  const chat = buildChat({ turns: buildTurns(Array(30).fill('text')) });
  await library.database.write((transaction) => saveItems(transaction, [chat]));
  const { result } = renderHook(() => useChatTurns(chat.id, 'turn-25'), { wrapper });
  await waitFor(() => expect(result.current.data).toEqual(chat.turns.slice(20)));

  await act(() => result.current.fetchPreviousPage());

  await waitFor(() => expect(result.current.data).toEqual(chat.turns));
});
