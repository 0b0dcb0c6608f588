// Reference geometry for expected values. It shares no code or library with the app, and its angles are degrees.

export const DEGREES_PER_RADIAN = 180 / Math.PI;

export function multiplyRotations([ax, ay, az, aw], [bx, by, bz, bw]) {
  return [
    aw * bx + ax * bw + ay * bz - az * by,
    aw * by - ax * bz + ay * bw + az * bx,
    aw * bz + ax * by - ay * bx + az * bw,
    aw * bw - ax * bx - ay * by - az * bz,
  ];
}

export function invertRotation([x, y, z, w]) {
  return [-x, -y, -z, w];
}

export function createAxisRotation(axis, degrees) {
  const halfAngle = degrees / DEGREES_PER_RADIAN / 2;
  return [...['x', 'y', 'z'].map((name) => (name === axis ? Math.sin(halfAngle) : 0)), Math.cos(halfAngle)];
}

/** Returns the xyzw rotation of a camera that turns left by `heading`, looks up by `pitch`, then rolls. */
export function createRotation({ heading = 0, pitch = 0, roll = 0 } = {}) {
  const rotations = [createAxisRotation('y', heading), createAxisRotation('x', pitch), createAxisRotation('z', roll)];
  return rotations.reduce(multiplyRotations);
}

export function rotateVector(rotation, vector) {
  return multiplyRotations(multiplyRotations(rotation, [...vector, 0]), invertRotation(rotation)).slice(0, 3);
}

export function subtractVectors(first, second) {
  return first.map((value, index) => value - second[index]);
}

export function getDistance(first, second) {
  return Math.hypot(...subtractVectors(first, second));
}

export function getAngleDegrees(firstRotation, secondRotation) {
  const [x, y, z, w] = multiplyRotations(invertRotation(firstRotation), secondRotation);
  return 2 * Math.atan2(Math.hypot(x, y, z), Math.abs(w)) * DEGREES_PER_RADIAN;
}
