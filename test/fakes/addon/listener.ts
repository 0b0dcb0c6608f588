import type { Transport } from '@/link/addonLink';
import { ANNOUNCEMENT_PORT, WEBSOCKET_PORT_OFFSET } from '@/link/constants';
import type { SocketAddress } from '@/services/sockets';

import { BROADCAST_HOST, type FakeSockets } from '../fakeSockets';
import type { FakeAddonOptions } from './options';

/** One WebSocket or one UDP address of a client. */
export interface Endpoint extends SocketAddress {
  transport: Transport;
  send(text: string): void;
}

interface ListenerHandlers {
  onMessage(text: string, endpoint: Endpoint): void;
  onWebSocketClose(endpoint: Endpoint): void;
}

export interface Listener {
  broadcast(text: string): void;
  close(): void;
}

export function openListener(
  sockets: FakeSockets,
  { host, port, transports }: FakeAddonOptions,
  handlers: ListenerHandlers,
): Listener {
  const udpSocket = sockets.bindUdpSocket(
    { host, port },
    {
      onMessage(text, sender) {
        if (!transports.includes('udp')) return;
        handlers.onMessage(text, { ...sender, transport: 'udp', send: (reply) => udpSocket.send(reply, sender) });
      },
      onError(error) {
        throw error;
      },
    },
  );
  const openSockets = new Set<{ close(): void }>([udpSocket]);

  if (transports.includes('ws')) {
    const address = { host, port: port + WEBSOCKET_PORT_OFFSET };
    const listeningSocket = sockets.listenForWebSockets(address, (connection, client) => {
      const endpoint: Endpoint = { ...client, transport: 'ws', send: connection.send };
      openSockets.add(connection);
      return {
        onMessage: (text) => handlers.onMessage(text, endpoint),
        onClose() {
          openSockets.delete(connection);
          handlers.onWebSocketClose(endpoint);
        },
      };
    });
    openSockets.add(listeningSocket);
  }

  return {
    broadcast: (text) => udpSocket.send(text, { host: BROADCAST_HOST, port: ANNOUNCEMENT_PORT }),
    close: () => openSockets.forEach((socket) => socket.close()),
  };
}
