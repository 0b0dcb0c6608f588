import type { Unsubscribe } from '@/services/subscription';
import type {
  CameraPermission,
  NormalizedPoint,
  Tracker,
  TrackerSample,
  TrackerSessionEvent,
} from '@/services/tracker';

import { ListenerSet } from './listenerSet';

export const SAMPLE_INTERVAL_SECONDS = 1 / 60;

export class FakeTracker implements Tracker {
  supported = true;
  cameraPermission: CameraPermission = 'granted';
  /** The operator's answer to the prompt, which appears only while the permission is `undetermined`. */
  permissionPromptResult: CameraPermission = 'granted';
  depthMeters: number | null = 2.4;
  readonly measuredPoints: NormalizedPoint[] = [];
  isSessionRunning = false;
  /** ARKit's timestamps are the system uptime, so they never start at 0. */
  lastSample: TrackerSample = {
    timestampSeconds: 1000,
    position: [0, 0, 0],
    rotation: [0, 0, 0, 1],
    trackingState: 'normal',
    limitedReason: null,
  };
  private readonly sampleListeners = new ListenerSet<TrackerSample>();
  private readonly sessionListeners = new ListenerSet<TrackerSessionEvent>();

  isSupported(): boolean {
    return this.supported;
  }

  async getCameraPermission(): Promise<CameraPermission> {
    return this.cameraPermission;
  }

  async requestCameraPermission(): Promise<CameraPermission> {
    if (this.cameraPermission === 'undetermined') this.cameraPermission = this.permissionPromptResult;
    return this.cameraPermission;
  }

  startSession(): void {
    this.isSessionRunning = true;
  }

  stopSession(): void {
    this.isSessionRunning = false;
  }

  addSampleListener(listener: (sample: TrackerSample) => void): Unsubscribe {
    return this.sampleListeners.add(listener);
  }

  addSessionListener(listener: (event: TrackerSessionEvent) => void): Unsubscribe {
    return this.sessionListeners.add(listener);
  }

  async measureDepth(point: NormalizedPoint): Promise<number | null> {
    this.measuredPoints.push(point);
    return this.depthMeters;
  }

  /** Delivers one sample while the session runs. By default it is the previous pose, `normal`, 1/60 s later. */
  emitSample(overrides: Partial<TrackerSample> = {}): void {
    this.lastSample = {
      ...this.lastSample,
      timestampSeconds: this.lastSample.timestampSeconds + SAMPLE_INTERVAL_SECONDS,
      trackingState: 'normal',
      limitedReason: null,
      ...overrides,
    };
    if (this.isSessionRunning) this.sampleListeners.emit(this.lastSample);
  }

  emitSessionEvent(event: TrackerSessionEvent): void {
    if (event.type === 'failed') this.isSessionRunning = false;
    this.sessionListeners.emit(event);
  }
}
