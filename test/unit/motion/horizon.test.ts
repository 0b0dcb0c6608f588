import { times } from 'remeda';

import { getHorizonAngles } from '@/motion/horizon';

import { createRotation, DEGREES_PER_RADIAN, getAngleDegrees, multiplyRotations } from '../../geometry';
import { expectRotation, getMaxStep, MotionFixture } from './motionFixture';

test.each([
  { heading: 0, pitch: 0, roll: 0 },
  { heading: 135, pitch: 30, roll: 0 },
  { heading: 0, pitch: 0, roll: 15 },
  { heading: -60, pitch: -70, roll: -140 },
])('horizon angles are the pitch and roll of %j', (angles) => {
  expect(getHorizonAngles(createRotation(angles))).toEqual({
    pitchRadians: expect.closeTo(angles.pitch / DEGREES_PER_RADIAN, 9),
    rollRadians: expect.closeTo(angles.roll / DEGREES_PER_RADIAN, 9),
  });
});

describe('Level Horizon', () => {
  test.each([
    { heading: 50, pitch: 0, roll: 20 },
    { heading: -120, pitch: 45, roll: -25 },
    { heading: 10, pitch: 0, roll: 90 },
  ])('removes the roll of %j and keeps the view direction', (angles) => {
    const fixture = new MotionFixture({ levelHorizon: true });

    fixture.movePhone(angles);

    expectRotation(fixture.pose, { ...angles, roll: 0 });
  });

  test.each([
    [true, 0],
    [false, 20],
  ])('setting it to %s eases the roll to %d°', (levelHorizon, expectedRoll) => {
    const fixture = new MotionFixture({ levelHorizon: !levelHorizon }, { roll: 20 });

    fixture.setControls({ levelHorizon });
    const poses = [fixture.pose, ...fixture.advanceTime(1)];

    expect(getMaxStep(poses).degrees).toBeLessThan(1.5);
    expectRotation(fixture.pose, { roll: expectedRoll });
  });

  test.each([90, -90])('does not amplify a 3° tremor around pitch %d°', (pitch) => {
    const fixture = new MotionFixture({ levelHorizon: true }, { pitch });
    const verticalRotation = createRotation({ pitch });

    const deviations = times(63, (index) => {
      const tremor = createRotation({ heading: 3 * Math.sin(index / 10), pitch: 3 * Math.cos(index / 10) });
      const pose = fixture.emitSample({}, { rotation: multiplyRotations(verticalRotation, tremor) });
      return getAngleDegrees(pose.rotation, verticalRotation);
    });

    expect(Math.max(...deviations)).toBeLessThan(3.3);
  });

  test.each([115, -115])('tilts through the vertical to %d° without a flip', (pitch) => {
    const fixture = new MotionFixture({ levelHorizon: true }, { roll: 2 });

    const poses = fixture.movePhone({ pitch }, 2);

    expect(getMaxStep(poses).degrees).toBeLessThan(1.2);
  });
});
