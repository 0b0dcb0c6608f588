import { quat, vec3 } from 'gl-matrix';
import { clamp } from 'remeda';

import type { Quaternion, Vector3 } from './types';

const IDENTITY_ROTATION: Readonly<Quaternion> = [0, 0, 0, 1];
export const ZERO_VECTOR: Readonly<Vector3> = [0, 0, 0];

/** `rotation = Ry(headingRadians) · swing`. Unlike Euler angles, this is stable when looking straight up or down. */
export interface RotationComponents {
  /** Positive turns left. */
  headingRadians: number;
  /** Positive looks up. */
  pitchRadians: number;
  swing: Readonly<Quaternion>;
  /** Falls from 1 to 0 as the camera turns upside down, where heading and pitch are undefined. */
  uprightWeight: number;
}

/** Returns the equivalent angle in [−π, π]. */
export function wrapAngle(radians: number): number {
  return radians - 2 * Math.PI * Math.round(radians / (2 * Math.PI));
}

/** Returns 0 up to `start`, 1 from `end`, and a linear ramp between them. */
export function getRampWeight(value: number, start: number, end: number): number {
  return clamp((value - start) / (end - start), { min: 0, max: 1 });
}

/** Returns `Ry(headingRadians) · Rx(pitchRadians) · rotation`. */
export function composeRotation(
  headingRadians: number,
  pitchRadians: number,
  rotation: Readonly<Quaternion> = IDENTITY_ROTATION,
): Quaternion {
  const result: Quaternion = [0, 0, 0, 1];
  quat.rotateY(result, result, headingRadians);
  quat.rotateX(result, result, pitchRadians);
  quat.multiply(result, result, rotation);
  return result;
}

export function decomposeRotation(rotation: Readonly<Quaternion>): RotationComponents {
  const [, y, , w] = rotation;
  const headingRadians = 2 * Math.atan2(y, w);
  const swing = composeRotation(-headingRadians, 0, rotation);
  return {
    headingRadians,
    pitchRadians: 2 * Math.atan2(swing[0], swing[3]),
    swing,
    uprightWeight: getRampWeight(y * y + w * w, 0.05, 0.25),
  };
}

export function interpolateRotation(
  start: Readonly<Quaternion>,
  end: Readonly<Quaternion>,
  fraction: number,
): Quaternion {
  const result: Quaternion = [0, 0, 0, 1];
  quat.slerp(result, start, end, fraction);
  // slerp interpolates nearly equal rotations linearly, which shortens the quaternion.
  quat.normalize(result, result);
  return result;
}

export function rotateAboutVertical(vector: Readonly<Vector3>, radians: number): Vector3 {
  const result: Vector3 = [0, 0, 0];
  vec3.rotateY(result, vector, ZERO_VECTOR, radians);
  return result;
}
