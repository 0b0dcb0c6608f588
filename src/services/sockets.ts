export interface SocketAddress {
  host: string;
  port: number;
}

export interface WebSocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called once, when connecting fails or the peer closes. */
  onClose(): void;
}

export interface WebSocketConnection {
  /** Drops `text` unless the connection is open. */
  send(text: string): void;
  /** No handler is called after this. */
  close(): void;
}

export interface UdpHandlers {
  onMessage(text: string, sender: SocketAddress): void;
  /** The socket could not bind or is no longer usable. */
  onError(error: Error): void;
}

export interface UdpSocket {
  /** Queues `text` until the socket is bound. A failed send is equivalent to a lost datagram. */
  send(text: string, destination: SocketAddress): void;
  /** Sends the queued datagrams first. No handler is called after this. */
  close(): void;
}

/** Neither method throws or calls a handler synchronously. */
export interface SocketFactory {
  openWebSocket(address: SocketAddress, handlers: WebSocketHandlers): WebSocketConnection;
  /** `localPort` 0 selects an ephemeral port. */
  openUdpSocket(localPort: number, handlers: UdpHandlers): UdpSocket;
}
