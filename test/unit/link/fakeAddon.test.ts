import { range } from 'remeda';

import { createPose, createStartCommand } from '../../contract/linkBuilders';
import { advanceTime, createLiveFixture, deliverPackets } from './linkFixture';

const takeId = 'take-1';

/** Leaves a take open after one second of poses. */
async function createRecordingFixture(addonOptions = {}) {
  const fixture = await createLiveFixture({}, addonOptions);
  await fixture.runCommand({ type: 'acquireControl', streamId: 'stream-1' });
  await fixture.runCommand(createStartCommand(takeId));
  range(0, 61).forEach((sequenceNumber) => fixture.link.sendPose(createPose(sequenceNumber)));
  await deliverPackets();
  return fixture;
}

test('openFile interrupts the open take and leaves it out of the new file', async () => {
  const { addon, events } = await createRecordingFixture();

  addon.openFile('street.blend');
  await advanceTime(200);

  expect(events.scene.at(-1)).toMatchObject({ fileName: 'street.blend', interruptedTakeId: takeId });
  expect(addon.getTakes()).toEqual([]);
});

test('writes the open take after 10 s without a message', async () => {
  const { sockets, addon } = await createRecordingFixture();

  sockets.dropFilter = () => true;
  await advanceTime(10_100);

  expect(addon.getTakes()).toMatchObject([{ takeId, frameCount: 25 }]);
});

test('answers no_surface when the focus ray hits nothing', async () => {
  const { addon, runCommand } = await createLiveFixture();
  addon.surfaceDistanceMeters = null;

  const result = await runCommand({ type: 'focus', focusDistanceMeters: 2, normalizedPoint: { x: 0.5, y: 0 } });

  expect(result).toMatchObject({ errorCode: 'no_surface' });
});

test('renders the newest pose at a portrait render aspect', async () => {
  const renderFrame = jest.fn(() => '');
  const { addon, runCommand } = await createRecordingFixture({ renderFrame });
  addon.updateScene({ renderAspect: 9 / 16 });

  await runCommand({ type: 'startPreview', longSidePixels: 640 }, 100);

  expect(renderFrame).toHaveBeenLastCalledWith(
    expect.objectContaining({ position: [0.06, 0, 0], width: 360, height: 640 }),
  );
});

test('renders the recorded pose during playback', async () => {
  const renderFrame = jest.fn(() => '');
  const { runCommand } = await createRecordingFixture({ renderFrame });
  await runCommand({ type: 'stopTake', takeId });
  await runCommand({ type: 'playTake', takeId, paused: true, frame: 13 });

  await runCommand({ type: 'startPreview', longSidePixels: 640 }, 100);

  expect(renderFrame).toHaveBeenLastCalledWith(expect.objectContaining({ position: [0.03, 0, 0] }));
});
