import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../system';

export function createNetworkMonitor(): NetworkMonitor {
  // Sync finds out whether the server is reachable, so NetInfo need not poll a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(state =>
        listener({
          isConnected: state.isConnected !== false,
          wifi:
            state.type === NetInfoStateType.wifi
              ? { ipAddress: state.details.ipAddress, subnetMask: state.details.subnet }
              : null,
        }),
      ),
  };
}
