import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteAnswer } from '../../api/ask';
import { removeAskQueries } from '../../database/askQueries';
import { useLibrary } from '../useLibrary';

/** Deletes an answer on every device. It needs a connection. */
export function useDeleteAnswer(
  onDeleted: (askId: string) => void,
): UseMutationResult<void, Error, string> {
  const { api, database } = useLibrary();
  return useMutation({
    async mutationFn(askId) {
      await deleteAnswer(api, askId);
      await database.write((sql) => removeAskQueries(sql, [askId]));
      onDeleted(askId);
    },
  });
}
