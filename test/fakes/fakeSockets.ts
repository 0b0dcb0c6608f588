import type {
  SocketAddress,
  SocketFactory,
  UdpHandlers,
  UdpSocket,
  WebSocketConnection,
  WebSocketHandlers,
} from '@/services/sockets';

export const BROADCAST_HOST = '255.255.255.255';
export const FAKE_PHONE_HOST = '192.168.1.57';

export interface Packet {
  transport: 'ws' | 'udp';
  source: SocketAddress;
  destination: SocketAddress;
  /** Empty for the packets that open and close a WebSocket. */
  text: string;
}

type PeerHandlers = Omit<WebSocketHandlers, 'onOpen'>;
type AcceptWebSocket = (connection: WebSocketConnection, client: SocketAddress) => PeerHandlers;

interface WebSocketPeer {
  address: SocketAddress;
  /** Null unless this end is open. */
  handlers: PeerHandlers | null;
}

const formatAddress = ({ host, port }: SocketAddress): string => `${host}:${port}`;

/** An in-memory network. The `SocketFactory` methods open the phone's sockets, and the others a computer's. */
export class FakeSockets implements SocketFactory {
  /** One-way delay. */
  latencyMs = 2;
  /** Off by default, as on an iPhone without the multicast entitlement. */
  deliversBroadcasts = false;
  /** Sees each packet as it is sent, and returns true to lose it. */
  dropFilter: ((packet: Packet) => boolean) | null = null;

  private nextEphemeralPort = 49152;
  private readonly phoneSockets = new Set<object>();
  private readonly udpBindings = new Map<string, UdpHandlers>();
  private readonly webSocketListeners = new Map<string, AcceptWebSocket>();

  /** The phone's sockets that are open or opening. */
  get openSocketCount(): number {
    return this.phoneSockets.size;
  }

  openUdpSocket(localPort: number, handlers: UdpHandlers): UdpSocket {
    const socket = this.bindUdpSocket({ host: FAKE_PHONE_HOST, port: localPort || this.nextEphemeralPort++ }, handlers);
    this.phoneSockets.add(socket);
    return socket;
  }

  openWebSocket(address: SocketAddress, handlers: WebSocketHandlers): WebSocketConnection {
    const client: WebSocketPeer = {
      address: { host: FAKE_PHONE_HOST, port: this.nextEphemeralPort++ },
      handlers: null,
    };
    const server: WebSocketPeer = { address, handlers: null };
    this.phoneSockets.add(client);
    this.transmitSegment(client, server, '', () => {
      if (!this.phoneSockets.has(client)) return;
      client.handlers = handlers;
      const acceptWebSocket = this.webSocketListeners.get(formatAddress(address));
      if (!acceptWebSocket) return this.closePeer(client)?.onClose();
      server.handlers = acceptWebSocket(this.createConnection(server, client), client.address);
      handlers.onOpen();
    });
    return this.createConnection(client, server);
  }

  bindUdpSocket(source: SocketAddress, handlers: UdpHandlers): UdpSocket {
    const key = formatAddress(source);
    let isBound = !this.udpBindings.has(key);
    if (isBound) this.udpBindings.set(key, handlers);
    const errorTimeout = isBound ? undefined : setTimeout(() => handlers.onError(new Error(`${key} is in use`)));
    const socket: UdpSocket = {
      send: (text, destination) => {
        if (!isBound) return;
        const reachesPhone = destination.host === BROADCAST_HOST && this.deliversBroadcasts;
        const receiverKey = formatAddress(reachesPhone ? { ...destination, host: FAKE_PHONE_HOST } : destination);
        this.transmitPacket({ transport: 'udp', source, destination, text }, () =>
          this.udpBindings.get(receiverKey)?.onMessage(text, source),
        );
      },
      close: () => {
        clearTimeout(errorTimeout);
        if (isBound) this.udpBindings.delete(key);
        isBound = false;
        this.phoneSockets.delete(socket);
      },
    };
    return socket;
  }

  listenForWebSockets(address: SocketAddress, acceptWebSocket: AcceptWebSocket): { close(): void } {
    this.webSocketListeners.set(formatAddress(address), acceptWebSocket);
    return { close: () => this.webSocketListeners.delete(formatAddress(address)) };
  }

  private createConnection(local: WebSocketPeer, remote: WebSocketPeer): WebSocketConnection {
    return {
      send: (text) => {
        if (!local.handlers) return;
        // TCP answers a segment for a closed socket with a reset.
        this.transmitSegment(local, remote, text, () =>
          remote.handlers ? remote.handlers.onMessage(text) : this.transmitClose(remote, local),
        );
      },
      close: () => {
        if (this.closePeer(local)) this.transmitClose(local, remote);
      },
    };
  }

  /** Returns the handlers of `peer` if it was open. */
  private closePeer(peer: WebSocketPeer): PeerHandlers | null {
    const { handlers } = peer;
    peer.handlers = null;
    this.phoneSockets.delete(peer);
    return handlers;
  }

  private transmitClose(sender: WebSocketPeer, receiver: WebSocketPeer): void {
    this.transmitSegment(sender, receiver, '', () => this.closePeer(receiver)?.onClose());
  }

  private transmitSegment(sender: WebSocketPeer, receiver: WebSocketPeer, text: string, onArrival: () => void): void {
    this.transmitPacket({ transport: 'ws', source: sender.address, destination: receiver.address, text }, onArrival);
  }

  private transmitPacket(packet: Packet, onArrival: () => void): void {
    if (!this.dropFilter?.(packet)) setTimeout(onArrival, this.latencyMs);
  }
}
