import { vec3 } from 'gl-matrix';

import {
  composeRotation,
  decomposeRotation,
  getRampWeight,
  interpolateRotation,
  rotateAboutVertical,
  wrapAngle,
} from './rotations';
import type { Quaternion, Vector3 } from './types';

interface HorizonAngles {
  /**
   * In [−π, π]. Positive when the camera's right side is raised. The horizon then appears rotated clockwise by this
   * angle, which is the positive direction of a view's `rotate` transform.
   */
  rollRadians: number;
  /** In [−π/2, π/2]. Positive when the camera looks up, which moves the horizon down the screen. */
  pitchRadians: number;
}

function getCameraAxes(rotation: Readonly<Quaternion>): Record<'right' | 'up' | 'forward', Vector3> {
  const right: Vector3 = [1, 0, 0];
  const up: Vector3 = [0, 1, 0];
  const forward: Vector3 = [0, 0, -1];
  for (const axis of [right, up, forward]) vec3.transformQuat(axis, axis, rotation);
  return { right, up, forward };
}

export function getHorizonAngles(rotation: Readonly<Quaternion>): HorizonAngles {
  const { right, up, forward } = getCameraAxes(rotation);
  return {
    rollRadians: Math.atan2(right[1], up[1]),
    pitchRadians: Math.atan2(forward[1], Math.hypot(forward[0], forward[2])),
  };
}

/** Returns a rotation with a level horizon. It keeps the view direction while the camera is within 60° of upright. */
export function removeRoll(rotation: Readonly<Quaternion>): Quaternion {
  const { up, forward } = getCameraAxes(rotation);
  const { headingRadians, uprightWeight } = decomposeRotation(rotation);
  // The azimuth of a nearly vertical view spins with every tremor, so the stable heading replaces it there.
  const azimuthRadians = Math.atan2(-forward[0], -forward[2]);
  const levelHeadingRadians =
    headingRadians + getRampWeight(up[1], 0.1, 0.5) * wrapAngle(azimuthRadians - headingRadians);
  const [, forwardY, forwardZ] = rotateAboutVertical(forward, -levelHeadingRadians);
  const levelRotation = composeRotation(levelHeadingRadians, Math.atan2(forwardY, -forwardZ));
  return interpolateRotation(rotation, levelRotation, uprightWeight);
}
