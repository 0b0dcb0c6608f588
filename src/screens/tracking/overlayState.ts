import { makeAutoObservable } from 'mobx';
import { createContext, use } from 'react';

export type DialName = 'lens' | 'focus' | 'iris';
type SettingsTabName = 'motion' | 'lens' | 'recording' | 'guides';

/** What the operator has opened over the picture. It outlives a rotation, which replaces the controls. */
export class OverlayState {
  dial: DialName | null = null;
  panel: 'settings' | 'cameras' | null = null;
  settingsTab: SettingsTabName = 'motion';
  showsJoysticks = false;

  constructor() {
    makeAutoObservable(this, {}, { autoBind: true });
  }

  toggleDial(dial: DialName): void {
    this.dial = this.dial === dial ? null : dial;
  }

  toggleJoysticks(): void {
    this.showsJoysticks = !this.showsJoysticks;
  }

  openSettings(tab: SettingsTabName = this.settingsTab): void {
    this.panel = 'settings';
    this.settingsTab = tab;
  }

  openCameraPicker(): void {
    this.panel = 'cameras';
  }

  closePanel(): void {
    this.panel = null;
  }
}

export const OverlayContext = createContext<OverlayState | null>(null);

export function useOverlays(): OverlayState {
  const overlays = use(OverlayContext);
  if (!overlays) throw new Error('useOverlays requires an OverlayContext provider');
  return overlays;
}
