import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../types';

// Left alone, NetInfo probes a Google address on iOS, and a guest must send nothing.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  // Null means not known yet, and then the call is worth trying.
  isConnected: async () => (await NetInfo.fetch()).isConnected !== false,
  onConnect(listener) {
    let wasConnected = true;
    return NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected && !wasConnected) listener();
      wasConnected = isConnected === true;
    });
  },
};
