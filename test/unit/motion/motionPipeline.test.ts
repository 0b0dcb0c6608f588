import { MotionPipeline } from '@/motion/motionPipeline';
import { PRESETS } from '@/motion/presets';

import { generateHandheldMotion } from '../../../scripts/support/trajectory';
import { createRotation } from '../../geometry';
import {
  expectNoMotion,
  expectPosition,
  expectRotation,
  getMaxStep,
  MotionFixture,
  RAW_CONTROLS,
} from './motionFixture';

describe('origin', () => {
  test.each(['limited', 'notAvailable'])('has no pose while the first samples are %s', (trackingState) => {
    const [sample] = generateHandheldMotion(0);

    expect(new MotionPipeline().processSample({ ...sample, trackingState }, RAW_CONTROLS)).toBeNull();
  });

  test('starts at the origin with heading 0 and the pitch of the phone', () => {
    const fixture = new MotionFixture({}, { x: 3, y: 1.5, z: -2, heading: 120, pitch: -25 });

    expectPosition(fixture.pose, [0, 0, 0]);
    expectRotation(fixture.pose, { pitch: -25 });
  });

  test("has +X at the operator's right", () => {
    const fixture = new MotionFixture({}, { heading: 90 });

    fixture.movePhone({ z: -0.1 });

    expectPosition(fixture.pose, [0.1, 0, 0]);
  });

  test('Recenter resets position, heading and the filter, and keeps gravity vertical', () => {
    const fixture = new MotionFixture({ smoothing: 0.9, sensitivity: 2 });
    fixture.movePhone({ x: 1, heading: 70, pitch: 20 });

    fixture.pipeline.recenter();
    fixture.advanceTime(0.1);

    expectPosition(fixture.pose, [0, 0, 0]);
    expectRotation(fixture.pose, { pitch: 20 });
  });

  test('Recenter takes effect while tracking is limited', () => {
    const fixture = new MotionFixture();
    fixture.movePhone({ x: 1, heading: 70, pitch: 20 });

    fixture.pipeline.recenter();
    fixture.emitSample({}, { trackingState: 'limited' });

    expectPosition(fixture.pose, [0, 0, 0]);
    expectRotation(fixture.pose, { pitch: 20 });
  });
});

describe('interface orientation', () => {
  test.each([
    ['landscape-right', 0],
    ['portrait', -90],
    ['landscape-left', 180],
    ['portrait-upside-down', 90],
  ])('a phone held in %s gives a camera with roll 0', (orientation, roll) => {
    const fixture = new MotionFixture({ orientation }, { heading: 40, pitch: -15, roll });

    fixture.movePhone({ heading: 70 });

    expectRotation(fixture.pose, { heading: 30, pitch: -15 });
  });

  test('a change of orientation eases the roll and keeps the view direction', () => {
    const fixture = new MotionFixture({}, { pitch: -30 });
    fixture.movePhone({ roll: -90 });

    fixture.setControls({ orientation: 'portrait' });
    const poses = [fixture.pose, ...fixture.advanceTime(1)];

    expect(getMaxStep(poses).degrees).toBeLessThan(5);
    expectRotation(fixture.pose, { pitch: -30 });
  });
});

describe('presets', () => {
  test.each([
    ['handheld', 0.3, [1, 1, 1]],
    ['dolly', 0.7, [1, 0, 1]],
    ['crane', 0.8, [2, 2, 2]],
    ['cinematic', 0.85, [0.8, 0.8, 0.8]],
    ['raw', 0, [1, 1, 1]],
  ])('%s has smoothing %d and position gains %j', (presetId, smoothing, gains) => {
    const fixture = new MotionFixture(PRESETS[presetId]);

    fixture.emitSample({ x: 0.05, y: 0.05, z: 0.05 });

    const expectedPosition = gains.map((gain) => 0.05 * (1 - smoothing) * gain);
    expectPosition(fixture.pose, expectedPosition);
  });

  test('Raw reproduces handheld motion exactly across dropped frames', () => {
    const samples = generateHandheldMotion(5).filter((_, index) => index % 40 < 33);
    const pipeline = new MotionPipeline();

    const poses = samples.map((sample) => pipeline.processSample(sample, { ...RAW_CONTROLS, ...PRESETS.raw }));

    poses.forEach((pose, index) => expectNoMotion([pose, samples[index]]));
  });
});

