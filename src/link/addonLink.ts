import type { Unsubscribe } from '@/services/subscription';

import type { Command, CommandResult } from './commands';
import type { PreviewFrame, SceneState } from './incomingMessages';

export const TRANSPORT_PREFERENCES = ['auto', 'ws', 'udp'] as const;
export type TransportPreference = (typeof TRANSPORT_PREFERENCES)[number];
export type Transport = 'ws' | 'udp';

export interface LinkTarget {
  host: string;
  port: number;
  transport: TransportPreference;
  token: string;
  deviceName: string;
  pairingCode?: string;
}

/** What `hello_ack` reported. */
export interface AddonInfo {
  version: string;
  supportsExtension: boolean;
  cameraName: string | null;
  sceneFps: number;
  computerId: string | null;
  computerName: string | null;
}

export type LinkStatus = 'idle' | 'connecting' | 'live' | 'reconnecting' | 'lost';

export type LinkIssue = 'notResponding' | 'closedByAddon' | 'approvalRequired' | 'approvalDenied' | 'busy';

export interface LinkState {
  status: LinkStatus;
  /** The transport that carries commands; null unless live. */
  transport: Transport | null;
  udpLegacy: boolean;
  /** Can be `notResponding` while live, after three missed WebSocket pongs. */
  issue: LinkIssue | null;
  /** Null unless live. */
  addon: AddonInfo | null;
}

export interface LinkStatistics {
  /** Ping round-trip time; null before the first pong. */
  latencyMs: number | null;
  posesPerSecond: number;
}

export interface PoseMessage {
  sequenceNumber: number;
  timestampSeconds: number;
  position: readonly [number, number, number];
  rotation: readonly [number, number, number, number];
  focalLengthMm: number;
  recenterCount: number;
  focusDistanceMeters?: number;
  fStop?: number;
  depthOfFieldEnabled?: boolean;
  /** Set only on a pose that is resent for this take. */
  takeId?: string;
}

export interface LinkEvents {
  state: LinkState;
  /** Emitted on each change, and before the `state` event that reports `live`. */
  scene: SceneState;
  /** Emitted after the first pong, then once a second while live. */
  statistics: LinkStatistics;
  previewFrame: PreviewFrame;
}

/** The connection to one add-on. It reconnects by itself until `disconnect` is called. */
export interface AddonLink {
  /** Replaces any current connection. */
  connect(target: LinkTarget): void;
  disconnect(): void;
  getState(): LinkState;
  addListener<Name extends keyof LinkEvents>(name: Name, listener: (event: LinkEvents[Name]) => void): Unsubscribe;
  /** Drops the pose unless the link is live. */
  sendPose(pose: PoseMessage): void;
  /**
   * Transmits synchronously and never rejects. `startTake` and `focus`, which a base add-on does not
   * answer, resolve to `ok` at once for such an add-on.
   */
  sendCommand(command: Command, onProgress?: (fraction: number) => void): Promise<CommandResult>;
  acknowledgePreviewFrame(frameId: number): void;
}
