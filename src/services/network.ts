import type { SocketAddress } from './sockets';
import type { Unsubscribe } from './subscription';

export interface NetworkStatus {
  /** False on cellular, which includes a phone that is the hotspot. */
  wifiConnected: boolean;
  /** The phone's IPv4 address on Wi-Fi. */
  ipAddress: string | null;
}

/** `unknown` also covers a permission prompt that is still on screen. */
export type LocalNetworkPermission = 'granted' | 'denied' | 'unknown';

export interface NetworkService {
  getStatus(): Promise<NetworkStatus>;
  addStatusListener(listener: (status: NetworkStatus) => void): Unsubscribe;
  /** Resolves to null when iOS withholds the name. It may never settle. */
  getNetworkName(): Promise<string | null>;
  getLocalNetworkPermission(address: SocketAddress): Promise<LocalNetworkPermission>;
}
