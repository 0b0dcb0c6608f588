import type { Services } from '@/services';

import { FakeAccessibility } from './fakeAccessibility';
import { FakeAppState } from './fakeAppState';
import { FakeDialogs } from './fakeDialogs';
import { FakeDisplay } from './fakeDisplay';
import { FakeFiles } from './fakeFiles';
import { FakeHaptics } from './fakeHaptics';
import { FakeNetwork } from './fakeNetwork';
import { FakeSockets } from './fakeSockets';
import { FakeSystem } from './fakeSystem';
import { FakeTracker } from './fakeTracker';

export interface FakeServices extends Services {
  accessibility: FakeAccessibility;
  appState: FakeAppState;
  dialogs: FakeDialogs;
  display: FakeDisplay;
  files: FakeFiles;
  haptics: FakeHaptics;
  network: FakeNetwork;
  sockets: FakeSockets;
  system: FakeSystem;
  tracker: FakeTracker;
}

export function createFakeServices(overrides?: Partial<FakeServices>): FakeServices;
export function createFakeServices<Overrides extends Partial<Services>>(
  overrides: Overrides,
): Omit<FakeServices, keyof Overrides> & Overrides;
export function createFakeServices(overrides: Partial<Services> = {}): Services {
  const defaults: FakeServices = {
    accessibility: new FakeAccessibility(),
    appState: new FakeAppState(),
    CameraView: () => null,
    dialogs: new FakeDialogs(),
    display: new FakeDisplay(),
    files: new FakeFiles(),
    haptics: new FakeHaptics(),
    network: new FakeNetwork(),
    sockets: new FakeSockets(),
    system: new FakeSystem(),
    tracker: new FakeTracker(),
  };
  return { ...defaults, ...overrides };
}
