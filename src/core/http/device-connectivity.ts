import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './connectivity';

export function createDeviceConnectivity(): Connectivity {
  // The default reachability check polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false)
      ),
  };
}
