import { openWebSocket } from '@/device/webSocket';
import { WEBSOCKET_PORT_OFFSET } from '@/link/constants';
import type { SocketAddress, SocketFactory } from '@/services/sockets';

const LOOPBACK_HOST = '127.0.0.1';

/**
 * Sends WebSockets for 127.0.0.1 to a real Blender and keeps all other traffic in memory. `onConnect` receives the
 * add-on's address before each in-memory connection attempt.
 */
export function routeSockets(fakeSockets: SocketFactory, onConnect: (address: SocketAddress) => void): SocketFactory {
  return {
    openWebSocket(address, handlers) {
      if (address.host === LOOPBACK_HOST) return openWebSocket(address, handlers);
      onConnect({ host: address.host, port: address.port - WEBSOCKET_PORT_OFFSET });
      return fakeSockets.openWebSocket(address, handlers);
    },

    openUdpSocket(localPort, handlers) {
      const socket = fakeSockets.openUdpSocket(localPort, handlers);
      return {
        close: () => socket.close(),
        send(text, destination) {
          // Only the `hello` of a connection has a token; a discovery probe has none.
          if (destination.host !== LOOPBACK_HOST && 'token' in JSON.parse(text)) onConnect(destination);
          socket.send(text, destination);
        },
      };
    },
  };
}
