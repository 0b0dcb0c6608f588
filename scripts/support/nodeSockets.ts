import { createSocket } from 'node:dgram';

import { doNothing } from 'remeda';
import { WebSocket } from 'ws';

import type { SocketFactory } from '@/services/sockets';

/** Real sockets for the app's link when it runs in Node. */
export const nodeSockets: SocketFactory = {
  openWebSocket({ host, port }, handlers) {
    // React Native sends this Origin and does not compress.
    const socket = new WebSocket(`ws://${host}:${port}`, {
      origin: `http://${host}:${port}`,
      perMessageDeflate: false,
    });
    socket.on('open', () => handlers.onOpen());
    socket.on('message', (data) => handlers.onMessage(data.toString()));
    socket.on('close', () => handlers.onClose());
    // A `close` event follows every `error` event.
    socket.on('error', doNothing());

    return {
      send(text) {
        if (socket.readyState === WebSocket.OPEN) socket.send(text);
      },
      close() {
        for (const eventName of ['open', 'message', 'close']) socket.removeAllListeners(eventName);
        socket.close();
      },
    };
  },

  openUdpSocket(localPort, handlers) {
    const socket = createSocket({ type: 'udp4', reuseAddr: localPort !== 0 });
    let isClosed = false;
    let lastSend = Promise.resolve();
    socket.on('message', (data, { address, port }) => {
      if (!isClosed) handlers.onMessage(data.toString(), { host: address, port });
    });
    socket.on('error', (error) => {
      if (!isClosed) handlers.onError(error);
    });
    socket.bind(localPort);

    return {
      send(text, { host, port }) {
        if (!isClosed) lastSend = new Promise((resolve) => socket.send(text, port, host, () => resolve()));
      },
      close() {
        if (!isClosed) void lastSend.then(() => socket.close());
        isClosed = true;
      },
    };
  },
};
