import { round } from 'remeda';

import type { LinkState } from '@/link/addonLink';
import { isSameSubnet } from '@/link/addresses';
import type { SceneState } from '@/link/incomingMessages';
import type { NetworkStatus } from '@/services/network';
import type { ConnectionProfile } from '@/storage/profile';
import { RECORD_FPS_OPTIONS, type RecordFps } from '@/storage/settings';

/** A fix that takes one tap. */
export type PreflightFix = { type: 'openSettings' | 'detect' | 'createCamera' } | { type: 'adoptFps'; fps: RecordFps };

export interface PreflightResult {
  check: 'wifi' | 'subnet' | 'addon' | 'camera' | 'fps';
  state: 'pending' | 'pass' | 'fail' | 'warn';
  message: string;
  fix?: PreflightFix;
}

interface PreflightInputs {
  profile: ConnectionProfile;
  network: NetworkStatus;
  networkName: string | null;
  isLocalNetworkDenied: boolean;
  linkState: LinkState;
  /** An answer proves that the network works, also on a hotspot or a routed subnet. */
  isAnswered: boolean;
  latencyMs: number | null;
  cameraName: string | null;
  scene: SceneState | null;
  sceneFps: number | null;
  recordFps: RecordFps;
}

type CheckOutcome = Omit<PreflightResult, 'check'>;

const CHECKING: CheckOutcome = { state: 'pending', message: 'Checking…' };
const WAITING_FOR_ADDON: CheckOutcome = { state: 'pending', message: 'Waiting for the add-on' };

function checkWifi({ network, networkName, isAnswered, linkState }: PreflightInputs): CheckOutcome {
  if (network.wifiConnected) return { state: 'pass', message: networkName ?? 'Connected' };
  if (isAnswered) return { state: 'pass', message: 'Connected directly or by hotspot' };
  if (linkState.issue === null) return CHECKING;
  return { state: 'fail', message: 'Wi-Fi is off. Turn it on and join your computer’s network.' };
}

function checkSubnet({ network: { ipAddress }, profile, isAnswered, linkState }: PreflightInputs): CheckOutcome {
  if (ipAddress && (isAnswered || isSameSubnet(ipAddress, profile.host))) {
    return { state: 'pass', message: `This phone is ${ipAddress}` };
  }
  if (isAnswered) return { state: 'pass', message: 'Your computer is reachable' };
  if (linkState.issue === null) return CHECKING;
  if (!ipAddress) return { state: 'fail', message: 'This phone has no Wi-Fi address yet.' };
  return {
    state: 'fail',
    message: `This phone is ${ipAddress}, on a different network. Join the same Wi-Fi as your computer.`,
  };
}

function checkAddon({ linkState, latencyMs, network, profile, isLocalNetworkDenied }: PreflightInputs): CheckOutcome {
  if (linkState.status === 'live') {
    const latency = latencyMs === null ? '' : ` in ${Math.max(1, Math.round(latencyMs))} ms`;
    return { state: 'pass', message: `Answered on port ${profile.port}${latency}` };
  }
  if (linkState.issue === 'approvalRequired') {
    return { state: 'pending', message: 'Press Allow in Blender’s Phone Camera panel.' };
  }
  if (linkState.issue === 'approvalDenied') {
    return { state: 'fail', message: 'This phone was denied. Press Allow beside its name in Blender.' };
  }
  if (linkState.issue === 'busy') {
    return { state: 'fail', message: 'Another phone is controlling the camera. Close the viewfinder on that phone.' };
  }
  if (isLocalNetworkDenied) {
    return {
      state: 'fail',
      message: 'Local Network access is off. Turn it on in Settings.',
      fix: { type: 'openSettings' },
    };
  }
  if (linkState.issue === null) return CHECKING;
  if (!network.wifiConnected) return { state: 'fail', message: 'The add-on can’t be reached without Wi-Fi.' };
  return {
    state: 'fail',
    message: `No answer on port ${profile.port}. Press Start Server in Blender’s Phone Camera panel and check the firewall.`,
    fix: { type: 'detect' },
  };
}

function checkCamera({ linkState, cameraName, scene }: PreflightInputs): CheckOutcome {
  if (linkState.status !== 'live') return WAITING_FOR_ADDON;
  if (cameraName === null) {
    return scene
      ? { state: 'warn', message: 'The scene has no camera.', fix: { type: 'createCamera' } }
      : { state: 'warn', message: 'The scene has no camera. Add one in Blender.' };
  }
  if (scene?.cameraIssue === 'not_editable') {
    return {
      state: 'warn',
      message: `${cameraName} is linked from another file and can’t be moved.`,
      fix: { type: 'createCamera' },
    };
  }
  if (scene?.cameraIssue === 'hidden') {
    return { state: 'warn', message: `${cameraName} is hidden. Show it in Blender’s Outliner.` };
  }
  if (scene?.overridingConstraintName) {
    return {
      state: 'warn',
      message: `The “${scene.overridingConstraintName}” constraint on ${cameraName} overrides the phone. Disable it for full control.`,
    };
  }
  return { state: 'pass', message: cameraName };
}

function checkFps({ sceneFps, recordFps }: PreflightInputs): CheckOutcome {
  if (sceneFps === null) return WAITING_FOR_ADDON;
  const matchingFps = RECORD_FPS_OPTIONS.find((fps) => fps === Math.round(sceneFps));
  if (matchingFps === recordFps) return { state: 'pass', message: `${round(sceneFps, 3)} FPS, the same as the scene` };
  const message = `The scene is ${round(sceneFps, 3)} FPS and you are recording at ${recordFps}.`;
  return matchingFps
    ? { state: 'warn', message, fix: { type: 'adoptFps', fps: matchingFps } }
    : { state: 'warn', message: `${message} Takes keep their real speed.` };
}

export function getPreflightResults(inputs: PreflightInputs): PreflightResult[] {
  return [
    { check: 'wifi', ...checkWifi(inputs) },
    { check: 'subnet', ...checkSubnet(inputs) },
    { check: 'addon', ...checkAddon(inputs) },
    { check: 'camera', ...checkCamera(inputs) },
    { check: 'fps', ...checkFps(inputs) },
  ];
}
