import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  fetch: jest.fn(),
}));

const library = jest.mocked(NetInfo);

function createState(type: string, isConnected: boolean | null, isReachable: boolean | null) {
  return { type, isConnected, isInternetReachable: isReachable } as NetInfoState;
}

test('probes the Framewalk server instead of a third-party host', () => {
  createConnectivity('https://api.example.com');

  expect(library.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.example.com/health' }),
  );
});

test.each([
  ['working Wi-Fi', createState('wifi', true, true), { isOnline: true, isWifi: true }],
  ['a captive portal', createState('wifi', true, false), { isOnline: false, isWifi: true }],
  ['unprobed cellular', createState('cellular', true, null), { isOnline: true, isWifi: false }],
  ['flight mode', createState('none', false, false), { isOnline: false, isWifi: false }],
])('maps %s', async (_description, state, expected) => {
  library.fetch.mockResolvedValue(state);

  expect(await createConnectivity('https://api.example.com').getState()).toEqual(expected);
});

test('forwards a change to the listener', () => {
  const listener = jest.fn();
  createConnectivity('https://api.example.com').subscribe(listener);

  library.addEventListener.mock.lastCall![0](createState('none', false, false));

  expect(listener).toHaveBeenCalledWith({ isOnline: false, isWifi: false });
});
