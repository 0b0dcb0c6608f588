import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { AccessibilityService } from './accessibility';
import type { AppStateService } from './appState';
import type { DialogService } from './dialogs';
import type { DisplayService } from './display';
import type { FileService } from './files';
import type { HapticsService } from './haptics';
import type { NetworkService } from './network';
import type { SocketFactory } from './sockets';
import type { SystemService } from './system';
import type { Tracker } from './tracker';

export interface CameraViewProps {
  style?: StyleProp<ViewStyle>;
}

/** Everything that the app needs from the phone. Each entry point passes its own implementation. */
export interface Services {
  accessibility: AccessibilityService;
  appState: AppStateService;
  /** The phone camera's image, scaled to fill the view. */
  CameraView: ComponentType<CameraViewProps>;
  dialogs: DialogService;
  display: DisplayService;
  files: FileService;
  haptics: HapticsService;
  network: NetworkService;
  sockets: SocketFactory;
  system: SystemService;
  tracker: Tracker;
}
