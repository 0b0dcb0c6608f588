import type { SocketAddress, SocketFactory } from '@/services/sockets';

import type { Transport } from './addonLink';
import { WEBSOCKET_PORT_OFFSET } from './constants';

/** A WebSocket or a UDP socket that exchanges messages with one add-on. */
export interface TransportSocket {
  send(text: string): void;
  close(): void;
}

interface TransportSocketOptions {
  transport: Transport;
  /** The add-on's UDP address. */
  address: SocketAddress;
  /** Sent as soon as the socket can carry it. */
  firstMessage: string;
  onMessage(text: string): void;
  onClose(): void;
}

export function openTransportSocket(sockets: SocketFactory, options: TransportSocketOptions): TransportSocket {
  const { transport, firstMessage, onMessage, onClose } = options;
  const { host, port } = options.address;

  if (transport === 'ws') {
    const webSocket = sockets.openWebSocket(
      { host, port: port + WEBSOCKET_PORT_OFFSET },
      { onOpen: () => webSocket.send(firstMessage), onMessage, onClose },
    );
    return webSocket;
  }

  const udpSocket = sockets.openUdpSocket(0, {
    onMessage(text, sender) {
      if (sender.host === host && sender.port === port) onMessage(text);
    },
    onError: onClose,
  });
  udpSocket.send(firstMessage, { host, port });
  return { send: (text) => udpSocket.send(text, { host, port }), close: () => udpSocket.close() };
}
