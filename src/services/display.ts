import type { Unsubscribe } from './subscription';

export const INTERFACE_ORIENTATIONS = [
  'portrait',
  'portrait-upside-down',
  'landscape-left',
  'landscape-right',
] as const;

/** UIKit's interface orientation. ARKit's camera axes are upright in `landscape-right`. */
export type InterfaceOrientation = (typeof INTERFACE_ORIENTATIONS)[number];

export interface DisplayService {
  getOrientation(): Promise<InterfaceOrientation>;
  addOrientationListener(listener: (orientation: InterfaceOrientation) => void): Unsubscribe;
  lockOrientation(orientation: InterfaceOrientation): void;
  unlockOrientation(): void;
  setKeepAwake(enabled: boolean): void;
}
