import dgram from 'react-native-udp';

import type { SocketAddress, UdpHandlers, UdpSocket } from '@/services/sockets';

/**
 * The native socket sends asynchronously and discards its queue on close. Its send callbacks cannot replace this
 * delay, because the library registers each one after starting the send and can lose it.
 */
const CLOSE_DELAY_MS = 250;

export function openUdpSocket(localPort: number, handlers: UdpHandlers): UdpSocket {
  // `reusePort` allows binding a port whose previous socket is still closing.
  const socket = dgram.createSocket({ type: 'udp4', reusePort: true });
  const queue: { text: string; destination: SocketAddress }[] = [];
  let isBound = false;
  let isClosed = false;

  function sendDatagram(text: string, { host, port }: SocketAddress): void {
    // Without a callback, one unreachable host would be reported as an error of the whole socket.
    socket.send(text, 0, undefined, port, host, () => {});
  }

  socket.on('listening', () => {
    isBound = true;
    for (const { text, destination } of queue.splice(0)) sendDatagram(text, destination);
  });
  socket.on('message', (data: Buffer, sender: { address: string; port: number }) => {
    if (!isClosed) handlers.onMessage(data.toString('utf8'), { host: sender.address, port: sender.port });
  });
  socket.on('error', (error: Error) => {
    if (!isClosed) handlers.onError(error);
  });
  socket.bind(localPort);

  return {
    send(text, destination) {
      if (isClosed) return;
      if (isBound) sendDatagram(text, destination);
      else queue.push({ text, destination });
    },
    close() {
      if (isClosed) return;
      isClosed = true;
      setTimeout(() => socket.close(), CLOSE_DELAY_MS);
    },
  };
}
