import type { Unsubscribe } from './subscription';

export type TrackingState = 'normal' | 'limited' | 'notAvailable';

export type LimitedTrackingReason =
  'initializing' | 'excessiveMotion' | 'insufficientFeatures' | 'relocalizing' | 'unknown';

/** One ARKit frame: camera-to-world, +Y up, with camera axes fixed to the device. */
export interface TrackerSample {
  timestampSeconds: number;
  /** Metres. */
  position: readonly [number, number, number];
  /** Quaternion in xyzw order. */
  rotation: readonly [number, number, number, number];
  trackingState: TrackingState;
  /** Null unless `trackingState` is `limited`. */
  limitedReason: LimitedTrackingReason | null;
}

export type TrackerSessionEvent = { type: 'interrupted' } | { type: 'resumed' } | { type: 'failed'; message: string };

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

/** Coordinates in [0, 1] from the top left. */
export interface NormalizedPoint {
  x: number;
  y: number;
}

export interface Tracker {
  isSupported(): boolean;
  getCameraPermission(): Promise<CameraPermission>;
  requestCameraPermission(): Promise<CameraPermission>;
  /** Starts or resumes world tracking. A failure arrives as a `failed` session event. */
  startSession(): void;
  stopSession(): void;
  addSampleListener(listener: (sample: TrackerSample) => void): Unsubscribe;
  addSessionListener(listener: (event: TrackerSessionEvent) => void): Unsubscribe;
  /** Returns the distance in metres under a point of the camera view, or null when there is no estimate. */
  measureDepth(point: NormalizedPoint): Promise<number | null>;
}
