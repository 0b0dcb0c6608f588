import { advanceTime, createTakeFixture, LEGACY_ADDON } from './storeFixture';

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
