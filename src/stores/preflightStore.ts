import { computedStruct, makeAutoObservable, runInAction } from 'mobx';

import { Timer } from '@/link/timer';
import type { Services } from '@/services';

import type { ConnectionStore } from './connectionStore';
import type { PhoneStore } from './phoneStore';
import { getPreflightResults, type PreflightResult } from './preflightChecks';
import type { SettingsStore } from './settingsStore';
import { STORE_OPTIONS } from './storeOptions';

/** iOS sends no event when the operator answers the Local Network prompt. */
const PERMISSION_POLL_INTERVAL_MS = 2000;

interface Dependencies {
  connection: ConnectionStore;
  phone: PhoneStore;
  services: Services;
  settings: SettingsStore;
}

/** The five checks, which follow the link and the scene as they change. */
export class PreflightStore {
  private networkName: string | null = null;
  private isLocalNetworkDenied = false;
  private readonly permissionTimer = new Timer();

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable(this, { results: computedStruct }, STORE_OPTIONS);
  }

  /** Empty without a selected profile. */
  get results(): PreflightResult[] {
    const { connection, phone, settings } = this.dependencies;
    if (!connection.profile) return [];
    return getPreflightResults({
      profile: connection.profile,
      network: phone.network,
      networkName: this.networkName,
      isLocalNetworkDenied: this.isLocalNetworkDenied,
      linkState: connection.state,
      isAnswered: connection.isAnswered,
      latencyMs: connection.statistics.latencyMs,
      cameraName: connection.cameraName,
      scene: connection.scene,
      sceneFps: connection.sceneFps,
      recordFps: settings.values.recordFps,
    });
  }

  /** The first three checks pass exactly when the link is live, and the other two only warn. */
  get canContinue(): boolean {
    return this.dependencies.connection.isLive;
  }

  runChecks(profileId: string, pairingCode?: string): void {
    const { connection, phone } = this.dependencies;
    this.stopChecks();
    this.networkName = null;
    this.isLocalNetworkDenied = false;
    connection.connectProfile(profileId, pairingCode);
    void phone.loadState();
    void this.loadNetworkName();
    void this.loadLocalNetworkPermission();
    this.permissionTimer.startInterval(this.loadLocalNetworkPermission, PERMISSION_POLL_INTERVAL_MS);
  }

  /** The link stays connected for the next screen. */
  stopChecks(): void {
    this.permissionTimer.cancel();
  }

  /** No check waits for the name, because the call may never settle. */
  private async loadNetworkName(): Promise<void> {
    const networkName = await this.dependencies.services.network.getNetworkName();
    runInAction(() => {
      this.networkName = networkName;
    });
  }

  private async loadLocalNetworkPermission(): Promise<void> {
    const { connection, services } = this.dependencies;
    const permission =
      connection.profile && !connection.isAnswered
        ? await services.network.getLocalNetworkPermission(connection.profile)
        : 'granted';
    runInAction(() => {
      this.isLocalNetworkDenied = permission === 'denied';
    });
  }
}
