import { deviceNetwork } from '@/platform/network/device-network';
import type { NetworkMonitor } from '@/platform/network/network-monitor';
import { isSimulatedOffline } from './dev-settings';

export const devNetwork: NetworkMonitor = {
  isConnected: async () => !isSimulatedOffline.get() && deviceNetwork.isConnected(),
  subscribe(onChange) {
    const notifyChange = () => void devNetwork.isConnected().then(onChange);
    deviceNetwork.subscribe(notifyChange);
    isSimulatedOffline.subscribe(notifyChange);
  },
};
