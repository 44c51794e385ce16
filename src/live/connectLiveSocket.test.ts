import { createFakeServices } from '../../dev/fakes';
import type { FakeSocket } from '../../dev/fakes/FakeSocket';
import { connectLiveSocket } from './connectLiveSocket';

const ABNORMAL_CLOSE_CODE = 1006;

async function connectSocket() {
  const services = await createFakeServices();
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const listener = { onEvent: jest.fn(), onSubscribed: jest.fn(), onSessionEnded: jest.fn() };
  const disconnect = connectLiveSocket(services, 'token', listener);
  const { sockets } = services.device;
  return { disconnect, listener, sockets, getSocket: () => sockets.at(-1)! };
}

function measureReconnectDelayMs(socket: FakeSocket) {
  const closeTimeMs = Date.now();
  socket.listener.onClose(ABNORMAL_CLOSE_CODE);
  jest.runOnlyPendingTimers();
  return Date.now() - closeTimeMs;
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('sends the token as the first message, not in the URL', async () => {
  const { getSocket } = await connectSocket();

  getSocket().listener.onOpen();

  expect(getSocket()).toMatchObject({ url: 'wss://api.framewalk.test/live', sentTexts: ['token'] });
});

test('ignores an unknown kind', async () => {
  const { getSocket, listener } = await connectSocket();

  getSocket().receiveKind('weather_changed');

  expect(listener.onEvent).not.toHaveBeenCalled();
});

test('doubles the reconnect delay up to two minutes', async () => {
  const { getSocket } = await connectSocket();

  const delaysS = Array.from({ length: 8 }, () => measureReconnectDelayMs(getSocket()) / 1000);

  expect(delaysS).toEqual([2, 4, 8, 16, 32, 64, 120, 120]);
});

test('resets the reconnect delay after a subscription', async () => {
  const { getSocket } = await connectSocket();
  measureReconnectDelayMs(getSocket());

  getSocket().receiveKind('subscribed');

  expect(measureReconnectDelayMs(getSocket())).toBe(2000);
});

test('does not reconnect after the session has ended', async () => {
  const { getSocket, sockets } = await connectSocket();

  getSocket().listener.onClose(4401);
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});

test('cancels a scheduled reconnect on disconnect', async () => {
  const { disconnect, getSocket, sockets } = await connectSocket();
  getSocket().listener.onClose(ABNORMAL_CLOSE_CODE);

  disconnect();
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});

test('ends the first gap at the start of the handshake', async () => {
  const { getSocket, listener } = await connectSocket();
  const startTimeMs = Date.now();
  jest.advanceTimersByTime(500);

  getSocket().receiveKind('subscribed');

  expect(listener.onSubscribed).toHaveBeenLastCalledWith(startTimeMs);
});

test('ends a later gap at its message', async () => {
  const { getSocket, listener } = await connectSocket();
  getSocket().receiveKind('subscribed');
  jest.advanceTimersByTime(500);

  getSocket().receiveKind('subscribed');

  expect(listener.onSubscribed).toHaveBeenLastCalledWith(Date.now());
});
