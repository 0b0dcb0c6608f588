import { vec3 } from 'gl-matrix';

import { interpolateRotation } from './rotations';
import type { CameraPose, Vector3 } from './types';

const REFERENCE_RATE_HZ = 60;
/** Frames of lag recovered per frame. At 1/3 the camera catches up at no more than 1.5 times the phone's speed. */
const MAX_LAG_RECOVERY_RATE = 1 / 3;

/** An exponential low-pass filter whose response does not depend on the sample rate. */
export class PoseFilter {
  private lagFrames = 0;

  constructor(public pose: CameraPose) {}

  addPose(pose: CameraPose, smoothing: number, intervalSeconds: number): void {
    const elapsedFrames = REFERENCE_RATE_HZ * intervalSeconds;
    // Applying a lower `smoothing` at once would release the accumulated lag as a jump.
    this.lagFrames = Math.max(smoothing / (1 - smoothing), this.lagFrames - MAX_LAG_RECOVERY_RATE * elapsedFrames);
    const effectiveSmoothing = this.lagFrames / (1 + this.lagFrames);
    const alpha = 1 - effectiveSmoothing ** elapsedFrames;

    const position: Vector3 = [0, 0, 0];
    vec3.lerp(position, this.pose.position, pose.position, alpha);
    this.pose = { position, rotation: interpolateRotation(this.pose.rotation, pose.rotation, alpha) };
  }
}
