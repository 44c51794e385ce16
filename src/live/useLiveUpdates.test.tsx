import { focusManager, useQuery } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import type { DeviceSettingsUpdate } from '../../dev/fakes/deviceState';
import { createErrorResponse } from '../../dev/testing/FakeApi';
import { renderWithProviders } from '../../dev/testing/render';
import { createMe } from '../../dev/testing/sessionFactories';
import { getRankingsOptions } from '../api/generated/@tanstack/react-query.gen';
import { useMe } from '../api/me';
import { queryClient } from '../api/queryClient';
import { getSession, useSessionStatus } from '../session/sessionStore';
import { useLiveUpdates } from './useLiveUpdates';

function LiveQueries() {
  useMe();
  useQuery(getRankingsOptions());
  useLiveUpdates();
  return null;
}

/** Like the app's navigator, this unmounts the signed-in hooks when the session ends. */
function SessionGate() {
  return useSessionStatus() === 'signedIn' && <LiveQueries />;
}

async function renderLiveQueries(deviceSettings?: DeviceSettingsUpdate) {
  const { api, services } = await renderWithProviders(<SessionGate />, {
    api: { 'GET /rankings': { items: [] } },
    device: deviceSettings,
  });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const { device } = services;
  const receiveKind = (kind: string) => act(async () => device.sockets.at(-1)!.receiveKind(kind));
  return { api, device, receiveKind };
}

afterEach(() => {
  jest.restoreAllMocks();
  act(() => focusManager.setFocused(undefined));
});

test.each(['points_changed', 'follows_changed'])('refreshes the user on %s', async (kind) => {
  const { api, receiveKind } = await renderLiveQueries();
  api.stub({ 'GET /me': createMe({ pointsTotal: 20 }) });

  await receiveKind(kind);

  await waitFor(() => expect(getSession()?.user.pointsTotal).toBe(20));
});

test('leaves queries that an event cannot change', async () => {
  const { api, receiveKind } = await renderLiveQueries();

  await receiveKind('rankings_changed');

  expect(api.getRequests('GET /me')).toHaveLength(1);
});

test('does not load twice at launch', async () => {
  const { api, receiveKind } = await renderLiveQueries();

  await receiveKind('subscribed');

  expect(api.getRequests('GET /rankings')).toHaveLength(1);
});

test('refetches after a gap in delivery', async () => {
  const { api, receiveKind } = await renderLiveQueries();
  await receiveKind('subscribed');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);

  await receiveKind('subscribed');

  expect(api.getRequests('GET /rankings')).toHaveLength(2);
});

test.each([
  ['wifi', 4],
  ['cellular', 1],
] as const)(
  'on %s, four rankings events refetch %i time(s) at once',
  async (connectivity, count) => {
    const { api, receiveKind } = await renderLiveQueries({ connectivity });

    for (let index = 0; index < 4; index++) {
      await receiveKind('rankings_changed');
    }

    expect(api.getRequests('GET /rankings')).toHaveLength(1 + count);
  },
);

test('closes the socket in the background', async () => {
  const { device } = await renderLiveQueries();

  act(() => focusManager.setFocused(false));

  expect(device.sockets).toMatchObject([{ isClosed: true }]);
});

test('opens the socket only when the device is online', async () => {
  const { device } = await renderLiveQueries({ connectivity: 'offline' });
  expect(device.sockets).toEqual([]);

  await act(async () => device.configure({ connectivity: 'cellular' }));

  expect(device.sockets).toMatchObject([{ isClosed: false }]);
});

test('signs out when the server revokes the session', async () => {
  const { api, device } = await renderLiveQueries();
  api.stub({ 'GET /me': createErrorResponse(401, 'unauthenticated') });

  await act(async () => device.sockets[0]!.listener.onClose(4401));

  await waitFor(() => expect(getSession()).toBeNull());
});
