import { advanceTime, createLiveFixture, LEGACY_ADDON } from './storeFixture';

const CENTER = { x: 0.5, y: 0.5 };

test('poses carry no focus or iris until the operator sets one', async () => {
  const { poses } = await createLiveFixture();

  const { focusDistanceMeters, fStop, depthOfFieldEnabled } = poses.getLatestPose();
  expect([focusDistanceMeters, fStop, depthOfFieldEnabled]).toEqual([undefined, undefined, undefined]);
});

test('a tap racks focus monotonically to the measured distance', async () => {
  const { addon, emitSamples, lens } = await createLiveFixture();
  lens.setFocusDistance(1);
  addon.clearMessages();

  void lens.focusOnScenePoint(CENTER);
  await emitSamples(1);

  const distances = addon.getMessages('pose').map((pose) => pose.focusDistanceMeters);
  expect(distances).toEqual(distances.toSorted((first, second) => first - second));
  expect(new Set(distances).size).toBeGreaterThan(20);
  expect(distances.at(-1)).toBe(5);
});

test('a tap on empty sky keeps the focus', async () => {
  const { addon, lens } = await createLiveFixture();
  lens.setFocusDistance(3);
  addon.surfaceDistanceMeters = null;

  const [result] = await Promise.all([lens.focusOnScenePoint(CENTER), advanceTime(100)]);

  expect(result).toEqual({ status: 'noSurface' });
  expect(lens.focusDistanceMeters).toBe(3);
});

test.each([
  [1.7, 1.7],
  [null, 2],
])('a measured depth of %s reaches a base add-on as %d m', async (depthMeters, expectedMeters) => {
  const { addon, lens, services } = await createLiveFixture(LEGACY_ADDON);
  services.tracker.depthMeters = depthMeters;

  await Promise.all([lens.focusOnPhonePoint(CENTER), advanceTime(100)]);

  expect(addon.getMessages('focus')).toMatchObject([{ focusDistanceMeters: expectedMeters }]);
});

test('the iris survives a reconnect', async () => {
  const { addon, lens } = await createLiveFixture();
  lens.setFStop(1.4);

  addon.stop();
  addon.start();
  await advanceTime(3000);

  expect(lens.getPoseValues(0).fStop).toBe(1.4);
});

test('another camera does not inherit the iris', async () => {
  const { cameras, lens } = await createLiveFixture();
  lens.setFStop(1.4);

  void cameras.createCamera();

  expect(lens.getPoseValues(0)).toEqual({});
});
