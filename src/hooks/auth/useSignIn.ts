import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { createApiClient } from '../../../common/api/client';
import { requestSignInMail, verifyAppleCredential, verifyEmailCode } from '../../api/auth';
import { useServices } from '../useServices';
import { useAuth } from './useAuth';

const REQUEST_PREFERENCE = 'signInRequest';
const REQUEST_QUERY_KEY = ['signIn', 'request'];
const SIGN_IN_LINK = /^carrel:\/\/sign-in\/?\?code=([\w-]+)/;

interface SignInRequest {
  requestId: string;
  email: string;
}

interface Step<Input> {
  start: (input: Input) => void;
  isPending: boolean;
  error: Error | null;
}

export interface SignInFlow {
  /** The mail that awaits its code. Undefined while it is being read from the device. */
  request: SignInRequest | null | undefined;
  cancelRequest: () => void;
  sendMail: Step<string>;
  verifyCode: Step<string>;
  /** Null where the platform has no Apple sign-in. */
  signInWithApple: Step<void> | null;
}

function useStep<Input>(run: (input: Input) => Promise<void>): Step<Input> & { reset: () => void } {
  const { mutate, isPending, error, reset } = useMutation({ mutationFn: run });
  return { start: mutate, isPending, error, reset };
}

export function useSignIn(): SignInFlow {
  const { apiUrl, httpAdapter, preferences, appleSignIn, device } = useServices();
  const { signIn } = useAuth();
  const queryClient = useQueryClient();
  const api = useMemo(
    () => createApiClient({ baseUrl: apiUrl, adapter: httpAdapter }),
    [apiUrl, httpAdapter],
  );

  // The request is stored, because the app may be closed before its link is opened.
  const { data: request } = useQuery({
    queryKey: REQUEST_QUERY_KEY,
    queryFn: async () =>
      JSON.parse((await preferences.get(REQUEST_PREFERENCE)) ?? 'null') as SignInRequest | null,
  });
  const { data: isAppleAvailable } = useQuery({
    queryKey: ['signIn', 'isAppleAvailable'],
    queryFn: () => appleSignIn.isAvailable(),
  });

  async function storeRequest(newRequest: SignInRequest | null): Promise<void> {
    await preferences.set(REQUEST_PREFERENCE, JSON.stringify(newRequest));
    queryClient.setQueryData(REQUEST_QUERY_KEY, newRequest);
  }

  const verifyCode = useStep(async (code: string) => {
    if (!request) return;
    const body = { requestId: request.requestId, code, deviceName: device.name };
    await signIn(await verifyEmailCode(api, body));
    await storeRequest(null);
  });
  const sendMail = useStep(async (email: string) => {
    verifyCode.reset();
    await storeRequest({ email, requestId: await requestSignInMail(api, email) });
  });
  const signInWithApple = useStep(async () => {
    const credential = await appleSignIn.requestCredential();
    if (!credential) return;
    await signIn(await verifyAppleCredential(api, { ...credential, deviceName: device.name }));
  });

  const handleLink = useEffectEvent((url: string | null) => {
    const code = url && SIGN_IN_LINK.exec(url)?.[1];
    if (code && request) verifyCode.start(code);
  });
  const isRequestLoaded = request !== undefined;
  useEffect(() => {
    if (!isRequestLoaded) return;
    void device.getLaunchLink().then((url) => handleLink(url));
    return device.subscribeToLinks((url) => handleLink(url));
  }, [device, isRequestLoaded]);

  return {
    request,
    cancelRequest() {
      sendMail.reset();
      void storeRequest(null);
    },
    sendMail,
    verifyCode,
    signInWithApple: isAppleAvailable ? signInWithApple : null,
  };
}
