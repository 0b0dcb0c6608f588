import type { DisplayService, InterfaceOrientation } from '@/services/display';
import type { Unsubscribe } from '@/services/subscription';

import { ListenerSet } from './listenerSet';

export class FakeDisplay implements DisplayService {
  keepAwake = false;
  lockedOrientation: InterfaceOrientation | null = null;
  private deviceOrientation: InterfaceOrientation;
  private readonly listeners = new ListenerSet<InterfaceOrientation>();

  constructor(public orientation: InterfaceOrientation = 'landscape-right') {
    this.deviceOrientation = orientation;
  }

  async getOrientation(): Promise<InterfaceOrientation> {
    return this.orientation;
  }

  addOrientationListener(listener: (orientation: InterfaceOrientation) => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  lockOrientation(orientation: InterfaceOrientation): void {
    this.lockedOrientation = orientation;
    this.updateOrientation();
  }

  unlockOrientation(): void {
    this.lockedOrientation = null;
    this.updateOrientation();
  }

  setKeepAwake(enabled: boolean): void {
    this.keepAwake = enabled;
  }

  /** The interface follows at once, or when it is unlocked. */
  rotateDevice(orientation: InterfaceOrientation): void {
    this.deviceOrientation = orientation;
    this.updateOrientation();
  }

  private updateOrientation(): void {
    const orientation = this.lockedOrientation ?? this.deviceOrientation;
    if (orientation === this.orientation) return;
    this.orientation = orientation;
    this.listeners.emit(orientation);
  }
}
