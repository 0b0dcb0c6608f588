import { DeviceEventEmitter, NativeModules } from 'react-native';

import { openUdpSocket } from '@/device/udpSocket';

// The library's JavaScript runs unchanged, over a mock of its native module.
jest.mock('react-native-udp', () => {
  const nativeModule = { createSocket: jest.fn(), bind: jest.fn(), send: jest.fn(), close: jest.fn() };
  jest.requireActual('react-native').NativeModules.UdpSockets = nativeModule;
  return jest.requireActual('react-native-udp');
});

const native = NativeModules.UdpSockets;
const DESTINATION = { host: '192.168.1.20', port: 9000 };
const BOUND_PORT = 50000;

function createSocketFixture() {
  const handlers = { onMessage: jest.fn(), onError: jest.fn() };
  const socket = openUdpSocket(0, handlers);
  return {
    socket,
    handlers,
    completeBind: (error = null) => native.bind.mock.lastCall.at(-1)(error, { address: '0.0.0.0', port: BOUND_PORT }),
    receiveText: (text) =>
      DeviceEventEmitter.emit(`udp-${native.bind.mock.lastCall[0]}-data`, {
        data: Buffer.from(text).toString('base64'),
        address: DESTINATION.host,
        port: DESTINATION.port,
      }),
  };
}

function getSentDatagrams() {
  return native.send.mock.calls.map(([, base64, port, host]) => ({
    text: Buffer.from(base64, 'base64').toString(),
    host,
    port,
  }));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  // The library logs every step in development.
  jest.spyOn(console, 'log').mockImplementation();
});

test('sends nothing before the socket is bound', () => {
  const { socket } = createSocketFixture();

  socket.send('hello', DESTINATION);

  expect(native.send).not.toHaveBeenCalled();
});

test('sends queued datagrams in order once the socket is bound', () => {
  const { socket, completeBind } = createSocketFixture();
  socket.send('first', DESTINATION);
  socket.send('second', DESTINATION);

  completeBind();

  expect(getSentDatagrams().map(({ text }) => text)).toEqual(['first', 'second']);
});

test('sends every byte of multi-byte text', () => {
  const { socket, completeBind } = createSocketFixture();
  completeBind();

  socket.send('テイク 🎬', DESTINATION);

  expect(getSentDatagrams()).toEqual([{ text: 'テイク 🎬', ...DESTINATION }]);
});

test('delivers a datagram as text with its sender', () => {
  const { handlers, receiveText } = createSocketFixture();

  receiveText('テイク 🎬');

  expect(handlers.onMessage).toHaveBeenCalledWith('テイク 🎬', DESTINATION);
});

test('reports a failed bind', () => {
  const { handlers, completeBind } = createSocketFixture();

  completeBind('Address already in use');

  expect(handlers.onError).toHaveBeenCalledWith(new Error('Address already in use'));
});

test('treats a failed send as a lost datagram', () => {
  const { socket, handlers, completeBind } = createSocketFixture();
  completeBind();
  socket.send('hello', DESTINATION);
  const onSent = native.send.mock.lastCall.at(-1);

  onSent('No route to host');

  expect(handlers.onError).not.toHaveBeenCalled();
});

describe('send callbacks', () => {
  function sendThreeDatagrams() {
    const fixture = createSocketFixture();
    fixture.completeBind();
    for (const text of ['first', 'second', 'third']) fixture.socket.send(text, DESTINATION);
    const [confirmFirst, confirmSecond, confirmThird] = native.send.mock.calls.map((call) => call.at(-1));
    native.send.mockClear();
    return { ...fixture, confirmFirst, confirmSecond, confirmThird };
  }

  function getRequestedPorts() {
    return native.bind.mock.calls.map(([, port]) => port);
  }

  test('keeps the native socket while no callback is skipped', () => {
    const { confirmFirst, confirmSecond } = sendThreeDatagrams();

    confirmFirst();
    confirmSecond();

    expect(getRequestedPorts()).toEqual([0]);
  });

  test('binds the same port once more after a skipped callback', () => {
    const { confirmSecond, confirmThird } = sendThreeDatagrams();

    confirmSecond();
    confirmThird();

    expect(getRequestedPorts()).toEqual([0, BOUND_PORT]);
  });

  test('closes the native socket that skipped a callback', () => {
    const { confirmSecond } = sendThreeDatagrams();
    const [socketId] = native.bind.mock.lastCall;

    confirmSecond();

    expect(native.close).toHaveBeenCalledWith(socketId, expect.any(Function));
  });

  test('resends the datagrams that followed a skipped callback', () => {
    const { confirmSecond, completeBind } = sendThreeDatagrams();
    confirmSecond();

    completeBind();

    expect(getSentDatagrams().map(({ text }) => text)).toEqual(['second', 'third']);
  });

  test('receives again after a skipped callback', () => {
    const { confirmSecond, completeBind, handlers, receiveText } = sendThreeDatagrams();
    confirmSecond();
    completeBind();

    receiveText('pong');

    expect(handlers.onMessage).toHaveBeenCalledWith('pong', DESTINATION);
  });

  test('ignores a skipped callback after close', () => {
    const { socket, confirmSecond } = sendThreeDatagrams();
    socket.close();

    confirmSecond();

    expect(getRequestedPorts()).toEqual([0]);
  });
});

test('sends a queued datagram before it closes the native socket', () => {
  const { socket, completeBind } = createSocketFixture();
  socket.send('release', DESTINATION);

  socket.close();
  completeBind();
  jest.runAllTimers();

  expect(native.send.mock.invocationCallOrder[0]).toBeLessThan(native.close.mock.invocationCallOrder[0]);
});

test('calls no handler after close', () => {
  const { socket, handlers, completeBind, receiveText } = createSocketFixture();
  socket.close();

  receiveText('late');
  completeBind('Address already in use');

  expect(handlers.onMessage).not.toHaveBeenCalled();
  expect(handlers.onError).not.toHaveBeenCalled();
});
