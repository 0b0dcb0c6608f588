import { mapValues } from 'remeda';

import type { JoystickInput, MotionControls, Vector3 } from './types';

export const NEUTRAL_JOYSTICKS: Readonly<JoystickInput> = { dolly: 0, truck: 0, pedestal: 0, pan: 0 };

const EASING_TIME_CONSTANT_SECONDS = 0.15;
const PAN_SPEED_RADIANS_PER_SECOND = Math.PI / 4;
/** Bounds the step after a gap in the samples, during which the deflection is unknown. */
const MAX_INTERVAL_SECONDS = 0.1;

export interface JoystickStep {
  /** Metres, in a level frame that has the camera's heading. */
  translation: Readonly<Vector3>;
  /** Positive turns left. */
  headingChangeRadians: number;
}

/** Converts joystick deflections to camera motion that starts and stops gradually. */
export class JoystickMotion {
  private easedInput = NEUTRAL_JOYSTICKS;

  computeStep({ joysticks, moveSpeedMetersPerSecond }: MotionControls, intervalSeconds: number): JoystickStep {
    const stepSeconds = Math.min(intervalSeconds, MAX_INTERVAL_SECONDS);
    const alpha = 1 - Math.exp(-stepSeconds / EASING_TIME_CONSTANT_SECONDS);
    this.easedInput = mapValues(this.easedInput, (value, axis) => value + alpha * (joysticks[axis] - value));

    const { dolly, truck, pedestal, pan } = this.easedInput;
    const stepMeters = moveSpeedMetersPerSecond * stepSeconds;
    return {
      translation: [truck * stepMeters, pedestal * stepMeters, -dolly * stepMeters],
      headingChangeRadians: -pan * PAN_SPEED_RADIANS_PER_SECOND * stepSeconds,
    };
  }
}
