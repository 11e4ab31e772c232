import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { GetDataType, GetReturnType } from '@webext-core/messaging';

import { sendMessage, type Messages } from '../../messages';

/**
 * Runs a command in the background script, which carries on if the popup closes. It settles only
 * after the queries are current, so a result never shows beside stale data.
 */
export function useCommand<Type extends keyof Messages>(
  type: Type,
): UseMutationResult<GetReturnType<Messages[Type]>, Error, GetDataType<Messages[Type]>> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (data) => sendMessage(type, data),
    onSettled: () => queryClient.invalidateQueries(),
  });
}
