import { openWebSocket } from '@/device/webSocket';

const CONNECTING = 0;
const OPEN = 1;

function createConnectionFixture(readyState = OPEN) {
  const socket = { readyState, send: jest.fn(), close: jest.fn(() => socket.onclose?.()) };
  globalThis.WebSocket = Object.assign(
    jest.fn(() => socket),
    { OPEN },
  );
  const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  return { socket, handlers, connection: openWebSocket({ host: '127.0.0.1', port: 9001 }, handlers) };
}

test('connects to the given host and port', () => {
  createConnectionFixture();

  expect(WebSocket).toHaveBeenCalledWith('ws://127.0.0.1:9001');
});

test.each([
  ['sends text while open', OPEN, [['hello']]],
  ['drops text while connecting', CONNECTING, []],
])('%s', (_title, readyState, expectedCalls) => {
  const { socket, connection } = createConnectionFixture(readyState);

  connection.send('hello');

  expect(socket.send.mock.calls).toEqual(expectedCalls);
});

test('delivers only text frames', () => {
  const { socket, handlers } = createConnectionFixture();

  for (const data of [new ArrayBuffer(4), 'pong']) socket.onmessage({ data });

  expect(handlers.onMessage.mock.calls).toEqual([['pong']]);
});

test('reports a close by the peer', () => {
  const { socket, handlers } = createConnectionFixture();

  socket.onclose();

  expect(handlers.onClose).toHaveBeenCalledTimes(1);
});

test('does not report its own close', () => {
  const { socket, handlers, connection } = createConnectionFixture();

  connection.close();

  expect(socket.close).toHaveBeenCalled();
  expect(handlers.onClose).not.toHaveBeenCalled();
});
