import { launchApp } from './storeFixture';

test.each([
  ['sensitivity', 2, true],
  ['smoothing', 0.5, true],
  ['positionScale', 4, true],
  ['focalLengthMm', 50, false],
  ['moveSpeedMetersPerSecond', 2, false],
])('setting %s to %d leaves modified %s', async (name, value, expected) => {
  const { settings } = await launchApp();

  settings.setNumber(name, value);

  expect(settings.values.modified).toBe(expected);
});

test('selecting a preset replaces the modified values', async () => {
  const { settings } = await launchApp();
  settings.setNumber('sensitivity', 2);

  settings.selectPreset('crane');

  expect({ ...settings.values }).toMatchObject({ modified: false, sensitivity: 1, smoothing: 0.8, positionScale: 2 });
});

test.each([
  [500, 200],
  [1, 12],
  [NaN, 35],
])('a focal length of %d becomes %d', async (value, expected) => {
  const { settings } = await launchApp();

  settings.setNumber('focalLengthMm', value);

  expect(settings.values.focalLengthMm).toBe(expected);
});
