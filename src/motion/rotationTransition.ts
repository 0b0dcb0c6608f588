import { quat } from 'gl-matrix';

import { interpolateRotation } from './rotations';
import type { Quaternion } from './types';

const DURATION_SECONDS = 0.5;

/** Hides a step in a rotation by adding the opposite offset and easing that offset to zero. */
export class RotationTransition {
  /** In the camera's frame, so that an offset in roll remains roll while the operator pans. */
  private readonly offset: Quaternion = [0, 0, 0, 1];
  private elapsedSeconds = DURATION_SECONDS;

  startEasing(currentRotation: Readonly<Quaternion>, targetRotation: Readonly<Quaternion>): void {
    quat.conjugate(this.offset, targetRotation);
    quat.multiply(this.offset, this.offset, currentRotation);
    this.elapsedSeconds = 0;
  }

  easeRotation(targetRotation: Readonly<Quaternion>, intervalSeconds: number): Readonly<Quaternion> {
    this.elapsedSeconds += intervalSeconds;
    const progress = this.elapsedSeconds / DURATION_SECONDS;
    if (progress >= 1) return targetRotation;

    const offsetRotation: Quaternion = [0, 0, 0, 1];
    quat.multiply(offsetRotation, targetRotation, this.offset);
    const smoothstep = progress * progress * (3 - 2 * progress);
    return interpolateRotation(offsetRotation, targetRotation, smoothstep);
  }
}
