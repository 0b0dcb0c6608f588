import { EventEmitter } from 'eventemitter3';
import { computed, makeAutoObservable, reaction } from 'mobx';

import type { AddonLink, PoseMessage } from '@/link/addonLink';
import { NEUTRAL_JOYSTICKS } from '@/motion/joystickMotion';
import { MotionPipeline } from '@/motion/motionPipeline';
import type { JoystickInput, MotionControls } from '@/motion/types';
import type { Services } from '@/services';
import type { Unsubscribe } from '@/services/subscription';
import type { TrackerSample } from '@/services/tracker';

import type { ConnectionStore } from './connectionStore';
import type { ControlStore } from './controlStore';
import type { LensStore } from './lensStore';
import type { PhoneStore } from './phoneStore';
import type { SettingsStore } from './settingsStore';
import { STORE_OPTIONS } from './storeOptions';
import type { TrackerStore } from './trackerStore';

interface Dependencies {
  connection: ConnectionStore;
  control: ControlStore;
  lens: LensStore;
  link: AddonLink;
  phone: PhoneStore;
  services: Services;
  settings: SettingsStore;
  tracker: TrackerStore;
}

/** Turns each tracker sample into a pose and sends it. Poses are not observable, so that one causes no render. */
export class PoseStore {
  isHolding = false;
  /** The running AR session has produced a pose. */
  hasPose = false;
  private joysticks = NEUTRAL_JOYSTICKS;
  private pipeline = new MotionPipeline();
  private latestSample: TrackerSample | null = null;
  private latestPose: PoseMessage | null = null;
  private nextSequenceNumber = 0;
  private recenterCount = 0;
  private readonly events = new EventEmitter<{ pose: [PoseMessage] }>();

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'controls' | 'latestSample' | 'latestPose' | 'nextSequenceNumber'>(
      this,
      { controls: computed({ keepAlive: true }), latestSample: false, latestPose: false, nextSequenceNumber: false },
      STORE_OPTIONS,
    );
  }

  private get controls(): MotionControls {
    const { connection, phone, settings } = this.dependencies;
    const { sensitivity, smoothing, positionScale, rotationOnly, levelHorizon, moveSpeedMetersPerSecond } =
      settings.values;
    return {
      orientation: phone.cameraOrientation,
      sensitivity,
      smoothing,
      positionScale,
      axisLocks: settings.preset.axisLocks,
      rotationOnly,
      levelHorizon,
      // The operator gets the same framing back after reviewing a take.
      hold: this.isHolding || connection.playback !== null,
      joysticks: this.joysticks,
      moveSpeedMetersPerSecond,
    };
  }

  addSubscriptions(): Unsubscribe[] {
    const { services, tracker } = this.dependencies;
    return [
      services.tracker.addSampleListener(this.handleSample),
      reaction(() => tracker.isScreenOpen, this.resetPipeline),
      reaction(() => tracker.isSessionRunning && !tracker.isInterrupted, this.handleSessionChange),
    ];
  }

  addPoseListener(listener: (pose: PoseMessage) => void): Unsubscribe {
    this.events.on('pose', listener);
    return () => void this.events.off('pose', listener);
  }

  getLatestPose(): PoseMessage | null {
    return this.latestPose;
  }

  recenterCamera(): void {
    this.pipeline.recenter();
    this.recenterCount += 1;
    // A take starts at the latest pose, which must not precede the Recenter.
    if (this.latestSample) this.processSample(this.latestSample);
  }

  setHolding(isHolding: boolean): void {
    this.isHolding = isHolding;
  }

  setJoysticks(changes: Partial<JoystickInput>): void {
    this.joysticks = { ...this.joysticks, ...changes };
  }

  private resetPipeline(): void {
    this.pipeline = new MotionPipeline();
    this.recenterCount = 0;
  }

  private handleSessionChange(): void {
    this.pipeline.markDiscontinuity();
    this.latestSample = null;
    this.latestPose = null;
    this.hasPose = false;
    this.isHolding = false;
    this.joysticks = NEUTRAL_JOYSTICKS;
  }

  private handleSample(sample: TrackerSample): void {
    if (sample.timestampSeconds > (this.latestSample?.timestampSeconds ?? -Infinity)) this.processSample(sample);
  }

  private processSample(sample: TrackerSample): void {
    const { control, lens, link, settings } = this.dependencies;
    const { timestampSeconds } = sample;
    const cameraPose = this.pipeline.processSample(sample, this.controls);
    if (!cameraPose) return;

    const pose: PoseMessage = {
      sequenceNumber: this.nextSequenceNumber++,
      timestampSeconds,
      position: cameraPose.position,
      rotation: cameraPose.rotation,
      focalLengthMm: settings.values.focalLengthMm,
      recenterCount: this.recenterCount,
      ...lens.getPoseValues(timestampSeconds),
    };
    if (control.hasControl) link.sendPose(pose);
    this.latestSample = sample;
    this.latestPose = pose;
    this.hasPose = true;
    this.events.emit('pose', pose);
  }
}
