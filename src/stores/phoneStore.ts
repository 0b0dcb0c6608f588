import { makeAutoObservable, observableStruct } from 'mobx';

import type { Services } from '@/services';
import type { AccessibilityPreferences } from '@/services/accessibility';
import type { InterfaceOrientation } from '@/services/display';
import type { NetworkStatus } from '@/services/network';
import type { Unsubscribe } from '@/services/subscription';

import { STORE_OPTIONS } from './storeOptions';

/** The phone's system state, as observables. */
export class PhoneStore {
  isForeground = true;
  network: NetworkStatus = { wifiConnected: false, ipAddress: null };
  orientation: InterfaceOrientation = 'portrait';
  reduceMotion = false;
  reduceTransparency = false;
  private lockedOrientation: InterfaceOrientation | null = null;

  constructor(private readonly services: Services) {
    makeAutoObservable(this, { network: observableStruct }, STORE_OPTIONS);
  }

  /** iOS can refuse a lock and rotate the interface anyway, which must not roll the shot. */
  get cameraOrientation(): InterfaceOrientation {
    return this.lockedOrientation ?? this.orientation;
  }

  async loadState(): Promise<void> {
    const { accessibility, display, network } = this.services;
    await Promise.all([
      network.getStatus().then(this.setNetwork),
      display.getOrientation().then(this.setOrientation),
      accessibility.getPreferences().then(this.setPreferences),
    ]);
  }

  addSubscriptions(): Unsubscribe[] {
    const { accessibility, appState, display, network } = this.services;
    return [
      appState.addForegroundListener(this.setForeground),
      network.addStatusListener(this.setNetwork),
      display.addOrientationListener(this.setOrientation),
      accessibility.addPreferencesListener(this.setPreferences),
    ];
  }

  setOrientationLocked(isLocked: boolean): void {
    this.lockedOrientation = isLocked ? this.orientation : null;
    if (isLocked) this.services.display.lockOrientation(this.orientation);
    else this.services.display.unlockOrientation();
  }

  private setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    // A suspended app receives no change events.
    if (isForeground) void this.loadState();
  }

  private setNetwork(network: NetworkStatus): void {
    this.network = network;
  }

  private setOrientation(orientation: InterfaceOrientation): void {
    this.orientation = orientation;
  }

  private setPreferences(changes: Partial<AccessibilityPreferences>): void {
    this.reduceMotion = changes.reduceMotion ?? this.reduceMotion;
    this.reduceTransparency = changes.reduceTransparency ?? this.reduceTransparency;
  }
}
