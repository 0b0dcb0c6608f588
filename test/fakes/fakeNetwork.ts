import type { LocalNetworkPermission, NetworkService, NetworkStatus } from '@/services/network';
import type { Unsubscribe } from '@/services/subscription';

import { ListenerSet } from './listenerSet';

export const WIFI_STATUS: NetworkStatus = { wifiConnected: true, ipAddress: '192.168.1.57' };
export const NO_WIFI_STATUS: NetworkStatus = { wifiConnected: false, ipAddress: null };

export class FakeNetwork implements NetworkService {
  status = WIFI_STATUS;
  networkName: string | null = 'Studio 5G';
  /** While true, `getNetworkName` never settles. */
  networkNameHangs = false;
  localNetworkPermission: LocalNetworkPermission = 'granted';
  private readonly listeners = new ListenerSet<NetworkStatus>();

  async getStatus(): Promise<NetworkStatus> {
    return this.status;
  }

  addStatusListener(listener: (status: NetworkStatus) => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  async getNetworkName(): Promise<string | null> {
    if (this.networkNameHangs) return new Promise(() => {});
    return this.status.wifiConnected ? this.networkName : null;
  }

  async getLocalNetworkPermission(): Promise<LocalNetworkPermission> {
    return this.localNetworkPermission;
  }

  /** Changes what the phone reports. Sockets are unaffected. */
  setStatus(changes: Partial<NetworkStatus>): void {
    this.status = { ...this.status, ...changes };
    this.listeners.emit(this.status);
  }
}
