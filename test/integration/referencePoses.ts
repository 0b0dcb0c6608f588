import {
  createAxisRotation,
  getAngleDegrees,
  getDistance,
  invertRotation,
  multiplyRotations,
  rotateVector,
} from '../geometry';

/** `heading` is the rotation about Blender's +Z in degrees. */
export const DEFAULT_CAMERA = { name: 'Camera', position: [4, -6, 1.5], heading: 30 };

/** Returns the rotation about the same axis by `fraction` of the angle, along the shorter arc. */
function scaleRotation([x, y, z, w], fraction) {
  const axisLength = Math.hypot(x, y, z);
  if (axisLength === 0) return [0, 0, 0, 1];
  const halfAngle = fraction * Math.atan(axisLength / w);
  return [...[x, y, z].map((value) => (value / axisLength) * Math.sin(halfAngle)), Math.cos(halfAngle)];
}

function interpolateTrajectory(trajectory, timestampSeconds) {
  const startIndex = trajectory.slice(0, -1).findLastIndex((sample) => sample.timestampSeconds <= timestampSeconds);
  const [start, end] = trajectory.slice(startIndex, startIndex + 2);
  const fraction = (timestampSeconds - start.timestampSeconds) / (end.timestampSeconds - start.timestampSeconds);
  const relativeRotation = multiplyRotations(invertRotation(start.rotation), end.rotation);
  return {
    position: start.position.map((value, axis) => value + fraction * (end.position[axis] - value)),
    rotation: multiplyRotations(start.rotation, scaleRotation(relativeRotation, fraction)),
  };
}

/** Returns the world pose of `localPose`, which is relative to `parentPose`. */
export function transformPose(parentPose, localPose) {
  const offset = rotateVector(parentPose.rotation, localPose.position);
  return {
    position: parentPose.position.map((value, axis) => value + offset[axis]),
    rotation: multiplyRotations(parentPose.rotation, localPose.rotation),
  };
}

/** Returns where `camera` is in Blender when the phone, which started at the origin, is at `phonePose`. */
export function getExpectedPose(phonePose, camera = DEFAULT_CAMERA) {
  const rotation = multiplyRotations(createAxisRotation('z', camera.heading), createAxisRotation('x', 90));
  return transformPose({ position: camera.position, rotation }, phonePose);
}

/** `trajectory` starts at time 0, at the origin, with heading 0. */
export function getExpectedKeys(trajectory, { fps = 24, camera = DEFAULT_CAMERA } = {}) {
  const keyCount = Math.floor(trajectory.at(-1).timestampSeconds * fps) + 1;
  return Array.from({ length: keyCount }, (_, index) =>
    getExpectedPose(interpolateTrajectory(trajectory, index / fps), camera),
  );
}

export function getMaxError(poses, expectedPoses) {
  const getMax = (measure) => Math.max(...poses.map((pose, index) => measure(pose, expectedPoses[index])));
  return {
    millimeters: getMax((pose, expected) => 1000 * getDistance(pose.position, expected.position)),
    degrees: getMax((pose, expected) => getAngleDegrees(pose.rotation, expected.rotation)),
  };
}

export function expectPoses(poses, expectedPoses, toleranceMillimeters = 0.1) {
  expect(poses.length).toBe(expectedPoses.length);
  const { millimeters, degrees } = getMaxError(poses, expectedPoses);
  expect(millimeters).toBeLessThan(toleranceMillimeters);
  expect(degrees).toBeLessThan(0.01);
}
