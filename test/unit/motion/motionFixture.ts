import { mapValues, times } from 'remeda';

import { MotionPipeline } from '@/motion/motionPipeline';

import { createRotation, getAngleDegrees, getDistance } from '../../geometry';

export const RAW_CONTROLS = {
  orientation: 'landscape-right',
  sensitivity: 1,
  smoothing: 0,
  positionScale: 1,
  axisLocks: { x: false, y: false, z: false },
  rotationOnly: false,
  levelHorizon: false,
  hold: false,
  joysticks: { dolly: 0, truck: 0, pedestal: 0, pan: 0 },
  moveSpeedMetersPerSecond: 1,
};

export const PHONE_AT_ORIGIN = { x: 0, y: 0, z: 0, heading: 0, pitch: 0, roll: 0 };

/** Drives a pipeline with a phone whose pose is given in metres and degrees. The constructor emits the first sample. */
export class MotionFixture {
  pipeline = new MotionPipeline();
  timestampSeconds = 1000;
  sampleRateHz = 60;

  constructor(controls = {}, phone = {}) {
    this.controls = { ...RAW_CONTROLS, ...controls };
    this.phone = { ...PHONE_AT_ORIGIN, ...phone };
    this.emitSample();
  }

  setControls(changes) {
    this.controls = { ...this.controls, ...changes };
  }

  setJoysticks(deflections) {
    this.setControls({ joysticks: { ...RAW_CONTROLS.joysticks, ...deflections } });
  }

  emitSample(phoneChanges = {}, sampleOverrides = {}) {
    this.phone = { ...this.phone, ...phoneChanges };
    this.timestampSeconds += 1 / this.sampleRateHz;
    const sample = {
      timestampSeconds: this.timestampSeconds,
      position: [this.phone.x, this.phone.y, this.phone.z],
      rotation: createRotation(this.phone),
      trackingState: 'normal',
      limitedReason: null,
      ...sampleOverrides,
    };
    this.pose = this.pipeline.processSample(sample, this.controls);
    return this.pose;
  }

  /** Moves to `target` at constant speed, and returns every output pose. */
  movePhone(target, durationSeconds = 1, sampleOverrides = {}) {
    const start = this.phone;
    const sampleCount = Math.round(durationSeconds * this.sampleRateHz);
    return times(sampleCount, (index) => {
      const fraction = (index + 1) / sampleCount;
      const phone = mapValues(target, (value, name) => start[name] + fraction * (value - start[name]));
      return this.emitSample(phone, sampleOverrides);
    });
  }

  advanceTime(durationSeconds) {
    return this.movePhone({}, durationSeconds);
  }
}

export function expectPosition(pose, expectedPosition, digitCount = 6) {
  expect(pose.position).toEqual(expectedPosition.map((value) => expect.closeTo(value, digitCount)));
}

export function expectRotation(pose, expectedAngles, toleranceDegrees = 1e-5) {
  expect(getAngleDegrees(pose.rotation, createRotation(expectedAngles))).toBeLessThan(toleranceDegrees);
}

/** Returns the largest change between consecutive poses. */
export function getMaxStep(poses) {
  const getMax = (measure) => Math.max(...poses.slice(1).map((pose, index) => measure(poses[index], pose)));
  return {
    meters: getMax((previous, pose) => getDistance(previous.position, pose.position)),
    degrees: getMax((previous, pose) => getAngleDegrees(previous.rotation, pose.rotation)),
  };
}

export function expectNoMotion(poses) {
  expect(getMaxStep(poses)).toEqual({ meters: expect.closeTo(0, 9), degrees: expect.closeTo(0, 9) });
}
