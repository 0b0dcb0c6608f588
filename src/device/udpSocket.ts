import dgram from 'react-native-udp';

import type { SocketAddress, UdpHandlers, UdpSocket } from '@/services/sockets';

/**
 * The native socket sends asynchronously and discards its queue on close. Its send callbacks cannot replace this
 * delay, because the library registers each one after starting the send and can lose it.
 */
const CLOSE_DELAY_MS = 250;

interface Datagram {
  text: string;
  destination: SocketAddress;
}

/**
 * When iOS refuses a send (no route, Local Network prompt on screen), the native socket closes without any callback.
 * It sends later datagrams from another port, on which it does not receive. Callbacks arrive in order, so a skipped
 * one reveals this, and the original port is then bound again.
 */
export function openUdpSocket(localPort: number, handlers: UdpHandlers): UdpSocket {
  const queuedDatagrams: Datagram[] = [];
  let unconfirmedDatagrams: Datagram[] = [];
  let isBound = false;
  let isClosed = false;
  let socket = bindSocket(localPort);

  function bindSocket(port: number): ReturnType<typeof dgram.createSocket> {
    // `reusePort` allows binding a port whose previous socket is still closing.
    const newSocket = dgram.createSocket({ type: 'udp4', reusePort: true });
    newSocket.on('listening', () => {
      isBound = true;
      for (const datagram of queuedDatagrams.splice(0)) sendDatagram(datagram);
    });
    newSocket.on('message', (data: Buffer, sender: { address: string; port: number }) => {
      if (!isClosed) handlers.onMessage(data.toString('utf8'), { host: sender.address, port: sender.port });
    });
    newSocket.on('error', (error: Error) => {
      if (!isClosed) handlers.onError(error);
    });
    newSocket.bind(port);
    return newSocket;
  }

  function sendDatagram(datagram: Datagram): void {
    const { host, port } = datagram.destination;
    unconfirmedDatagrams.push(datagram);
    socket.send(datagram.text, 0, undefined, port, host, () => confirmDatagram(datagram));
  }

  function confirmDatagram(datagram: Datagram): void {
    // The index is -1 for a late callback of a replaced socket.
    const index = unconfirmedDatagrams.indexOf(datagram);
    if (index === 0) unconfirmedDatagrams.shift();
    else if (index > 0 && !isClosed) replaceSocket(unconfirmedDatagrams.slice(index));
  }

  function replaceSocket(datagramsToResend: Datagram[]): void {
    const { port } = socket.address();
    socket.close();
    isBound = false;
    unconfirmedDatagrams = [];
    queuedDatagrams.push(...datagramsToResend);
    socket = bindSocket(port);
  }

  return {
    send(text, destination) {
      if (isClosed) return;
      if (isBound) sendDatagram({ text, destination });
      else queuedDatagrams.push({ text, destination });
    },
    close() {
      if (isClosed) return;
      isClosed = true;
      setTimeout(() => socket.close(), CLOSE_DELAY_MS);
    },
  };
}
