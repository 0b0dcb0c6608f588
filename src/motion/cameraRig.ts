import { quat, vec3 } from 'gl-matrix';

import type { InterfaceOrientation } from '@/services/display';

import { removeRoll } from './horizon';
import type { JoystickStep } from './joystickMotion';
import {
  composeRotation,
  decomposeRotation,
  rotateAboutVertical,
  wrapAngle,
  ZERO_VECTOR,
  type RotationComponents,
} from './rotations';
import { RotationTransition } from './rotationTransition';
import type { CameraPose, MotionControls, Quaternion, Vector3 } from './types';

const ROLL_CORRECTION_RADIANS: Record<InterfaceOrientation, number> = {
  'landscape-right': 0,
  portrait: Math.PI / 2,
  'landscape-left': Math.PI,
  'portrait-upside-down': -Math.PI / 2,
};

function getUprightComponents(phonePose: CameraPose, orientation: InterfaceOrientation): RotationComponents {
  const rotation: Quaternion = [0, 0, 0, 1];
  quat.rotateZ(rotation, phonePose.rotation, ROLL_CORRECTION_RADIANS[orientation]);
  return decomposeRotation(rotation);
}

/**
 * Accumulates changes of the phone's filtered pose into the camera's pose, which starts at the origin with heading 0.
 * Gains and locks apply to each change, so altering them never moves the camera.
 */
export class CameraRig {
  pose: CameraPose;
  private orientation: InterfaceOrientation;
  private levelHorizon: boolean;
  private phoneComponents: RotationComponents;
  /** The rotation about +Y from the tracker's frame to the output frame, applied to changes of position. */
  private frameHeadingRadians = 0;
  private headingOffsetRadians = 0;
  private pitchOffsetRadians = 0;
  private readonly transition = new RotationTransition();

  constructor(
    private phonePose: CameraPose,
    controls: MotionControls,
  ) {
    this.orientation = controls.orientation;
    this.levelHorizon = controls.levelHorizon;
    this.phoneComponents = getUprightComponents(phonePose, controls.orientation);
    this.rotateFrame(-this.phoneComponents.headingRadians);
    this.pose = { position: ZERO_VECTOR, rotation: this.getTargetRotation() };
  }

  followPhone(
    phonePose: CameraPose,
    joystickStep: JoystickStep,
    controls: MotionControls,
    intervalSeconds: number,
  ): void {
    this.applyRollControls(controls);
    this.rotateFrame(joystickStep.headingChangeRadians);
    const position = controls.rotationOnly
      ? this.pose.position
      : this.getNextPosition(phonePose, joystickStep, controls);
    this.setPhonePose(phonePose, controls.sensitivity);
    this.pose = { position, rotation: this.transition.easeRotation(this.getTargetRotation(), intervalSeconds) };
  }

  /** Maps `phonePose` to the camera's current position and heading. Pitch and roll then ease to the phone's. */
  reanchorPhone(phonePose: CameraPose, controls: MotionControls): void {
    this.applyRollControls(controls);
    const { headingOffsetRadians, phoneComponents: previousComponents } = this;
    this.setPhonePose(phonePose, controls.sensitivity);
    // Sensitivity applies to the change of pitch, but not to the suppressed change of heading.
    this.headingOffsetRadians = headingOffsetRadians;
    this.rotateFrame(wrapAngle(previousComponents.headingRadians - this.phoneComponents.headingRadians));
    this.transition.startEasing(this.pose.rotation, this.getTargetRotation());
  }

  private applyRollControls({ orientation, levelHorizon, sensitivity }: MotionControls): void {
    if (orientation === this.orientation && levelHorizon === this.levelHorizon) return;
    this.orientation = orientation;
    this.levelHorizon = levelHorizon;
    this.setPhonePose(this.phonePose, sensitivity);
    this.transition.startEasing(this.pose.rotation, this.getTargetRotation());
  }

  /** Turns the camera and the position frame together, so that walking forward still moves the camera forward. */
  private rotateFrame(radians: number): void {
    this.frameHeadingRadians += radians;
    this.headingOffsetRadians += radians;
  }

  /** Scales the changes of heading and pitch as angles. Scaling incremental quaternions drifts and tilts the horizon. */
  private setPhonePose(phonePose: CameraPose, sensitivity: number): void {
    const previous = this.phoneComponents;
    const current = getUprightComponents(phonePose, this.orientation);
    const additionalGain = (sensitivity - 1) * current.uprightWeight;
    this.headingOffsetRadians += additionalGain * wrapAngle(current.headingRadians - previous.headingRadians);
    this.pitchOffsetRadians += additionalGain * wrapAngle(current.pitchRadians - previous.pitchRadians);
    this.phoneComponents = current;
    this.phonePose = phonePose;
  }

  private getCameraHeadingRadians(): number {
    return this.phoneComponents.headingRadians + this.headingOffsetRadians;
  }

  private getTargetRotation(): Quaternion {
    const { swing, uprightWeight } = this.phoneComponents;
    const rotation = composeRotation(this.getCameraHeadingRadians(), this.pitchOffsetRadians * uprightWeight, swing);
    return this.levelHorizon ? removeRoll(rotation) : rotation;
  }

  private getNextPosition(phonePose: CameraPose, joystickStep: JoystickStep, controls: MotionControls): Vector3 {
    const phoneStep: Vector3 = [0, 0, 0];
    vec3.subtract(phoneStep, phonePose.position, this.phonePose.position);
    const step = rotateAboutVertical(phoneStep, this.frameHeadingRadians);
    vec3.scale(step, step, controls.positionScale * controls.sensitivity);
    vec3.add(step, step, rotateAboutVertical(joystickStep.translation, this.getCameraHeadingRadians()));

    const { axisLocks } = controls;
    const [x, y, z] = this.pose.position;
    return [axisLocks.x ? x : x + step[0], axisLocks.y ? y : y + step[1], axisLocks.z ? z : z + step[2]];
  }
}
