import { expectPosition, expectRotation, getMaxStep, MotionFixture } from './motionFixture';

function deflectForOneSecond(fixture, deflections, phoneTarget = {}) {
  fixture.setJoysticks(deflections);
  fixture.movePhone(phoneTarget, 1);
  fixture.setJoysticks({});
  fixture.advanceTime(3);
}

test.each([
  [{ dolly: 1 }, [0, 0, -2]],
  [{ truck: 1 }, [2, 0, 0]],
  [{ pedestal: 1 }, [0, 2, 0]],
  [{ dolly: -0.5 }, [0, 0, 1]],
])('%j for one second at 2 m/s moves the camera to %j at any position scale', (deflections, expectedPosition) => {
  const fixture = new MotionFixture({ moveSpeedMetersPerSecond: 2, positionScale: 5 });

  deflectForOneSecond(fixture, deflections);

  expectPosition(fixture.pose, expectedPosition);
});

test('dolly follows the heading of the camera and stays level', () => {
  const fixture = new MotionFixture({ sensitivity: 2 });
  fixture.movePhone({ heading: 45, pitch: -20 });

  deflectForOneSecond(fixture, { dolly: 1 });

  expectPosition(fixture.pose, [-1, 0, 0]);
});

test('full pan turns right at 45° per second', () => {
  const fixture = new MotionFixture();

  deflectForOneSecond(fixture, { pan: 1 });

  expectRotation(fixture.pose, { heading: -45 });
});

test('walking forward after a pan moves the camera along its new heading', () => {
  const fixture = new MotionFixture();
  deflectForOneSecond(fixture, { pan: 1 });

  fixture.movePhone({ z: -1 });

  expectPosition(fixture.pose, [Math.SQRT1_2, 0, -Math.SQRT1_2]);
});

test('adds to the motion of the phone', () => {
  const fixture = new MotionFixture();

  deflectForOneSecond(fixture, { truck: 1 }, { x: 0.5, y: 0.25 });

  expectPosition(fixture.pose, [1.5, 0.25, 0]);
});

test('respects axis locks', () => {
  const fixture = new MotionFixture({ axisLocks: { x: false, y: true, z: false } });

  deflectForOneSecond(fixture, { truck: 1, pedestal: 1 });

  expectPosition(fixture.pose, [1, 0, 0]);
});

test('only pans under Rotation Only', () => {
  const fixture = new MotionFixture({ rotationOnly: true });

  deflectForOneSecond(fixture, { dolly: 1, truck: 1, pedestal: 1, pan: -1 });

  expectPosition(fixture.pose, [0, 0, 0]);
  expectRotation(fixture.pose, { heading: 45 });
});

test('starts gradually', () => {
  const fixture = new MotionFixture();

  fixture.setJoysticks({ dolly: 1 });
  const poses = [fixture.pose, fixture.emitSample()];

  expect(getMaxStep(poses).meters).toBeLessThan(0.2 / 60);
});

test('stops gradually', () => {
  const fixture = new MotionFixture();
  fixture.setJoysticks({ dolly: 1 });
  fixture.advanceTime(1);

  fixture.setJoysticks({});
  const poses = [fixture.pose, fixture.emitSample()];

  expect(getMaxStep(poses).meters).toBeGreaterThan(0.8 / 60);
});

test('does not extrapolate across a long gap between samples', () => {
  const fixture = new MotionFixture();
  fixture.setJoysticks({ dolly: 1 });

  fixture.timestampSeconds += 10;
  const poses = [fixture.pose, fixture.emitSample()];

  expect(getMaxStep(poses).meters).toBeLessThan(0.1);
});
