import { advanceTime, createLiveFixture, LEGACY_ADDON } from './storeFixture';

test('a stop before 0.5 s takes effect at 0.5 s', async () => {
  const { emitSamples, recording, takes } = await createLiveFixture();
  recording.startRecording();
  await emitSamples(0.1);

  recording.stopRecording();
  await emitSamples(2);

  expect(takes.all[0]).toMatchObject({ status: 'saved', frameCount: 13 });
});

test('an early stop ends the take even when the tracker delivers no more samples', async () => {
  const { recording } = await createLiveFixture();
  recording.startRecording();

  recording.stopRecording();
  await advanceTime(2000);

  expect(recording.phase).toBe('idle');
});

test('a take stops and saves itself at 30 minutes', async () => {
  const { recording, services, takes } = await createLiveFixture();
  recording.startRecording();

  services.tracker.emitSample({ timestampSeconds: services.tracker.lastSample.timestampSeconds + 1800.01 });
  await advanceTime(500);

  expect(takes.all[0].status).toBe('saved');
});

test('a take stops at the end of the frame range when the option is on', async () => {
  const { emitSamples, recording, settings, takes } = await createLiveFixture();
  settings.setOptions({ stopAtRangeEnd: true });

  recording.startRecording();
  await emitSamples(11);

  expect(takes.all[0]).toMatchObject({ status: 'saved', frameCount: 250 });
});

test.each([
  [2900, 'countdown'],
  [3000, 'recording'],
])('%d ms into the countdown the phase is %s', async (elapsedMs, expectedPhase) => {
  const { recording, settings } = await createLiveFixture();
  settings.setOptions({ countdownEnabled: true });

  recording.startRecording();
  await advanceTime(elapsedMs);

  expect(recording.phase).toBe(expectedPhase);
});

test('a disconnect cancels the countdown without a take', async () => {
  const { addon, recording, settings, takes } = await createLiveFixture();
  settings.setOptions({ countdownEnabled: true });
  recording.startRecording();

  addon.stop();
  await advanceTime(4000);

  expect(takes.all).toEqual([]);
});

test('a countdown that ends without a pose says why no take started', async () => {
  const { notices, recording, services, settings } = await createLiveFixture();
  settings.setOptions({ countdownEnabled: true });
  recording.startRecording();

  services.tracker.emitSessionEvent({ type: 'interrupted' });
  await advanceTime(3000);

  expect(notices.latestNotice.message).toBe('Tracking was interrupted.');
});

test('a take that follows Recenter at once starts at the origin', async () => {
  const { addon, emitSamples, poses, recording, services } = await createLiveFixture();
  services.tracker.emitSample({ position: [0.1, 0, 0] });

  poses.recenterCamera();
  recording.startRecording();
  await emitSamples(0.1);

  const [{ firstSequenceNumber }] = addon.getMessages('rec');
  const firstPose = addon.getMessages('pose').find((pose) => pose.sequenceNumber === firstSequenceNumber);
  expect(firstPose).toMatchObject({ position: [0, 0, 0], recenterCount: 1 });
});

test('a refused start leaves no take and says why', async () => {
  const { addon, notices, recording, takes } = await createLiveFixture();
  addon.failNextCommand('rec', 'no_camera', 'scene.camera is None');

  recording.startRecording();
  await advanceTime(100);

  expect(takes.all).toEqual([]);
  expect(notices.latestNotice.message).toBe('The scene has no camera.');
});

test('a start command that times out is repeated, and the take loses nothing', async () => {
  const { addon, recordTake } = await createLiveFixture();
  addon.ignoreNextCommand('rec');

  const take = await recordTake(4.02);

  expect(take).toMatchObject({ status: 'saved', frameCount: 97 });
});

test('a base add-on records a take', async () => {
  const { recordTake } = await createLiveFixture(LEGACY_ADDON);

  const take = await recordTake(2);

  expect(take).toMatchObject({ status: 'saved', frameCount: 48, actionName: expect.stringMatching(/./) });
});

test('a take gets the displayed preview frame as its thumbnail', async () => {
  const { preview, recordTake, takes } = await createLiveFixture();

  const take = await recordTake(1);

  expect(takes.getThumbnailUri(take)).toContain(preview.frame.jpegBase64);
});

test('take numbers continue after a rename', async () => {
  const { recordTake, review } = await createLiveFixture();
  void review.renameTake((await recordTake(1)).id, 'Push in');

  expect((await recordTake(1)).name).toBe('Take 2');
});

test('the shot does not roll when iOS refuses the orientation lock during a take', async () => {
  const { emitSamples, poses, recording, services } = await createLiveFixture();
  jest.spyOn(services.display, 'lockOrientation').mockImplementation();
  recording.startRecording();

  services.display.rotateDevice('portrait');
  await emitSamples(1);

  expect(poses.getLatestPose().rotation[3]).toBeCloseTo(1);
});
