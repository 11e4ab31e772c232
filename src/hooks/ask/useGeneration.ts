import { useCallback } from 'react';

import { ApiError } from '../../../common/api/errors';
import { streamAnswer, type GenerationRequest, type StreamedAnswer } from '../../api/answerStream';
import { getAccount } from '../../database/syncState';
import { useAuth } from '../auth/useAuth';
import { useLibrary } from '../useLibrary';
import { useServices } from '../useServices';
import { pushPendingChanges } from './pushPendingChanges';

type Generate = (
  request: GenerationRequest,
  onText: (text: string) => void,
) => Promise<StreamedAnswer>;

/** Returns the one function through which the app has the server call the model. */
export function useGeneration(): Generate {
  const { apiUrl, fetch } = useServices();
  const library = useLibrary();
  const token = useAuth().credentials?.token;

  return useCallback(
    async (request, onText) => {
      if (!token) throw new ApiError('unauthorized', null, 'No account is signed in');
      await pushPendingChanges(library);
      const { aiConsent } = await library.database.read(getAccount);
      if (!aiConsent) throw new ApiError('consent_required', null, 'Account has aiConsent=false');
      try {
        return await streamAnswer(request, { fetch, baseUrl: apiUrl, token, onText });
      } finally {
        // Pulls the result and the balance, or whatever made the server refuse.
        void library.syncLoop.syncNow();
      }
    },
    [apiUrl, fetch, library, token],
  );
}
