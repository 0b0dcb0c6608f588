import type { NetworkStatus } from '@/services/network';
import type { CameraPermission, LimitedTrackingReason } from '@/services/tracker';

import type { FakeAddon } from '../test/fakes/addon/fakeAddon';
import type { SharedSceneState } from '../test/fakes/addon/scene';
import { NO_WIFI_STATUS, WIFI_STATUS } from '../test/fakes/fakeNetwork';
import type { Simulator } from './simulator';

type Fault = (simulator: Simulator, active: boolean) => void;

/** Applies changed options and makes the phone send `hello` again. */
export function restartAddon(addon: FakeAddon): void {
  if (!addon.isRunning) return;
  addon.stop();
  addon.start();
}

function createNetworkFault(status: NetworkStatus, { dropsPackets }: { dropsPackets: boolean }): Fault {
  return ({ services }, active) => {
    services.sockets.dropFilter = active && dropsPackets ? () => true : null;
    services.network.setStatus(active ? status : WIFI_STATUS);
  };
}

function createAddonFault(applyToAddon: (addon: FakeAddon, active: boolean) => void): Fault {
  return ({ addons }, active) => addons.forEach((addon) => applyToAddon(addon, active));
}

function createSceneFault<Key extends keyof SharedSceneState>(
  key: Key,
  activeValue: SharedSceneState[Key],
  normalValue: SharedSceneState[Key],
): Fault {
  return createAddonFault((addon, active) => addon.updateScene({ [key]: active ? activeValue : normalValue }));
}

function createCommandFault(method: 'failNextCommand' | 'ignoreNextCommand'): Fault {
  return createAddonFault((addon, active) => {
    if (!active) return addon.commandFaults.clear();
    addon[method]('smooth');
    addon[method]('bake');
  });
}

function createTrackingFault(reason: LimitedTrackingReason): Fault {
  return ({ motion }, active) => (motion.limitedReason = active ? reason : null);
}

/** The app reads the permission when it returns to the foreground, as it does from the system's Settings. */
function createPermissionFault(permission: CameraPermission): Fault {
  return ({ activeFaults, services }, active) => {
    services.appState.setForeground(false);
    services.tracker.cameraPermission = active ? permission : 'granted';
    services.appState.setForeground(!activeFaults.has('In background'));
  };
}

const NETWORK_FAULTS = {
  'Wi-Fi off': createNetworkFault(NO_WIFI_STATUS, { dropsPackets: true }),
  'Different network': createNetworkFault({ wifiConnected: true, ipAddress: '10.44.0.12' }, { dropsPackets: true }),
  'Phone is hotspot': createNetworkFault(NO_WIFI_STATUS, { dropsPackets: false }),
} satisfies Record<string, Fault>;

const ADDON_FAULTS = {
  'Add-on stopped': createAddonFault((addon, active) => (active ? addon.stop() : addon.start())),
  'Not responding': createAddonFault((addon, active) => (addon.responding = !active)),
  'Older add-on (UDP)': createAddonFault((addon, active) => {
    addon.options.supportsExtension = !active;
    addon.options.transports = active ? ['udp'] : ['ws', 'udp'];
    restartAddon(addon);
  }),
  'Waiting for approval': createAddonFault((addon, active) => {
    addon.options.requiresApproval = active;
    addon.accessList.forgetClients();
    if (active) restartAddon(addon);
  }),
  Busy: createAddonFault((addon, active) => {
    addon.busy = active;
    if (active) restartAddon(addon);
  }),
  'No scene camera': createAddonFault((addon, active) => {
    const cameraNames = active ? [] : ['Hero Cam', 'Wide', 'Close-up'];
    addon.updateScene({ cameraName: cameraNames[0] ?? null, cameraNames });
  }),
  'Camera hidden': createSceneFault('cameraIssue', 'hidden', null),
  'Camera constrained': createSceneFault('overridingConstraintName', 'Track To', null),
  'Scene at 30 FPS': createSceneFault('sceneFps', 30, 24),
  'Vertical render': createSceneFault('renderAspect', 9 / 16, 16 / 9),
  'No 3D view': createSceneFault('previewIssue', 'no_3d_view', null),
  'Control paused': createSceneFault('controlPaused', true, false),
} satisfies Record<string, Fault>;

