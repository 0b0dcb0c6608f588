import { vec3 } from 'gl-matrix';

import type { Vector3 } from './types';

const RELOCALIZATION_THRESHOLD_METERS = 0.15;

/** Extrapolates at constant velocity, to distinguish a step of the tracker's origin from motion during dropped frames. */
export class PositionPredictor {
  private readonly velocity: Vector3 = [0, 0, 0];

  constructor(private position: Readonly<Vector3>) {}

  isRelocalization(position: Readonly<Vector3>, intervalSeconds: number): boolean {
    const predictedPosition = vec3.scaleAndAdd([0, 0, 0], this.position, this.velocity, intervalSeconds);
    return vec3.distance(position, predictedPosition) > RELOCALIZATION_THRESHOLD_METERS;
  }

  addPosition(position: Readonly<Vector3>, intervalSeconds: number): void {
    vec3.subtract(this.velocity, position, this.position);
    vec3.scale(this.velocity, this.velocity, 1 / intervalSeconds);
    this.position = position;
  }
}
