import { addNetworkStateListener, type NetworkState } from 'expo-network';

export interface NetworkMonitor {
  /** Calls listener when the device gains, loses or changes its connection. Returns an unsubscribe. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

function isSameState(first: NetworkState, second: NetworkState): boolean {
  return (
    first.type === second.type &&
    first.isConnected === second.isConnected &&
    first.isInternetReachable === second.isInternetReachable
  );
}

export const expoNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // Android repeats the state on every change of signal strength or bandwidth.
    let previousState: NetworkState | undefined;
    const subscription = addNetworkStateListener((state) => {
      const isRepeated = previousState !== undefined && isSameState(state, previousState);
      previousState = state;
      if (!isRepeated) listener(state.isConnected === true);
    });
    return () => subscription.remove();
  },
};
