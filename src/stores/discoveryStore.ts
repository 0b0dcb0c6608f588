import { makeAutoObservable } from 'mobx';
import { unique } from 'remeda';

import { DEFAULT_PORT } from '@/link/constants';
import { scanForComputers, type DiscoveredComputer } from '@/link/discovery';
import { Timer } from '@/link/timer';
import type { Services } from '@/services';
import type { Unsubscribe } from '@/services/subscription';
import type { ConnectionProfile } from '@/storage/profile';

import type { PhoneStore } from './phoneStore';
import type { ProfileStore } from './profileStore';
import { STORE_OPTIONS } from './storeOptions';

/** Two announcement intervals. */
const SCAN_DURATION_MS = 4000;

interface DiscoveryResult {
  computer: DiscoveredComputer;
  savedProfile: ConnectionProfile | null;
  /** The saved profile has an earlier address of this computer. */
  hasMoved: boolean;
}

interface Dependencies {
  phone: PhoneStore;
  profiles: ProfileStore;
  services: Services;
}

export class DiscoveryStore {
  isScanning = false;
  private computers: readonly DiscoveredComputer[] = [];
  private cancelScan: Unsubscribe | null = null;
  private readonly timer = new Timer();

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable(this, {}, STORE_OPTIONS);
  }

  get results(): DiscoveryResult[] {
    return this.computers.map((computer) => {
      const savedProfile = this.dependencies.profiles.findComputerProfile(computer);
      return { computer, savedProfile, hasMoved: savedProfile !== null && savedProfile.host !== computer.host };
    });
  }

  startScan(): void {
    const { phone, profiles, services } = this.dependencies;
    this.stopScan();
    this.computers = [];
    this.isScanning = true;
    const ports = unique([DEFAULT_PORT, ...profiles.all.map((profile) => profile.port)]);
    this.cancelScan = scanForComputers(
      services.sockets,
      { phoneIpAddress: phone.network.ipAddress, ports },
      this.addComputer,
    );
    this.timer.startTimeout(this.stopScan, SCAN_DURATION_MS);
  }

  stopScan(): void {
    this.timer.cancel();
    this.cancelScan?.();
    this.cancelScan = null;
    this.isScanning = false;
  }

  private addComputer(computer: DiscoveredComputer): void {
    this.computers = [...this.computers, computer];
  }
}
