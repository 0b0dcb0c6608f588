import type { NormalizedPoint } from '@/services/tracker';

import type { TakeSummary } from './incomingMessages';

/** Inclusive sequence numbers. */
export type SequenceRange = readonly [first: number, last: number];

/** docs/protocol.md describes each command. */
export type Command =
  | { type: 'acquireControl'; streamId: string }
  | { type: 'releaseControl' }
  | {
      type: 'startTake';
      takeId: string;
      name: string;
      fps: number;
      firstSequenceNumber: number;
      startTimestampSeconds: number;
    }
  | { type: 'stopTake'; takeId: string; lastSequenceNumber?: number }
  | { type: 'focus'; focusDistanceMeters: number; normalizedPoint?: NormalizedPoint; measureOnly?: boolean }
  | { type: 'smoothTake'; takeId: string; actionName: string; strength: number }
  | { type: 'bakeTake'; takeId: string; actionName: string }
  | { type: 'getTake'; takeId: string }
  | { type: 'setActiveTake'; takeId: string }
  | { type: 'renameTake'; takeId: string; name: string }
  | { type: 'deleteTake'; takeId: string }
  | { type: 'playTake'; takeId: string; paused: boolean; frame?: number }
  | { type: 'stopPlayback' }
  | { type: 'selectCamera'; cameraName: string }
  | { type: 'createCamera' }
  | { type: 'startPreview'; longSidePixels: number }
  | { type: 'stopPreview' };

/** The fields of `ok`, `rec_done` and `rec_missing`. A base add-on supplies only `savedTake`. */
export interface CommandReply {
  take?: TakeSummary;
  savedTake?: { actionName: string; frameCount: number };
  missingRanges?: readonly SequenceRange[];
  remainingRangeSeconds?: number;
  focusDistanceMeters?: number;
}

export type CommandFailure =
  /** `errorCode` is null from a base add-on. */
  | { status: 'error'; errorCode: string | null; message: string }
  | { status: 'timeout' }
  /** The link was not live, or left `live` before the reply. */
  | { status: 'disconnected' }
  /** The command needs the extension, and the add-on speaks only the base protocol. */
  | { status: 'unsupported' };

export type CommandResult = ({ status: 'ok' } & CommandReply) | CommandFailure;
