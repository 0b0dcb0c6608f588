import { quat, vec3 } from 'gl-matrix';
import { clamp } from 'remeda';

import type { InterfaceOrientation } from '@/services/display';
import type { LimitedTrackingReason, TrackerSample } from '@/services/tracker';

import type { FakeDisplay } from '../test/fakes/fakeDisplay';
import { type FakeTracker, SAMPLE_INTERVAL_SECONDS } from '../test/fakes/fakeTracker';

export type Pose = Pick<TrackerSample, 'position' | 'rotation'>;

const METERS_PER_SAMPLE = 1.2 * SAMPLE_INTERVAL_SECONDS;
const DEGREES_PER_SAMPLE = 45 * SAMPLE_INTERVAL_SECONDS;

/** ARKit's camera axes are fixed to the device, with +X towards the charging port. */
const DEVICE_ROLL_DEGREES: Record<InterfaceOrientation, number> = {
  'landscape-right': 0,
  portrait: -90,
  'landscape-left': 180,
  'portrait-upside-down': 90,
};

/** Feeds the fake tracker at 60 Hz with the pose of a hand-held phone that the keyboard steers. */
export class PhoneMotion {
  position: [number, number, number] = [0, 0, 0];
  panDegrees = 0;
  tiltDegrees = 0;
  rollDegrees = 0;
  swayEnabled = true;
  interrupted = false;
  limitedReason: LimitedTrackingReason | null = null;
  private timestampSeconds = performance.now() / 1000;
  private readonly pressedKeys = new Set<string>();

  constructor(
    private readonly tracker: FakeTracker,
    private readonly display: FakeDisplay,
  ) {
    addEventListener('keydown', (event) => {
      if (!tracker.isSessionRunning || event.metaKey) return;
      // An arrow key would also scroll the control panel.
      if (event.code.startsWith('Arrow')) event.preventDefault();
      this.pressedKeys.add(event.code);
    });
    addEventListener('keyup', (event) => this.pressedKeys.delete(event.code));
    addEventListener('blur', () => this.pressedKeys.clear());
    setInterval(() => this.emitDueSamples(), SAMPLE_INTERVAL_SECONDS * 1000);
  }

  rotatePhone(panDegrees: number, tiltDegrees: number): void {
    this.panDegrees += panDegrees;
    this.tiltDegrees = clamp(this.tiltDegrees + tiltDegrees, { min: -90, max: 90 });
  }

  /** Returns the pose with axes that are upright on screen, then rolled by `deviceRollDegrees`. */
  getPose(deviceRollDegrees = 0): Pose {
    const [x, y, z] = this.position;
    const rotation: [number, number, number, number] = [0, 0, 0, 1];
    quat.fromEuler(
      rotation,
      this.tiltDegrees + this.getSway(1, 7),
      this.panDegrees + this.getSway(2.5, 11),
      this.rollDegrees + this.getSway(1.2, 13) + deviceRollDegrees,
      'yxz',
    );
    return { position: [x + this.getSway(0.12, 11), y + this.getSway(0.02, 5), z + this.getSway(0.2, 17)], rotation };
  }

  private getSway(amplitude: number, periodSeconds: number): number {
    return this.swayEnabled ? amplitude * Math.sin((2 * Math.PI * this.timestampSeconds) / periodSeconds) : 0;
  }

  /** A late timer delivers several samples, as ARKit does after the JavaScript thread stalls. */
  private emitDueSamples(): void {
    while (this.timestampSeconds < performance.now() / 1000) {
      this.timestampSeconds += SAMPLE_INTERVAL_SECONDS;
      if (this.interrupted) continue;
      this.applyPressedKeys();
      this.tracker.emitSample({
        ...this.getPose(DEVICE_ROLL_DEGREES[this.display.orientation]),
        timestampSeconds: this.timestampSeconds,
        trackingState: this.limitedReason ? 'limited' : 'normal',
        limitedReason: this.limitedReason,
      });
    }
  }

  private applyPressedKeys(): void {
    const direction: vec3 = [this.getAxis('KeyD', 'KeyA'), this.getAxis('KeyR', 'KeyF'), this.getAxis('KeyS', 'KeyW')];
    vec3.rotateY(direction, direction, [0, 0, 0], (this.panDegrees * Math.PI) / 180);
    vec3.scaleAndAdd(this.position, this.position, direction, METERS_PER_SAMPLE);
    this.rotatePhone(
      this.getAxis('ArrowLeft', 'ArrowRight') * DEGREES_PER_SAMPLE,
      this.getAxis('ArrowUp', 'ArrowDown') * DEGREES_PER_SAMPLE,
    );
    this.rollDegrees += this.getAxis('KeyQ', 'KeyE') * DEGREES_PER_SAMPLE;
  }

  private getAxis(positiveKey: string, negativeKey: string): number {
    return Number(this.pressedKeys.has(positiveKey)) - Number(this.pressedKeys.has(negativeKey));
  }
}
