import { addNetworkStateListener } from 'expo-network';

export interface NetworkMonitor {
  /** Calls listener when the device gains or loses its connection. Returns an unsubscribe. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export const expoNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected === true));
    return () => subscription.remove();
  },
};
