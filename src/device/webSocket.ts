import type { SocketAddress, WebSocketConnection, WebSocketHandlers } from '@/services/sockets';

export function openWebSocket({ host, port }: SocketAddress, handlers: WebSocketHandlers): WebSocketConnection {
  const socket = new WebSocket(`ws://${host}:${port}`);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = ({ data }) => {
    if (typeof data === 'string') handlers.onMessage(data);
  };
  // `close` also follows every `error` event.
  socket.onclose = () => handlers.onClose();

  return {
    send(text) {
      if (socket.readyState === WebSocket.OPEN) socket.send(text);
    },
    close() {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
}
