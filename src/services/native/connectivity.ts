import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { ConnectivityService, ConnectivityState } from '../system';

function toConnectivityState(state: NetInfoState): ConnectivityState {
  return {
    // Both values are null while unknown, and a request is then worth attempting.
    isOnline: state.isConnected !== false && state.isInternetReachable !== false,
    isWifi: state.type === 'wifi',
  };
}

export function createConnectivity(apiUrl: string): ConnectivityService {
  // The default probe polls a Google host. Probing the API also detects captive portals.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });

  return {
    getState: async () => toConnectivityState(await NetInfo.fetch()),
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(toConnectivityState(state))),
  };
}
