import { generateHandheldMotion } from '../../scripts/support/trajectory';
import { waitUntil } from '../../scripts/support/waitUntil';
import { blender, launchApp, openFile, recordTake, saveFile, startTake, waitUntilReady } from './blenderFixture';

const TRAJECTORY = generateHandheldMotion(15);

/** Consecutive indices give continuous motion. */
function getOneSecondSegment(index) {
  return TRAJECTORY.slice(60 * index, 60 * (index + 1) + 1);
}

test('15 takes are playable from the phone after saving and reopening the file', async () => {
  const app = await launchApp();
  for (let index = 0; index < 15; index += 1) await recordTake(app, getOneSecondSegment(index));

  await openFile(await saveFile('fifteen takes.blend'));

  const playResults = [];
  for (const take of app.stores.takes.all) playResults.push(await app.stores.playback.playTake(take.id));
  expect(playResults).toEqual(Array(15).fill(true));
});

test.each([
  ['emoji', 'Rooftop 🎥 👩🏽‍🚀'],
  ['quotes and a backslash', `Ana's "wide" \\ shot`],
  ['more than 63 bytes', '夕暮れの屋上を横切る長いクレーンショット、最後は主人公の顔に寄る'],
])('a take name with %s round-trips through a saved file', async (_, name) => {
  const app = await launchApp();
  const { review, takes } = app.stores;
  const { id } = await recordTake(app, getOneSecondSegment(0));
  await review.renameTake(id, name);
  await openFile(await saveFile('names.blend'));
  takes.updateTake(id, { name: 'Outdated name' });

  await review.refreshTake(id);

  expect(takes.getTake(id).name).toBe(name);
});

describe('opening another file during a take', () => {
  let app;

  beforeEach(async () => {
    const otherFilePath = await saveFile('other.blend');
    await saveFile('shot.blend');
    app = await launchApp();
    await startTake(app, getOneSecondSegment(0));
    await openFile(otherFilePath);
    await waitUntil(() => app.stores.recording.phase === 'idle');
  });

  test('fails the take on the phone', () => {
    expect(app.stores.takes.all).toMatchObject([{ status: 'failed', failureReason: 'stoppedInBlender' }]);
  });

  test('writes no keys to the other file', async () => {
    expect(await blender.runPython('len(bpy.data.actions)')).toBe(0);
  });

  test('lets the phone record in the other file', async () => {
    await waitUntilReady(app);

    const take = await recordTake(app, getOneSecondSegment(1));

    expect(take).toMatchObject({ status: 'saved', fileName: 'other.blend', frameCount: 25 });
  });
});
