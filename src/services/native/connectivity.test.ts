import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import axios from 'axios';

import {
  createConnectivity,
  OFFLINE_PROBE_INTERVAL_MS,
  ONLINE_PROBE_INTERVAL_MS,
} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  fetch: jest.fn(),
  refresh: jest.fn(),
}));

const library = jest.mocked(NetInfo);
const HEALTHY_RESPONSE = { data: { status: 'ok' } };
let probe: jest.SpyInstance;

function setNetwork(type: string, isInternetReachable = true) {
  const state = { type, isConnected: type !== 'none', isInternetReachable } as NetInfoState;
  library.fetch.mockResolvedValue(state);
  library.refresh.mockResolvedValue(state);
  library.addEventListener.mock.lastCall![0](state);
}

async function startOnNetwork(type: string, isInternetReachable?: boolean) {
  const connectivity = createConnectivity('https://api.example.com');
  setNetwork(type, isInternetReachable);
  await jest.advanceTimersByTimeAsync(0);
  return connectivity;
}

beforeEach(() => {
  jest.useFakeTimers();
  probe = jest.spyOn(axios, 'get').mockResolvedValue(HEALTHY_RESPONSE);
});

afterEach(() => {
  probe.mockRestore();
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('probes the Framewalk server instead of a third-party host', async () => {
  await startOnNetwork('wifi');

  expect(probe.mock.lastCall[0]).toBe('https://api.example.com/health');
  expect(library.configure.mock.lastCall![0].reachabilityShouldRun?.()).toBe(false);
});

test('is online when the server answers and the system check fails', async () => {
  const connectivity = await startOnNetwork('wifi', false);

  expect(await connectivity.getState()).toEqual({ isOnline: true, isWifi: true });
});

test('is offline behind a captive portal', async () => {
  probe.mockResolvedValue({ data: '<html></html>' });

  const connectivity = await startOnNetwork('wifi');

  expect(await connectivity.getState()).toEqual({ isOnline: false, isWifi: true });
});

test('is online until the first probe ends', async () => {
  probe.mockReturnValue(new Promise(() => {}));

  const connectivity = await startOnNetwork('cellular');

  expect(await connectivity.getState()).toEqual({ isOnline: true, isWifi: false });
});

test('sends no probe in flight mode', async () => {
  await startOnNetwork('none');

  await jest.advanceTimersByTimeAsync(ONLINE_PROBE_INTERVAL_MS);

  expect(probe).not.toHaveBeenCalled();
});

test('reports a server that answers again', async () => {
  probe.mockRejectedValueOnce(new Error('timeout'));
  const listener = jest.fn();
  (await startOnNetwork('cellular')).subscribe(listener);

  await jest.advanceTimersByTimeAsync(OFFLINE_PROBE_INTERVAL_MS);

  expect(listener).toHaveBeenLastCalledWith({ isOnline: true, isWifi: false });
});

test('ignores the result of a probe on the previous network', async () => {
  const connectivity = createConnectivity('https://api.example.com');
  setNetwork('wifi');

  setNetwork('none');
  await jest.advanceTimersByTimeAsync(0);

  expect(await connectivity.getState()).toEqual({ isOnline: false, isWifi: false });
});

test('refreshState probes again while timers are paused', async () => {
  probe.mockRejectedValueOnce(new Error('timeout'));
  const connectivity = await startOnNetwork('cellular');

  await connectivity.refreshState();

  expect((await connectivity.getState()).isOnline).toBe(true);
});
