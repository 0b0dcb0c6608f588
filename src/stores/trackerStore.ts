import { makeAutoObservable, reaction } from 'mobx';

import type { Services } from '@/services';
import type { Unsubscribe } from '@/services/subscription';
import type {
  CameraPermission,
  LimitedTrackingReason,
  TrackerSample,
  TrackerSessionEvent,
  TrackingState,
} from '@/services/tracker';

import type { PhoneStore } from './phoneStore';
import { STORE_OPTIONS } from './storeOptions';

/** `covered` means that another screen is on top of Tracking. */
type TrackingScreenState = 'closed' | 'covered' | 'visible';

interface Dependencies {
  phone: PhoneStore;
  services: Services;
}

/** Runs the AR session while the Tracking screen is visible. */
export class TrackerStore {
  readonly isSupported: boolean;
  screenState: TrackingScreenState = 'closed';
  cameraPermission: CameraPermission = 'undetermined';
  trackingState: TrackingState = 'notAvailable';
  limitedReason: LimitedTrackingReason | null = null;
  isInterrupted = false;
  failureMessage: string | null = null;

  constructor(private readonly dependencies: Dependencies) {
    this.isSupported = dependencies.services.tracker.isSupported();
    makeAutoObservable(this, {}, STORE_OPTIONS);
  }

  get isScreenOpen(): boolean {
    return this.screenState !== 'closed';
  }

  get isScreenVisible(): boolean {
    return this.screenState === 'visible' && this.dependencies.phone.isForeground;
  }

  get isSessionRunning(): boolean {
    return (
      this.isScreenVisible && this.isSupported && this.cameraPermission === 'granted' && this.failureMessage === null
    );
  }

  addSubscriptions(): Unsubscribe[] {
    const { tracker } = this.dependencies.services;
    return [
      tracker.addSampleListener(this.updateTrackingState),
      tracker.addSessionListener(this.handleSessionEvent),
      reaction(() => this.isScreenVisible, this.handleVisibilityChange),
      reaction(() => this.isSessionRunning, this.applySessionState),
    ];
  }

  setScreenState(screenState: TrackingScreenState): void {
    this.screenState = screenState;
  }

  async loadCameraPermission(): Promise<void> {
    this.setCameraPermission(await this.dependencies.services.tracker.getCameraPermission());
  }

  async requestCameraPermission(): Promise<void> {
    this.setCameraPermission(await this.dependencies.services.tracker.requestCameraPermission());
  }

  retrySession(): void {
    this.failureMessage = null;
  }

  private setCameraPermission(permission: CameraPermission): void {
    this.cameraPermission = permission;
  }

  private handleVisibilityChange(isVisible: boolean): void {
    this.dependencies.services.display.setKeepAwake(isVisible);
    if (isVisible) void this.loadCameraPermission();
    else this.failureMessage = null;
  }

  private applySessionState(isRunning: boolean): void {
    const { tracker } = this.dependencies.services;
    this.trackingState = 'notAvailable';
    this.limitedReason = null;
    this.isInterrupted = false;
    if (isRunning) tracker.startSession();
    else tracker.stopSession();
  }

  private updateTrackingState(sample: TrackerSample): void {
    this.trackingState = sample.trackingState;
    this.limitedReason = sample.limitedReason;
  }

  private handleSessionEvent(event: TrackerSessionEvent): void {
    this.isInterrupted = event.type === 'interrupted';
    if (event.type === 'failed') this.failureMessage = event.message;
  }
}
