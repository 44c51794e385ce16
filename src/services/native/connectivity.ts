import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import axios from 'axios';
import { AppState } from 'react-native';
import { createStore } from 'zustand';

import type { ConnectivityService, ConnectivityState } from '../system';

const PROBE_TIMEOUT_MS = 15_000;
export const ONLINE_PROBE_INTERVAL_MS = 60_000;
export const OFFLINE_PROBE_INTERVAL_MS = 5_000;

/** A captive portal also answers with status 200, so the body decides. */
async function isServerReachable(apiUrl: string): Promise<boolean> {
  try {
    const { data } = await axios.get(`${apiUrl}/health`, { timeout: PROBE_TIMEOUT_MS });
    return data.status === 'ok';
  } catch {
    return false;
  }
}

/**
 * NetInfo supplies only the network type. On Android its `isInternetReachable` repeats the system's
 * check of a Google host, whatever the configuration, and so is false where that host is blocked.
 */
export function createConnectivity(apiUrl: string): ConnectivityService {
  const store = createStore<ConnectivityState>(() => ({ isOnline: true, isWifi: false }));
  let networkType: string | undefined;
  let latestProbeId = 0;
  let probeTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function cancelProbe() {
    latestProbeId += 1;
    clearTimeout(probeTimeoutId);
  }

  async function probeServer() {
    cancelProbe();
    const probeId = latestProbeId;
    const isOnline = await isServerReachable(apiUrl);
    if (probeId === latestProbeId) {
      const intervalMs = isOnline ? ONLINE_PROBE_INTERVAL_MS : OFFLINE_PROBE_INTERVAL_MS;
      probeTimeoutId = setTimeout(probeServer, intervalMs);
      store.setState({ isOnline });
    }
  }

  function handleNetworkState({ type, isConnected }: NetInfoState) {
    const nextType = isConnected === false ? 'none' : type;
    if (nextType === networkType) {
      return;
    }
    networkType = nextType;
    // Until the probe of a new network ends, a request is worth attempting.
    store.setState({ isOnline: nextType !== 'none', isWifi: nextType === 'wifi' });
    if (nextType === 'none') {
      cancelProbe();
    } else {
      void probeServer();
    }
  }

  async function refreshState() {
    handleNetworkState(await NetInfo.refresh());
    if (networkType !== 'none' && !store.getState().isOnline) {
      await probeServer();
    }
  }

  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(handleNetworkState);
  // iOS reports no change of network to a suspended app.
  AppState.addEventListener('change', (status) => status === 'active' && refreshState());

  return {
    async getState() {
      handleNetworkState(await NetInfo.fetch());
      return store.getState();
    },
    refreshState,
    subscribe: (listener) => store.subscribe((state) => listener(state)),
  };
}