const TRACKING_FAULTS = {
  'On a tripod': ({ motion }, active) => (motion.swayEnabled = !active),
  'Low light': createTrackingFault('insufficientFeatures'),
  'Moving too fast': createTrackingFault('excessiveMotion'),
  Initializing: createTrackingFault('initializing'),
  Relocalizing: createTrackingFault('relocalizing'),
  Interrupted: ({ motion, services }, active) => {
    motion.interrupted = active;
    services.tracker.emitSessionEvent({ type: active ? 'interrupted' : 'resumed' });
  },
  'Camera not asked': createPermissionFault('undetermined'),
  'Camera denied': createPermissionFault('denied'),
} satisfies Record<string, Fault>;

const PHONE_FAULTS = {
  'In background': ({ services }, active) => services.appState.setForeground(!active),
  'Keyboard up': ({ screen }, active) => screen.setKeyboardVisible(active),
  'Reduce Motion': ({ services }, reduceMotion) => services.accessibility.setPreferences({ reduceMotion }),
  'Reduce Transparency': ({ services }, reduceTransparency) =>
    services.accessibility.setPreferences({ reduceTransparency }),
  'Saving fails': ({ services }, active) =>
    (services.files.writeError = active ? new Error('No space left on device') : null),
  // NavigationBar throws while this is active.
  'Rendering fails': () => {},
} satisfies Record<string, Fault>;

const DEFERRED_FAULTS = {
  'No network name': ({ services }, active) => (services.network.networkNameHangs = active),
  'Local network denied': ({ services }, active) => {
    services.sockets.dropFilter = active ? () => true : null;
    services.network.localNetworkPermission = active ? 'denied' : 'granted';
  },
  'Exact addresses only': (simulator, active) => (simulator.addonFollowsPhone = !active),
  'Nothing to focus on': ({ addons, services }, active) => {
    services.tracker.depthMeters = active ? null : 2.4;
    for (const addon of addons) addon.surfaceDistanceMeters = active ? null : 5;
  },
  'Smooth, Bake fail once': createCommandFault('failNextCommand'),
  'Smooth, Bake time out': createCommandFault('ignoreNextCommand'),
} satisfies Record<string, Fault>;

/** The app detects these only while it starts. */
export const LAUNCH_FAULTS = {
  'AR unsupported': ({ services }, active) => (services.tracker.supported = !active),
  'Loading fails': ({ services }, active) =>
    (services.files.readError = active ? new Error('Input/output error') : null),
} satisfies Record<string, Fault>;

export const FAULT_GROUPS = {
  Network: NETWORK_FAULTS,
  Blender: ADDON_FAULTS,
  Tracking: TRACKING_FAULTS,
  Phone: PHONE_FAULTS,
  'At the next Preflight, focus tap, Smooth or Bake': DEFERRED_FAULTS,
  'At launch (reloads the page)': LAUNCH_FAULTS,
};

/** Each fault and state that the control panel and the browser tests can switch on, by its label. */
export const FAULTS = {
  ...NETWORK_FAULTS,
  ...ADDON_FAULTS,
  ...TRACKING_FAULTS,
  ...PHONE_FAULTS,
  ...DEFERRED_FAULTS,
  ...LAUNCH_FAULTS,
};
export type FaultName = keyof typeof FAULTS;

/** The faults of one row set the same state, so only one of them can be active. */
export const EXCLUSIVE_FAULTS: FaultName[][] = [
  ['Wi-Fi off', 'Different network', 'Phone is hotspot', 'Local network denied'],
  ['Low light', 'Moving too fast', 'Initializing', 'Relocalizing'],
  ['Camera not asked', 'Camera denied'],
  ['Smooth, Bake fail once', 'Smooth, Bake time out'],
];
