import { quat } from 'gl-matrix';

import type { TrackerSample } from '@/services/tracker';

import { CameraRig } from './cameraRig';
import { JoystickMotion } from './joystickMotion';
import { PoseFilter } from './poseFilter';
import { PositionPredictor } from './positionPredictor';
import { decomposeRotation, ZERO_VECTOR } from './rotations';
import type { CameraPose, MotionControls, Quaternion } from './types';

const QUATERNION_LENGTH_TOLERANCE = 0.1;

/** The state of one run of continuous samples. */
interface Segment {
  timestampSeconds: number;
  predictor: PositionPredictor;
  filter: PoseFilter;
  joystickMotion: JoystickMotion;
}

/** Returns null when `sample` has a non-finite value or its rotation is not a unit quaternion. */
function getPhonePose(sample: TrackerSample): CameraPose | null {
  const isValid =
    Number.isFinite(sample.timestampSeconds) &&
    sample.position.every(Number.isFinite) &&
    Math.abs(quat.length(sample.rotation) - 1) < QUATERNION_LENGTH_TOLERANCE;
  if (!isValid) return null;

  const rotation: Quaternion = [0, 0, 0, 1];
  quat.normalize(rotation, sample.rotation);
  return { position: sample.position, rotation };
}

/** Converts tracker samples to camera poses relative to the last Recenter. Only Recenter makes the output jump. */
export class MotionPipeline {
  private output: CameraPose | null = null;
  /** Null until the next `normal` sample sets the origin. */
  private rig: CameraRig | null = null;
  private segment: Segment | null = null;

  /** Returns null before the first `normal` sample, and the previous pose for a sample that cannot be used. */
  processSample(sample: TrackerSample, controls: MotionControls): CameraPose | null {
    const isTracking = sample.trackingState === 'normal';
    if (!isTracking || controls.hold) this.markDiscontinuity();

    const phonePose = isTracking ? getPhonePose(sample) : null;
    if (phonePose) {
      this.rig ??= new CameraRig(phonePose, controls);
      this.updateRig(this.rig, phonePose, sample.timestampSeconds, controls);
      this.output = this.rig.pose;
    }
    return this.output && { ...this.output };
  }

  /** Resets position and heading to zero. Pitch and roll stay the phone's, so gravity remains vertical. */
  recenter(): void {
    this.rig = null;
    this.segment = null;
    this.output &&= { position: ZERO_VECTOR, rotation: decomposeRotation(this.output.rotation).swing };
  }

  /** Continues from the current output, whatever the origin and the clock of the next sample are. */
  markDiscontinuity(): void {
    this.segment = null;
  }

  private updateRig(rig: CameraRig, phonePose: CameraPose, timestampSeconds: number, controls: MotionControls): void {
    if (this.segment) {
      const { predictor, filter, joystickMotion } = this.segment;
      const intervalSeconds = timestampSeconds - this.segment.timestampSeconds;
      // An earlier timestamp is stored too. Otherwise a clock that steps back would freeze the output.
      this.segment.timestampSeconds = timestampSeconds;
      if (intervalSeconds <= 0) return;

      if (!predictor.isRelocalization(phonePose.position, intervalSeconds)) {
        predictor.addPosition(phonePose.position, intervalSeconds);
        filter.addPose(phonePose, controls.smoothing, intervalSeconds);
        rig.followPhone(filter.pose, joystickMotion.computeStep(controls, intervalSeconds), controls, intervalSeconds);
        return;
      }
    }

    rig.reanchorPhone(phonePose, controls);
    this.segment = {
      timestampSeconds,
      predictor: new PositionPredictor(phonePose.position),
      filter: new PoseFilter(phonePose),
      joystickMotion: new JoystickMotion(),
    };
  }
}
