import { clamp } from 'remeda';

const RACK_DURATION_SECONDS = 0.6;

/** One eased focus change, timed by capture timestamps from the first one that it is given. */
export class FocusRack {
  #startTimestampSeconds: number | null = null;

  constructor(
    private readonly startDistanceMeters: number,
    private readonly endDistanceMeters: number,
  ) {}

  getDistanceMeters(timestampSeconds: number): number {
    this.#startTimestampSeconds ??= timestampSeconds;
    const fraction = clamp((timestampSeconds - this.#startTimestampSeconds) / RACK_DURATION_SECONDS, {
      min: 0,
      max: 1,
    });
    if (fraction === 1) return this.endDistanceMeters;
    const weight = fraction * fraction * (3 - 2 * fraction);
    // Blur is proportional to reciprocal distance, so that is the quantity to interpolate.
    return 1 / ((1 - weight) / this.startDistanceMeters + weight / this.endDistanceMeters);
  }
}
