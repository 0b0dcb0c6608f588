import { computeLayout, fitRect } from '@/screens/tracking/layout/trackingLayout';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const LANDSCAPE_SIZE = { width: 852, height: 393 };
const LANDSCAPE_INSETS = { top: 0, right: 59, bottom: 21, left: 59 };

test.each([
  [4, { x: 10, y: 45, width: 200, height: 50 }],
  [0.5, { x: 85, y: 20, width: 50, height: 100 }],
])('an aspect ratio of %d is as large as fits, and centered', (aspectRatio, expectedRect) => {
  expect(fitRect(aspectRatio, { x: 10, y: 20, width: 200, height: 100 })).toEqual(expectedRect);
});

test('a requested center never moves the rectangle out of its bounds', () => {
  expect(fitRect(1, { x: 0, y: 20, width: 100, height: 200 }, 30).y).toBe(20);
});

test.each([
  [375, 375],
  [399, 399],
  [400, 360],
  [440, 396],
])('on a screen %d pt wide, the panel is %d pt wide', (width, expectedWidth) => {
  expect(computeLayout({ width, height: 900 }, NO_INSETS, 'portrait').panel.width).toBe(expectedWidth);
});

test.each([
  ['landscape-right', 'right'],
  ['landscape-left', 'left'],
])('in %s, Record is on the %s, opposite the Dynamic Island', (orientation, expectedSide) => {
  expect(computeLayout(LANDSCAPE_SIZE, LANDSCAPE_INSETS, orientation).rail.side).toBe(expectedSide);
});

test.each([
  ['landscape-right', 59],
  ['landscape-left', 852 - 59 - (393 * 16) / 9],
])('in %s, a 16:9 frame has the full height beside the Dynamic Island', (orientation, expectedX) => {
  const { frameBounds } = computeLayout(LANDSCAPE_SIZE, LANDSCAPE_INSETS, orientation);

  expect(fitRect(16 / 9, frameBounds)).toMatchObject({ x: expect.closeTo(expectedX), height: expect.closeTo(393) });
});
