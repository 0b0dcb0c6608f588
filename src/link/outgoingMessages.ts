import type { LinkTarget, PoseMessage, Transport } from './addonLink';
import type { Command } from './commands';
import { MAX_NAME_CODE_POINTS, PROTOCOL_VERSION } from './constants';

/** `app` is the client version that a base add-on expects, not the version of this release. */
const HELLO_FIELDS = { t: 'hello', app: '2', protocolVersion: PROTOCOL_VERSION };

/** The wire type of each command, which a reply repeats in `of`. */
export const REQUEST_TYPES: Record<Command['type'], string> = {
  acquireControl: 'acquire_control',
  releaseControl: 'release_control',
  startTake: 'rec',
  stopTake: 'rec',
  focus: 'focus',
  smoothTake: 'smooth',
  bakeTake: 'bake',
  getTake: 'get_take',
  setActiveTake: 'set_active_take',
  renameTake: 'rename_take',
  deleteTake: 'delete_take',
  playTake: 'play_take',
  stopPlayback: 'stop_playback',
  selectCamera: 'select_camera',
  createCamera: 'create_camera',
  startPreview: 'start_preview',
  stopPreview: 'stop_preview',
};

export function encodeHello(target: LinkTarget, requestedTransport: Transport): string {
  return JSON.stringify({
    ...HELLO_FIELDS,
    want: requestedTransport,
    // The add-on refuses a longer name, and the operator cannot change it in the app.
    deviceName: Array.from(target.deviceName).slice(0, MAX_NAME_CODE_POINTS).join(''),
    token: target.token,
    pairingCode: target.pairingCode,
  });
}

export function encodeDiscoveryProbe(): string {
  return JSON.stringify({ ...HELLO_FIELDS, want: 'udp', discoveryOnly: true });
}

export function encodePing(pingNumber: number): string {
  return JSON.stringify({ t: 'ping', n: pingNumber });
}

export function encodePreviewAck(frameId: number): string {
  return JSON.stringify({ t: 'preview_ack', frameId });
}

/** Numbers are not rounded: a pose at full precision is about a third of one datagram. */
export function encodePose(pose: PoseMessage): string {
  return JSON.stringify({
    t: 'pose',
    seq: pose.sequenceNumber,
    ts: pose.timestampSeconds,
    p: pose.position,
    q: pose.rotation,
    fl: pose.focalLengthMm,
    recenterCount: pose.recenterCount,
    focusDistanceMeters: pose.focusDistanceMeters,
    fStop: pose.fStop,
    depthOfFieldEnabled: pose.depthOfFieldEnabled,
    takeId: pose.takeId,
  });
}

function getWireFields(command: Command): object {
  switch (command.type) {
    case 'startTake': {
      const { type, startTimestampSeconds, ...fields } = command;
      return { on: true, startTimestamp: startTimestampSeconds, ...fields };
    }
    case 'stopTake':
      return { on: false, takeId: command.takeId, lastSequenceNumber: command.lastSequenceNumber };
    case 'focus': {
      const { focusDistanceMeters, normalizedPoint: point, measureOnly } = command;
      return { d: focusDistanceMeters, normalizedPoint: point && [point.x, point.y], measureOnly };
    }
    case 'smoothTake':
      return { action: command.actionName, strength: command.strength, takeId: command.takeId };
    case 'bakeTake':
      return { action: command.actionName, takeId: command.takeId };
    default: {
      const { type, ...fields } = command;
      return fields;
    }
  }
}

export function encodeCommand(command: Command, requestId: string | undefined): string {
  return JSON.stringify({ t: REQUEST_TYPES[command.type], requestId, ...getWireFields(command) });
}
