import { advanceTime, createLiveFixture, LEGACY_ADDON } from './storeFixture';

async function createTakeFixture(options = {}) {
  const fixture = await createLiveFixture(options);
  return { ...fixture, take: await fixture.recordTake(1) };
}

test('a second tap during a bake sends no second command', async () => {
  const { addon, review, take } = await createTakeFixture();

  void review.bakeTake(take);
  void review.bakeTake(take);
  await advanceTime(2000);

  expect(addon.getMessages('bake')).toHaveLength(1);
});

test.each([
  ['this add-on', {}],
  ['a base add-on', LEGACY_ADDON],
])('smoothing a baked take clears baked with %s', async (_description, options) => {
  const { review, take, takes } = await createTakeFixture(options);
  void review.bakeTake(take);
  await advanceTime(2000);

  void review.smoothTake(take, 0.5);
  await advanceTime(500);

  expect(takes.all[0]).toMatchObject({ smoothed: true, baked: false });
});

test('a take stays on the phone when Blender refuses to delete it', async () => {
  const { addon, review, take, takes } = await createTakeFixture();
  addon.failNextCommand('delete_take', 'operation_in_progress', 'a bake is running');

  void review.deleteTakeEverywhere(take);
  await advanceTime(500);

  expect(takes.all).toHaveLength(1);
});

test('a take is in another file once Blender has opened one', async () => {
  const { addon, review, take } = await createTakeFixture();
  addon.openFile('other.blend');
  await advanceTime(500);

  void review.refreshTake(take.id);
  await advanceTime(500);

  expect(review.getAvailability(take)).toBe('otherFile');
});

test('a base add-on is never asked to act on a take from another computer', async () => {
  const { review, take } = await createTakeFixture(LEGACY_ADDON);

  expect(review.getAvailability({ ...take, profileId: 'another-profile' })).toBe('otherComputer');
});

test('a scrubber drag sends only its first and newest frames', async () => {
  const { addon, playback, take } = await createTakeFixture();
  void playback.playTake(take.id);
  await advanceTime(500);
  addon.clearMessages();

  for (let frame = 2; frame <= 20; frame++) void playback.seekToFrame(frame);
  await advanceTime(500);

  expect(addon.getMessages('play_take').map((message) => message.frame)).toEqual([2, 20]);
});

test('moving the phone during playback does not change the live framing', async () => {
  const { playback, poses, services, take } = await createTakeFixture();
  void playback.playTake(take.id);
  await advanceTime(500);

  for (let index = 1; index <= 60; index++) services.tracker.emitSample({ position: [index / 100, 0, 0] });

  expect(poses.getLatestPose().position[0]).toBeCloseTo(0);
});

test('a take without a thumbnail gets one when it is played', async () => {
  const { playback, preview, recordTake, takes } = await createLiveFixture();
  preview.setPrefersPhoneCamera(true);
  const take = await recordTake(2);

  void playback.playTake(take.id);
  // The camera is still, so the add-on sends one frame a second.
  await advanceTime(1500);

  expect([take.hasThumbnail, takes.all[0].hasThumbnail]).toEqual([false, true]);
});
