import * as fc from 'fast-check';

import { INTERFACE_ORIENTATIONS } from '@/services/display';

import { rotateVector } from '../../geometry';
import { expectPosition, expectRotation, getMaxStep, MotionFixture, PHONE_AT_ORIGIN } from './motionFixture';

const PARAMETERS = { seed: 20_417, numRuns: 50 };

/** `fc.double` favours values near 0, so this draws uniformly in steps of 0.01. */
function createRange(min, max) {
  return fc.integer({ min: Math.round(min * 100), max: Math.round(max * 100) }).map((value) => value / 100);
}

function createPhoneArbitrary(maxPitch, maxRoll) {
  return fc.record({
    x: createRange(-1, 1),
    y: createRange(-1, 1),
    z: createRange(-1, 1),
    heading: createRange(-200, 200),
    pitch: createRange(-maxPitch, maxPitch),
    roll: createRange(-maxRoll, maxRoll),
  });
}

const deflection = createRange(-1, 1);
const sliderArbitraries = {
  sensitivity: createRange(0.1, 3),
  smoothing: createRange(0, 0.95),
  positionScale: createRange(0.1, 10),
};
const anySliders = fc.record(sliderArbitraries);
const anyControls = fc.record({
  ...sliderArbitraries,
  orientation: fc.constantFrom(...INTERFACE_ORIENTATIONS),
  axisLocks: fc.record({ x: fc.boolean(), y: fc.boolean(), z: fc.boolean() }),
  rotationOnly: fc.boolean(),
  levelHorizon: fc.boolean(),
  hold: fc.boolean(),
  joysticks: fc.record({ dolly: deflection, truck: deflection, pedestal: deflection, pan: deflection }),
  moveSpeedMetersPerSecond: createRange(0.1, 3),
});
const anyPhone = createPhoneArbitrary(180, 180);
const uprightPhone = createPhoneArbitrary(85, 60);

test('the output is a finite position and a unit quaternion for any motion and controls', () => {
  const property = fc.property(fc.array(fc.tuple(anyControls, anyPhone), { maxLength: 5 }), (steps) => {
    const fixture = new MotionFixture();

    const poses = steps.flatMap(([controls, phone]) => {
      fixture.setControls(controls);
      return fixture.movePhone(phone, 0.5);
    });

    return poses.every(
      ({ position, rotation }) => position.every(Number.isFinite) && Math.abs(Math.hypot(...rotation) - 1) < 1e-12,
    );
  });

  fc.assert(property, PARAMETERS);
});

test('a closed loop with no net heading change returns the camera to its start', () => {
  const property = fc.property(anySliders, fc.array(uprightPhone, { maxLength: 4 }), (sliders, waypoints) => {
    const fixture = new MotionFixture(sliders);

    for (const phone of [...waypoints, PHONE_AT_ORIGIN]) fixture.movePhone(phone);
    fixture.advanceTime(6);

    expectPosition(fixture.pose, [0, 0, 0]);
    expectRotation(fixture.pose, {});
  });

  fc.assert(property, PARAMETERS);
});

test('a pan at any tilt keeps the horizon level', () => {
  const property = fc.property(anySliders, createRange(-89, 89), createRange(-720, 720), (sliders, pitch, heading) => {
    const fixture = new MotionFixture({ ...sliders, smoothing: 0 });
    fixture.movePhone({ pitch });
    fixture.setControls(sliders);

    const poses = fixture.movePhone({ heading }, 3);

    return poses.every(({ rotation }) => Math.abs(rotateVector(rotation, [1, 0, 0])[1]) < 1e-9);
  });

  fc.assert(property, PARAMETERS);
});

test('Level Horizon keeps the horizon level for any upright motion', () => {
  const property = fc.property(uprightPhone, uprightPhone, (start, end) => {
    const fixture = new MotionFixture({ levelHorizon: true }, start);

    const poses = fixture.movePhone(end);

    return poses.every(({ rotation }) => Math.abs(rotateVector(rotation, [1, 0, 0])[1]) < 1e-9);
  });

  fc.assert(property, PARAMETERS);
});

test('no change of settings, Hold, joysticks, Level Horizon or orientation makes the camera jump', () => {
  const property = fc.property(anyControls, anyPhone, anyControls, (initialControls, phone, changedControls) => {
    const fixture = new MotionFixture(initialControls);
    fixture.movePhone(phone);
    fixture.setJoysticks({});
    fixture.advanceTime(3);

    fixture.setControls(changedControls);
    const step = getMaxStep([fixture.pose, fixture.emitSample()]);

    expect(step.meters).toBeLessThan(0.01);
    expect(step.degrees).toBeLessThan(1);
  });

  fc.assert(property, { ...PARAMETERS, numRuns: 150 });
});
