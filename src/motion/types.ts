import type { InterfaceOrientation } from '@/services/display';

// gl-matrix allocates Float32Array. Passing these tuples as its outputs keeps double precision.
export type Vector3 = [x: number, y: number, z: number];
export type Quaternion = [x: number, y: number, z: number, w: number];

/** Camera-to-world in metres: right-handed, +Y up, the camera looks along −Z. */
export interface CameraPose {
  position: Readonly<Vector3>;
  rotation: Readonly<Quaternion>;
}

/** True for each axis of the output frame along which the camera does not move. */
export interface AxisLocks {
  x: boolean;
  y: boolean;
  z: boolean;
}

/** Deflections in [−1, 1]. */
export interface JoystickInput {
  /** Positive moves forward, parallel to the ground. */
  dolly: number;
  /** Positive moves right. */
  truck: number;
  /** Positive moves up. */
  pedestal: number;
  /** Positive turns right. */
  pan: number;
}

export interface MotionControls {
  orientation: InterfaceOrientation;
  sensitivity: number;
  /** The fraction of the distance to the phone's pose that remains after 1/60 s, in [0, 1). */
  smoothing: number;
  positionScale: number;
  axisLocks: AxisLocks;
  rotationOnly: boolean;
  levelHorizon: boolean;
  hold: boolean;
  joysticks: JoystickInput;
  /** The speed at full joystick deflection, independent of `positionScale` and `sensitivity`. */
  moveSpeedMetersPerSecond: number;
}
