import axios, { AxiosError, type AxiosAdapter } from 'axios';

import type { NetworkMonitor } from '../../src/services/networkMonitor';
import { useDevControls } from '../controls';

export const switchableNetworkMonitor: NetworkMonitor = {
  subscribe: (listener) =>
    useDevControls.subscribe(({ isOffline }, previous) => {
      if (isOffline !== previous.isOffline) listener(!isOffline);
    }),
};

export const switchableHttpAdapter: AxiosAdapter = async (request) => {
  if (useDevControls.getState().isOffline) {
    throw new AxiosError('Offline mode is on', AxiosError.ERR_NETWORK, request);
  }
  return axios.getAdapter('xhr')(request);
};

/** Rejects while offline mode is on, and cuts open streams when it is switched on. */
export async function fetchUnlessOffline(url: string, init: RequestInit = {}): Promise<Response> {
  const offlineError = new TypeError('Offline mode is on');
  if (useDevControls.getState().isOffline) throw offlineError;

  const connection = new AbortController();
  const unsubscribe = switchableNetworkMonitor.subscribe(() => {
    unsubscribe();
    connection.abort(offlineError);
  });
  const signals = init.signal ? [init.signal, connection.signal] : [connection.signal];
  return fetch(url, { ...init, signal: AbortSignal.any(signals) });
}
