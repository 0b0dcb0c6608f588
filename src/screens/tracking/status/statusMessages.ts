import type { LinkStatus } from '@/link/addonLink';
import type { LimitedTrackingReason } from '@/services/tracker';
import type { ConnectionStore } from '@/stores/connectionStore';
import type { Stores } from '@/stores/loadStores';
import type { PhoneCameraReason } from '@/stores/previewStore';
import type { TrackerStore } from '@/stores/trackerStore';
import type { ColorName } from '@/theme';

interface StateDescription {
  label: string;
  color: ColorName;
}

const LINK_STATES: Record<LinkStatus, StateDescription> = {
  idle: { label: 'Offline', color: 'textSecondary' },
  connecting: { label: 'Connecting', color: 'warning' },
  live: { label: 'Live', color: 'success' },
  reconnecting: { label: 'Reconnecting', color: 'warning' },
  lost: { label: 'Lost', color: 'danger' },
};

const LIMITED_TRACKING_DIAGNOSTICS: Record<LimitedTrackingReason, string> = {
  insufficientFeatures: 'Tracking limited: low light or featureless surface',
  excessiveMotion: 'Tracking limited: moving too fast',
  initializing: 'Starting tracking: move the phone slowly',
  relocalizing: 'Resuming tracking: look around slowly',
  unknown: 'Tracking limited',
};

/** Why Blender's picture is unavailable. */
export const PHONE_CAMERA_CAUSES: Record<PhoneCameraReason, string | null> = {
  operatorChoice: null,
  notConnected: 'Not connected to Blender',
  legacyAddon: 'This add-on has no preview',
  udp: 'No preview over UDP',
  no3dView: 'Open a 3D Viewport in Blender',
  noCamera: 'The scene has no camera',
  drawFailed: 'Blender couldn’t draw its view',
  waitingForFrame: 'Waiting for Blender’s picture',
};

export function describeState({ state, issue, playback }: ConnectionStore): StateDescription {
  if (issue === 'approvalRequired') return { label: 'Waiting for approval', color: 'warning' };
  if (issue === 'approvalDenied') return { label: 'Denied', color: 'danger' };
  if (issue === 'busy') return { label: 'Busy', color: 'warning' };
  if (issue === 'wifiOff') return LINK_STATES.idle;
  return playback ? { label: 'Playback', color: 'success' } : LINK_STATES[state.status];
}

/** Returns transport, latency and packet rate. */
export function describeStatistics({ state, statistics, issue }: ConnectionStore): string | null {
  if (state.transport === null || issue === 'wifiOff') return null;
  const { latencyMs, posesPerSecond } = statistics;
  const transport = state.transport === 'ws' ? 'WebSocket' : 'UDP';
  return latencyMs === null
    ? transport
    : `${transport} · ${Math.round(latencyMs)} ms · ${Math.round(posesPerSecond)} Hz`;
}

function getConnectionDiagnostic({ issue, profile }: ConnectionStore): string | null {
  if (issue === 'wifiOff') return 'Wi-Fi off';
  if (issue === 'differentNetwork') return 'Different network';
  if (issue === 'notResponding' && profile) return `Add-on not responding on port ${profile.port}`;
  return issue === 'closedByAddon' ? 'Add-on closed connection' : null;
}

function getTrackingDiagnostic(tracker: TrackerStore): string | null {
  if (tracker.isInterrupted) return 'Tracking paused: the camera is unavailable';
  if (!tracker.isSessionRunning || tracker.trackingState === 'normal') return null;
  return LIMITED_TRACKING_DIAGNOSTICS[tracker.limitedReason ?? 'initializing'];
}

function getSceneDiagnostic({ scene }: ConnectionStore): string | null {
  if (scene?.cameraIssue === 'hidden') return 'The camera is hidden in Blender';
  return scene?.overridingConstraintName ? `Constraint “${scene.overridingConstraintName}” overrides the phone` : null;
}

/** Returns the most serious current problem. */
export function getDiagnostic({ connection, tracker }: Stores): string | null {
  return getConnectionDiagnostic(connection) ?? getTrackingDiagnostic(tracker) ?? getSceneDiagnostic(connection);
}
