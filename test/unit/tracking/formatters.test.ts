import { formatDistance, formatFStop, formatTimecode } from '@/screens/tracking/formatters';

test.each([
  [0, 24, '00:00:00:00'],
  [4.5, 24, '00:00:04:12'],
  [29 / 25, 25, '00:00:01:04'],
  [59.999, 60, '00:00:59:59'],
  [1800, 30, '00:30:00:00'],
  [-1, 24, '00:00:00:00'],
])('%d s at %d FPS is the timecode %s', (elapsedSeconds, fps, expectedText) => {
  expect(formatTimecode(elapsedSeconds, fps)).toBe(expectedText);
});

test.each([
  [0.35, '0.35 m'],
  [12.44, '12.4 m'],
  [250.4, '250 m'],
  [1000, '1 km'],
])('a distance of %d m reads "%s"', (distanceMeters, expectedText) => {
  expect(formatDistance(distanceMeters)).toBe(expectedText);
});

test.each([
  [Math.fround(2.8), 'f/2.8'],
  [4, 'f/4'],
  [11.3, 'f/11'],
])('an f-stop of %d reads "%s"', (fStop, expectedText) => {
  expect(formatFStop(fStop)).toBe(expectedText);
});
