import {
  applyDetents,
  getDragPosition,
  getNextStopIndex,
  getPosition,
  getValue,
  hasReachedStop,
} from '@/screens/tracking/lens/dialScale';

const STOPS = [1, 4, 9];

test.each([
  [1, 0],
  [2, 0.5],
  [4, 1],
  [6, 1.5],
  [9, 2],
])('value %d is at position %d', (value, position) => {
  expect(getPosition(STOPS, value)).toBeCloseTo(position, 4);
  expect(getValue(STOPS, position)).toBeCloseTo(value, 10);
});

test.each([
  [0, 0],
  [100, 2],
])('value %d, outside the stops, is at the end position %d', (value, position) => {
  expect(getPosition(STOPS, value)).toBe(position);
});

test('a stop that Blender reports in single precision counts as that stop', () => {
  const position = getPosition([2, 2.8, 4], Math.fround(2.8));

  expect(getNextStopIndex(position, true)).toBe(2);
});

test.each([0.95, 1, 1.05])('a drag to %d stays on the stop', (dragPosition) => {
  expect(applyDetents(dragPosition)).toBe(1);
});

test('a drag through a stop never jumps', () => {
  const steps = Array.from({ length: 200 }, (_, index) => applyDetents((index + 1) / 100) - applyDetents(index / 100));

  expect(Math.max(...steps)).toBeLessThan(0.02);
});

test.each([0, 0.03, 0.5, 1.97])('a drag that starts at position %d does not move the dial', (position) => {
  expect(applyDetents(getDragPosition(position))).toBeCloseTo(position, 10);
});

test.each([
  [0.9, 1, true],
  [1.2, 0.8, true],
  [1, 1, false],
  [1, 1.2, false],
  [1, 0.8, false],
])('a move from %d to %d reaches a stop: %s', (startPosition, endPosition, expected) => {
  expect(hasReachedStop(startPosition, endPosition)).toBe(expected);
});
