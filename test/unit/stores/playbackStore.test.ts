import { advanceTime, createLiveFixture, createTakeFixture, UDP_PROFILE } from './storeFixture';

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

test('a seek that is resent after Tracking closed does not restart the playback', async () => {
  const { connection, playback, services, take, tracker } = await createTakeFixture(UDP_PROFILE);
  void playback.playTake(take.id);
  await advanceTime(500);
  services.sockets.dropFilter = ({ text }) => text.includes('play_take');
  void playback.seekToFrame(5);
  await advanceTime(100);
  services.sockets.dropFilter = null;

  tracker.setScreenState('closed');
  await advanceTime(1000);

  expect(connection.playback).toBeNull();
});
