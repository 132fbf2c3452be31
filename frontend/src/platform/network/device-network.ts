import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { NetworkMonitor } from './network-monitor';

export const deviceNetwork: NetworkMonitor = {
  isConnected: async () => (await getNetworkStateAsync()).isConnected !== false,
  subscribe(onChange) {
    addNetworkStateListener((state) => onChange(state.isConnected !== false));
  },
};
