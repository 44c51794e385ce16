import { openSocket } from './sockets';

function connect() {
  const webSocket = { send: jest.fn(), close: jest.fn() } as unknown as WebSocket;
  Object.assign(globalThis, { WebSocket: jest.fn(() => webSocket) });
  const listener = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  return { listener, socket: openSocket('wss://api.framewalk.test/live', listener), webSocket };
}

test('reports the close code', () => {
  const { listener, webSocket } = connect();

  webSocket.onclose?.({ code: 4401 } as CloseEvent);

  expect(listener.onClose).toHaveBeenCalledWith(4401);
});

test('does not report a close that the app requested', () => {
  const { listener, socket, webSocket } = connect();

  socket.close();
  webSocket.onclose?.({ code: 1000 } as CloseEvent);

  expect(listener.onClose).not.toHaveBeenCalled();
});
