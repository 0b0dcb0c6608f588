import { expectNoMotion, expectPosition, expectRotation, getMaxStep, MotionFixture } from './motionFixture';

// Each function changes the phone's pose in a way that the camera must not follow, and returns the output poses.
const INTERRUPTIONS = {
  Hold(fixture, phone) {
    fixture.setControls({ hold: true });
    const poses = fixture.movePhone(phone);
    fixture.setControls({ hold: false });
    return poses;
  },
  'tracking loss'(fixture, phone) {
    return [...fixture.movePhone(phone, 1, { trackingState: 'limited' }), fixture.emitSample()];
  },
  'a restarted session'(fixture, phone) {
    fixture.pipeline.markDiscontinuity();
    fixture.timestampSeconds = 0;
    return [fixture.emitSample(phone)];
  },
  'a tracker step of 0.5 m'(fixture, phone) {
    return [fixture.emitSample({ ...phone, y: fixture.phone.y + 0.5 })];
  },
};

describe.each(Object.entries(INTERRUPTIONS))('%s', (_, interruptMotion) => {
  test('keeps the camera still', () => {
    const fixture = new MotionFixture({ smoothing: 0.8, sensitivity: 2 });
    fixture.setJoysticks({ dolly: 1, pan: 1 });
    fixture.movePhone({ x: 1, heading: 20 });

    const poses = [fixture.pose, ...interruptMotion(fixture, { x: 1.1, heading: 100, pitch: 30, roll: 10 })];

    expectNoMotion(poses);
  });

  test('continues from the held position and heading, with forward still forward', () => {
    const fixture = new MotionFixture();
    fixture.movePhone({ z: -1 });
    interruptMotion(fixture, { z: -0.9, heading: 90 });

    fixture.movePhone({ x: -2 });

    expectPosition(fixture.pose, [0, 0, -3]);
    expectRotation(fixture.pose, { heading: 0 });
  });

  test('does not apply sensitivity to the suppressed turn', () => {
    const fixture = new MotionFixture({ sensitivity: 2 });
    interruptMotion(fixture, { heading: 70 });

    fixture.movePhone({ heading: 80 });

    expectRotation(fixture.pose, { heading: 20 });
  });

  test.each([{ pitch: 30 }, { roll: -30 }])('then eases to %j, so that gravity is vertical again', (angles) => {
    const fixture = new MotionFixture();
    interruptMotion(fixture, angles);

    const poses = [fixture.pose, ...fixture.advanceTime(1)];

    expect(getMaxStep(poses).degrees).toBeLessThan(2);
    expectRotation(fixture.pose, angles);
  });

  test('leaves a level phone with a level camera when sensitivity is not 1', () => {
    const fixture = new MotionFixture({ sensitivity: 2 });
    interruptMotion(fixture, { pitch: -30 });

    fixture.movePhone({ pitch: 0 });

    expectRotation(fixture.pose, { pitch: 0 });
  });
});

test('a held pose is a new object for each sample', () => {
  const fixture = new MotionFixture();
  const previousPose = fixture.pose;

  expect(fixture.emitSample({}, { trackingState: 'limited' })).not.toBe(previousPose);
});

test('fast motion across a 110 ms gap is not a relocalization', () => {
  const fixture = new MotionFixture();
  fixture.movePhone({ x: 2 });

  fixture.sampleRateHz = 1 / 0.11;
  fixture.emitSample({ x: 2.22 });

  expectPosition(fixture.pose, [2.22, 0, 0]);
});

describe.each([
  ['a NaN position', () => ({ position: [NaN, 0, 0] })],
  ['an infinite position', () => ({ position: [0, Infinity, 0] })],
  ['a NaN rotation', () => ({ rotation: [0, NaN, 0, 1] })],
  ['a zero rotation', () => ({ rotation: [0, 0, 0, 0] })],
  ['a NaN timestamp', () => ({ timestampSeconds: NaN })],
  ['an infinite timestamp', () => ({ timestampSeconds: Infinity })],
  ['a repeated timestamp', (timestampSeconds) => ({ timestampSeconds })],
  ['an earlier timestamp', (timestampSeconds) => ({ timestampSeconds: timestampSeconds - 0.05 })],
])('a sample with %s', (_, getOverrides) => {
  test('repeats the previous pose', () => {
    const fixture = new MotionFixture();
    const previousPose = fixture.emitSample({ x: 0.01 });

    const pose = fixture.emitSample({ x: 0.02, heading: 1 }, getOverrides(fixture.timestampSeconds));

    expect(pose).toEqual(previousPose);
  });

  test('does not affect later poses', () => {
    const fixture = new MotionFixture();
    fixture.emitSample({ x: 0.02 }, getOverrides(fixture.timestampSeconds));

    fixture.movePhone({ x: 1, heading: 30 });

    expectPosition(fixture.pose, [1, 0, 0]);
    expectRotation(fixture.pose, { heading: 30 });
  });
});

test('follows the phone after its clock steps back', () => {
  const fixture = new MotionFixture();

  fixture.timestampSeconds = 0;
  fixture.movePhone({ x: 1 });

  expectPosition(fixture.pose, [1, 0, 0]);
});