describe('gains', () => {
  test('position is multiplied by position scale and sensitivity', () => {
    const fixture = new MotionFixture({ positionScale: 4, sensitivity: 1.5 });

    fixture.movePhone({ x: 0.1, y: -0.2, z: 0.3 });

    expectPosition(fixture.pose, [0.6, -1.2, 1.8]);
  });

  test.each([
    [{ heading: 40 }, { heading: 120 }],
    [{ pitch: 20 }, { pitch: 60 }],
    [{ roll: 20 }, { roll: 20 }],
  ])('sensitivity 3 turns a phone rotation of %j into %j', (phoneAngles, expectedAngles) => {
    const fixture = new MotionFixture({ sensitivity: 3 });

    fixture.movePhone(phoneAngles);

    expectRotation(fixture.pose, expectedAngles);
  });

  test('sensitivity scales a pan of more than one turn', () => {
    const fixture = new MotionFixture({ sensitivity: 0.8 });

    fixture.movePhone({ heading: 800 }, 4);

    expectRotation(fixture.pose, { heading: 640 });
  });

  test.each([
    ['x', [0, 2, 3]],
    ['y', [1, 0, 3]],
    ['z', [1, 2, 0]],
  ])('a lock on %s removes only that axis', (axis, expectedPosition) => {
    const fixture = new MotionFixture({ axisLocks: { ...RAW_CONTROLS.axisLocks, [axis]: true } });

    fixture.movePhone({ x: 1, y: 2, z: 3 });

    expectPosition(fixture.pose, expectedPosition);
  });

  test('Rotation Only freezes the position where it is while the rotation follows', () => {
    const fixture = new MotionFixture();
    fixture.movePhone({ x: 1 });

    fixture.setControls({ rotationOnly: true });
    fixture.movePhone({ x: 2, z: -1, heading: 30 });

    expectPosition(fixture.pose, [1, 0, 0]);
    expectRotation(fixture.pose, { heading: 30 });
  });
});

describe('smoothing', () => {
  test('rotation covers 1 − smoothing of the remaining angle in one frame at 60 Hz', () => {
    const fixture = new MotionFixture({ smoothing: 0.75 });

    fixture.emitSample({ heading: 8 });

    expectRotation(fixture.pose, { heading: 2 });
  });

  test('treats q and −q as the same rotation', () => {
    const fixture = new MotionFixture({ smoothing: 0.5, sensitivity: 1.5 });

    fixture.emitSample({}, { rotation: createRotation({ heading: 8 }).map((value) => -value) });

    expectRotation(fixture.pose, { heading: 6 });
  });

  test.each([0.3, 0.85, 0.95])('lag at smoothing %d changes by under 10 ms from 60 to 30 Hz', (smoothing) => {
    const fixture = new MotionFixture({ smoothing });
    // At 1 m/s the distance behind the phone equals the lag in seconds.
    fixture.movePhone({ x: 5 }, 5);
    const initialLagSeconds = 5 - fixture.pose.position[0];

    fixture.sampleRateHz = 30;
    fixture.movePhone({ x: 10 }, 5);

    expect(Math.abs(10 - fixture.pose.position[0] - initialLagSeconds)).toBeLessThan(0.01);
  });

  test('removing heavy smoothing during a move catches up at under twice the speed of the phone', () => {
    const fixture = new MotionFixture({ smoothing: 0.95 });
    fixture.movePhone({ x: 3 }, 3);

    fixture.setControls({ smoothing: 0 });
    const poses = [fixture.pose, ...fixture.movePhone({ x: 5 }, 2)];

    expect(getMaxStep(poses).meters).toBeLessThan(2 / 60);
    expectPosition(fixture.pose, [5, 0, 0]);
  });
});
