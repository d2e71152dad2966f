import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Network } from '@/features/shared/device';

// Left alone, NetInfo on iOS polls a Google address to learn whether the internet is reachable.
configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  onReconnect(listener) {
    let wasOffline = false;

    addEventListener(({ isConnected }) => {
      if (isConnected === null) return;
      if (isConnected && wasOffline) listener();
      wasOffline = !isConnected;
    });
  },
};
